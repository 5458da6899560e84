import { mean, sum } from 'simple-statistics';

import type { Sample } from '../analysis/types';
import { calculateCircularMeanDeg, calculateSeparationDeg } from '../geometry';
import { splitByDuration } from '../track/timeSeries';
import { calculateVelocity, MIN_SAILING_SPEED_KN, type Velocity } from '../track/velocity';
import { findTurns, type Turn } from './turns';
import { calculateTwaDeg, classifyPointOfSail } from './windAngles';

const CLUSTER_CENTRES_DEG = Array.from({ length: 90 }, (_, index) => index * 4);
const CLUSTER_RADIUS_DEG = 30;
/** Three ordinary tacks, or two slow ones. */
const MIN_TOTAL_SPEED_LOSS = 0.7;
const MIN_SCORE_RATIO = 2;

const COURSE_DURATION_S = 30;
const NO_GO_TWA_DEG = 20;
/** Of upwind time. Lifts put some real close-hauled courses inside the mean wind's no-go zone. */
const MAX_NO_GO_FRACTION = 0.2;
/** Above 1, because the wind may drop for the run. */
const MAX_UPWIND_SPEED_RATIO = 1.15;
const MIN_DOWNWIND_FRACTION = 0.1;
/** Sails flap through a tack and keep drawing through a gybe, which usually loses less than this. */
const MIN_UNAMBIGUOUS_TACK_SPEED_LOSS = 0.25;

function selectNear(turns: Turn[], directionDeg: number, radiusDeg: number): Turn[] {
  return turns.filter(
    ({ bisectorDeg }) => calculateSeparationDeg(bisectorDeg, directionDeg) <= radiusDeg,
  );
}

/**
 * Squaring lets a few tacks outweigh more numerous gybes, which lose less speed. The geometric mean
 * gives 0 to mark roundings, which turn the same way on every lap.
 */
function calculateScore(turns: Turn[]): number {
  let clockwiseSum = 0;
  let anticlockwiseSum = 0;
  for (const { angleDeg, speedLoss } of turns) {
    if (angleDeg > 0) clockwiseSum += speedLoss ** 2;
    else anticlockwiseSum += speedLoss ** 2;
  }
  return Math.sqrt(clockwiseSum * anticlockwiseSum);
}

/** Returns the turns with similar bisectors that have the highest score. */
function findBestCluster(turns: Turn[]): Turn[] {
  if (turns.length === 0) return [];
  // Centres are relative to a turn, so that rotating the track rotates the result exactly.
  return CLUSTER_CENTRES_DEG.map((offsetDeg) =>
    selectNear(turns, turns[0].bisectorDeg + offsetDeg, CLUSTER_RADIUS_DEG),
  ).reduce((best, cluster) => (calculateScore(cluster) > calculateScore(best) ? cluster : best));
}

function hasEnoughEvidence(tacks: Turn[], otherTurns: Turn[]): boolean {
  return (
    sum(tacks.map(({ speedLoss }) => speedLoss)) >= MIN_TOTAL_SPEED_LOSS &&
    calculateScore(tacks) > MIN_SCORE_RATIO * calculateScore(findBestCluster(otherTurns))
  );
}

function measureCourses(segments: Sample[][]): Velocity[] {
  return segments
    .flatMap((segment) => splitByDuration(segment, COURSE_DURATION_S))
    .map((samples) => calculateVelocity(samples[0], samples[samples.length - 1]))
    .filter(({ speedKn }) => speedKn >= MIN_SAILING_SPEED_KN);
}

/** A boat does not sail straight into the wind, nor faster upwind than downwind. */
function isSailable(courses: Velocity[], tacks: Turn[], twdDeg: number): boolean {
  const speedsKn = { upwind: [] as number[], reach: [] as number[], downwind: [] as number[] };
  let noGoCount = 0;
  for (const { courseDeg, speedKn } of courses) {
    const twaDeg = calculateTwaDeg(courseDeg, twdDeg);
    speedsKn[classifyPointOfSail(twaDeg)].push(speedKn);
    if (Math.abs(twaDeg) < NO_GO_TWA_DEG) noGoCount += 1;
  }
  if (noGoCount >= speedsKn.upwind.length * MAX_NO_GO_FRACTION) return false;
  // With no run to compare, only the speed lost in its turns tells a beat from a run.
  if (speedsKn.downwind.length < courses.length * MIN_DOWNWIND_FRACTION) {
    return mean(tacks.map(({ speedLoss }) => speedLoss)) >= MIN_UNAMBIGUOUS_TACK_SPEED_LOSS;
  }
  return mean(speedsKn.upwind) <= mean(speedsKn.downwind) * MAX_UPWIND_SPEED_RATIO;
}

/** Returns the mean bisector of the tacks, or null if they cannot be told from other turns. */
export function estimateTwdDeg(segments: Sample[][]): number | null {
  const turns = segments.flatMap(findTurns);
  const tacks = findBestCluster(turns);
  const twdDeg = calculateCircularMeanDeg(tacks.map(({ bisectorDeg }) => bisectorDeg));
  if (twdDeg === null) return null;
  const otherTurns = selectNear(turns, twdDeg + 180, 180 - CLUSTER_RADIUS_DEG);
  return hasEnoughEvidence(tacks, otherTurns) && isSailable(measureCourses(segments), tacks, twdDeg)
    ? twdDeg
    : null;
}
