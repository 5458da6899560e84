import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocationAccess } from '@/ports/permissions';

interface SensorStatus {
  locationAccess: LocationAccess;
  /** GPS, motion and background execution are on, so fixes and ticks continue when locked. */
  isRunning: boolean;
}

export type SensorStatusStore = StoreApi<SensorStatus>;

export function createSensorStatusStore(): SensorStatusStore {
  return createStore<SensorStatus>(() => ({ locationAccess: 'undetermined', isRunning: false }));
}
