import type { HeadingSource } from '@luffline/core';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { boats } from './boats';

export const sessions = sqliteTable(
  'sessions',
  {
    id: text().primaryKey(),
    /** Always equal to the boat's. Null for unowned data. */
    accountId: text(),
    boatId: text()
      .notNull()
      .references(() => boats.id),
    name: text().notNull(),
    startedAt: integer().notNull(),
    endedAt: integer(),
    /**
     * A `finished` session waits for analysis, and returns to that state when an input changes.
     * A `polarChanged` session was processed, and only its polar has changed since.
     * A `downloading` session lacks part of its track, and is visible only to sync.
     */
    state: text({
      enum: ['recording', 'paused', 'downloading', 'finished', 'polarChanged', 'processed'],
    }).notNull(),
    /** Increases whenever an input of the analysis changes. */
    inputRevision: integer().notNull().default(0),
    headingSource: text().$type<HeadingSource>().notNull().default('course'),
    /** The analysis uses the wind records in place of every other source. */
    isWindExact: integer({ mode: 'boolean' }).notNull().default(false),
    /** The duplicates that were merged into this session. Another phone may still hold and edit one. */
    mergedIds: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    venueLat: real(),
    venueLon: real(),
    distanceNm: real().notNull().default(0),
    /** The number of chunks in the whole track. Null until the server has sent the session. */
    chunkCount: integer(),
    /** True once the server holds the session and its whole track. */
    synced: integer({ mode: 'boolean' }).notNull().default(false),
    deletedAt: integer(),
    /** The latest time known to precede the deletion. It exceeds `deletedAt` if the clock was behind. */
    minDeletedAt: integer(),
    /** When the phone's clock first showed that the retention had ended. Hides the session. */
    expiredAt: integer(),
  },
  (table) => [
    index('sessions_boat_id').on(table.boatId),
    index('sessions_state').on(table.state),
    index('sessions_started_at').on(table.startedAt),
  ],
);

/** One row, with the latest time that the phone's or the server's clock has shown. */
export const latestKnownTime = sqliteTable('latest_known_time', {
  id: integer().primaryKey(),
  timeMs: integer().notNull(),
});

/** The columns of every record that belongs to a session and is removed with it. */
export const sessionRecordColumns = {
  id: text().primaryKey(),
  sessionId: text()
    .notNull()
    .references(() => sessions.id, { onDelete: 'cascade' }),
};

export type Session = typeof sessions.$inferSelect;

export const UNFINISHED_STATES: Session['state'][] = ['recording', 'paused'];
export const FINISHED_STATES: Session['state'][] = ['finished', 'polarChanged', 'processed'];
