import {
  calculateOverallStatistics,
  calculatePointOfSailStatistics,
  sumSailingSamples,
  type SailingSums,
} from '../legs/statistics';
import { findMaxBy } from '../math';
import { selectRacingSamples } from '../races/resolveRaces';
import type { ResolvedRace } from '../races/types';
import type { PeriodSummary, SessionTotals } from '../report/types';
import { mapBatchesInSteps, type Steps } from '../steps/runToCompletion';
import type { Sample } from '../track/sample';
import { findRangeAt, getTrackRange } from '../track/timeRanges';
import { sliceByTime, splitAtRanges } from '../track/timeSeries';
import { summarizeWind } from '../wind/summarizeWind';
import type { WindOrigin } from '../wind/types';
import { createHeelTrimSeries } from './heelTrimSeries';

/** Consecutive samples, from `t` on, that are all in one race or all outside every race. */
interface SampleBatch extends SailingSums {
  t: number;
  fastestSample: Sample;
}

function findFastestSample(samples: Sample[]): Sample {
  return findMaxBy(samples, (sample) => (sample.isSailing ? sample.smoothedSogKn : -Infinity));
}

function createBatch(samples: Sample[]): SampleBatch {
  return {
    ...sumSailingSamples(samples),
    t: samples[0].t,
    fastestSample: findFastestSample(samples),
  };
}

function calculateTotals(batches: SampleBatch[], pointCount: number): SessionTotals {
  const { durationS, distanceNm, avgSog, avgPctPolar } = calculateOverallStatistics(batches);
  const fastestSample =
    avgSog === null ? null : findFastestSample(batches.map((batch) => batch.fastestSample));
  return {
    pointCount,
    durationS,
    distanceNm,
    avgSogKn: avgSog,
    maxSogKn: fastestSample?.smoothedSogKn ?? null,
    maxSogT: fastestSample?.t ?? null,
    avgPctPolar,
  };
}

/**
 * Summarises a session and each of its races, from one pass over the samples. If the session has
 * races, its points of sail count only those.
 */
export function* summarizeSamples(
  allSamples: Sample[],
  races: ResolvedRace[],
  windOrigin: WindOrigin,
): Steps<{ summary: PeriodSummary; raceSummaries: PeriodSummary[] }> {
  function* summarizePeriod(
    samples: Sample[],
    batches: SampleBatch[],
    racingBatches = batches,
  ): Steps<PeriodSummary> {
    yield;
    return {
      totals: calculateTotals(batches, samples.length),
      ...summarizeWind(samples, windOrigin),
      pointsOfSail: calculatePointOfSailStatistics(racingBatches),
      heelTrimSeries: yield* createHeelTrimSeries(samples),
    };
  }

  const samplesByRace = races.map((race) => selectRacingSamples(allSamples, [race]));
  const raceRanges = samplesByRace.filter(({ length }) => length > 0).map(getTrackRange);
  const allBatches: SampleBatch[] = [];
  for (const run of splitAtRanges(allSamples, raceRanges)) {
    allBatches.push(...(yield* mapBatchesInSteps(run, createBatch)));
  }

  const raceSummaries: PeriodSummary[] = [];
  for (const samples of samplesByRace) {
    const batches = samples.length > 0 ? sliceByTime(allBatches, getTrackRange(samples)) : [];
    raceSummaries.push(yield* summarizePeriod(samples, batches));
  }
  const racingBatches = allBatches.filter(
    ({ t }) => races.length === 0 || findRangeAt(raceRanges, t),
  );
  return { summary: yield* summarizePeriod(allSamples, allBatches, racingBatches), raceSummaries };
}
