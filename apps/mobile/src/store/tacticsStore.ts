import type { LaylineTimes, MarkKind, SteadyTack } from '@luffline/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

export const LIFT_HISTORY_INTERVAL_MS = 5000;
export const LIFT_HISTORY_LENGTH = 60;

export interface MarkReading {
  kind: MarkKind;
  bearingDeg: number;
  distanceM: number;
  /** Null unless the boat is beating or running steadily towards the mark. */
  laylineTimes: LaylineTimes | null;
}

export interface TacticsState {
  tack: SteadyTack | null;
  /** The lift in each interval of the last five minutes, oldest first. */
  liftHistoryDeg: (number | null)[];
  hasMark: boolean;
  /** The mark ahead. Null without a mark or a current fix. */
  mark: MarkReading | null;
}

export type TacticsStore = StoreApi<TacticsState>;

export function createTacticsStore(): TacticsStore {
  return createStore<TacticsState>(() => ({
    tack: null,
    liftHistoryDeg: Array<null>(LIFT_HISTORY_LENGTH).fill(null),
    hasMark: false,
    mark: null,
  }));
}
