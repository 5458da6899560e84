import { useFocusEffect } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Boat } from '@/database/schema';
import type { LocationAccess } from '@/ports/permissions';
import type { InstrumentState } from '@/store/instrumentStore';
import type { LiveState } from '@/store/liveStore';
import type { RecorderState } from '@/store/recorderStore';
import type { TacticsState } from '@/store/tacticsStore';

import { useAction, type Action } from './useAction';
import { useServices } from './useServices';
import { useToast } from './useToast';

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

/** Stops the recording. Calls `onFinish` if a session was stored, and otherwise shows a toast. */
export function useStopSession(onFinish?: (sessionId: string) => void): Action {
  const { t } = useTranslation();
  const { recorder } = useServices().recording;
  const showToast = useToast();

  return useAction(() => {
    const sessionId = recorder.stopRecording();
    if (sessionId) onFinish?.(sessionId);
    else showToast({ message: t('live.nothingRecorded') });
  });
}

/** Runs GPS while the calling screen is visible, so that an idle, locked phone uses no battery. */
export function useForegroundGps(): void {
  const { ports, recording } = useServices();
  const isForeground = useSyncExternalStore(ports.appState.subscribe, ports.appState.isForeground);

  useFocusEffect(
    useCallback(
      () => (isForeground ? recording.sensors.acquireLease() : undefined),
      [isForeground, recording],
    ),
  );
}
