import type { TimeRange } from '../../track/types';

export function findRangeAt<Range extends TimeRange>(ranges: Range[], t: number): Range | null {
  return ranges.find(({ startT, endT }) => startT <= t && t <= endT) ?? null;
}

export function overlapsAny({ startT, endT }: TimeRange, ranges: TimeRange[]): boolean {
  return ranges.some((range) => range.startT < endT && startT < range.endT);
}
