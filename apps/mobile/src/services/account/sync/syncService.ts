import { MINUTE_MS, type CodedError } from '@luffline/core';

import type { CancelTimeout } from '@/ports/clock';
import { createSyncStore, type EntitlementStore, type SyncStore } from '@/store/accountStores';

import type { ServiceContext } from '../../context';
import type { ApiClient } from '../../api/apiClient';
import type { Credentials } from '../credentials';
import type { RequestQueue } from '../../api/requestQueue';
import {
  confirmSyncedData,
  isServerUnchanged,
  requeueFailedRows,
  syncAccount,
  uploadSessionDeletions,
} from './syncAccount';
import type { SyncRun } from './syncRun';

const REQUEST_KEY = 'sync';
/** Batches consecutive edits into one upload. */
const CHANGE_DELAY_MS = 2000;
/** How often an open app looks for changes from other devices. */
const POLL_INTERVAL_MS = 5 * MINUTE_MS;
/** How long a status on screen can lag behind a restore of the server. */
const STATUS_CHECK_INTERVAL_MS = 10_000;

interface SyncRequest {
  shouldRetryFailedRows: boolean;
}

interface SyncStatus {
  lastSyncedAt: number | null;
  /** The failure of the latest attempt. */
  error: CodedError | null;
  unsyncedSessionCount: number;
  /** Other phones' sessions whose whole track has not arrived. */
  incompleteSessionCount: number;
  unownedSessionCount: number;
  /** Rows that the upload rejected or the download skipped. */
  failedRowCount: number;
  /** Whether the latest attempt showed that the server holds every session on this phone. */
  isBackedUp: boolean;
}

export interface SyncService {
  store: SyncStore;
  /** Resolves after one attempt, whose result `getStatus` returns. */
  syncNow(): Promise<void>;
  /**
   * Starts a sync, and then verifies `isBackedUp` against the server every few seconds until the
   * returned function is called. Call it while the status is on screen.
   */
  monitorStatus(): () => void;
  /** Resolves only if the server confirms that it holds everything that is marked as synced. */
  confirmSyncedData(): Promise<void>;
  /** Returns null while nobody is signed in. */
  getStatus(): SyncStatus | null;
  /** Gives this phone's unowned data to the signed-in account. Ask the user first. */
  adoptUnownedData(): void;
}

interface SyncDependencies extends Pick<
  ServiceContext,
  'ports' | 'repositories' | 'databaseStore'
> {
  credentials: Credentials;
  entitlementStore: EntitlementStore;
  queue: RequestQueue;
}

export function launchSyncService(dependencies: SyncDependencies): SyncService {
  const { ports, repositories, databaseStore, credentials, entitlementStore, queue } = dependencies;
  const { accounts, downloads, ownership, uploads } = repositories.sync;
  const store = createSyncStore();
  // Never stored, and renewed at sign-out: a phone that was restored from a backup, or whose
  // synced data was removed, lacks chunks that it uploaded earlier.
  let deviceId = ports.ids.createId();
  let isChangeCheckScheduled = false;
  let cancelPoll: CancelTimeout | undefined;

  function createRun(api: ApiClient): SyncRun {
    return {
      ports,
      repositories,
      api,
      accountId: credentials.getAccountId(),
      deviceId,
      hasResynced: false,
      onProgress: (progress) => store.setState({ progress }),
    };
  }

  async function handleRequest(request: SyncRequest, api: ApiClient): Promise<void> {
    const run = createRun(api);
    try {
      if (request.shouldRetryFailedRows) requeueFailedRows(run);
      if (entitlementStore.getState().isEntitled) await syncAccount(run);
      else await uploadSessionDeletions(run);
    } finally {
      store.setState({ progress: null });
      cancelPoll?.();
      cancelPoll = ports.clock.scheduleTimeout(pollServer, POLL_INTERVAL_MS);
    }
  }

  const requests = queue.registerHandler({ kind: 'sync', access: 'account', handleRequest });

  /** Runs from timers and listeners, so it reports a failure instead of throwing it. */
  function enqueueSyncIf(isSyncDue: (accountId: string) => boolean): void {
    const { account } = credentials.store.getState();
    if (ports.apiUrl === null || !account) return;
    try {
      if (isSyncDue(account.id))
        requests.enqueueRequest(REQUEST_KEY, { shouldRetryFailedRows: false });
    } catch (error) {
      ports.crashReporter.reportError(error, 'enqueueSync');
    }
  }

  function hasRowsToUpload(accountId: string): boolean {
    if (entitlementStore.getState().isEntitled) return uploads.countPendingRows(accountId) > 0;
    const hasHadPro = accounts.getAccount(accountId).proEndsAt > 0;
    return hasHadPro && uploads.findPendingSessionDeletion(accountId) !== null;
  }

  // `pollServer` and `checkForChanges` keep a pending request: replacing it would reset its backoff.
  function pollServer(): void {
    if (!ports.appState.isForeground()) return;
    enqueueSyncIf(
      (accountId) =>
        requests.findRequest(REQUEST_KEY)?.status !== 'pending' &&
        (entitlementStore.getState().isEntitled || hasRowsToUpload(accountId)),
    );
  }

  function checkForChanges(): void {
    isChangeCheckScheduled = false;
    enqueueSyncIf((accountId) => !requests.findRequest(REQUEST_KEY) && hasRowsToUpload(accountId));
  }

  /** Reports no progress, so that the status on screen changes only if a sync is needed. */
  async function verifyBackup(): Promise<void> {
    const canSync =
      ports.network.isOnline() &&
      credentials.store.getState().isAuthenticated &&
      entitlementStore.getState().isEntitled;
    if (!canSync || !ports.appState.isForeground() || requests.findRequest(REQUEST_KEY)) return;
    const run = createRun(credentials.createAccountApi());
    // The sync repeats a failed request, and stores its error in the status.
    if (!(await isServerUnchanged(run).catch(() => false))) pollServer();
  }

  function scheduleChangeCheck(): void {
    // Without an account nothing is uploaded, and signing in calls `pollServer`.
    if (isChangeCheckScheduled || !credentials.store.getState().account) return;
    ports.clock.scheduleTimeout(checkForChanges, CHANGE_DELAY_MS);
    isChangeCheckScheduled = true;
  }

  pollServer();
  checkForChanges();
  databaseStore.subscribe(scheduleChangeCheck);
  ports.appState.subscribe((isForeground) => (isForeground ? pollServer() : checkForChanges()));
  credentials.store.subscribe(() => {
    deviceId = ports.ids.createId();
    pollServer();
  });
  entitlementStore.subscribe((state, previousState) => {
    if (state.isEntitled !== previousState.isEntitled) pollServer();
  });

  return {
    store,

    async syncNow() {
      requests.enqueueRequest(REQUEST_KEY, { shouldRetryFailedRows: true });
      await requests.waitUntilIdle();
    },

    monitorStatus() {
      let cancelCheck = ports.clock.scheduleTimeout(checkStatus, STATUS_CHECK_INTERVAL_MS);
      function checkStatus(): void {
        cancelCheck = ports.clock.scheduleTimeout(checkStatus, STATUS_CHECK_INTERVAL_MS);
        void verifyBackup();
      }
      pollServer();
      return () => cancelCheck();
    },

    confirmSyncedData: () => confirmSyncedData(createRun(credentials.createAccountApi())),

    getStatus() {
      const account = accounts.findSignedInAccount();
      if (!account) return null;
      const { id: accountId, lastSyncedAt, skippedRowCount } = account;
      const error = requests.findRequest(REQUEST_KEY)?.error ?? null;
      const counts = {
        unsyncedSessionCount: ownership.countUnsyncedSessions(accountId),
        incompleteSessionCount: downloads.countIncompleteSessions(accountId),
        unownedSessionCount: ownership.countUnownedData()?.sessionCount ?? 0,
        failedRowCount: skippedRowCount + uploads.countRejectedRows(accountId),
      };
      const isComplete = Object.values(counts).every((count) => count === 0);
      const isBackedUp = isComplete && lastSyncedAt !== null && error === null;
      return { ...counts, lastSyncedAt, error, isBackedUp };
    },

    adoptUnownedData: () =>
      repositories.runTransaction(() => {
        ownership.adoptUnownedData(credentials.getAccountId());
        // Downloads skipped the account's copies of entities that were unowned here.
        requests.enqueueRequest(REQUEST_KEY, { shouldRetryFailedRows: true });
      }),
  };
}
