import { median, quantile } from 'simple-statistics';

import { calculateSeparationDeg, type LocalPoint } from '../../geometry';
import { findMaxBy } from '../../math';
import type { Steps } from '../../steps/runToCompletion';
import {
  calculateMedianPoint,
  findPathPosition,
  measureBearingDeg,
  measureDistanceM,
  MIN_TURN_DEG,
} from '../path';
import { findNextMark, MIN_LEG_M, type DetectedMark } from './findNextMark';
import { createWaypoint, findPass, measureDistanceAlongM } from './passes';
import type { Entry, Progress, Waypoint } from './types';

/** More boats place the marks no better. */
const MAX_BOAT_COUNT = 24;
/** A boat's own track shows its finish to within this time. */
const FINISH_TOLERANCE_MS = 20_000;
const MAX_FINISH_SPREAD_M = 150;
/** Boats sail on past the line for different distances, and none stops before it. */
const FINISH_LINE_QUANTILE = 0.25;

function advanceFleet(fleet: Progress[], mark: Waypoint): Progress[] {
  return fleet.flatMap((progress) => {
    const pass = findPass(progress.boat.path, progress.from, mark);
    return pass ? { ...progress, from: pass } : [];
  });
}

function isStillRacing({ ownRace, from }: Progress): boolean {
  return ownRace !== null && ownRace.finishT - from.t > FINISH_TOLERANCE_MS;
}

/** The tracks also converge and turn at the finishing line, and on the way home. */
function hasFinished(fleet: Progress[]): boolean {
  const voters = fleet.filter(({ ownRace }) => ownRace);
  return voters.filter(isStillRacing).length < voters.length / 2;
}

/** The finish is where most boats stopped racing. `fleet` is at the last mark. */
function locateFinish(fleet: Progress[]): Waypoint | null {
  const ends = fleet
    .filter(isStillRacing)
    .map(({ boat, ownRace, from }) => {
      const end = findPathPosition(boat.path, ownRace?.finishT ?? Infinity);
      return { ...end, from, legM: end.sailedM - from.sailedM };
    })
    // Of two boats that stopped far apart, the one that sailed less has retired.
    .sort((first, second) => second.legM - first.legM);
  if (ends.length === 0) return null;
  const clusters = ends.map((end) =>
    ends.filter((other) => measureDistanceM(end, other) <= MAX_FINISH_SPREAD_M),
  );
  const cluster = findMaxBy(clusters, ({ length }) => length);
  const areTracksCutShort = fleet.every(
    ({ ownRace }) => !ownRace || ownRace.finishSource === 'trackEnd',
  );
  if (areTracksCutShort && cluster.length <= ends.length / 2) return null;

  const middle = calculateMedianPoint(cluster);
  const lastMark = calculateMedianPoint(cluster.map(({ from }) => from));
  const crossingCourseDeg = measureBearingDeg(lastMark, middle);
  const distancesM = cluster.map((end) => measureDistanceAlongM(lastMark, end, crossingCourseDeg));
  const ratio =
    quantile(distancesM, FINISH_LINE_QUANTILE) / (measureDistanceM(lastMark, middle) || 1);
  const buoy = {
    x: lastMark.x + (middle.x - lastMark.x) * ratio,
    y: lastMark.y + (middle.y - lastMark.y) * ratio,
  };
  const legM = median(cluster.map((end) => end.legM)) * ratio;
  return { ...createWaypoint([buoy], legM), crossingCourseDeg };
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
function turnsCourse(points: LocalPoint[], index: number): boolean {
  const [from, via, to] = points.slice(index - 1, index + 2);
  if (!to) return true;
  const turnDeg = calculateSeparationDeg(measureBearingDeg(from, via), measureBearingDeg(via, to));
  return turnDeg >= MIN_TURN_DEG && measureDistanceM(via, to) >= MIN_LEG_M;
}

/** Returns the marks that `entries` rounded after `gunT`. The last waypoint is the finish. */
export function* detectCourse(entries: Entry[], gunT: number): Steps<Waypoint[]> {
  let fleet = entries
    .slice(0, MAX_BOAT_COUNT)
    .map((entry): Progress => ({ ...entry, from: findPathPosition(entry.boat.path, gunT) }));
  const start = calculateMedianPoint(fleet.map(({ from }) => from));
  const marks: DetectedMark[] = [];
  for (let mark = findNextMark(fleet, 0); mark; mark = findNextMark(fleet, mark.legM)) {
    const advancedFleet = advanceFleet(fleet, mark);
    if (advancedFleet.length === 0 || hasFinished(advancedFleet)) break;
    marks.push(mark);
    fleet = advancedFleet;
    yield 0;
  }
  const finish = locateFinish(fleet);
  const waypoints = finish ? [...marks, finish] : marks;
  const points = [start, ...waypoints.map(({ buoys }) => calculateMedianPoint(buoys))];
  return marks
    .filter((mark, index) => !mark.isInOwnTracks && !turnsCourse(points, index + 1))
    .reduce(removeWaypoint, waypoints);
}
