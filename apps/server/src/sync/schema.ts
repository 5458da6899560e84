import type { EntityPayload, EntityType, FieldTimes, SyncChunk } from '@luffline/protocol';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
} from 'drizzle-orm/pg-core';

import { createAccountIdColumn } from '../auth/schema';
import { createEpochMsColumn } from '../database/columns';

/** The winning version of each synced entity, and each track chunk. */
export const syncRows = pgTable(
  'sync_rows',
  {
    accountId: createAccountIdColumn(),
    /** `${type}/${id}`. A chunk's id is `${sessionId}/${chunkIndex}`. */
    key: text().notNull(),
    type: text().$type<EntityType | 'trackChunk'>().notNull(),
    /** The key of the row's boat or session. Null for a tombstone and for a top-level entity. */
    parentKey: text(),
    /** The row's position in the account's change feed. */
    revision: bigint({ mode: 'number' }).notNull(),
    updatedAt: createEpochMsColumn().notNull(),
    /** The edit time of each payload field that was last edited before `updatedAt`. */
    fieldTimes: json().$type<FieldTimes>().notNull().default({}),
    /** The device that pushed the row. Empty if none did, or if it no longer holds the chunk. */
    deviceId: text().notNull(),
    restoreCount: integer().notNull(),
    isDeleted: boolean().notNull(),
    /**
     * Null for a tombstone, except that a deleted boat keeps it so that it can be revived.
     * Unlike `jsonb`, `json` stores any string.
     */
    payload: json().$type<EntityPayload | SyncChunk>(),
    /** The size of `payload` as JSON. */
    byteCount: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.key] }),
    uniqueIndex('sync_rows_revision').on(table.accountId, table.revision),
    index('sync_rows_parent_key').on(table.accountId, table.parentKey),
    index('sync_rows_tombstones')
      .on(table.accountId, table.type)
      .where(sql`is_deleted`),
  ],
);

/** The name of each recent write. A backup lacks the names of the writes that followed it. */
export const syncCheckpoints = pgTable(
  'sync_checkpoints',
  {
    accountId: createAccountIdColumn(),
    checkpoint: text().notNull(),
    /** Counts the account's writes. */
    sequence: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.checkpoint] }),
    uniqueIndex('sync_checkpoints_sequence').on(table.accountId, table.sequence),
  ],
);

export type SyncRow = Omit<typeof syncRows.$inferSelect, 'accountId'>;
/** A row before the server gives it a revision. */
export type RowVersion = Omit<SyncRow, 'revision'>;
