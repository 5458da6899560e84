import {
  decodeTrackChunk,
  encodeTrackChunk,
  joinRuns,
  MAX_CHUNK_POINT_COUNT,
  type TrackPoint,
} from '@luffline/core';
import { and, eq, getTableColumns, gte, sql } from 'drizzle-orm';

import { trackChunks, trackPoints } from '../schema';
import type { RepositoryContext } from './context';

export interface TrackRepository {
  /** Commits one fix at once and re-runs no screen's query. A repeated `t` is ignored. */
  appendPoint(sessionId: string, trackPoint: TrackPoint): void;
  /** Atomically moves the appended points into chunks, and returns the whole track. */
  sealTrack(sessionId: string): TrackPoint[];
  /** Stores a complete track, such as an imported one, as chunks. */
  insertTrack(sessionId: string, points: TrackPoint[]): void;
  /** The session's points in time order, whether or not its track is sealed. */
  listPoints(sessionId: string): TrackPoint[];
  /** The points of a recording in progress from `startT` on. Reads no earlier point. */
  listAppendedPoints(sessionId: string, startT?: number): TrackPoint[];
}

export function createTrackRepository({
  database,
  runTransaction,
}: RepositoryContext): TrackRepository {
  const { sessionId: sessionIdColumn, ...pointColumns } = getTableColumns(trackPoints);

  const appendStatement = database
    .insert(trackPoints)
    .values({
      sessionId: sql.placeholder('sessionId'),
      t: sql.placeholder('t'),
      lat: sql.placeholder('lat'),
      lon: sql.placeholder('lon'),
      sogKn: sql.placeholder('sogKn'),
      cogDeg: sql.placeholder('cogDeg'),
      headingDeg: sql.placeholder('headingDeg'),
      heelDeg: sql.placeholder('heelDeg'),
      pitchDeg: sql.placeholder('pitchDeg'),
      accuracyM: sql.placeholder('accuracyM'),
      stwKn: sql.placeholder('stwKn'),
      twdDeg: sql.placeholder('twdDeg'),
      twsKn: sql.placeholder('twsKn'),
      segmentIndex: sql.placeholder('segmentIndex'),
    })
    .onConflictDoNothing()
    .prepare();

  function listAppendedPoints(sessionId: string, startT = 0): TrackPoint[] {
    return database
      .select(pointColumns)
      .from(trackPoints)
      .where(and(eq(sessionIdColumn, sessionId), gte(trackPoints.t, startT)))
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

  function listPoints(sessionId: string): TrackPoint[] {
    const chunkPoints = database
      .select({ columns: trackChunks.columns })
      .from(trackChunks)
      .where(eq(trackChunks.sessionId, sessionId))
      .orderBy(trackChunks.chunkIndex)
      .all()
      .map(({ columns }) => decodeTrackChunk(columns));
    return joinRuns([...chunkPoints, listAppendedPoints(sessionId)]);
  }

  return {
    listPoints,
    listAppendedPoints,
    appendPoint: (sessionId, trackPoint) => void appendStatement.run({ ...trackPoint, sessionId }),
    insertTrack: (sessionId, points) => runTransaction(() => insertChunks(sessionId, points)),

    sealTrack: (sessionId) =>
      runTransaction(() => {
        // Existing chunks are rewritten, so that sealing a second time loses nothing.
        const points = listPoints(sessionId);
        database.delete(trackPoints).where(eq(sessionIdColumn, sessionId)).run();
        database.delete(trackChunks).where(eq(trackChunks.sessionId, sessionId)).run();
        insertChunks(sessionId, points);
        return points;
      }),
  };
}
