import { calculateComponents, METRES_PER_SECOND_PER_KN } from '../geometry';
import { interpolateValue, MINUTE_MS } from '../math';
import { findTimeInterval } from '../track/timeSeries';
import type { MarineRecord } from './types';

/** A record covers the times within this offset of its own. */
export const MAX_RECORD_OFFSET_MS = 30 * MINUTE_MS;

export interface CurrentVector {
  eastMps: number;
  northMps: number;
}

export function listCurrentVectors(
  records: readonly MarineRecord[],
): (CurrentVector & { t: number })[] {
  return records.flatMap(({ t, currentSpeedKn, currentDirDeg }) => {
    if (currentSpeedKn === null || currentDirDeg === null) return [];
    const speedMps = currentSpeedKn * METRES_PER_SECOND_PER_KN;
    const [eastMps, northMps] = calculateComponents(speedMps, currentDirDeg);
    return { t, eastMps, northMps };
  });
}

/**
 * Interpolates the current's components between `records`, which must be in time order.
 * The result is null at a time that no record covers.
 */
export function createCurrentResolver(
  records: readonly MarineRecord[],
): (t: number) => CurrentVector | null {
  const vectors = listCurrentVectors(records);
  return (t) => {
    if (vectors.length === 0) return null;
    const { from, to, fraction } = findTimeInterval(vectors, t);
    if (Math.min(Math.abs(t - from.t), Math.abs(to.t - t)) > MAX_RECORD_OFFSET_MS) return null;
    return {
      eastMps: interpolateValue(from.eastMps, to.eastMps, fraction),
      northMps: interpolateValue(from.northMps, to.northMps, fraction),
    };
  };
}
