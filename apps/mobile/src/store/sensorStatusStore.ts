import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocationAccess } from '@/ports/permissions';

interface SensorStatus {
  locationAccess: LocationAccess;
  /** GPS, motion and background execution are on, so fixes and ticks continue when locked. */
  isRunning: boolean;
  /** A screen or service holds a lease, whether or not location access lets the sensors run. */
  isLeased: boolean;
}

export type SensorStatusStore = StoreApi<SensorStatus>;

export function createSensorStatusStore(): SensorStatusStore {
  return createStore<SensorStatus>(() => ({
    locationAccess: 'undetermined',
    isRunning: false,
    isLeased: false,
  }));
}
