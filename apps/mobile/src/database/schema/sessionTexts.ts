import type { NoteField } from '@luffline/protocol';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { sessionRecordColumns } from './sessions';

/**
 * One version of one field of a session's notes. An edit replaces the row with a new one, so edits
 * that two phones make concurrently both survive sync.
 */
export const sessionNotes = sqliteTable(
  'session_notes',
  {
    ...sessionRecordColumns,
    field: text().$type<NoteField>().notNull(),
    text: text().notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [index('session_notes_session_id').on(table.sessionId)],
);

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
export type SessionNote = typeof sessionNotes.$inferSelect;
