import {
  aggregateSession,
  ANALYSIS_VERSION,
  countSpeeds,
  createPolarKeyResolver,
  findTwsRange,
  selectRacingSamples,
  simplifyTrack,
  type SessionAggregates,
  type SessionAnalysis,
  type SessionReport,
  type SpeedCounts,
  type Steps,
  type TwsRange,
} from '@luffline/core';

import type { Repositories } from '@/database/repositories';
import type { Session } from '@/database/schema';

export const THUMBNAIL_VERTEX_COUNT = 60;

interface AnalysisAggregates {
  progress: SessionAggregates;
  speedCounts: SpeedCounts;
  twsRange: TwsRange | null;
}

/** Reduces the samples to what Progress and the polars read in place of the track. */
export function* aggregateAnalysis(analysis: SessionAnalysis): Steps<AnalysisAggregates> {
  const { report, samples } = analysis;
  const twsRange = findTwsRange(samples);
  yield;
  const { aggregates: progress } = yield* aggregateSession(analysis);
  yield;
  const speedCounts = countSpeeds(selectRacingSamples(samples, report.races));
  yield;
  return { progress, speedCounts, twsRange };
}

/** Stores everything that is derived from one session, atomically. */
export function saveSessionAnalysis(
  repositories: Repositories,
  session: Session,
  report: SessionReport,
  { progress, speedCounts, twsRange }: AnalysisAggregates,
): void {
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
    repositories.progress.saveAggregates({ ...source, ...progress });
    repositories.polars.saveAggregates({ sessionId: session.id, twsRange, polarKey, speedCounts });
  });
}
