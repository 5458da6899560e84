import type { Position } from '@luffline/core';

import type { SimulationFaults } from '../simulator';

export interface SessionPlan {
  name: string;
  /** Days before the season is loaded. */
  ageDays: number;
  origin: Position;
  twdDeg: number;
  twsKn: number;
  /** 0 for a training session. */
  raceCount: number;
  isRival: boolean;
  seed: number;
  speedFactor: number;
  faults: SimulationFaults;
}

const WEYMOUTH_BAY = { lat: 50.605, lon: -2.385 };
const HAYLING_BAY = { lat: 50.752, lon: -0.975 };
const SESSION_INTERVAL_DAYS = 7;
const INITIAL_SPEED_FACTOR = 0.84;
const FINAL_SPEED_FACTOR = 0.94;
/** Day-to-day variation in speed, repeated through the season. */
const SPEED_FACTOR_OFFSETS = [-0.02, -0.03, 0.005, -0.015, 0.03, 0.025, -0.025, 0.03, 0.02, -0.02];

/** Repeated through the season, so that the coach has findings on most days. */
const FAULTS: SimulationFaults[] = [
  { slowTacksFrom: 'both' },
  { sailingLowDeg: 8 },
  {},
  { slowTacksFrom: 'port', overstandDeg: 12 },
];

/** The rival is slower in a straight line and has no faults, so the lead changes. */
const RIVAL_OVERRIDES = {
  name: 'Tern’s championship',
  isRival: true,
  seed: 101,
  speedFactor: 0.9,
  faults: {},
};

/** Oldest first. */
const SAILING_DAYS = [
  { name: 'Shakedown', twdDeg: 240, twsKn: 8 },
  { name: 'Tuning day', twdDeg: 200, twsKn: 12 },
  { name: 'Light-air practice', twdDeg: 130, twsKn: 5 },
  { name: 'Breezy laps', twdDeg: 265, twsKn: 16 },
  { name: 'Heavy-weather drills', twdDeg: 230, twsKn: 21 },
  { name: 'Club series 1', twdDeg: 215, twsKn: 11, raceCount: 1 },
  { name: 'Tacking practice', twdDeg: 300, twsKn: 7 },
  { name: 'Hayling warm-up', twdDeg: 250, twsKn: 15, origin: HAYLING_BAY },
  { name: 'Hayling open', twdDeg: 220, twsKn: 13, origin: HAYLING_BAY, raceCount: 2 },
  { name: 'Morning drifter', twdDeg: 160, twsKn: 4 },
  { name: 'Big breeze', twdDeg: 245, twsKn: 19 },
  { name: 'Gybing practice', twdDeg: 185, twsKn: 9 },
  { name: 'Sea-breeze laps', twdDeg: 210, twsKn: 12 },
  { name: 'Club series 2', twdDeg: 255, twsKn: 17, raceCount: 1 },
  { name: 'Hayling light air', twdDeg: 170, twsKn: 5, origin: HAYLING_BAY },
  { name: 'Hayling coaching', twdDeg: 235, twsKn: 11, origin: HAYLING_BAY },
  { name: 'Hayling waves', twdDeg: 205, twsKn: 22, origin: HAYLING_BAY },
  { name: 'New jib trial', twdDeg: 280, twsKn: 8 },
  { name: 'Mark roundings', twdDeg: 195, twsKn: 15 },
  { name: 'Speed runs', twdDeg: 235, twsKn: 13 },
  { name: 'Glassy start', twdDeg: 145, twsKn: 5 },
  { name: 'Windy rehearsal', twdDeg: 260, twsKn: 20 },
  { name: 'Last tune-up', twdDeg: 175, twsKn: 9 },
  { name: 'Club championship', twdDeg: 225, twsKn: 12, raceCount: 2 },
];

/** Returns the sailor's sessions, oldest first, and then a rival's track of the last one. */
export function createSeasonPlan(): SessionPlan[] {
  const plans = SAILING_DAYS.map((day, index): SessionPlan => {
    const seasonFraction = index / (SAILING_DAYS.length - 1);
    const improvement = (FINAL_SPEED_FACTOR - INITIAL_SPEED_FACTOR) * seasonFraction;
    const offset = SPEED_FACTOR_OFFSETS[index % SPEED_FACTOR_OFFSETS.length];
    return {
      origin: WEYMOUTH_BAY,
      raceCount: 0,
      ...day,
      ageDays: 1 + (SAILING_DAYS.length - 1 - index) * SESSION_INTERVAL_DAYS,
      isRival: false,
      seed: index + 1,
      speedFactor: INITIAL_SPEED_FACTOR + improvement + offset,
      faults: FAULTS[index % FAULTS.length],
    };
  });
  const lastPlan = plans[plans.length - 1];
  return [...plans, { ...lastPlan, ...RIVAL_OVERRIDES }];
}
