import type { CancelTimeout, Clock } from '@/ports/clock';

export interface ManualClock extends Clock {
  /** Moves time forward, and runs each timeout that falls due at its own time. */
  advanceBy(durationMs: number): void;
  /** Sets the clock forward or back, as a user does. No time passes. */
  stepBy(stepMs: number): void;
}

export function createManualClock(startMs: number): ManualClock {
  let nowMs = startMs;
  let bootTimeMs = startMs;
  /** Earliest first. */
  let timeouts: { dueMs: number; callback(): void }[] = [];

  return {
    getTimeMs: () => nowMs,
    getBootTimeMs: () => bootTimeMs,
    yieldToUi: () => Promise.resolve(),

    scheduleTimeout(callback, delayMs) {
      const timeout = { dueMs: nowMs + Math.max(0, Math.ceil(delayMs)), callback };
      timeouts = [...timeouts, timeout].sort((first, second) => first.dueMs - second.dueMs);
      return () => {
        timeouts = timeouts.filter((other) => other !== timeout);
      };
    },

    advanceBy(durationMs) {
      const endMs = nowMs + durationMs;
      while (timeouts.length > 0 && timeouts[0].dueMs <= endMs) {
        const [timeout] = timeouts.splice(0, 1);
        nowMs = timeout.dueMs;
        timeout.callback();
      }
      nowMs = endMs;
    },

    stepBy(stepMs) {
      nowMs += stepMs;
      bootTimeMs += stepMs;
      for (const timeout of timeouts) timeout.dueMs += stepMs;
    },
  };
}

/** Calls `callback` repeatedly on `clock`, until the returned function is called. */
export function scheduleInterval(
  clock: Clock,
  callback: () => void,
  getDelayMs: () => number,
): CancelTimeout {
  let cancelTimeout = clock.scheduleTimeout(handleTimeout, getDelayMs());

  function handleTimeout(): void {
    // Scheduled first, so that `callback` can cancel it.
    cancelTimeout = clock.scheduleTimeout(handleTimeout, getDelayMs());
    callback();
  }

  return () => cancelTimeout();
}
