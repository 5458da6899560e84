import { eq, type SQL } from 'drizzle-orm';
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
  /** Like `listRecords` for every session that has any, in one query. */
  getRecordsBySession(): Map<string, Row[]>;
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
  function selectRecords(condition?: SQL): Row[] {
    return database
      .select()
      .from(table)
      .where(condition)
      .orderBy(...orderColumns, table.id)
      .all() as Row[];
  }

  return {
    listRecords: (sessionId) => selectRecords(eq(table.sessionId, sessionId)),

    getRecordsBySession() {
      const recordsBySession = new Map<string, Row[]>();
      for (const record of selectRecords()) {
        const records = recordsBySession.get(record.sessionId) ?? [];
        records.push(record);
        recordsBySession.set(record.sessionId, records);
      }
      return recordsBySession;
    },

    saveRecord: (record) =>
      runTransaction(() => changeLog.saveEntity({ entityType, entityId: record.id }, record)),

    deleteRecord: ({ id }) =>
      runTransaction(() => changeLog.deleteEntity({ entityType, entityId: id })),
  };
}
