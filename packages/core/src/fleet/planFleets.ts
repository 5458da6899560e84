import { createLocalProjection } from '../geometry';
import type { Steps } from '../steps/runToCompletion';
import { findFleetRaces } from './course/findFleetRaces';
import { listFirstLegRetirements } from './course/firstLegRetirements';
import type { FleetBoat } from './course/types';
import { assignFleetWind, saveInstrumentWind } from './fleetWind';
import { groupByPosition } from './grouping';
import { createPath, findTurns } from './path';
import { createPlannedRaces } from './plannedRaces';
import type { DownsampledSession } from './downsample';
import type { FleetInput, FleetPlan } from './types';

function hasCourseEntry({
  input: { races, startLines, markCorrections },
}: DownsampledSession): boolean {
  return [races, startLines, markCorrections].some((entries) => entries?.length);
}

function compareFirstFixes(
  { samples: [first] }: DownsampledSession,
  { samples: [second] }: DownsampledSession,
): number {
  return first.t - second.t || first.lat - second.lat || first.lon - second.lon;
}

/**
 * Puts the sessions with a sailor's entry first, in their given order of precedence. The others are
 * sorted by their first fix, so that the result does not depend on the import order.
 */
function sortSessions(sessions: DownsampledSession[]): DownsampledSession[] {
  const uneditedSessions = sessions.filter((session) => !hasCourseEntry(session));
  return [...sessions.filter(hasCourseEntry), ...uneditedSessions.sort(compareFirstFixes)];
}

/** Measures the wind from `windSessions`, and finds the races of all `sessions` in it. */
function* createPlan(
  sessions: DownsampledSession[],
  windSessions: DownsampledSession[],
): Steps<FleetPlan> {
  const sessionIds = sessions.map(({ sessionId }) => sessionId);
  const windSeries = yield* assignFleetWind(sessions, windSessions);
  // A leg has no name without a wind.
  if (windSeries.length === 0)
    return { sessionIds, windSeries, races: [], firstLegRetirementIds: [] };

  const projection = createLocalProjection(windSessions[0].samples[0]);
  const boats: FleetBoat[] = [];
  for (const session of sessions) {
    const path = createPath(session.samples, projection);
    boats.push({ ...session, path, turns: findTurns(path) });
    yield;
  }
  const races = yield* findFleetRaces(boats, projection);
  return {
    sessionIds,
    windSeries,
    races: yield* createPlannedRaces(races, projection),
    firstLegRetirementIds: races.map((race) =>
      listFirstLegRetirements(race, boats, races).map(({ sessionId }) => sessionId),
    ),
  };
}

/** Returns whether the session started a race against other boats, and finished none. */
function hasRetired({ races, firstLegRetirementIds }: FleetPlan, sessionId: string): boolean {
  const entries = races
    .filter(({ length }) => length > 1)
    .flatMap((race) => race.filter((entry) => entry.sessionId === sessionId));
  const hasStarted = entries.length > 0 || firstLegRetirementIds.flat().includes(sessionId);
  return hasStarted && !entries.some(({ hasFinished }) => hasFinished);
}

/** The wind affects each boat's own finish, so it is measured again without the boats that retired. */
function* planFleet(sessions: DownsampledSession[]): Steps<FleetPlan> {
  const restoreInstrumentWind = saveInstrumentWind(sessions);
  const plan = yield* createPlan(sessions, sessions);
  const withoutRetirements = sessions.filter(({ sessionId }) => !hasRetired(plan, sessionId));
  if (withoutRetirements.length === sessions.length || withoutRetirements.length < 2) return plan;

  restoreInstrumentWind();
  const revisedPlan = yield* createPlan(sessions, withoutRetirements);
  return revisedPlan.races.length > 0 ? revisedPlan : plan;
}

/**
 * Finds the fleets among `sessions`, with the wind, races and marks of each. Where sailors' entries
 * conflict, those of the earlier session apply. It mutates the sessions' samples, so call it once.
 */
export function* planFleets(sessions: DownsampledSession[]): Steps<FleetPlan[]> {
  const plans: FleetPlan[] = [];
  for (const group of groupByPosition(sessions)) plans.push(yield* planFleet(sortSessions(group)));
  return plans;
}

export function selectFleetInput({ windSeries, races }: FleetPlan, sessionId: string): FleetInput {
  if (windSeries.length === 0) return {};
  const ownEntries = races.flat().filter((entry) => entry.sessionId === sessionId);
  return { fleetWindSeries: windSeries, sharedRaces: ownEntries.map(({ race }) => race) };
}
