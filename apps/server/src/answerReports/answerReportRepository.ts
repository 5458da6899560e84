import type { AnswerReport } from './schema';

export interface AnswerReportRepository {
  /** Replaces the account's earlier report with the same `questionId`. */
  saveReport(report: AnswerReport): Promise<void>;
  /** Returns the reports of every account, oldest first. */
  listReportsSince(minReportedAt: number): Promise<AnswerReport[]>;
}
