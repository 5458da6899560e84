import { DAY_MS } from '@luffline/core';
import { z } from 'zod';

import { epochMsSchema, latSchema, lonSchema, queryIntegerSchema } from '../api/primitives';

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
