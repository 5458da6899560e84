import type { SessionReport } from '@luffline/core';
import {
  and,
  desc,
  eq,
  getTableColumns,
  inArray,
  isNotNull,
  isNull,
  ne,
  not,
  notInArray,
  sql,
  type SQL,
} from 'drizzle-orm';

import { invalidateAnalyses } from '../invalidateAnalyses';
import { analyses, boats, fleets, polarAggregates, sessions, type StoredAnalysis } from '../schema';
import type { RepositoryContext } from './context';

const MAX_STORED_REPORT_COUNT = 20;
const NO_REPORT = sql`'null'`;
/** `octet_length` does not load the column. */
const HAS_REPORT = sql`octet_length(${analyses.report}) > octet_length(${NO_REPORT})`;

/** The small part of a stored analysis that a list row shows. */
export type SessionOverview = Omit<StoredAnalysis, 'report'>;

export interface AnalysisRepository {
  findOverview(sessionId: string): SessionOverview | null;
  /** Only recent sessions have one, and it may be outdated or in an earlier release's format. */
  findReport(sessionId: string): SessionReport | null;
  /** The sessions that a new polar updates without an analysis, because they store no report. */
  listAggregateOnlyIds(): string[];
  /** Marks the session processed. This is not a user edit, so it causes no sync. */
  saveAnalysis(analysis: StoredAnalysis): void;
  /** Queues every session whose analysis has a version other than `analysisVersion`. */
  invalidateOtherVersions(analysisVersion: number): void;
  /** The sessions whose stored report has a version other than `analysisVersion`. */
  listOutdatedReportIds(analysisVersion: number): string[];
  /** Has no effect if the report has `analysisVersion` by now. It re-runs no screen's query. */
  discardOutdatedReport(sessionId: string, analysisVersion: number): void;
}

export function createAnalysisRepository({
  database,
  runTransaction,
}: RepositoryContext): AnalysisRepository {
  const { report: reportColumn, ...overviewColumns } = getTableColumns(analyses);

  /** The sailor's own sessions take precedence over rivals'. */
  function listRecentSessionIds(): string[] {
    return database
      .select({ id: sessions.id })
      .from(sessions)
      .innerJoin(boats, eq(boats.id, sessions.boatId))
      .where(isNull(sessions.deletedAt))
      .orderBy(boats.isRival, desc(sessions.startedAt))
      .limit(MAX_STORED_REPORT_COUNT)
      .all()
      .map(({ id }) => id);
  }

  function discardReports(...conditions: SQL[]): void {
    database
      .update(analyses)
      .set({ report: NO_REPORT })
      .where(and(HAS_REPORT, ...conditions))
      .run();
  }

  function insertAnalysis(analysis: StoredAnalysis): void {
    const recentIds = listRecentSessionIds();
    if (!recentIds.includes(analysis.sessionId)) {
      database
        .insert(analyses)
        .values({ ...analysis, report: NO_REPORT })
        .run();
      return;
    }
    // An earlier release stored every report, which is too much to discard in one statement.
    discardReports(
      eq(analyses.analysisVersion, analysis.analysisVersion),
      notInArray(analyses.sessionId, recentIds),
    );
    database.insert(analyses).values(analysis).run();
  }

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

    listAggregateOnlyIds: () =>
      database
        .select({ sessionId: analyses.sessionId })
        .from(analyses)
        .innerJoin(polarAggregates, eq(polarAggregates.sessionId, analyses.sessionId))
        .where(and(not(HAS_REPORT), isNotNull(polarAggregates.polarInputs)))
        .all()
        .map(({ sessionId }) => sessionId),

    saveAnalysis: (analysis) =>
      runTransaction(() => {
        const venue = analysis.thumbnail.at(Math.floor(analysis.thumbnail.length / 2));
        database.delete(analyses).where(eq(analyses.sessionId, analysis.sessionId)).run();
        insertAnalysis(analysis);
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
        // A fleet has the id of one of its sessions, and its report has no version of its own.
        database.update(fleets).set({ report: null }).where(inArray(fleets.id, outdatedIds)).run();
      }),

    listOutdatedReportIds: (analysisVersion) =>
      database
        .select({ sessionId: analyses.sessionId })
        .from(analyses)
        .where(and(ne(analyses.analysisVersion, analysisVersion), HAS_REPORT))
        .all()
        .map(({ sessionId }) => sessionId),

    discardOutdatedReport: (sessionId, analysisVersion) =>
      discardReports(
        eq(analyses.sessionId, sessionId),
        ne(analyses.analysisVersion, analysisVersion),
      ),
  };
}
