import { METRES_PER_SECOND_PER_KN, RADIANS_PER_DEG } from '../geometry';
import { findIndexAtOrAfter } from '../track/timeSeries';
import type { MarineRecord } from './types';

/** A record says nothing about a time that is further from it than this. */
export const MAX_RECORD_OFFSET_MS = 30 * 60_000;

/** Metres per second. */
export interface Velocity {
  east: number;
  north: number;
}

export function listCurrentVelocities(
  records: readonly MarineRecord[],
): (Velocity & { t: number })[] {
  return records.flatMap(({ t, currentSpeedKn, currentDirDeg }) => {
    if (currentSpeedKn === null || currentDirDeg === null) return [];
    const speed = currentSpeedKn * METRES_PER_SECOND_PER_KN;
    const directionRadians = currentDirDeg * RADIANS_PER_DEG;
    return {
      t,
      east: speed * Math.sin(directionRadians),
      north: speed * Math.cos(directionRadians),
    };
  });
}

/**
 * Interpolates the current's components between `records`, which must be in time order.
 * The result is null at a time that no record covers.
 */
export function createCurrentResolver(
  records: readonly MarineRecord[],
): (t: number) => Velocity | null {
  const velocities = listCurrentVelocities(records);
  return (t) => {
    if (velocities.length === 0) return null;
    const index = findIndexAtOrAfter(velocities, t);
    const from = velocities[Math.max(index - 1, 0)];
    const to = velocities[Math.min(index, velocities.length - 1)];
    if (Math.min(Math.abs(t - from.t), Math.abs(to.t - t)) > MAX_RECORD_OFFSET_MS) return null;
    const fraction = from === to ? 0 : (t - from.t) / (to.t - from.t);
    return {
      east: from.east + (to.east - from.east) * fraction,
      north: from.north + (to.north - from.north) * fraction,
    };
  };
}
