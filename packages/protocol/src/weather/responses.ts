import { z } from 'zod';

import { ENTITY_PAYLOAD_SCHEMAS } from '../api/syncPayloads';

// The phone stores each item as a record, so an item follows the rules of a synced record.
const { windRecord, marineRecord } = ENTITY_PAYLOAD_SCHEMAS;

export const windResponseSchema = z.array(
  windRecord.pick({ t: true, twdDeg: true }).extend({ twsKn: z.number().min(0) }),
);
export const marineResponseSchema = z.array(marineRecord.omit({ sessionId: true }));

export type WindResponse = z.infer<typeof windResponseSchema>;
export type MarineResponse = z.infer<typeof marineResponseSchema>;
