import { calculateComponents, type LocalPoint } from '../../geometry';
import { clampValue } from '../../math';
import { findIndexAtOrAfter } from '../../track/timeSeries';
import {
  findPathPosition,
  interpolatePath,
  measureDistanceM,
  type PathPoint,
  type PathPosition,
} from '../path';
import type { Pass, Waypoint } from './types';

/** Of the distance that a leg usually takes. A pass outside this range belongs to another lap. */
const MIN_LEG_RATIO = 0.6;
const MAX_LEG_RATIO = 1.8;
/** Allows for penalty turns, or for returning to the line, on a short leg. */
const MAX_DETOUR_M = 300;
/** Of the leg's distance. The largest radius covers both sides of a gate from either one. */
const RADIUS_RATIO = 0.25;
const MIN_RADIUS_M = 50;
const MAX_RADIUS_M = 150;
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
  const position = interpolatePath(from, to, fraction);
  return { ...position, buoy, distanceM: measureDistanceM(position, buoy) };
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

/** Returns the closest approach of the boat's first visit to `waypoint` after `from`. */
export function findPass(path: PathPoint[], from: PathPosition, waypoint: Waypoint): Pass | null {
  const { buoys, legM, radiusM } = waypoint;
  const minSailedM = from.sailedM + legM * MIN_LEG_RATIO;
  const maxSailedM = from.sailedM + legM * MAX_LEG_RATIO + MAX_DETOUR_M;
  let closest: Pass | null = null;
  for (let index = findIndexAtOrAfter(path, from.t) + 1; index < path.length; index += 1) {
    const previous = path[index - 1];
    const point = path[index];
    if (point.sailedM < minSailedM) continue;
    if (previous.sailedM > maxSailedM) break;
    let isInside = false;
    for (const buoy of buoys) {
      if (measureDistanceM(point, buoy) > radiusM + point.sailedM - previous.sailedM) continue;
      const pass = point.isAfterGap
        ? estimateApproachInGap(path, index, buoy)
        : findClosestApproach(previous, point, buoy);
      isInside ||= pass.distanceM <= radiusM;
      if (pass.distanceM < (closest?.distanceM ?? radiusM)) closest = pass;
    }
    if (closest && !isInside) break;
  }
  return closest;
}

export function measureDistanceAlongM(from: LocalPoint, to: LocalPoint, courseDeg: number): number {
  const [east, north] = calculateComponents(1, courseDeg);
  return (to.x - from.x) * east + (to.y - from.y) * north;
}

/** A boat that turned away just short of the estimated line finishes at its closest approach. */
function findCrossing(path: PathPoint[], pass: Pass, courseDeg: number, radiusM: number): Pass {
  const nearby = path.filter(({ sailedM }) => Math.abs(sailedM - pass.sailedM) <= radiusM);
  const beyondM = nearby.map((point) => measureDistanceAlongM(pass.buoy, point, courseDeg));
  const index = beyondM.findIndex((distanceM) => distanceM >= 0);
  if (index <= 0) return pass;
  const fraction = beyondM[index - 1] / (beyondM[index - 1] - beyondM[index]);
  return { ...pass, ...interpolatePath(nearby[index - 1], nearby[index], fraction) };
}

/** Returns the boat's pass of each of `waypoints` in turn, up to the first that it did not reach. */
export function listPasses(path: PathPoint[], start: PathPosition, waypoints: Waypoint[]): Pass[] {
  const passes: Pass[] = [];
  for (const waypoint of waypoints) {
    const pass = findPass(path, passes.at(-1) ?? start, waypoint);
    if (!pass) break;
    const isCutShort = pass.t === path[path.length - 1].t && pass.distanceM > MIN_RADIUS_M;
    if (isCutShort) break;
    const { crossingCourseDeg: courseDeg, radiusM } = waypoint;
    passes.push(courseDeg === undefined ? pass : findCrossing(path, pass, courseDeg, radiusM));
  }
  return passes;
}
