import { normalizeMarks } from '@luffline/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TimerSequence } from '@/database/schema';
import type { SoundSwitches, TimerPreferenceStore } from '@/store/timerStores';

import type { ServiceContext } from '../context';

/** The first is the default: rule 26 of the Racing Rules of Sailing. */
const BUILT_IN_MARKS_MIN = [
  [5, 4, 1, 0],
  [3, 2, 1, 0],
  [2, 1, 0],
];
const DEFAULT_SOUND_SWITCHES: SoundSwitches = { voice: true, horn: true };

/** `marksMin` may be in any order, and may omit the gun. */
export type SequenceDetails = Pick<TimerSequence, 'name' | 'marksMin'>;

interface SequenceState {
  builtInSequences: TimerSequence[];
  customSequences: TimerSequence[];
  selectedSequence: TimerSequence;
}

export interface SequenceService {
  store: StoreApi<SequenceState>;
  selectSequence(sequenceId: string): void;
  /** Applies to the selected sequence. */
  setSoundSwitches(switches: SoundSwitches): void;
  /** Updates `sequence`, or creates one when it is null, and selects it. */
  saveCustomSequence(details: SequenceDetails, sequence: TimerSequence | null): void;
  deleteCustomSequence(sequenceId: string): void;
}

type SequenceDependencies = Pick<ServiceContext, 'ports' | 'repositories' | 'databaseStore'> & {
  preferenceStore: TimerPreferenceStore;
};

/** Returns the sailors' notation, such as `5-4-1-0`. */
export function formatMarks(marksMin: number[]): string {
  return normalizeMarks(marksMin).join('-');
}

export function launchSequenceService({
  ports: { ids },
  repositories: { timerSequences },
  databaseStore,
  preferenceStore,
}: SequenceDependencies): SequenceService {
  function readState(): SequenceState {
    const { selectedSequenceId, builtInSoundSwitches } = preferenceStore.getState();
    const builtInSequences = BUILT_IN_MARKS_MIN.map((marksMin) => {
      const name = formatMarks(marksMin);
      return { id: name, name, marksMin, ...DEFAULT_SOUND_SWITCHES, ...builtInSoundSwitches[name] };
    });
    const customSequences = timerSequences.listSequences();
    const selectedSequence =
      [...builtInSequences, ...customSequences].find(({ id }) => id === selectedSequenceId) ??
      builtInSequences[0];
    return { builtInSequences, customSequences, selectedSequence };
  }

  const store = createStore(readState);
  preferenceStore.subscribe(() => store.setState(readState()));
  databaseStore.subscribe(() => store.setState(readState()));

  function selectSequence(selectedSequenceId: string): void {
    preferenceStore.setState({ selectedSequenceId });
  }

  return {
    store,
    selectSequence,
    deleteCustomSequence: timerSequences.deleteSequence,

    setSoundSwitches(switches) {
      const { selectedSequence, customSequences } = store.getState();
      if (customSequences.includes(selectedSequence)) {
        timerSequences.saveSequence({ ...selectedSequence, ...switches });
        return;
      }
      preferenceStore.setState(({ builtInSoundSwitches }) => ({
        builtInSoundSwitches: { ...builtInSoundSwitches, [selectedSequence.id]: switches },
      }));
    },

    saveCustomSequence({ name, marksMin }, sequence) {
      const savedSequence = {
        ...(sequence ?? { id: ids.createId(), ...DEFAULT_SOUND_SWITCHES }),
        name,
        marksMin: normalizeMarks(marksMin),
      };
      timerSequences.saveSequence(savedSequence);
      selectSequence(savedSequence.id);
    },
  };
}
