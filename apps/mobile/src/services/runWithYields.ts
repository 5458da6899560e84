import type { Steps } from '@luffline/core';

import type { Clock } from '@/ports/clock';

/** Runs `steps` to its result, and lets the screen update after each step. */
export async function runWithYields<Result>(
  steps: Steps<Result>,
  clock: Pick<Clock, 'yieldToUi'>,
): Promise<Result> {
  let step = steps.next();
  while (!step.done) {
    await clock.yieldToUi();
    step = steps.next();
  }
  return step.value;
}
