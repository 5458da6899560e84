import { sum } from 'simple-statistics';

import { METRES_PER_SECOND_PER_KN } from '../../geometry';
import type { Beat } from '../../legs/beats';
import { calculateCloseHauledTwaDeg } from '../../manoeuvres/measureTack';
import { calculateMean, calculateMeanBy } from '../../math';
import type { Sample } from '../../track/sample';
import { splitByDuration } from '../../track/timeSeries';
import { calculateVmgKn } from '../../wind/windAngles';
import { isSignificantlyPositive } from './significance';
import type { CheckResult } from './types';

/** Long enough to average out the roll from waves. */
const INTERVAL_DURATION_S = 10;
const MIN_INTERVAL_COUNT = 6;
const MIN_BOARD_COUNT = 4;
const MIN_HEEL_DIFFERENCE_DEG = 4;
const MIN_SPEED_LOSS_KN = 0.15;

interface HeelInterval {
  heelDeg: number;
  speedKn: number;
}

/** The more heeled half of one board, compared with its flatter half. */
interface HeelComparison {
  heelDeg: number;
  otherHeelDeg: number;
  speedLossKn: number;
  lostM: number;
}

function measureIntervals(samples: Sample[]): HeelInterval[] {
  return splitByDuration(samples, INTERVAL_DURATION_S).flatMap((run) => {
    const heelDeg = calculateMean(run, (sample) => sample.heelDeg);
    const speedKn = calculateMean(run, ({ sogKn }) => sogKn);
    return heelDeg === null || speedKn === null ? [] : { heelDeg: Math.abs(heelDeg), speedKn };
  });
}

function compareBoards({ boards }: Beat, twaDeg: number): HeelComparison[] {
  return boards.flatMap(({ samples }) => {
    const intervals = measureIntervals(samples).sort((a, b) => a.heelDeg - b.heelDeg);
    if (intervals.length < MIN_INTERVAL_COUNT) return [];
    const halfCount = Math.floor(intervals.length / 2);
    const flatter = intervals.slice(0, halfCount);
    const heeled = intervals.slice(-halfCount);
    const speedLossKn =
      calculateMeanBy(flatter, ({ speedKn }) => speedKn) -
      calculateMeanBy(heeled, ({ speedKn }) => speedKn);
    const heeledDurationS = halfCount * INTERVAL_DURATION_S;
    return {
      heelDeg: calculateMeanBy(heeled, ({ heelDeg }) => heelDeg),
      otherHeelDeg: calculateMeanBy(flatter, ({ heelDeg }) => heelDeg),
      speedLossKn,
      lostM: calculateVmgKn(speedLossKn, twaDeg) * METRES_PER_SECOND_PER_KN * heeledDurationS,
    };
  });
}

/** A gust adds both heel and speed, so a boat that is slower when it heels more is overpowered. */
export function checkHeel(beats: Beat[]): CheckResult {
  const tacks = beats.flatMap((beat) => beat.tacks);
  if (tacks.length === 0) return 'insufficientData';
  const twaDeg = calculateCloseHauledTwaDeg(tacks);
  const comparisons = beats.flatMap((beat) => compareBoards(beat, twaDeg));
  if (comparisons.length < MIN_BOARD_COUNT) return 'insufficientData';

  const heelDeg = calculateMeanBy(comparisons, (comparison) => comparison.heelDeg);
  const otherHeelDeg = calculateMeanBy(comparisons, (comparison) => comparison.otherHeelDeg);
  const speedLossKn = calculateMeanBy(comparisons, (comparison) => comparison.speedLossKn);
  const isSlowerWhenHeeled =
    heelDeg - otherHeelDeg >= MIN_HEEL_DIFFERENCE_DEG &&
    speedLossKn >= MIN_SPEED_LOSS_KN &&
    isSignificantlyPositive(comparisons.map((comparison) => comparison.speedLossKn));
  if (!isSlowerWhenHeeled) return 'noFault';

  const lostM = sum(comparisons.map((comparison) => comparison.lostM));
  return { kind: 'excessHeel', heelDeg, otherHeelDeg, speedLossKn, lostM };
}
