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

const trackChunkSchema: z.ZodType<TrackChunk> = z
  .object({
    t: requiredColumnSchema,
    lat: requiredColumnSchema,
    lon: requiredColumnSchema,
    sogKn: nullableColumnSchema,
    cogDeg: nullableColumnSchema,
    headingDeg: nullableColumnSchema,
    heelDeg: nullableColumnSchema,
    pitchDeg: nullableColumnSchema,
    accuracyM: nullableColumnSchema,
    segmentIndex: requiredColumnSchema,
  })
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
