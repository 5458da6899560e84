import type { SessionAnalysis } from '../analysis/types';
import type { PolarGrid } from '../polar/types';
import { selectRacingSamples } from '../races';
import type { Steps } from '../steps/runToCompletion';
import { applyPolar, type AggregatedSession } from './applyPolar';
import { aggregateCells } from './heatmap';
import { encodePolarInputs } from './polarInputs';
import { aggregateBands } from './windBands';

/**
 * Aggregates the steady sailing of a session's races, or of the whole of a session without any.
 * `applyPolar` calculates each value that depends on `polar`, as it does after an edit.
 */
export function* aggregateSession(
  analysis: SessionAnalysis,
  polar: PolarGrid | null,
): Steps<AggregatedSession> {
  const samples = selectRacingSamples(analysis.samples, analysis.report.races);
  const hasWindSpeed = samples.length === 0 || samples.some(({ twsKn }) => twsKn !== null);
  const steadySamples = samples.filter(({ isSteady }) => isSteady);
  yield;
  const { bands, samplesByBand } = yield* aggregateBands(steadySamples, analysis.report);
  yield;
  const { cells, samplesByCell } = yield* aggregateCells(steadySamples);
  yield;
  const polarInputs = yield* encodePolarInputs(analysis, samplesByBand, samplesByCell);
  const aggregates = yield* applyPolar(
    { aggregates: { hasWindSpeed, bands, cells }, polarInputs },
    polar,
  );
  return { aggregates, polarInputs };
}
