import { reviewSession } from '../debrief/reviewSession';
import { measureBeats } from '../legs/beats';
import { analyzeBeatShifts } from '../legs/beatShifts';
import { createAngleLegs, createRaceLegs } from '../legs/createLegs';
import { calculateLaylines } from '../legs/laylines';
import { detectManoeuvres } from '../manoeuvres/detectManoeuvres';
import type { MeasuredTurn } from '../manoeuvres/types';
import { createPolarLookup } from '../polar/createPolarLookup';
import { excludeStopsAndDrives, excludeTowsAndMotoring } from '../races/excludedPeriods';
import { assignContexts } from '../races/manoeuvreContext';
import { resolveRacesInSteps } from '../races/resolveRaces';
import type { ExcludedPeriod } from '../races/types';
import type { RaceReport } from '../report/types';
import { createStartReport } from '../start/startReport';
import { runToCompletion, type Steps } from '../steps/runToCompletion';
import type { Sample } from '../track/sample';
import { createSampleSegmentsInSteps } from '../track/samples';
import { findNearestByTime, joinRuns, splitRuns } from '../track/timeSeries';
import { assignWind } from '../wind/assignWind';
import type { WindOrigin } from '../wind/types';
import { assignSteadyFlags, assignTargets } from './deriveSampleValues';
import { summarizeSamples } from './summarizeSamples';
import type { SampleInput, SessionAnalysis, SessionInput } from './types';
import { createVertices } from './vertices';

/** Increase this whenever a `SessionReport` would change, so that stored ones are recomputed. */
export const ANALYSIS_VERSION = 11;

function selectSailingRuns(segments: Sample[][]): Sample[][] {
  return segments
    .flatMap((segment) => splitRuns(segment, (from, to) => from.isSailing !== to.isSailing))
    .filter((run) => run[0].isSailing);
}

interface Sailing {
  windOrigin: WindOrigin;
  excludedPeriods: ExcludedPeriod[];
  turns: MeasuredTurn[];
}

function* detectSailing(
  segments: Sample[][],
  samples: Sample[],
  input: SampleInput,
): Steps<Sailing> {
  yield;
  const stopsAndDrives = excludeStopsAndDrives(samples, input);
  yield;

  const windOrigin = yield* assignWind(segments, input);
  yield;

  const turns = yield* detectManoeuvres(selectSailingRuns(segments));
  const isWindMeasured = windOrigin.source === 'instrument';
  const excludedPeriods = excludeTowsAndMotoring(stopsAndDrives, turns, isWindMeasured, input);
  return {
    windOrigin,
    excludedPeriods,
    turns: turns.filter(({ t }) => findNearestByTime(samples, t)?.isSailing),
  };
}

export function* analyzeSessionInSteps(input: SessionInput): Steps<SessionAnalysis> {
  const segments = yield* createSampleSegmentsInSteps(
    input.trackPoints,
    input.headingSource ?? 'course',
  );
  const samples = joinRuns(segments);
  const { windOrigin, excludedPeriods, turns } = yield* detectSailing(segments, samples, input);
  yield;

  assignSteadyFlags(samples, turns);
  if (input.polar) yield* assignTargets(samples, createPolarLookup(input.polar));
  yield;

  const resolvedRaces = yield* resolveRacesInSteps(samples, input);
  yield;

  const legs =
    resolvedRaces.length > 0
      ? yield* createRaceLegs(samples, resolvedRaces)
      : yield* createAngleLegs(samples, selectSailingRuns(segments));
  yield;

  const manoeuvres = assignContexts(turns, resolvedRaces);
  const course = { samples, legs, manoeuvres };
  const marks = resolvedRaces.flatMap((race) => race.marks);
  const beats = measureBeats(course);
  yield;
  const laylines = calculateLaylines(course, beats, marks, windOrigin);
  yield;
  const shifts = yield* analyzeBeatShifts(course, windOrigin);
  yield;

  const { summary, raceSummaries } = yield* summarizeSamples(samples, resolvedRaces, windOrigin);
  const races = resolvedRaces.map((race, index): RaceReport => ({
    ...race,
    start: createStartReport({ ...race, samples, bowOffsetM: input.bowOffsetM }),
    legs: legs.filter(({ raceNumber }) => raceNumber === race.number),
    summary: raceSummaries[index],
  }));
  yield;

  const raceRanges = races.map(({ timeRange }) => timeRange);
  const report = {
    ...summary,
    vertices: yield* createVertices(samples, raceRanges, excludedPeriods),
    excludedPeriods,
    races,
    legs,
    manoeuvres,
    shifts,
    laylines,
  };
  yield;

  const { review, speedIntervalsByLeg } = yield* reviewSession({
    ...report,
    samples,
    beats,
    polar: input.polar,
  });
  return { samples, speedIntervalsByLeg, report: { ...report, review } };
}

/** Derives everything that the app shows about a session. It does not modify `input`. */
export function analyzeSession(input: SessionInput): SessionAnalysis {
  return runToCompletion(analyzeSessionInSteps(input));
}
