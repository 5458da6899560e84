import { AppState } from 'react-native';

import type { AppStatePort } from '@/ports/appState';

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
