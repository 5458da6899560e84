import { useEffect, useEffectEvent } from 'react';

import { useAction } from './useAction';
import { useServices } from './useServices';

/** Requests a session's waves and current when the caller mounts, unless they are stored. */
export function useMarineRequest(sessionId: string): void {
  const { marineFetcher } = useServices().weather;
  const ensureRecords = useEffectEvent(useAction(marineFetcher.ensureRecords).run);
  useEffect(() => void ensureRecords(sessionId), [sessionId]);
}
