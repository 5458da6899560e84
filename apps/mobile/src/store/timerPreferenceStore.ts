import type { StoreApi } from 'zustand/vanilla';

import type { TimerSequence } from '@/database/schema';

import { createPersistedStore, type PersistencePorts } from './createPersistedStore';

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
