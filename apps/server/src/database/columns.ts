import { bigint, type PgBigInt53BuilderInitial } from 'drizzle-orm/pg-core';

/** A time in epoch milliseconds, as in the API and on the phone. */
export function createEpochMsColumn(): PgBigInt53BuilderInitial<''> {
  return bigint({ mode: 'number' });
}
