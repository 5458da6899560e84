import { createStore, type StoreApi } from 'zustand/vanilla';

interface ReplayState {
  /** The time in the sail that is shown, in epoch milliseconds. */
  t: number;
  isPlaying: boolean;
  /** Seconds of the sail for each real second. */
  speed: number;
}

export type ReplayStore = StoreApi<ReplayState>;

export function createReplayStore(t: number): ReplayStore {
  return createStore<ReplayState>(() => ({ t, isPlaying: false, speed: 10 }));
}
