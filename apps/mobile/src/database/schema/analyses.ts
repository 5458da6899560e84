import type {
  SessionReport,
  SessionTotals,
  SessionWind,
  SpeedCounts,
  TrackVertex,
  TwsRange,
} from '@luffline/core';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { createPackedType } from '../integerColumns';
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

const packedCounts = createPackedType<SpeedCounts>('blob');

/** Derived data that learning or editing a polar reads in place of the track. It is never synced. */
export const polarAggregates = sqliteTable('polar_aggregates', {
  sessionId: text()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  twsRange: text({ mode: 'json' }).$type<TwsRange>(),
  /** Identifies the polar columns that the analysis read. See `createPolarKeyResolver`. */
  polarKey: text().notNull(),
  speedCounts: packedCounts().notNull(),
});

export type StoredAnalysis = typeof analyses.$inferSelect;
