import type { Ports } from '@/ports';
import { TICK_INTERVAL_MS, type BackgroundPort } from '@/ports/sensors';

import { scheduleInterval } from './scheduleInterval';

export interface FakeBackground extends BackgroundPort {
  isExecuting(): boolean;
  /** A suspended app receives no ticks, fixes or motion. */
  isSuspended(): boolean;
  /** Sets the source of the delay before each later tick, to make ticks irregular. */
  setTickDelay(getDelayMs: () => number): void;
}

/** Behaves as Android does: it rejects a background start, and suspends an idle locked app. */
export function createFakeBackground({
  appState,
  clock,
}: Pick<Ports, 'appState' | 'clock'>): FakeBackground {
  let isExecuting = false;
  let getTickDelayMs = (): number => TICK_INTERVAL_MS;
  const isSuspended = (): boolean => !isExecuting && !appState.isForeground();

  return {
    isSuspended,
    isExecuting: () => isExecuting,
    setTickDelay(getDelayMs) {
      getTickDelayMs = getDelayMs;
    },
    async startExecution() {
      if (!appState.isForeground()) throw new Error('ForegroundServiceStartNotAllowedException');
      isExecuting = true;
    },
    async stopExecution() {
      isExecuting = false;
    },
    subscribeToTicks(listener) {
      function emitTick(): void {
        if (!isSuspended()) listener();
      }
      return scheduleInterval(clock, emitTick, () => getTickDelayMs());
    },
  };
}
