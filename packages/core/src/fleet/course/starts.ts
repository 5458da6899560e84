import { median } from 'simple-statistics';

import { findMaxBy, MINUTE_MS } from '../../math';
import { resolveRaces } from '../../races/resolveRaces';
import type { RaceRecord, ResolvedRace } from '../../races/types';
import { splitRuns } from '../../track/timeSeries';
import type { TimeRange } from '../../track/types';
import { findPathPosition, measureDistanceM, type PathPosition } from '../path';
import type { Boat, Entry } from './types';

/** Less than the interval between the starts of two classes. */
const SAME_START_MS = 150_000;
/** The length of a large fleet's line. */
const START_AREA_M = 600;
const DEPARTURE_DURATION_MS = MINUTE_MS;
/** Of the distance made good after a start. A boat that makes less is waiting. */
const MAX_WAITING_RATIO = 0.5;
const MIN_DEPARTURE_M = 80;
/** Boats that start together accelerate within this time of each other. */
const SAME_DEPARTURE_MS = 20_000;

/** One boat's evidence of a start. */
export interface StartVote extends Entry {
  start: PathPosition;
}

function measureMadeGoodM({ path }: Boat, t: number, durationMs: number): number {
  return measureDistanceM(findPathPosition(path, t), findPathPosition(path, t + durationMs));
}

/** A recording that begins just after the gun also counts. */
export function isAtStart({ path }: Boat, start: PathPosition): boolean {
  const position = findPathPosition(path, start.t);
  return (
    Math.abs(position.t - start.t) <= SAME_START_MS &&
    measureDistanceM(position, start) <= START_AREA_M
  );
}

/** The next class waits in the same area. */
function hasStartedWith(boat: Boat, starter: Boat, gunT: number): boolean {
  return (
    isAtStart(boat, findPathPosition(starter.path, gunT)) &&
    measureMadeGoodM(boat, gunT, SAME_START_MS) >=
      measureMadeGoodM(starter, gunT, SAME_START_MS) * MAX_WAITING_RATIO
  );
}

function isSameGun(first: RaceRecord, second: RaceRecord): boolean {
  return Math.abs(first.gunT - second.gunT) <= SAME_START_MS;
}

/** Returns the races that the boat's own track shows, given the guns that any of `boats` recorded. */
export function resolveOwnRaces(boat: Boat, boats: Boat[]): ResolvedRace[] {
  const races = [...(boat.input.races ?? [])];
  for (const other of boats) {
    for (const record of other.input.races ?? []) {
      const isKnown = races.some(
        (race) =>
          isSameGun(race, record) || (race.gunT < record.gunT && record.gunT < (race.finishT ?? 0)),
      );
      if (!isKnown && hasStartedWith(boat, other, record.gunT))
        races.push({ ...record, finishT: null });
    }
  }
  return resolveRaces(boat.samples, { races, startLines: boat.input.startLines });
}

/** Returns the groups of votes for one start, largest first. A boat has one vote in each. */
function clusterVotes(allVotes: StartVote[], windowMs: number): StartVote[][] {
  const isNear = (first: StartVote, second: StartVote): boolean =>
    Math.abs(first.start.t - second.start.t) <= windowMs &&
    measureDistanceM(first.start, second.start) <= START_AREA_M;
  const usedVotes = new Set<StartVote>();
  return allVotes
    .map((vote) => allVotes.filter((other) => isNear(vote, other)))
    .sort((first, second) => second.length - first.length)
    .flatMap((nearVotes) => {
      const votes = nearVotes
        .filter((vote) => !usedVotes.has(vote))
        .filter(({ boat }, index, unusedVotes) => boat !== unusedVotes[index + 1]?.boat);
      for (const vote of votes) usedVotes.add(vote);
      return votes.length > 0 ? [votes] : [];
    });
}

/** Groups the boats' own races by their start. */
export function groupOwnStarts(ownRaces: Map<Boat, ResolvedRace[]>): StartVote[][] {
  const votes = [...ownRaces].flatMap(([boat, races]) =>
    races.map((ownRace) => ({
      boat,
      ownRace,
      start: { ...findPathPosition(boat.path, ownRace.gunT), t: ownRace.gunT },
    })),
  );
  return clusterVotes(votes, SAME_START_MS);
}

/** Returns each time outside `races` at which the boat stopped waiting and sailed away. It needs no wind. */
export function listDepartures(boat: Boat, races: TimeRange[]): StartVote[] {
  const candidates = boat.path.flatMap((start) => {
    if (races.some(({ startT, endT }) => start.t >= startT - SAME_START_MS && start.t <= endT))
      return [];
    const afterM = measureMadeGoodM(boat, start.t, DEPARTURE_DURATION_MS);
    if (afterM < MIN_DEPARTURE_M) return [];
    const beforeM = measureMadeGoodM(boat, start.t, -DEPARTURE_DURATION_MS);
    return beforeM < afterM * MAX_WAITING_RATIO ? { start, gainM: afterM - 2 * beforeM } : [];
  });
  return splitRuns(candidates, (from, to) => to.start.t - from.start.t > SAME_DEPARTURE_MS).map(
    (run) => ({ boat, ownRace: null, start: findMaxBy(run, ({ gainM }) => gainM).start }),
  );
}

/** Returns the groups of boats that sailed away together, largest first. */
export function groupDepartures(departures: StartVote[]): StartVote[][] {
  return clusterVotes(departures, SAME_DEPARTURE_MS);
}

/** A recorded gun is certain, and the first boat's takes precedence. */
export function selectGunT(votes: StartVote[]): number {
  const recorded = votes.find(({ ownRace }) => ownRace?.source === 'recorded');
  return recorded?.start.t ?? 1000 * Math.round(median(votes.map(({ start }) => start.t)) / 1000);
}
