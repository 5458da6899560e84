import type { Sample } from './sample';
import {
  calculateDirectionDeg,
  calculateOffset,
  METRES_PER_SECOND_PER_KN,
  type LocalPoint,
} from '../geometry';
import type { TimedPosition } from './types';

export const SMOOTHING_WINDOW_S = 5;
/** Below this a boat has no steerage, and its GPS course is mostly noise. */
export const MIN_SAILING_SPEED_KN = 1.5;
/** Below this the boat is stopped or drifting. */
const MIN_UNDER_WAY_SPEED_KN = 1;

export interface Velocity {
  speedKn: number;
  courseDeg: number;
}

export function isUnderWay({ sogKn }: Sample): boolean {
  return sogKn !== null && sogKn >= MIN_UNDER_WAY_SPEED_KN;
}

function convertToSpeedKn({ x, y }: LocalPoint, durationMs: number): number {
  // Fixes in consecutive seconds can be milliseconds apart, which would magnify their noise.
  const durationS = Math.max(durationMs / 1000, 1);
  return Math.sqrt(x * x + y * y) / durationS / METRES_PER_SECOND_PER_KN;
}

export function calculateSpeedKn(from: TimedPosition, to: TimedPosition): number {
  return convertToSpeedKn(calculateOffset(from, to), to.t - from.t);
}

export function calculateVelocity(from: TimedPosition, to: TimedPosition): Velocity {
  const offset = calculateOffset(from, to);
  return {
    speedKn: convertToSpeedKn(offset, to.t - from.t),
    courseDeg: calculateDirectionDeg(offset.x, offset.y),
  };
}
