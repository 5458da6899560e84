import { z } from 'zod';

import {
  boatLengthMSchema,
  bowOffsetMSchema,
  classNameSchema,
  hullTypeSchema,
  instrumentSettingsSchema,
  longNameSchema,
  NOTE_FIELDS,
  shortNameSchema,
  twdDegSchema,
} from '../fields';
import { createListSchema, epochMsSchema, idSchema, latSchema, lonSchema } from './primitives';

// No rule here may be stricter than the app's forms and importers, so that whatever a phone has
// saved can be synced.
const MAX_LIST_LENGTH = 400;
const MAX_MESSAGE_LENGTH = 20_000;
const MAX_SESSION_CHUNK_COUNT = 10_000;

const numberListSchema = createListSchema(z.number(), MAX_LIST_LENGTH);
const magnitudeSchema = z.number().min(0).nullable();
const mergedIdsSchema = createListSchema(idSchema, MAX_LIST_LENGTH).default([]);

/** The synced fields of each entity type. A field added later needs a `.default()`. */
export const ENTITY_PAYLOAD_SCHEMAS = {
  boat: z.object({
    name: shortNameSchema,
    hullType: hullTypeSchema,
    className: classNameSchema.nullable(),
    activePolarId: idSchema.nullable(),
    isRival: z.boolean(),
    lengthM: boatLengthMSchema.nullable().default(null),
    bowOffsetM: bowOffsetMSchema.nullable().default(null),
    instruments: instrumentSettingsSchema.nullable().default(null),
    mergedIds: mergedIdsSchema,
    createdAt: epochMsSchema,
  }),
  polar: z.object({
    boatId: idSchema,
    name: longNameSchema,
    source: z.enum(['manual', 'imported', 'learned']),
    twsBins: numberListSchema,
    twaBins: numberListSchema,
    targets: createListSchema(createListSchema(magnitudeSchema, MAX_LIST_LENGTH), MAX_LIST_LENGTH),
    updatedAt: epochMsSchema,
  }),
  timerSequence: z.object({
    name: shortNameSchema,
    marksMin: numberListSchema,
    voice: z.boolean(),
    horn: z.boolean(),
  }),
  session: z.object({
    boatId: idSchema,
    name: longNameSchema,
    startedAt: epochMsSchema,
    endedAt: epochMsSchema,
    headingSource: z.enum(['course', 'compass']),
    isWindExact: z.boolean().default(false),
    mergedIds: mergedIdsSchema,
    /** The track is complete once chunks 0 to `chunkCount - 1` are present. 0 means no points. */
    chunkCount: z.int().min(0).max(MAX_SESSION_CHUNK_COUNT),
  }),
  windRecord: z.object({
    sessionId: idSchema,
    t: epochMsSchema,
    twdDeg: twdDegSchema,
    twsKn: magnitudeSchema,
    source: z.enum(['manual', 'observed', 'marine']),
    /** The sailor saved this record in place of the session's whole wind log. */
    isReplacement: z.boolean().default(false),
  }),
  marineRecord: z.object({
    sessionId: idSchema,
    t: epochMsSchema,
    waveHeightM: magnitudeSchema,
    currentSpeedKn: magnitudeSchema,
    currentDirDeg: z.number().min(0).max(360).nullable(),
    source: z.string().max(500),
  }),
  startLine: z.object({
    sessionId: idSchema,
    t: epochMsSchema,
    pinLat: latSchema,
    pinLon: lonSchema,
    boatEndLat: latSchema,
    boatEndLon: lonSchema,
    isDownwindStart: z.boolean(),
  }),
  race: z.object({
    sessionId: idSchema,
    gunT: epochMsSchema,
    finishT: epochMsSchema.nullable(),
    sequenceStartT: epochMsSchema.nullable(),
    startLineId: idSchema.nullable(),
  }),
  dismissedRace: z.object({
    sessionId: idSchema,
    startT: epochMsSchema,
    endT: epochMsSchema,
  }),
  markCorrection: z.object({
    sessionId: idSchema,
    kind: z.enum(['added', 'moved', 'removed']),
    t: epochMsSchema,
    positions: createListSchema(z.object({ lat: latSchema, lon: lonSchema }), 2),
  }),
  periodCorrection: z.object({
    sessionId: idSchema,
    startT: epochMsSchema,
    endT: epochMsSchema,
    isSailing: z.boolean(),
  }),
  sessionNote: z.object({
    sessionId: idSchema,
    field: z.enum(NOTE_FIELDS),
    text: z.string().max(MAX_MESSAGE_LENGTH),
    createdAt: epochMsSchema,
  }),
  coachMessage: z.object({
    sessionId: idSchema,
    role: z.enum(['user', 'coach']),
    text: z.string().max(MAX_MESSAGE_LENGTH),
    questionId: idSchema.nullable(),
    answerSource: z.enum(['model', 'findings']).nullable(),
    createdAt: epochMsSchema,
  }),
};

export type EntityType = keyof typeof ENTITY_PAYLOAD_SCHEMAS;
export type EntityPayload<Type extends EntityType = EntityType> = z.infer<
  (typeof ENTITY_PAYLOAD_SCHEMAS)[Type]
>;
