import { median } from 'simple-statistics';

import {
  calculateDirectionDeg,
  interpolatePosition,
  METRES_PER_SECOND_PER_KN,
  normalizeSignedDeg,
  type LocalPoint,
  type LocalProjection,
  type Position,
} from '../geometry';
import { interpolateValue } from '../math';
import type { Sample } from '../track/sample';
import { findTimeInterval } from '../track/timeSeries';
import type { TimedPosition } from '../track/types';

// A path is a track in the fleet's shared projection, where comparing boats is plain arithmetic.

/** A change of course is measured between the chords of this length before and after a point. */
const TURN_CHORD_M = 35;
export const MIN_TURN_DEG = 25;

export interface PathPosition extends LocalPoint {
  t: number;
  /** A running total. Through a gap, the boat is taken to have kept its speed. */
  sailedM: number;
}

export interface PathPoint extends PathPosition {
  isAfterGap: boolean;
}

/** The sharpest point of a change of course. */
export interface Turn extends PathPosition {
  /** Positive to starboard. */
  angleDeg: number;
  entryCourseDeg: number;
}

export function measureDistanceM(from: LocalPoint, to: LocalPoint): number {
  const eastM = to.x - from.x;
  const northM = to.y - from.y;
  return Math.sqrt(eastM * eastM + northM * northM);
}

export function measureBearingDeg(from: LocalPoint, to: LocalPoint): number {
  return calculateDirectionDeg(to.x - from.x, to.y - from.y);
}

export function calculateMedianPoint(points: LocalPoint[]): LocalPoint {
  return { x: median(points.map(({ x }) => x)), y: median(points.map(({ y }) => y)) };
}

export function createPath(samples: Sample[], { project }: LocalProjection): PathPoint[] {
  let previous: PathPoint | null = null;
  return samples.map((sample, index) => {
    const { x, y } = project(sample);
    const isAfterGap = index > 0 && sample.segmentIndex !== samples[index - 1].segmentIndex;
    const point = { t: sample.t, x, y, sailedM: 0, isAfterGap };
    if (previous) {
      const speedKn = isAfterGap ? ((sample.sogKn ?? 0) + (samples[index - 1].sogKn ?? 0)) / 2 : 0;
      const gapM = (speedKn * METRES_PER_SECOND_PER_KN * (point.t - previous.t)) / 1000;
      point.sailedM = previous.sailedM + Math.max(measureDistanceM(previous, point), gapM);
    }
    previous = point;
    return point;
  });
}

export function interpolatePath(
  from: PathPosition,
  to: PathPosition,
  fraction: number,
): PathPosition {
  return {
    t: interpolateValue(from.t, to.t, fraction),
    x: interpolateValue(from.x, to.x, fraction),
    y: interpolateValue(from.y, to.y, fraction),
    sailedM: interpolateValue(from.sailedM, to.sailedM, fraction),
  };
}

/** Interpolates across a gap too, and returns the nearer end outside `path`. */
export function findPathPosition(path: PathPoint[], t: number): PathPosition {
  const { from, to, fraction } = findTimeInterval(path, t);
  return interpolatePath(from, to, fraction);
}

/**
 * If `path` begins after `gunT`, the result has a negative `sailedM`. The unrecorded distance is
 * estimated as the distance that the boat sailed in an equal time after its first fix.
 */
export function findGunPosition(path: PathPoint[], gunT: number): PathPosition {
  const missedMs = path[0].t - gunT;
  if (missedMs <= 0) return findPathPosition(path, gunT);
  return { ...path[0], sailedM: -findPathPosition(path, path[0].t + missedMs).sailedM };
}

/** Returns the index of the first item at or beyond `sailedM`, or `items.length` if there is none. */
export function findIndexAtDistance(items: PathPosition[], sailedM: number): number {
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if (items[middleIndex].sailedM < sailedM) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** Returns the boat `offsetM` sailed after `origin`, or the nearer end outside `path`. */
export function findPositionAfter(
  path: PathPoint[],
  origin: PathPosition,
  offsetM: number,
): PathPosition {
  const sailedM = origin.sailedM + offsetM;
  const index = findIndexAtDistance(path, sailedM);
  const [from, to] = [path[index - 1], path[index]];
  if (!from || !to) return from ?? to;
  return interpolatePath(from, to, (sailedM - from.sailedM) / (to.sailedM - from.sailedM));
}

/** Returns the items from `startOffsetM` to `endOffsetM` sailed after `origin`. */
export function sliceByDistance<Item extends PathPosition>(
  items: Item[],
  origin: PathPosition,
  startOffsetM: number,
  endOffsetM: number,
): Item[] {
  return items.slice(
    findIndexAtDistance(items, origin.sailedM + startOffsetM),
    findIndexAtDistance(items, origin.sailedM + endOffsetM),
  );
}

/** Like `findPathPosition`, for a track that is not projected. */
export function findPositionAt(track: readonly TimedPosition[], t: number): Position {
  const { from, to, fraction } = findTimeInterval(track, t);
  return interpolatePosition(from, to, fraction);
}

/** Returns every change of course, whether it is a tack, a gybe or a rounding. It needs no wind. */
export function findTurns(path: PathPoint[]): Turn[] {
  const turns: Turn[] = [];
  let fromIndex = 0;
  let toIndex = 0;
  for (const point of path) {
    const { t, x, y, sailedM } = point;
    while (path[fromIndex + 1]?.sailedM <= sailedM - TURN_CHORD_M) fromIndex += 1;
    while (path[toIndex]?.sailedM < sailedM + TURN_CHORD_M) toIndex += 1;
    if (toIndex === path.length) break;
    const isBesideGap = path[toIndex].isAfterGap || path[fromIndex + 1].isAfterGap;
    if (sailedM < TURN_CHORD_M || isBesideGap) continue;
    const entryCourseDeg = measureBearingDeg(path[fromIndex], point);
    const angleDeg = normalizeSignedDeg(measureBearingDeg(point, path[toIndex]) - entryCourseDeg);
    if (Math.abs(angleDeg) < MIN_TURN_DEG) continue;

    const previous = turns.at(-1);
    const isSameTurn = previous !== undefined && sailedM - previous.sailedM < TURN_CHORD_M;
    if (isSameTurn && Math.abs(angleDeg) <= Math.abs(previous.angleDeg)) continue;
    if (isSameTurn) turns.pop();
    turns.push({ t, x, y, sailedM, angleDeg, entryCourseDeg });
  }
  return turns;
}
