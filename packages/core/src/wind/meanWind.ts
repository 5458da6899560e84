import type { Sample } from '../track/sample';
import { calculateCircularMeanDeg } from '../geometry';
import { calculateMean, getMiddleItem } from '../math';
import { splitByDuration } from '../track/timeSeries';
import type { WindPoint } from './types';

/** The mean wind of consecutive samples. A value is null if none of them has it. */
export type MeanWind = Pick<Sample, 't' | 'twdDeg' | 'twsKn'>;

export function hasDirection(wind: MeanWind): wind is WindPoint {
  return wind.twdDeg !== null;
}

/** `winds` must not be empty. */
export function calculateMeanWind(winds: MeanWind[]): MeanWind {
  return {
    t: getMiddleItem(winds).t,
    twdDeg: calculateCircularMeanDeg(
      winds.map(({ twdDeg }) => twdDeg).filter((twdDeg) => twdDeg !== null),
    ),
    twsKn: calculateMean(winds, ({ twsKn }) => twsKn),
  };
}

export function calculateMeanWinds(samples: Sample[], intervalS: number): MeanWind[] {
  return splitByDuration(samples, intervalS).map(calculateMeanWind);
}
