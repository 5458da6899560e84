import {
  aggregateSession,
  ANALYSIS_VERSION,
  countSpeeds,
  createPolarKeyResolver,
  findTwsRange,
  selectRacingSamples,
  simplifyTrack,
  type SessionAnalysis,
} from '@luffline/core';

import type { Repositories } from '@/database/repositories';
import type { Session } from '@/database/schema';

export const THUMBNAIL_VERTEX_COUNT = 60;

/** Stores everything that is derived from one session, atomically. */
export function saveSessionAnalysis(
  repositories: Repositories,
  session: Session,
  { report, samples }: SessionAnalysis,
): void {
  const aggregates = aggregateSession({ report, samples });
  const speedCounts = countSpeeds(selectRacingSamples(samples, report.races));
  const twsRange = findTwsRange(samples);
  const polarKey = createPolarKeyResolver(repositories.polars.findActivePolar(session.boatId))(
    twsRange,
  );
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
    repositories.polars.saveAggregates({ sessionId: session.id, twsRange, polarKey, speedCounts });
  });
}
