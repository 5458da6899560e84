import { z } from 'zod';

import { epochMsSchema, storableTextCheck } from './primitives';

export const entitlementSchema = z.object({
  userId: z.string(),
  tier: z.enum(['free', 'pro']),
  /** An account that never subscribed is `expired`, with a null `expiresAt`. */
  status: z.enum(['active', 'grace', 'expired']),
  expiresAt: epochMsSchema.nullable(),
});

export const receiptRequestSchema = z.object({
  store: z.enum(['appStore', 'googlePlay']),
  /** StoreKit's signed transaction (JWS), or Play Billing's purchase token. */
  receipt: z.string().min(1).max(16_000).check(storableTextCheck),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
export type EntitlementStatus = Entitlement['status'];
export type ReceiptRequest = z.infer<typeof receiptRequestSchema>;
export type StoreName = ReceiptRequest['store'];
