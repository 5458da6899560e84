import type { MarkKind } from '@luffline/core';
import type { StoreApi } from 'zustand/vanilla';

import { createPersistedStore, type PersistencePorts } from './createPersistedStore';
import type { Ping } from './pingStore';

export type Marks = Record<MarkKind, Ping | null>;

/** The marks that the sailor steers for. It may hold expired ones. */
export type MarkStore = StoreApi<Marks>;

export function createMarkStore(ports: PersistencePorts): Promise<MarkStore> {
  return createPersistedStore<Marks>(ports, 'marks', { windward: null, leeward: null });
}
