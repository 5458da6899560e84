import type { SessionRepository } from '@/database/repositories/sessionRepository';
import type { Session } from '@/database/schema';

export type FinishedSession = Session & { endedAt: number };

function isFinished(session: Session): session is FinishedSession {
  return session.endedAt !== null;
}

/** Returns null for a null `sessionId`, and for a session that is unknown or still recording. */
export function findFinishedSession(
  sessions: SessionRepository,
  sessionId: string | null,
): FinishedSession | null {
  const session = sessionId === null ? null : sessions.findSession(sessionId);
  return session && isFinished(session) ? session : null;
}

/** Whether `sessionId` names a session that is unknown or deleted. */
export function isSessionMissing(sessions: SessionRepository, sessionId: string): boolean {
  const session = sessions.findSession(sessionId);
  return session === null || session.deletedAt !== null;
}
