import { median } from 'simple-statistics';

import { clampValue } from '../math';
import type { TrackPoint } from './types';

/** At the rate of a recording, a longer interval without a fix is a gap. */
export const MAX_FIX_INTERVAL_MS = 30_000;
/** At any rate, a longer interval is a gap: a boat can sail a whole leg in it. */
export const MAX_SPARSE_FIX_INTERVAL_MS = 300_000;
/** Between those limits, a gap is longer than this many of the track's median intervals. */
const MIN_GAP_INTERVAL_COUNT = 6;
const MAX_SAMPLED_INTERVAL_COUNT = 1000;

/** Returns the median interval between `sortedPoints`, or 0 for fewer than two. */
export function calculateTypicalIntervalMs(sortedPoints: readonly { t: number }[]): number {
  const stride = Math.ceil(sortedPoints.length / MAX_SAMPLED_INTERVAL_COUNT);
  const intervalsMs: number[] = [];
  for (let index = 1; index < sortedPoints.length; index += stride) {
    intervalsMs.push(sortedPoints[index].t - sortedPoints[index - 1].t);
  }
  return intervalsMs.length === 0 ? 0 : median(intervalsMs);
}

export type GapTest = (from: TrackPoint, to: TrackPoint) => boolean;

/** A gap is a pause, or an interval that is far longer than is usual in `sortedPoints`. */
export function createGapTest(sortedPoints: TrackPoint[]): GapTest {
  const maxIntervalMs = clampValue(
    MIN_GAP_INTERVAL_COUNT * calculateTypicalIntervalMs(sortedPoints),
    MAX_FIX_INTERVAL_MS,
    MAX_SPARSE_FIX_INTERVAL_MS,
  );
  return (from, to) => from.segmentIndex !== to.segmentIndex || to.t - from.t > maxIntervalMs;
}
