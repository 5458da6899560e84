import type { NotNull } from 'drizzle-orm';
import {
  index,
  pgTable,
  primaryKey,
  text,
  uuid,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';

import { createEpochMsColumn } from '../database/columns';

/** An account exists only once a mailed code has confirmed its address. */
export const accounts = pgTable('accounts', {
  id: uuid().primaryKey(),
  email: text().notNull().unique(),
  /** Null for an account that signs in by code only. */
  passwordHash: text(),
  createdAt: createEpochMsColumn().notNull(),
});

/** Distinguishes a deleted account from one that is missing from a restored backup. */
export const deletedAccounts = pgTable('deleted_accounts', { id: uuid().primaryKey() });

/** The owner of a row. Deleting the account deletes the row. */
export function createAccountIdColumn(): NotNull<PgUUIDBuilderInitial<''>> {
  return uuid()
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' });
}

export const accessTokens = pgTable(
  'access_tokens',
  {
    tokenHash: text().primaryKey(),
    accountId: createAccountIdColumn(),
    expiresAt: createEpochMsColumn().notNull(),
  },
  (table) => [
    index('access_tokens_account_id').on(table.accountId),
    index('access_tokens_expires_at').on(table.expiresAt),
  ],
);

/** The client networks from which an account has signed in. */
export const knownNetworks = pgTable(
  'known_networks',
  { accountId: createAccountIdColumn(), networkId: text().notNull() },
  (table) => [primaryKey({ columns: [table.accountId, table.networkId] })],
);

/** The latest code that each client network requested for an address. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    email: text().notNull(),
    networkId: text().notNull().default(''),
    codeHash: text().notNull(),
    /** The password of an unconfirmed registration. */
    pendingPasswordHash: text(),
    expiresAt: createEpochMsColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.email, table.networkId] }),
    index('sign_in_codes_expires_at').on(table.expiresAt),
  ],
);

export type Account = typeof accounts.$inferSelect;
export type AccessToken = typeof accessTokens.$inferSelect;
export type SignInCode = typeof signInCodes.$inferSelect;
