import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Boat } from '@/database/schema';

/** The boat of the session in progress, and without one, the active boat. */
export type CurrentBoatStore = StoreApi<{ boat: Boat | null }>;

export function createCurrentBoatStore(): CurrentBoatStore {
  return createStore<{ boat: Boat | null }>(() => ({ boat: null }));
}
