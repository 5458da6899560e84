import type { SessionReport, SessionTotals, SessionWind, TrackVertex } from '@luffline/core';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { sessions } from './sessions';

/** Derived data. It is never synced, and can be recomputed from the other tables. */
export const analyses = sqliteTable('analyses', {
  sessionId: text()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  analysisVersion: integer().notNull(),
  /** The session's `inputRevision` when it was analysed. */
  inputRevision: integer().notNull(),
  totals: text({ mode: 'json' }).$type<SessionTotals>().notNull(),
  wind: text({ mode: 'json' }).$type<SessionWind>(),
  thumbnail: text({ mode: 'json' }).$type<TrackVertex[]>().notNull(),
  /**
   * JSON null unless the session is recent, because a report is several times larger than its
   * track. The largest column is last, so that SQLite reads the others without loading it.
   */
  report: text({ mode: 'json' }).$type<SessionReport | null>().notNull(),
});

export type StoredAnalysis = typeof analyses.$inferSelect;
