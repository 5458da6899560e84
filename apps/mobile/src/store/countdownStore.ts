import type { StoreApi } from 'zustand/vanilla';

import { createPersistedStore, type PersistencePorts } from './createPersistedStore';

/** One run of a start sequence. */
export interface Countdown {
  /** The id of the race that the gun starts, if a session is being recorded then. */
  raceId: string;
  marksMin: number[];
  sequenceStartT: number;
  gunT: number;
  /**
   * Only a cue with fewer seconds remaining may play, so Sync and a restart of the app repeat none.
   * It is 0 or less once the gun has fired.
   */
  cueLimitS: number;
}

export type CountdownStore = StoreApi<{ countdown: Countdown | null }>;

export function createCountdownStore(ports: PersistencePorts): Promise<CountdownStore> {
  return createPersistedStore<{ countdown: Countdown | null }>(ports, 'countdown', {
    countdown: null,
  });
}
