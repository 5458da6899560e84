import {
  decodeTrackChunk,
  encodeTrackChunk,
  MAX_CHUNK_POINT_COUNT,
  type TrackPoint,
} from '@luffline/core';
import { eq, getTableColumns } from 'drizzle-orm';

import { trackChunks, trackPoints } from '../schema';
import type { RepositoryContext } from './context';

export interface TrackRepository {
  /** Commits one fix at once and re-runs no screen's query. A repeated `t` is ignored. */
  appendPoint(sessionId: string, trackPoint: TrackPoint): void;
  /** Atomically moves the appended points into chunks, and returns them. */
  sealTrack(sessionId: string): TrackPoint[];
  /** Stores a complete track, such as an imported one, as chunks. */
  insertTrack(sessionId: string, points: TrackPoint[]): void;
  /** The session's points in time order, whether or not its track is sealed. */
  listPoints(sessionId: string): TrackPoint[];
}

export function createTrackRepository({
  database,
  runTransaction,
}: RepositoryContext): TrackRepository {
  const { sessionId: sessionIdColumn, ...pointColumns } = getTableColumns(trackPoints);

  function listAppendedPoints(sessionId: string): TrackPoint[] {
    return database
      .select(pointColumns)
      .from(trackPoints)
      .where(eq(sessionIdColumn, sessionId))
      .orderBy(trackPoints.t)
      .all();
  }

  function insertChunks(sessionId: string, points: TrackPoint[]): void {
    for (let offset = 0; offset < points.length; offset += MAX_CHUNK_POINT_COUNT) {
      const chunkPoints = points.slice(offset, offset + MAX_CHUNK_POINT_COUNT);
      database
        .insert(trackChunks)
        .values({
          sessionId,
          chunkIndex: offset / MAX_CHUNK_POINT_COUNT,
          pointCount: chunkPoints.length,
          columns: encodeTrackChunk(chunkPoints),
        })
        .run();
    }
  }

  return {
    appendPoint(sessionId, trackPoint) {
      database
        .insert(trackPoints)
        .values({ ...trackPoint, sessionId })
        .onConflictDoNothing()
        .run();
    },

    sealTrack(sessionId) {
      const points = listAppendedPoints(sessionId);
      runTransaction(() => {
        database.delete(trackPoints).where(eq(sessionIdColumn, sessionId)).run();
        insertChunks(sessionId, points);
      });
      return points;
    },

    insertTrack: (sessionId, points) => runTransaction(() => insertChunks(sessionId, points)),

    listPoints(sessionId) {
      const chunks = database
        .select({ columns: trackChunks.columns })
        .from(trackChunks)
        .where(eq(trackChunks.sessionId, sessionId))
        .orderBy(trackChunks.chunkIndex)
        .all();
      if (chunks.length === 0) return listAppendedPoints(sessionId);
      return chunks.flatMap(({ columns }) => decodeTrackChunk(columns));
    },
  };
}
