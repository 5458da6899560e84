import {
  aggregateSession,
  ANALYSIS_VERSION,
  countSessionSpeeds,
  simplifyTrack,
  type PolarGrid,
  type SessionAggregates,
  type SessionAnalysis,
  type SessionReport,
  type SpeedCounts,
  type Steps,
} from '@luffline/core';

import { packColumnsInSteps } from '@/database/integerColumns';
import type { Repositories } from '@/database/repositories';
import type { Session } from '@/database/schema';

export const THUMBNAIL_VERTEX_COUNT = 60;

interface AnalysisAggregates {
  aggregates: SessionAggregates;
  packedPolarInputs: Uint8Array;
  speedCounts: SpeedCounts;
}

/** Reduces the samples to what Progress and the polars read in place of the track. */
export function* aggregateAnalysis(
  analysis: SessionAnalysis,
  polar: PolarGrid | null,
): Steps<AnalysisAggregates> {
  yield;
  const speedCounts = yield* countSessionSpeeds(analysis);
  yield;
  const { aggregates, polarInputs } = yield* aggregateSession(analysis, polar);
  return { speedCounts, aggregates, packedPolarInputs: yield* packColumnsInSteps(polarInputs) };
}

/** Stores everything that is derived from one session, atomically. */
export function saveSessionAnalysis(
  repositories: Repositories,
  session: Session,
  report: SessionReport,
  { aggregates, packedPolarInputs, speedCounts }: AnalysisAggregates,
): void {
  const source = { sessionId: session.id, inputRevision: session.inputRevision };
  repositories.runTransaction(() => {
    repositories.analyses.saveAnalysis({
      ...source,
      analysisVersion: ANALYSIS_VERSION,
      totals: { distanceNm: report.totals.distanceNm },
      wind: report.wind,
      thumbnail: simplifyTrack(report.vertices, THUMBNAIL_VERTEX_COUNT).map(
        ({ lat, lon, segmentIndex }) => ({ lat, lon, segmentIndex }),
      ),
      report,
    });
    repositories.progress.saveAggregates({ ...source, ...aggregates });
    repositories.polars.saveAggregates(session.id, speedCounts, packedPolarInputs);
  });
}
