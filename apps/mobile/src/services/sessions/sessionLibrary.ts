import { encodeTrack, type TrackPoint } from '@luffline/core';

import type { Session } from '@/database/schema';

import type { ServiceContext } from '../context';

interface NewSession {
  name: string;
  boatId: string;
  /** At least one point, in time order. */
  trackPoints: TrackPoint[];
}

export interface SessionLibrary {
  /** Stores a complete track as a finished session, and returns the session's id. */
  createSession(session: NewSession): string;
  updateSession(sessionId: string, changes: Partial<Pick<Session, 'name' | 'headingSource'>>): void;
  /** Moves the session to Recently deleted. */
  deleteSession(sessionId: string): void;
  restoreSession(sessionId: string): void;
  /** Permanently removes a session that is in Recently deleted. */
  purgeSession(sessionId: string): void;
}

export function createSessionLibrary({
  ports: { clock, ids },
  repositories: { runTransaction, sessions, tracks },
}: Pick<ServiceContext, 'ports' | 'repositories'>): SessionLibrary {
  return {
    createSession({ trackPoints, ...fields }) {
      const id = ids.createId();
      const startedAt = trackPoints[0].t;
      const endedAt = trackPoints[trackPoints.length - 1].t;
      runTransaction(() => {
        sessions.insertSession({ ...fields, id, startedAt, endedAt, state: 'finished' });
        tracks.insertChunks(id, encodeTrack(trackPoints));
      });
      return id;
    },
    updateSession: sessions.updateSession,
    deleteSession: (sessionId) => sessions.deleteSession(sessionId, clock.getTimeMs()),
    restoreSession: sessions.restoreSession,
    purgeSession: sessions.purgeSession,
  };
}
