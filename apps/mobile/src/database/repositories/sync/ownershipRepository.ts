import {
  and,
  eq,
  exists,
  inArray,
  isNotNull,
  isNull,
  ne,
  not,
  notExists,
  notInArray,
  or,
  type SQL,
} from 'drizzle-orm';

import { ENTITY_TABLES, requeueTracks, requeueVersions } from '../../entities';
import { accounts, boats, entityVersions, sessions, timerSequences } from '../../schema';
import type { RepositoryContext } from '../context';
import { countRows } from './countRows';

/** The entity types that have their own `accountId`. The others belong to one of these. */
const OWNED_ENTITY_TYPES = ['boat', 'session', 'timerSequence'] as const;
type OwnedEntityType = (typeof OWNED_ENTITY_TYPES)[number];

export interface DataCounts {
  sessionCount: number;
  boatCount: number;
  timerSequenceCount: number;
}

export interface OwnershipRepository {
  /** Returns null when there is no unowned data. */
  countUnownedData(): DataCounts | null;
  /** Counts the account's sessions whose track, details or records the server lacks. */
  countUnsyncedSessions(accountId: string): number;
  /** Gives all unowned data to the account, which then uploads it. */
  adoptUnownedData(accountId: string): void;
  /** Removes the account's data that has nothing left to upload. This is not a user deletion. */
  removeSyncedData(accountId: string): void;
  /** Forgets an account that no longer exists on the server, and makes its data unowned. */
  releaseAccount(accountId: string): void;
}

export function createOwnershipRepository({
  database,
  runTransaction,
}: RepositoryContext): OwnershipRepository {
  /** Matches an entity when the server lacks its own latest version or that of a child. */
  function hasUnsyncedVersion(entityType: OwnedEntityType): SQL {
    const { id } = ENTITY_TABLES[entityType];
    const isRelated = or(
      and(eq(entityVersions.entityType, entityType), eq(entityVersions.entityId, id)),
      eq(entityVersions.sessionId, id),
      eq(entityVersions.boatId, id),
    );
    const isUnsynced = ne(entityVersions.status, 'synced');
    return exists(database.select().from(entityVersions).where(and(isRelated, isUnsynced)));
  }

  function changeOwner(currentOwnerId: string | null, newOwnerId: string | null): void {
    for (const table of [boats, sessions, timerSequences, entityVersions]) {
      const isOwned = currentOwnerId
        ? eq(table.accountId, currentOwnerId)
        : isNull(table.accountId);
      database.update(table).set({ accountId: newOwnerId }).where(isOwned).run();
    }
  }

  function deleteSyncedEntities(accountId: string): void {
    const hasNoTrackToUpload = or(eq(sessions.synced, true), isNotNull(sessions.deletedAt));
    const isUnused = notExists(
      database.select().from(sessions).where(eq(sessions.boatId, boats.id)),
    );
    database
      .delete(sessions)
      .where(
        and(
          eq(sessions.accountId, accountId),
          hasNoTrackToUpload,
          not(hasUnsyncedVersion('session')),
        ),
      )
      .run();
    database
      .delete(boats)
      .where(and(eq(boats.accountId, accountId), isUnused, not(hasUnsyncedVersion('boat'))))
      .run();
    database
      .delete(timerSequences)
      .where(and(eq(timerSequences.accountId, accountId), not(hasUnsyncedVersion('timerSequence'))))
      .run();
  }

  function deleteOrphanedVersions(accountId: string, entityType: OwnedEntityType): void {
    const table = ENTITY_TABLES[entityType];
    database
      .delete(entityVersions)
      .where(
        and(
          eq(entityVersions.accountId, accountId),
          eq(entityVersions.status, 'synced'),
          eq(entityVersions.entityType, entityType),
          notInArray(entityVersions.entityId, database.select({ id: table.id }).from(table)),
        ),
      )
      .run();
  }

  function deletePartialDownloads(accountId: string): void {
    const isPartial = and(eq(sessions.accountId, accountId), eq(sessions.state, 'downloading'));
    const sessionIds = database.select({ id: sessions.id }).from(sessions).where(isPartial);
    database.delete(entityVersions).where(inArray(entityVersions.entityId, sessionIds)).run();
    database.delete(sessions).where(isPartial).run();
  }

  return {
    countUnownedData() {
      const counts = {
        sessionCount: countRows(
          database,
          sessions,
          isNull(sessions.accountId),
          isNull(sessions.deletedAt),
        ),
        boatCount: countRows(database, boats, isNull(boats.accountId)),
        timerSequenceCount: countRows(database, timerSequences, isNull(timerSequences.accountId)),
      };
      return Object.values(counts).some((rowCount) => rowCount > 0) ? counts : null;
    },

    countUnsyncedSessions: (accountId) =>
      countRows(
        database,
        sessions,
        eq(sessions.accountId, accountId),
        isNull(sessions.deletedAt),
        or(eq(sessions.synced, false), hasUnsyncedVersion('session')),
      ),

    adoptUnownedData: (accountId) =>
      runTransaction(() => {
        // The account never held these entities, so it has nothing to delete.
        database
          .update(entityVersions)
          .set({ status: 'synced' })
          .where(and(isNull(entityVersions.accountId), eq(entityVersions.isDeleted, true)))
          .run();
        changeOwner(null, accountId);
      }),

    removeSyncedData: (accountId) =>
      runTransaction(() => {
        deleteSyncedEntities(accountId);
        for (const entityType of OWNED_ENTITY_TYPES) deleteOrphanedVersions(accountId, entityType);
        database
          .update(accounts)
          .set({ cursor: 0, skippedRowCount: 0, lastSyncedAt: null })
          .where(eq(accounts.id, accountId))
          .run();
      }),

    releaseAccount: (accountId) =>
      runTransaction(() => {
        // The rest of a partly downloaded track was deleted with the account.
        deletePartialDownloads(accountId);
        requeueVersions(database, eq(entityVersions.accountId, accountId));
        requeueTracks(database, eq(sessions.accountId, accountId));
        changeOwner(accountId, null);
        database.delete(accounts).where(eq(accounts.id, accountId)).run();
      }),
  };
}
