import { createStore, type StoreApi } from 'zustand/vanilla';

export const PRO_FEATURES = [
  'startLine',
  'debrief',
  'coach',
  'sync',
  'marine',
  'replay',
  'compare',
  'progress',
] as const;

export type ProFeature = (typeof PRO_FEATURES)[number];

interface UpgradeState {
  /** The feature that opened the upgrade sheet. Null while the sheet is closed. */
  feature: ProFeature | null;
}

export type UpgradeStore = StoreApi<UpgradeState>;

export function createUpgradeStore(): UpgradeStore {
  return createStore<UpgradeState>(() => ({ feature: null }));
}
