import { calculateDistanceM } from '../geometry';
import { findMaxBy, findMinBy, MINUTE_MS } from '../math';
import { findIndexAtOrAfter, sliceByTime } from '../track/timeSeries';
import { calculateFoldedDistanceM, calculateUnderwayMs, type FoldedPoint } from './foldedTrack';
import { isBeat, sliceStretch, splitIntoStretches, type Stretch } from './stretches';

/** A boat that makes less of its leg's usual progress is waiting for a start, or has finished. */
export const MIN_RACING_PACE_RATIO = 0.55;
/** A keelboat nears the line at over half of its pace on the beat. */
const MIN_GUN_PACE_RATIO = 0.65;
/** The shortest usual starting sequence. */
export const MIN_SEQUENCE_DURATION_MS = 3 * MINUTE_MS;
/** Of the longest leg. A gate, a finishing line and the start are seldom further apart. */
export const MAX_RETURN_DISTANCE_RATIO = 0.2;
/** Slow sailing further than this from either end of a leg is a lull. */
const MAX_TRIMMED_FRACTION = 0.15;
/** Of a beat's mean progress. A boat that holds its position on the line makes less. */
const MAX_WAITING_PACE_RATIO = 0.2;

/** Excludes lulls and gaps, unless they take most of the time, as on a day of drifting. */
function calculateUsualPaceMPerMs(
  points: FoldedPoint[],
  getProgressM: (point: FoldedPoint) => number,
): number {
  const first = points[0];
  const last = points[points.length - 1];
  const isDrifting = calculateUnderwayMs(first, last) < (last.t - first.t) / 2;
  let progressM = 0;
  let durationMs = 0;
  for (let index = 1; index < points.length; index += 1) {
    const from = points[index - 1];
    const to = points[index];
    if (to.idleMs > from.idleMs && !isDrifting) continue;
    progressM += getProgressM(to) - getProgressM(from);
    durationMs += to.t - from.t;
  }
  return progressM / durationMs;
}

/** Removes the time at each end of `stretch` in which `getProgressM` is under `minPaceRatio`. */
function trimByProgress(
  stretch: Stretch,
  minPaceRatio: number,
  getProgressM: (point: FoldedPoint) => number,
): Stretch {
  const { points, start, end } = stretch;
  const totalM = getProgressM(end);
  const findPointAt = (fraction: number): FoldedPoint =>
    points.findLast((point) => getProgressM(point) <= totalM * fraction) ?? start;
  const first = findPointAt(MAX_TRIMMED_FRACTION);
  const last = findPointAt(1 - MAX_TRIMMED_FRACTION);
  if (first.t >= last.t) return stretch;

  const middle = sliceByTime(points, { startT: first.t, endT: last.t });
  const paceMPerMs = calculateUsualPaceMPerMs(middle, getProgressM);
  // This falls while the boat is below racing pace, and rises while it is above.
  const getSurplusM = (point: FoldedPoint): number =>
    getProgressM(point) - minPaceRatio * paceMPerMs * (point.t - start.t);
  return sliceStretch(points, {
    startT: findMinBy(sliceByTime(points, { startT: start.t, endT: first.t }), getSurplusM).t,
    endT: findMaxBy(sliceByTime(points, { startT: last.t, endT: end.t }), getSurplusM).t,
  });
}

/** Removes the waiting at each end of `stretch`, which leaves the part sailed at racing pace. */
function trimToRacingPace(stretch: Stretch): Stretch {
  const { start } = stretch;
  // Reaching along the line before a start is fast, but gains nothing to windward.
  const getProgressM = isBeat(stretch)
    ? (point: FoldedPoint): number => point.upwindM - start.upwindM
    : (point: FoldedPoint): number => calculateFoldedDistanceM(start, point);
  return trimByProgress(stretch, MIN_RACING_PACE_RATIO, getProgressM);
}

/** Returns when the boat had both its VMG and its speed, since luffing gains without speed. */
export function detectGunT(firstLeg: Stretch): number {
  if (!isBeat(firstLeg)) return firstLeg.startT;
  const beat = trimByProgress(
    firstLeg,
    MIN_GUN_PACE_RATIO,
    ({ upwindM }) => upwindM - firstLeg.start.upwindM,
  );
  return trimByProgress(beat, MIN_GUN_PACE_RATIO, ({ sailedM }) => sailedM - beat.start.sailedM)
    .startT;
}

/**
 * A boat that beats to the line, waits and starts makes one stretch. This removes the part before
 * such a wait, which differs from a lull by being where another of `beats` began.
 */
function trimWayToLine(beat: Stretch, beats: Stretch[]): Stretch {
  const { points, start, end } = beat;
  const paceMPerMs = (end.upwindM - start.upwindM) / (end.t - start.t);
  const maxProgressM = MAX_WAITING_PACE_RATIO * paceMPerMs * MIN_SEQUENCE_DURATION_MS;
  const waitEnd = points.findLast(({ t, upwindM }) => {
    const index = findIndexAtOrAfter(points, t - MIN_SEQUENCE_DURATION_MS) - 1;
    return index >= 0 && upwindM - points[index].upwindM < maxProgressM;
  });
  if (!waitEnd) return beat;
  const remainder = sliceStretch(points, {
    startT: waitEnd.t - MIN_SEQUENCE_DURATION_MS,
    endT: end.t,
  });
  const maxDistanceM = remainder.lengthM * MAX_RETURN_DISTANCE_RATIO;
  const isAtLine = beats.some(
    (other) => other !== beat && calculateDistanceM(other.start, waitEnd) < maxDistanceM,
  );
  return isAtLine ? trimToRacingPace(remainder) : beat;
}

/** Returns the stretches of a folded track, each without the waiting before and after it. */
export function listTrimmedStretches(points: FoldedPoint[]): Stretch[] {
  const stretches = splitIntoStretches(points).map(trimToRacingPace);
  const beats = stretches.filter(isBeat);
  return stretches.map((stretch) => (isBeat(stretch) ? trimWayToLine(stretch, beats) : stretch));
}
