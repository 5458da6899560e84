import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { sessionRecordColumns } from './sessions';

export const coachMessages = sqliteTable(
  'coach_messages',
  {
    ...sessionRecordColumns,
    role: text({ enum: ['user', 'coach'] }).notNull(),
    text: text().notNull(),
    /** The question that a coach message answers. Null for a question. */
    questionId: text(),
    /** What wrote a coach message. Null for a question. */
    answerSource: text({ enum: ['model', 'findings'] }),
    createdAt: integer().notNull(),
  },
  (table) => [index('coach_messages_session_id').on(table.sessionId)],
);

export type CoachMessage = typeof coachMessages.$inferSelect;
