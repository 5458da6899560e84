import type { SessionReview } from '@luffline/core';

import type { Session } from '@/database/schema';

import { useMarineRequest } from './useMarineRequest';
import { useQuery } from './useQuery';
import type { SessionRace } from './useRaces';
import { useServices } from './useServices';
import { useSessionAnalysis } from './useSessionAnalysis';

/**
 * Returns the findings of a session or of one race, or null while its track loads. It also requests
 * the session's marine data, because a current can explain away a finding.
 */
export function useSessionReview(session: Session, race: SessionRace | null): SessionReview | null {
  const { coach } = useServices();
  const raceId = race?.id ?? null;
  const isAnalyzed = useSessionAnalysis(session, raceId) !== null;

  useMarineRequest(session.id);

  return useQuery(
    () => (isAnalyzed ? coach.getReview(session, raceId) : null),
    [session.id, raceId, isAnalyzed],
  );
}
