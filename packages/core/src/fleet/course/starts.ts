import { median, quantile } from 'simple-statistics';

import { findMaxBy, MINUTE_MS } from '../../math';
import { resolveRaces } from '../../races/resolveRaces';
import type { RaceRecord, ResolvedRace } from '../../races/types';
import { sliceByTime, splitRuns } from '../../track/timeSeries';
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
/** The other boats may be late, or may have approached the line at speed. */
const MIN_DEPARTURE_COUNT = 3;
const MIN_DEPARTURE_FRACTION = 1 / 3;
/** Many boats sail away after the gun, and few before it. */
const GUN_QUANTILE = 0.1;
/** Departures give the gun to within this time, and a committee usually starts on a whole minute. */
const MAX_GUN_ERROR_MS = 12_000;

/** One boat's evidence of a start. */
export interface StartVote extends Entry {
  start: PathPosition;
}

function measureMadeGoodM({ path }: Boat, t: number, durationMs: number): number {
  return measureDistanceM(findPathPosition(path, t), findPathPosition(path, t + durationMs));
}

/** A recording that begins just after `other.t` also counts. */
export function isNearby({ path }: Boat, other: PathPosition): boolean {
  const position = findPathPosition(path, other.t);
  return (
    Math.abs(position.t - other.t) <= SAME_START_MS &&
    measureDistanceM(position, other) <= START_AREA_M
  );
}

/** The next class waits in the same area. */
function hasStartedWith(boat: Boat, starter: Boat, gunT: number): boolean {
  return (
    isNearby(boat, findPathPosition(starter.path, gunT)) &&
    measureMadeGoodM(boat, gunT, SAME_START_MS) >=
      measureMadeGoodM(starter, gunT, SAME_START_MS) * MAX_WAITING_RATIO
  );
}

function isSameGun(first: RaceRecord, second: RaceRecord): boolean {
  return Math.abs(first.gunT - second.gunT) <= SAME_START_MS;
}

/** One track can take the beat back to the line, and the wait there, for a leg with a lull. */
function splitRace(
  { samples, input: { startLines } }: Boat,
  race: ResolvedRace,
  startT: number,
): ResolvedRace[] {
  const splitT = startT - DEPARTURE_DURATION_MS;
  if (race.source === 'recorded' || splitT <= race.gunT || splitT >= race.finishT) return [race];
  const parts = [
    { startT: race.gunT - SAME_START_MS, endT: splitT - SAME_START_MS },
    { startT: splitT, endT: race.finishT + SAME_START_MS },
  ].map((range) => resolveRaces(sliceByTime(samples, range), { startLines }));
  return parts.every(({ length }) => length > 0) ? parts.flat() : [race];
}

/** Returns the races that the boat's own track shows, given the guns that any of `boats` recorded. */
export function resolveOwnRaces(boat: Boat, boats: Boat[], fleetStartTs: number[]): ResolvedRace[] {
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
  return fleetStartTs.reduce(
    (ownRaces, startT) => ownRaces.flatMap((race) => splitRace(boat, race, startT)),
    resolveRaces(boat.samples, { races, startLines: boat.input.startLines }),
  );
}

/** Returns the votes for each start, largest group first. `allVotes` and each group are in boat order. */
function clusterVotes(allVotes: StartVote[], windowMs: number): StartVote[][] {
  const timeline = allVotes
    .map((vote) => ({ t: vote.start.t, vote }))
    .sort((first, second) => first.t - second.t);
  const listNearVotes = ({ start }: StartVote): StartVote[] =>
    sliceByTime(timeline, { startT: start.t - windowMs, endT: start.t + windowMs })
      .map(({ vote }) => vote)
      .filter((vote) => measureDistanceM(start, vote.start) <= START_AREA_M);
  const indexes = new Map(allVotes.map((vote, index) => [vote, index]));
  const usedVotes = new Set<StartVote>();
  return allVotes
    .map(listNearVotes)
    .sort((first, second) => second.length - first.length)
    .flatMap((nearVotes) => {
      const votes = nearVotes
        .filter((vote) => !usedVotes.has(vote))
        .sort((first, second) => (indexes.get(first) ?? 0) - (indexes.get(second) ?? 0))
        .filter(({ boat }, index, sortedVotes) => boat !== sortedVotes[index + 1]?.boat);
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

/** Returns each time at which the boat stopped waiting and sailed away. It needs no wind. */
export function listDepartures(boat: Boat): StartVote[] {
  const { path } = boat;
  let earlierIndex = 0;
  let laterIndex = 0;
  const candidates: { start: PathPosition; gainM: number }[] = [];
  for (const start of path) {
    while (path[earlierIndex].t < start.t - DEPARTURE_DURATION_MS) earlierIndex += 1;
    while (path[laterIndex + 1]?.t <= start.t + DEPARTURE_DURATION_MS) laterIndex += 1;
    const beforeM = measureDistanceM(path[earlierIndex], start);
    const afterM = measureDistanceM(start, path[laterIndex]);
    const gainM = afterM - beforeM / MAX_WAITING_RATIO;
    const hasHistory = start.t - path[earlierIndex].t > DEPARTURE_DURATION_MS / 2;
    if (hasHistory && afterM >= MIN_DEPARTURE_M && gainM > 0) candidates.push({ start, gainM });
  }
  return splitRuns(candidates, (from, to) => to.start.t - from.start.t > SAME_DEPARTURE_MS).map(
    (run) => ({ boat, ownRace: null, start: findMaxBy(run, ({ gainM }) => gainM).start }),
  );
}

function estimateGunT(departures: StartVote[]): number {
  const t = quantile(
    departures.map(({ start }) => start.t),
    GUN_QUANTILE,
  );
  const minuteT = Math.round(t / MINUTE_MS) * MINUTE_MS;
  return Math.abs(t - minuteT) <= MAX_GUN_ERROR_MS ? minuteT : t;
}

/** Returns the groups of `boats` that sailed away together, the most simultaneous first. */
export function groupDepartures(departures: StartVote[], boats: Boat[]): StartVote[][] {
  return clusterVotes(departures, SAME_DEPARTURE_MS)
    .filter(
      ({ length }) =>
        length >= Math.max(MIN_DEPARTURE_COUNT, boats.length * MIN_DEPARTURE_FRACTION),
    )
    .map((votes) => {
      const t = estimateGunT(votes);
      return boats
        .filter((boat) => hasStartedWith(boat, votes[0].boat, t))
        .map((boat) => ({ boat, ownRace: null, start: { ...findPathPosition(boat.path, t), t } }));
    });
}

/** Returns the gun of each of `starts` that most boats had approached slowly, unlike a rounding. */
export function listStandingStartTs(starts: StartVote[][]): number[] {
  const hasAccelerated = ({ boat: { path }, start }: StartVote): boolean => {
    const beforeM = start.sailedM - findPathPosition(path, start.t - DEPARTURE_DURATION_MS).sailedM;
    const afterM = findPathPosition(path, start.t + DEPARTURE_DURATION_MS).sailedM - start.sailedM;
    return beforeM < afterM * MAX_WAITING_RATIO;
  };
  return starts
    .filter((votes) => votes.filter(hasAccelerated).length > votes.length / 2)
    .map(selectGunT);
}

/** A recorded gun is certain, and the first boat's takes precedence. */
export function selectGunT(votes: StartVote[]): number {
  const recorded = votes.find(({ ownRace }) => ownRace?.source === 'recorded');
  return recorded?.start.t ?? 1000 * Math.round(median(votes.map(({ start }) => start.t)) / 1000);
}
