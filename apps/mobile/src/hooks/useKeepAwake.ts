import { useFocusEffect } from 'expo-router';
import { useCallback, useId } from 'react';

import { useServices } from './useServices';
import { useSetting } from './useSetting';

/** Keeps the display on while the calling screen is focused, if the setting or `isForced` is on. */
export function useKeepAwake({ isForced = false } = {}): void {
  const { keepAwake } = useServices().ports;
  const [isKeepAwakeEnabled] = useSetting('isKeepAwakeEnabled');
  const isActive = isKeepAwakeEnabled || isForced;
  const tag = useId();

  useFocusEffect(
    useCallback(
      () => (isActive ? keepAwake.acquireLock(tag) : undefined),
      [isActive, keepAwake, tag],
    ),
  );
}
