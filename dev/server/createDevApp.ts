import { DAY_MS } from '@luffline/core';
import { createSecretHasher } from '@luffline/server/src/auth/secretHasher';
import { calculateSubscriptionState } from '@luffline/server/src/billing/entitlement';
import { createApp, type AppDependencies } from '@luffline/server/src/createApp';
import { createLogger } from '@luffline/server/src/createLogger';
import type { Repositories } from '@luffline/server/src/database/repositories';
import { handleError } from '@luffline/server/src/http/errorHandlers';
import type { Mailer } from '@luffline/server/src/mail/mailer';
import cors from 'cors';
import express, { type Express } from 'express';

import { createDevRouter } from './devRoutes';
import { createFakeReceiptVerifier, type FakeReceiptVerifier } from './fakeReceiptVerifier';
import { createFaultInjector, type Fault } from './faultInjector';
import { createMemoryRepositories } from './repositories/createMemoryRepositories';
import type { TestLogin } from './testLogins';

const MIN_BCRYPT_COST = 4;
const SEEDED_PRO_DURATION_MS = 365 * DAY_MS;

interface DevApp {
  app: Express;
  repositories: Repositories;
  setFault(fault: Fault | null): void;
  setPurchase: FakeReceiptVerifier['setPurchase'];
  /** Creates a confirmed account unless its address exists, and renews its Pro subscription. */
  seedAccount(login: TestLogin): Promise<void>;
}

const consoleMailer: Mailer = {
  async sendMail({ to, subject, text }) {
    console.log(`\nMail to ${to}: ${subject}\n${text}`);
  },
};

/** The production app on stand-ins, behind CORS (for the browser preview) and a fault switch. */
export function createDevApp(overrides: Partial<AppDependencies> = {}): DevApp {
  const verifier = createFakeReceiptVerifier();
  const dependencies: AppDependencies = {
    repositories: createMemoryRepositories(),
    mailer: consoleMailer,
    hasher: createSecretHasher(MIN_BCRYPT_COST),
    receiptVerifiers: { appStore: verifier, googlePlay: verifier },
    logger: createLogger('silent'),
    trustedProxyCount: 0,
    getTimeMs: () => Date.now(),
    ...overrides,
  };
  const { repositories, hasher, getTimeMs } = dependencies;
  const { injectFault, setFault } = createFaultInjector();

  async function seedAccount({ accountId, email, password, tier }: TestLogin): Promise<void> {
    const account = await repositories.auth.findOrCreateAccount({
      id: accountId,
      email,
      passwordHash: await hasher.hashSecret(password),
      createdAt: getTimeMs(),
    });
    if (tier === 'free') return;

    const expiresAt = getTimeMs() + SEEDED_PRO_DURATION_MS;
    const ids = { accountId: account.id, purchaseId: `seeded-${account.id}` };
    const state = calculateSubscriptionState({ status: 'active', expiresAt }, getTimeMs());
    verifier.setPurchase({ ...ids, status: 'active', expiresAt });
    await repositories.billing.assignSubscription({ ...ids, ...state, store: 'appStore' });
  }

  return {
    app: express().use(
      cors({ exposedHeaders: 'Retry-After' }),
      createDevRouter({ setFault, seedAccount }),
      injectFault,
      createApp(dependencies),
      handleError,
    ),
    repositories,
    setFault,
    setPurchase: verifier.setPurchase,
    seedAccount,
  };
}
