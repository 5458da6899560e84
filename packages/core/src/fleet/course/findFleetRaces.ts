import type { LocalProjection } from '../../geometry';
import { getMiddleItem, MINUTE_MS } from '../../math';
import type { ResolvedRace } from '../../races/types';
import type { Steps } from '../../steps/runToCompletion';
import { doRangesOverlap, isMostlyWithin } from '../../track/timeRanges';
import { findIndexAtOrAfter } from '../../track/timeSeries';
import type { TimeRange } from '../../track/types';
import { findPathPosition } from '../path';
import { createTimedEntry, detectRace, hasReturn } from './detectRace';
import { MIN_CONVERGING_BOAT_COUNT } from './findNextMark';
import { excludePowerboats } from './powerboats';
import {
  groupDepartures,
  groupOwnStarts,
  isNearby,
  listDepartures,
  listStandingStartTs,
  resolveOwnRaces,
  type StartVote,
} from './starts';
import type { Boat, Entry, FoundRace, TimedEntry } from './types';

/** Of the boats that raced together that day. A few that lap the course are warming up. */
const MIN_STARTER_FRACTION = 1 / 3;

export function isRacing(boat: Boat, range: TimeRange, races: FoundRace[]): boolean {
  return races.some(({ entries }) =>
    entries.some((entry) => entry.boat === boat && doRangesOverlap(entry, range)),
  );
}

/** A boat is in one race at a time, and never leaves a race that its sailor recorded. */
function canEnter(entry: TimedEntry, races: FoundRace[]): boolean {
  const otherRecords = (entry.boat.input.races ?? []).filter(({ id }) => id !== entry.ownRace?.id);
  return (
    !isRacing(entry.boat, entry, races) &&
    !otherRecords.some(({ gunT, finishT }) =>
      doRangesOverlap(entry, { startT: gunT, endT: finishT ?? gunT + 1 }),
    )
  );
}

/** Returns the boats that sailed the course although their own track shows no start at its gun. */
function listOtherStarters(race: FoundRace, boats: Boat[], races: FoundRace[]): TimedEntry[] {
  const { gunT, course, entries } = race;
  // A recording can begin, or regain its signal, at any time on the first leg.
  const wasWithFleet = (boat: Boat): boolean => {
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
    .filter((entry) => canEnter(entry, races));
}

function completeEntries(race: FoundRace, boats: Boat[], races: FoundRace[]): TimedEntry[] {
  return excludePowerboats([...race.entries, ...listOtherStarters(race, boats, races)]);
}

/** Returns the middle gun of the boats' next own races, or Infinity if most have none. */
function findNextGunT(votes: StartVote[], ownRaces: Map<Boat, ResolvedRace[]>): number {
  const gunTs = votes.map(
    ({ boat, start }) => ownRaces.get(boat)?.find(({ gunT }) => gunT > start.t)?.gunT ?? Infinity,
  );
  return getMiddleItem(gunTs.sort((first, second) => first - second));
}

function listSoloRaces(boat: Boat, ownRaces: ResolvedRace[], races: FoundRace[]): FoundRace[] {
  return ownRaces
    .filter(({ timeRange }) => !isRacing(boat, timeRange, races))
    .map((ownRace) => ({
      gunT: ownRace.gunT,
      course: [],
      entries: [{ boat, ownRace, passes: [], ...ownRace.timeRange }],
    }));
}

export function shareBoat(first: FoundRace, second: FoundRace): boolean {
  return first.entries.some(({ boat }) => second.entries.some((entry) => entry.boat === boat));
}

export function isRecorded({ entries }: FoundRace): boolean {
  return entries.some(({ ownRace }) => ownRace?.source === 'recorded');
}

function isWarmUp(race: FoundRace, races: FoundRace[]): boolean {
  const { startT, endT } = race.entries[0];
  const wasOnWater = ({ boat: { path } }: Entry): boolean =>
    path[0].t <= startT && path[path.length - 1].t >= endT;
  return races.some(
    (other) =>
      shareBoat(race, other) &&
      race.entries.length < other.entries.filter(wasOnWater).length * MIN_STARTER_FRACTION,
  );
}

function hasDismissed({ boat: { input }, ownRace, ...range }: TimedEntry): boolean {
  if (input.races?.some(({ id }) => id === ownRace?.id)) return false;
  return (input.dismissedRaces ?? []).some((dismissed) => isMostlyWithin(range, dismissed));
}

/** Dismissing a detected race removes it for every boat. A recorded one loses only that boat. */
function applyDismissals(race: FoundRace): FoundRace[] {
  const entries = race.entries.filter((entry) => !hasDismissed(entry));
  const minEntryCount = isRecorded(race) ? 1 : race.entries.length;
  return entries.length >= minEntryCount ? [{ ...race, entries }] : [];
}

/** Returns the races of all `boats`, in gun order. No boat is in two races at one time. */
export function* findFleetRaces(boats: Boat[], projection: LocalProjection): Steps<FoundRace[]> {
  const departures: StartVote[] = [];
  for (const boat of boats) {
    departures.push(...listDepartures(boat));
    yield 0;
  }
  const fleetStarts = groupDepartures(departures, boats).filter(
    ({ length }) => length >= MIN_CONVERGING_BOAT_COUNT,
  );
  const standingStartTs = listStandingStartTs(fleetStarts);
  const ownRaces = new Map<Boat, ResolvedRace[]>();
  for (const boat of boats) {
    ownRaces.set(boat, resolveOwnRaces(boat, boats, standingStartTs));
    yield 0;
  }
  const races: FoundRace[] = [];
  // Two estimates of one gun differ by less than a minute.
  const isFree = ({ boat, start: { t } }: StartVote): boolean =>
    !isRacing(boat, { startT: t, endT: t + MINUTE_MS }, races);

  for (const allVotes of groupOwnStarts(ownRaces)) {
    const votes = allVotes.filter(isFree);
    if (votes.length < 2) continue;
    const race = yield* detectRace(votes, projection, findNextGunT(votes, ownRaces));
    const entries = race.entries.filter((entry) => canEnter(entry, races));
    if (entries.length >= 2) races.push({ ...race, entries });
  }
  for (const race of races) race.entries = completeEntries(race, boats, races);

  // One track shows no race on a short course or after a reaching start, but a fleet does.
  for (const allVotes of fleetStarts) {
    const votes = allVotes.filter(isFree);
    if (votes.length < MIN_CONVERGING_BOAT_COUNT) continue;
    const race = yield* detectRace(votes, projection);
    const isNew = race.entries.every((entry) => canEnter(entry, races));
    if (race.entries.length < 2 || !isNew || !hasReturn(race)) continue;
    races.push({ ...race, entries: completeEntries(race, boats, races) });
  }

  const soloRaces = [...ownRaces].flatMap(([boat, own]) => listSoloRaces(boat, own, races));
  return [...races, ...soloRaces]
    .filter((race) => isRecorded(race) || !isWarmUp(race, races))
    .flatMap(applyDismissals)
    .sort((first, second) => first.gunT - second.gunT);
}
