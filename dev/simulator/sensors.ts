import { clampValue, normalizeDeg, RADIANS_PER_DEG, type TrackPoint } from '@luffline/core';

import type { CourseProjection } from './course';
import { createCorrelatedSource, type RandomSource } from './random';
import type { BoatState, CourseWind } from './types';

const HEEL_DEG_PER_KN = 1.5;
const MAX_HEEL_DEG = 26;
/** Closer to the wind the sails luff, and the boat comes upright. */
const FULL_POWER_TWA_DEG = 35;

/** Call once a second. */
type ReadSensors = (t: number, boat: BoatState, wind: CourseWind) => TrackPoint;

/** Positive on port tack, where the boat heels to starboard. */
function calculateHeelDeg(twaDeg: number, twsKn: number): number {
  const signedPower = clampValue(twaDeg / FULL_POWER_TWA_DEG, -1, 1);
  const lateralFraction = Math.cos((twaDeg / 2) * RADIANS_PER_DEG);
  return Math.min(twsKn * HEEL_DEG_PER_KN, MAX_HEEL_DEG) * signedPower * lateralFraction;
}

/** Models the GPS receiver, compass and motion sensor of a phone that is mounted and levelled. */
export function createSensors(
  meanTwdDeg: number,
  projectPoint: CourseProjection,
  drawNormal: RandomSource,
): ReadSensors {
  const drawRightErrorM = createCorrelatedSource(drawNormal, 1.5, 60);
  const drawUpwindErrorM = createCorrelatedSource(drawNormal, 1.5, 60);
  const drawSpeedErrorKn = createCorrelatedSource(drawNormal, 0.08, 2);
  const drawCourseErrorDeg = createCorrelatedSource(drawNormal, 1.3, 2);
  const drawCompassErrorDeg = createCorrelatedSource(drawNormal, 1, 10);
  const drawRollDeg = createCorrelatedSource(drawNormal, 1.5, 3);
  const drawPitchDeg = createCorrelatedSource(drawNormal, 1, 2);
  const drawAccuracyChangeM = createCorrelatedSource(drawNormal, 1.2, 45);

  return (t, boat, wind) => {
    const { lat, lon } = projectPoint({
      rightM: boat.rightM + drawRightErrorM(),
      upwindM: boat.upwindM + drawUpwindErrorM(),
    });
    const headingDeg = meanTwdDeg + wind.shiftDeg + boat.twaDeg;
    return {
      t,
      lat,
      lon,
      sogKn: Math.abs(boat.speedKn + drawSpeedErrorKn()),
      cogDeg: normalizeDeg(headingDeg + drawCourseErrorDeg()),
      headingDeg: normalizeDeg(headingDeg + drawCompassErrorDeg()),
      heelDeg: calculateHeelDeg(boat.twaDeg, wind.twsKn) + drawRollDeg(),
      // The crew sits forward upwind and aft downwind.
      pitchDeg: drawPitchDeg() - 1.5 * Math.cos(boat.twaDeg * RADIANS_PER_DEG),
      accuracyM: 3.5 + Math.abs(drawAccuracyChangeM()),
      stwKn: null,
      twdDeg: null,
      twsKn: null,
      segmentIndex: 0,
    };
  };
}
