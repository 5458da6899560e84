import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ReplayState {
  /** The time that is shown, in epoch milliseconds. Playback updates it five times a second. */
  t: number;
  isPlaying: boolean;
  /** Seconds of the session for each real second. */
  speed: number;
  /** Increases whenever `t` changes other than by playing. */
  seekCount: number;
}

export type ReplayStore = StoreApi<ReplayState>;

export function createReplayStore(t: number): ReplayStore {
  return createStore<ReplayState>(() => ({ t, isPlaying: false, speed: 10, seekCount: 0 }));
}
