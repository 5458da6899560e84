import {
  calculateDistanceM,
  calculateOffset,
  calculateSeparationDeg,
  METRES_PER_SECOND_PER_KN,
} from '../geometry';
import { clampValue } from '../math';
import { ITEMS_PER_STEP, type Steps } from '../steps/runToCompletion';
import { splitAtJumps } from './jumps';
import type { Sample } from './sample';
import { findWindows, splitByDuration } from './timeSeries';
import {
  calculateVelocity,
  MIN_SAILING_SPEED_KN,
  SMOOTHING_WINDOW_S,
  type Velocity,
} from './velocity';

const STATIONARY_WINDOW_S = 120;
/** Halfway between random motion (0) and a straight line (1). */
const MIN_STEP_CORRELATION = 0.5;
/** In a smaller turn, the chord is within 1% of the path. */
const MIN_TURN_DEG = 25;
/** A time that is truncated to whole seconds makes an interval wrong by up to this. */
const MAX_INTERVAL_ERROR_MS = 1000;
/** On each side of a step whose interval is uncertain. */
const NEIGHBOUR_STEP_COUNT = 2;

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
function* deriveStationarySpeeds(segment: Sample[]): Steps<void> {
  for (const samples of splitByDuration(segment, STATIONARY_WINDOW_S)) {
    yield;
    const { speedKn } = calculateVelocity(samples[0], samples[samples.length - 1]);
    const isSlow = samples.length > 1 && speedKn < MIN_SAILING_SPEED_KN;
    if (!isSlow || hasCorrelatedSteps(samples)) continue;
    for (const sample of samples) sample.sogKn ??= speedKn;
  }
}

function calculatePathSpeedKn(path: Sample[]): number {
  let distanceM = 0;
  for (let index = 1; index < path.length; index += 1) {
    distanceM += calculateDistanceM(path[index - 1], path[index]);
  }
  const durationS = Math.max((path[path.length - 1].t - path[0].t) / 1000, 1);
  return distanceM / durationS / METRES_PER_SECOND_PER_KN;
}

/**
 * Returns the speed of the step to `run[toIndex]`. Uneven intervals of whole seconds may have been
 * truncated, so the speed is then that of the nearby steps, clamped to the possible timing error.
 */
function calculateStepSpeedKn(run: Sample[], toIndex: number): number {
  const speedKn = calculatePathSpeedKn(run.slice(toIndex - 1, toIndex + 1));
  const intervalMs = run[toIndex].t - run[toIndex - 1].t;
  const startIndex = Math.max(toIndex - 1 - NEIGHBOUR_STEP_COUNT, 0);
  const path = run.slice(startIndex, toIndex + 1 + NEIGHBOUR_STEP_COUNT);
  const isEven = path.every(({ t }, index) => t === path[0].t + index * intervalMs);
  if (isEven || path.some(({ t }) => t % 1000 !== 0) || speedKn === 0) return speedKn;
  return clampValue(
    calculatePathSpeedKn(path),
    (speedKn * intervalMs) / (intervalMs + MAX_INTERVAL_ERROR_MS),
    (speedKn * intervalMs) / (intervalMs - MAX_INTERVAL_ERROR_MS),
  );
}

function* deriveRunVelocities(run: Sample[]): Steps<void> {
  const { firstIndices, lastIndices } = findWindows(run, SMOOTHING_WINDOW_S);
  const chords: Velocity[] = [];
  for (let index = 0; index < run.length; index += 1) {
    if (index % ITEMS_PER_STEP === 0) yield;
    // A window that holds one fix uses the step that leads to it.
    const toIndex = lastIndices[index] || 1;
    const fromIndex = firstIndices[index] < toIndex ? firstIndices[index] : toIndex - 1;
    chords.push(calculateVelocity(run[fromIndex], run[toIndex]));
  }

  function calculateSampleSpeedKn(index: number, firstIndex: number, lastIndex: number): number {
    if (lastIndex - firstIndex < 2) return calculateStepSpeedKn(run, Math.max(index, 1));
    const turnDeg = calculateSeparationDeg(
      chords[firstIndex].courseDeg,
      chords[lastIndex].courseDeg,
    );
    const { speedKn } = chords[index];
    // A chord underestimates the distance in a turn. Elsewhere noise makes the path too long.
    return turnDeg >= MIN_TURN_DEG && speedKn >= MIN_SAILING_SPEED_KN
      ? calculatePathSpeedKn([run[firstIndex], run[index], run[lastIndex]])
      : speedKn;
  }

  for (let index = 0; index < run.length; index += 1) {
    if (index % ITEMS_PER_STEP === 0) yield;
    const sample = run[index];
    sample.sogKn ??= calculateSampleSpeedKn(index, firstIndices[index], lastIndices[index]);
    if (chords[index].speedKn > 0) sample.cogDeg ??= chords[index].courseDeg;
    sample.headingDeg ??= sample.cogDeg;
  }
}

/** Assigns a speed and course from positions to each sample that has none from the receiver. */
export function* deriveMissingVelocities(segment: Sample[]): Steps<void> {
  if (segment.every(({ sogKn, cogDeg }) => sogKn !== null && cogDeg !== null)) return;
  yield* deriveStationarySpeeds(segment);
  // The position can jump and stay, as when a receiver finds more satellites. That is not motion.
  for (const run of yield* splitAtJumps(segment)) {
    if (run.length >= 2) yield* deriveRunVelocities(run);
  }
}
