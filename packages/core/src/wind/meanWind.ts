import type { Sample } from '../track/sample';
import { calculateCircularMeanDeg } from '../geometry';
import { getMiddleItem, WeightedMean } from '../math';
import { splitByDuration } from '../track/timeSeries';
import type { WindPoint } from './types';

/** The wind that `assignWind` gives is already smooth, so a few samples give its mean. */
const SMOOTH_WIND_SAMPLE_COUNT = 4;

/** The mean wind of consecutive samples. A value is null if none of them has it. */
export type MeanWind = Pick<Sample, 't' | 'twdDeg' | 'twsKn'>;

export function hasDirection(wind: MeanWind): wind is WindPoint {
  return wind.twdDeg !== null;
}

/** Averages every `stride`th of `winds`, which must not be empty. */
export function calculateMeanWind(winds: MeanWind[], stride = 1): MeanWind {
  const directionsDeg: number[] = [];
  const speedKn = new WeightedMean();
  for (let index = Math.floor(stride / 2); index < winds.length; index += stride) {
    const { twdDeg, twsKn } = winds[index];
    if (twdDeg !== null) directionsDeg.push(twdDeg);
    speedKn.add(twsKn, 1);
  }
  const { t } = getMiddleItem(winds);
  return { t, twdDeg: calculateCircularMeanDeg(directionsDeg), twsKn: speedKn.value };
}

/** Returns the mean of the assigned wind for each `intervalS` seconds. */
export function calculateMeanWinds(samples: Sample[], intervalS: number): MeanWind[] {
  return splitByDuration(samples, intervalS).map((run) =>
    calculateMeanWind(run, Math.ceil(run.length / SMOOTH_WIND_SAMPLE_COUNT)),
  );
}
