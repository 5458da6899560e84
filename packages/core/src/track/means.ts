import type { Sample } from '../analysis/types';
import { calculateCircularMeanDeg } from '../geometry';
import { visitWindows } from './timeSeries';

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
  const mean = new WeightedMean();
  for (const item of items) mean.add(getValue(item), 1);
  return mean.value;
}

export function calculateMeanHeadingDeg(samples: Sample[]): number | null {
  return calculateCircularMeanDeg(
    samples.map(({ headingDeg }) => headingDeg).filter((headingDeg) => headingDeg !== null),
  );
}

/** Returns the mean speed in the `windowS` seconds centred on each sample of one segment. */
export function smoothSpeedsKn(samples: Sample[], windowS: number): number[] {
  const speedsKn: number[] = [];
  visitWindows(samples, windowS, (_index, firstIndex, lastIndex) => {
    let sumKn = 0;
    for (let index = firstIndex; index <= lastIndex; index += 1) sumKn += samples[index].sogKn ?? 0;
    speedsKn.push(sumKn / (lastIndex - firstIndex + 1));
  });
  return speedsKn;
}
