import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { AppStatePort, NetworkPort } from '@/ports/deviceStatus';

/** The iOS state `inactive`, as behind a system prompt, counts as the foreground. */
export function createAppStateAdapter(): AppStatePort {
  return {
    isForeground: () => AppState.currentState !== 'background',
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state !== 'inactive') listener(state === 'active');
      });
      return () => subscription.remove();
    },
  };
}

export function createNetworkAdapter(): NetworkPort {
  const { getState, setState, subscribe } = createStore<boolean>(() => true);
  // NetInfo's own probe would poll a Google address. A failed request detects an outage too.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => setState(isConnected !== false));
  return { isOnline: getState, subscribe };
}
