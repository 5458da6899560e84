import { getParentKey } from '@luffline/protocol';
import { and, eq, gt } from 'drizzle-orm';

import type { Clock } from '@/ports/clock';

import {
  createInitialVersion,
  ENTITY_TABLES,
  findEntityRow,
  findVersion,
  requeueSessionContent,
  saveVersion,
  type EntityFields,
  type EntityKey,
} from './entities';
import type { Database } from './openDatabase';
import { accounts, type EntityType, type EntityVersion } from './schema';

/** Records user edits for sync. Call it inside the transaction that makes the edit. */
export interface ChangeLog {
  /** Call after the row is written. Sets the row's `accountId`, where it has one. */
  recordSave(entityType: EntityType, entityId: string): void;
  /** Call before the row is removed. */
  recordDeletion(entityType: EntityType, entityId: string): void;
  /** Call after the session's `deletedAt` is cleared. */
  recordRestore(sessionId: string): void;
}

export function createChangeLog(database: Database, clock: Clock): ChangeLog {
  /** A new entity has its parent's owner or, without a parent, the signed-in Pro account. */
  function findOwnerId(entityType: EntityType, fields: EntityFields): string | null {
    const parentKey = getParentKey(entityType, fields);
    if (parentKey) return findVersion(database, parentKey)?.accountId ?? null;

    const proAccount = database
      .select({ id: accounts.id })
      .from(accounts)
      .where(and(eq(accounts.isSignedIn, true), gt(accounts.proEndsAt, clock.getTimeMs())))
      .get();
    return proAccount?.id ?? null;
  }

  function getCurrentVersion(key: EntityKey): EntityVersion {
    const storedVersion = findVersion(database, key);
    if (storedVersion) return storedVersion;
    const fields = findEntityRow(database, key) ?? {};
    return createInitialVersion(key, fields, findOwnerId(key.entityType, fields));
  }

  function createNextVersion(key: EntityKey, isDeleted: boolean): EntityVersion {
    const current = getCurrentVersion(key);
    return {
      ...current,
      isDeleted,
      status: 'pending',
      localRevision: current.localRevision + 1,
      // `updatedAt` must exceed the replaced version's, even on a phone whose clock is behind.
      updatedAt: Math.max(clock.getTimeMs(), current.updatedAt + 1),
    };
  }

  return {
    recordSave(entityType, entityId) {
      const version = createNextVersion({ entityType, entityId }, false);
      saveVersion(database, version);
      const table = ENTITY_TABLES[entityType];
      if ('accountId' in table) {
        const { accountId } = version;
        database.update(table).set({ accountId }).where(eq(table.id, entityId)).run();
      }
    },

    recordDeletion(entityType, entityId) {
      saveVersion(database, createNextVersion({ entityType, entityId }, true));
    },

    recordRestore(sessionId) {
      const version = createNextVersion({ entityType: 'session', entityId: sessionId }, false);
      saveVersion(database, { ...version, restoreCount: version.restoreCount + 1 });
      requeueSessionContent(database, sessionId);
    },
  };
}
