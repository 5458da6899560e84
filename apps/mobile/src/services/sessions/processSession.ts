import {
  aggregateSession,
  ANALYSIS_VERSION,
  selectRacingSamples,
  simplifyTrack,
} from '@luffline/core';

import type { Repositories } from '@/database/repositories';
import type { Session } from '@/database/schema';

import type { Analyzer } from './analyzer';

export const THUMBNAIL_VERTEX_COUNT = 60;

/** Analyses `session` and stores everything that is derived from it, atomically. */
export function processSession(
  session: Session,
  analyzer: Analyzer,
  repositories: Repositories,
): void {
  const { report, samples } = analyzer.getAnalysis(session);
  const aggregates = aggregateSession(selectRacingSamples(samples, report.races));
  const source = { sessionId: session.id, inputRevision: session.inputRevision };
  repositories.runTransaction(() => {
    repositories.analyses.saveAnalysis({
      ...source,
      analysisVersion: ANALYSIS_VERSION,
      totals: report.totals,
      wind: report.wind,
      thumbnail: simplifyTrack(report.vertices, THUMBNAIL_VERTEX_COUNT),
      report,
    });
    repositories.progress.saveAggregates({ ...source, ...aggregates });
  });
}
