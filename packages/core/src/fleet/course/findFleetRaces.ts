import type { LocalProjection } from '../../geometry';
import { getMiddleItem, MINUTE_MS } from '../../math';
import type { ResolvedRace } from '../../races/types';
import type { Steps } from '../../steps/runToCompletion';
import { doRangesOverlap, isMostlyWithin } from '../../track/timeRanges';
import { findIndexAtOrAfter } from '../../track/timeSeries';
import type { TimeRange } from '../../track/types';
import { findPathPosition } from '../path';
import { createTimedEntry, detectRace, isClosedCourse } from './detectRace';
import { MIN_CONVERGING_BOAT_COUNT } from './findNextMark';
import { excludePowerboats } from './powerboats';
import {
  groupDepartures,
  groupOwnStarts,
  isNearby,
  listDepartures,
  listStandingStartTs,
  resolveOwnRaces,
  type StartCandidate,
} from './starts';
import type { FleetBoat, RaceEntry, FoundRace, TimedEntry } from './types';

/** A lap by less than this fraction of the boats of another race that day is a warm-up. */
const MIN_STARTER_FRACTION = 1 / 3;

export function isRacing(boat: FleetBoat, range: TimeRange, races: FoundRace[]): boolean {
  return races.some(({ entries }) =>
    entries.some((entry) => entry.boat === boat && doRangesOverlap(entry, range)),
  );
}

/** A boat is in one race at a time, and never leaves a race that its sailor recorded. */
function canEnterRace(entry: TimedEntry, races: FoundRace[]): boolean {
  const otherRecords = (entry.boat.input.races ?? []).filter(({ id }) => id !== entry.ownRace?.id);
  return (
    !isRacing(entry.boat, entry, races) &&
    !otherRecords.some(({ gunT, finishT }) =>
      doRangesOverlap(entry, { startT: gunT, endT: finishT ?? gunT + 1 }),
    )
  );
}

/** Returns the boats that sailed the course although their own track shows no start at its gun. */
function listOtherStarters(race: FoundRace, boats: FleetBoat[], races: FoundRace[]): TimedEntry[] {
  const { gunT, course, entries } = race;
  // A recording can begin, or regain its signal, at any time on the first leg.
  const wasWithFleet = (boat: FleetBoat): boolean => {
    const firstT = boat.path.at(findIndexAtOrAfter(boat.path, gunT))?.t ?? Infinity;
    return entries.some(
      (entry) =>
        firstT < entry.passes[0].t && isNearby(boat, findPathPosition(entry.boat.path, firstT)),
    );
  };
  const lastRoundingT = Math.max(...entries.map(({ passes }) => passes[0].t));
  const maxRoundingT = lastRoundingT + (lastRoundingT - gunT);
  return boats
    .filter((boat) => !entries.some((entry) => entry.boat === boat) && wasWithFleet(boat))
    .map((boat) => createTimedEntry({ boat, ownRace: null }, gunT, course))
    .filter(({ passes }) => passes.length > 0 && passes[0].t <= maxRoundingT)
    .filter((entry) => canEnterRace(entry, races));
}

function completeEntries(race: FoundRace, boats: FleetBoat[], races: FoundRace[]): TimedEntry[] {
  return excludePowerboats([...race.entries, ...listOtherStarters(race, boats, races)]);
}

/** Returns the middle gun of the boats' next own races, or Infinity if most have none. */
function findNextGunT(
  candidates: StartCandidate[],
  ownRaces: Map<FleetBoat, ResolvedRace[]>,
): number {
  const gunTs = candidates.map(
    ({ boat, start }) => ownRaces.get(boat)?.find(({ gunT }) => gunT > start.t)?.gunT ?? Infinity,
  );
  return getMiddleItem(gunTs.sort((first, second) => first - second));
}

function listSingleBoatRaces(
  boat: FleetBoat,
  ownRaces: ResolvedRace[],
  races: FoundRace[],
): FoundRace[] {
  return ownRaces
    .filter(({ timeRange }) => !isRacing(boat, timeRange, races))
    .map((ownRace) => ({
      gunT: ownRace.gunT,
      course: [],
      entries: [{ boat, ownRace, passes: [], ...ownRace.timeRange }],
    }));
}

export function haveCommonBoat(first: FoundRace, second: FoundRace): boolean {
  return first.entries.some(({ boat }) => second.entries.some((entry) => entry.boat === boat));
}

export function isRaceRecorded({ entries }: FoundRace): boolean {
  return entries.some(({ ownRace }) => ownRace?.source === 'recorded');
}

function isWarmUp(race: FoundRace, races: FoundRace[]): boolean {
  const { startT, endT } = race.entries[0];
  const coversRace = ({ boat: { path } }: RaceEntry): boolean =>
    path[0].t <= startT && path[path.length - 1].t >= endT;
  return races.some(
    (other) =>
      haveCommonBoat(race, other) &&
      race.entries.length < other.entries.filter(coversRace).length * MIN_STARTER_FRACTION,
  );
}

function isEntryDismissed({ boat: { input }, ownRace, ...range }: TimedEntry): boolean {
  if (input.races?.some(({ id }) => id === ownRace?.id)) return false;
  return (input.dismissedRaces ?? []).some((dismissed) => isMostlyWithin(range, dismissed));
}

/** Dismissing a detected race removes it for every boat. A recorded one loses only that boat. */
function applyDismissals(race: FoundRace): FoundRace[] {
  const entries = race.entries.filter((entry) => !isEntryDismissed(entry));
  const minEntryCount = isRaceRecorded(race) ? 1 : race.entries.length;
  return entries.length >= minEntryCount ? [{ ...race, entries }] : [];
}

/** Returns the races of all `boats`, in gun order. No boat is in two races at one time. */
export function* findFleetRaces(
  boats: FleetBoat[],
  projection: LocalProjection,
): Steps<FoundRace[]> {
  const departures: StartCandidate[] = [];
  for (const boat of boats) {
    departures.push(...listDepartures(boat));
    yield;
  }
  const fleetStarts = groupDepartures(departures, boats).filter(
    ({ length }) => length >= MIN_CONVERGING_BOAT_COUNT,
  );
  const standingStartTs = listStandingStartTs(fleetStarts);
  const ownRaces = new Map<FleetBoat, ResolvedRace[]>();
  for (const boat of boats) {
    ownRaces.set(boat, yield* resolveOwnRaces(boat, boats, standingStartTs));
  }
  const races: FoundRace[] = [];
  // Two estimates of one gun differ by less than a minute.
  const isUnassigned = ({ boat, start: { t } }: StartCandidate): boolean =>
    !isRacing(boat, { startT: t, endT: t + MINUTE_MS }, races);

  for (const allCandidates of groupOwnStarts(ownRaces)) {
    const candidates = allCandidates.filter(isUnassigned);
    if (candidates.length < 2) continue;
    const race = yield* detectRace(candidates, projection, findNextGunT(candidates, ownRaces));
    const entries = race.entries.filter((entry) => canEnterRace(entry, races));
    if (entries.length >= 2) races.push({ ...race, entries });
  }
  for (const race of races) {
    race.entries = completeEntries(race, boats, races);
    yield;
  }

  // One track shows no race on a short course or after a reaching start, but a fleet does.
  for (const allCandidates of fleetStarts) {
    const candidates = allCandidates.filter(isUnassigned);
    if (candidates.length < MIN_CONVERGING_BOAT_COUNT) continue;
    const race = yield* detectRace(candidates, projection);
    const isNew = race.entries.every((entry) => canEnterRace(entry, races));
    if (race.entries.length < 2 || !isNew || !isClosedCourse(race)) continue;
    races.push({ ...race, entries: completeEntries(race, boats, races) });
  }

  const singleBoatRaces = [...ownRaces].flatMap(([boat, own]) =>
    listSingleBoatRaces(boat, own, races),
  );
  return [...races, ...singleBoatRaces]
    .filter((race) => isRaceRecorded(race) || !isWarmUp(race, races))
    .flatMap(applyDismissals)
    .sort((first, second) => first.gunT - second.gunT);
}
