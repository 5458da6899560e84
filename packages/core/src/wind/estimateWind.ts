import { mean, sum } from 'simple-statistics';

import { calculateCircularMeanDeg, calculateSeparationDeg } from '../geometry';
import { findMaxBy } from '../math';
import { sliceByTime } from '../track/timeSeries';
import { listCandidateTwdsDeg } from './candidateWinds';
import { countSamplesNear, type MotionSample } from './motionSamples';
import type { TrackEvidence } from './trackEvidence';
import { resemblesTack, selectTurnsNear, type Turn } from './turns';
import type { WindEstimate } from './types';
import { calculateTwaDeg, classifyPointOfSail } from './windAngles';

const CLUSTER_OFFSETS_DEG = Array.from({ length: 90 }, (_, index) => index * 4);
const CLUSTER_RADIUS_DEG = 30;
const MIN_TACK_COUNT = 3;
/** Two tacks that lose this much between them are also enough. */
const MIN_TOTAL_SPEED_LOSS_FRACTION = 0.7;
/** A lap spends this much of its straight sailing close-hauled on each tack. */
const MIN_BEAT_FRACTION = 0.15;
/** In the opposite wind, no boat could hold this angle on both tacks. */
const DEEP_RUN_TWA_DEG = 165;
const MIN_DEEP_RUN_FRACTION = 0.03;
const COURSE_RADIUS_DEG = 15;
const MIN_SCORE_RATIO = 2;

/** A course this long before the first tack or after the last may be under tow or engine. */
const SAILING_PERIOD_MARGIN_MS = 600_000;
/**
 * Lifts put some close-hauled courses inside the mean wind's no-go zone, so `maxNoGoFraction` of
 * upwind time may be. Upwind speed may be `maxSpeedRatio` of downwind speed, as the wind can drop.
 */
const BEST_CLUSTER_LIMITS = { noGoTwaDeg: 20, maxNoGoFraction: 0.2, maxSpeedRatio: 1.15 };
/** Turns that lost less speed than the best cluster get less allowance for a change in the wind. */
const ALTERNATIVE_LIMITS = { noGoTwaDeg: 25, maxNoGoFraction: 0.1, maxSpeedRatio: 1.05 };
const MIN_DOWNWIND_FRACTION = 0.1;
/** Sails flap through a tack and keep drawing through a gybe, which usually loses less than this. */
const MIN_UNAMBIGUOUS_TACK_SPEED_LOSS_FRACTION = 0.25;

/** Turns with similar bisectors, and the wind that they imply if they are tacks. */
interface Cluster {
  turns: Turn[];
  twdDeg: number;
  score: number;
}

/**
 * Squaring lets a few tacks outweigh more numerous gybes, which lose less speed. The geometric mean
 * gives 0 to mark roundings, which turn the same way on every lap.
 */
function calculateClusterScore(turns: Turn[]): number {
  let clockwiseSum = 0;
  let anticlockwiseSum = 0;
  for (const { angleDeg, speedLossFraction } of turns) {
    if (angleDeg > 0) clockwiseSum += speedLossFraction ** 2;
    else anticlockwiseSum += speedLossFraction ** 2;
  }
  return Math.sqrt(clockwiseSum * anticlockwiseSum);
}

function createCluster(allTurns: Turn[], centreDeg: number): Cluster | null {
  const turns = selectTurnsNear(allTurns, centreDeg, CLUSTER_RADIUS_DEG);
  const twdDeg = calculateCircularMeanDeg(turns.map(({ bisectorDeg }) => bisectorDeg));
  return twdDeg === null ? null : { turns, twdDeg, score: calculateClusterScore(turns) };
}

/** Returns overlapping clusters in descending order of score. */
function findClusters(allTurns: Turn[]): Cluster[] {
  if (allTurns.length === 0) return [];
  // Centres are relative to a turn, so that rotating the track rotates the result exactly.
  return CLUSTER_OFFSETS_DEG.flatMap((offsetDeg) => {
    const cluster = createCluster(allTurns, allTurns[0].bisectorDeg + offsetDeg);
    return cluster && cluster.score > 0 ? cluster : [];
  }).sort((first, second) => second.score - first.score);
}

/** Whether the boat seldom held a course straight into a wind from `twdDeg`. */
export function avoidsNoGoZone(
  twdDeg: number,
  motions: MotionSample[],
  limits = BEST_CLUSTER_LIMITS,
): boolean {
  const upwindTwasDeg = motions
    .map(({ headingDeg }) => calculateSeparationDeg(headingDeg, twdDeg))
    .filter((twaDeg) => classifyPointOfSail(twaDeg) === 'upwind');
  const noGoCount = upwindTwasDeg.filter((twaDeg) => twaDeg < limits.noGoTwaDeg).length;
  return noGoCount <= upwindTwasDeg.length * limits.maxNoGoFraction;
}

/** Whether the boat beat on both courses of these turns, and ran too deep for the opposite wind. */
function hasBeatAndRun(cluster: Cluster, motions: MotionSample[]): boolean {
  const { turns, twdDeg } = cluster;
  const closeHauledTwaDeg = mean(turns.map(({ angleDeg }) => Math.abs(angleDeg))) / 2;
  const hasHeldOnBothTacks = (twaDeg: number, minFraction: number): boolean =>
    [twdDeg - twaDeg, twdDeg + twaDeg].every(
      (courseDeg) =>
        countSamplesNear(motions, courseDeg, COURSE_RADIUS_DEG) >= motions.length * minFraction,
    );
  return (
    hasHeldOnBothTacks(closeHauledTwaDeg, MIN_BEAT_FRACTION) &&
    hasHeldOnBothTacks(DEEP_RUN_TWA_DEG, MIN_DEEP_RUN_FRACTION) &&
    isSailable(cluster, motions, ALTERNATIVE_LIMITS)
  );
}

function hasEnoughTacks(cluster: Cluster, motions: MotionSample[]): boolean {
  const { turns } = cluster;
  return (
    turns.length >= MIN_TACK_COUNT ||
    sum(turns.map(({ speedLossFraction }) => speedLossFraction)) >= MIN_TOTAL_SPEED_LOSS_FRACTION ||
    hasBeatAndRun(cluster, motions)
  );
}

/** A boat that tacks once a beat, or whose tracker hides some losses, has no two-way cluster. */
function findOneWayCluster(allTurns: Turn[], motions: MotionSample[]): Cluster | null {
  if (allTurns.length === 0) return null;
  const slowest = findMaxBy(allTurns, ({ speedLossFraction }) => speedLossFraction);
  const cluster = createCluster(allTurns, slowest.bisectorDeg);
  return cluster && cluster.turns.length > 1 && hasBeatAndRun(cluster, motions) ? cluster : null;
}

/** A boat does not sail straight into the wind, nor faster upwind than downwind. */
function isSailable(
  { turns, twdDeg }: Cluster,
  motions: MotionSample[],
  limits = BEST_CLUSTER_LIMITS,
): boolean {
  const speedsKn = { upwind: [] as number[], reach: [] as number[], downwind: [] as number[] };
  for (const { headingDeg, speedKn } of motions) {
    speedsKn[classifyPointOfSail(calculateTwaDeg(headingDeg, twdDeg))].push(speedKn);
  }
  if (speedsKn.upwind.length === 0 || !avoidsNoGoZone(twdDeg, motions, limits)) return false;
  // With no run to compare, only the speed lost in its turns distinguishes a beat from a run.
  if (speedsKn.downwind.length < motions.length * MIN_DOWNWIND_FRACTION) {
    return (
      mean(turns.map(({ speedLossFraction }) => speedLossFraction)) >=
      MIN_UNAMBIGUOUS_TACK_SPEED_LOSS_FRACTION
    );
  }
  return mean(speedsKn.upwind) <= mean(speedsKn.downwind) * limits.maxSpeedRatio;
}

function hasAlternative(tacks: Cluster, turns: Turn[], motions: MotionSample[]): boolean {
  const otherTurns = selectTurnsNear(turns, tacks.twdDeg + 180, 180 - CLUSTER_RADIUS_DEG);
  return findClusters(otherTurns).some(
    (cluster) =>
      cluster.score * MIN_SCORE_RATIO >= tacks.score &&
      isSailable(cluster, motions, ALTERNATIVE_LIMITS),
  );
}

/** Estimates the wind as the mean bisector of the tacks, if they differ from other turns. */
export function estimateWind(evidence: TrackEvidence): WindEstimate {
  const turns = evidence.turns.filter(resemblesTack);
  const motions = sliceByTime([...evidence.straightMotions], {
    startT: (turns.at(0)?.t ?? -Infinity) - SAILING_PERIOD_MARGIN_MS,
    endT: (turns.at(-1)?.t ?? Infinity) + SAILING_PERIOD_MARGIN_MS,
  });

  const tacks = findClusters(turns).at(0) ?? findOneWayCluster(turns, motions);
  const isUnambiguous =
    tacks !== null &&
    hasEnoughTacks(tacks, motions) &&
    isSailable(tacks, motions) &&
    !hasAlternative(tacks, turns, motions);
  return isUnambiguous
    ? { estimatedTwdDeg: tacks.twdDeg, candidateTwdsDeg: [tacks.twdDeg] }
    : { estimatedTwdDeg: null, candidateTwdsDeg: listCandidateTwdsDeg(evidence) };
}
