import { createClockAdapter } from '@/adapters/clock';
import type { KeyValueStorage } from '@/ports/storage';

import { createManualClock, type ManualClock } from '../standIns/clock';

export interface AcceleratedClock extends ManualClock {
  getSpeed(): number;
  /** `speed` is the number of app seconds that pass in one real second. */
  setSpeed(speed: number): void;
}

const STEP_INTERVAL_MS = 50;
const OFFSET_STORAGE_KEY = 'dev.clockOffsetMs';

/** Keeps its lead over real time across reloads, so that time never runs backwards. */
export async function createAcceleratedClock(storage: KeyValueStorage): Promise<AcceleratedClock> {
  const realClock = createClockAdapter(Date.now);
  let savedOffsetMs = Number(await storage.getItem(OFFSET_STORAGE_KEY));
  let previousRealMs = realClock.getTimeMs();
  let speed = 1;
  const clock = createManualClock(previousRealMs + savedOffsetMs);

  setInterval(() => {
    const elapsedMs = realClock.getTimeMs() - previousRealMs;
    previousRealMs += elapsedMs;
    // Only a nominal step is multiplied, or a slow step would make the next one slower still.
    clock.advanceBy(elapsedMs + STEP_INTERVAL_MS * (speed - 1));

    const offsetMs = clock.getTimeMs() - previousRealMs;
    if (offsetMs !== savedOffsetMs) {
      storage.setItem(OFFSET_STORAGE_KEY, String(offsetMs)).catch(console.error);
    }
    savedOffsetMs = offsetMs;
  }, STEP_INTERVAL_MS);

  return {
    ...clock,
    yieldToUi: realClock.yieldToUi,
    getSpeed: () => speed,
    setSpeed(nextSpeed) {
      speed = nextSpeed;
    },
  };
}
