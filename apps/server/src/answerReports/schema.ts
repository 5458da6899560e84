import type { AnswerReportReason } from '@luffline/protocol';
import { pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { createAccountIdColumn } from '../auth/schema';
import { createEpochMsColumn } from '../database/columns';

/** The coach answers that users have reported to the operator. */
export const answerReports = pgTable(
  'answer_reports',
  {
    accountId: createAccountIdColumn(),
    questionId: text().notNull(),
    reportedAt: createEpochMsColumn().notNull(),
    reason: text().$type<AnswerReportReason>().notNull(),
    question: text().notNull(),
    answer: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.questionId] })],
);

export type AnswerReport = typeof answerReports.$inferSelect;
