import { calculateDistanceM, METRES_PER_SECOND_PER_KN } from '../geometry';
import { splitRuns } from './timeSeries';
import type { TrackPoint } from './types';

/** A longer interval without a fix is a gap. */
export const MAX_FIX_INTERVAL_MS = 30_000;
/** Above the top speed of a foiling race boat. */
export const MAX_BOAT_SPEED_KN = 60;
const MAX_SPIKE_POINT_COUNT = 5;

/** Returns the first point of each second, in ascending order of time. */
export function keepOnePointPerSecond(trackPoints: TrackPoint[]): TrackPoint[] {
  return [...trackPoints]
    .sort((first, second) => first.t - second.t)
    .filter(
      ({ t }, index, sorted) =>
        index === 0 || Math.floor(t / 1000) > Math.floor(sorted[index - 1].t / 1000),
    );
}

function isGap(from: TrackPoint, to: TrackPoint): boolean {
  return from.segmentIndex !== to.segmentIndex || to.t - from.t > MAX_FIX_INTERVAL_MS;
}

function isJump(from: TrackPoint, to: TrackPoint): boolean {
  return (
    calculateDistanceM(from, to) >
    (MAX_BOAT_SPEED_KN * METRES_PER_SECOND_PER_KN * (to.t - from.t)) / 1000
  );
}

/** Returns the continuous segments of a track, without position spikes. */
export function cleanTrack(trackPoints: TrackPoint[]): TrackPoint[][] {
  return splitRuns(keepOnePointPerSecond(trackPoints), isGap).flatMap((segment) => {
    const runs = splitRuns(segment, isJump);
    if (runs.length === 1) return runs;
    const keptPoints = runs.filter((run) => run.length > MAX_SPIKE_POINT_COUNT).flat();
    return splitRuns(keptPoints, (from, to) => isGap(from, to) || isJump(from, to));
  });
}
