import { useFocusEffect } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from './useServices';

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
