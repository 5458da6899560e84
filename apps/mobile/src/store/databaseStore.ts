import { createStore, type StoreApi } from 'zustand/vanilla';

interface DatabaseState {
  /** Subscribers re-run their queries when it changes. */
  commitCount: number;
  countCommit(): void;
}

export type DatabaseStore = StoreApi<DatabaseState>;

export function createDatabaseStore(): DatabaseStore {
  return createStore<DatabaseState>((set) => ({
    commitCount: 0,
    countCommit: () => set(({ commitCount }) => ({ commitCount: commitCount + 1 })),
  }));
}
