import type { DebriefWithEvents, SessionReport } from '@luffline/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { loadDebrief } from '@/services/debrief/loadDebrief';

import { useIsPro } from './usePro';
import { useServices } from './useServices';

/** Returns the debrief of a session's report, or of one race's, for the sailor's tier. */
export function useDebrief(sessionId: string, report: SessionReport): DebriefWithEvents {
  const { repositories, databaseStore } = useServices();
  const commitCount = useStore(databaseStore, (state) => state.commitCount);
  const tier = useIsPro() ? 'pro' : 'free';
  return useMemo(
    () => loadDebrief(repositories, sessionId, report, tier),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- commitCount stands for the rows read
    [repositories, sessionId, report, tier, commitCount],
  );
}
