import { getParentKey, listEditedFields, type FieldTimes } from '@luffline/protocol';
import { eq } from 'drizzle-orm';

import type { Clock } from '@/ports/clock';

import {
  createInitialVersion,
  deleteEntityRow,
  findEntityRow,
  findVersion,
  getParentColumns,
  requeueSessionContent,
  saveEntityRow,
  saveVersion,
  type EntityFields,
  type EntityKey,
} from './entities';
import { createDeletionColumns } from './latestKnownTime';
import type { Database } from './openDatabase';
import { sessions, type EntityVersion, type Session } from './schema';
import { findSignedInAccount } from './visibility';

interface EditOptions {
  /** Replaces the current time. An edit is always dated after the value that it replaces. */
  editTimeMs: number;
}

/** Dates an edit just after the value that it replaces, so that any user's edit wins. */
export const BACKDATED: EditOptions = { editTimeMs: 0 };

/** Writes synced entities, and queues each edit for sync and analysis. Call it in a transaction. */
export interface ChangeLog {
  /** Inserts the entity, or updates the given `fields`. Only changed fields count as edited. */
  saveEntity(key: EntityKey, fields: object, options?: EditOptions): void;
  /** Removes the entity's row and its children. */
  deleteEntity(key: EntityKey, options?: EditOptions): void;
  /** Moves the session to Recently deleted. */
  deleteSession(sessionId: string, deletedAt: number): void;
  restoreSession(sessionId: string): void;
}

/** Returns the earliest edit time of an entity's fields, or Infinity if it has none. */
export function getCreationTimeMs(fieldTimes: FieldTimes): number {
  return Math.min(...Object.values(fieldTimes).filter((timeMs) => timeMs > 0));
}

/**
 * Returns the earliest time from `editTimeMs` at which new values of `fieldNames` replace their
 * stored ones. A later edit of any other field does not raise it.
 */
function calculateFieldTimeMs(
  { fieldTimes, updatedAt }: EntityVersion,
  fieldNames: string[],
  { editTimeMs }: EditOptions,
): number {
  const storedTimesMs = fieldNames.map((name) => fieldTimes[name] || getCreationTimeMs(fieldTimes));
  return Math.max(editTimeMs, Math.min(Math.max(...storedTimesMs), updatedAt) + 1);
}

export function createChangeLog(database: Database, clock: Clock): ChangeLog {
  /** A new entity has its parent's owner or, without a parent, the signed-in account. */
  function createFirstVersion(key: EntityKey, fields: EntityFields): EntityVersion {
    const parentKey = getParentKey(key.entityType, fields);
    const accountId = parentKey
      ? findVersion(database, parentKey)?.accountId
      : findSignedInAccount(database)?.id;
    const version = { ...createInitialVersion(key, accountId ?? null), isLocal: true };
    // An entity that is saved again after its deletion must win over its own tombstone.
    const tombstone = findVersion(database, key);
    if (!tombstone) return version;
    const { updatedAt, localRevision, restoreCount } = tombstone;
    return { ...version, updatedAt, localRevision, restoreCount: restoreCount + 1 };
  }

  function createNextVersion(current: EntityVersion, options?: EditOptions): EntityVersion {
    const clockOffsetMs = findSignedInAccount(database)?.clockOffsetMs ?? 0;
    const reading = {
      timeMs: clock.getTimeMs() + clockOffsetMs,
      bootTimeMs: clock.getBootTimeMs(),
    };
    const updatedAt = Math.max(options?.editTimeMs ?? reading.timeMs, current.updatedAt + 1);
    return {
      ...current,
      isDeleted: false,
      status: 'pending',
      localRevision: current.localRevision + 1,
      updatedAt,
      clockReadings: { ...current.clockReadings, ...(!options && { [updatedAt]: reading }) },
    };
  }

  function saveTombstone(key: EntityKey, options?: EditOptions): void {
    const current = findVersion(database, key);
    if (current) saveVersion(database, { ...createNextVersion(current, options), isDeleted: true });
  }

  function updateSession(sessionId: string, columns: Partial<Session>): void {
    database.update(sessions).set(columns).where(eq(sessions.id, sessionId)).run();
  }

  return {
    saveEntity(key, fields, options) {
      const storedRow = findEntityRow(database, key);
      const row: EntityFields = { ...storedRow, ...fields };
      const current = (storedRow && findVersion(database, key)) ?? createFirstVersion(key, row);
      const changedFields = saveEntityRow(database, key, { ...fields }, current.accountId);
      const editedFields = listEditedFields(key.entityType, changedFields);
      // A download may just have deleted the session, and its tombstone must stay its version.
      if (editedFields.length === 0 || typeof row.deletedAt === 'number') return;

      const next = createNextVersion(current, options);
      const timeMs = options
        ? calculateFieldTimeMs(current, editedFields, options)
        : next.updatedAt;
      const editTimes = Object.fromEntries(editedFields.map((name) => [name, timeMs]));
      saveVersion(database, {
        ...next,
        ...getParentColumns(key, row),
        fieldTimes: { ...current.fieldTimes, ...editTimes },
      });
    },

    deleteEntity(key, options) {
      saveTombstone(key, options);
      deleteEntityRow(database, key);
    },

    deleteSession(sessionId, deletedAt) {
      updateSession(sessionId, createDeletionColumns(database, deletedAt));
      saveTombstone({ entityType: 'session', entityId: sessionId });
    },

    restoreSession(sessionId) {
      const key = { entityType: 'session', entityId: sessionId } as const;
      const current = findEntityRow(database, key) && findVersion(database, key);
      if (!current) return;
      updateSession(sessionId, { deletedAt: null, expiredAt: null });
      const restoreCount = current.restoreCount + 1;
      saveVersion(database, { ...createNextVersion(current), restoreCount });
      requeueSessionContent(database, sessionId);
    },
  };
}
