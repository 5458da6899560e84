import { eq } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { EntityType } from '../schema';
import type { RepositoryContext } from './context';
import { invalidateDependents } from './invalidateAnalyses';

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
  timeColumn: SQLiteColumn;
  entityType: EntityType;
}

export function createSessionRecordRepository<Row extends SessionRecord>(
  { database, runTransaction, changeLog }: RepositoryContext,
  { table, timeColumn, entityType }: SessionRecordOptions,
): SessionRecordRepository<Row> {
  function invalidateSession(record: SessionRecord): void {
    invalidateDependents(
      database,
      { entityType, entityId: record.id },
      record,
      Object.keys(record),
    );
  }

  return {
    listRecords: (sessionId) =>
      database
        .select()
        .from(table)
        .where(eq(table.sessionId, sessionId))
        .orderBy(timeColumn, table.id)
        .all() as Row[],

    saveRecord: (record) =>
      runTransaction(() => {
        database
          .insert(table)
          .values(record)
          .onConflictDoUpdate({ target: table.id, set: record })
          .run();
        changeLog.recordSave(entityType, record.id);
        invalidateSession(record);
      }),

    deleteRecord: (record) =>
      runTransaction(() => {
        changeLog.recordDeletion(entityType, record.id);
        database.delete(table).where(eq(table.id, record.id)).run();
        invalidateSession(record);
      }),
  };
}
