import type { BandAggregate, CellAggregate } from '@luffline/core';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { sessions } from './sessions';

/** Derived data that Progress reads in place of the track. It is never synced. */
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

export type StoredAggregates = typeof progressAggregates.$inferSelect;
