import { z } from 'zod';

import { createListSchema, idSchema, queryIntegerSchema } from './primitives';
import { syncChunkSchema } from './syncChunk';
import { getTransferRank } from './syncEntities';
import { ENTITY_PAYLOAD_SCHEMAS, type EntityPayload, type EntityType } from './syncPayloads';

const MAX_PUSH_CHANGE_COUNT = 200;
const MAX_PUSH_CHUNK_COUNT = 6;
/** The size of a push's JSON before compression. */
export const MAX_PUSH_BYTES = 4 * 1024 * 1024;
const MAX_PULL_ROW_COUNT = 500;

const restoreCountSchema = z.int().min(0).max(1_000_000);

/** One version of an entity. */
export type SyncChange = {
  [Type in EntityType]: {
    entityType: Type;
    entityId: string;
    /** When the user made the edit, in epoch milliseconds. */
    updatedAt: number;
    /** How often a session has been restored. Ignored for other entity types. */
    restoreCount: number;
    /** Null for a tombstone. */
    payload: EntityPayload<Type> | null;
  };
}[EntityType];

const [firstChangeSchema, ...otherChangeSchemas] = Object.entries(ENTITY_PAYLOAD_SCHEMAS).map(
  ([entityType, payloadSchema]) =>
    z.object({
      entityType: z.literal(entityType),
      entityId: idSchema,
      updatedAt: z.int().min(0),
      restoreCount: restoreCountSchema.default(0),
      payload: payloadSchema.nullable(),
    }),
);

// `Object.entries` loses the pairing of type and payload, which the assertion restores.
export const syncChangeSchema = z.discriminatedUnion('entityType', [
  firstChangeSchema,
  ...otherChangeSchemas,
]) as z.ZodType<SyncChange>;

export const pushRequestSchema = z.object({
  deviceId: idSchema,
  changes: createListSchema(syncChangeSchema, MAX_PUSH_CHANGE_COUNT).default([]),
  chunks: createListSchema(syncChunkSchema, MAX_PUSH_CHUNK_COUNT).default([]),
});

export const pullQuerySchema = z.object({
  since: queryIntegerSchema.default(0),
  limit: queryIntegerSchema
    .pipe(z.int().min(1).max(MAX_PULL_ROW_COUNT))
    .default(MAX_PULL_ROW_COUNT),
  /** Chunks that this device uploaded are left out of the response. */
  deviceId: idSchema.optional(),
});

export const pullResponseSchema = z.object({
  changes: z.array(syncChangeSchema),
  chunks: z.array(syncChunkSchema),
  /** The `since` of the next pull. */
  revision: z.int(),
  /** The account's newest revision, for showing progress. */
  latestRevision: z.int(),
  /** The chunks that the server holds for the account, for detecting that it has lost some. */
  totalChunkCount: z.int(),
  hasMore: z.boolean(),
});

export const deleteSessionQuerySchema = z.object({
  /** Without it, the session is deleted however often it has been restored. */
  restoreCount: queryIntegerSchema.pipe(restoreCountSchema).optional(),
});

export type PushRequest = z.infer<typeof pushRequestSchema>;
export type PullQuery = z.infer<typeof pullQuerySchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;

/** Returns `changes` in the order that satisfies foreign keys. */
export function sortChangesByDependency(changes: SyncChange[]): SyncChange[] {
  const getRank = ({ entityType, payload }: SyncChange): number =>
    getTransferRank(entityType, payload === null);
  return [...changes].sort((first, second) => getRank(first) - getRank(second));
}
