import { z } from 'zod';

/** The last millisecond of 2099. */
export const MAX_TRACK_T = Date.UTC(2100, 0) - 1;
const MAX_LIST_LENGTH = 10_000;

const timeSchema = z.number().min(0).max(MAX_TRACK_T);
const timeRangeSchema = z.object({ startT: timeSchema, endT: timeSchema });
const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
const startLineSchema = z.object({
  pin: positionSchema,
  boatEnd: positionSchema,
  isDownwindStart: z.boolean(),
});

function createListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z.array(itemSchema).max(MAX_LIST_LENGTH).default([]);
}

/**
 * What a session holds besides its track. Both export formats embed it as JSON, so a field that is
 * added here is exported in both. Each field needs a default, for the exports of earlier releases.
 */
export const sessionDetailsSchema = z.object({
  name: z.string().nullable().default(null),
  headingSource: z.enum(['course', 'compass']).default('course'),
  isWindExact: z.boolean().default(false),
  boat: z
    .object({
      name: z.string(),
      className: z.string().nullable(),
      hullType: z.enum(['keelboat', 'dinghy']),
    })
    .nullable()
    .default(null),
  notes: z
    .object({ result: z.string(), notes: z.string(), rigSettings: z.string() })
    .default({ result: '', notes: '', rigSettings: '' }),
  windRecords: createListSchema(
    z.object({
      t: timeSchema,
      twdDeg: z.number().min(0).lt(360),
      twsKn: z.number().min(0).nullable(),
      source: z.enum(['manual', 'observed', 'marine']),
    }),
  ),
  marineRecords: createListSchema(
    z.object({
      t: timeSchema,
      waveHeightM: z.number().min(0).nullable(),
      currentSpeedKn: z.number().min(0).nullable(),
      currentDirDeg: z.number().min(0).max(360).nullable(),
      source: z.string().max(500),
    }),
  ),
  races: createListSchema(
    z.object({
      gunT: timeSchema,
      finishT: timeSchema.nullable(),
      sequenceStartT: timeSchema.nullable(),
      line: startLineSchema.nullable(),
    }),
  ),
  startLines: createListSchema(startLineSchema.extend({ t: timeSchema })),
  dismissedRaces: createListSchema(timeRangeSchema),
  markCorrections: createListSchema(
    z.object({
      kind: z.enum(['added', 'moved', 'removed']),
      t: timeSchema,
      positions: z.array(positionSchema).max(2),
    }),
  ),
  periodCorrections: createListSchema(timeRangeSchema.extend({ isSailing: z.boolean() })),
});

export type SessionDetails = z.infer<typeof sessionDetailsSchema>;
