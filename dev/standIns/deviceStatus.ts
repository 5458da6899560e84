import { createStore } from 'zustand/vanilla';

import type { AppStatePort, NetworkPort } from '@/ports/deviceStatus';

export interface FakeAppState extends AppStatePort {
  setForeground(isForeground: boolean): void;
}

export function createFakeAppState(): FakeAppState {
  const { getState, setState, subscribe } = createStore<boolean>(() => true);
  return { isForeground: getState, setForeground: setState, subscribe };
}

export interface FakeNetwork extends NetworkPort {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const { getState, setState, subscribe } = createStore<boolean>(() => true);
  return { isOnline: getState, setOnline: setState, subscribe };
}
