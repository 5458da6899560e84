import { calculateDistanceM, METRES_PER_NM } from '../geometry';
import { HOUR_MS } from '../math';
import { ITEMS_PER_STEP, type Steps } from '../steps/runToCompletion';
import { MAX_BOAT_SPEED_KN } from './channels';
import type { TimedPosition } from './types';
import { calculateSpeedKn } from './velocity';

/** A shorter step is ordinary position noise, and a slower one can be a puff of wind. */
const MIN_JUMP_DISTANCE_M = 10;
const MIN_JUMP_SPEED_KN = 8;
/** A boat does not double its speed and lose it again within a few fixes. */
const MIN_JUMP_SPEED_RATIO = 2;
/** On each side of a step. */
const NEIGHBOUR_STEP_COUNT = 5;
/** A degree of latitude or longitude is never longer than this. */
const MAX_NM_PER_DEG = 61;
const MIN_JUMP_DISTANCE_DEG = MIN_JUMP_DISTANCE_M / METRES_PER_NM / MAX_NM_PER_DEG;
const MIN_JUMP_DEG_PER_MS = MIN_JUMP_SPEED_KN / MAX_NM_PER_DEG / HOUR_MS;

/** Excludes most steps without the trigonometry that a speed needs. */
function isJumpCandidate(from: TimedPosition, to: TimedPosition): boolean {
  const distanceDeg = Math.abs(to.lat - from.lat) + Math.abs(to.lon - from.lon);
  return (
    distanceDeg >= MIN_JUMP_DISTANCE_DEG && distanceDeg >= (to.t - from.t) * MIN_JUMP_DEG_PER_MS
  );
}

/** Splits `segment` at each step that is impossibly fast, or much faster than those around it. */
export function* splitAtJumps<Point extends TimedPosition>(segment: Point[]): Steps<Point[][]> {
  const stepCount = segment.length - 1;
  const speedsKn = new Float64Array(segment.length);
  const getSpeedKn = (index: number): number =>
    (speedsKn[index] ||= calculateSpeedKn(segment[index], segment[index + 1]));

  function isJump(stepIndex: number): boolean {
    const speedKn = getSpeedKn(stepIndex);
    if (speedKn > MAX_BOAT_SPEED_KN) return true;
    if (speedKn < MIN_JUMP_SPEED_KN) return false;

    const startIndex = Math.max(stepIndex - NEIGHBOUR_STEP_COUNT, 0);
    const endIndex = Math.min(stepIndex + NEIGHBOUR_STEP_COUNT + 1, stepCount);
    let slowStepCount = 0;
    for (let index = startIndex; index < endIndex; index += 1) {
      if (getSpeedKn(index) * MIN_JUMP_SPEED_RATIO < speedKn) slowStepCount += 1;
    }
    return (
      slowStepCount > (endIndex - startIndex) / 2 &&
      calculateDistanceM(segment[stepIndex], segment[stepIndex + 1]) >= MIN_JUMP_DISTANCE_M
    );
  }

  const runs: Point[][] = [];
  let runStartIndex = 0;
  for (let index = 0; index < stepCount; index += 1) {
    if (index % ITEMS_PER_STEP === 0) yield;
    if (isJumpCandidate(segment[index], segment[index + 1]) && isJump(index)) {
      runs.push(segment.slice(runStartIndex, index + 1));
      runStartIndex = index + 1;
    }
  }
  return [...runs, segment.slice(runStartIndex)];
}
