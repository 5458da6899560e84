import type { SimulationFaults } from '../simulator';
import { createNormalSource } from '../simulator/random';
import { simulateRace, type SimulatedRace } from './simulateSession';

/** Assigned to the boats in rotation, so that their losses have different causes. */
const FAULTS: SimulationFaults[] = [
  { slowTacksFrom: 'both' },
  {},
  { overstandDeg: 12 },
  {},
  { sailingLowDeg: 6 },
];
const START_ROW_LENGTH_M = 120;

/** Returns one two-lap race for each boat, all in the same wind and on the same course. */
export function simulateFleet(boatCount: number, startT: number, raceIndex = 0): SimulatedRace[] {
  return Array.from({ length: boatCount }, (_, index) => {
    const drawNormal = createNormalSource(1000 * (raceIndex + 1) + index);
    const options = {
      seed: index + 1,
      faults: FAULTS[index % FAULTS.length],
      speedFactor: 0.95 + 0.02 * drawNormal(),
      gunPoint: {
        rightM: START_ROW_LENGTH_M * ((index + 0.5) / boatCount - 0.5),
        upwindM: -2 - 10 * Math.abs(drawNormal()),
      },
    };
    return simulateRace(options, startT, raceIndex);
  });
}
