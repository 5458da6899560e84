import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import type { NetworkPort } from '@/ports/network';

export function createNetworkAdapter(): NetworkPort {
  const { getState, setState, subscribe } = createStore<boolean>(() => true);
  // NetInfo's own probe would poll a Google address. A failed request detects an outage too.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => setState(isConnected !== false));
  return { isOnline: getState, subscribe };
}
