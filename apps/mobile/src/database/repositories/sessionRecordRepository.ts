import { eq } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { EntityType } from '../schema';
import type { RepositoryContext } from './context';

interface SessionRecord {
  id: string;
  sessionId: string;
}

/** The synced records of one kind that belong to a session, such as its wind records. */
export interface SessionRecordRepository<Row extends SessionRecord> {
  /** Oldest first. */
  listRecords(sessionId: string): Row[];
  /** Inserts the record, or replaces the one that has its id. */
  saveRecord(record: Row): void;
  deleteRecord(record: SessionRecord): void;
}

interface SessionRecordOptions {
  table: SQLiteTable & { id: SQLiteColumn; sessionId: SQLiteColumn };
  /** The time column first. The id, which is random, breaks any remaining tie. */
  orderColumns: SQLiteColumn[];
  entityType: EntityType;
}

export function createSessionRecordRepository<Row extends SessionRecord>(
  { database, runTransaction, changeLog }: RepositoryContext,
  { table, orderColumns, entityType }: SessionRecordOptions,
): SessionRecordRepository<Row> {
  return {
    listRecords: (sessionId) =>
      database
        .select()
        .from(table)
        .where(eq(table.sessionId, sessionId))
        .orderBy(...orderColumns, table.id)
        .all() as Row[],

    saveRecord: (record) =>
      runTransaction(() => changeLog.saveEntity({ entityType, entityId: record.id }, record)),

    deleteRecord: ({ id }) =>
      runTransaction(() => changeLog.deleteEntity({ entityType, entityId: id })),
  };
}
