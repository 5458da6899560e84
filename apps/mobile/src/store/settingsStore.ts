import type { StoreApi } from 'zustand/vanilla';

import type { ThemeName } from '@/theme/palettes';

import { createPersistedStore, type PersistencePorts } from './createPersistedStore';

export interface Settings {
  hasCompletedOnboarding: boolean;
  activeBoatId: string | null;
  theme: ThemeName | 'system';
  /** Keeps the screen on while Live Session or Start Timer is open. */
  isKeepAwakeEnabled: boolean;
  /** Draws tracks on Google's map where it is available, instead of the plain background. */
  isMapEnabled: boolean;
}

export type SettingsStore = StoreApi<Settings>;

export function createSettingsStore(ports: PersistencePorts): Promise<SettingsStore> {
  return createPersistedStore<Settings>(ports, 'settings', {
    hasCompletedOnboarding: false,
    activeBoatId: null,
    theme: 'day',
    isKeepAwakeEnabled: true,
    isMapEnabled: true,
  });
}
