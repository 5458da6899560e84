import { calculateComponents, type LocalPoint } from '../../geometry';
import { clampValue } from '../../math';
import {
  findIndexAtDistance,
  findPathPosition,
  interpolatePath,
  measureDistanceM,
  sliceByDistance,
  type PathPoint,
  type PathPosition,
} from '../path';
import type { Pass, Waypoint } from './types';

/** A pass belongs to another lap unless the distance sailed is between these multiples of `legM`. */
const MIN_LEG_RATIO = 0.6;
const MAX_LEG_RATIO = 1.8;
/** Allows for penalty turns, or for returning to the line, on a short leg. */
const MAX_DETOUR_M = 300;
/** `radiusM` as a fraction of `legM`. `MAX_RADIUS_M` covers both sides of a gate from either one. */
const RADIUS_RATIO = 0.5;
const MIN_RADIUS_M = 100;
const MAX_RADIUS_M = 150;
/** A boat that sails less than this fraction of the legs on both sides of a mark has skipped it. */
const MIN_WIDE_PASS_RATIO = 0.92;
/** A track that ends further from a waypoint did not reach it. */
export const MAX_SHORTFALL_M = 50;
/** Added to the distance of a pass inside a gap, so that a recorded pass is preferred. */
const GAP_PENALTY_M = 30;
const DEPARTURE_DURATION_MS = 30_000;

export function createWaypoint(buoys: LocalPoint[], legM: number): Waypoint {
  return { buoys, legM, radiusM: clampValue(legM * RADIUS_RATIO, MIN_RADIUS_M, MAX_RADIUS_M) };
}

function findClosestApproach(from: PathPoint, to: PathPoint, buoy: LocalPoint): Pass {
  const eastM = to.x - from.x;
  const northM = to.y - from.y;
  const product = (buoy.x - from.x) * eastM + (buoy.y - from.y) * northM;
  const fraction = product > 0 ? Math.min(product / (eastM * eastM + northM * northM), 1) : 0;
  const { t, x, y, sailedM } = interpolatePath(from, to, fraction);
  return { t, x, y, sailedM, buoy, distanceM: measureDistanceM({ x, y }, buoy) };
}

/** A boat rounded without a signal if it had the time to, and was then sailing away from the buoy. */
function estimateApproachInGap(path: PathPoint[], toIndex: number, buoy: LocalPoint): Pass {
  const from = path[toIndex - 1];
  const to = path[toIndex];
  const beforeM = measureDistanceM(from, buoy);
  const afterM = measureDistanceM(to, buoy);
  const later = findPathPosition(path, to.t + DEPARTURE_DURATION_MS);
  if (measureDistanceM(later, buoy) <= afterM) return findClosestApproach(to, to, buoy);
  const shortfallM = Math.max(beforeM + afterM - (to.sailedM - from.sailedM), 0);
  return {
    ...interpolatePath(from, to, beforeM / (beforeM + afterM || 1)),
    ...buoy,
    buoy,
    distanceM: shortfallM / 2 + GAP_PENALTY_M,
  };
}

/** Returns the closest approach to any of `buoys` on the way to `path[toIndex]`. */
function findApproach(path: PathPoint[], toIndex: number, buoys: LocalPoint[]): Pass {
  const to = path[toIndex];
  let closest: Pass | undefined;
  for (const buoy of buoys) {
    const pass = to.isAfterGap
      ? estimateApproachInGap(path, toIndex, buoy)
      : findClosestApproach(path[toIndex - 1], to, buoy);
    if (!closest || pass.distanceM < closest.distanceM) closest = pass;
  }
  return closest ?? { ...to, buoy: to, distanceM: Infinity };
}

/** Returns the closest approach of the boat's first visit to `waypoint` after `from`. */
export function findPass(path: PathPoint[], from: PathPosition, waypoint: Waypoint): Pass | null {
  const { buoys, legM, radiusM } = waypoint;
  const maxSailedM = from.sailedM + legM * MAX_LEG_RATIO + MAX_DETOUR_M;
  let closest: Pass | null = null;
  let index = Math.max(findIndexAtDistance(path, from.sailedM + legM * MIN_LEG_RATIO), 1);
  while (index < path.length && path[index - 1].sailedM <= maxSailedM) {
    const pass = findApproach(path, index, buoys);
    if (pass.distanceM <= radiusM) {
      if (!closest || pass.distanceM < closest.distanceM) closest = pass;
      index += 1;
    } else if (closest) {
      break;
    } else {
      // The boat cannot be within the radius until it has sailed the rest of the distance.
      index = Math.max(
        findIndexAtDistance(path, pass.sailedM + pass.distanceM - radiusM),
        index + 1,
      );
    }
  }
  return closest;
}

export function measureDistanceAlongM(from: LocalPoint, to: LocalPoint, courseDeg: number): number {
  const [east, north] = calculateComponents(1, courseDeg);
  return (to.x - from.x) * east + (to.y - from.y) * north;
}

/** Returns the distance from `pass` to the finishing line ahead of it, or 0 if `waypoint` is a mark. */
export function measureShortfallM(pass: Pass, { crossingCourseDeg }: Waypoint): number {
  return crossingCourseDeg === undefined
    ? 0
    : measureDistanceAlongM(pass, pass.buoy, crossingCourseDeg);
}

/** A boat that turned away just short of the estimated line finishes at its closest approach. */
function findCrossing(path: PathPoint[], pass: Pass, courseDeg: number, radiusM: number): Pass {
  const nearby = sliceByDistance(path, pass, -radiusM, radiusM);
  const beyondM = nearby.map((point) => measureDistanceAlongM(pass.buoy, point, courseDeg));
  const index = beyondM.findIndex((distanceM) => distanceM >= 0);
  if (index <= 0) return pass;
  const fraction = beyondM[index - 1] / (beyondM[index - 1] - beyondM[index]);
  return { ...pass, ...interpolatePath(nearby[index - 1], nearby[index], fraction) };
}

/** A mark can be placed wrongly, so a boat that sailed the full way to the next one has passed it. */
function findWidePass(
  path: PathPoint[],
  from: PathPosition,
  waypoint: Waypoint,
  next?: Waypoint,
): Pass | null {
  const pass = findPass(path, from, { ...waypoint, radiusM: waypoint.legM });
  const nextPass = pass && next && findPass(path, pass, next);
  if (!nextPass) return null;
  return nextPass.sailedM - from.sailedM >= (waypoint.legM + next.legM) * MIN_WIDE_PASS_RATIO
    ? pass
    : null;
}

/** Returns the boat's pass of each of `waypoints` in turn, up to the first that it did not reach. */
export function listPasses(path: PathPoint[], start: PathPosition, waypoints: Waypoint[]): Pass[] {
  const passes: Pass[] = [];
  for (const [index, waypoint] of waypoints.entries()) {
    const from = passes.at(-1) ?? start;
    const pass =
      findPass(path, from, waypoint) ?? findWidePass(path, from, waypoint, waypoints[index + 1]);
    if (!pass || (pass.t === path[path.length - 1].t && pass.distanceM > MAX_SHORTFALL_M)) break;
    const { crossingCourseDeg: courseDeg, radiusM, maxShortfallM = Infinity } = waypoint;
    const crossing = courseDeg === undefined ? pass : findCrossing(path, pass, courseDeg, radiusM);
    if (measureShortfallM(crossing, waypoint) > maxShortfallM) break;
    passes.push(crossing);
  }
  return passes;
}
