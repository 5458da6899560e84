import { getDurationMs } from './timeSeries';
import type { TimedPosition, TimeRange } from './types';

/** Returns the parts of `periods` that are outside `range`. */
export function subtractRange<Period extends TimeRange>(
  periods: Period[],
  range: TimeRange,
): Period[] {
  return periods
    .flatMap((period) => [
      { ...period, endT: Math.min(period.endT, range.startT - 1) },
      { ...period, startT: Math.max(period.startT, range.endT + 1) },
    ])
    .filter(({ startT, endT }) => startT < endT);
}

/** `track` must not be empty. */
export function getTrackRange(track: TimedPosition[]): TimeRange {
  return { startT: track[0].t, endT: track[track.length - 1].t };
}

/** Ranges that only touch do not overlap. */
export function doRangesOverlap(first: TimeRange, second: TimeRange): boolean {
  return first.startT < second.endT && second.startT < first.endT;
}

export function isMostlyWithin(range: TimeRange, other: TimeRange): boolean {
  const overlapMs = Math.min(range.endT, other.endT) - Math.max(range.startT, other.startT);
  return overlapMs > getDurationMs(range) / 2;
}

export function findRangeAt<Range extends TimeRange>(ranges: Range[], t: number): Range | null {
  return ranges.find(({ startT, endT }) => startT <= t && t <= endT) ?? null;
}

export function overlapsAny(range: TimeRange, ranges: TimeRange[]): boolean {
  return ranges.some((other) => doRangesOverlap(range, other));
}
