import { sum } from 'simple-statistics';

import type { SessionAnalysis } from '../../analysis/types';
import { interpolatePosition, METRES_PER_SECOND_PER_KN, type Position } from '../../geometry';
import type { Leg } from '../../legs/types';
import type { Sample } from '../../track/sample';
import { getDurationMs, sliceAround, sliceByTime } from '../../track/timeSeries';
import { findPositionAt } from '../path';

/** Covers the gun and the crossing of a late starter. */
const START_WINDOW_S = [-30, 120] as const;
const MEAN_POSITION_COUNT = 20;

export interface MeasuredLeg {
  leg: Leg;
  start: Position;
  end: Position;
  meanPosition: Position;
  manoeuvreCount: number;
  manoeuvreLossS: number;
}

export interface MeasuredRace {
  sessionId: string;
  gunT: number;
  startSamples: Sample[];
  legs: MeasuredLeg[];
}

function measureLeg({ report, samples }: SessionAnalysis, leg: Leg): MeasuredLeg {
  const positions = Array.from({ length: MEAN_POSITION_COUNT }, (_, index) =>
    findPositionAt(
      samples,
      leg.startT + (getDurationMs(leg) * (index + 0.5)) / MEAN_POSITION_COUNT,
    ),
  );
  const manoeuvres = sliceByTime(report.manoeuvres, leg).filter(
    ({ context }) => context === 'racing' || context === 'quickPair',
  );
  // A turn's distance is lost along the wind. A net gain came from gusts, and is part of speed.
  const lostM = Math.max(sum(manoeuvres.map(({ distanceLostM }) => distanceLostM ?? 0)), 0);
  const vmgMPerS = Math.abs(leg.avgVmg ?? 0) * METRES_PER_SECOND_PER_KN;
  return {
    leg,
    start: findPositionAt(samples, leg.startT),
    end: findPositionAt(samples, leg.endT),
    meanPosition: positions.reduce((mean, next, index) =>
      interpolatePosition(mean, next, 1 / (index + 1)),
    ),
    manoeuvreCount: manoeuvres.length,
    manoeuvreLossS: leg.type !== 'reach' && vmgMPerS > 0 ? lostM / vmgMPerS : 0,
  };
}

/** Keeps what the fleet's report needs of one member's analysis, so that the rest can be freed. */
export function measureMember(sessionId: string, analysis: SessionAnalysis): MeasuredRace[] {
  return analysis.report.races.map(({ gunT, legs }) => ({
    sessionId,
    gunT,
    startSamples: sliceAround(analysis.samples, gunT, ...START_WINDOW_S),
    legs: legs.map((leg) => measureLeg(analysis, leg)),
  }));
}
