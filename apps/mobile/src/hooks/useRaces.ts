import { resolveRaces, type RaceExtent, type StartLine } from '@luffline/core';
import { useMemo } from 'react';

import type { Race, Session } from '@/database/schema';
import { findStartLine } from '@/services/start/storedLines';

import { useQuery } from './useQuery';
import { useSessionAnalysis } from './useSessionAnalysis';

export type SessionRace = Race & RaceExtent;

/**
 * Returns a session's races in gun order, or null while its track loads. The track of a session
 * without races is not read.
 */
export function useRaces(session: Session | null): SessionRace[] | null {
  const rows = useQuery(
    ({ races }) => (session ? races.listRecords(session.id) : []),
    [session?.id],
  );
  const analysis = useSessionAnalysis(rows.length > 0 ? session : null);
  return useMemo(() => {
    if (rows.length === 0) return [];
    return analysis && resolveRaces(rows, analysis.samples);
  }, [rows, analysis]);
}

/** Returns the line of `race`, or the session's last line when `race` is null. */
export function useStartLine(sessionId: string, race: Race | null): StartLine | null {
  return useQuery(
    (repositories) => findStartLine(repositories, sessionId, race),
    [sessionId, race?.id, race?.startLineId],
  );
}
