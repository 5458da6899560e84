import { clampValue, HOUR_MS } from '../../math';
import { keepOnePointPerSecond, sortByTime } from '../../track/cleanTrack';
import { calculateTypicalIntervalMs } from '../../track/gaps';
import { joinRuns, splitRuns } from '../../track/timeSeries';
import type { TrackPoint } from '../../track/types';
import type { FileContent, PointList } from '../fileContent';

const MAX_SESSION_GAP_MS = 4 * HOUR_MS;
/** An isolated run within this length, and this fraction of the longest run, is a receiver fault. */
const MAX_OUTLIER_POINT_COUNT = 60;
const MAX_OUTLIER_FRACTION = 0.2;
/** A pause is longer than this many of the track's usual intervals between fixes. */
const MIN_PAUSE_INTERVAL_COUNT = 2.5;

/** Returns the points of one boat's sorted `lists` in order of time, at most one a second. */
export function* mergeLists(
  lists: PointList[],
  { skippedCounts }: FileContent,
): Generator<void, TrackPoint[]> {
  const points = joinRuns(lists.map((list) => list.points));
  if (lists.length > 1) sortByTime(points);
  yield;
  const keptPoints = keepOnePointPerSecond(points);
  if (keptPoints.length === points.length) return points;
  yield;
  for (let index = 1; index < points.length; index += 1) {
    if (points[index].t === points[index - 1].t) skippedCounts.repeatedTime += 1;
  }
  return keptPoints;
}

/** Splits one boat's points at each long gap. Every session has at least two points. */
export function splitSessions(points: TrackPoint[], content: FileContent): TrackPoint[][] {
  const runs = splitRuns(points, (from, to) => to.t - from.t > MAX_SESSION_GAP_MS);
  const maxRunLength = runs.reduce((count, run) => Math.max(count, run.length), 0);
  const maxOutlierCount = clampValue(
    maxRunLength * MAX_OUTLIER_FRACTION,
    1,
    MAX_OUTLIER_POINT_COUNT,
  );
  for (const run of runs) {
    if (run.length <= maxOutlierCount) content.skippedCounts.strayTime += run.length;
  }
  return runs.filter((run) => run.length > maxOutlierCount);
}

/**
 * Renumbers `segmentIndex` from 0. Other programs start a segment at each lap or turn without
 * pausing, so `shouldJoinContinuous` joins segments that have no pause between them.
 */
export function renumberSegments(
  points: TrackPoint[],
  { shouldJoinContinuous }: { shouldJoinContinuous: boolean },
): void {
  const minPauseMs = shouldJoinContinuous
    ? MIN_PAUSE_INTERVAL_COUNT * calculateTypicalIntervalMs(points)
    : 0;
  let { segmentIndex: fileSegmentIndex, t: previousT } = points[0];
  let segmentIndex = 0;
  for (const point of points) {
    const isNewSegment = point.segmentIndex !== fileSegmentIndex;
    if (isNewSegment && point.t - previousT > minPauseMs) segmentIndex += 1;
    fileSegmentIndex = point.segmentIndex;
    previousT = point.t;
    point.segmentIndex = segmentIndex;
  }
}
