import { clampValue } from '../math';
import type { TimeRange } from './types';

const MIN_INTERVAL_MS = 30_000;
/** About one interval for each point of a phone's width. */
const MAX_INTERVAL_COUNT = 360;

/** Divides the duration of `samples` into equal intervals. `t` is the middle of each. */
export function createChartIntervals(samples: { t: number }[]): (TimeRange & { t: number })[] {
  if (samples.length === 0) return [];
  const firstT = samples[0].t;
  const durationMs = samples[samples.length - 1].t - firstT;
  const intervalCount = clampValue(Math.floor(durationMs / MIN_INTERVAL_MS), 1, MAX_INTERVAL_COUNT);
  const getTime = (index: number): number =>
    firstT + Math.round((durationMs * index) / intervalCount);
  return Array.from({ length: intervalCount }, (_, index) => ({
    startT: getTime(index),
    t: getTime(index + 0.5),
    endT: getTime(index + 1),
  }));
}
