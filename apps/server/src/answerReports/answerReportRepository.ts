import { gte } from 'drizzle-orm';

import type { Database } from '../database/openDatabase';
import { answerReports, type AnswerReport } from './schema';

export interface AnswerReportRepository {
  /** Replaces the account's earlier report with the same `questionId`. */
  saveReport(report: AnswerReport): Promise<void>;
  /** Returns the reports of every account, oldest first. */
  listReportsSince(minReportedAt: number): Promise<AnswerReport[]>;
}

export function createPostgresAnswerReportRepository(database: Database): AnswerReportRepository {
  const target = [answerReports.accountId, answerReports.questionId];

  return {
    async saveReport(report) {
      await database
        .insert(answerReports)
        .values(report)
        .onConflictDoUpdate({ target, set: report });
    },

    async listReportsSince(minReportedAt) {
      return database
        .select()
        .from(answerReports)
        .where(gte(answerReports.reportedAt, minReportedAt))
        .orderBy(answerReports.reportedAt);
    },
  };
}
