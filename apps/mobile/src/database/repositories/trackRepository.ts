import { decodeTrackChunk, joinRuns, type TrackChunk, type TrackPoint } from '@luffline/core';
import { and, count, eq, getTableColumns, gte, sql, type SQL } from 'drizzle-orm';

import { packColumns } from '../integerColumns';
import { trackChunks, trackPoints, type PackedChunk } from '../schema';
import type { RepositoryContext } from './context';

interface ChunkKey {
  sessionId: string;
  chunkIndex: number;
}

export interface TrackRepository {
  /** Commits one fix immediately and re-runs no screen's query. A repeated `t` is ignored. */
  appendPoint(sessionId: string, trackPoint: TrackPoint): void;
  /** Atomically replaces the appended points, and any stored chunks, with the whole track's `chunks`. */
  finalizeTrack(sessionId: string, chunks: PackedChunk[]): void;
  /** Stores a complete track, such as an imported one. */
  insertChunks(sessionId: string, chunks: TrackChunk[]): void;
  /** Like `insertChunks`, for a caller that has packed a long track in steps. */
  insertPackedChunks(sessionId: string, chunks: PackedChunk[]): void;
  /** Reads each chunk only when the iteration reaches it. */
  listChunks(sessionId: string): Iterable<TrackChunk>;
  findChunk(key: ChunkKey): TrackChunk | undefined;
  countChunks(sessionId: string): number;
  /** The length of `listPoints`, without reading a point. */
  countPoints(sessionId: string): number;
  /** The session's points in time order, whether or not its track is finalized. */
  listPoints(sessionId: string): TrackPoint[];
  /** The points of a recording in progress from `startT` on. Reads no earlier point. */
  listAppendedPoints(sessionId: string, startT?: number): TrackPoint[];
  /** The chunks that are still stored as release 1.0.0's JSON. */
  listJsonChunkKeys(): ChunkKey[];
  /** Stores the same chunk in packed form, if it still exists. It re-runs no screen's query. */
  convertJsonChunk(key: ChunkKey): void;
}

export function packTrackChunk(chunk: TrackChunk): PackedChunk {
  return { pointCount: chunk.t.length, bytes: packColumns(chunk) };
}

function matchChunk({ sessionId, chunkIndex }: ChunkKey): SQL | undefined {
  return and(eq(trackChunks.sessionId, sessionId), eq(trackChunks.chunkIndex, chunkIndex));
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

  function insertPackedChunks(sessionId: string, chunks: PackedChunk[]): void {
    runTransaction(() => {
      for (const [chunkIndex, { pointCount, bytes }] of chunks.entries()) {
        const columns = sql`${bytes}`;
        database.insert(trackChunks).values({ sessionId, chunkIndex, pointCount, columns }).run();
      }
    });
  }

  function insertChunks(sessionId: string, chunks: TrackChunk[]): void {
    insertPackedChunks(sessionId, chunks.map(packTrackChunk));
  }

  function findChunk(key: ChunkKey): TrackChunk | undefined {
    return database
      .select({ columns: trackChunks.columns })
      .from(trackChunks)
      .where(matchChunk(key))
      .get()?.columns;
  }

  function* listChunks(sessionId: string): Generator<TrackChunk> {
    for (let chunkIndex = 0; ; chunkIndex += 1) {
      const chunk = findChunk({ sessionId, chunkIndex });
      if (!chunk) return;
      yield chunk;
    }
  }

  function listPoints(sessionId: string): TrackPoint[] {
    const chunkPoints = Array.from(listChunks(sessionId), decodeTrackChunk);
    return joinRuns([...chunkPoints, listAppendedPoints(sessionId)]);
  }

  return {
    listPoints,
    listAppendedPoints,

    listJsonChunkKeys: () =>
      database
        .select({ sessionId: trackChunks.sessionId, chunkIndex: trackChunks.chunkIndex })
        .from(trackChunks)
        .where(sql`typeof(${trackChunks.columns}) = 'text'`)
        .all(),

    convertJsonChunk(key) {
      const columns = findChunk(key);
      if (columns) database.update(trackChunks).set({ columns }).where(matchChunk(key)).run();
    },

    appendPoint: (sessionId, trackPoint) => void appendStatement.run({ ...trackPoint, sessionId }),
    listChunks,
    findChunk,
    insertChunks,
    insertPackedChunks,

    countChunks: (sessionId) =>
      database
        .select({ chunkCount: count() })
        .from(trackChunks)
        .where(eq(trackChunks.sessionId, sessionId))
        .all()[0].chunkCount,

    countPoints(sessionId) {
      const appendedRows = database
        .select({ pointCount: count() })
        .from(trackPoints)
        .where(eq(sessionIdColumn, sessionId))
        .all();
      const chunkRows = database
        .select({ pointCount: trackChunks.pointCount })
        .from(trackChunks)
        .where(eq(trackChunks.sessionId, sessionId))
        .all();
      return [...appendedRows, ...chunkRows].reduce((sum, row) => sum + row.pointCount, 0);
    },

    finalizeTrack: (sessionId, chunks) =>
      runTransaction(() => {
        database.delete(trackPoints).where(eq(sessionIdColumn, sessionId)).run();
        database.delete(trackChunks).where(eq(trackChunks.sessionId, sessionId)).run();
        insertPackedChunks(sessionId, chunks);
      }),
  };
}
