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
