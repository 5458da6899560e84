import { createLocalProjection } from '../geometry';
import type { Steps } from '../steps/runToCompletion';
import { findFleetRaces } from './course/findFleetRaces';
import { listFirstLegRetirements } from './course/firstLegRetirements';
import type { Boat } from './course/types';
import { assignFleetWind, saveInstrumentWind } from './fleetWind';
import { groupByPosition } from './grouping';
import { createPath, findTurns } from './path';
import { createPlannedRaces } from './plannedRaces';
import type { Survey } from './survey';
import type { FleetInput, FleetPlan } from './types';

function hasCourseEntry({ input: { races, startLines, markCorrections } }: Survey): boolean {
  return [races, startLines, markCorrections].some((entries) => entries?.length);
}

function compareFirstFixes({ samples: [first] }: Survey, { samples: [second] }: Survey): number {
  return first.t - second.t || first.lat - second.lat || first.lon - second.lon;
}

/** Entries keep their precedence. The tracks order the rest, so that import order changes nothing. */
function sortSurveys(surveys: Survey[]): Survey[] {
  const unedited = surveys.filter((survey) => !hasCourseEntry(survey));
  return [...surveys.filter(hasCourseEntry), ...unedited.sort(compareFirstFixes)];
}

/** Measures the wind from `windSurveys`, and finds the races of all `surveys` in it. */
function* createPlan(surveys: Survey[], windSurveys: Survey[]): Steps<FleetPlan> {
  const sessionIds = surveys.map(({ sessionId }) => sessionId);
  const windSeries = yield* assignFleetWind(surveys, windSurveys);
  // A leg has no name without a wind.
  if (windSeries.length === 0)
    return { sessionIds, windSeries, races: [], firstLegRetirementIds: [] };

  const projection = createLocalProjection(windSurveys[0].samples[0]);
  const boats: Boat[] = [];
  for (const survey of surveys) {
    const path = createPath(survey.samples, projection);
    boats.push({ ...survey, path, turns: findTurns(path) });
    yield 0;
  }
  const races = yield* findFleetRaces(boats, projection);
  return {
    sessionIds,
    windSeries,
    races: createPlannedRaces(races, projection),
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
function* planFleet(surveys: Survey[]): Steps<FleetPlan> {
  const restoreInstrumentWind = saveInstrumentWind(surveys);
  const plan = yield* createPlan(surveys, surveys);
  const unretired = surveys.filter(({ sessionId }) => !hasRetired(plan, sessionId));
  if (unretired.length === surveys.length || unretired.length < 2) return plan;

  restoreInstrumentWind();
  const revisedPlan = yield* createPlan(surveys, unretired);
  return revisedPlan.races.length > 0 ? revisedPlan : plan;
}

/**
 * Finds the fleets among `surveys`, with the wind, races and marks of each. Where sailors' entries
 * conflict, those of the earlier survey apply. It assigns to the surveys' samples, so call it once.
 */
export function* planFleets(surveys: Survey[]): Steps<FleetPlan[]> {
  const plans: FleetPlan[] = [];
  for (const group of groupByPosition(surveys)) plans.push(yield* planFleet(sortSurveys(group)));
  return plans;
}

export function selectFleetInput({ windSeries, races }: FleetPlan, sessionId: string): FleetInput {
  if (windSeries.length === 0) return {};
  const ownEntries = races.flat().filter((entry) => entry.sessionId === sessionId);
  return { fleetWindSeries: windSeries, sharedRaces: ownEntries.map(({ race }) => race) };
}
