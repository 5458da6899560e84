import type { WindRecord } from '@luffline/core';
import type { StoreApi } from 'zustand/vanilla';

import { createPersistedStore, type PersistencePorts } from './createPersistedStore';

export interface IdentifiedWindRecord extends WindRecord {
  id: string;
}

/** The preset wind is the wind that is set while no session is recording. */
interface PresetWindState {
  /** May include expired records. */
  records: IdentifiedWindRecord[];
}

export type PresetWindStore = StoreApi<PresetWindState>;

export function createPresetWindStore(ports: PersistencePorts): Promise<PresetWindStore> {
  return createPersistedStore<PresetWindState>(ports, 'presetWind', { records: [] });
}
