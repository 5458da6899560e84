import { median } from 'simple-statistics';

import { interpolatePosition } from '../geometry';
import { HOUR_MS } from '../math';
import { MAX_BOAT_SPEED_KN } from './channels';
import { joinRuns, splitRuns } from './timeSeries';
import type { TrackPoint } from './types';
import { calculateSpeedKn } from './velocity';

/** A longer interval without a fix is a gap. */
export const MAX_FIX_INTERVAL_MS = 30_000;

/** A spike's step is faster than this, and several times as fast as the steps around it. */
const MIN_SPIKE_SPEED_KN = 20;
const MIN_SPIKE_SPEED_RATIO = 3;
const MAX_SPIKE_POINT_COUNT = 5;
/** 5 s plus clock jitter. Interpolating for longer makes a moored boat's noise look like motion. */
const MAX_STALE_DURATION_MS = 5500;

/** A degree is never longer than 61 nautical miles. */
const MAX_KN_PER_DEG_PER_MS = 61 * HOUR_MS;

function getEpochSecond({ t }: TrackPoint): number {
  return Math.floor(t / 1000);
}

/** Returns the first of `sortedPoints` in each second. */
export function keepOnePointPerSecond(sortedPoints: TrackPoint[]): TrackPoint[] {
  return sortedPoints.filter(
    (point, index) =>
      index === 0 || getEpochSecond(point) > getEpochSecond(sortedPoints[index - 1]),
  );
}

function isFinitePoint({ t, lat, lon }: TrackPoint): boolean {
  return Number.isFinite(t + lat + lon);
}

function isGap(from: TrackPoint, to: TrackPoint): boolean {
  return from.segmentIndex !== to.segmentIndex || to.t - from.t > MAX_FIX_INTERVAL_MS;
}

/** Some loggers repeat the last position until the next fix, which looks like a stop and a jump. */
function interpolateStalePositions(segment: TrackPoint[]): TrackPoint[] {
  const points = segment.slice();
  let fromIndex = 0;
  for (let toIndex = 1; toIndex < points.length; toIndex += 1) {
    const from = points[fromIndex];
    const to = points[toIndex];
    if (to.lat === from.lat && to.lon === from.lon) continue;
    if (to.t - from.t <= MAX_STALE_DURATION_MS) {
      for (let index = fromIndex + 1; index < toIndex; index += 1) {
        const fraction = (points[index].t - from.t) / (to.t - from.t);
        const { lat, lon } = interpolatePosition(from, to, fraction);
        points[index] = { ...points[index], lat, lon };
      }
    }
    fromIndex = toIndex;
  }
  return points;
}

export function isSpeedSpike(speedKn: number, referenceSpeedKn: number): boolean {
  const maxSpeedKn = Math.min(referenceSpeedKn * MIN_SPIKE_SPEED_RATIO, MAX_BOAT_SPEED_KN);
  return speedKn > MIN_SPIKE_SPEED_KN && speedKn > maxSpeedKn;
}

/** An upper bound of the speed that needs no trigonometry, so that most steps cost little. */
function calculateSpeedBoundKn(from: TrackPoint, to: TrackPoint): number {
  const distanceDeg = Math.abs(to.lat - from.lat) + Math.abs(to.lon - from.lon);
  return (distanceDeg * MAX_KN_PER_DEG_PER_MS) / (to.t - from.t);
}

/** Splits `segment` at each step that is impossibly fast, or much faster than its neighbours. */
function splitAtJumps(segment: TrackPoint[]): TrackPoint[][] {
  return splitRuns(segment, (from, to, fromIndex) => {
    if (calculateSpeedBoundKn(from, to) <= MIN_SPIKE_SPEED_KN) return false;
    const speedKn = calculateSpeedKn(from, to);
    if (speedKn <= MIN_SPIKE_SPEED_KN) return false;
    const startIndex = Math.max(fromIndex - MAX_SPIKE_POINT_COUNT, 0);
    const points = segment.slice(startIndex, fromIndex + MAX_SPIKE_POINT_COUNT + 2);
    const speedsKn = points.slice(1).map((point, index) => calculateSpeedKn(points[index], point));
    return isSpeedSpike(speedKn, median(speedsKn));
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
  return splitRuns(keepOnePointPerSecond(sortedPoints), isGap)
    .map(interpolateStalePositions)
    .flatMap(removeSpikes);
}
