import {
  calculateBearingDeg,
  calculateDistanceM,
  calculateSeparationDeg,
  type Position,
} from '../geometry';
import { clampValue, findMaxBy } from '../math';
import type { Steps } from '../steps/runToCompletion';
import { getDurationMs, sliceByTime } from '../track/timeSeries';
import type { TimeRange } from '../track/types';
import { classifyPointOfSail } from '../wind/windAngles';
import {
  calculateDetourM,
  calculateFoldedDistanceM,
  calculateFoldedTwaDeg,
  calculateUnderwayMs,
  type FoldedPoint,
} from './foldedTrack';

/** Time under way. A penalty turn, a duck or a spacer leg takes less, and is not a section. */
const MIN_SECTION_DURATION_MS = 50_000;
/** Replaces `MIN_SECTION_DURATION_MS` on the smallest courses, such as a catamaran stadium race. */
const MIN_STADIUM_SECTION_DURATION_MS = 25_000;
/** Angles beyond these count as equal, or an error in the wind would make a mark of each tack. */
export const BEATING_TWA_DEG = 55;
const RUNNING_TWA_DEG = 160;
export const MIN_TWA_CHANGE_DEG = 22;
/** Over the ground. With a smaller turn, it was a wind shift that changed the TWA. */
const MIN_TURN_ANGLE_DEG = 20;
/** `lengthM / sailedM`. A section with a tack or a gybe in it gives less. */
const MIN_ONE_TACK_DIRECTNESS = 0.97;
/**
 * The time that a course change adds to the straight path, as a fraction of the minimum section
 * duration. A small angle therefore needs longer sections than a large one.
 */
const MIN_DETOUR_RATIO = 0.3;
/** Course changes are searched for at this interval, and then refined. */
const COARSE_INTERVAL_MS = 10_000;
/** The reaches of an equilateral triangle. Fast boats gybe down a run at little more than this. */
const MAX_REACHING_TWA_DEG = 122;
/** The reaches of a right-angled triangle or a trapezoid, which need more evidence. */
export const MAX_BROAD_REACH_TWA_DEG = 140;
/** Together these need 9 kn, which a keelboat seldom holds before a start. */
const MIN_FAST_LEG_LENGTH_M = 600;
const MAX_FAST_LEG_DURATION_MS = 130_000;

/** Sailing at one angle to the wind, on either tack. In a race it is a leg. */
export interface Section extends TimeRange {
  points: FoldedPoint[];
  start: FoldedPoint;
  end: FoldedPoint;
  /** Unsigned. */
  twaDeg: number;
  /** In a straight line from `start` to `end`. */
  lengthM: number;
  /** Along the folded track, so it includes both tacks of a beat. */
  sailedM: number;
}

/** `range` must hold at least one of `allPoints`. */
export function sliceSection(allPoints: FoldedPoint[], range: TimeRange): Section {
  const points = sliceByTime(allPoints, range);
  const start = points[0];
  const end = points[points.length - 1];
  return {
    points,
    start,
    end,
    startT: start.t,
    endT: end.t,
    twaDeg: calculateFoldedTwaDeg(start, end),
    lengthM: calculateDistanceM(start, end),
    sailedM: calculateFoldedDistanceM(start, end),
  };
}

export function isBeat({ twaDeg }: Section): boolean {
  return classifyPointOfSail(twaDeg) === 'upwind';
}

export function isReach(section: Section): boolean {
  return !isBeat(section) && section.twaDeg <= MAX_REACHING_TWA_DEG;
}

export function isOnOneTack({ lengthM, sailedM }: Section): boolean {
  return lengthM >= sailedM * MIN_ONE_TACK_DIRECTNESS;
}

export function calculateSpeedMPerMs({ start, end }: Section): number {
  return (end.sailedM - start.sailedM) / (end.t - start.t);
}

/** Whether `section` is a full beat or reach that takes little time, as a catamaran's first leg is. */
export function isFastFirstLeg(section: Section): boolean {
  return (
    section.twaDeg <= MAX_REACHING_TWA_DEG &&
    section.lengthM >= MIN_FAST_LEG_LENGTH_M &&
    getDurationMs(section) <= MAX_FAST_LEG_DURATION_MS
  );
}

function calculateClampedTwaDeg(from: FoldedPoint, to: FoldedPoint): number {
  return clampValue(calculateFoldedTwaDeg(from, to), BEATING_TWA_DEG, RUNNING_TWA_DEG);
}

/** Returns the unsigned angle between the straight lines to and from `via`. */
export function calculateTurnAngleDeg(from: Position, via: Position, to: Position): number {
  return calculateSeparationDeg(calculateBearingDeg(from, via), calculateBearingDeg(via, to));
}

function isCourseChange(
  from: FoldedPoint,
  via: FoldedPoint,
  to: FoldedPoint,
  minSectionMs: number,
): boolean {
  if (calculateUnderwayMs(from, via) < minSectionMs) return false;
  if (calculateUnderwayMs(via, to) < minSectionMs) return false;
  const changeDeg = Math.abs(calculateClampedTwaDeg(from, via) - calculateClampedTwaDeg(via, to));
  const sailedM = calculateFoldedDistanceM(from, via) + calculateFoldedDistanceM(via, to);
  const detourMs = (calculateDetourM(from, via, to) / sailedM) * calculateUnderwayMs(from, to);
  return changeDeg >= MIN_TWA_CHANGE_DEG && detourMs >= minSectionMs * MIN_DETOUR_RATIO;
}

/**
 * Removes the inner points that are not course changes, smallest detour first. Each pass removes
 * every local minimum, which is about a third of them, so the total time is linear.
 */
function selectCourseChanges(allPoints: FoldedPoint[], minSectionMs: number): FoldedPoint[] {
  let points = allPoints;
  for (;;) {
    const detoursM = new Float64Array(points.length).fill(Infinity);
    for (let index = 1; index < points.length - 1; index += 1) {
      const from = points[index - 1];
      const to = points[index + 1];
      if (isCourseChange(from, points[index], to, minSectionMs)) continue;
      // Rounding makes ties on a straight course, of which every second point is then removed.
      detoursM[index] = Math.round(calculateDetourM(from, points[index], to));
    }
    // Two neighbours are never removed in one pass, because each one's detour depends on the other.
    let isRemoved = false;
    const remainingPoints = points.filter((_, index) => {
      const detourM = detoursM[index];
      const isMinimum = detourM <= detoursM[index - 1] && detourM <= detoursM[index + 1];
      isRemoved = !isRemoved && isMinimum && detourM < Infinity;
      return !isRemoved;
    });
    if (remainingPoints.length === points.length) return points;
    points = remainingPoints;
  }
}

/** Moves each inner boundary to the point that is furthest from the line between its neighbours. */
function refineBoundaries(boundaries: FoldedPoint[], points: FoldedPoint[]): FoldedPoint[] {
  const refinedBoundaries = [...boundaries];
  for (let index = 1; index < refinedBoundaries.length - 1; index += 1) {
    const from = refinedBoundaries[index - 1];
    const to = refinedBoundaries[index + 1];
    const candidates = sliceByTime(points, { startT: from.t + 1, endT: to.t - 1 });
    refinedBoundaries[index] = findMaxBy(candidates, (via) => calculateDetourM(from, via, to));
  }
  return refinedBoundaries;
}

function hasHeldCourse(from: FoldedPoint, via: FoldedPoint, to: FoldedPoint): boolean {
  return (
    calculateTurnAngleDeg(from, via, to) < MIN_TURN_ANGLE_DEG &&
    calculateDistanceM(from, to) >= calculateFoldedDistanceM(from, to) * MIN_ONE_TACK_DIRECTNESS
  );
}

/** Removes the inner boundaries at which the wind shifted while the boat held its course. */
function removeWindShifts(boundaries: FoldedPoint[]): FoldedPoint[] {
  return boundaries.filter(
    (via, index) =>
      index === 0 ||
      index === boundaries.length - 1 ||
      !hasHeldCourse(boundaries[index - 1], via, boundaries[index + 1]),
  );
}

/**
 * Divides a folded track wherever the direction made good changes. `shortestLegMs` is the duration
 * of the shortest leg that the caller expects.
 */
export function* splitIntoSections(points: FoldedPoint[], shortestLegMs: number): Steps<Section[]> {
  const minSectionMs = clampValue(
    shortestLegMs,
    MIN_STADIUM_SECTION_DURATION_MS,
    MIN_SECTION_DURATION_MS,
  );
  const coarsePoints = points.filter(
    ({ t }, index) =>
      index === 0 ||
      index === points.length - 1 ||
      Math.floor(t / COARSE_INTERVAL_MS) > Math.floor(points[index - 1].t / COARSE_INTERVAL_MS),
  );
  yield;
  const coarseBoundaries = selectCourseChanges(coarsePoints, minSectionMs);
  yield;
  const refinedBoundaries = refineBoundaries(coarseBoundaries, points);
  yield;
  const boundaries = removeWindShifts(selectCourseChanges(refinedBoundaries, minSectionMs));
  return boundaries
    .slice(1)
    .map(({ t }, index) => sliceSection(points, { startT: boundaries[index].t, endT: t }));
}
