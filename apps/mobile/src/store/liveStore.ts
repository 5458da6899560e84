import type { TrackPoint } from '@luffline/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** A reading of this age is no longer current. */
export const STALE_AGE_MS = 5000;

/** A fix with the values of the other sensors at its time. */
export type SensorPoint = Omit<TrackPoint, 'segmentIndex'>;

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
  /** The speed and angle of the best upwind VMG, on any point of sail. */
  closeHauledSpeedKn: number | null;
  closeHauledTwaDeg: number | null;
}

export interface LiveState extends WindValues {
  /** The wind is the instruments' damped one, and otherwise the entered one, which is never stale. */
  isWindMeasured: boolean;
  isWindStale: boolean;
  gpsStatus: GpsStatus;
  /** Of the latest fix, even one that was too inaccurate to use. */
  accuracyM: number | null;
  /** The latest usable fix. It and the values derived from it remain when they become stale. */
  fix: SensorPoint | null;
  isFixStale: boolean;
  sogKn: number | null;
  stwKn: number | null;
  isStwStale: boolean;
  /** From the boat's compass, a levelled phone's compass, or else the course. */
  headingDeg: number | null;
  isHeadingStale: boolean;
  hasCompassHeading: boolean;
  /** The phone's: `on` from Level, unless it has left its mount or disagreed with the course. */
  compassStatus: 'off' | 'on' | 'unmounted' | 'rejected';
  heelDeg: number | null;
  pitchDeg: number | null;
  isMotionStale: boolean;
  hasPolar: boolean;
  /** From the phone forward to the bow. */
  bowOffsetM: number;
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
  closeHauledSpeedKn: null,
  closeHauledTwaDeg: null,
};

export function createLiveStore(): LiveStore {
  return createStore<LiveState>(() => ({
    ...UNKNOWN_WIND_VALUES,
    isWindMeasured: false,
    isWindStale: false,
    gpsStatus: 'off',
    accuracyM: null,
    fix: null,
    isFixStale: true,
    sogKn: null,
    stwKn: null,
    isStwStale: false,
    headingDeg: null,
    isHeadingStale: true,
    hasCompassHeading: false,
    compassStatus: 'off',
    heelDeg: null,
    pitchDeg: null,
    isMotionStale: true,
    hasPolar: false,
    bowOffsetM: 0,
  }));
}
