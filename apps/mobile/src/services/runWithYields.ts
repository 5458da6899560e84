import type { Steps } from '@luffline/core';

import type { Clock } from '@/ports/clock';

/** A yield costs a frame, and steps differ in length, so one follows this much work. */
export const YIELD_INTERVAL_MS = 20;

/** Runs `steps` to its result, and lets the screen update between them. */
export async function runWithYields<Result>(
  steps: Steps<Result>,
  clock: Pick<Clock, 'getTimeMs' | 'yieldToUi'>,
  onProgress?: (fraction: number) => void,
): Promise<Result> {
  let nextYieldT = -Infinity;
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value;
    if (step.value) onProgress?.(step.value);
    if (clock.getTimeMs() < nextYieldT) continue;
    await clock.yieldToUi();
    nextYieldT = clock.getTimeMs() + YIELD_INTERVAL_MS;
  }
}
