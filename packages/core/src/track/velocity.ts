import type { Sample } from './sample';
import {
  calculateDirectionDeg,
  calculateOffset,
  METRES_PER_SECOND_PER_KN,
  type LocalPoint,
} from '../geometry';
import { splitByDuration, visitWindows } from './timeSeries';
import type { TimedPosition } from './types';

export const SMOOTHING_WINDOW_S = 5;
/** Below this a boat has no steerage, and its GPS course is mostly noise. */
export const MIN_SAILING_SPEED_KN = 1.5;
/** Below this the boat is stopped or drifting. */
const MIN_UNDER_WAY_SPEED_KN = 1;

const STATIONARY_WINDOW_S = 120;
/** Halfway between random motion (0) and a straight line (1). */
const MIN_STEP_CORRELATION = 0.5;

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

/** A moving boat continues its previous step, and position noise does not. */
function hasCorrelatedSteps(samples: Sample[]): boolean {
  const positions = splitByDuration(samples, SMOOTHING_WINDOW_S).map(([first]) => first);
  const steps = positions.slice(1).map((to, index) => calculateOffset(positions[index], to));
  let productSum = 0;
  let squareSum = 0;
  steps.slice(1).forEach(({ x, y }, previousIndex) => {
    productSum += x * steps[previousIndex].x + y * steps[previousIndex].y;
    squareSum += x * x + y * y;
  });
  return productSum > squareSum * MIN_STEP_CORRELATION;
}

/** Over 5 s, the position noise of a moored boat looks like 2 kn. Over two minutes it does not. */
function deriveStationarySpeeds(segment: Sample[]): void {
  for (const samples of splitByDuration(segment, STATIONARY_WINDOW_S)) {
    const { speedKn } = calculateVelocity(samples[0], samples[samples.length - 1]);
    const isSlow = samples.length > 1 && speedKn < MIN_SAILING_SPEED_KN;
    if (!isSlow || hasCorrelatedSteps(samples)) continue;
    for (const sample of samples) sample.sogKn ??= speedKn;
  }
}

/** Assigns a speed and course from positions to each sample that has none from the receiver. */
export function deriveMissingVelocities(segment: Sample[]): void {
  if (segment.length < 2) return;
  deriveStationarySpeeds(segment);
  visitWindows(segment, SMOOTHING_WINDOW_S, (index, firstIndex, lastIndex) => {
    const sample = segment[index];
    if (sample.sogKn !== null && sample.cogDeg !== null) return;
    // A window that holds one fix uses the step that leads to it.
    const toIndex = Math.max(lastIndex, 1);
    const fromIndex = Math.min(firstIndex, toIndex - 1);
    const { speedKn, courseDeg } = calculateVelocity(segment[fromIndex], segment[toIndex]);
    sample.sogKn ??= speedKn;
    if (speedKn > 0) sample.cogDeg ??= courseDeg;
    sample.headingDeg ??= sample.cogDeg;
  });
}
