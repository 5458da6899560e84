import type { BoatAxes } from '@luffline/core';
import type { StoreApi } from 'zustand/vanilla';

import { createPersistedStore, type PersistencePorts } from './createPersistedStore';

interface RecordingPreferences {
  /** The result of Level. It lasts until the session finishes, across restarts. */
  boatAxes: BoatAxes | null;
  isWhileInUseNoticeDismissed: boolean;
}

export type RecordingPreferenceStore = StoreApi<RecordingPreferences>;

export function createRecordingPreferenceStore(
  ports: PersistencePorts,
): Promise<RecordingPreferenceStore> {
  return createPersistedStore<RecordingPreferences>(ports, 'recording', {
    boatAxes: null,
    isWhileInUseNoticeDismissed: false,
  });
}
