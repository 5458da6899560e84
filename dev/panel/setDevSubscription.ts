import { entitlementSchema, type EntitlementStatus } from '@luffline/protocol';

import type { DevEnvironment } from '../entry/launchDevEnvironment';

const DEV_PASSWORD = 'sail-fast';

/** Creates an account, so that this phone's sessions do not sync to the shared test logins. */
async function signInToDevAccount({ services, standIns }: DevEnvironment): Promise<void> {
  const { api, auth, credentials } = services.account;
  const { account } = credentials.store.getState();
  const accountId = account?.id ?? standIns.ids.createId();
  const email = account?.email ?? `sailor-${accountId.slice(0, 6)}@luffline.test`;
  const login = { email, password: DEV_PASSWORD };
  await api.sendRequest({ method: 'POST', path: '/dev/accounts', body: { ...login, accountId } });
  await auth.signIn(login);
}

/** Gives the signed-in account, or a new one, a subscription with `status` on the dev server. */
export async function setDevSubscription(
  environment: DevEnvironment,
  status: EntitlementStatus,
): Promise<void> {
  const { credentials, entitlement } = environment.services.account;
  if (!credentials.store.getState().isAuthenticated) await signInToDevAccount(environment);

  const subscription = await environment.standIns.billing.setSubscription(
    credentials.getAccountId(),
    status,
  );
  const response = await credentials.createAccountApi().sendRequest({
    method: 'POST',
    path: '/me/receipts',
    body: subscription,
    responseSchema: entitlementSchema,
  });
  entitlement.saveEntitlement(response);
}
