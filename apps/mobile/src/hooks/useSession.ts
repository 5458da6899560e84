import type { Session, SessionNote } from '@/database/schema';

import { useBoats } from './useBoats';
import { useQuery } from './useQuery';

/** Returns null for a session that is unknown or deleted. */
export function useSession(sessionId: string): Session | null {
  const session = useQuery(({ sessions }) => sessions.findSession(sessionId), [sessionId]);
  return session?.deletedAt === null ? session : null;
}

/** Also returns null for a session that is recording or paused. */
export function useFinishedSession(sessionId: string): Session | null {
  const session = useSession(sessionId);
  return session?.endedAt === null ? null : session;
}

/** Finished sessions, newest first. */
export function useSessions(boatId?: string): Session[] {
  return useQuery(({ sessions }) => sessions.listSessions(boatId), [boatId]);
}

/** Finished sessions, newest first, divided between the sailor's boats and the rivals'. */
export function useSessionsByOwner(): Record<'own' | 'rivals', Session[]> {
  const sessions = useSessions();
  const rivalIds = new Set(useBoats().flatMap(({ id, isRival }) => (isRival ? id : [])));
  return {
    own: sessions.filter(({ boatId }) => !rivalIds.has(boatId)),
    rivals: sessions.filter(({ boatId }) => rivalIds.has(boatId)),
  };
}

export function useSessionNotes(sessionId: string): SessionNote[] {
  return useQuery(({ sessionNotes }) => sessionNotes.listRecords(sessionId), [sessionId]);
}
