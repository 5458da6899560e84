import { calculateDistanceAlongM } from '../geometry';
import type { TimedPosition } from '../track/types';

/** Shorter than any leg, and longer than a penalty turn or a run-up to the line. */
const MIN_LEG_LENGTH_M = 150;

export const MARK_KINDS = ['windward', 'leeward'] as const;
export type MarkKind = (typeof MARK_KINDS)[number];

/**
 * Returns where a track that is still being sailed last turned back from upwind and from downwind.
 * Unlike the analysis, it needs no start, finish or complete leg after the mark.
 */
export function findLastRoundings(
  points: readonly TimedPosition[],
  twdDeg: number,
): Record<MarkKind, TimedPosition | null> {
  const roundings: Record<MarkKind, TimedPosition | null> = { windward: null, leeward: null };
  let nextMark: MarkKind | null = null;
  let furthestPoint = points[0];
  for (const point of points) {
    const upwindM = calculateDistanceAlongM(furthestPoint, point, twdDeg);
    const approachedMark: MarkKind = upwindM > 0 ? 'windward' : 'leeward';
    if (approachedMark !== nextMark) {
      if (Math.abs(upwindM) < MIN_LEG_LENGTH_M) continue;
      if (nextMark)
        roundings[nextMark] = {
          t: furthestPoint.t,
          lat: furthestPoint.lat,
          lon: furthestPoint.lon,
        };
      nextMark = approachedMark;
    }
    furthestPoint = point;
  }
  return roundings;
}
