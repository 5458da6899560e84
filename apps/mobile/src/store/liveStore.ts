import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Fix } from '@/ports/location';

/** A reading of this age is no longer current. */
export const STALE_AGE_MS = 5000;

/** `searching` lasts until the first fix, and `lost` starts `STALE_AGE_MS` after the last. */
export type GpsStatus = 'off' | 'searching' | 'good' | 'weak' | 'lost';

/** Each is null without the wind, polar or point of sail that it needs. */
export interface WindValues {
  twdDeg: number | null;
  twsKn: number | null;
  twaDeg: number | null;
  /** Negative downwind. */
  vmgKn: number | null;
  pctPolar: number | null;
  /** The target behind `pctPolar` is extrapolated from the polar. */
  isTargetEstimated: boolean;
  /** The speed and angle of the best VMG, upwind or downwind. */
  targetSpeedKn: number | null;
  targetTwaDeg: number | null;
  pctTargetVmg: number | null;
}

export interface LiveState extends WindValues {
  gpsStatus: GpsStatus;
  /** Of the latest fix, even one that was too inaccurate to use. */
  accuracyM: number | null;
  /** The latest usable fix. It and the values derived from it remain when they become stale. */
  fix: Fix | null;
  isFixStale: boolean;
  sogKn: number | null;
  /** The compass heading of a levelled phone, and otherwise the course. */
  headingDeg: number | null;
  /** `on` from Level until the compass is rejected for disagreeing with the course. */
  compassStatus: 'off' | 'on' | 'rejected';
  heelDeg: number | null;
  pitchDeg: number | null;
  isMotionStale: boolean;
  hasPolar: boolean;
}

export type LiveStore = StoreApi<LiveState>;

export const UNKNOWN_WIND_VALUES: WindValues = {
  twdDeg: null,
  twsKn: null,
  twaDeg: null,
  vmgKn: null,
  pctPolar: null,
  isTargetEstimated: false,
  targetSpeedKn: null,
  targetTwaDeg: null,
  pctTargetVmg: null,
};

export function createLiveStore(): LiveStore {
  return createStore<LiveState>(() => ({
    ...UNKNOWN_WIND_VALUES,
    gpsStatus: 'off',
    accuracyM: null,
    fix: null,
    isFixStale: true,
    sogKn: null,
    headingDeg: null,
    compassStatus: 'off',
    heelDeg: null,
    pitchDeg: null,
    isMotionStale: true,
    hasPolar: false,
  }));
}
