import { max } from 'simple-statistics';

import { calculateCircularMeanDeg } from '../geometry';
import { measureBeats } from '../legs/beats';
import { detectLegs } from '../legs/detectLegs';
import { calculateLaylines } from '../legs/laylines';
import { calculatePointOfSailStatistics, calculateStatistics } from '../legs/statistics';
import { detectManoeuvres } from '../manoeuvres/detectManoeuvres';
import { calculateMean, getMiddleItem } from '../math';
import { createPolarLookup } from '../polar/createPolarLookup';
import { createChartIntervals } from '../track/chartIntervals';
import { smoothSpeedsKn } from '../track/means';
import { createSampleSegments } from '../track/samples';
import { joinRuns, sliceByTime, splitSegments } from '../track/timeSeries';
import { UNBOUNDED_TIME_RANGE } from '../track/types';
import { SMOOTHING_WINDOW_S } from '../track/velocity';
import { measureCloseHauledWind } from '../wind/closeHauledWind';
import { estimateTwdDeg } from '../wind/estimateTwd';
import { analyzeShifts } from '../wind/shifts';
import type { WindRecord, WindResolver } from '../wind/types';
import { createWindResolver } from '../wind/windResolver';
import { assignSteadyFlags, assignTargets, assignWind } from './deriveSampleValues';
import { createHeelTrimSeries } from './heelTrimSeries';
import type { SessionAnalysis, SessionInput, SessionTotals, SessionWind } from './types';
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

function calculateMeanWind(samples: Sample[], resolveWind: WindResolver): SessionWind | null {
  const winds = createChartIntervals(samples).flatMap(({ t }) => resolveWind(t) ?? []);
  const twdDeg = calculateCircularMeanDeg(winds.map((wind) => wind.twdDeg));
  if (twdDeg === null) return null;
  const { source } = getMiddleItem(winds);
  return { twdDeg, twsKn: calculateMean(winds, ({ twsKn }) => twsKn), source };
}

/** Derives everything that the app shows about a session. It does not modify `input`. */
export function analyzeSession(input: SessionInput): SessionAnalysis {
  const { trackPoints, polar, headingSource = 'course', timeRange = UNBOUNDED_TIME_RANGE } = input;
  const allSegments = createSampleSegments(trackPoints, headingSource);
  const allSamples = joinRuns(allSegments);

  const estimatedTwdDeg = estimateTwdDeg(allSegments);
  const isWindEstimated = input.windRecords.length === 0 && estimatedTwdDeg !== null;
  const windRecords: WindRecord[] = isWindEstimated
    ? [{ t: 0, twdDeg: estimatedTwdDeg, twsKn: null, source: 'observed' }]
    : input.windRecords;
  const resolveWind = createWindResolver(windRecords);
  assignWind(allSamples, resolveWind);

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
  const windReadings = segments.flatMap((segment) => measureCloseHauledWind(segment, manoeuvres));
  const meanWind = calculateMeanWind(samples, resolveWind);
  return {
    samples,
    report: {
      totals: calculateTotals(samples, segments),
      wind: meanWind && isWindEstimated ? { ...meanWind, source: 'estimated' } : meanWind,
      estimatedTwdDeg,
      vertices: createVertices(samples),
      legs,
      manoeuvres,
      pointsOfSail: calculatePointOfSailStatistics(samples),
      shifts: analyzeShifts(samples, windReadings, beats),
      laylines: calculateLaylines({ samples, legs, manoeuvres }, beats),
      heelTrimSeries: createHeelTrimSeries(samples),
    },
  };
}
