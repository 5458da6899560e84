import { eq } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { sessions, type EntityType } from '../schema';
import type { RepositoryContext } from './context';
import { invalidateAnalyses } from './invalidateAnalyses';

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
  /** Whether a change queues the session for analysis. */
  isAnalysisInput: boolean;
}

export function createSessionRecordRepository<Row extends SessionRecord>(
  { database, runTransaction, changeLog }: RepositoryContext,
  { table, timeColumn, entityType, isAnalysisInput }: SessionRecordOptions,
): SessionRecordRepository<Row> {
  function invalidateSession(sessionId: string): void {
    if (isAnalysisInput) invalidateAnalyses(database, eq(sessions.id, sessionId));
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
        invalidateSession(record.sessionId);
      }),

    deleteRecord: ({ id, sessionId }) =>
      runTransaction(() => {
        changeLog.recordDeletion(entityType, id);
        database.delete(table).where(eq(table.id, id)).run();
        invalidateSession(sessionId);
      }),
  };
}
