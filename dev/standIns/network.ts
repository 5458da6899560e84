import { createStore } from 'zustand/vanilla';

import type { NetworkPort } from '@/ports/deviceStatus';

export interface FakeNetwork extends NetworkPort {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const { getState, setState, subscribe } = createStore<boolean>(() => true);
  return { isOnline: getState, setOnline: setState, subscribe };
}
