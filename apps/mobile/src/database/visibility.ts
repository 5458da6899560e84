import { eq, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Database } from './openDatabase';
import { accounts, type Account } from './schema';

export function findSignedInAccount(database: Database): Account | null {
  return database.select().from(accounts).where(eq(accounts.isSignedIn, true)).get() ?? null;
}

/** Matches the rows of `table` that are unowned or belong to the signed-in account. */
export function isVisible(table: { accountId: SQLiteColumn }): SQL {
  const signedInId = sql`(select ${accounts.id} from ${accounts} where ${accounts.isSignedIn})`;
  return sql`(${table.accountId} is null or ${table.accountId} = ${signedInId})`;
}
