import { createStore, type StoreApi } from 'zustand/vanilla';

interface ProcessingState {
  /** Progress through the current batch of sessions. Both counts are 0 when idle. */
  completedCount: number;
  totalCount: number;
  /** Sessions whose analysis threw. They are skipped until a retry or the next launch. */
  failedSessionIds: string[];
}

export type ProcessingStore = StoreApi<ProcessingState>;

export function createProcessingStore(): ProcessingStore {
  return createStore<ProcessingState>(() => ({
    completedCount: 0,
    totalCount: 0,
    failedSessionIds: [],
  }));
}
