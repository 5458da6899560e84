import { decodeTrackChunk } from '@luffline/core';
import { and, eq, gte, isNull, lte } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Database } from '../../openDatabase';
import { sessions, trackChunks, type Boat, type Session } from '../../schema';

function serializeTrack(database: Database, sessionId: string): string {
  const chunks = database
    .select({ columns: trackChunks.columns })
    .from(trackChunks)
    .where(eq(trackChunks.sessionId, sessionId))
    .orderBy(trackChunks.chunkIndex)
    .all();
  return JSON.stringify(chunks.map(({ columns }) => decodeTrackChunk(columns)));
}

/** Returns false while either track is incomplete. */
export function hasSameTrack(database: Database, first: Session, second: Session): boolean {
  return (
    first.state !== 'downloading' &&
    second.state !== 'downloading' &&
    first.startedAt === second.startedAt &&
    serializeTrack(database, first.id) === serializeTrack(database, second.id)
  );
}

/**
 * Returns whether the tracks of two boats with one name show them to be one boat. A boat cannot be
 * in two places, and a rival's name, which may be a file's, is no evidence without a shared track.
 */
export function hasTracksOfOneBoat(database: Database, first: Boat, second: Boat): boolean {
  const other = alias(sessions, 'other');
  const isConcurrent = and(
    lte(other.startedAt, sessions.endedAt),
    gte(other.endedAt, sessions.startedAt),
  );
  const concurrentPairs = database
    .select()
    .from(sessions)
    .innerJoin(other, and(eq(other.boatId, second.id), isNull(other.deletedAt), isConcurrent))
    .where(and(eq(sessions.boatId, first.id), isNull(sessions.deletedAt)))
    .all();
  if (concurrentPairs.length === 0) return !first.isRival;
  return concurrentPairs.some((pair) => hasSameTrack(database, pair.sessions, pair.other));
}
