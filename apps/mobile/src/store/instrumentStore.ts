import type { InstrumentChannels } from '@luffline/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

/**
 * `connecting` is the first attempt, and `unreachable` lasts from a failure through the retries.
 * `noData` is a connection that delivers no usable value.
 */
export type InstrumentStatus = 'off' | 'connecting' | 'unreachable' | 'noData' | 'receiving';

export interface InstrumentState extends InstrumentChannels {
  status: InstrumentStatus;
  /** The boat's compass has disagreed with the GPS course, so `headingDeg` must not be used. */
  isCompassRejected: boolean;
}

/** The calibrated, undamped values that are arriving from the boat's instruments. */
export type InstrumentStore = StoreApi<InstrumentState>;

export const NO_CHANNELS: InstrumentChannels = {
  sogKn: null,
  cogDeg: null,
  headingDeg: null,
  heelDeg: null,
  pitchDeg: null,
  stwKn: null,
  twdDeg: null,
  twsKn: null,
};

export function createInstrumentStore(): InstrumentStore {
  return createStore<InstrumentState>(() => ({
    ...NO_CHANNELS,
    status: 'off',
    isCompassRejected: false,
  }));
}
