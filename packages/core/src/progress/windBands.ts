import { linearRegression, linearRegressionLine } from 'simple-statistics';

import { LOSS_CAUSES } from '../debrief/causes';
import type { SessionReport } from '../debrief/types';
import { findMaxBy, WeightedMean } from '../math';
import type { Steps } from '../steps/runToCompletion';
import type { Sample } from '../track/sample';
import { calculateLossRatesS } from './lossRates';
import type {
  BandAggregate,
  BandProgress,
  BandResult,
  ProgressSession,
  ResultSeries,
  WindBand,
} from './types';

const WIND_BANDS: readonly WindBand[] = [
  { minKn: 0, maxKn: 6 },
  { minKn: 6, maxKn: 10 },
  { minKn: 10, maxKn: 14 },
  { minKn: 14, maxKn: 18 },
  { minKn: 18, maxKn: null },
];

/** A session needs this long in a band, so that a gust or a brief recording is never its best result. */
const MIN_BAND_DURATION_S = 300;
const MIN_TREND_RESULT_COUNT = 3;

/** Returns an index into `WIND_BANDS`, or null without a wind speed. */
export function findBandIndex(twsKn: number | null): number | null {
  if (twsKn === null) return null;
  let bandIndex = 0;
  while (twsKn >= (WIND_BANDS[bandIndex].maxKn ?? Infinity)) bandIndex += 1;
  return bandIndex;
}

/**
 * Returns the bands without their polar values, and the samples of each. A leg's losses count in
 * the band of its mean wind speed.
 */
export function* aggregateBands(
  samples: Sample[],
  report: SessionReport,
): Steps<{ bands: BandAggregate[]; samplesByBand: Sample[][] }> {
  const sampleLists = WIND_BANDS.map((): Sample[] => []);
  for (const sample of samples) {
    const bandIndex = findBandIndex(sample.twsKn);
    if (bandIndex !== null) sampleLists[bandIndex].push(sample);
  }
  yield;
  const bands = sampleLists.flatMap((bandSamples, bandIndex) => {
    const sog = new WeightedMean();
    let durationS = 0;
    for (const sample of bandSamples) {
      sog.add(sample.sogKn, sample.durationS);
      durationS += sample.durationS;
    }
    const avgSog = sog.value;
    if (avgSog === null || durationS < MIN_BAND_DURATION_S) return [];
    const legs = report.legs.filter(({ avgTwsKn }) => findBandIndex(avgTwsKn) === bandIndex);
    const lossRatesS = calculateLossRatesS(report, legs);
    return { bandIndex, avgSogKn: avgSog, avgPctPolar: null, lossRatesS };
  });
  return { bands, samplesByBand: bands.map(({ bandIndex }) => sampleLists[bandIndex]) };
}

function findBestResult(results: BandResult[]): BandResult | null {
  return results.length > 0 ? findMaxBy(results, ({ value }) => value) : null;
}

function calculateTrend(results: BandResult[]): BandProgress['trend'] {
  if (results.length < MIN_TREND_RESULT_COUNT) return null;
  const startT = results[0].session.startedAt;
  const durationMs = results[results.length - 1].session.startedAt - startT;
  if (durationMs === 0) return null;
  const points = results.map(({ session, value }) => [session.startedAt - startT, value]);
  const predictValue = linearRegressionLine(linearRegression(points));
  return { startValue: predictValue(0), endValue: predictValue(durationMs) };
}

/** Returns one entry for each wind band. `sessions` must be ordered oldest first. */
export function calculateBandProgress(sessions: ProgressSession[]): BandProgress[] {
  return WIND_BANDS.map((band, bandIndex) => {
    const entries = sessions.flatMap((session) => {
      const aggregate = session.bands.find((candidate) => candidate.bandIndex === bandIndex);
      return aggregate ? { session, aggregate } : [];
    });
    // One session outside the polar's wind range makes `sog` the band's metric, so that none is omitted.
    const hasTargets =
      entries.length > 0 && entries.every(({ aggregate }) => aggregate.avgPctPolar !== null);
    const createSeries = (getValue: (aggregate: BandAggregate) => number | null): ResultSeries => {
      const results = entries.flatMap(({ session, aggregate }) => {
        const value = getValue(aggregate);
        return value === null ? [] : { session, value };
      });
      return { results, trend: calculateTrend(results) };
    };
    const { results, trend } = createSeries(({ avgPctPolar, avgSogKn }) =>
      hasTargets ? avgPctPolar : avgSogKn,
    );
    return {
      band,
      metric: hasTargets ? 'pctPolar' : 'sog',
      results,
      best: findBestResult(results),
      previousBest: findBestResult(results.slice(0, -1)),
      trend,
      causes: LOSS_CAUSES.map((cause) => ({
        cause,
        ...createSeries(({ lossRatesS }) => lossRatesS?.[cause] ?? null),
      })).filter((series) => series.results.length > 0),
    };
  });
}
