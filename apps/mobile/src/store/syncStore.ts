import { createStore, type StoreApi } from 'zustand/vanilla';

export interface SyncProgress {
  phase: 'upload' | 'download';
  /** In [0, 1]. */
  fraction: number;
}

interface SyncState {
  /** Null while no sync is running. */
  progress: SyncProgress | null;
}

export type SyncStore = StoreApi<SyncState>;

export function createSyncStore(): SyncStore {
  return createStore<SyncState>(() => ({ progress: null }));
}
