import { tTest, tTestTwoSample } from 'simple-statistics';

/** Approximates Student's t for a one-sided p of 0.002. It is strict because many tests run. */
function calculateCriticalT(degreesOfFreedom: number): number {
  return 3 + 10 / degreesOfFreedom;
}

/** Returns whether the mean of `values` is too far above 0 to be chance. */
export function isSignificantlyPositive(values: number[]): boolean {
  return tTest(values, 0) >= calculateCriticalT(values.length - 1);
}

export function isSignificantlyGreater(values: number[], otherValues: number[]): boolean {
  const criticalT = calculateCriticalT(values.length + otherValues.length - 2);
  return (tTestTwoSample(values, otherValues) ?? 0) >= criticalT;
}
