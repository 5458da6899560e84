import { integer, pgTable, text } from 'drizzle-orm/pg-core';

import { createEpochMsColumn } from '../database/columns';

/** rate-limiter-flexible requires these column names, in this order. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: createEpochMsColumn(),
});
