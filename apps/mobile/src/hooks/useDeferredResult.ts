import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from './useServices';

type Outcome<Result> = { key: string; result: Result } | { key: string; error: unknown };

/**
 * Runs a slow `computeResult` once for each `key`, after the screen has rendered. Returns null
 * until then, and while `key` is null. A failure reaches the error boundary.
 */
export function useDeferredResult<Result>(
  key: string | null,
  computeResult: () => Result | Promise<Result>,
): Result | null {
  const { clock } = useServices().ports;
  const [outcome, setOutcome] = useState<Outcome<Result> | null>(null);

  const runComputation = useEffectEvent(computeResult);

  useEffect(() => {
    if (key === null) return;
    let isCurrent = true;
    void clock.yieldToUi().then(async () => {
      try {
        if (!isCurrent) return;
        const result = await runComputation();
        if (isCurrent) setOutcome({ key, result });
      } catch (error) {
        if (isCurrent) setOutcome({ key, error });
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [key, clock]);

  if (outcome?.key !== key) return null;
  if ('error' in outcome) throw outcome.error;
  return outcome.result;
}
