import type { CancelTimeout, Clock } from '@/ports/clock';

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
