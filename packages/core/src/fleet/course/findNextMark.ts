import { median } from 'simple-statistics';

import { calculateMeanBy, findMaxBy, findMinBy } from '../../math';
import {
  findPathPosition,
  measureDistanceM,
  sliceByDistance,
  type PathPosition,
  type Turn,
} from '../path';
import { isBeatEnd, isGybe, isTack } from './classifyTurns';
import { isSharpTurn, locateBuoys, MAX_OVERRUN_RATIO, measureTurnDeg } from './locateBuoys';
import { createWaypoint, findPass } from './passes';
import type { BoatProgress, Visit, Waypoint } from './types';

/** A shorter leg leads to a spacer mark, which is part of the rounding. */
export const MIN_LEG_M = 130;
/** The turns of this many boats are the seeds, which are the positions that are tested for a mark. */
const SEED_BOAT_COUNT = 8;
/** Straight distance over distance sailed. A beat gives about 0.7. */
const MIN_DIRECT_DISTANCE_RATIO = 0.45;

/** Fewer boats turn at one point by chance, as when one covers another. */
export const MIN_CONVERGING_BOAT_COUNT = 5;
/** The fraction of the fleet that must pass close to a mark. */
const MIN_CLOSE_FRACTION = 0.75;
/** Replaces `MIN_CLOSE_FRACTION` for a mark that the boats' own tracks also show. */
const MIN_OWN_MARK_CLOSE_FRACTION = 0.6;
/** At a shallow mark, the other boats hold their course for a while. */
const MIN_TURNING_FRACTION = 0.25;
/** Boats in line astern on a reach pass close to every point of it, with a smaller mean turn. */
const MIN_MEAN_TURN_DEG = 10;
/** Two boat lengths. A sharp turn or a change of wind angle is evidence enough for a wider pass. */
const CLOSE_PASS_M = 12;
const WIDE_PASS_M = 30;
/** Beyond this distance from a mark, the boats have spread out. */
const MAX_COMMON_OVERRUN_M = 300;

export interface DetectedMark extends Waypoint {
  /** Most boats changed their angle to the wind here. */
  isInOwnTracks: boolean;
  isShallow: boolean;
}

function listOwnMarks({ boat, ownRace }: BoatProgress): PathPosition[] {
  return (ownRace?.marks ?? []).map(({ t }) => findPathPosition(boat.path, t));
}

/** Returns the boat's own marks, without the one that the fleet's last mark accounts for. */
function listRemainingOwnMarks(progress: BoatProgress, previousLegM: number): PathPosition[] {
  const getOffsetM = ({ sailedM }: PathPosition): number => sailedM - progress.from.sailedM;
  const marks = listOwnMarks(progress);
  if (marks.length === 0) return [];
  const nearest = findMinBy(marks, (mark) => Math.abs(getOffsetM(mark)));
  const isAccountedFor = getOffsetM(nearest) < previousLegM * MAX_OVERRUN_RATIO;
  return marks.filter((mark) => getOffsetM(mark) > 0 && !(mark === nearest && isAccountedFor));
}

/** Returns the turns that can end the leg that the boat is on. */
function listDirectTurns({ boat, from }: BoatProgress): Turn[] {
  const turns = sliceByDistance(boat.turns, from, MIN_LEG_M, Infinity);
  const endIndex = turns.findIndex(
    (turn) =>
      measureDistanceM(from, turn) < (turn.sailedM - from.sailedM) * MIN_DIRECT_DISTANCE_RATIO,
  );
  return endIndex === -1 ? turns : turns.slice(0, endIndex);
}

function isTrueForHalf(visits: Visit[], predicate: (visit: Visit) => boolean): boolean {
  return visits.length > 0 && visits.filter(predicate).length >= visits.length / 2;
}

function findVisit(progress: BoatProgress, ownMarks: PathPosition[], seed: Waypoint): Visit | null {
  const pass = findPass(progress.boat.path, progress.from, seed);
  if (!pass) return null;
  const { radiusM } = seed;
  const turns = sliceByDistance(progress.boat.turns, pass, -radiusM, radiusM).filter(
    (turn) => !isTack(progress, turn),
  );
  const turn = turns.length > 0 ? findMaxBy(turns, ({ angleDeg }) => Math.abs(angleDeg)) : null;
  return {
    ...progress,
    pass,
    turn,
    hasOwnMark: sliceByDistance(ownMarks, pass, -radiusM, radiusM).length > 0,
  };
}

/** Without marks in their own tracks, a common turn is the best evidence that a few boats have. */
function canShowCommonTurn(fleet: BoatProgress[]): boolean {
  const hasOwnMarks = fleet.some(({ ownRace }) => ownRace?.marks.length);
  return fleet.length >= (hasOwnMarks ? MIN_CONVERGING_BOAT_COUNT : 2);
}

function isCommonTurn(visits: Visit[]): boolean {
  if (!canShowCommonTurn(visits)) return false;
  // Boats in a procession gybe at one point of the layline. A gybe mark shows in their own tracks.
  const gybeCount = visits.filter((visit) => visit.turn && isGybe(visit, visit.turn)).length;
  if (gybeCount >= visits.length * MIN_CLOSE_FRACTION) return false;
  if (isSharpTurn(visits) || visits.some(({ hasOwnMark }) => hasOwnMark)) return true;
  return (
    isTrueForHalf(visits, ({ pass }) => pass.distanceM <= CLOSE_PASS_M) &&
    visits.filter(({ turn }) => turn).length >= visits.length * MIN_TURNING_FRACTION
  );
}

/** Returns the mark that `fleet` rounded near `seed`, or null. `ownMarks` is indexed like `fleet`. */
function evaluateSeed(
  seed: Waypoint,
  fleet: BoatProgress[],
  ownMarks: PathPosition[][],
): DetectedMark | null {
  const visits = fleet.flatMap(
    (progress, index) => findVisit(progress, ownMarks[index], seed) ?? [],
  );
  if (visits.length < fleet.length / 2) return null;
  const visitsWithOwnRace = visits.filter(({ ownRace }) => ownRace);
  const isInOwnTracks = isTrueForHalf(visitsWithOwnRace, ({ hasOwnMark }) => hasOwnMark);
  if (!isInOwnTracks && !isCommonTurn(visits)) return null;

  const buoys = locateBuoys(visits, seed);
  const endsBeat = isTrueForHalf(visits, (visit) => isBeatEnd(visit, seed.radiusM));
  const maxDistanceM =
    isInOwnTracks || endsBeat || isSharpTurn(visits) ? WIDE_PASS_M : CLOSE_PASS_M;
  const passes = fleet.flatMap(({ boat, from }) => {
    const pass = findPass(boat.path, from, { ...seed, buoys });
    if (!pass) return [];
    const turnDeg = measureTurnDeg(boat.path, pass);
    return { distanceM: pass.distanceM, legM: pass.sailedM - from.sailedM, turnDeg };
  });
  const closeCount = passes.filter(({ distanceM }) => distanceM <= maxDistanceM).length;
  const minFraction = isInOwnTracks ? MIN_OWN_MARK_CLOSE_FRACTION : MIN_CLOSE_FRACTION;
  const isMark = closeCount >= fleet.length * minFraction || (isInOwnTracks && endsBeat);
  // A boat that does not pass has retired. In a small fleet, one such boat is a large fraction.
  const maxAbsentCount = Math.max(fleet.length * (1 - MIN_CLOSE_FRACTION), endsBeat ? 1 : 0);
  if (!isMark || passes.length < Math.max(fleet.length - maxAbsentCount, 1)) return null;
  const isShallow = !isSharpTurn(visits);
  const meanTurnDeg = calculateMeanBy(passes, ({ turnDeg }) => turnDeg);
  if (isShallow && !endsBeat && Math.abs(meanTurnDeg) < MIN_MEAN_TURN_DEG) return null;
  const legM = median(passes.map((pass) => pass.legM));
  return legM >= MIN_LEG_M ? { ...createWaypoint(buoys, legM), isInOwnTracks, isShallow } : null;
}

/** Boats that sailed on past a shallow mark also turn together a little later. */
function isOverrun(mark: DetectedMark, previous?: DetectedMark): boolean {
  return mark.isShallow && !!previous?.isShallow && mark.legM < MAX_COMMON_OVERRUN_M;
}

/**
 * Returns the nearest point ahead of `fleet` at which most boats changed their angle to the wind,
 * or at which their tracks converge and turn.
 */
export function findNextMark(fleet: BoatProgress[], previous?: DetectedMark): DetectedMark | null {
  const ownMarks = fleet.map((progress) => listRemainingOwnMarks(progress, previous?.legM ?? 0));
  const seeds = fleet
    .flatMap((progress, index) => {
      const hasTurnSeeds = canShowCommonTurn(fleet) && index < SEED_BOAT_COUNT;
      const turns = hasTurnSeeds ? listDirectTurns(progress) : [];
      return [
        ...turns.filter((turn) => !isTack(progress, turn)),
        ...ownMarks[index].slice(0, 2),
      ].map(({ x, y, sailedM }) => createWaypoint([{ x, y }], sailedM - progress.from.sailedM));
    })
    .sort((first, second) => first.legM - second.legM);
  const findSharpMarkNear = ({ buoys: [buoy], radiusM }: Waypoint): DetectedMark | undefined =>
    seeds
      .filter((seed) => measureDistanceM(seed.buoys[0], buoy) <= radiusM)
      .flatMap((seed) => evaluateSeed(seed, fleet, ownMarks) ?? [])
      .find(({ isShallow }) => !isShallow);
  for (const seed of seeds) {
    const candidate = evaluateSeed(seed, fleet, ownMarks);
    if (!candidate) continue;
    // The first seed to succeed can be at the edge of the rounding, so the mark is centred again.
    const mark =
      evaluateSeed(candidate, fleet, ownMarks) ?? findSharpMarkNear(candidate) ?? candidate;
    if (!isOverrun(mark, previous)) return mark;
  }
  return null;
}
