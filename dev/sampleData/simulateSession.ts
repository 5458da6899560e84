import type { LineEnds, TrackPoint } from '@luffline/core';

import { runSimulation, type SimulationOptions } from '../simulator';
import type { SessionPlan } from './seasonPlan';

export interface SimulatedRace {
  trackPoints: TrackPoint[];
  line: LineEnds;
  gunT: number;
  finishT: number;
}

interface SimulatedSession {
  trackPoints: TrackPoint[];
  races: SimulatedRace[];
}

const TRAINING_DURATION_S = 2400;
/** From one race's start to the next. The recording is paused between them. */
const RACE_INTERVAL_S = 3000;
/** Two laps, with the finish at the leeward mark. */
const RACE_LEG_COUNT = 4;
const POST_FINISH_DURATION_MS = 40_000;

export function simulateRace(
  plan: Partial<SimulationOptions> & { seed: number },
  sessionStartT: number,
  raceIndex: number,
): SimulatedRace {
  const { trackPoints, roundings, startLine, gunT } = runSimulation({
    ...plan,
    seed: plan.seed + 1000 * raceIndex,
    startT: sessionStartT + raceIndex * RACE_INTERVAL_S * 1000,
    durationS: RACE_INTERVAL_S,
  });
  const finishT = roundings[RACE_LEG_COUNT - 1].t;
  return {
    trackPoints: trackPoints
      .filter(({ t }) => t <= finishT + POST_FINISH_DURATION_MS)
      .map((point) => ({ ...point, segmentIndex: raceIndex })),
    line: startLine,
    gunT,
    finishT,
  };
}

export function simulateSession(plan: SessionPlan, startT: number): SimulatedSession {
  if (plan.raceCount === 0) {
    const { trackPoints } = runSimulation({ ...plan, startT, durationS: TRAINING_DURATION_S });
    return { trackPoints, races: [] };
  }
  const races = Array.from({ length: plan.raceCount }, (_, index) =>
    simulateRace(plan, startT, index),
  );
  return { trackPoints: races.flatMap(({ trackPoints }) => trackPoints), races };
}
