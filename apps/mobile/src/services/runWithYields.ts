import type { Steps } from '@luffline/core';

import type { Clock } from '@/ports/clock';

/** A yield costs a frame, and steps differ in length, so one follows this much work. */
const YIELD_INTERVAL_MS = 20;

type YieldingClock = Pick<Clock, 'getTimeMs' | 'yieldToUi'>;

/**
 * Returns a function that yields to the UI on its first call, and then once `YIELD_INTERVAL_MS` has
 * elapsed since the previous yield. It returns null when no yield is due.
 */
export function createYieldThrottle(
  clock: YieldingClock,
  onYield?: () => void,
): () => Promise<void> | null {
  let nextYieldT = -Infinity;

  async function yieldToUi(): Promise<void> {
    onYield?.();
    await clock.yieldToUi();
    nextYieldT = clock.getTimeMs() + YIELD_INTERVAL_MS;
  }

  return () => (clock.getTimeMs() < nextYieldT ? null : yieldToUi());
}

/** Runs `steps` to its result, and lets the screen update between them. */
export async function runWithYields<Result>(
  steps: Steps<Result>,
  clock: YieldingClock,
  onProgress?: (fraction: number) => void,
): Promise<Result> {
  const yieldIfDue = createYieldThrottle(clock);
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value;
    if (step.value) onProgress?.(step.value);
    const pendingYield = yieldIfDue();
    if (pendingYield) await pendingYield;
  }
}
