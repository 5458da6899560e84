import type { MarkKind, Position } from '@luffline/core';
import type { StoreApi } from 'zustand/vanilla';

import { createPersistedStore, type PersistencePorts } from './createPersistedStore';

export interface Ping extends Position {
  t: number;
}

/** The start line's ends and direction. Each has the time `t` of its entry, because each expires. */
export interface LinePingState {
  pin: Ping | null;
  boatEnd: Ping | null;
  /** Null for an upwind start. */
  downwindStart: { t: number } | null;
}

export type LinePingStore = StoreApi<LinePingState>;

export function createLinePingStore(ports: PersistencePorts): Promise<LinePingStore> {
  return createPersistedStore<LinePingState>(ports, 'pings', {
    pin: null,
    boatEnd: null,
    downwindStart: null,
  });
}

export type Marks = Record<MarkKind, Ping | null>;

/** The marks that the sailor steers for. It may include expired ones. */
export type MarkStore = StoreApi<Marks>;

export function createMarkStore(ports: PersistencePorts): Promise<MarkStore> {
  return createPersistedStore<Marks>(ports, 'marks', { windward: null, leeward: null });
}
