import { median } from 'simple-statistics';

import { calculateSeparationDeg, type LocalPoint } from '../../geometry';
import { calculateMeanBy, findMaxBy, findMinBy } from '../../math';
import { findNearestByTime } from '../../track/timeSeries';
import { classifyPointOfSail } from '../../wind/windAngles';
import {
  calculateMedianPoint,
  findPathPosition,
  measureDistanceM,
  type PathPosition,
  type Turn,
} from '../path';
import { createWaypoint, findPass } from './passes';
import type { Pass, Progress, Waypoint } from './types';

/** A shorter leg is the way to a spacer mark, which is part of the rounding. */
export const MIN_LEG_M = 130;
/** The boats whose turns are tried as marks. */
const SEED_BOAT_COUNT = 4;
/** Straight distance over distance sailed. A beat gives about 0.7. */
const MIN_DIRECTNESS = 0.45;
/** Of the leg before a mark. One track can show a shallow turn this much too late. */
const MAX_OWN_MARK_ERROR_RATIO = 0.4;

/** A boat length or two, and the GPS error. */
const CLOSE_PASS_M = 15;
/** Fewer boats turn at one point by chance, as when one covers another. */
export const MIN_CONVERGING_BOAT_COUNT = 5;
const MIN_CLOSE_FRACTION = 0.7;
const MIN_GATE_WIDTH_M = 30;

export interface DetectedMark extends Waypoint {
  /** Most boats changed their angle to the wind here. */
  isInOwnTracks: boolean;
}

/** One boat near a possible mark. */
interface Visit {
  progress: Progress;
  pass: Pass;
  /** The mark that the boat's own track shows here. */
  ownMark: PathPosition | null;
  /** The turn at `ownMark`, or without one the sharpest of the visit. */
  turn: Turn | null;
}

function listOwnMarks({ boat, ownRace }: Progress): PathPosition[] {
  return (ownRace?.marks ?? []).map(({ t }) => findPathPosition(boat.path, t));
}

/** Returns the boat's own marks, without the one that the fleet's last mark accounts for. */
function listRemainingOwnMarks(progress: Progress, previousLegM: number): PathPosition[] {
  const getOffsetM = ({ sailedM }: PathPosition): number => sailedM - progress.from.sailedM;
  const marks = listOwnMarks(progress);
  if (marks.length === 0) return [];
  const nearest = findMinBy(marks, (mark) => Math.abs(getOffsetM(mark)));
  const isAccountedFor = getOffsetM(nearest) < previousLegM * MAX_OWN_MARK_ERROR_RATIO;
  return marks.filter((mark) => getOffsetM(mark) > 0 && !(mark === nearest && isAccountedFor));
}

/** Returns the turns that can end the leg that the boat is on. */
function listDirectTurns({ boat, from }: Progress): Turn[] {
  const turns = boat.turns.filter(({ sailedM }) => sailedM - from.sailedM >= MIN_LEG_M);
  const endIndex = turns.findIndex(
    (turn) => measureDistanceM(from, turn) < (turn.sailedM - from.sailedM) * MIN_DIRECTNESS,
  );
  return endIndex === -1 ? turns : turns.slice(0, endIndex);
}

function isTack({ boat }: Progress, { t, entryCourseDeg, angleDeg }: Turn): boolean {
  const twdDeg = findNearestByTime(boat.samples, t)?.twdDeg ?? null;
  return [entryCourseDeg, entryCourseDeg + angleDeg].every(
    (courseDeg) =>
      twdDeg !== null &&
      classifyPointOfSail(calculateSeparationDeg(courseDeg, twdDeg)) === 'upwind',
  );
}

function findVisit(progress: Progress, ownMarks: PathPosition[], seed: Waypoint): Visit | null {
  const pass = findPass(progress.boat.path, progress.from, seed);
  if (!pass) return null;
  const isNear = ({ sailedM }: PathPosition): boolean =>
    Math.abs(sailedM - pass.sailedM) <= seed.radiusM;
  const ownMark = ownMarks.find(isNear) ?? null;
  const turns = progress.boat.turns.filter((turn) => isNear(turn) && !isTack(progress, turn));
  if (turns.length === 0) return { progress, pass, ownMark, turn: null };
  const turn = ownMark
    ? findNearestByTime(turns, ownMark.t)
    : findMaxBy(turns, ({ angleDeg }) => Math.abs(angleDeg));
  return { progress, pass, ownMark, turn };
}

function listVisitPasses(visits: Visit[], waypoint: Waypoint): Pass[] {
  return visits.map(
    ({ progress, pass }) =>
      findPass(progress.boat.path, progress.from, waypoint) ?? { ...pass, distanceM: Infinity },
  );
}

/** Of the points at which the boats turned, the buoy is at the one that all tracks pass closest. */
function locateBuoy(visits: Visit[], seed: Waypoint): LocalPoint {
  const points = visits.flatMap(({ ownMark, turn }) => ownMark ?? turn ?? []);
  const middle = calculateMedianPoint(points);
  const closePoints = points.filter((point) => measureDistanceM(point, middle) <= CLOSE_PASS_M);
  if (closePoints.length >= points.length * MIN_CLOSE_FRACTION) return middle;

  const scores = visits
    .flatMap(({ ownMark, turn }) => [ownMark ?? [], turn ?? []].flat())
    .map(({ x, y }) => ({
      buoy: { x, y },
      spreadM: calculateMeanBy(listVisitPasses(visits, { ...seed, buoys: [{ x, y }] }), (pass) =>
        Math.min(pass.distanceM, 2 * CLOSE_PASS_M),
      ),
    }));
  return findMinBy(scores, ({ spreadM }) => spreadM).buoy;
}

/** The two sides of a gate are rounded in opposite directions. */
function locateBuoys(visits: Visit[], seed: Waypoint): LocalPoint[] {
  const sides = [-1, 1]
    .map((sign) => visits.filter(({ turn }) => turn && Math.sign(turn.angleDeg) === sign))
    .filter((side) => side.length > 0);
  const buoy = locateBuoy(visits, seed);
  if (sides.length < 2) return [buoy];
  const buoys = sides.map((side) => locateBuoy(side, seed));
  // A boat that turned the other way and then passed the same buoy made a gybe, not a rounding.
  const isGate = sides.every((side, index) => {
    const passes = listVisitPasses(side, { ...seed, buoys: [buoys[1 - index]] });
    return median(passes.map(({ distanceM }) => Math.min(distanceM, seed.radiusM))) > CLOSE_PASS_M;
  });
  return isGate && measureDistanceM(buoys[0], buoys[1]) >= MIN_GATE_WIDTH_M ? buoys : [buoy];
}

function testSeed(
  seed: Waypoint,
  fleet: Progress[],
  ownMarks: PathPosition[][],
): DetectedMark | null {
  const visits = fleet.flatMap(
    (progress, index) => findVisit(progress, ownMarks[index], seed) ?? [],
  );
  if (visits.length < fleet.length / 2) return null;
  const voters = visits.filter(({ progress }) => progress.ownRace);
  const ownMarkCount = voters.filter(({ ownMark }) => ownMark).length;
  const isInOwnTracks = ownMarkCount > 0 && ownMarkCount >= voters.length / 2;
  const canConverge =
    visits.length >= MIN_CONVERGING_BOAT_COUNT &&
    visits.filter(({ turn }) => turn).length >= visits.length / 2;
  if (!isInOwnTracks && !canConverge) return null;

  const buoys = locateBuoys(visits, seed);
  const passes = listVisitPasses(visits, { ...seed, buoys });
  const closeCount = passes.filter(({ distanceM }) => distanceM <= CLOSE_PASS_M).length;
  if (!isInOwnTracks && closeCount < fleet.length * MIN_CLOSE_FRACTION) return null;
  const legM = median(
    passes.map(({ sailedM }, index) => sailedM - visits[index].progress.from.sailedM),
  );
  return { ...createWaypoint(buoys, legM), isInOwnTracks };
}

/**
 * Returns the nearest point ahead of `fleet` at which most boats changed their angle to the wind,
 * or at which their tracks converge and turn.
 */
export function findNextMark(fleet: Progress[], previousLegM: number): DetectedMark | null {
  const ownMarks = fleet.map((progress) => listRemainingOwnMarks(progress, previousLegM));
  const seeds = fleet
    .flatMap((progress, index) => {
      const hasTurnSeeds = fleet.length >= MIN_CONVERGING_BOAT_COUNT && index < SEED_BOAT_COUNT;
      const turns = hasTurnSeeds ? listDirectTurns(progress) : [];
      return [
        ...turns.filter((turn) => !isTack(progress, turn)),
        ...ownMarks[index].slice(0, 2),
      ].map(({ x, y, sailedM }) => createWaypoint([{ x, y }], sailedM - progress.from.sailedM));
    })
    .sort((first, second) => first.legM - second.legM);
  for (const seed of seeds) {
    const mark = testSeed(seed, fleet, ownMarks);
    // The first seed to succeed can be at the edge of the rounding, so the mark is centred again.
    if (mark && mark.legM >= MIN_LEG_M) return testSeed(mark, fleet, ownMarks) ?? mark;
  }
  return null;
}
