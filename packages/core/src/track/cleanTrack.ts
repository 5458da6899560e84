import { median } from 'simple-statistics';

import { calculateDistanceM, METRES_PER_SECOND_PER_KN } from '../geometry';
import { joinRuns, splitRuns } from './timeSeries';
import type { TrackPoint } from './types';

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

/** Returns the first point of each second, in ascending order of time. */
export function keepOnePointPerSecond(trackPoints: TrackPoint[]): TrackPoint[] {
  return [...trackPoints]
    .sort((first, second) => first.t - second.t)
    .filter(
      (point, index, sorted) => index === 0 || getSecond(point) > getSecond(sorted[index - 1]),
    );
}

function calculateStepSpeedKn(from: TrackPoint, to: TrackPoint): number {
  // Fixes in consecutive seconds can be milliseconds apart, which would magnify their noise.
  const durationS = Math.max((to.t - from.t) / 1000, 1);
  return calculateDistanceM(from, to) / durationS / METRES_PER_SECOND_PER_KN;
}

function isGap(from: TrackPoint, to: TrackPoint): boolean {
  return from.segmentIndex !== to.segmentIndex || to.t - from.t > MAX_FIX_INTERVAL_MS;
}

/** Splits `segment` at each step that is impossibly fast, or much faster than its neighbours. */
function splitAtJumps(segment: TrackPoint[]): TrackPoint[][] {
  const speedsKn = segment.slice(1).map((to, index) => calculateStepSpeedKn(segment[index], to));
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
    (from, to) => isGap(from, to) || calculateStepSpeedKn(from, to) > MAX_BOAT_SPEED_KN,
  );
}

/** Returns the continuous segments of a track, at one point a second and without spikes. */
export function cleanTrack(trackPoints: TrackPoint[]): TrackPoint[][] {
  return splitRuns(keepOnePointPerSecond(trackPoints), isGap).flatMap(removeSpikes);
}
