import type { FleetInput, FleetReport } from '@luffline/core';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { sessions } from './sessions';

// Derived data. It is never synced, and can be recomputed from the other tables.

export const fleets = sqliteTable('fleets', {
  /** The id of one of its sessions. */
  id: text()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  /** Null until every member is analysed. */
  report: text({ mode: 'json' }).$type<FleetReport>(),
});

/** One row for each session that overlaps another in time. */
export const concurrentSessions = sqliteTable(
  'concurrent_sessions',
  {
    sessionId: text()
      .primaryKey()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    /** Identifies the sessions that this one was compared with. */
    groupKey: text().notNull(),
    /** Null, like `fleetInput`, if none of them sailed near it. */
    fleetId: text().references(() => fleets.id, { onDelete: 'set null' }),
    fleetInput: text({ mode: 'json' }).$type<FleetInput>(),
  },
  (table) => [index('concurrent_sessions_fleet_id').on(table.fleetId)],
);
