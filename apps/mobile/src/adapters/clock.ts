import { AppState } from 'react-native';

import type { Clock } from '@/ports/clock';

export function createClockAdapter(): Clock {
  return {
    getTimeMs: () => Date.now(),
    scheduleTimeout(callback, delayMs) {
      const timeout = setTimeout(callback, delayMs);
      return () => clearTimeout(timeout);
    },
    // In the background there is no UI to yield to, and Android would never fire the timeout.
    yieldToUi: () =>
      AppState.currentState === 'background'
        ? Promise.resolve()
        : new Promise((resolve) => setTimeout(resolve, 0)),
  };
}
