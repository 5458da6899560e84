import type { Session } from '@/database/schema';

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
