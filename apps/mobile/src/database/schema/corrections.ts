import type { Position } from '@luffline/core';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { sessionRecordColumns } from './sessions';

// The sailor's corrections to what the analysis detects. Each refers to a time and not to a race,
// so it still applies after that race is edited or merged with another phone's copy.

export const markCorrections = sqliteTable(
  'mark_corrections',
  {
    ...sessionRecordColumns,
    kind: text({ enum: ['added', 'moved', 'removed'] }).notNull(),
    t: integer().notNull(),
    /** One position, or two for a gate. Empty for `removed`. */
    positions: text({ mode: 'json' }).$type<Position[]>().notNull(),
  },
  (table) => [index('mark_corrections_session_id').on(table.sessionId)],
);

export const periodCorrections = sqliteTable(
  'period_corrections',
  {
    ...sessionRecordColumns,
    startT: integer().notNull(),
    endT: integer().notNull(),
    isSailing: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [index('period_corrections_session_id').on(table.sessionId)],
);

/** Time ranges in which no race is detected. */
export const dismissedRaces = sqliteTable(
  'dismissed_races',
  {
    ...sessionRecordColumns,
    startT: integer().notNull(),
    endT: integer().notNull(),
  },
  (table) => [index('dismissed_races_session_id').on(table.sessionId)],
);

export type StoredMarkCorrection = typeof markCorrections.$inferSelect;
export type StoredPeriodCorrection = typeof periodCorrections.$inferSelect;
export type DismissedRace = typeof dismissedRaces.$inferSelect;
