import { API_ERROR_CODES, type EntitlementStatus, type StoreName } from '@luffline/protocol';

import { HttpError } from '../http/HttpError';

export const STORE_TIMEOUT_MS = 10_000;

/** The current state of a subscription, according to its store. */
export interface StorePurchase {
  /** Stays the same across renewals. */
  purchaseId: string;
  /** The account id that the app gave the store when it bought the subscription. */
  buyerAccountId: string | null;
  status: EntitlementStatus;
  /** The end of the paid period, or of the grace period. */
  expiresAt: number;
  /** Bought free of charge in Apple's sandbox, as App Review and TestFlight do. */
  isSandbox?: boolean;
  /** The purchase that this one replaced in a plan change. */
  replacedPurchaseId?: string;
  /** Present while the store waits for an acknowledgement, without which it refunds the buyer. */
  acknowledgePurchase?(): Promise<void>;
}

/** Both methods throw an `InvalidReceiptError` for a rejection, and a 503 for an outage. */
export interface ReceiptVerifier {
  verifyReceipt(receipt: string): Promise<StorePurchase>;
  fetchPurchase(purchaseId: string): Promise<StorePurchase>;
}

/** A store that the operator has not configured has no verifier. */
export type ReceiptVerifiers = Partial<Record<StoreName, ReceiptVerifier>>;

export class InvalidReceiptError extends HttpError {
  constructor(message: string) {
    super(422, API_ERROR_CODES.invalidReceipt, message);
  }
}
