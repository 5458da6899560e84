import { max } from 'simple-statistics';

import { calculatePointOfSailStatistics, calculateStatistics } from '../legs/statistics';
import type { PeriodSummary, SessionTotals } from '../report/types';
import type { Steps } from '../steps/runToCompletion';
import { smoothSpeedsKn } from '../track/means';
import type { Sample } from '../track/sample';
import { joinRuns, splitSegments } from '../track/timeSeries';
import { SMOOTHING_WINDOW_S } from '../track/velocity';
import { summarizeWind } from '../wind/summarizeWind';
import type { WindOrigin } from '../wind/types';
import { createHeelTrimSeries } from './heelTrimSeries';

function* calculateTotals(samples: Sample[]): Steps<SessionTotals> {
  const sailingSamples = samples.filter(({ isSailing }) => isSailing);
  const { durationS, distanceNm, avgSog, avgPctPolar } = calculateStatistics(sailingSamples);
  yield;
  const speedsKn = joinRuns(
    splitSegments(sailingSamples).map((segment) => smoothSpeedsKn(segment, SMOOTHING_WINDOW_S)),
  );
  const maxSogKn = avgSog === null ? null : max(speedsKn);
  return {
    pointCount: samples.length,
    durationS,
    distanceNm,
    avgSogKn: avgSog,
    maxSogKn,
    maxSogT: maxSogKn === null ? null : sailingSamples[speedsKn.indexOf(maxSogKn)].t,
    avgPctPolar,
  };
}

/** Summarises a whole session or one race. The points of sail count only `racingSamples`. */
export function* summarizeSamples(
  samples: Sample[],
  windOrigin: WindOrigin,
  racingSamples = samples,
): Steps<PeriodSummary> {
  const totals = yield* calculateTotals(samples);
  yield;
  const pointsOfSail = calculatePointOfSailStatistics(racingSamples);
  yield;
  const heelTrimSeries = createHeelTrimSeries(samples);
  yield;
  return { totals, ...summarizeWind(samples, windOrigin), pointsOfSail, heelTrimSeries };
}
