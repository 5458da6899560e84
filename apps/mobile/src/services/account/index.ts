import { createUpgradeStore, type UpgradeStore } from '@/store/upgradeStore';

import type { ServiceContext } from '../context';
import { createApiClient, type ApiClient } from '../api/apiClient';
import { createAuthService, type AuthService } from './authService';
import { loadCredentials, type Credentials } from './credentials';
import { launchEntitlementService, type EntitlementService } from './entitlementService';
import { launchPurchaseService, type PurchaseService } from './purchaseService';
import { launchRequestQueue, type RequestQueue } from '../api/requestQueue';
import { launchSyncService, type SyncService } from './sync/syncService';
import { launchTokenRevoker } from './tokenRevoker';

export interface AccountServices {
  /** Sends no token. Requests that need one go through `queue`. */
  api: ApiClient;
  auth: AuthService;
  credentials: Credentials;
  entitlement: EntitlementService;
  purchases: PurchaseService;
  queue: RequestQueue;
  sync: SyncService;
  upgradeStore: UpgradeStore;
}

export async function launchAccountServices(context: ServiceContext): Promise<AccountServices> {
  const api = createApiClient(context.ports);
  const credentials = await loadCredentials({ ...context, api });
  const entitlement = launchEntitlementService({ ...context, authStore: credentials.store });
  const entitlementStore = entitlement.store;
  const queue = launchRequestQueue({
    ...context,
    api,
    credentials,
    entitlementStore,
    onProRequired: () => void purchases.refreshEntitlement(),
  });
  const purchases = launchPurchaseService({ ...context, credentials, entitlement, queue });
  const sync = launchSyncService({ ...context, credentials, entitlementStore, queue });
  return {
    api,
    auth: createAuthService({
      ...context,
      api,
      credentials,
      purchases,
      revokeToken: launchTokenRevoker(context, queue),
      confirmSyncedData: sync.confirmSyncedData,
    }),
    credentials,
    entitlement,
    purchases,
    queue,
    sync,
    upgradeStore: createUpgradeStore(),
  };
}
