import type { SyncProgress } from '@/store/accountStores';

import type { ServiceContext } from '../../context';
import type { ApiClient } from '../../api/apiClient';

/** The context of one attempt to sync one account. */
export interface SyncRun extends Pick<ServiceContext, 'ports' | 'repositories'> {
  api: ApiClient;
  accountId: string;
  /** Pulls omit the chunks that were uploaded under this id. */
  deviceId: string;
  /** Whether this attempt has already queued everything again after `resyncRequired`. */
  hasResynced: boolean;
  onProgress(progress: SyncProgress): void;
}

/** Allows a full page on a slow mobile connection. */
export const SYNC_TIMEOUT_MS = 60_000;
