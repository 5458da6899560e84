import { getFieldTimes, getParentKey, type SyncChange } from '@luffline/protocol';
import { and, eq, isNull } from 'drizzle-orm';

import {
  createInitialVersion,
  deleteEntityRow,
  findEntityRow,
  findVersion,
  getParentColumns,
  isOwnedBy,
  requeueSessionContent,
  saveEntityRow,
  saveVersion,
  type EntityFields,
  type EntityKey,
} from '../../entities';
import { createDeletionColumns } from '../../latestKnownTime';
import type { Database } from '../../openDatabase';
import { sessions } from '../../schema';
import { countRows } from './countRows';
import { listUnappliedMerges } from './mergeEntities';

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
  if (key.entityType !== 'session') {
    saveEntityRow(database, key, payload, accountId);
    return;
  }
  // Analyses of a removed copy of the session may still be cached under its `inputRevision`.
  const initialState = findEntityRow(database, key)
    ? {}
    : { state: 'downloading', synced: true, inputRevision: nowMs };
  const fields = { ...payload, ...initialState, deletedAt: null, expiredAt: null };
  saveEntityRow(database, key, fields, accountId);
}

function applyTombstone(database: Database, key: EntityKey, nowMs: number): void {
  const { entityType, entityId } = key;
  const row = findEntityRow(database, key);
  if (!row) return;

  // A partial track could not be restored, so only a whole one moves to Recently deleted.
  if (entityType === 'session' && row.state !== 'downloading') {
    database
      .update(sessions)
      .set(createDeletionColumns(database, nowMs))
      .where(and(eq(sessions.id, entityId), isNull(sessions.deletedAt)))
      .run();
    return;
  }
  deleteEntityRow(database, key);
}

/**
 * Sessions in Recently deleted count, so that another phone cannot shorten their retention. A boat
 * that another phone merged is in use until its content has been transferred on this one.
 */
function isBoatInUse(database: Database, boatId: string, accountId: string): boolean {
  return (
    countRows(database, sessions, eq(sessions.boatId, boatId)) > 0 ||
    listUnappliedMerges(database, 'boat', accountId).some(({ removedId }) => removedId === boatId)
  );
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
  if (entityType === 'boat' && !payload && isBoatInUse(database, entityId, accountId)) return true;

  if (payload) applyPayload(database, change, payload, { accountId, nowMs });
  else applyTombstone(database, change, nowMs);

  const version = localVersion ?? (payload && createInitialVersion(change, accountId));
  if (version) {
    saveVersion(database, {
      ...version,
      ...(payload && { ...getParentColumns(change, payload), fieldTimes: getFieldTimes(change) }),
      updatedAt,
      restoreCount,
      isDeleted: payload === null,
      status: 'synced',
    });
  }
  if (payload && localVersion && restoreCount > localVersion.restoreCount) {
    requeueSessionContent(database, entityId);
  }
  return true;
}
