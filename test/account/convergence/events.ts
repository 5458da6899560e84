import { DAY_MS } from '@luffline/core';

import { START_MS } from '@test/server/setUpTestServer';
import type { TestPhone } from '@test/support/launchTestPhone';
import { signIn } from '@test/support/setPro';

import type { RestorableServer } from '../setUpRestorableServer';
import { syncPhones, type TestAccount } from '../syncPhones';

export interface Device {
  /** The running process, which a restart replaces. */
  phone: TestPhone;
  account: TestAccount;
  clockErrorMs: number;
  /** True from a server restore until the device's next attempt to sync. */
  hasMissedRestore: boolean;
}

export interface EventContext {
  server: RestorableServer;
  accounts: TestAccount[];
  devices: Device[];
  device: Device;
  /** Selects among the variants of the event. */
  variantIndex: number;
  faultKind: 'unavailable' | 'lostResponse' | null;
  runUserAction(): void;
}

const CLOCK_ERRORS_MS = [0, 20_000, -31 * DAY_MS, 31 * DAY_MS];

export function setPro(server: RestorableServer, { accountId }: TestAccount, isPro: boolean) {
  const expiresAt = isPro ? START_MS + 365 * DAY_MS : START_MS;
  return server.repositories.billing.saveGrant({ accountId, source: 'operator', expiresAt });
}

/** Calls `onRequest` and injects the step's fault just before the request at `variantIndex`. */
async function syncDevice(context: EventContext, onRequest?: () => void) {
  const { server, device, variantIndex, faultKind } = context;
  let requestCount = 0;
  device.phone.standIns.network.setOnline(true);
  // Sync reports progress just before each request.
  const unsubscribe = device.phone.services.account.sync.store.subscribe(() => {
    requestCount += 1;
    if (requestCount !== variantIndex + 1) return;
    onRequest?.();
    if (faultKind) server.setFault({ kind: faultKind });
  });
  await syncPhones(device.phone);
  unsubscribe();
  server.setFault(null);
  device.hasMissedRestore = false;
}

/** What can follow a user's action. */
export const EVENTS = {
  none: () => undefined,
  sync: (context: EventContext) => syncDevice(context),
  editDuringSync: (context: EventContext) => syncDevice(context, context.runUserAction),
  goOffline: ({ device }: EventContext) => device.phone.standIns.network.setOnline(false),
  backUpServer: ({ server }: EventContext) => server.createBackup(),
  expirePro: ({ server, device }: EventContext) => setPro(server, device.account, false),

  async renewPro({ server, accounts, devices }: EventContext) {
    for (const account of accounts) await setPro(server, account, true);
    for (const { phone } of devices) await phone.services.account.purchases.refreshEntitlement();
  },

  async restart({ device }: EventContext) {
    device.phone = await device.phone.restart();
  },

  changeClock({ device, variantIndex }: EventContext) {
    const clockErrorMs = CLOCK_ERRORS_MS[variantIndex];
    // The process stays offline, so that the next edits precede the correction of its clock.
    device.phone.standIns.network.setOnline(false);
    device.phone.clock.stepBy(clockErrorMs - device.clockErrorMs);
    device.clockErrorMs = clockErrorMs;
  },

  restoreServer({ server, devices }: EventContext) {
    server.restoreBackup();
    for (const device of devices) device.hasMissedRestore = true;
  },

  async switchAccount({ server, accounts, device, variantIndex }: EventContext) {
    const { services, standIns } = device.phone;
    standIns.network.setOnline(true);
    await services.account.purchases.refreshEntitlement();
    const { isEntitled } = services.account.entitlement.store.getState();
    const shouldRemoveSyncedData = isEntitled && variantIndex % 2 === 1;
    try {
      await services.account.auth.signOut({ shouldRemoveSyncedData });
    } catch (error) {
      if (error.code === 'api.errors.resyncRequired') return;
      throw error;
    }
    // Nothing could recover data that only the server held and that its backup lacked.
    if (shouldRemoveSyncedData) server.createBackup();

    // Mostly the first account, so that the devices often share data.
    device.account = accounts[variantIndex === 3 ? 1 : 0];
    await signIn(device.phone, device.account);
  },
};
