import {
  APIException,
  Environment,
  Status,
  VerificationException,
  VerificationStatus,
  type AppStoreServerAPIClient,
  type SignedDataVerifier,
} from '@apple/app-store-server-library';

import { createUnavailableError, HttpError } from '../http/HttpError';
import { waitWithTimeout } from '../waitWithTimeout';
import {
  InvalidReceiptError,
  STORE_TIMEOUT_MS,
  type ReceiptVerifier,
  type StorePurchase,
} from './receiptVerifier';

interface AppStoreEnvironment {
  /** Apple's library skips signature checks in its other environments. */
  name: Environment.PRODUCTION | Environment.SANDBOX;
  apiClient: AppStoreServerAPIClient;
  dataVerifier: SignedDataVerifier;
}

function convertStoreError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof VerificationException) {
    const message = `App Store signature check failed: ${VerificationStatus[error.status]}`;
    return error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
      ? createUnavailableError(message)
      : new InvalidReceiptError(message);
  }
  if (error instanceof APIException) {
    const message = `The App Store returned status ${error.httpStatusCode}`;
    return error.httpStatusCode === 400 || error.httpStatusCode === 404
      ? new InvalidReceiptError(message)
      : createUnavailableError(message);
  }
  return createUnavailableError('The App Store is unreachable', error);
}

/** Apple's client has no timeout option. */
async function awaitStoreResult(result: Promise<StorePurchase>): Promise<StorePurchase> {
  try {
    return await waitWithTimeout(result, STORE_TIMEOUT_MS);
  } catch (error) {
    throw convertStoreError(error);
  }
}

async function fetchSubscription(
  { name, apiClient, dataVerifier }: AppStoreEnvironment,
  originalTransactionId: string,
): Promise<StorePurchase> {
  const { data: groups = [] } = await apiClient.getAllSubscriptionStatuses(originalTransactionId);
  const item = groups
    .flatMap((group) => group.lastTransactions ?? [])
    .find((candidate) => candidate.originalTransactionId === originalTransactionId);
  if (!item?.signedTransactionInfo || !item.signedRenewalInfo) {
    throw new InvalidReceiptError('The transaction is not a subscription');
  }

  const transaction = await dataVerifier.verifyAndDecodeTransaction(item.signedTransactionInfo);
  const purchase: StorePurchase = {
    purchaseId: `${name}:${originalTransactionId}`,
    buyerAccountId: transaction.appAccountToken ?? null,
    status: item.status === Status.ACTIVE ? 'active' : 'expired',
    expiresAt: transaction.expiresDate ?? 0,
    isSandbox: name === Environment.SANDBOX,
  };
  if (item.status !== Status.BILLING_GRACE_PERIOD) return purchase;

  const renewal = await dataVerifier.verifyAndDecodeRenewalInfo(item.signedRenewalInfo);
  return { ...purchase, status: 'grace', expiresAt: renewal.gracePeriodExpiresDate ?? 0 };
}

/** Accepts transactions from `environments` only. */
export function createAppStoreVerifier(environments: AppStoreEnvironment[]): ReceiptVerifier {
  async function verifyTransaction(signedTransaction: string): Promise<StorePurchase> {
    for (const environment of environments) {
      try {
        const { originalTransactionId = '' } =
          await environment.dataVerifier.verifyAndDecodeTransaction(signedTransaction);
        return await fetchSubscription(environment, originalTransactionId);
      } catch (error) {
        const isFromOtherEnvironment =
          error instanceof VerificationException &&
          error.status === VerificationStatus.INVALID_ENVIRONMENT;
        if (!isFromOtherEnvironment) throw error;
      }
    }
    throw new InvalidReceiptError("The transaction's App Store environment is not accepted");
  }

  return {
    verifyReceipt: (receipt) => awaitStoreResult(verifyTransaction(receipt)),

    async fetchPurchase(purchaseId) {
      const [name, originalTransactionId] = purchaseId.split(':');
      const environment = environments.find((candidate) => candidate.name === name);
      if (!environment) throw new InvalidReceiptError(`Environment ${name} is not accepted`);
      return awaitStoreResult(fetchSubscription(environment, originalTransactionId));
    },
  };
}
