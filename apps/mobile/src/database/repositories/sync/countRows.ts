import { and, count, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from '../../openDatabase';

/** Counts the rows of `table` that match every condition. Drizzle's `$count` is asynchronous. */
export function countRows(
  database: Database,
  table: SQLiteTable,
  ...conditions: (SQL | undefined)[]
): number {
  const [{ rowCount }] = database
    .select({ rowCount: count() })
    .from(table)
    .where(and(...conditions))
    .all();
  return rowCount;
}
