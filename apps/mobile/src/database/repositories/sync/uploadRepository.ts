import { ENTITY_TYPES, getParentKey, getTransferRank, type SyncChunk } from '@luffline/protocol';
import {
  and,
  desc,
  eq,
  inArray,
  isNotNull,
  isNull,
  notExists,
  notInArray,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';

import {
  findEntityRow,
  findVersion,
  matchVersion,
  requeueTracks,
  requeueVersions,
  type EntityFields,
} from '../../entities';
import {
  chunkUploads,
  entityVersions,
  sessions,
  trackChunks,
  UNFINISHED_STATES,
  type EntityVersion,
  type UploadResult,
} from '../../schema';
import type { RepositoryContext } from '../context';
import { hasClockReadings } from './correctEditTimes';
import { countRows } from './countRows';
import { markSyncedSessions } from './markSyncedSessions';

export interface PendingChange {
  version: EntityVersion;
  /** The entity's row, not yet validated. Null for a tombstone. */
  fields: EntityFields | null;
  hasRejectedParent: boolean;
}

/** Nothing of an unfinished session is pending, and of a deleted one only its tombstone. */
export interface UploadRepository {
  /** Omits a merged session, whose tombstone must follow the records that left it. */
  findPendingSessionDeletion(accountId: string): EntityVersion | null;
  /** In the order in which the server must receive them. */
  listPendingChanges(accountId: string, maxCount: number): PendingChange[];
  /** The newest session first. Upload them after the pending changes. */
  listPendingChunks(accountId: string, maxCount: number): SyncChunk[];
  countPendingRows(accountId: string): number;
  countRejectedRows(accountId: string): number;
  /** Counts the pending changes whose times no pull has yet checked against the server's clock. */
  countUncheckedChanges(accountId: string): number;
  /** Skips a version that was queued again after it was listed. */
  saveChangeResults(accountId: string, versions: EntityVersion[], status: UploadResult): void;
  saveChunkResults(accountId: string, chunks: SyncChunk[], status: UploadResult): void;
  requeueRejectedRows(accountId: string): void;
  requeueAllRows(accountId: string): void;
}

const IS_SESSION_TOMBSTONE = and(
  eq(entityVersions.entityType, 'session'),
  eq(entityVersions.isDeleted, true),
);

const IS_UNMERGED = notInArray(
  entityVersions.entityId,
  sql`(select value from ${sessions}, json_each(${sessions.mergedIds}))`,
);

const RANK_CASES = ENTITY_TYPES.map(
  (entityType) => sql`when ${entityType} then iif(${entityVersions.isDeleted},
    ${getTransferRank(entityType, true)}, ${getTransferRank(entityType, false)})`,
);
const UPLOAD_RANK = sql`case ${entityVersions.entityType} ${sql.join(RANK_CASES, sql` `)} end`;

export function createUploadRepository({
  database,
  runTransaction,
}: RepositoryContext): UploadRepository {
  function isPendingVersion(accountId: string): SQL | undefined {
    const unfinishedOrDeletedIds = database
      .select({ id: sessions.id })
      .from(sessions)
      .where(or(inArray(sessions.state, UNFINISHED_STATES), isNotNull(sessions.deletedAt)));
    const sessionId = sql`coalesce(${entityVersions.sessionId}, ${entityVersions.entityId})`;
    return and(
      eq(entityVersions.accountId, accountId),
      eq(entityVersions.status, 'pending'),
      or(IS_SESSION_TOMBSTONE, notInArray(sessionId, unfinishedOrDeletedIds)),
    );
  }

  function isRejectedVersion(accountId: string): SQL | undefined {
    return and(eq(entityVersions.accountId, accountId), eq(entityVersions.status, 'rejected'));
  }

  function selectUnsyncedSessionIds(accountId: string): SQL {
    const isUnsynced = and(
      eq(sessions.accountId, accountId),
      eq(sessions.synced, false),
      isNull(sessions.deletedAt),
      notInArray(sessions.state, UNFINISHED_STATES),
    );
    return sql`(select ${sessions.id} from ${sessions} where ${isUnsynced})`;
  }

  function isPendingChunk(accountId: string): SQL | undefined {
    const isSameChunk = and(
      eq(chunkUploads.sessionId, trackChunks.sessionId),
      eq(chunkUploads.chunkIndex, trackChunks.chunkIndex),
    );
    const rejectedIds = database
      .select({ id: entityVersions.entityId })
      .from(entityVersions)
      .where(isRejectedVersion(accountId));
    return and(
      inArray(trackChunks.sessionId, selectUnsyncedSessionIds(accountId)),
      notInArray(trackChunks.sessionId, rejectedIds),
      notExists(database.select().from(chunkUploads).where(isSameChunk)),
    );
  }

  function isRejectedChunk(accountId: string): SQL | undefined {
    return and(
      inArray(chunkUploads.sessionId, selectUnsyncedSessionIds(accountId)),
      eq(chunkUploads.status, 'rejected'),
    );
  }

  function readFields(version: EntityVersion): EntityFields {
    const row = findEntityRow(database, version) ?? {};
    if (version.entityType !== 'session' || row.chunkCount !== null) return row;
    const chunkCount = countRows(
      database,
      trackChunks,
      eq(trackChunks.sessionId, version.entityId),
    );
    return { ...row, chunkCount };
  }

  function readChange(version: EntityVersion): PendingChange {
    const fields = version.isDeleted ? null : readFields(version);
    const parentKey = fields && getParentKey(version.entityType, fields);
    const parentVersion = parentKey && findVersion(database, parentKey);
    return { version, fields, hasRejectedParent: parentVersion?.status === 'rejected' };
  }

  return {
    findPendingSessionDeletion: (accountId) =>
      database
        .select()
        .from(entityVersions)
        .where(and(isPendingVersion(accountId), IS_SESSION_TOMBSTONE, IS_UNMERGED))
        .limit(1)
        .get() ?? null,

    listPendingChanges: (accountId, maxCount) =>
      database
        .select()
        .from(entityVersions)
        .where(isPendingVersion(accountId))
        .orderBy(UPLOAD_RANK)
        .limit(maxCount)
        .all()
        .map(readChange),

    listPendingChunks(accountId, maxCount) {
      const { sessionId, chunkIndex, columns } = trackChunks;
      // Sorting the keys alone keeps SQLite from loading every pending chunk.
      const keys = database
        .select({ sessionId, chunkIndex })
        .from(trackChunks)
        .innerJoin(sessions, eq(sessions.id, sessionId))
        .where(isPendingChunk(accountId))
        .orderBy(desc(sessions.startedAt), sessionId, chunkIndex)
        .limit(maxCount);
      return database
        .select({ sessionId, chunkIndex, columns })
        .from(trackChunks)
        .where(inArray(sql`(${sessionId}, ${chunkIndex})`, keys))
        .all();
    },

    countPendingRows: (accountId) =>
      countRows(database, entityVersions, isPendingVersion(accountId)) +
      countRows(database, trackChunks, isPendingChunk(accountId)),

    countRejectedRows: (accountId) =>
      countRows(database, entityVersions, isRejectedVersion(accountId)) +
      countRows(database, chunkUploads, isRejectedChunk(accountId)),

    countUncheckedChanges: (accountId) =>
      countRows(database, entityVersions, hasClockReadings(accountId)),

    saveChangeResults: (accountId, versions, status) =>
      runTransaction(() => {
        for (const version of versions) {
          const isUnchanged = eq(entityVersions.localRevision, version.localRevision);
          database
            .update(entityVersions)
            .set({ status, clockReadings: {} })
            .where(and(matchVersion(version), isUnchanged))
            .run();
        }
        markSyncedSessions(database, accountId);
      }),

    saveChunkResults: (accountId, chunks, status) =>
      runTransaction(() => {
        for (const { sessionId, chunkIndex } of chunks) {
          // A session that changed during the request may have been purged or restored.
          const version = findVersion(database, { entityType: 'session', entityId: sessionId });
          if (version?.status === 'pending') continue;
          database.insert(chunkUploads).values({ sessionId, chunkIndex, status }).run();
        }
        markSyncedSessions(database, accountId);
      }),

    requeueRejectedRows: (accountId) =>
      runTransaction(() => {
        requeueVersions(database, isRejectedVersion(accountId));
        database.delete(chunkUploads).where(isRejectedChunk(accountId)).run();
      }),

    requeueAllRows: (accountId) =>
      runTransaction(() => {
        requeueVersions(database, eq(entityVersions.accountId, accountId));
        requeueTracks(database, eq(sessions.accountId, accountId));
      }),
  };
}
