import type { DisplayUnits } from '@luffline/protocol';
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
  speedUnit: DisplayUnits['speed'];
  distanceUnit: DisplayUnits['distance'];
  bearingUnit: DisplayUnits['bearing'];
  /** The magnetic declination at the phone's last position. Null before the first fix. */
  localDeclinationDeg: number | null;
}

export type SettingsStore = StoreApi<Settings>;

export function createSettingsStore(ports: PersistencePorts): Promise<SettingsStore> {
  return createPersistedStore<Settings>(ports, 'settings', {
    hasCompletedOnboarding: false,
    activeBoatId: null,
    theme: 'day',
    isKeepAwakeEnabled: true,
    isMapEnabled: true,
    speedUnit: 'knots',
    distanceUnit: 'nauticalMiles',
    bearingUnit: 'degreesTrue',
    localDeclinationDeg: null,
  });
}
