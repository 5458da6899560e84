import type { Position } from '@luffline/core';
import type { StoreApi } from 'zustand/vanilla';

import { createPersistedStore, type PersistencePorts } from './createPersistedStore';

export interface Ping extends Position {
  t: number;
}

/** Each entry carries the time at which it was set, because each one expires. */
export interface PingState {
  pin: Ping | null;
  boatEnd: Ping | null;
  /** Null for an upwind start. */
  downwindStart: { t: number } | null;
}

export type PingStore = StoreApi<PingState>;

export function createPingStore(ports: PersistencePorts): Promise<PingStore> {
  return createPersistedStore<PingState>(ports, 'pings', {
    pin: null,
    boatEnd: null,
    downwindStart: null,
  });
}
