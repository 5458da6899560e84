import { quantile } from 'simple-statistics';

import { calculateMean } from '../math';
import type { Sample } from '../track/sample';
import { findIndexAtOrAfter, sliceByTime, splitRuns } from '../track/timeSeries';
import { calculateVelocity, type Velocity } from '../track/velocity';

export const INTERVAL_DURATION_MS = 30_000;
/** An engine holds its speed within this fraction on any course. */
export const ENGINE_SPEED_TOLERANCE = 0.1;

/** The straight line between two samples. `t` is the time of `from`. */
export interface TrackInterval extends Velocity {
  t: number;
  from: Sample;
  to: Sample;
  /** Null without a heel sensor. */
  meanHeelDeg: number | null;
}

function calculateMeanHeelDeg(samples: Sample[], from: Sample, to: Sample): number | null {
  if (from.heelDeg === null) return null;
  return calculateMean(
    sliceByTime(samples, { startT: from.t, endT: to.t }),
    ({ heelDeg }) => heelDeg,
  );
}

export function createTrackIntervals(samples: Sample[]): TrackInterval[] {
  const intervals: TrackInterval[] = [];
  const lastIndex = samples.length - 1;
  for (let index = 0; index < lastIndex;) {
    const from = samples[index];
    index = Math.min(findIndexAtOrAfter(samples, from.t + INTERVAL_DURATION_MS), lastIndex);
    const to = samples[index];
    const meanHeelDeg = calculateMeanHeelDeg(samples, from, to);
    intervals.push({ t: from.t, from, to, meanHeelDeg, ...calculateVelocity(from, to) });
  }
  return intervals;
}

export function findRuns(
  intervals: TrackInterval[],
  isIncluded: (interval: TrackInterval) => boolean,
): TrackInterval[][] {
  return splitRuns(intervals.filter(isIncluded), (previous, next) => previous.to !== next.from);
}

export function hasDuration(intervals: TrackInterval[], minDurationMs: number): boolean {
  return intervals.length * INTERVAL_DURATION_MS >= minDurationMs;
}

export function calculateSpeedQuantileKn(intervals: TrackInterval[], fraction: number): number {
  return quantile(
    intervals.map(({ speedKn }) => speedKn),
    fraction,
  );
}
