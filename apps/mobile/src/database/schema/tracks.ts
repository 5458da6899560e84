import type { TrackChunk } from '@luffline/core';
import { blob, integer, primaryKey, real, sqliteTable } from 'drizzle-orm/sqlite-core';

import { createPackedType } from '../integerColumns';
import { sessionRecordColumns } from './sessions';

/** The points of a recording in progress, one row a fix. Finishing moves them into chunks. */
export const trackPoints = sqliteTable(
  'track_points',
  {
    sessionId: sessionRecordColumns.sessionId,
    t: integer().notNull(),
    lat: real().notNull(),
    lon: real().notNull(),
    sogKn: real(),
    cogDeg: real(),
    headingDeg: real(),
    heelDeg: real(),
    pitchDeg: real(),
    accuracyM: real(),
    stwKn: real(),
    twdDeg: real(),
    twsKn: real(),
    segmentIndex: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.sessionId, table.t] })],
);

/** A chunk in its stored form. */
export interface PackedChunk {
  pointCount: number;
  bytes: Uint8Array;
}

const packedChunk = createPackedType<TrackChunk>('text');

/** The immutable track of a finished session, in the chunks that sync transfers. */
export const trackChunks = sqliteTable(
  'track_chunks',
  {
    sessionId: sessionRecordColumns.sessionId,
    chunkIndex: integer().notNull(),
    pointCount: integer().notNull(),
    columns: packedChunk().notNull(),
  },
  (table) => [primaryKey({ columns: [table.sessionId, table.chunkIndex] })],
);

/** Always empty. A row is written and deleted to enlarge the database file. */
export const reservedSpace = sqliteTable('reserved_space', { padding: blob() });
