import type { EntitlementStatus, StoreName } from '@luffline/protocol';
import { boolean, index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { createAccountIdColumn } from '../auth/schema';
import { createEpochMsColumn } from '../database/columns';

/** Each purchase as its store last reported it. The primary key binds it to one account. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    store: text().$type<StoreName>().notNull(),
    purchaseId: text().notNull(),
    accountId: createAccountIdColumn(),
    status: text().$type<EntitlementStatus>().notNull(),
    expiresAt: createEpochMsColumn().notNull(),
    /** When to revalidate the purchase with its store. Null means never. */
    revalidateAt: createEpochMsColumn(),
    /** A plan change replaced this purchase, so it grants nothing whatever its `status`. */
    isReplaced: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.purchaseId] }),
    index('subscriptions_account_id').on(table.accountId),
  ],
);

/** Pro without a purchase: the latest grant to an account from each source. */
export const proGrants = pgTable(
  'pro_grants',
  {
    accountId: createAccountIdColumn(),
    source: text().$type<'operator' | 'sandbox'>().notNull(),
    expiresAt: createEpochMsColumn().notNull(),
    /** The number of grants that the account has had from this source. */
    grantCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.source] })],
);

export type ProGrant = typeof proGrants.$inferSelect;
export type Subscription = Omit<typeof subscriptions.$inferSelect, 'isReplaced'>;
