import { max } from 'simple-statistics';

import { measureBeats } from '../legs/beats';
import { detectLegs } from '../legs/detectLegs';
import { calculateLaylines } from '../legs/laylines';
import { calculatePointOfSailStatistics, calculateStatistics } from '../legs/statistics';
import { detectManoeuvres } from '../manoeuvres/detectManoeuvres';
import { createPolarLookup } from '../polar/createPolarLookup';
import { smoothSpeedsKn } from '../track/means';
import { createSampleSegments } from '../track/samples';
import { joinRuns, sliceByTime, splitSegments } from '../track/timeSeries';
import { UNBOUNDED_TIME_RANGE } from '../track/types';
import { SMOOTHING_WINDOW_S } from '../track/velocity';
import { assignWind } from '../wind/assignWind';
import { analyzeBeatShifts } from '../wind/beatShifts';
import { summarizeWind } from '../wind/summarizeWind';
import { assignSteadyFlags, assignTargets } from './deriveSampleValues';
import { createHeelTrimSeries } from './heelTrimSeries';
import type { SessionAnalysis, SessionInput, SessionTotals } from './types';
import type { Sample } from '../track/sample';
import { createVertices } from './vertices';

/** Increase this whenever a `SessionReport` would change, so that stored ones are recomputed. */
export const ANALYSIS_VERSION = 1;

function calculateTotals(samples: Sample[], segments: Sample[][]): SessionTotals {
  const { durationS, distanceNm, avgSog, avgPctPolar } = calculateStatistics(samples);
  const maxSpeedsKn = segments.map((segment) => max(smoothSpeedsKn(segment, SMOOTHING_WINDOW_S)));
  return {
    pointCount: samples.length,
    durationS,
    distanceNm,
    avgSogKn: avgSog,
    maxSogKn: avgSog === null ? null : max(maxSpeedsKn),
    avgPctPolar,
  };
}

/** Derives everything that the app shows about a session. It does not modify `input`. */
export function analyzeSession(input: SessionInput): SessionAnalysis {
  const { trackPoints, polar, headingSource = 'course', timeRange = UNBOUNDED_TIME_RANGE } = input;
  const allSegments = createSampleSegments(trackPoints, headingSource);
  const allSamples = joinRuns(allSegments);

  const windOrigin = assignWind(allSegments, input);

  // A turn near either end of `timeRange` is measured with the samples outside it.
  const allManoeuvres = allSegments.flatMap(detectManoeuvres);
  assignSteadyFlags(allSamples, allManoeuvres);
  const manoeuvres = sliceByTime(allManoeuvres, timeRange);
  const samples = sliceByTime(allSamples, timeRange);
  if (samples.length > 0) samples[0].durationS = 0;
  if (polar) assignTargets(samples, createPolarLookup(polar));

  const segments = splitSegments(samples);
  const legs = detectLegs(segments);
  const beats = measureBeats({ samples, legs, manoeuvres }, timeRange);
  return {
    samples,
    report: {
      totals: calculateTotals(samples, segments),
      ...summarizeWind(samples, windOrigin),
      vertices: createVertices(samples),
      legs,
      manoeuvres,
      pointsOfSail: calculatePointOfSailStatistics(samples),
      shifts: analyzeBeatShifts({ samples, legs, manoeuvres }, windOrigin),
      laylines: calculateLaylines({ samples, legs, manoeuvres }, beats),
      heelTrimSeries: createHeelTrimSeries(samples),
    },
  };
}
