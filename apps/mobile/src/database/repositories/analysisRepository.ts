import type { SessionReport } from '@luffline/core';
import { eq, getTableColumns, inArray, ne } from 'drizzle-orm';

import { analyses, sessions, type StoredAnalysis } from '../schema';
import type { RepositoryContext } from './context';
import { invalidateAnalyses } from '../invalidateAnalyses';

/** The small part of a stored analysis that a list row shows. */
export type SessionOverview = Omit<StoredAnalysis, 'report'>;

export interface AnalysisRepository {
  findOverview(sessionId: string): SessionOverview | null;
  findReport(sessionId: string): SessionReport | null;
  /** Marks the session processed. This is not a user edit, so it causes no sync. */
  saveAnalysis(analysis: StoredAnalysis): void;
  /** Queues every session whose analysis has a version other than `analysisVersion`. */
  invalidateOtherVersions(analysisVersion: number): void;
}

export function createAnalysisRepository({
  database,
  runTransaction,
}: RepositoryContext): AnalysisRepository {
  const { report: reportColumn, ...overviewColumns } = getTableColumns(analyses);

  return {
    findOverview: (sessionId) =>
      database
        .select(overviewColumns)
        .from(analyses)
        .where(eq(analyses.sessionId, sessionId))
        .get() ?? null,

    findReport: (sessionId) =>
      database
        .select({ report: reportColumn })
        .from(analyses)
        .where(eq(analyses.sessionId, sessionId))
        .get()?.report ?? null,

    saveAnalysis: (analysis) =>
      runTransaction(() => {
        const venue = analysis.thumbnail.at(Math.floor(analysis.thumbnail.length / 2));
        database.delete(analyses).where(eq(analyses.sessionId, analysis.sessionId)).run();
        database.insert(analyses).values(analysis).run();
        database
          .update(sessions)
          .set({
            state: 'processed',
            distanceNm: analysis.totals.distanceNm,
            venueLat: venue?.lat ?? null,
            venueLon: venue?.lon ?? null,
          })
          .where(eq(sessions.id, analysis.sessionId))
          .run();
      }),

    invalidateOtherVersions: (analysisVersion) =>
      runTransaction(() => {
        const outdatedIds = database
          .select({ sessionId: analyses.sessionId })
          .from(analyses)
          .where(ne(analyses.analysisVersion, analysisVersion));
        invalidateAnalyses(database, inArray(sessions.id, outdatedIds));
      }),
  };
}
