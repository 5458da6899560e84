import { mean, tTest, tTestTwoSample } from 'simple-statistics';

/** Stricter than the usual 2, because each session runs several tests on few measurements. */
const MIN_T_STATISTIC = 3.5;

/** Returns whether the mean of `values` is too far above 0 to be chance. */
export function isSignificantlyPositive(values: number[]): boolean {
  return tTest(values, 0) >= MIN_T_STATISTIC;
}

export function isSignificantlyGreater(values: number[], otherValues: number[]): boolean {
  return (tTestTwoSample(values, otherValues) ?? 0) >= MIN_T_STATISTIC;
}

/** `items` must not be empty. */
export function averageBy<Item>(items: Item[], getValue: (item: Item) => number): number {
  return mean(items.map(getValue));
}

/** `items` must not be empty. */
export function findMaxBy<Item>(items: Item[], getValue: (item: Item) => number): Item {
  return items.reduce((maximum, item) => (getValue(item) > getValue(maximum) ? item : maximum));
}
