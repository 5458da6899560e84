import { AppState } from 'react-native';

import type { Clock } from '@/ports/clock';

/** A recording or countdown reads the clock every second, so a longer interval means neither runs. */
const IDLE_INTERVAL_MS = 60_000;

/**
 * Ignores a step of the system time until the app is idle, because the step would move the gun and
 * leave a gap or an overlap in the track. `getUptimeMs` must include the time that the phone sleeps,
 * which `performance.now` omits on both platforms.
 */
export function createClockAdapter(getUptimeMs: () => number): Clock {
  let bootTimeMs = 0;
  let latestUptimeMs = -Infinity;

  function readClock(): { timeMs: number; bootTimeMs: number } {
    const uptimeMs = Math.round(getUptimeMs());
    if (uptimeMs - latestUptimeMs >= IDLE_INTERVAL_MS) bootTimeMs = Date.now() - uptimeMs;
    latestUptimeMs = uptimeMs;
    return { timeMs: bootTimeMs + uptimeMs, bootTimeMs };
  }

  return {
    getTimeMs: () => readClock().timeMs,
    getBootTimeMs: () => readClock().bootTimeMs,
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
