import { getParentKey, type SyncChange } from '@luffline/protocol';
import { and, eq, isNull } from 'drizzle-orm';

import {
  createInitialVersion,
  ENTITY_TABLES,
  findEntityRow,
  findVersion,
  requeueSessionContent,
  saveVersion,
  type EntityFields,
  type EntityKey,
} from '../../entities';
import type { Database } from '../../openDatabase';
import { sessions } from '../../schema';
import { invalidateDependents } from '../invalidateAnalyses';
import { countRows } from './countRows';

interface DownloadContext {
  accountId: string;
  nowMs: number;
}

function applyPayload(
  database: Database,
  key: EntityKey,
  payload: EntityFields,
  { accountId, nowMs }: DownloadContext,
): void {
  const table = ENTITY_TABLES[key.entityType];
  const isSession = key.entityType === 'session';
  const fields: EntityFields = isSession ? { ...payload, deletedAt: null } : payload;
  const row = findEntityRow(database, key);
  const changedFields = Object.keys(fields).filter(
    (field) => JSON.stringify(fields[field]) !== JSON.stringify(row?.[field]),
  );
  if (changedFields.length === 0) return;

  if (row) {
    database.update(table).set(fields).where(eq(table.id, key.entityId)).run();
  } else {
    const ownerFields = 'accountId' in table ? { accountId } : {};
    // Analyses of a removed copy of the session may still be cached under its `inputRevision`.
    const stateFields = isSession
      ? { state: 'downloading', synced: true, inputRevision: nowMs }
      : {};
    database
      .insert(table)
      .values({ ...fields, ...ownerFields, ...stateFields, id: key.entityId })
      .run();
  }
  invalidateDependents(database, key, fields, changedFields);
}

function applyTombstone(database: Database, key: EntityKey, nowMs: number): void {
  const { entityType, entityId } = key;
  const row = findEntityRow(database, key);
  if (!row) return;

  // A partial track could not be restored, so only a whole one moves to Recently deleted.
  if (entityType === 'session' && row.state !== 'downloading') {
    database
      .update(sessions)
      .set({ deletedAt: nowMs })
      .where(and(eq(sessions.id, entityId), isNull(sessions.deletedAt)))
      .run();
    return;
  }
  const table = ENTITY_TABLES[entityType];
  database.delete(table).where(eq(table.id, entityId)).run();
  invalidateDependents(database, key, row, Object.keys(row));
}

/** Sessions in Recently deleted count, so that another phone cannot shorten their retention. */
function isBoatInUse(database: Database, boatId: string): boolean {
  return countRows(database, sessions, eq(sessions.boatId, boatId)) > 0;
}

/** Returns whether the entity's row exists and belongs to the account. */
export function isOwnedBy(database: Database, key: EntityKey, accountId: string): boolean {
  return findEntityRow(database, key)?.accountId === accountId;
}

/**
 * Stores the server's version of an entity. Returns false, and stores nothing, when the entity or
 * its parent is not the account's on this phone.
 */
export function applyChange(
  database: Database,
  change: SyncChange,
  { accountId, nowMs }: DownloadContext,
): boolean {
  const { entityType, entityId, updatedAt, restoreCount, payload } = change;
  const localVersion = findVersion(database, change);
  const parentKey = payload && getParentKey(entityType, payload);
  // A tombstone is already satisfied when the account has no such entity on this phone.
  if (localVersion && localVersion.accountId !== accountId) return payload === null;
  if (parentKey && !isOwnedBy(database, parentKey, accountId)) return false;
  // The server sends the newer version again after it has received the local edit.
  if (localVersion?.status === 'pending') return true;
  // The server repeats the tombstone, unless an uploaded session revives the boat.
  if (entityType === 'boat' && !payload && isBoatInUse(database, entityId)) return true;

  if (payload) applyPayload(database, change, payload, { accountId, nowMs });
  else applyTombstone(database, change, nowMs);

  const version = localVersion ?? (payload && createInitialVersion(change, payload, accountId));
  if (version) {
    const isDeleted = payload === null;
    saveVersion(database, { ...version, updatedAt, restoreCount, isDeleted, status: 'synced' });
  }
  if (payload && localVersion && restoreCount > localVersion.restoreCount) {
    requeueSessionContent(database, entityId);
  }
  return true;
}
