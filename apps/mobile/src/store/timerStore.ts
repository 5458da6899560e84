import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TimerSequence } from '@/database/schema';

/** What the screens and the watch show. Every field but `sequence` is null while it is stopped. */
export interface TimerState {
  gunT: number | null;
  /** As displayed: 0 at the gun, and negative from one second after it. */
  remainingS: number | null;
  raceId: string | null;
  sequence: TimerSequence;
}

export type TimerStore = StoreApi<TimerState>;

export const STOPPED_TIMER = { gunT: null, remainingS: null, raceId: null };

export function createTimerStore(sequence: TimerSequence): TimerStore {
  return createStore<TimerState>(() => ({ ...STOPPED_TIMER, sequence }));
}
