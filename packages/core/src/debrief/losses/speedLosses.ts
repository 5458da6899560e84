import { sum } from 'simple-statistics';

import type { Leg } from '../../legs/types';
import { splitRuns } from '../../track/timeSeries';
import type { LossEvent, OwnReference } from '../types';
import { createCostFromSeconds } from './costs';
import type { SpeedInterval } from './speedIntervals';

export const SPEED_LOSS_KINDS = { beat: 'slowBeat', reach: 'slowReach', run: 'slowRun' } as const;

const MIN_STRETCH_DURATION_S = 20;
const MIN_STRETCH_LOSS_S = 2;
/** A stretch that is less than this far below its reference is within the noise of waves. */
const MIN_LOSS_FRACTION = 0.05;
/** A lull rarely slows a boat below this fraction of its leg's mean speed, and a capsize does. */
const MAX_STOP_SPEED_FRACTION = 0.25;

type RatioGetter = (interval: SpeedInterval) => number;

const getPaceRatio: RatioGetter = ({ paceRatio }) => paceRatio;
const getPolarRatio: RatioGetter = ({ pctPolar, paceRatio }) =>
  pctPolar === null ? paceRatio : pctPolar / 100;

function calculateLostS(intervals: SpeedInterval[], getRatio: RatioGetter): number {
  return sum(intervals.map((interval) => (1 - getRatio(interval)) * interval.durationS));
}

function findSlowStretches(intervals: SpeedInterval[], getRatio: RatioGetter): SpeedInterval[][] {
  const slowIntervals = intervals.filter((interval) => getRatio(interval) < 1);
  return splitRuns(slowIntervals, (previous, next) => next.startT - previous.endT >= 1000).filter(
    (stretch) => {
      const durationS = sum(stretch.map((interval) => interval.durationS));
      const minLostS = Math.max(MIN_STRETCH_LOSS_S, MIN_LOSS_FRACTION * durationS);
      return durationS >= MIN_STRETCH_DURATION_S && calculateLostS(stretch, getRatio) >= minLostS;
    },
  );
}

/**
 * Returns the stretches of `leg` that were slower than `reference`. A polar can be wrong all day,
 * so only what is below the boat's own pace is avoidable. Without a logged wind that is mostly
 * lulls, so then only a stop is avoidable.
 */
export function listSpeedLosses(
  intervals: SpeedInterval[],
  leg: Leg,
  { kind, hasLoggedWind }: OwnReference,
): LossEvent[] {
  const getRatio = kind === 'polar' ? getPolarRatio : getPaceRatio;
  // Outside a race, a stall is usually deliberate.
  const stretches = findSlowStretches(intervals, getRatio).filter(
    (stretch) => leg.raceNumber !== null || !stretch.some(({ isStalled }) => isStalled),
  );
  return stretches.map((stretch) => {
    const lostS = calculateLostS(stretch, getRatio);
    const belowPaceS = calculateLostS(
      findSlowStretches(stretch, getPaceRatio).flat(),
      getPaceRatio,
    );
    const [{ startT }] = stretch;
    const isStop = stretch.some(({ sogKn }) => sogKn < (leg.avgSog ?? 0) * MAX_STOP_SPEED_FRACTION);
    return {
      kind: isStop ? 'stop' : SPEED_LOSS_KINDS[leg.name.kind],
      legIndex: leg.index,
      t: startT,
      startT,
      endT: stretch[stretch.length - 1].endT,
      ...createCostFromSeconds(lostS, leg),
      avoidableS: hasLoggedWind || isStop ? Math.min(lostS, belowPaceS) : 0,
    };
  });
}
