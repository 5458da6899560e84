import { ANALYSIS_VERSION, simplifyTrack } from '@luffline/core';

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
  const { report } = analyzer.getAnalysis(session);
  repositories.runTransaction(() => {
    repositories.analyses.saveAnalysis({
      sessionId: session.id,
      analysisVersion: ANALYSIS_VERSION,
      inputRevision: session.inputRevision,
      totals: report.totals,
      wind: report.wind,
      thumbnail: simplifyTrack(report.vertices, THUMBNAIL_VERTEX_COUNT),
      report,
    });
  });
}
