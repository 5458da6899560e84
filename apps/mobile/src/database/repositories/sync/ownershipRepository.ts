import {
  and,
  eq,
  exists,
  isNotNull,
  isNull,
  ne,
  not,
  notExists,
  notInArray,
  or,
  type SQL,
} from 'drizzle-orm';

import { requeueTracks, requeueVersions } from '../../entities';
import { accounts, boats, entityVersions, sessions, timerSequences } from '../../schema';
import { isVisible } from '../../visibility';
import type { RepositoryContext } from '../context';
import { hasTracksOfOneBoat } from './compareTracks';
import { countRows } from './countRows';
import { mergeBoats } from './mergeEntities';
import { findOwnedCopy } from './sessionOwnership';

/** The tables that have their own `accountId`, children first. Other entities belong to these. */
const OWNED_TABLES = { session: sessions, boat: boats, timerSequence: timerSequences };
type OwnedEntityType = keyof typeof OWNED_TABLES;
const OWNED_ENTITY_TYPES = Object.keys(OWNED_TABLES) as OwnedEntityType[];

function isVersionOf(entityType: OwnedEntityType): SQL | undefined {
  const { id } = OWNED_TABLES[entityType];
  return and(eq(entityVersions.entityType, entityType), eq(entityVersions.entityId, id));
}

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
  /** Counts the signed-in account's sessions that another phone recorded or imported. */
  countDownloadedSessions(): number;
  /** Gives all unowned data to the account, and merges each boat that the account also has. */
  adoptUnownedData(accountId: string): void;
  /** Removes the account's data that the server holds whole. This is not a user deletion. */
  removeSyncedData(accountId: string): void;
  /**
   * Removes a deleted account. What was created on this phone becomes unowned, and the rest is
   * removed unless the account's `shouldKeepDownloads` is set.
   */
  releaseAccount(accountId: string): void;
  /** Replaces an account that the server has lost with the one that its owner created again. */
  transferAccount(lostAccountId: string, accountId: string): void;
}

export function createOwnershipRepository(context: RepositoryContext): OwnershipRepository {
  const { database, runTransaction } = context;

  /** Matches an entity when the server lacks its own latest version or that of a child. */
  function hasUnsyncedVersion(entityType: OwnedEntityType): SQL {
    const { id } = OWNED_TABLES[entityType];
    const isRelated = or(
      isVersionOf(entityType),
      eq(entityVersions.sessionId, id),
      eq(entityVersions.boatId, id),
    );
    const isUnsynced = ne(entityVersions.status, 'synced');
    return exists(database.select().from(entityVersions).where(and(isRelated, isUnsynced)));
  }

  function changeOwner(currentOwnerId: string | null, newOwnerId: string | null): void {
    for (const table of [...Object.values(OWNED_TABLES), entityVersions]) {
      const isOwned = currentOwnerId
        ? eq(table.accountId, currentOwnerId)
        : isNull(table.accountId);
      database.update(table).set({ accountId: newOwnerId }).where(isOwned).run();
    }
  }

  /** Removes the account's matching entities, without tombstones. A boat with sessions stays. */
  function removeEntities(
    accountId: string,
    entityType: OwnedEntityType,
    ...conditions: SQL[]
  ): void {
    const table = OWNED_TABLES[entityType];
    const hasNoSessions =
      entityType === 'boat'
        ? notExists(database.select().from(sessions).where(eq(sessions.boatId, boats.id)))
        : undefined;
    database
      .delete(table)
      .where(and(eq(table.accountId, accountId), hasNoSessions, ...conditions))
      .run();
    database
      .delete(entityVersions)
      .where(
        and(
          eq(entityVersions.entityType, entityType),
          eq(entityVersions.isDeleted, false),
          notInArray(entityVersions.entityId, database.select({ id: table.id }).from(table)),
        ),
      )
      .run();
  }

  /** Matches an entity that was not created on this phone, and has no polar that was. */
  function isDownloaded(entityType: OwnedEntityType): SQL {
    const { id } = OWNED_TABLES[entityType];
    const isRelated = or(isVersionOf(entityType), eq(entityVersions.boatId, id));
    const isLocal = eq(entityVersions.isLocal, true);
    return notExists(database.select().from(entityVersions).where(and(isRelated, isLocal)));
  }

  /** Deletes the account's row, and queues all its data for upload by `newOwnerId`. */
  function replaceOwner(accountId: string, newOwnerId: string | null): void {
    // The server no longer has the rest of a partly downloaded track.
    removeEntities(accountId, 'session', eq(sessions.state, 'downloading'));
    requeueVersions(database, eq(entityVersions.accountId, accountId));
    requeueTracks(database, eq(sessions.accountId, accountId));
    changeOwner(accountId, newOwnerId);
    database.delete(accounts).where(eq(accounts.id, accountId)).run();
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
        ne(sessions.state, 'downloading'),
        or(eq(sessions.synced, false), hasUnsyncedVersion('session')),
      ),

    countDownloadedSessions: () =>
      countRows(
        database,
        sessions,
        isVisible(sessions),
        isNotNull(sessions.accountId),
        isNull(sessions.deletedAt),
        ne(sessions.state, 'downloading'),
        isDownloaded('session'),
      ),

    adoptUnownedData: (accountId) =>
      runTransaction(() => {
        // The account never held these entities, so it has nothing to delete.
        database
          .update(entityVersions)
          .set({ status: 'synced' })
          .where(and(isNull(entityVersions.accountId), eq(entityVersions.isDeleted, true)))
          .run();
        const visibleBoats = database.select().from(boats).where(isVisible(boats)).all();
        changeOwner(null, accountId);
        for (const boat of visibleBoats) {
          const ownedCopy = boat.accountId === null && findOwnedCopy(visibleBoats, boat);
          if (!ownedCopy) continue;
          const wasCopiedFromBoat = ownedCopy.createdAt === boat.createdAt;
          if (wasCopiedFromBoat || hasTracksOfOneBoat(database, ownedCopy, boat)) {
            mergeBoats(context, { keptId: ownedCopy.id, removedId: boat.id });
          }
        }
      }),

    removeSyncedData: (accountId) =>
      runTransaction(() => {
        const isOnServer = [eq(sessions.synced, true), isNull(sessions.deletedAt)];
        removeEntities(accountId, 'session', ...isOnServer, not(hasUnsyncedVersion('session')));
        removeEntities(accountId, 'boat', not(hasUnsyncedVersion('boat')));
        removeEntities(accountId, 'timerSequence', not(hasUnsyncedVersion('timerSequence')));
        database
          .update(accounts)
          .set({ cursor: 0, skippedRowCount: 0, lastSyncedAt: null })
          .where(eq(accounts.id, accountId))
          .run();
      }),

    releaseAccount: (accountId) =>
      runTransaction(() => {
        const account = database.select().from(accounts).where(eq(accounts.id, accountId)).get();
        if (!account?.shouldKeepDownloads) {
          for (const entityType of OWNED_ENTITY_TYPES) {
            removeEntities(accountId, entityType, isDownloaded(entityType));
          }
        }
        replaceOwner(accountId, null);
      }),

    transferAccount: (lostAccountId, accountId) =>
      runTransaction(() => replaceOwner(lostAccountId, accountId)),
  };
}
