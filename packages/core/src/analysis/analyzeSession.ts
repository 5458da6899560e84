import { measureBeats } from '../legs/beats';
import { createLegs } from '../legs/createLegs';
import { calculateLaylines } from '../legs/laylines';
import { detectManoeuvres } from '../manoeuvres/detectManoeuvres';
import { assignContexts } from '../manoeuvres/manoeuvreContext';
import { createPolarLookup } from '../polar/createPolarLookup';
import {
  createSteps,
  detectStationaryPeriods,
  detectTowsAndMotoring,
  detectVehiclePeriods,
  joinPeriods,
} from '../races/detectExcludedPeriods';
import { assignSailingFlags } from '../races/excludedPeriods';
import { resolveRaces } from '../races/resolveRaces';
import { createStartReport } from '../start/startReport';
import type { Sample } from '../track/sample';
import { createSampleSegments } from '../track/samples';
import { findNearestByTime, joinRuns, sliceByTime, splitRuns } from '../track/timeSeries';
import { assignWind } from '../wind/assignWind';
import { analyzeBeatShifts } from '../wind/beatShifts';
import { assignSteadyFlags, assignTargets } from './deriveSampleValues';
import { summarizeSamples } from './summarizeSamples';
import type { SampleInput, SessionAnalysis, SessionInput } from './types';
import { createVertices } from './vertices';

/** Increase this whenever a `SessionReport` would change, so that stored ones are recomputed. */
export const ANALYSIS_VERSION = 3;

function selectSailingRuns(segments: Sample[][]): Sample[][] {
  return segments
    .flatMap((segment) => splitRuns(segment, (from, to) => from.isSailing !== to.isSailing))
    .filter((run) => run[0].isSailing);
}

/**
 * Analyses the result of `createSampleSegments`, and assigns to its samples. It yields the fraction
 * done between stages.
 */
export function* analyzeSamplesIncrementally(
  segments: Sample[][],
  input: SampleInput,
): Generator<number, SessionAnalysis> {
  const samples = joinRuns(segments);
  const steps = createSteps(samples);
  const shorePeriods = [...detectStationaryPeriods(steps), ...detectVehiclePeriods(steps)];
  assignSailingFlags(samples, joinPeriods(shorePeriods, steps), input);
  const windOrigin = assignWind(segments, input);
  yield 0.5;

  const allTurns = selectSailingRuns(segments).flatMap(detectManoeuvres);
  const tows = detectTowsAndMotoring(steps, allTurns, windOrigin.source === 'instrument');
  const detectedPeriods = joinPeriods([...shorePeriods, ...tows], steps);
  const excludedPeriods = assignSailingFlags(samples, detectedPeriods, input);
  const turns = allTurns.filter(({ t }) => findNearestByTime(samples, t)?.isSailing);
  assignSteadyFlags(samples, turns);
  if (input.polar) assignTargets(samples, createPolarLookup(input.polar));
  yield 0.7;

  const races = resolveRaces(samples, input);
  const legs = createLegs(samples, selectSailingRuns(segments), races);
  const manoeuvres = assignContexts(turns, races);
  const course = { samples, legs, manoeuvres };
  yield 0.8;

  return {
    samples,
    report: {
      ...summarizeSamples(samples, windOrigin),
      vertices: createVertices(
        samples,
        races.map(({ timeRange }) => timeRange),
        excludedPeriods,
      ),
      excludedPeriods,
      races: races.map((race) => ({
        ...race,
        start: createStartReport({ ...race, samples }),
        legs: legs.filter(({ raceNumber }) => raceNumber === race.number),
        // The first sample covers the time before the gun.
        summary: summarizeSamples(sliceByTime(samples, race.timeRange).slice(1), windOrigin),
      })),
      legs,
      manoeuvres,
      shifts: analyzeBeatShifts(course, windOrigin),
      laylines: calculateLaylines(
        course,
        measureBeats(course),
        races.flatMap(({ marks }) => marks),
      ),
    },
  };
}

/** Like `analyzeSession`, but yields the fraction done between stages. */
export function* analyzeSessionIncrementally(
  input: SessionInput,
): Generator<number, SessionAnalysis> {
  const segments = createSampleSegments(input.trackPoints, input.headingSource ?? 'course');
  yield 0.3;
  return yield* analyzeSamplesIncrementally(segments, input);
}

/** Derives everything that the app shows about a session. It does not modify `input`. */
export function analyzeSession(input: SessionInput): SessionAnalysis {
  const steps = analyzeSessionIncrementally(input);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
