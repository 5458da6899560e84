import { and, eq, exists } from 'drizzle-orm';

import type { Database } from '../../openDatabase';
import { chunkUploads, entityVersions, sessions, trackChunks } from '../../schema';

/** Sets `synced` on the account's sessions that the server holds with every local chunk. */
export function markSyncedSessions(database: Database, accountId: string): void {
  const syncedVersion = database
    .select()
    .from(entityVersions)
    .where(
      and(
        eq(entityVersions.entityType, 'session'),
        eq(entityVersions.entityId, sessions.id),
        eq(entityVersions.status, 'synced'),
        eq(entityVersions.isDeleted, false),
      ),
    );
  const hasOnlySyncedChunks = eq(
    database.$count(trackChunks, eq(trackChunks.sessionId, sessions.id)),
    database.$count(
      chunkUploads,
      and(eq(chunkUploads.sessionId, sessions.id), eq(chunkUploads.status, 'synced')),
    ),
  );
  database
    .update(sessions)
    .set({ synced: true })
    .where(
      and(
        eq(sessions.accountId, accountId),
        eq(sessions.synced, false),
        exists(syncedVersion),
        hasOnlySyncedChunks,
      ),
    )
    .run();
}
