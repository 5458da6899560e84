import { entitlementSchema, idSchema } from '@luffline/protocol';
import { z } from 'zod';

// The fake `Billing` imports this module on a phone, so it uses nothing of Node.

const fakePurchaseSchema = z.object({
  purchaseId: idSchema,
  /** The buyer. Null stands for a purchase that was made outside the app. */
  accountId: idSchema.nullable(),
  status: entitlementSchema.shape.status,
  expiresAt: z.int().min(0),
});

export type FakePurchase = z.infer<typeof fakePurchaseSchema>;

/** Returns a receipt that the dev server accepts for either store. */
export function createFakeReceipt(purchase: FakePurchase): string {
  const { purchaseId, accountId, status, expiresAt } = purchase;
  return [purchaseId, accountId, status, Math.round(expiresAt)].join('/');
}

export function parseFakeReceipt(receipt: string): FakePurchase | undefined {
  const [purchaseId, accountId, status, expiresAt] = receipt.split('/');
  const fields = { purchaseId, accountId: accountId || null, status, expiresAt: Number(expiresAt) };
  return fakePurchaseSchema.safeParse(fields).data;
}
