import type { Sample } from '../track/sample';
import { aggregateCells } from './heatmap';
import type { SessionAggregates } from './types';
import { aggregateBands } from './windBands';

/** Aggregates the steady sailing among the result of `selectRacingSamples`. */
export function aggregateSession(samples: Sample[]): SessionAggregates {
  const steadySamples = samples.filter(({ isSteady }) => isSteady);
  return {
    hasWindSpeed: samples.length === 0 || samples.some(({ twsKn }) => twsKn !== null),
    bands: aggregateBands(steadySamples),
    cells: aggregateCells(steadySamples),
  };
}
