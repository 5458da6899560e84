import type { StoreApi } from 'zustand/vanilla';

import { createPersistedStore, type PersistencePorts } from './createPersistedStore';

/** One run of a start sequence. */
export interface Countdown {
  /** Also the id of the race that its gun starts. */
  id: string;
  marksMin: number[];
  sequenceStartT: number;
  gunT: number;
  /** Only a cue with fewer seconds remaining may play, so Sync never repeats one. */
  cueLimitS: number;
  hasGunFired: boolean;
  /** The session that was being recorded at the gun. */
  raceSessionId: string | null;
}

export type CountdownStore = StoreApi<{ countdown: Countdown | null }>;

export function createCountdownStore(ports: PersistencePorts): Promise<CountdownStore> {
  return createPersistedStore<{ countdown: Countdown | null }>(ports, 'countdown', {
    countdown: null,
  });
}
