import { median } from 'simple-statistics';

import { joinRuns, splitRuns } from './timeSeries';
import type { TrackPoint } from './types';
import { calculateSpeedKn } from './velocity';

/** A longer interval without a fix is a gap. */
export const MAX_FIX_INTERVAL_MS = 30_000;
/** Above the top speed of a foiling race boat. */
export const MAX_BOAT_SPEED_KN = 60;

/** A spike's step is faster than this, and several times as fast as the steps around it. */
const MIN_SPIKE_SPEED_KN = 20;
const MIN_SPIKE_SPEED_RATIO = 3;
const MAX_SPIKE_POINT_COUNT = 5;

function getSecond({ t }: TrackPoint): number {
  return Math.floor(t / 1000);
}

/** Returns the first of `sortedPoints` in each second. */
export function keepOnePointPerSecond(sortedPoints: TrackPoint[]): TrackPoint[] {
  return sortedPoints.filter(
    (point, index) => index === 0 || getSecond(point) > getSecond(sortedPoints[index - 1]),
  );
}

function isFinitePoint({ t, lat, lon }: TrackPoint): boolean {
  return Number.isFinite(t + lat + lon);
}

function isGap(from: TrackPoint, to: TrackPoint): boolean {
  return from.segmentIndex !== to.segmentIndex || to.t - from.t > MAX_FIX_INTERVAL_MS;
}

/** Splits `segment` at each step that is impossibly fast, or much faster than its neighbours. */
function splitAtJumps(segment: TrackPoint[]): TrackPoint[][] {
  const speedsKn = segment.slice(1).map((to, index) => calculateSpeedKn(segment[index], to));
  return splitRuns(segment, (_from, _to, fromIndex) => {
    const speedKn = speedsKn[fromIndex];
    if (speedKn <= MIN_SPIKE_SPEED_KN) return false;
    const startIndex = Math.max(fromIndex - MAX_SPIKE_POINT_COUNT, 0);
    const usualSpeedKn = median(speedsKn.slice(startIndex, fromIndex + MAX_SPIKE_POINT_COUNT + 1));
    return speedKn > Math.min(usualSpeedKn * MIN_SPIKE_SPEED_RATIO, MAX_BOAT_SPEED_KN);
  });
}

/** Drops the short runs between jumps. An impossible jump that remains ends the segment. */
function removeSpikes(segment: TrackPoint[]): TrackPoint[][] {
  const runs = splitAtJumps(segment);
  if (runs.length === 1) return runs;
  return splitRuns(
    joinRuns(runs.filter((run) => run.length > MAX_SPIKE_POINT_COUNT)),
    (from, to) => isGap(from, to) || calculateSpeedKn(from, to) > MAX_BOAT_SPEED_KN,
  );
}

/** Returns the continuous segments of a track, at one point a second and without spikes. */
export function cleanTrack(trackPoints: TrackPoint[]): TrackPoint[][] {
  const sortedPoints = trackPoints
    .filter(isFinitePoint)
    .sort((first, second) => first.t - second.t);
  return splitRuns(keepOnePointPerSecond(sortedPoints), isGap).flatMap(removeSpikes);
}
