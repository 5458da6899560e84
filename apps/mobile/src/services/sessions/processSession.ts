import { aggregateSession, ANALYSIS_VERSION, simplifyTrack } from '@luffline/core';

import type { Repositories } from '@/database/repositories';
import type { Session } from '@/database/schema';

import type { Analyzer } from './analyzer';

export const THUMBNAIL_VERTEX_COUNT = 60;

/** Analyses `session` and stores everything that is derived from it, atomically. */
export async function processSession(
  session: Session,
  analyzer: Analyzer,
  repositories: Repositories,
): Promise<void> {
  const { report, samples } = await analyzer.loadAnalysis(session);
  // A session that changed during the analysis stays in the queue.
  const current = repositories.sessions.findSession(session.id);
  if (current?.state !== 'finished' || current.inputRevision !== session.inputRevision) return;

  const aggregates = aggregateSession({ report, samples });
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
