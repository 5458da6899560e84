import { calculateSeparationDeg, type LocalPoint } from '../../geometry';
import type { Steps } from '../../steps/runToCompletion';
import {
  calculateMedianPoint,
  findPathPosition,
  measureBearingDeg,
  measureDistanceM,
  MIN_TURN_DEG,
} from '../path';
import {
  findNextMark,
  MIN_CONVERGING_BOAT_COUNT,
  MIN_LEG_M,
  type DetectedMark,
} from './findNextMark';
import { findOwnFinishes, hasFinished, locateFinish } from './finish';
import { findPass } from './passes';
import type { RaceEntry, BoatProgress, Waypoint } from './types';

/** More boats do not locate the marks more accurately. */
const MAX_BOAT_COUNT = 24;

function advanceFleet(fleet: BoatProgress[], mark: Waypoint): BoatProgress[] {
  return fleet.flatMap((progress) => {
    const pass = findPass(progress.boat.path, progress.from, mark);
    return pass ? { ...progress, from: pass } : [];
  });
}

/** Adds the leg of `removed` to that of the next waypoint. */
export function removeWaypoint<Item extends Waypoint>(waypoints: Item[], removed: Item): Item[] {
  return waypoints.flatMap((waypoint, index) => {
    if (waypoint === removed) return [];
    if (waypoints[index - 1] === removed) waypoint.legM += removed.legM;
    return waypoint;
  });
}

/** Boats also turn at one point round an obstruction or in a bend of the wind. */
function isCourseChange(points: LocalPoint[], index: number): boolean {
  const [from, via, to] = points.slice(index - 1, index + 2);
  if (!to) return true;
  const turnDeg = calculateSeparationDeg(measureBearingDeg(from, via), measureBearingDeg(via, to));
  return turnDeg >= MIN_TURN_DEG && measureDistanceM(via, to) >= MIN_LEG_M;
}

/** Returns the marks that `entries` rounded after `gunT`. The last waypoint is the finish. */
export function* detectCourse(entries: RaceEntry[], gunT: number): Steps<Waypoint[]> {
  // The order at the gun makes the result independent of the order of the sessions.
  let fleet = entries
    .map((entry): BoatProgress => ({ ...entry, from: findPathPosition(entry.boat.path, gunT) }))
    .sort((first, second) => first.from.x - second.from.x)
    .slice(0, MAX_BOAT_COUNT);
  const start = calculateMedianPoint(fleet.map(({ from }) => from));
  const ownFinishes = findOwnFinishes(fleet);
  // Boats that retire on one leg would hide its mark. A small fleet needs all of its tracks.
  const withoutRetirements = fleet.filter(({ boat, ownRace }) => !ownRace || ownFinishes.has(boat));
  if (withoutRetirements.length >= MIN_CONVERGING_BOAT_COUNT) fleet = withoutRetirements;
  const marks: DetectedMark[] = [];
  for (let mark = findNextMark(fleet); mark; mark = findNextMark(fleet, mark)) {
    const advancedFleet = advanceFleet(fleet, mark);
    if (advancedFleet.length === 0 || hasFinished(advancedFleet, ownFinishes)) break;
    marks.push(mark);
    fleet = advancedFleet;
    yield;
  }
  const finish = locateFinish(fleet, ownFinishes);
  const waypoints = finish ? [...marks, finish] : marks;
  const points = [start, ...waypoints.map(({ buoys }) => calculateMedianPoint(buoys))];
  return marks
    .filter((mark, index) => !mark.isInOwnTracks && !isCourseChange(points, index + 1))
    .reduce(removeWaypoint, waypoints);
}
