import type { ReceiptRequest } from '@luffline/protocol';

export interface Offer {
  id: string;
  period: 'month' | 'year';
  /** The price of one period, formatted by the store in the buyer's currency. */
  price: string;
}

/** A subscription as the store reports it. Only the server decides whether it grants Pro. */
export interface StoreSubscription extends ReceiptRequest {
  /** The account that bought it. Absent for a purchase that was made outside the app. */
  accountId?: string;
}

type PurchaseResult =
  | { outcome: 'purchased'; subscription: StoreSubscription }
  /** A `pending` purchase awaits a parent's approval or a deferred payment. */
  | { outcome: 'cancelled' | 'pending' };

/** The App Store or Google Play. A failure is a `CodedError` under `pro.errors`. */
export interface Billing {
  /** Resolves to at least one offer, the recommended one first. */
  getOffers(): Promise<Offer[]>;
  /** Shows the store's payment sheet, and binds the purchase to `accountId`. */
  purchase(offerId: string, accountId: string): Promise<PurchaseResult>;
  /** Like `status`, after refreshing the store's records, which may ask for its password. */
  restore(): Promise<StoreSubscription | null>;
  /** The store user's subscription while it is active or in grace, and otherwise null. */
  status(): Promise<StoreSubscription | null>;
}
