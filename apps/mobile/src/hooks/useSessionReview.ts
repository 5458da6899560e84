import type { SessionReview } from '@luffline/core';
import { useEffect, useEffectEvent } from 'react';

import type { Session } from '@/database/schema';

import { useAction } from './useAction';
import type { SessionRace } from './useRaces';
import { useQuery } from './useQuery';
import { useServices } from './useServices';
import { useSessionAnalysis } from './useSessionAnalysis';

/**
 * Returns the findings of a session or of one race, or null while its track loads. It also requests
 * the session's marine data, because a current can explain away a finding.
 */
export function useSessionReview(session: Session, race: SessionRace | null): SessionReview | null {
  const { coach, weather } = useServices();
  const raceId = race?.id ?? null;
  const isAnalysed = useSessionAnalysis(session, race?.timeRange) !== null;

  const ensureMarineRecords = useEffectEvent(useAction(weather.marineFetcher.ensureRecords).run);
  useEffect(() => void ensureMarineRecords(session.id), [session.id]);

  return useQuery(
    () => (isAnalysed ? coach.getReview(session, raceId) : null),
    [session.id, raceId, isAnalysed],
  );
}
