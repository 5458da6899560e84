import { median, quantile } from 'simple-statistics';

import { findMaxBy, MINUTE_MS } from '../../math';
import { resolveRacesInSteps } from '../../races/resolveRaces';
import type { RaceRecord, ResolvedRace } from '../../races/types';
import { runInSequence, type Steps } from '../../steps/runToCompletion';
import { sliceByTime, splitRuns } from '../../track/timeSeries';
import { findPathPosition, measureDistanceM, type PathPosition } from '../path';
import type { FleetBoat, RaceEntry } from './types';

/** Two guns within this time are one start. The starts of two classes are further apart. */
const SAME_START_MS = 150_000;
/** The length of a large fleet's line. */
const START_AREA_M = 600;
const DEPARTURE_DURATION_MS = MINUTE_MS;
/** A waiting boat makes good less than this fraction of the distance that a starter does. */
const MAX_WAITING_RATIO = 0.5;
const MIN_DEPARTURE_M = 80;
/** Boats that start together accelerate within this time of each other. */
const SAME_DEPARTURE_MS = 20_000;
/** A start needs only this many departures, because a late or fast-approaching boat shows none. */
const MIN_DEPARTURE_COUNT = 3;
const MIN_DEPARTURE_FRACTION = 1 / 3;
/** Many boats sail away after the gun, and few before it. */
const GUN_QUANTILE = 0.1;
/** Departures give the gun to within this time, and a committee usually starts on a whole minute. */
const MAX_GUN_ERROR_MS = 12_000;

/** One boat's evidence of a start. */
export interface StartCandidate extends RaceEntry {
  start: PathPosition;
}

function measureMadeGoodM({ path }: FleetBoat, t: number, durationMs: number): number {
  return measureDistanceM(findPathPosition(path, t), findPathPosition(path, t + durationMs));
}

/** A recording that begins just after `other.t` also counts. */
export function isNearby({ path }: FleetBoat, other: PathPosition): boolean {
  const position = findPathPosition(path, other.t);
  return (
    Math.abs(position.t - other.t) <= SAME_START_MS &&
    measureDistanceM(position, other) <= START_AREA_M
  );
}

/** Requires progress as well as proximity, because the next class waits in the same area. */
function hasStartedWith(boat: FleetBoat, starter: FleetBoat, gunT: number): boolean {
  return (
    isNearby(boat, findPathPosition(starter.path, gunT)) &&
    measureMadeGoodM(boat, gunT, SAME_START_MS) >=
      measureMadeGoodM(starter, gunT, SAME_START_MS) * MAX_WAITING_RATIO
  );
}

function isSameGun(first: RaceRecord, second: RaceRecord): boolean {
  return Math.abs(first.gunT - second.gunT) <= SAME_START_MS;
}

/**
 * Splits a detected `race` at the fleet's next start, `startT`. Detection from one track can merge
 * two races, because the beat back to the line and the wait there resemble a leg with a lull.
 */
function* splitRace(
  { samples, input: { startLines } }: FleetBoat,
  race: ResolvedRace,
  startT: number,
): Steps<ResolvedRace[]> {
  const splitT = startT - DEPARTURE_DURATION_MS;
  if (race.source === 'recorded' || splitT <= race.gunT || splitT >= race.finishT) return [race];
  const ranges = [
    { startT: race.gunT - SAME_START_MS, endT: splitT - SAME_START_MS },
    { startT: splitT, endT: race.finishT + SAME_START_MS },
  ];
  const parts = yield* runInSequence(
    ranges.map((range) => resolveRacesInSteps(sliceByTime(samples, range), { startLines })),
  );
  return parts.every(({ length }) => length > 0) ? parts.flat() : [race];
}

/** Returns the races that the boat's own track shows, given the guns that any of `boats` recorded. */
export function* resolveOwnRaces(
  boat: FleetBoat,
  boats: FleetBoat[],
  fleetStartTs: number[],
): Steps<ResolvedRace[]> {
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
  let ownRaces = yield* resolveRacesInSteps(boat.samples, {
    races,
    startLines: boat.input.startLines,
  });
  for (const startT of fleetStartTs) {
    ownRaces = (yield* runInSequence(ownRaces.map((race) => splitRace(boat, race, startT)))).flat();
  }
  return ownRaces;
}

/** Returns the candidates of each start, largest group first. `allCandidates` and each group are in boat order. */
function clusterCandidates(allCandidates: StartCandidate[], windowMs: number): StartCandidate[][] {
  const timeline = allCandidates
    .map((candidate) => ({ t: candidate.start.t, candidate }))
    .sort((first, second) => first.t - second.t);
  const listNearCandidates = ({ start }: StartCandidate): StartCandidate[] =>
    sliceByTime(timeline, { startT: start.t - windowMs, endT: start.t + windowMs })
      .map(({ candidate }) => candidate)
      .filter((candidate) => measureDistanceM(start, candidate.start) <= START_AREA_M);
  const indices = new Map(allCandidates.map((candidate, index) => [candidate, index]));
  const usedCandidates = new Set<StartCandidate>();
  return allCandidates
    .map(listNearCandidates)
    .sort((first, second) => second.length - first.length)
    .flatMap((nearCandidates) => {
      const candidates = nearCandidates
        .filter((candidate) => !usedCandidates.has(candidate))
        .sort((first, second) => (indices.get(first) ?? 0) - (indices.get(second) ?? 0))
        .filter(({ boat }, index, sortedCandidates) => boat !== sortedCandidates[index + 1]?.boat);
      for (const candidate of candidates) usedCandidates.add(candidate);
      return candidates.length > 0 ? [candidates] : [];
    });
}

/** Groups the boats' own races by their start. */
export function groupOwnStarts(ownRaces: Map<FleetBoat, ResolvedRace[]>): StartCandidate[][] {
  const candidates = [...ownRaces].flatMap(([boat, races]) =>
    races.map((ownRace) => ({
      boat,
      ownRace,
      start: { ...findPathPosition(boat.path, ownRace.gunT), t: ownRace.gunT },
    })),
  );
  return clusterCandidates(candidates, SAME_START_MS);
}

/** Returns each time at which the boat stopped waiting and sailed away. It needs no wind. */
export function listDepartures(boat: FleetBoat): StartCandidate[] {
  const { path } = boat;
  let earlierIndex = 0;
  let laterIndex = 0;
  const departures: { start: PathPosition; gainM: number }[] = [];
  for (const start of path) {
    while (path[earlierIndex].t < start.t - DEPARTURE_DURATION_MS) earlierIndex += 1;
    while (path[laterIndex + 1]?.t <= start.t + DEPARTURE_DURATION_MS) laterIndex += 1;
    const beforeM = measureDistanceM(path[earlierIndex], start);
    const afterM = measureDistanceM(start, path[laterIndex]);
    const gainM = afterM - beforeM / MAX_WAITING_RATIO;
    const hasHistory = start.t - path[earlierIndex].t > DEPARTURE_DURATION_MS / 2;
    if (hasHistory && afterM >= MIN_DEPARTURE_M && gainM > 0) departures.push({ start, gainM });
  }
  return splitRuns(departures, (from, to) => to.start.t - from.start.t > SAME_DEPARTURE_MS).map(
    (run) => ({ boat, ownRace: null, start: findMaxBy(run, ({ gainM }) => gainM).start }),
  );
}

function estimateGunT(departures: StartCandidate[]): number {
  const t = quantile(
    departures.map(({ start }) => start.t),
    GUN_QUANTILE,
  );
  const minuteT = Math.round(t / MINUTE_MS) * MINUTE_MS;
  return Math.abs(t - minuteT) <= MAX_GUN_ERROR_MS ? minuteT : t;
}

/** Returns the groups of `boats` that sailed away together, the most simultaneous first. */
export function groupDepartures(
  departures: StartCandidate[],
  boats: FleetBoat[],
): StartCandidate[][] {
  return clusterCandidates(departures, SAME_DEPARTURE_MS)
    .filter(
      ({ length }) =>
        length >= Math.max(MIN_DEPARTURE_COUNT, boats.length * MIN_DEPARTURE_FRACTION),
    )
    .map((candidates) => {
      const t = estimateGunT(candidates);
      return boats
        .filter((boat) => hasStartedWith(boat, candidates[0].boat, t))
        .map((boat) => ({ boat, ownRace: null, start: { ...findPathPosition(boat.path, t), t } }));
    });
}

/** Returns the gun of each of `starts` that most boats had approached slowly, unlike a rounding. */
export function listStandingStartTs(starts: StartCandidate[][]): number[] {
  const hasAccelerated = ({ boat: { path }, start }: StartCandidate): boolean => {
    const beforeM = start.sailedM - findPathPosition(path, start.t - DEPARTURE_DURATION_MS).sailedM;
    const afterM = findPathPosition(path, start.t + DEPARTURE_DURATION_MS).sailedM - start.sailedM;
    return beforeM < afterM * MAX_WAITING_RATIO;
  };
  return starts
    .filter((candidates) => candidates.filter(hasAccelerated).length > candidates.length / 2)
    .map(selectGunT);
}

/** A recorded gun is certain, and the first boat's takes precedence. */
export function selectGunT(candidates: StartCandidate[]): number {
  const recorded = candidates.find(({ ownRace }) => ownRace?.source === 'recorded');
  return (
    recorded?.start.t ?? 1000 * Math.round(median(candidates.map(({ start }) => start.t)) / 1000)
  );
}
