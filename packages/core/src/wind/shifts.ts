import { median, sum } from 'simple-statistics';

import type { Sample } from '../track/sample';
import { normalizeSignedDeg } from '../geometry';
import type { Beat } from '../legs/beats';
import { calculateMean } from '../math';
import { createChartIntervals } from '../track/chartIntervals';
import { sliceByTime } from '../track/timeSeries';
import { calculateMeanTwdDeg, type WindReading } from './closeHauledWind';
import { calculateShiftEffects, type ShiftEffect } from './shiftEffects';
import { calculateCloseHauledTwaDeg } from './tacks';
import type { ShiftAnalysis, WindShift } from './types';

/** Each interval also averages readings this far outside it, which evens out the steering. */
const SMOOTHING_MARGIN_MS = 30_000;
/** A smaller shift is neither a lift nor a header. */
const MIN_SHIFT_DEG = 2;
/** An error in the close-hauled angle adds to a beat's mean lift, and is often this large. */
const MIN_MEAN_LIFT_DEG = 1.5;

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

function isConclusive(effects: ShiftEffect[]): boolean {
  return Math.abs(calculateMean(effects, ({ liftDeg }) => liftDeg) ?? 0) >= MIN_MEAN_LIFT_DEG;
}

function calculateLiftedTackPct(effects: ShiftEffect[]): number | null {
  const shiftedEffects = effects.filter(({ liftDeg }) => Math.abs(liftDeg) >= MIN_SHIFT_DEG);
  return calculateMean(shiftedEffects, ({ liftDeg }) => (liftDeg > 0 ? 100 : 0));
}

/** Prefers the tacks of `beats`, from which the pointing finding takes its angle. */
function calculateTackingAngleDeg(beats: Beat[], readings: WindReading[]): number {
  const tacks = beats.flatMap((beat) => beat.tacks);
  if (tacks.length > 0) return 2 * calculateCloseHauledTwaDeg(tacks);
  return 2 * median(readings.map(({ twaDeg }) => Math.abs(twaDeg)));
}

/** Returns null if there are no `readings`. */
export function analyzeShifts(
  samples: Sample[],
  readings: WindReading[],
  beats: Beat[],
): ShiftAnalysis | null {
  const meanTwdDeg = calculateMeanTwdDeg(readings);
  if (meanTwdDeg === null) return null;
  const legs = beats.map((beat) => ({
    legIndex: beat.legIndex,
    effects: calculateShiftEffects(beat, readings),
  }));
  return {
    meanTwdDeg,
    tackingAngleDeg: calculateTackingAngleDeg(beats, readings),
    timeline: createTimeline(samples, readings, meanTwdDeg),
    liftedTackPct: calculateLiftedTackPct(legs.flatMap(({ effects }) => effects)),
    legGains: legs
      .filter(({ effects }) => isConclusive(effects))
      .map(({ legIndex, effects }) => ({
        legIndex,
        gainM: sum(effects.map(({ gainM }) => gainM)),
        liftedTackPct: calculateLiftedTackPct(effects),
      })),
  };
}
