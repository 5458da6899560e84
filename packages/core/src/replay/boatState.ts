import type { Sample } from '../track/sample';
import { interpolateDeg, interpolatePosition } from '../geometry';
import { findIndexAtOrAfter } from '../track/timeSeries';

/**
 * Returns the boat at time `t`, or null in a gap or outside the track. Position and smoothed
 * heading are interpolated. The other values are those of the last sample at or before `t`.
 */
export function findBoatState(samples: readonly Sample[], t: number): Sample | null {
  const index = findIndexAtOrAfter(samples, t);
  if (index === samples.length) return null;
  const after = samples[index];
  if (after.t === t) return after;
  if (index === 0 || samples[index - 1].segmentIndex !== after.segmentIndex) return null;

  const before = samples[index - 1];
  const fraction = (t - before.t) / (after.t - before.t);
  const smoothedHeadingDeg =
    before.smoothedHeadingDeg === null || after.smoothedHeadingDeg === null
      ? before.smoothedHeadingDeg
      : interpolateDeg(before.smoothedHeadingDeg, after.smoothedHeadingDeg, fraction);
  return { ...before, ...interpolatePosition(before, after, fraction), t, smoothedHeadingDeg };
}
