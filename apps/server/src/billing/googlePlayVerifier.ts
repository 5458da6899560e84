import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import type { EntitlementStatus } from '@luffline/protocol';

import { createUnavailableError } from '../http/HttpError';
import {
  InvalidReceiptError,
  STORE_TIMEOUT_MS,
  type ReceiptVerifier,
  type StorePurchase,
} from './receiptVerifier';

/** Any other state grants nothing. A cancelled subscription runs until its expiry. */
const STATUSES_BY_STATE: Partial<Record<string, EntitlementStatus>> = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'grace',
};

/** The token is malformed, unknown, or expired too long ago. */
const REJECTION_STATUSES = [400, 404, 410];
const REQUEST_OPTIONS = { timeout: STORE_TIMEOUT_MS, retry: false };

interface GoogleClientError {
  status?: number;
  code?: string;
  config?: { url?: URL | string };
}

/** Keeps only the status or code, since the client's message can hold the purchase token. */
function throwStoreError({ status, code, config }: GoogleClientError): never {
  // Google's OAuth endpoint also answers 400, for a revoked service account key.
  const isPurchaseRequest = String(config?.url).includes('/purchases/');
  const operation = isPurchaseRequest ? 'request' : 'authentication';
  const message = `Google Play ${operation} failed: ${status ?? code ?? 'no response'}`;
  throw isPurchaseRequest && status && REJECTION_STATUSES.includes(status)
    ? new InvalidReceiptError(message)
    : createUnavailableError(message);
}

export function createGooglePlayVerifier(
  { purchases }: androidpublisher_v3.Androidpublisher,
  packageName: string,
): ReceiptVerifier {
  async function fetchPurchase(token: string): Promise<StorePurchase> {
    const { data } = await purchases.subscriptionsv2
      .get({ packageName, token }, REQUEST_OPTIONS)
      .catch(throwStoreError);
    const lineItems = data.lineItems ?? [];
    const expiryTimes = lineItems.map(({ expiryTime }) =>
      expiryTime ? Date.parse(expiryTime) : 0,
    );
    const status = STATUSES_BY_STATE[data.subscriptionState ?? ''] ?? 'expired';
    const needsAcknowledgement =
      status !== 'expired' && data.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
    // A resubscription in the Play Store names only the buyer of the expired subscription.
    const buyer =
      data.externalAccountIdentifiers ??
      data.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;

    async function acknowledgePurchase(): Promise<void> {
      const subscriptionId = lineItems[0]?.productId ?? undefined;
      await purchases.subscriptions
        .acknowledge({ packageName, subscriptionId, token, requestBody: {} }, REQUEST_OPTIONS)
        .catch(throwStoreError);
    }

    return {
      purchaseId: token,
      buyerAccountId: buyer?.obfuscatedExternalAccountId ?? null,
      status,
      expiresAt: Math.max(0, ...expiryTimes),
      replacedPurchaseId: data.linkedPurchaseToken ?? undefined,
      acknowledgePurchase: needsAcknowledgement ? acknowledgePurchase : undefined,
    };
  }

  // A Play receipt is the purchase token itself.
  return { verifyReceipt: fetchPurchase, fetchPurchase };
}
