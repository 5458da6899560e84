import { MINUTE_MS } from '@luffline/core';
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
  getNowMs(): number;
}

export function createBillingService(dependencies: BillingDependencies): BillingService {
  const { repository, receiptVerifiers, logger, hasAccount, getNowMs } = dependencies;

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
      ...calculateSubscriptionState(purchase, getNowMs()),
    };
    if (buyerAccountId) await repository.assignSubscription(subscription);
    else if (!(await repository.claimSubscription(subscription))) return false;

    if (purchase.replacedPurchaseId) {
      await repository.markReplaced({ ...subscription, purchaseId: purchase.replacedPurchaseId });
    }
    await purchase.acknowledgePurchase?.().catch((error) => scheduleRetry(subscription, error));
    return subscription.accountId === accountId;
  }

  async function scheduleRetry(subscription: Subscription, error: unknown): Promise<void> {
    logger.warn({ err: error, store: subscription.store }, 'Store request failed; will retry');
    const revalidateAt = getNowMs() + STORE_RETRY_DELAY_MS;
    await repository.claimSubscription({ ...subscription, revalidateAt });
  }

  async function revalidateSubscription(subscription: Subscription): Promise<void> {
    const { accountId, store, purchaseId, expiresAt } = subscription;
    try {
      await savePurchase(accountId, store, await getVerifier(store).fetchPurchase(purchaseId));
    } catch (error) {
      if (!(error instanceof InvalidReceiptError)) return scheduleRetry(subscription, error);
      const state = calculateSubscriptionState({ status: 'expired', expiresAt }, getNowMs());
      await repository.claimSubscription({ ...subscription, ...state });
    }
  }

  async function getEntitlement(accountId: string): Promise<Entitlement> {
    let subscriptions = await repository.listSubscriptions(accountId);
    const dueSubscriptions = subscriptions.filter(
      ({ revalidateAt }) => revalidateAt !== null && revalidateAt <= getNowMs(),
    );
    if (dueSubscriptions.length > 0) {
      await Promise.all(dueSubscriptions.map(revalidateSubscription));
      subscriptions = await repository.listSubscriptions(accountId);
    }
    return calculateEntitlement(accountId, subscriptions, getNowMs());
  }

  return {
    getEntitlement,

    async redeemReceipt(accountId, { store, receipt }) {
      const purchase = await getVerifier(store).verifyReceipt(receipt);
      if (!(await savePurchase(accountId, store, purchase))) {
        const message = 'The purchase belongs to another account';
        throw new HttpError(409, API_ERROR_CODES.receiptInUse, message);
      }
      return getEntitlement(accountId);
    },
  };
}
