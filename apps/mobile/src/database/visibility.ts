import { isNull, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

/** Matches the rows of `table` that the phone's current user may see. */
export function isVisible(table: { accountId: SQLiteColumn }): SQL {
  return isNull(table.accountId);
}
