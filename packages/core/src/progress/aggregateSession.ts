import type { SessionAnalysis } from '../analysis/types';
import { selectRacingSamples } from '../races';
import { aggregateCells } from './heatmap';
import type { SessionAggregates } from './types';
import { aggregateBands } from './windBands';

/** Aggregates the steady sailing of a session's races, or of the whole of a session without any. */
export function aggregateSession(analysis: SessionAnalysis): SessionAggregates {
  const samples = selectRacingSamples(analysis.samples, analysis.report.races);
  const steadySamples = samples.filter(({ isSteady }) => isSteady);
  return {
    hasWindSpeed: samples.length === 0 || samples.some(({ twsKn }) => twsKn !== null),
    bands: aggregateBands(steadySamples, analysis.report),
    cells: aggregateCells(steadySamples),
  };
}
