import { calculateDistanceM } from '../geometry';
import { findMaxBy, findMinBy, MINUTE_MS } from '../math';
import { getDurationMs, sliceByTime } from '../track/timeSeries';
import { calculateFoldedDistanceM, type FoldedPoint } from './foldedTrack';
import { isBeat, isReach, sliceStretch, splitIntoStretches, type Stretch } from './stretches';
import type { RaceSource } from './types';

/** A boat that makes less of its leg's usual progress is waiting for a start, or has finished. */
export const MIN_RACING_PACE_RATIO = 0.55;
/** Slow sailing further than this from either end of a leg is a lull. */
const MAX_TRIMMED_FRACTION = 0.15;

/** Of the longest leg so far. A shorter stretch is an incident, a spacer leg or waiting. */
const MIN_LEG_LENGTH_RATIO = 0.25;
/** Length over distance sailed. A beat gives about 0.7, and reaching to and fro nearly 0. */
const MIN_DIRECTNESS = 0.4;
/** The shortest usual starting sequence. A longer course allows a longer pause between legs. */
export const MIN_SEQUENCE_DURATION_MS = 3 * MINUTE_MS;
const MAX_PAUSE_RATIO = 0.3;
/** A longer lull or gap between two legs may hide a starting sequence. */
const MAX_LULL_MS = 150_000;
/** A longer pause before the last leg was the finish. */
const MAX_LAST_PAUSE_MS = MINUTE_MS;
const MAX_LAST_PAUSE_RATIO = 0.15;
/** Of the longest leg. A gate, a finishing line and the start are seldom further apart. */
export const MAX_RETURN_DISTANCE_RATIO = 0.2;
/** Of the longest leg. The outer loop of a trapezoid lies two thirds of a leg from the inner loop. */
const MAX_NEW_MARK_DISTANCE_RATIO = 0.75;
/** A boat that is still racing reaches faster than it beats or runs. */
const MIN_REACH_SPEED_RATIO = 1.05;
const MIN_FINISHING_REACH_DURATION_MS = 50_000;
/** A short reach needs more, because a boat that only clears the line also gains some speed. */
const MIN_FINISHING_REACH_SPEED_RATIO = 1.2;
const MAX_ROUNDING_PAUSE_MS = 20_000;

export function getMaxLengthM(legs: Stretch[]): number {
  return Math.max(...legs.map(({ lengthM }) => lengthM));
}

export function isDirect({ lengthM, sailedM }: Stretch): boolean {
  return lengthM > sailedM * MIN_DIRECTNESS;
}

function calculateSpeedMPerMs({ start, end }: Stretch): number {
  return (end.sailedM - start.sailedM) / (end.t - start.t);
}

function calculateSpeedRatio(part: Stretch, reference: Stretch): number {
  return calculateSpeedMPerMs(part) / calculateSpeedMPerMs(reference);
}

/** Removes the waiting at each end of `stretch`, which leaves the part sailed at racing pace. */
function trimToRacingPace(stretch: Stretch): Stretch {
  const { points, start, end } = stretch;
  // Reaching along the line before a start is fast, but gains nothing to windward.
  const getProgressM = isBeat(stretch)
    ? (point: FoldedPoint): number => point.upwindM - start.upwindM
    : (point: FoldedPoint): number => calculateFoldedDistanceM(start, point);
  const totalM = getProgressM(end);
  const findPointAt = (fraction: number): FoldedPoint =>
    points.findLast((point) => getProgressM(point) <= totalM * fraction) ?? start;
  const first = findPointAt(MAX_TRIMMED_FRACTION);
  const last = findPointAt(1 - MAX_TRIMMED_FRACTION);
  if (first.t >= last.t) return stretch;

  const paceMPerMs = (getProgressM(last) - getProgressM(first)) / (last.t - first.t);
  // This falls while the boat is below racing pace, and rises while it is above.
  const getSurplusM = (point: FoldedPoint): number =>
    getProgressM(point) - MIN_RACING_PACE_RATIO * paceMPerMs * (point.t - start.t);
  return sliceStretch(points, {
    startT: findMinBy(sliceByTime(points, { startT: start.t, endT: first.t }), getSurplusM).t,
    endT: findMaxBy(sliceByTime(points, { startT: last.t, endT: end.t }), getSurplusM).t,
  });
}

export function listTrimmedStretches(points: FoldedPoint[]): Stretch[] {
  return splitIntoStretches(points).map(trimToRacingPace);
}

/** Returns the time between two legs, less up to `maxLullMs` of a lull or a gap. */
function measurePauseMs(previous: Stretch, next: Stretch, maxLullMs: number): number {
  const lullMs = Math.min(next.start.idleMs - previous.end.idleMs, maxLullMs);
  return next.startT - previous.endT - lullMs;
}

/** Returns how far `legs[index]` ends from the start or an earlier mark, in longest legs so far. */
export function calculateReturnDistanceRatio(legs: Stretch[], index: number): number {
  const distancesM = legs
    .slice(0, index)
    .map(({ start }) => calculateDistanceM(start, legs[index].end));
  return Math.min(...distancesM) / getMaxLengthM(legs.slice(0, index + 1));
}

/** Returns the index of the last leg that completes a lap, or -1. */
function findLapEndIndex(legs: Stretch[]): number {
  return legs.findLastIndex(
    (_, index) => calculateReturnDistanceRatio(legs, index) <= MAX_RETURN_DISTANCE_RATIO,
  );
}

/** After the last completed lap, a leg that leaves the area of the course begins the way home. */
function removeWayHome(legs: Stretch[]): Stretch[] {
  const lapEndIndex = findLapEndIndex(legs);
  if (lapEndIndex === -1) return legs;
  const laps = legs.slice(0, lapEndIndex + 1);
  const maxDistanceM = getMaxLengthM(laps) * MAX_NEW_MARK_DISTANCE_RATIO;
  const homeIndex = legs.findIndex(({ end }) =>
    laps.every(({ start }) => calculateDistanceM(start, end) > maxDistanceM),
  );
  return homeIndex > lapEndIndex ? legs.slice(0, homeIndex) : legs;
}

/** Boats often sail on from the finish, and no later leg confirms that the last one was raced. */
function isLastLegRaced(legs: Stretch[], source: RaceSource): boolean {
  if (findLapEndIndex(legs.slice(0, -1)) === -1) return true;
  const [previous, last] = legs.slice(-2);
  // Trimming a lull near a mark also removes about as much time of full-speed sailing.
  const lullMs = Math.min(last.start.idleMs - previous.end.idleMs, MAX_LULL_MS);
  const maxPauseMs = Math.max(
    MAX_LAST_PAUSE_MS,
    getDurationMs(last) * MAX_LAST_PAUSE_RATIO,
    lullMs,
  );
  const pauseMs = measurePauseMs(previous, last, source === 'recorded' ? Infinity : MAX_LULL_MS);
  const hasPaused = isBeat(last) !== isBeat(previous) && pauseMs > maxPauseMs;
  const isSlowReach =
    isReach(last) &&
    !isReach(previous) &&
    calculateSpeedRatio(last, previous) < MIN_REACH_SPEED_RATIO;
  return !hasPaused && !isSlowReach;
}

/** Returns the part of `next` that was a short reach from the end of `last` to the finish. */
function findFinishingReach(last: Stretch, next: Stretch | undefined): Stretch | null {
  if (!next || !isReach(next) || next.startT - last.endT > MAX_ROUNDING_PAUSE_MS) return null;
  const minSpeedMPerMs = calculateSpeedMPerMs(last) * MIN_FINISHING_REACH_SPEED_RATIO;
  const { points, start } = next;
  const end = findMaxBy(points, (point) => point.sailedM - minSpeedMPerMs * (point.t - start.t));
  const reach = sliceStretch(points, { startT: start.t, endT: end.t });
  return isDirect(reach) && getDurationMs(reach) >= MIN_FINISHING_REACH_DURATION_MS ? reach : null;
}

/** Returns `stretches[firstIndex]` and the long stretches that follow it without a pause. */
function listConsecutiveLegs(
  stretches: Stretch[],
  firstIndex: number,
  source: RaceSource,
): Stretch[] {
  const legs = [stretches[firstIndex]];
  for (let index = firstIndex + 1; index < stretches.length; index += 1) {
    const stretch = stretches[index];
    const previous = legs[legs.length - 1];
    const maxPauseMs = Math.max(
      MIN_SEQUENCE_DURATION_MS,
      ...legs.map((leg) => getDurationMs(leg) * MAX_PAUSE_RATIO),
    );
    const isAtMark = stretches[index - 1] === previous;
    const maxLullMs = isAtMark && source === 'recorded' ? Infinity : MAX_LULL_MS;
    // A pause at a mark is a lull, unless a beat follows it, as after a start.
    const isLull = isAtMark && !isBeat(stretch);
    if (measurePauseMs(previous, stretch, maxLullMs) > maxPauseMs && !isLull) break;
    const isLong = stretch.lengthM >= getMaxLengthM(legs) * MIN_LEG_LENGTH_RATIO;
    const isDrifting =
      isReach(stretch) && calculateSpeedRatio(stretch, previous) < MIN_RACING_PACE_RATIO;
    if (isLong && isDirect(stretch) && !isDrifting) legs.push(stretch);
  }
  return legs;
}

/** Returns the main legs of the race that begins with `stretches[firstIndex]`, up to its finish. */
export function followCourse(
  stretches: Stretch[],
  firstIndex: number,
  source: RaceSource,
): Stretch[] {
  const legs = removeWayHome(listConsecutiveLegs(stretches, firstIndex, source));
  while (!isLastLegRaced(legs, source)) legs.pop();

  const last = legs[legs.length - 1];
  const reach = findFinishingReach(last, stretches.at(stretches.indexOf(last, firstIndex) + 1));
  return reach ? removeWayHome([...legs, reach]) : legs;
}
