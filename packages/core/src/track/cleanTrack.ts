import { interpolatePosition } from '../geometry';
import { ITEMS_PER_STEP, type Steps } from '../steps/runToCompletion';
import { MAX_BOAT_SPEED_KN } from './channels';
import { createGapTest, type GapTest } from './gaps';
import { splitAtJumps } from './jumps';
import { joinRuns, splitRuns } from './timeSeries';
import type { TrackPoint } from './types';
import { calculateSpeedKn } from './velocity';

/** Between two jumps, a run of fixes that lasts less than this is a spike. */
const MIN_RUN_DURATION_MS = 5000;
/** 5 s plus clock jitter. Interpolating for longer makes a moored boat's noise look like motion. */
const MAX_STALE_DURATION_MS = 5500;

/** Sorts in place. The check is much faster than sorting the usual file, which is in order. */
export function sortByTime(points: TrackPoint[]): TrackPoint[] {
  let previousT = -Infinity;
  for (let index = 0; index < points.length; index += 1) {
    const { t } = points[index];
    if (t < previousT) return points.sort((first, second) => first.t - second.t);
    previousT = t;
  }
  return points;
}

/** Returns the first of `sortedPoints` in each second. */
export function keepOnePointPerSecond(sortedPoints: TrackPoint[]): TrackPoint[] {
  let nextSecondT = -Infinity;
  return sortedPoints.filter(({ t }) => {
    if (t < nextSecondT) return false;
    nextSecondT = (Math.floor(t / 1000) + 1) * 1000;
    return true;
  });
}

function isFinitePoint({ t, lat, lon }: TrackPoint): boolean {
  return Number.isFinite(t + lat + lon);
}

/** Some loggers repeat the last position until the next fix, which looks like a stop and a jump. */
function* interpolateStalePositions(segment: TrackPoint[]): Steps<TrackPoint[]> {
  const points = segment.slice();
  let fromIndex = 0;
  for (let toIndex = 1; toIndex < points.length; toIndex += 1) {
    if (toIndex % ITEMS_PER_STEP === 0) yield;
    const from = points[fromIndex];
    const to = points[toIndex];
    if (to.lat === from.lat && to.lon === from.lon) continue;
    if (toIndex > fromIndex + 1 && to.t - from.t <= MAX_STALE_DURATION_MS) {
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

/** Drops the short runs between jumps. An impossible jump that remains ends the segment. */
function* removeSpikes(segment: TrackPoint[], isGap: GapTest): Steps<TrackPoint[][]> {
  const runs = yield* splitAtJumps(segment);
  if (runs.length === 1) return runs;
  const longRuns = runs.filter((run) => run[run.length - 1].t - run[0].t >= MIN_RUN_DURATION_MS);
  return splitRuns(longRuns, (previousRun, [to]) => {
    const from = previousRun[previousRun.length - 1];
    return isGap(from, to) || calculateSpeedKn(from, to) > MAX_BOAT_SPEED_KN;
  }).map(joinRuns);
}

/** Returns the continuous segments of a track, at one point a second and without spikes. */
export function* cleanTrackInSteps(trackPoints: TrackPoint[]): Steps<TrackPoint[][]> {
  const finitePoints = trackPoints.filter(isFinitePoint);
  yield;
  const points = keepOnePointPerSecond(sortByTime(finitePoints));
  yield;
  const isGap = createGapTest(points);
  const segments: TrackPoint[][] = [];
  for (const run of splitRuns(points, isGap)) {
    const interpolatedRun = yield* interpolateStalePositions(run);
    for (const segment of yield* removeSpikes(interpolatedRun, isGap)) segments.push(segment);
  }
  return segments;
}
