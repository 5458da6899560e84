import { createStore } from 'zustand/vanilla';

import type { AppStatePort } from '@/ports/deviceStatus';

export interface FakeAppState extends AppStatePort {
  setForeground(isForeground: boolean): void;
}

export function createFakeAppState(): FakeAppState {
  const { getState, setState, subscribe } = createStore<boolean>(() => true);
  return { isForeground: getState, setForeground: setState, subscribe };
}
