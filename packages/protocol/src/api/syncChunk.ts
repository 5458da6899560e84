import { MAX_CHUNK_POINT_COUNT, type TrackChunk } from '@luffline/core';
import { z } from 'zod';

import { idSchema } from './primitives';

type Column = (number | null)[];

/** One predicate for the whole column: a schema for each value would dominate the cost of sync. */
function createColumnSchema(isValidValue: (value: unknown) => boolean): z.ZodType<Column> {
  return z.custom<Column>(
    (column) =>
      Array.isArray(column) &&
      column.length > 0 &&
      column.length <= MAX_CHUNK_POINT_COUNT &&
      column.every(isValidValue),
    `expected 1 to ${MAX_CHUNK_POINT_COUNT} integers`,
  );
}

const requiredColumnSchema = createColumnSchema(Number.isSafeInteger);
const nullableColumnSchema = createColumnSchema(
  (value) => value === null || Number.isSafeInteger(value),
);

/** Allows for the channels of later releases, and bounds the size of a chunk. */
const MAX_COLUMN_COUNT = 32;
const COLUMN_NAME = /^[a-z][A-Za-z0-9]{0,31}$/;

/** Every other column is a channel, so sync preserves one that is unknown to this release. */
const trackChunkSchema: z.ZodType<TrackChunk> = z
  .object({
    t: requiredColumnSchema,
    lat: requiredColumnSchema,
    lon: requiredColumnSchema,
    segmentIndex: requiredColumnSchema,
  })
  .catchall(nullableColumnSchema)
  .refine((chunk) => {
    const names = Object.keys(chunk);
    return names.length <= MAX_COLUMN_COUNT && names.every((name) => COLUMN_NAME.test(name));
  }, `expected at most ${MAX_COLUMN_COUNT} columns with names that match ${COLUMN_NAME}`)
  .refine(
    (chunk) => Object.values(chunk).every((column) => column.length === chunk.t.length),
    'expected columns of equal length',
  );

export const syncChunkSchema = z.object({
  sessionId: idSchema,
  chunkIndex: z.int().min(0),
  columns: trackChunkSchema,
});

export type SyncChunk = z.infer<typeof syncChunkSchema>;
