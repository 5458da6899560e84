import type {
  BandAggregate,
  CellAggregate,
  EncodedPolarInputs,
  SessionReport,
  SessionTotals,
  SessionWind,
  SpeedCounts,
  TrackVertex,
} from '@luffline/core';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { createPackedType } from '../integerColumns';
import { sessions } from './sessions';

// Derived data. It is never synced, and can be recomputed from the other tables.

export const analyses = sqliteTable('analyses', {
  sessionId: text()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  analysisVersion: integer().notNull(),
  /** The session's `inputRevision` when it was analysed. */
  inputRevision: integer().notNull(),
  /** Like `wind` and `thumbnail`, it holds nothing that depends on the polar. */
  totals: text({ mode: 'json' }).$type<Pick<SessionTotals, 'distanceNm'>>().notNull(),
  wind: text({ mode: 'json' }).$type<SessionWind>(),
  thumbnail: text({ mode: 'json' })
    .$type<Pick<TrackVertex, 'lat' | 'lon' | 'segmentIndex'>[]>()
    .notNull(),
  /**
   * JSON null unless the session is recent, because a report is several times larger than its
   * track. The largest column is last, so that SQLite reads the others without loading it.
   */
  report: text({ mode: 'json' }).$type<SessionReport | null>().notNull(),
});

const packedCounts = createPackedType<SpeedCounts>('blob');
const packedPolarInputs = createPackedType<EncodedPolarInputs>('blob');

/** What learning or editing a polar reads in place of the track. */
export const polarAggregates = sqliteTable('polar_aggregates', {
  sessionId: text()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  speedCounts: packedCounts().notNull(),
  /** Null in a row that release 1.1.0 stored. */
  polarInputs: packedPolarInputs(),
});

/** What Progress reads in place of the track. */
export const progressAggregates = sqliteTable('progress_aggregates', {
  sessionId: text()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  /** The session's `inputRevision` when it was aggregated. */
  inputRevision: integer().notNull(),
  hasWindSpeed: integer({ mode: 'boolean' }).notNull(),
  bands: text({ mode: 'json' }).$type<BandAggregate[]>().notNull(),
  cells: text({ mode: 'json' }).$type<CellAggregate[]>().notNull(),
});

export type StoredAnalysis = typeof analyses.$inferSelect;
export type StoredAggregates = typeof progressAggregates.$inferSelect;
