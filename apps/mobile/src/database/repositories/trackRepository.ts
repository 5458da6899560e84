import {
  decodeTrackChunk,
  encodeTrack,
  joinRuns,
  type TrackChunk,
  type TrackPoint,
} from '@luffline/core';
import { and, count, eq, getTableColumns, gte, sql } from 'drizzle-orm';

import { reservedSpace, trackChunks, trackPoints } from '../schema';
import type { RepositoryContext } from './context';

export interface TrackRepository {
  /** Leaves at least `byteCount` bytes of free pages in the database, which a full disk cannot take. */
  reserveSpace(byteCount: number): void;
  /** Commits one fix at once and re-runs no screen's query. A repeated `t` is ignored. */
  appendPoint(sessionId: string, trackPoint: TrackPoint): void;
  /** Atomically moves the appended points into chunks, and returns the whole track. */
  sealTrack(sessionId: string): TrackPoint[];
  /** Stores a complete track, such as an imported one. */
  insertChunks(sessionId: string, chunks: TrackChunk[]): void;
  /** Reads each chunk only when the iteration reaches it. */
  listChunks(sessionId: string): Iterable<TrackChunk>;
  countChunks(sessionId: string): number;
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

  function insertChunks(sessionId: string, chunks: TrackChunk[]): void {
    for (const [chunkIndex, columns] of chunks.entries()) {
      const pointCount = columns.t.length;
      database.insert(trackChunks).values({ sessionId, chunkIndex, pointCount, columns }).run();
    }
  }

  function* listChunks(sessionId: string): Generator<TrackChunk> {
    for (let chunkIndex = 0; ; chunkIndex += 1) {
      const row = database
        .select({ columns: trackChunks.columns })
        .from(trackChunks)
        .where(and(eq(trackChunks.sessionId, sessionId), eq(trackChunks.chunkIndex, chunkIndex)))
        .get();
      if (!row) return;
      yield row.columns;
    }
  }

  function listPoints(sessionId: string): TrackPoint[] {
    const chunkPoints = Array.from(listChunks(sessionId), decodeTrackChunk);
    return joinRuns([...chunkPoints, listAppendedPoints(sessionId)]);
  }

  return {
    listPoints,
    listAppendedPoints,

    // SQLite reuses the pages of a deleted row, and shrinks neither its file nor its open log.
    reserveSpace(byteCount) {
      database
        .insert(reservedSpace)
        .values({ padding: sql`zeroblob(${byteCount})` })
        .run();
      database.delete(reservedSpace).run();
    },

    appendPoint: (sessionId, trackPoint) => void appendStatement.run({ ...trackPoint, sessionId }),
    listChunks,
    insertChunks: (sessionId, chunks) => runTransaction(() => insertChunks(sessionId, chunks)),

    countChunks: (sessionId) =>
      database
        .select({ chunkCount: count() })
        .from(trackChunks)
        .where(eq(trackChunks.sessionId, sessionId))
        .all()[0].chunkCount,

    sealTrack: (sessionId) =>
      runTransaction(() => {
        // Existing chunks are rewritten, so that sealing a second time loses nothing.
        const points = listPoints(sessionId);
        database.delete(trackPoints).where(eq(sessionIdColumn, sessionId)).run();
        database.delete(trackChunks).where(eq(trackChunks.sessionId, sessionId)).run();
        insertChunks(sessionId, encodeTrack(points));
        return points;
      }),
  };
}
