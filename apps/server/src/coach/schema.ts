import type { CoachResponse } from '@luffline/protocol';
import { index, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { createAccountIdColumn } from '../auth/schema';
import { createEpochMsColumn } from '../database/columns';

/** One row for each recent question. It counts towards the daily limit and answers retries. */
export const coachQuestions = pgTable(
  'coach_questions',
  {
    accountId: createAccountIdColumn(),
    questionId: text().notNull(),
    askedAt: createEpochMsColumn().notNull(),
    /** Null while the row only reserves one of the day's questions. */
    response: jsonb().$type<CoachResponse>(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.questionId] }),
    index('coach_questions_asked_at').on(table.askedAt),
  ],
);

export type CoachQuestion = typeof coachQuestions.$inferSelect;
