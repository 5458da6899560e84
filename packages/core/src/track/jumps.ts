import { calculateDistanceM, METRES_PER_NM } from '../geometry';
import { MAX_BOAT_SPEED_KN } from './channels';
import { splitRuns } from './timeSeries';
import type { TimedPosition } from './types';
import { calculateSpeedKn } from './velocity';

/** A shorter step is ordinary position noise, and a slower one can be a puff of wind. */
const MIN_JUMP_DISTANCE_M = 10;
const MIN_JUMP_SPEED_KN = 8;
/** A boat does not double its speed and lose it again within a few fixes. */
const MIN_JUMP_SPEED_RATIO = 2;
/** On each side of a step. */
const NEIGHBOUR_STEP_COUNT = 5;
/** A degree is never longer than 61 nautical miles. */
const MIN_JUMP_DISTANCE_DEG = MIN_JUMP_DISTANCE_M / (61 * METRES_PER_NM);

/** Splits `segment` at each step that is impossibly fast, or much faster than those around it. */
export function splitAtJumps<Point extends TimedPosition>(segment: Point[]): Point[][] {
  // Most steps are too short to need a speed, which costs trigonometry.
  const speedsKn = new Float64Array(segment.length);
  const getSpeedKn = (index: number): number =>
    (speedsKn[index] ||= calculateSpeedKn(segment[index], segment[index + 1]));

  return splitRuns(segment, (from, to, stepIndex) => {
    const distanceDeg = Math.abs(to.lat - from.lat) + Math.abs(to.lon - from.lon);
    if (distanceDeg < MIN_JUMP_DISTANCE_DEG) return false;
    const speedKn = getSpeedKn(stepIndex);
    if (speedKn > MAX_BOAT_SPEED_KN) return true;
    if (speedKn < MIN_JUMP_SPEED_KN) return false;

    const startIndex = Math.max(stepIndex - NEIGHBOUR_STEP_COUNT, 0);
    const endIndex = Math.min(stepIndex + NEIGHBOUR_STEP_COUNT + 1, segment.length - 1);
    let slowStepCount = 0;
    for (let index = startIndex; index < endIndex; index += 1) {
      if (getSpeedKn(index) * MIN_JUMP_SPEED_RATIO < speedKn) slowStepCount += 1;
    }
    const areMostSlower = slowStepCount > (endIndex - startIndex) / 2;
    return areMostSlower && calculateDistanceM(from, to) >= MIN_JUMP_DISTANCE_M;
  });
}
