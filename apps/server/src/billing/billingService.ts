import { DAY_MS, MINUTE_MS } from '@luffline/core';
import {
  API_ERROR_CODES,
  type Entitlement,
  type ReceiptRequest,
  type StoreName,
} from '@luffline/protocol';
import type { Logger } from 'pino';
import { z } from 'zod';

import { createUnavailableError, HttpError } from '../http/HttpError';
import type { BillingRepository } from './billingRepository';
import { calculateEntitlement, calculateSubscriptionState } from './entitlement';
import {
  InvalidReceiptError,
  type ReceiptVerifier,
  type ReceiptVerifiers,
  type StorePurchase,
} from './receiptVerifier';
import type { Subscription } from './schema';

const STORE_RETRY_DELAY_MS = 5 * MINUTE_MS;
/** A sandbox subscription can be bought any number of times, so Pro does not follow its period. */
const SANDBOX_GRANT_DURATION_MS = DAY_MS;
/** Allows several rounds of App Review on one account. */
const MAX_SANDBOX_GRANT_COUNT = 5;

export interface BillingService {
  /** First revalidates the account's subscriptions that are due. */
  getEntitlement(accountId: string): Promise<Entitlement>;
  /** Validates the receipt of a purchase or restore, and binds it to the account. */
  redeemReceipt(accountId: string, request: ReceiptRequest): Promise<Entitlement>;
}

interface BillingDependencies {
  repository: BillingRepository;
  receiptVerifiers: ReceiptVerifiers;
  logger: Logger;
  hasAccount(accountId: string): Promise<boolean>;
  getTimeMs(): number;
}

function createReceiptInUseError(): HttpError {
  return new HttpError(
    409,
    API_ERROR_CODES.receiptInUse,
    'The purchase belongs to another account',
  );
}

export function createBillingService(dependencies: BillingDependencies): BillingService {
  const { repository, receiptVerifiers, logger, hasAccount, getTimeMs } = dependencies;

  function getVerifier(store: StoreName): ReceiptVerifier {
    const verifier = receiptVerifiers[store];
    if (!verifier) throw createUnavailableError(`Store ${store} is not configured`);
    return verifier;
  }

  async function findBuyerAccountId(purchase: StorePurchase): Promise<string | undefined> {
    const accountId = z.guid().toLowerCase().safeParse(purchase.buyerAccountId).data;
    return accountId && (await hasAccount(accountId)) ? accountId : undefined;
  }

  /**
   * Returns whether `accountId` owns the purchase. The owner is its buyer or, if the buyer is
   * unknown or deleted, the first account to present it.
   */
  async function savePurchase(
    accountId: string,
    store: StoreName,
    purchase: StorePurchase,
  ): Promise<boolean> {
    const buyerAccountId = await findBuyerAccountId(purchase);
    const subscription: Subscription = {
      store,
      purchaseId: purchase.purchaseId,
      accountId: buyerAccountId ?? accountId,
      ...calculateSubscriptionState(purchase, getTimeMs()),
    };
    if (buyerAccountId) await repository.assignSubscription(subscription);
    else if (!(await repository.claimSubscription(subscription))) return false;

    if (purchase.replacedPurchaseId) {
      await repository.markReplaced({ ...subscription, purchaseId: purchase.replacedPurchaseId });
    }
    await purchase.acknowledgePurchase?.().catch((error) => scheduleRetry(subscription, error));
    return subscription.accountId === accountId;
  }

  async function redeemSandboxPurchase(accountId: string, purchase: StorePurchase): Promise<void> {
    const buyerAccountId = await findBuyerAccountId(purchase);
    if (buyerAccountId && buyerAccountId !== accountId) throw createReceiptInUseError();

    const nowMs = getTimeMs();
    const grant = (await repository.listGrants(accountId)).find(
      ({ source }) => source === 'sandbox',
    );
    if (purchase.status === 'expired' || (grant && grant.expiresAt > nowMs)) return;
    if (grant && grant.grantCount >= MAX_SANDBOX_GRANT_COUNT) {
      throw new InvalidReceiptError(
        `The account has used its ${MAX_SANDBOX_GRANT_COUNT} sandbox grants`,
      );
    }
    const expiresAt = nowMs + SANDBOX_GRANT_DURATION_MS;
    await repository.saveGrant({ accountId, source: 'sandbox', expiresAt });
  }

  async function scheduleRetry(subscription: Subscription, error: unknown): Promise<void> {
    logger.warn({ err: error, store: subscription.store }, 'Store request failed; will retry');
    const revalidateAt = getTimeMs() + STORE_RETRY_DELAY_MS;
    await repository.claimSubscription({ ...subscription, revalidateAt });
  }

  async function revalidateSubscription(subscription: Subscription): Promise<void> {
    const { accountId, store, purchaseId, expiresAt } = subscription;
    try {
      const purchase = await getVerifier(store).fetchPurchase(purchaseId);
      if (purchase.isSandbox) throw new InvalidReceiptError('A sandbox purchase does not renew');
      await savePurchase(accountId, store, purchase);
    } catch (error) {
      if (!(error instanceof InvalidReceiptError)) return scheduleRetry(subscription, error);
      const state = calculateSubscriptionState({ status: 'expired', expiresAt }, getTimeMs());
      await repository.claimSubscription({ ...subscription, ...state });
    }
  }

  async function getEntitlement(accountId: string): Promise<Entitlement> {
    let subscriptions = await repository.listSubscriptions(accountId);
    const dueSubscriptions = subscriptions.filter(
      ({ revalidateAt }) => revalidateAt !== null && revalidateAt <= getTimeMs(),
    );
    if (dueSubscriptions.length > 0) {
      await Promise.all(dueSubscriptions.map(revalidateSubscription));
      subscriptions = await repository.listSubscriptions(accountId);
    }
    const grants = await repository.listGrants(accountId);
    return calculateEntitlement(accountId, subscriptions, grants, getTimeMs());
  }

  return {
    getEntitlement,

    async redeemReceipt(accountId, { store, receipt }) {
      const purchase = await getVerifier(store).verifyReceipt(receipt);
      if (purchase.isSandbox) await redeemSandboxPurchase(accountId, purchase);
      else if (!(await savePurchase(accountId, store, purchase))) throw createReceiptInUseError();
      return getEntitlement(accountId);
    },
  };
}
