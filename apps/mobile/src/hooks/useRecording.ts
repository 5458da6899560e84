import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Boat } from '@/database/schema';
import type { LocationAccess } from '@/ports/permissions';
import type { InstrumentState } from '@/store/instrumentStore';
import type { LiveState } from '@/store/liveStore';
import type { RecorderState } from '@/store/recorderStore';
import type { TacticsState } from '@/store/tacticsStore';

import { useServices } from './useServices';

export function useRecorderState<Selection>(
  selector: (state: RecorderState) => Selection,
): Selection {
  return useStore(useServices().recording.recorder.store, useShallow(selector));
}

/** Re-renders when the selection is not shallowly equal. Select display text, not raw values. */
export function useLiveState<Selection>(selector: (state: LiveState) => Selection): Selection {
  return useStore(useServices().recording.liveStore, useShallow(selector));
}

export function useLocationAccess(): LocationAccess {
  return useStore(useServices().recording.sensors.store, (state) => state.locationAccess);
}

export function useTacticsState<Selection>(
  selector: (state: TacticsState) => Selection,
): Selection {
  return useStore(useServices().tactics.store, useShallow(selector));
}

export function useInstrumentState<Selection>(
  selector: (state: InstrumentState) => Selection,
): Selection {
  return useStore(useServices().recording.instruments.store, useShallow(selector));
}

/** Selects from the boat of the session in progress, or else from the active boat. */
export function useCurrentBoat<Selection>(selector: (boat: Boat | null) => Selection): Selection {
  return useStore(useServices().recording.currentBoat.store, ({ boat }) => selector(boat));
}
