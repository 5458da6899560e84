import type { HeadingSource } from '@luffline/core';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { boats } from './boats';

export const sessions = sqliteTable(
  'sessions',
  {
    id: text().primaryKey(),
    /** Null until the session is first synced. */
    accountId: text(),
    boatId: text()
      .notNull()
      .references(() => boats.id),
    name: text().notNull(),
    startedAt: integer().notNull(),
    endedAt: integer(),
    /** A `finished` session waits for analysis, and returns to that state when an input changes. */
    state: text({ enum: ['recording', 'paused', 'finished', 'processed'] }).notNull(),
    /** Increases whenever an input of the analysis changes. */
    inputRevision: integer().notNull().default(0),
    headingSource: text().$type<HeadingSource>().notNull().default('course'),
    venueLat: real(),
    venueLon: real(),
    distanceNm: real().notNull().default(0),
    synced: integer({ mode: 'boolean' }).notNull().default(false),
    deletedAt: integer(),
  },
  (table) => [
    index('sessions_boat_id').on(table.boatId),
    index('sessions_state').on(table.state),
    index('sessions_started_at').on(table.startedAt),
  ],
);

/** The columns of every record that belongs to a session and is removed with it. */
export const sessionRecordColumns = {
  id: text().primaryKey(),
  sessionId: text()
    .notNull()
    .references(() => sessions.id, { onDelete: 'cascade' }),
};

export type Session = typeof sessions.$inferSelect;
