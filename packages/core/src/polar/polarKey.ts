import { buildPolarColumns } from './polarColumn';
import type { PolarGrid } from './types';

export interface TwsRange {
  minKn: number;
  maxKn: number;
}

/** Returns null if no item has a wind speed. */
export function findTwsRange(items: { twsKn: number | null }[]): TwsRange | null {
  let minKn = Infinity;
  let maxKn = -Infinity;
  for (const { twsKn } of items) {
    if (twsKn === null) continue;
    if (twsKn < minKn) minKn = twsKn;
    if (twsKn > maxKn) maxKn = twsKn;
  }
  return minKn <= maxKn ? { minKn, maxKn } : null;
}

/**
 * Returns a function that identifies the columns of `grid` that a lookup reads in a range of wind.
 * Two polars with the same key for a session's range give that session the same analysis.
 */
export function createPolarKeyResolver(grid: PolarGrid | null): (range: TwsRange | null) => string {
  const columns = grid ? buildPolarColumns(grid) : [];
  const columnKeys = columns.map(({ twsKn, maxGapDeg, points }) =>
    [twsKn, maxGapDeg, ...points.map(({ twaDeg, speedKn }) => `${twaDeg}:${speedKn}`)].join(),
  );

  /** A column is read at every wind speed between those of its neighbours. */
  function isColumnRead(index: number, { minKn, maxKn }: TwsRange): boolean {
    return (
      maxKn > (columns[index - 1]?.twsKn ?? -Infinity) &&
      minKn < (columns[index + 1]?.twsKn ?? Infinity)
    );
  }

  return (range) => columnKeys.filter((_, index) => range && isColumnRead(index, range)).join(';');
}
