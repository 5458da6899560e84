import type { AnswerReportRepository } from '@luffline/server/src/answerReports/answerReportRepository';
import type { AnswerReport } from '@luffline/server/src/answerReports/schema';

import type { AccountMaps } from './accountMaps';

export function createMemoryAnswerReportRepository(
  accountMaps: AccountMaps,
): AnswerReportRepository {
  const reportsByAccountId = accountMaps.createMap<Map<string, AnswerReport>>();

  return {
    async saveReport(report) {
      const reports = reportsByAccountId.get(report.accountId) ?? new Map<string, AnswerReport>();
      reportsByAccountId.set(report.accountId, reports.set(report.questionId, report));
    },

    async listReportsSince(minReportedAt) {
      return [...reportsByAccountId.values()]
        .flatMap((reports) => [...reports.values()])
        .filter(({ reportedAt }) => reportedAt >= minReportedAt)
        .sort((first, second) => first.reportedAt - second.reportedAt);
    },
  };
}
