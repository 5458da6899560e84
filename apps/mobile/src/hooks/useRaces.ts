import type { RaceReport, StartLine } from '@luffline/core';

import type { Race, Session } from '@/database/schema';
import { findStartLine } from '@/services/start/storedLines';

import { useQuery } from './useQuery';
import { useSessionReport } from './useSessionAnalysis';

export type SessionRace = RaceReport;

/** Returns a session's races in gun order, or null until it has been analysed. */
export function useRaces(session: Session | null): SessionRace[] | null {
  return useSessionReport(session)?.races ?? null;
}

/** Returns the line of `race`, or the session's last line when `race` is null. */
export function useStartLine(sessionId: string, race: Race | null): StartLine | null {
  return useQuery(
    (repositories) => findStartLine(repositories, sessionId, race),
    [sessionId, race?.id, race?.startLineId],
  );
}
