import { createStore, type StoreApi } from 'zustand/vanilla';

/** `interruption` means that the previous process ended while it was recording. */
export type PauseReason = 'user' | 'interruption' | 'locationAccess';

export interface RecorderState {
  status: 'idle' | 'recording' | 'paused';
  /** Null when idle. */
  sessionId: string | null;
  /** Null unless paused. */
  pauseReason: PauseReason | null;
  /** A point was recorded in the last 5 s. False unless recording. */
  isReceivingFixes: boolean;
  /** Whole seconds of recorded track, without pauses and gaps. */
  elapsedS: number;
  distanceNm: number;
  /** Points are waiting in memory because the database rejected them, as on a full disk. */
  hasUnsavedPoints: boolean;
}

export type RecorderStore = StoreApi<RecorderState>;

export function createRecorderStore(): RecorderStore {
  return createStore<RecorderState>(() => ({
    status: 'idle',
    sessionId: null,
    pauseReason: null,
    isReceivingFixes: false,
    elapsedS: 0,
    distanceNm: 0,
    hasUnsavedPoints: false,
  }));
}
