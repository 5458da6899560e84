import { DAY_MS } from '@luffline/core';
import { z } from 'zod';

import { epochMsSchema, latSchema, lonSchema, queryIntegerSchema } from './primitives';
import { ENTITY_PAYLOAD_SCHEMAS } from './syncPayloads';

const MAX_MARINE_RANGE_DAYS = 7;
const MAX_MARINE_RANGE_MS = MAX_MARINE_RANGE_DAYS * DAY_MS;

const queryDecimalSchema = z
  .string()
  .regex(/^-?\d+(\.\d+)?$/, 'expected decimal degrees')
  .transform(Number);

const isoTimeSchema = z
  .string()
  // A query string decodes the unescaped plus sign of an offset as a space.
  .overwrite((text) => text.replace(' ', '+'))
  .pipe(z.iso.datetime({ offset: true }).or(z.iso.datetime({ offset: true, precision: -1 })))
  .transform(Date.parse);

const queryTimeSchema = z
  .union([queryIntegerSchema, isoTimeSchema], {
    error: 'expected epoch milliseconds, or an ISO 8601 time with Z or an offset',
  })
  .pipe(epochMsSchema);

const positionQuerySchema = z.object({
  lat: queryDecimalSchema.pipe(latSchema),
  lon: queryDecimalSchema.pipe(lonSchema),
});

export const windQuerySchema = positionQuerySchema.extend({ t: queryTimeSchema });

export const marineQuerySchema = positionQuerySchema
  .extend({ from: queryTimeSchema, to: queryTimeSchema })
  .refine(({ from, to }) => to >= from && to - from <= MAX_MARINE_RANGE_MS, {
    path: ['to'],
    error: `expected a time 0 to ${MAX_MARINE_RANGE_DAYS} days after from`,
  });

export type WindQuery = z.infer<typeof windQuerySchema>;
export type MarineQuery = z.infer<typeof marineQuerySchema>;

// The phone stores each item as a record, so an item follows the rules of a synced record.
const { windRecord, marineRecord } = ENTITY_PAYLOAD_SCHEMAS;

export const windResponseSchema = z.array(
  windRecord.pick({ t: true, twdDeg: true }).extend({ twsKn: z.number().min(0) }),
);
export const marineResponseSchema = z.array(marineRecord.omit({ sessionId: true }));

export type WindResponse = z.infer<typeof windResponseSchema>;
export type MarineResponse = z.infer<typeof marineResponseSchema>;
