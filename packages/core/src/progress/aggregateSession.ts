import type { Sample } from '../track/sample';
import { joinRuns, sliceByTime } from '../track/timeSeries';
import type { TimeRange } from '../track/types';
import { aggregateCells } from './heatmap';
import type { SessionAggregates } from './types';
import { aggregateBands } from './windBands';

/** Aggregates the steady sailing within `raceRanges`, or in the whole session without any. */
export function aggregateSession(samples: Sample[], raceRanges: TimeRange[]): SessionAggregates {
  const racingSamples =
    raceRanges.length > 0
      ? joinRuns(raceRanges.map((range) => sliceByTime(samples, range)))
      : samples;
  const steadySamples = racingSamples.filter(({ isSteady }) => isSteady);
  return {
    hasWindSpeed: samples.every(({ twsKn }) => twsKn !== null),
    bands: aggregateBands(steadySamples),
    cells: aggregateCells(steadySamples),
  };
}
