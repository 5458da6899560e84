import { median, sum } from 'simple-statistics';

import type { Sample } from '../analysis/types';
import {
  calculateCircularMeanDeg,
  METRES_PER_SECOND_PER_KN,
  normalizeSignedDeg,
} from '../geometry';
import type { Leg } from '../legs/types';
import { createChartIntervals } from '../track/chartIntervals';
import { calculateMean } from '../track/means';
import { sliceByTime } from '../track/timeSeries';
import type { WindReading } from './closeHauledWind';
import type { ShiftAnalysis, WindShift } from './types';
import { calculateTwaDeg, calculateVmgKn } from './windAngles';

/** Each interval also averages readings this far outside it, which evens out the steering. */
const SMOOTHING_MARGIN_MS = 30_000;
/** A smaller shift is neither a lift nor a header. */
const MIN_SHIFT_DEG = 2;

/** The effect of a shift on one reading. */
interface ShiftEffect {
  /** Negative is a header. */
  liftDeg: number;
  gainM: number;
}

function calculateMeanTwdDeg(readings: WindReading[]): number | null {
  return calculateCircularMeanDeg(readings.map(({ twdDeg }) => twdDeg));
}

function createTimeline(
  samples: Sample[],
  readings: WindReading[],
  meanTwdDeg: number,
): WindShift[] {
  return createChartIntervals(samples).map(({ t, startT, endT }) => {
    const coveredS = sum(sliceByTime(readings, { startT, endT }).map(({ durationS }) => durationS));
    const isCovered = coveredS * 1000 >= (endT - startT) / 2;
    const window = { startT: startT - SMOOTHING_MARGIN_MS, endT: endT + SMOOTHING_MARGIN_MS };
    const twdDeg = isCovered ? calculateMeanTwdDeg(sliceByTime(readings, window)) : null;
    return {
      t,
      twdDeg,
      shiftDeg: twdDeg === null ? null : normalizeSignedDeg(twdDeg - meanTwdDeg),
    };
  });
}

/** Compares each reading with the same speed and TWA in the mean wind of `readings`. */
function calculateShiftEffects(readings: WindReading[]): ShiftEffect[] {
  const meanTwdDeg = calculateMeanTwdDeg(readings);
  if (meanTwdDeg === null) return [];
  return readings.map(({ headingDeg, twaDeg, speedKn, durationS }) => {
    const meanWindTwaDeg = calculateTwaDeg(headingDeg, meanTwdDeg);
    const gainKn = calculateVmgKn(speedKn, meanWindTwaDeg) - calculateVmgKn(speedKn, twaDeg);
    return {
      liftDeg: Math.abs(twaDeg) - Math.abs(meanWindTwaDeg),
      gainM: gainKn * METRES_PER_SECOND_PER_KN * durationS,
    };
  });
}

function calculateLiftedTackPct(effects: ShiftEffect[]): number | null {
  const shiftedEffects = effects.filter(({ liftDeg }) => Math.abs(liftDeg) >= MIN_SHIFT_DEG);
  return calculateMean(shiftedEffects, ({ liftDeg }) => (liftDeg > 0 ? 100 : 0));
}

/** Returns null if there are no `readings`. */
export function analyzeShifts(
  samples: Sample[],
  readings: WindReading[],
  legs: Leg[],
): ShiftAnalysis | null {
  const meanTwdDeg = calculateMeanTwdDeg(readings);
  if (meanTwdDeg === null) return null;
  const beats = legs
    .filter(({ type }) => type === 'upwind')
    .map((leg) => ({
      legIndex: leg.index,
      effects: calculateShiftEffects(sliceByTime(readings, leg)),
    }))
    .filter(({ effects }) => effects.length > 0);
  return {
    meanTwdDeg,
    tackingAngleDeg: 2 * median(readings.map(({ twaDeg }) => Math.abs(twaDeg))),
    timeline: createTimeline(samples, readings, meanTwdDeg),
    liftedTackPct: calculateLiftedTackPct(beats.flatMap(({ effects }) => effects)),
    legGains: beats.map(({ legIndex, effects }) => ({
      legIndex,
      gainM: sum(effects.map(({ gainM }) => gainM)),
      liftedTackPct: calculateLiftedTackPct(effects),
    })),
  };
}
