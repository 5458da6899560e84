import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { LocationAccess } from '@/ports/permissions';
import type { LiveState } from '@/store/liveStore';
import type { RecorderState } from '@/store/recorderStore';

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
