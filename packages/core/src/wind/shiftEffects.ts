import { linearRegression } from 'simple-statistics';

import { calculateSeparationDeg, METRES_PER_SECOND_PER_KN, normalizeSignedDeg } from '../geometry';
import type { Beat } from '../legs/beats';
import type { Manoeuvre } from '../manoeuvres/types';
import { calculateMean } from '../math';
import { sliceAround, sliceByTime } from '../track/timeSeries';
import { calculateMeanTwdDeg, createReading, type WindReading } from './closeHauledWind';
import { calculateTwaDeg, calculateVmgKn, classifyTackSide } from './windAngles';

const TREND_WINDOW_S = 65;
const MIN_TREND_READING_COUNT = 3;

/** The effect of a shift on one reading. */
export interface ShiftEffect {
  /** Negative is a header. */
  liftDeg: number;
  gainM: number;
}

/** Returns the heading at `t` on the least-squares line through `readings`. */
function extrapolateHeadingDeg(readings: WindReading[], t: number): number {
  const originDeg = readings[0].headingDeg;
  const points = readings.map((reading) => [
    reading.t - t,
    normalizeSignedDeg(reading.headingDeg - originDeg),
  ]);
  return originDeg + linearRegression(points).b;
}

/**
 * Returns half of the angle between the two courses, each extrapolated to the time of the tack.
 * The header that prompts a tack often continues through it and narrows the turn, and too narrow
 * an angle would make the lifts on both sides read as headers.
 */
function measureDetrendedTwaDeg(
  { t, fromSide }: Manoeuvre,
  readings: WindReading[],
): number | null {
  const isEntrySide = ({ twaDeg }: WindReading): boolean => classifyTackSide(twaDeg) === fromSide;
  const before = sliceAround(readings, t, -TREND_WINDOW_S, 0).filter(isEntrySide);
  const after = sliceAround(readings, t, 0, TREND_WINDOW_S).filter(
    (reading) => !isEntrySide(reading),
  );
  if (Math.min(before.length, after.length) < MIN_TREND_READING_COUNT) return null;
  return (
    calculateSeparationDeg(extrapolateHeadingDeg(before, t), extrapolateHeadingDeg(after, t)) / 2
  );
}

/**
 * Compares each reading before the approach with the same speed and TWA in the beat's mean wind.
 * Returns none if the beat's tacks do not give that TWA.
 */
export function calculateShiftEffects(beat: Beat, allReadings: WindReading[]): ShiftEffect[] {
  const { startT, tacks, boards, referenceTacks } = beat;
  const twaDeg = calculateMean(referenceTacks, (tack) => measureDetrendedTwaDeg(tack, allReadings));
  if (tacks.length === 0 || twaDeg === null) return [];

  const { endT } = boards[boards.length - 1];
  const readings = sliceByTime(allReadings, { startT, endT }).map((reading) =>
    createReading(reading, Math.sign(reading.twaDeg) * twaDeg),
  );
  const meanTwdDeg = calculateMeanTwdDeg(readings);
  if (meanTwdDeg === null) return [];
  return readings.map(({ headingDeg, speedKn, durationS }) => {
    const meanWindTwaDeg = calculateTwaDeg(headingDeg, meanTwdDeg);
    const gainKn = calculateVmgKn(speedKn, meanWindTwaDeg) - calculateVmgKn(speedKn, twaDeg);
    return {
      liftDeg: twaDeg - Math.abs(meanWindTwaDeg),
      gainM: gainKn * METRES_PER_SECOND_PER_KN * durationS,
    };
  });
}
