import type { Entitlement, EntityType, ErrorResponse, FieldTimes } from '@luffline/protocol';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { boats } from './boats';
import { sessionRecordColumns, sessions } from './sessions';

export type { EntityType };

/** Every account that has signed in on this phone. Tokens are in the token storage. */
export const accounts = sqliteTable('accounts', {
  id: text().primaryKey(),
  email: text().notNull(),
  /** True for at most one row. */
  isSignedIn: integer({ mode: 'boolean' }).notNull(),
  /** The server's latest response. Null before the first one. */
  entitlement: text({ mode: 'json' }).$type<Entitlement>(),
  /** When Pro ends or ended on this phone. 0 for an account that never had it here. */
  proEndsAt: integer().notNull().default(0),
  /** The server revision up to which changes have been applied. */
  cursor: integer().notNull().default(0),
  /** The name of the latest server write that this phone has made or downloaded. */
  checkpoint: text(),
  /** The server's clock minus this phone's, at `clockMeasuredAt`. */
  clockOffsetMs: integer().notNull().default(0),
  /** The server's time in the latest pull. */
  clockMeasuredAt: integer().notNull().default(0),
  /** Downloaded rows before `cursor` that could not be applied. */
  skippedRowCount: integer().notNull().default(0),
  lastSyncedAt: integer(),
  /** Whether downloaded data stays on this phone when the account is deleted. */
  shouldKeepDownloads: integer({ mode: 'boolean' }).notNull().default(false),
});

/** The phone's clock at an edit. */
export interface ClockReading {
  /** The clock's time plus the account's `clockOffsetMs`. */
  timeMs: number;
  /** 0 for an edit that release 1.1.0 stored. */
  bootTimeMs: number;
}

/** The latest version of each entity, written in the same transaction as the entity. */
export const entityVersions = sqliteTable(
  'entity_versions',
  {
    entityType: text().$type<EntityType>().notNull(),
    entityId: text().notNull(),
    /** Null for unowned data. */
    accountId: text(),
    /** The parent of a session record. */
    sessionId: text().references(() => sessions.id, { onDelete: 'cascade' }),
    /** The parent of a polar. A session has none here, because its tombstone outlives its boat. */
    boatId: text().references(() => boats.id, { onDelete: 'cascade' }),
    updatedAt: integer().notNull(),
    /** The edit time of each payload field. A field without one has never been edited. */
    fieldTimes: text({ mode: 'json' }).$type<FieldTimes>().notNull().default({}),
    /** Maps each edit time since `clockMeasuredAt` to the clock's reading at that edit. */
    clockReadings: text({ mode: 'json' })
      .$type<Record<number, ClockReading>>()
      .notNull()
      .default({}),
    /** True for an entity that was created on this phone, and false for a downloaded one. */
    isLocal: integer({ mode: 'boolean' }).notNull().default(true),
    restoreCount: integer().notNull(),
    isDeleted: integer({ mode: 'boolean' }).notNull(),
    /** A `rejected` version is invalid, and is not sent again until an edit or a manual sync. */
    status: text({ enum: ['pending', 'synced', 'rejected'] }).notNull(),
    /** Increases whenever the version is queued, so that a response acknowledges only what was sent. */
    localRevision: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.entityType, table.entityId] }),
    index('entity_versions_status').on(table.accountId, table.status),
    index('entity_versions_session_id').on(table.sessionId),
    index('entity_versions_boat_id').on(table.boatId),
  ],
);

/** A track chunk without a row here is waiting for upload. */
export const chunkUploads = sqliteTable(
  'chunk_uploads',
  {
    sessionId: sessionRecordColumns.sessionId,
    chunkIndex: integer().notNull(),
    status: text({ enum: ['synced', 'rejected'] }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.sessionId, table.chunkIndex] })],
);

export const queuedRequests = sqliteTable('queued_requests', {
  /** Never reused, so that a replaced request is not mistaken for the one in flight. */
  id: integer().primaryKey({ autoIncrement: true }),
  /** Null for a request that needs no account. */
  accountId: text().references(() => accounts.id, { onDelete: 'cascade' }),
  kind: text().notNull(),
  key: text().notNull(),
  payload: text({ mode: 'json' }),
  status: text({ enum: ['pending', 'failed'] })
    .notNull()
    .default('pending'),
  attemptCount: integer().notNull().default(0),
  /** The failure of the latest attempt. */
  error: text({ mode: 'json' }).$type<ErrorResponse>(),
});

export type Account = typeof accounts.$inferSelect;
export type EntityVersion = typeof entityVersions.$inferSelect;
export type UploadResult = (typeof chunkUploads.$inferSelect)['status'];
export type StoredRequest = typeof queuedRequests.$inferSelect;
