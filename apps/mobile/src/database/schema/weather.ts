import type { WindRecordSource } from '@luffline/core';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { sessionRecordColumns } from './sessions';

export const windRecords = sqliteTable(
  'wind_records',
  {
    ...sessionRecordColumns,
    t: integer().notNull(),
    twdDeg: real().notNull(),
    twsKn: real(),
    source: text().$type<WindRecordSource>().notNull(),
    /** The sailor saved this record in place of the session's whole wind log. */
    isReplacement: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [index('wind_records_session_id').on(table.sessionId)],
);

export const marineRecords = sqliteTable(
  'marine_records',
  {
    ...sessionRecordColumns,
    t: integer().notNull(),
    waveHeightM: real(),
    currentSpeedKn: real(),
    currentDirDeg: real(),
    source: text().notNull(),
  },
  (table) => [index('marine_records_session_id').on(table.sessionId)],
);

export interface StoredWindRecord extends Omit<typeof windRecords.$inferSelect, 'isReplacement'> {
  isReplacement?: boolean;
}
export type StoredMarineRecord = typeof marineRecords.$inferSelect;
