import { mean, median } from 'simple-statistics';

import { normalizeSignedDeg, type LocalPoint } from '../../geometry';
import { calculateMeanBy, findMaxBy } from '../../math';
import {
  calculateMedianPoint,
  findPathPosition,
  measureBearingDeg,
  measureDistanceM,
  sliceByDistance,
  type PathPoint,
} from '../path';
import { findPass } from './passes';
import type { Pass, Visit, Waypoint } from './types';

/** A gust, a wave or a luff turns a boat by less. */
const MIN_SHARP_TURN_DEG = 60;
/** A boat can sail past a shallow mark by this fraction of the previous leg before it turns. */
export const MAX_OVERRUN_RATIO = 0.5;
const TURN_WINDOW_MS = 15_000;
/** The error of a fix. It is added to the spread, so that a smaller one cannot dominate the score. */
const MIN_SPREAD_M = 2;
/** Limits the effect of one boat that rounded wide. */
const MAX_OFFSET_M = 50;
const MIN_GATE_WIDTH_M = 20;

export function isSharpTurn(visits: Visit[]): boolean {
  return median(visits.map(({ turn }) => Math.abs(turn?.angleDeg ?? 0))) >= MIN_SHARP_TURN_DEG;
}

/** A boat that does not pass `waypoint` keeps the pass of its visit, at the largest distance. */
function listVisitPasses(visits: Visit[], waypoint: Waypoint): Pass[] {
  return visits.map(
    ({ boat, from, pass }) =>
      findPass(boat.path, from, waypoint) ?? { ...pass, distanceM: waypoint.radiusM },
  );
}

export function measureTurnDeg(path: PathPoint[], pass: Pass): number {
  return normalizeSignedDeg(
    measureBearingDeg(pass, findPathPosition(path, pass.t + TURN_WINDOW_MS)) -
      measureBearingDeg(findPathPosition(path, pass.t - TURN_WINDOW_MS), pass),
  );
}

/** Returns the point of one boat's track at which all the tracks are closest and bend most. */
function locateShallowMark(visits: Visit[], seed: Waypoint): LocalPoint {
  const [{ boat, pass }] = visits;
  const points = sliceByDistance(boat.path, pass, -seed.legM * MAX_OVERRUN_RATIO, seed.radiusM);
  const sections = [pass, ...points].map((point) => {
    const legM = seed.legM + point.sailedM - pass.sailedM;
    const passes = listVisitPasses(visits, { buoys: [point], legM, radiusM: MAX_OFFSET_M });
    const middle = calculateMedianPoint(passes);
    const spreadM = calculateMeanBy(passes, (other) =>
      Math.min(measureDistanceM(other, middle), MAX_OFFSET_M),
    );
    const turnDeg = mean(
      passes.map((other, index) => measureTurnDeg(visits[index].boat.path, other)),
    );
    return { middle, score: Math.abs(turnDeg) / (spreadM + MIN_SPREAD_M) };
  });
  return findMaxBy(sections, ({ score }) => score).middle;
}

function locateSharpMark(visits: Visit[]): LocalPoint {
  return calculateMedianPoint(visits.flatMap(({ turn }) => turn ?? []));
}

/** Returns the buoy that the boats rounded near `seed`, or both sides of a gate. */
export function locateBuoys(visits: Visit[], seed: Waypoint): LocalPoint[] {
  if (!isSharpTurn(visits)) return [locateShallowMark(visits, seed)];
  // The two sides of a gate are rounded in opposite directions.
  const sides = [-1, 1]
    .map((sign) => visits.filter(({ turn }) => turn && Math.sign(turn.angleDeg) === sign))
    .filter((side) => side.length > 0 && isSharpTurn(side));
  const buoys = sides.map(locateSharpMark);
  // A boat that also passed the other buoy made a gybe or a penalty turn.
  const isGate =
    sides.length === 2 &&
    sides.every((side, index) => {
      const passes = listVisitPasses(side, { ...seed, buoys: [buoys[1 - index]] });
      return median(passes.map(({ distanceM }) => distanceM)) >= MIN_GATE_WIDTH_M;
    });
  return isGate ? buoys : [locateSharpMark(visits)];
}
