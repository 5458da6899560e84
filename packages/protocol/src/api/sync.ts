import { z } from 'zod';

import { createListSchema, idSchema, queryIntegerSchema } from './primitives';
import { syncChunkSchema } from './syncChunk';
import { ENTITY_TYPES, getTransferRank } from './syncEntities';
import { ENTITY_PAYLOAD_SCHEMAS, type EntityPayload, type EntityType } from './syncPayloads';

const MAX_PUSH_CHANGE_COUNT = 200;
const MAX_PUSH_CHUNK_COUNT = 6;
/** The size of a push's JSON before compression. */
export const MAX_PUSH_BYTES = 4 * 1024 * 1024;
const MAX_PULL_ROW_COUNT = 500;

const restoreCountSchema = z.int().min(0).max(1_000_000);

export type FieldTimes = Record<string, number>;

/** One version of an entity. */
export type SyncChange = {
  [Type in EntityType]: {
    entityType: Type;
    entityId: string;
    /** When the user made the latest edit, in epoch milliseconds. */
    updatedAt: number;
    /** The edit time of each payload field that was last edited before `updatedAt`. */
    fieldTimes?: FieldTimes;
    /** How often a session has been restored. Ignored for other entity types. */
    restoreCount: number;
    /** Null for a tombstone. */
    payload: EntityPayload<Type> | null;
  };
}[EntityType];

/** Returns the edit time of every field of the payload. */
export function getFieldTimes(version: {
  updatedAt: number;
  fieldTimes?: FieldTimes;
  payload: object | null;
}): FieldTimes {
  const { updatedAt, fieldTimes, payload } = version;
  const fieldNames = Object.keys(payload ?? {});
  return Object.fromEntries(fieldNames.map((name) => [name, fieldTimes?.[name] ?? updatedAt]));
}

const editTimeSchema = z.int().min(0);
/** Passes an object through, so that its unknown keys are never visited. */
const objectSchema = z.custom<Record<string, unknown>>(
  (value) => typeof value === 'object' && value !== null,
  'expected an object',
);

/**
 * A field that the sender omits, because its release predates the field, gets its default value
 * and the edit time 0. It therefore replaces no edit.
 */
export const syncChangeSchema: z.ZodType<SyncChange> = z
  .object({
    entityType: z.enum(ENTITY_TYPES),
    entityId: idSchema,
    updatedAt: editTimeSchema,
    fieldTimes: objectSchema.optional(),
    restoreCount: restoreCountSchema.default(0),
    payload: objectSchema.nullable(),
  })
  .transform(({ fieldTimes: sentTimes, payload: sentPayload, ...version }, context) => {
    function parseValue<Value>(schema: z.ZodType<Value>, value: unknown, ...path: string[]): Value {
      const result = schema.safeParse(value);
      if (result.success) return result.data;
      const [issue] = result.error.issues;
      context.addIssue({ code: 'custom', path: [...path, ...issue.path], message: issue.message });
      return z.NEVER;
    }

    if (sentPayload === null) return { ...version, payload: null };
    const payloadSchema = ENTITY_PAYLOAD_SCHEMAS[version.entityType];
    const payload = parseValue<EntityPayload>(payloadSchema, sentPayload, 'payload');
    const earlierTimes = Object.keys(payload).flatMap((name) => {
      const sentTime = name in sentPayload ? (sentTimes?.[name] ?? version.updatedAt) : 0;
      const timeMs = parseValue(editTimeSchema, sentTime, 'fieldTimes', name);
      return timeMs < version.updatedAt ? [[name, timeMs]] : [];
    });
    const fieldTimes = earlierTimes.length > 0 ? Object.fromEntries(earlierTimes) : undefined;
    return { ...version, fieldTimes, payload } as SyncChange;
  });

/** The latest checkpoint that the client has received. The server rejects one that it has lost. */
const checkpointSchema = idSchema.optional();
const writeCheckpointSchemas = {
  checkpoint: checkpointSchema,
  /** A random name for the account's state after this write. */
  nextCheckpoint: idSchema.optional(),
};

export const pushRequestSchema = z.object({
  ...writeCheckpointSchemas,
  deviceId: idSchema,
  changes: createListSchema(syncChangeSchema, MAX_PUSH_CHANGE_COUNT).default([]),
  chunks: createListSchema(syncChunkSchema, MAX_PUSH_CHUNK_COUNT).default([]),
});

export const pullQuerySchema = z.object({
  checkpoint: checkpointSchema,
  since: queryIntegerSchema.default(0),
  limit: queryIntegerSchema
    .pipe(z.int().min(1).max(MAX_PULL_ROW_COUNT))
    .default(MAX_PULL_ROW_COUNT),
  /** Chunks that this device uploaded are excluded from the response. */
  deviceId: idSchema.optional(),
});

export const pullResponseSchema = z.object({
  changes: z.array(syncChangeSchema),
  chunks: z.array(syncChunkSchema),
  /** The `since` of the next pull. */
  revision: z.int(),
  /** The account's newest revision, for showing progress. */
  latestRevision: z.int(),
  /** The name of the account's latest write. Null before the first. */
  checkpoint: idSchema.nullable(),
  /** The server's clock, in epoch milliseconds, by which a client corrects its edit times. */
  serverTime: z.int(),
  /** The chunks that the server holds for the account. */
  totalChunkCount: z.int(),
  hasMore: z.boolean(),
});

export const deleteSessionQuerySchema = z.object({
  ...writeCheckpointSchemas,
  /** Without it, the session is deleted however often it has been restored. */
  restoreCount: queryIntegerSchema.pipe(restoreCountSchema).optional(),
});

export type PushRequest = z.infer<typeof pushRequestSchema>;
export type DeleteSessionQuery = z.infer<typeof deleteSessionQuerySchema>;
export type PullQuery = z.infer<typeof pullQuerySchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;

/** Returns `changes` in the order that satisfies foreign keys. */
export function sortChangesByDependency(changes: SyncChange[]): SyncChange[] {
  const getRank = ({ entityType, payload }: SyncChange): number =>
    getTransferRank(entityType, payload === null);
  return [...changes].sort((first, second) => getRank(first) - getRank(second));
}
