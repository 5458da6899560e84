import { mean, median, sum } from 'simple-statistics';

import type { Sample } from '../track/sample';
import { calculateCircularMeanDeg, calculateSeparationDeg } from '../geometry';
import { sliceAround, sliceByTime, splitByDuration } from '../track/timeSeries';
import { calculateVelocity, MIN_SAILING_SPEED_KN, type Velocity } from '../track/velocity';
import { findTurns, type Turn } from './turns';
import { calculateTwaDeg, classifyPointOfSail } from './windAngles';

const CLUSTER_OFFSETS_DEG = Array.from({ length: 90 }, (_, index) => index * 4);
const CLUSTER_RADIUS_DEG = 30;
const MIN_TACK_COUNT = 3;
/** Two tacks that lose this much between them are also enough. */
const MIN_TOTAL_SPEED_LOSS_FRACTION = 0.7;
const MIN_SCORE_RATIO = 2;

const COURSE_DURATION_S = 30;
/** A multiple of the track's median speed. A faster course is in a car or a powerboat. */
const MAX_SAILING_SPEED_RATIO = 3;
const VEHICLE_TURN_MARGIN_S = 60;
/** A course this long before the first tack or after the last may be under tow or engine. */
const SAILING_PERIOD_MARGIN_MS = 600_000;
const NO_GO_TWA_DEG = 20;
/** Of upwind time. Lifts put some real close-hauled courses inside the mean wind's no-go zone. */
const MAX_NO_GO_FRACTION = 0.2;
/** Above 1, because the wind may drop for the run. */
const MAX_UPWIND_SPEED_RATIO = 1.15;
/** Turns that lost less speed than the best cluster get less allowance for a drop in the wind. */
const MAX_ALTERNATIVE_SPEED_RATIO = 1.05;
const MIN_DOWNWIND_FRACTION = 0.1;
/** Sails flap through a tack and keep drawing through a gybe, which usually loses less than this. */
const MIN_UNAMBIGUOUS_TACK_SPEED_LOSS_FRACTION = 0.25;

interface TimedVelocity extends Velocity {
  t: number;
}

/** Turns with similar bisectors, and the wind that they imply if they are tacks. */
interface Cluster {
  turns: Turn[];
  twdDeg: number;
  score: number;
}

function selectTurnsNear(turns: Turn[], directionDeg: number, radiusDeg: number): Turn[] {
  return turns.filter(
    ({ bisectorDeg }) => calculateSeparationDeg(bisectorDeg, directionDeg) <= radiusDeg,
  );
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

/** Returns overlapping clusters in descending order of score. */
function findClusters(allTurns: Turn[]): Cluster[] {
  if (allTurns.length === 0) return [];
  // Centres are relative to a turn, so that rotating the track rotates the result exactly.
  return CLUSTER_OFFSETS_DEG.flatMap((offsetDeg) => {
    const turns = selectTurnsNear(
      allTurns,
      allTurns[0].bisectorDeg + offsetDeg,
      CLUSTER_RADIUS_DEG,
    );
    const twdDeg = calculateCircularMeanDeg(turns.map(({ bisectorDeg }) => bisectorDeg));
    const score = calculateClusterScore(turns);
    return twdDeg === null || score === 0 ? [] : { turns, twdDeg, score };
  }).sort((first, second) => second.score - first.score);
}

function hasEnoughTacks({ turns }: Cluster): boolean {
  return (
    turns.length >= MIN_TACK_COUNT ||
    sum(turns.map(({ speedLossFraction }) => speedLossFraction)) >= MIN_TOTAL_SPEED_LOSS_FRACTION
  );
}

function measureVelocities(segments: Sample[][]): TimedVelocity[] {
  return segments
    .flatMap((segment) => splitByDuration(segment, COURSE_DURATION_S))
    .map((run) => ({ t: run[0].t, ...calculateVelocity(run[0], run[run.length - 1]) }))
    .filter(({ speedKn }) => speedKn >= MIN_SAILING_SPEED_KN);
}

/** A recording often continues on the road, where every junction looks like a slow tack. */
function excludeVehicleTravel(
  courses: TimedVelocity[],
  turns: Turn[],
): { courses: TimedVelocity[]; turns: Turn[] } {
  if (courses.length === 0) return { courses, turns };
  const maxSpeedKn = MAX_SAILING_SPEED_RATIO * median(courses.map(({ speedKn }) => speedKn));
  const hasSailingSpeed = ({ speedKn }: TimedVelocity): boolean => speedKn <= maxSpeedKn;
  return {
    courses: courses.filter(hasSailingSpeed),
    turns: turns.filter(({ t }) =>
      sliceAround(courses, t, -VEHICLE_TURN_MARGIN_S, VEHICLE_TURN_MARGIN_S).every(hasSailingSpeed),
    ),
  };
}

/** A boat does not sail straight into the wind, nor faster upwind than downwind. */
function isSailable(
  { turns, twdDeg }: Cluster,
  allCourses: TimedVelocity[],
  maxSpeedRatio = MAX_UPWIND_SPEED_RATIO,
): boolean {
  const courses = sliceByTime(allCourses, {
    startT: turns[0].t - SAILING_PERIOD_MARGIN_MS,
    endT: turns[turns.length - 1].t + SAILING_PERIOD_MARGIN_MS,
  });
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
    return (
      mean(turns.map(({ speedLossFraction }) => speedLossFraction)) >=
      MIN_UNAMBIGUOUS_TACK_SPEED_LOSS_FRACTION
    );
  }
  return mean(speedsKn.upwind) <= mean(speedsKn.downwind) * maxSpeedRatio;
}

/** Returns the mean bisector of the tacks, or null if they cannot be told from other turns. */
export function estimateTwdDeg(segments: Sample[][]): number | null {
  const { courses, turns } = excludeVehicleTravel(
    measureVelocities(segments),
    segments.flatMap(findTurns),
  );
  const tacks = findClusters(turns).at(0);
  if (!tacks || !hasEnoughTacks(tacks) || !isSailable(tacks, courses)) return null;

  const otherTurns = selectTurnsNear(turns, tacks.twdDeg + 180, 180 - CLUSTER_RADIUS_DEG);
  const isAmbiguous = findClusters(otherTurns).some(
    (cluster) =>
      cluster.score * MIN_SCORE_RATIO >= tacks.score &&
      isSailable(cluster, courses, MAX_ALTERNATIVE_SPEED_RATIO),
  );
  return isAmbiguous ? null : tacks.twdDeg;
}
