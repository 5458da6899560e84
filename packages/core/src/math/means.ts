import { mean } from 'simple-statistics';

/** Accumulates a weighted mean and ignores null values. */
export class WeightedMean {
  private sum = 0;
  private weightSum = 0;

  add(value: number | null, weight: number): void {
    if (value === null) return;
    this.sum += value * weight;
    this.weightSum += weight;
  }

  get value(): number | null {
    return this.weightSum > 0 ? this.sum / this.weightSum : null;
  }
}

/** Returns the mean of the non-null values, or null if there is none. */
export function calculateMean<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number | null,
): number | null {
  let sum = 0;
  let valueCount = 0;
  for (let index = 0; index < items.length; index += 1) {
    const value = getValue(items[index]);
    if (value === null) continue;
    sum += value;
    valueCount += 1;
  }
  return valueCount > 0 ? sum / valueCount : null;
}

/** Like `calculateMean`, for `items` that are not empty and all have a value. */
export function calculateMeanBy<Item>(items: Item[], getValue: (item: Item) => number): number {
  return mean(items.map(getValue));
}
