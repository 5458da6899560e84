import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from './useServices';

type Outcome<Result> = { key: string; result: Result } | { key: string; error: unknown };

/**
 * Runs a blocking `computeResult` once for each `key`, after the screen has rendered. Returns null
 * until then, and while `key` is null. A failure goes to the error boundary.
 */
export function useDeferredResult<Result>(
  key: string | null,
  computeResult: () => Result,
): Result | null {
  const { clock } = useServices().ports;
  const [outcome, setOutcome] = useState<Outcome<Result> | null>(null);

  const storeOutcome = useEffectEvent((requestedKey: string) => {
    if (requestedKey !== key) return;
    try {
      setOutcome({ key, result: computeResult() });
    } catch (error) {
      setOutcome({ key, error });
    }
  });

  useEffect(() => {
    if (key !== null) void clock.yieldToUi().then(() => storeOutcome(key));
  }, [key, clock]);

  if (outcome?.key !== key) return null;
  if ('error' in outcome) throw outcome.error;
  return outcome.result;
}
