import {
  InvalidReceiptError,
  type ReceiptVerifier,
  type StorePurchase,
} from '@luffline/server/src/billing/receiptVerifier';

import { parseFakeReceipt, type FakePurchase } from './fakeReceipt';

export interface FakeReceiptVerifier extends ReceiptVerifier {
  /** Changes what the store reports at the next revalidation, as a renewal or refund does. */
  setPurchase(purchase: FakePurchase): void;
}

/** Accepts the receipts of `createFakeReceipt`, and stores the latest state of each purchase. */
export function createFakeReceiptVerifier(): FakeReceiptVerifier {
  const purchasesById = new Map<string, StorePurchase>();

  function setPurchase({ accountId, ...purchase }: FakePurchase): void {
    purchasesById.set(purchase.purchaseId, { ...purchase, buyerAccountId: accountId });
  }

  async function fetchPurchase(purchaseId: string): Promise<StorePurchase> {
    const purchase = purchasesById.get(purchaseId);
    if (!purchase) throw new InvalidReceiptError(`Unknown purchaseId ${purchaseId}`);
    return purchase;
  }

  return {
    setPurchase,
    fetchPurchase,

    async verifyReceipt(receipt) {
      const purchase = parseFakeReceipt(receipt);
      if (!purchase) throw new InvalidReceiptError('receipt was not made by createFakeReceipt');
      setPurchase(purchase);
      return fetchPurchase(purchase.purchaseId);
    },
  };
}
