import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TimerSequence } from '@/database/schema';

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

/** The persisted countdown, from which the timer store is derived each second. */
export type CountdownStore = StoreApi<{ countdown: Countdown | null }>;

export function createCountdownStore(ports: PersistencePorts): Promise<CountdownStore> {
  return createPersistedStore<{ countdown: Countdown | null }>(ports, 'countdown', {
    countdown: null,
  });
}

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

export type SoundSwitches = Pick<TimerSequence, 'voice' | 'horn'>;

interface TimerPreferences {
  selectedSequenceId: string | null;
  /** By sequence id. A custom sequence keeps its switches in the database instead. */
  builtInSoundSwitches: Record<string, SoundSwitches>;
  hasReadClassRulesNote: boolean;
}

export type TimerPreferenceStore = StoreApi<TimerPreferences>;

export function createTimerPreferenceStore(ports: PersistencePorts): Promise<TimerPreferenceStore> {
  return createPersistedStore<TimerPreferences>(ports, 'timerPreferences', {
    selectedSequenceId: null,
    builtInSoundSwitches: {},
    hasReadClassRulesNote: false,
  });
}
