import { AppState } from 'react-native';

import type { Clock } from '@/ports/clock';

/** A recording or countdown reads the clock every second, so a longer interval means neither runs. */
const IDLE_INTERVAL_MS = 60_000;

/**
 * Ignores a backward step of the system time until the app is idle, because the step would delay
 * the gun and drop or interleave track points. A forward step is indistinguishable from sleep,
 * which the monotonic time omits, so it applies immediately.
 */
export function createClockAdapter(): Clock {
  let timeMs = Date.now();
  let monotonicMs = performance.now();

  return {
    getTimeMs() {
      const elapsedMs = performance.now() - monotonicMs;
      monotonicMs += elapsedMs;
      timeMs = elapsedMs < IDLE_INTERVAL_MS ? Math.max(Date.now(), timeMs + elapsedMs) : Date.now();
      return Math.floor(timeMs);
    },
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
