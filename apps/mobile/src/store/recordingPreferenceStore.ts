import type { BoatAxes } from '@luffline/core';
import type { StoreApi } from 'zustand/vanilla';

import { createPersistedStore, type PersistencePorts } from './createPersistedStore';

interface RecordingPreferences {
  /** The result of Level. It lasts until the session finishes, across restarts. */
  boatAxes: BoatAxes | null;
  isWhileInUseNoticeDismissed: boolean;
  /** The cells of each Live Session page that the sailor has changed. */
  cellsByPage: Partial<Record<string, string[]>>;
}

export type RecordingPreferenceStore = StoreApi<RecordingPreferences>;

export function createRecordingPreferenceStore(
  ports: PersistencePorts,
): Promise<RecordingPreferenceStore> {
  return createPersistedStore<RecordingPreferences>(ports, 'recording', {
    boatAxes: null,
    isWhileInUseNoticeDismissed: false,
    cellsByPage: {},
  });
}
