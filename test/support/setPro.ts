import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@luffline/core';
import type { EntitlementStatus } from '@luffline/protocol';

import type { TestPhone } from './launchTestPhone';
import type { TestServer } from './startTestServer';

export const PRO_DURATION_MS = 365 * DAY_MS;

function saveEntitlement({ services, clock }: TestPhone, status: EntitlementStatus) {
  const { credentials, entitlement } = services.account;
  const isPro = status !== 'expired';
  entitlement.saveEntitlement({
    userId: credentials.getAccountId(),
    tier: isPro ? 'pro' : 'free',
    status,
    expiresAt: clock.getTimeMs() + (isPro ? PRO_DURATION_MS : 0),
  });
}

/** Signs in over HTTP, and waits for the requests that follow, including the first sync. */
export async function signIn({ services }: TestPhone, login: { email: string; password: string }) {
  await services.account.auth.signIn({ email: login.email, password: login.password });
  await services.account.queue.waitUntilIdle();
}

/**
 * Signs in to a new Pro account and returns its login. Pass `server` when the phone was launched
 * with its URL. Without one, the account exists only on the phone.
 */
export async function makePro(phone: TestPhone, server?: TestServer) {
  if (server) {
    const login = await server.createAccount({ tier: 'pro' });
    await signIn(phone, login);
    return login;
  }
  const accountId = randomUUID();
  const login = { accountId, email: `${accountId}@luffline.test`, password: '', token: 'local' };
  await phone.services.account.credentials.saveLogin(login);
  saveEntitlement(phone, 'active');
  return login;
}

/** Ends Pro on the phone, as a refreshed entitlement would. The server is not notified. */
export function makeFree(phone: TestPhone) {
  saveEntitlement(phone, 'expired');
}

export function isPro({ services }: TestPhone) {
  return services.account.entitlement.store.getState().isPro;
}
