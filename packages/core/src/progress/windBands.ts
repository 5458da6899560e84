import { linearRegression, linearRegressionLine } from 'simple-statistics';

import type { Sample } from '../track/sample';
import { calculateStatistics } from '../legs/statistics';
import { findMaxBy } from '../math';
import type { BandAggregate, BandProgress, BandResult, ProgressSession, WindBand } from './types';

const WIND_BANDS: readonly WindBand[] = [
  { minKn: 0, maxKn: 6 },
  { minKn: 6, maxKn: 10 },
  { minKn: 10, maxKn: 14 },
  { minKn: 14, maxKn: 18 },
  { minKn: 18, maxKn: null },
];

/** Neither a brief gust nor a brief recording sets a record. */
const MIN_BAND_DURATION_S = 300;
const MIN_TREND_RESULT_COUNT = 3;

export function aggregateBands(samples: Sample[]): BandAggregate[] {
  const statistics = WIND_BANDS.map(({ minKn, maxKn }) =>
    calculateStatistics(
      samples.filter(
        ({ twsKn }) => twsKn !== null && twsKn >= minKn && twsKn < (maxKn ?? Infinity),
      ),
    ),
  );
  return statistics.flatMap(({ durationS, avgSog, avgPctPolar }, bandIndex) =>
    avgSog !== null && durationS >= MIN_BAND_DURATION_S
      ? { bandIndex, avgSogKn: avgSog, avgPctPolar }
      : [],
  );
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
    // One session outside the polar's wind range puts its band on speed, so that none is dropped.
    const hasTargets =
      entries.length > 0 && entries.every(({ aggregate }) => aggregate.avgPctPolar !== null);
    const results = entries.flatMap(({ session, aggregate }) => {
      const value = hasTargets ? aggregate.avgPctPolar : aggregate.avgSogKn;
      return value === null ? [] : { session, value };
    });
    return {
      band,
      metric: hasTargets ? 'pctPolar' : 'sog',
      results,
      best: findBestResult(results),
      previousBest: findBestResult(results.slice(0, -1)),
      trend: calculateTrend(results),
    };
  });
}
