import { gte } from 'drizzle-orm';

import type { Database } from '../database/openDatabase';
import type { AnswerReportRepository } from './answerReportRepository';
import { answerReports } from './schema';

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
