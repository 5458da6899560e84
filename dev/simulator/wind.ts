import type { CourseWind } from './types';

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
