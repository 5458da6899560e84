import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocationAccess } from '@/ports/permissions';

interface SensorState {
  locationAccess: LocationAccess;
  /** GPS, motion and background execution are on, so fixes and ticks continue when locked. */
  isRunning: boolean;
}

export type SensorStore = StoreApi<SensorState>;

export function createSensorStore(): SensorStore {
  return createStore<SensorState>(() => ({ locationAccess: 'undetermined', isRunning: false }));
}
