import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { sessionRecordColumns } from './sessions';

export const timerSequences = sqliteTable('timer_sequences', {
  id: text().primaryKey(),
  /** Null while no account owns the sequence. */
  accountId: text(),
  name: text().notNull(),
  marksMin: text({ mode: 'json' }).$type<number[]>().notNull(),
  voice: integer({ mode: 'boolean' }).notNull(),
  horn: integer({ mode: 'boolean' }).notNull(),
});

/** Both ends as pinged at time `t`. Bias and favoured end depend on the wind, so they are derived. */
export const startLines = sqliteTable(
  'start_lines',
  {
    ...sessionRecordColumns,
    t: integer().notNull(),
    pinLat: real().notNull(),
    pinLon: real().notNull(),
    boatEndLat: real().notNull(),
    boatEndLon: real().notNull(),
    isDownwindStart: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [index('start_lines_session_id').on(table.sessionId)],
);

export const races = sqliteTable(
  'races',
  {
    ...sessionRecordColumns,
    gunT: integer().notNull(),
    /** Null unless the sailor set it. The finish is then derived from the track. */
    finishT: integer(),
    /** When the countdown began. Null for a race that was added afterwards. */
    sequenceStartT: integer(),
    /** The line as it was at the gun. */
    startLineId: text(),
  },
  (table) => [index('races_session_id').on(table.sessionId)],
);

export type TimerSequence = Omit<typeof timerSequences.$inferSelect, 'accountId'>;
export type StoredStartLine = typeof startLines.$inferSelect;
export type Race = typeof races.$inferSelect;
