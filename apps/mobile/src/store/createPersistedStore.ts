import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Ports } from '@/ports';

export type PersistencePorts = Pick<Ports, 'preferenceStorage' | 'crashReporter'>;

/**
 * Resolves to a store that holds the state saved under `storageKey`, and saves each change.
 * A storage failure is reported, and the store keeps working in memory.
 */
export async function createPersistedStore<State extends object>(
  { preferenceStorage, crashReporter }: PersistencePorts,
  storageKey: string,
  initialState: State,
): Promise<StoreApi<State>> {
  const reportError = (error: unknown): void => {
    if (error) crashReporter.reportError(error, 'persistStore');
  };
  const store = createStore<State>()(
    persist(() => initialState, {
      name: storageKey,
      storage: createJSONStorage(() => ({
        getItem: (key) => preferenceStorage.getItem(key),
        setItem: (key, value) => preferenceStorage.setItem(key, value).catch(reportError),
        removeItem: (key) => preferenceStorage.removeItem(key),
      })),
      skipHydration: true,
      onRehydrateStorage: () => (_state, error) => reportError(error),
    }),
  );
  await store.persist.rehydrate();
  return store;
}
