import { sum } from 'simple-statistics';

import type { Leg } from '../../legs/types';
import type { PolarGrid } from '../../polar/types';
import { splitRuns } from '../../track/timeSeries';
import type { LossEvent, OwnReference } from '../types';
import { createCostFromSeconds } from './costs';
import type { SpeedInterval } from './speedIntervals';

export const SPEED_LOSS_KINDS = { beat: 'slowBeat', reach: 'slowReach', run: 'slowRun' } as const;

const MIN_SLOW_PERIOD_DURATION_S = 20;
const MIN_SLOW_PERIOD_LOSS_S = 2;
/** A period that is less than this far below its reference is within the noise of waves. */
const MIN_LOSS_FRACTION = 0.05;
/** A lull rarely slows a boat below this fraction of its leg's mean speed, and a capsize does. */
const MAX_STOP_SPEED_FRACTION = 0.25;

/** The fields of an interval that determine the seconds lost. Progress stores only these. */
export type RatedInterval = Pick<
  SpeedInterval,
  'startT' | 'durationS' | 'isStalled' | 'paceRatio' | 'pctPolar'
>;

type ReferenceKind = OwnReference['kind'];

/** A learned polar holds the fastest 5% of earlier sailing, which no whole leg can match. */
export function selectReferenceKind(
  polar: PolarGrid | null,
  avgPctPolar: number | null,
): ReferenceKind {
  return polar?.source !== 'learned' && avgPctPolar !== null ? 'polar' : 'own';
}

/** Returns the interval's speed as a fraction of its reference. */
function getSpeedRatio({ pctPolar, paceRatio }: RatedInterval, kind: ReferenceKind): number {
  return kind === 'polar' && pctPolar !== null ? pctPolar / 100 : paceRatio;
}

export function calculateLostS(intervals: RatedInterval[], kind: ReferenceKind): number {
  return sum(intervals.map((interval) => (1 - getSpeedRatio(interval, kind)) * interval.durationS));
}

function isGapBetween(previous: RatedInterval, next: RatedInterval): boolean {
  return next.startT - previous.startT >= Math.round((previous.durationS + 1) * 1000);
}

/** Returns the runs of consecutive intervals that are significantly slower than their reference. */
function findSlowPeriods<Interval extends RatedInterval>(
  intervals: Interval[],
  kind: ReferenceKind,
): Interval[][] {
  const slowIntervals = intervals.filter((interval) => getSpeedRatio(interval, kind) < 1);
  return splitRuns(slowIntervals, isGapBetween).filter((period) => {
    const durationS = sum(period.map((interval) => interval.durationS));
    const minLostS = Math.max(MIN_SLOW_PERIOD_LOSS_S, MIN_LOSS_FRACTION * durationS);
    return durationS >= MIN_SLOW_PERIOD_DURATION_S && calculateLostS(period, kind) >= minLostS;
  });
}

/** Returns the slow periods of one leg that are losses. Outside a race, a stall is usually deliberate. */
export function findLossPeriods<Interval extends RatedInterval>(
  intervals: Interval[],
  { raceNumber }: Pick<Leg, 'raceNumber'>,
  kind: ReferenceKind,
): Interval[][] {
  return findSlowPeriods(intervals, kind).filter(
    (period) => raceNumber !== null || !period.some(({ isStalled }) => isStalled),
  );
}

/**
 * Returns the periods of `leg` that were slower than the reference. A polar can be wrong all day,
 * so only what is below the boat's own pace is avoidable. Without a logged wind that is mostly
 * lulls, so then only a stop is avoidable.
 */
export function listSpeedLosses(
  intervals: SpeedInterval[],
  leg: Leg,
  { kind, hasLoggedWind }: OwnReference,
): LossEvent[] {
  return findLossPeriods(intervals, leg, kind).map((period) => {
    const lostS = calculateLostS(period, kind);
    const belowPaceS = calculateLostS(findSlowPeriods(period, 'own').flat(), 'own');
    const [{ startT }] = period;
    const isStop = period.some(({ sogKn }) => sogKn < (leg.avgSog ?? 0) * MAX_STOP_SPEED_FRACTION);
    return {
      kind: isStop ? 'stop' : SPEED_LOSS_KINDS[leg.name.kind],
      legIndex: leg.index,
      t: startT,
      startT,
      endT: period[period.length - 1].endT,
      ...createCostFromSeconds(lostS, leg),
      avoidableS: hasLoggedWind || isStop ? Math.min(lostS, belowPaceS) : 0,
    };
  });
}
