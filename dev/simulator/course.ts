import { createLocalProjection, RADIANS_PER_DEG, type Position } from '@luffline/core';

import type { CoursePoint, CourseWind, MarkName } from './types';

export const MARKS: Record<MarkName, CoursePoint> = {
  windward: { rightM: 0, upwindM: 1200 },
  leeward: { rightM: 0, upwindM: 80 },
};
export const PIN_END: CoursePoint = { rightM: -75, upwindM: -5 };
export const BOAT_END: CoursePoint = { rightM: 75, upwindM: 5 };

export type CourseProjection = (point: CoursePoint) => Position;

export function createCourseProjection(origin: Position, twdDeg: number): CourseProjection {
  const projection = createLocalProjection(origin);
  const sine = Math.sin(twdDeg * RADIANS_PER_DEG);
  const cosine = Math.cos(twdDeg * RADIANS_PER_DEG);
  return ({ rightM, upwindM }) =>
    projection.unproject({
      x: rightM * cosine + upwindM * sine,
      y: upwindM * cosine - rightM * sine,
    });
}

function sampleSine(t: number, periodS: number): number {
  return Math.sin((2 * Math.PI * ((t / 1000) % periodS)) / periodS);
}

/**
 * Returns the wind at epoch millisecond `t`, with shifts of up to 11° and gusts of up to 11%.
 * It depends on no seed, so boats that sail at the same time have the same wind.
 */
export function calculateCourseWind(t: number, meanTwsKn: number): CourseWind {
  const gustFraction =
    0.05 * sampleSine(t, 211) + 0.04 * sampleSine(t, 83) + 0.02 * sampleSine(t, 37);
  return {
    shiftDeg: 7 * sampleSine(t, 277) + 3 * sampleSine(t, 691) + sampleSine(t, 59),
    twsKn: meanTwsKn * (1 + gustFraction),
  };
}
