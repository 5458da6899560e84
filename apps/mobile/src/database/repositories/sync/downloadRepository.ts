import type { PullResponse, SyncChange, SyncChunk } from '@luffline/protocol';
import { and, eq, lt, lte, sql } from 'drizzle-orm';

import { findVersion, isOwnedBy } from '../../entities';
import { accounts, chunkUploads, sessions, trackChunks } from '../../schema';
import type { RepositoryContext } from '../context';
import { invalidateAnalyses } from '../../invalidateAnalyses';
import { applyChange } from './applyChange';
import { countRows } from './countRows';
import { markSyncedSessions } from './markSyncedSessions';

interface DownloadedPage extends Pick<
  PullResponse,
  'changes' | 'chunks' | 'revision' | 'checkpoint'
> {
  /** The rows that were excluded because they failed validation. */
  invalidRowCount: number;
}

export interface DownloadRepository {
  /**
   * Stores a page and advances the cursor, atomically. Returns false, and stores nothing, when the
   * page holds a boat or session whose local edit must be uploaded first.
   */
  applyPage(accountId: string, page: DownloadedPage, nowMs: number): boolean;
  /** Counts the sessions whose whole track has not arrived, usually because the server lacks it. */
  countIncompleteSessions(accountId: string): number;
}

export function createDownloadRepository({
  database,
  runTransaction,
}: RepositoryContext): DownloadRepository {
  function isPendingParent(accountId: string, change: SyncChange): boolean {
    if (change.entityType !== 'boat' && change.entityType !== 'session') return false;
    const version = findVersion(database, change);
    return version?.accountId === accountId && version.status === 'pending';
  }

  function applyChunk(accountId: string, { sessionId, chunkIndex, columns }: SyncChunk): boolean {
    if (!isOwnedBy(database, { entityType: 'session', entityId: sessionId }, accountId)) {
      return false;
    }
    const pointCount = columns.t.length;
    // A phone restored from a backup that was made during a recording has a truncated chunk.
    const { changes: writtenRowCount } = database
      .insert(trackChunks)
      .values({ sessionId, chunkIndex, columns, pointCount })
      .onConflictDoUpdate({
        target: [trackChunks.sessionId, trackChunks.chunkIndex],
        set: { columns: sql`excluded.columns`, pointCount },
        setWhere: lt(trackChunks.pointCount, pointCount),
      })
      .run();
    if (writtenRowCount > 0) invalidateAnalyses(database, eq(sessions.id, sessionId));
    database
      .insert(chunkUploads)
      .values({ sessionId, chunkIndex, status: 'synced' })
      .onConflictDoNothing()
      .run();
    return true;
  }

  function finishCompleteDownloads(): void {
    const storedChunkCount = database.$count(trackChunks, eq(trackChunks.sessionId, sessions.id));
    database
      .update(sessions)
      .set({ state: 'finished' })
      .where(and(eq(sessions.state, 'downloading'), lte(sessions.chunkCount, storedChunkCount)))
      .run();
  }

  return {
    applyPage(accountId, page, nowMs) {
      const { changes, chunks, revision, checkpoint, invalidRowCount } = page;
      if (changes.some((change) => isPendingParent(accountId, change))) return false;

      runTransaction(() => {
        let skippedRowCount = invalidRowCount;
        for (const change of changes) {
          if (!applyChange(database, change, { accountId, nowMs })) skippedRowCount += 1;
        }
        for (const chunk of chunks) {
          if (!applyChunk(accountId, chunk)) skippedRowCount += 1;
        }
        finishCompleteDownloads();
        markSyncedSessions(database, accountId);
        database
          .update(accounts)
          .set({
            cursor: revision,
            checkpoint,
            skippedRowCount: sql`${accounts.skippedRowCount} + ${skippedRowCount}`,
          })
          .where(eq(accounts.id, accountId))
          .run();
      });
      return true;
    },

    countIncompleteSessions: (accountId) =>
      countRows(
        database,
        sessions,
        eq(sessions.accountId, accountId),
        eq(sessions.state, 'downloading'),
      ),
  };
}
