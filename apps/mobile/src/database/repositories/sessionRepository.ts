import { CodedError } from '@luffline/core';
import type { EntityPayload } from '@luffline/protocol';
import { and, desc, eq, inArray, isNotNull, isNull, lte, ne, type SQL } from 'drizzle-orm';

import { boats, FINISHED_STATES, sessions, UNFINISHED_STATES, type Session } from '../schema';
import { isVisible } from '../visibility';
import type { RepositoryContext } from './context';
import { invalidateDependents } from './invalidateAnalyses';

type SessionChanges = Partial<Pick<Session, keyof EntityPayload<'session'> | 'state'>>;

/** Every list is ordered by start time, newest first. */
export interface SessionRepository {
  /** Finished sessions that are not deleted, of one boat or of all. */
  listSessions(boatId?: string): Session[];
  listDeletedSessions(): Session[];
  listUnprocessedSessions(): Session[];
  /** Also finds a session that is deleted or still recording. */
  findSession(sessionId: string): Session | null;
  /** The session that is recording or paused. */
  findUnfinishedSession(): Session | null;
  insertSession(session: typeof sessions.$inferInsert): void;
  /**
   * Setting `boatId` or `headingSource` queues the session for analysis. Throws when the new boat's
   * owner differs from the session's.
   */
  updateSession(sessionId: string, changes: SessionChanges): void;
  /** Moves the session to Recently deleted. */
  deleteSession(sessionId: string, deletedAt: number): void;
  restoreSession(sessionId: string): void;
  /** Permanently removes a session that is in Recently deleted. */
  purgeSession(sessionId: string): void;
  purgeSessionsDeletedBy(maxDeletedAt: number): void;
}

export function createSessionRepository({
  database,
  runTransaction,
  changeLog,
}: RepositoryContext): SessionRepository {
  function selectSessions(...conditions: (SQL | undefined)[]): Session[] {
    return database
      .select()
      .from(sessions)
      .where(and(isVisible(sessions), ne(sessions.state, 'downloading'), ...conditions))
      .orderBy(desc(sessions.startedAt))
      .all();
  }

  function findSession(sessionId: string): Session | null {
    return selectSessions(eq(sessions.id, sessionId)).at(0) ?? null;
  }

  function setColumns(sessionId: string, columns: Partial<Session>): void {
    database.update(sessions).set(columns).where(eq(sessions.id, sessionId)).run();
  }

  function assertSameOwner(sessionId: string, boatId: string): void {
    const session = findSession(sessionId);
    const boat = database.select().from(boats).where(eq(boats.id, boatId)).get();
    if (session?.accountId !== boat?.accountId) {
      throw new CodedError(
        'account.errors.differentOwner',
        `session ${sessionId} and boat ${boatId} must have the same accountId`,
      );
    }
  }

  function purgeSessions(condition: SQL): void {
    runTransaction(() =>
      database
        .delete(sessions)
        .where(and(isNotNull(sessions.deletedAt), condition))
        .run(),
    );
  }

  return {
    listSessions: (boatId) =>
      selectSessions(
        isNull(sessions.deletedAt),
        inArray(sessions.state, FINISHED_STATES),
        boatId === undefined ? undefined : eq(sessions.boatId, boatId),
      ),

    listDeletedSessions: () => selectSessions(isNotNull(sessions.deletedAt)),

    listUnprocessedSessions: () =>
      selectSessions(isNull(sessions.deletedAt), eq(sessions.state, 'finished')),

    findSession,

    findUnfinishedSession: () =>
      selectSessions(inArray(sessions.state, UNFINISHED_STATES)).at(0) ?? null,

    insertSession: (session) =>
      runTransaction(() => {
        database.insert(sessions).values(session).run();
        changeLog.recordSave('session', session.id);
      }),

    updateSession: (sessionId, changes) =>
      runTransaction(() => {
        if (changes.boatId) assertSameOwner(sessionId, changes.boatId);
        setColumns(sessionId, changes);
        // A download may just have deleted the session, and its tombstone must stay its version.
        if (!findSession(sessionId)?.deletedAt) changeLog.recordSave('session', sessionId);
        const key = { entityType: 'session', entityId: sessionId } as const;
        invalidateDependents(database, key, {}, Object.keys(changes));
      }),

    deleteSession: (sessionId, deletedAt) =>
      runTransaction(() => {
        setColumns(sessionId, { deletedAt });
        changeLog.recordDeletion('session', sessionId);
      }),

    restoreSession: (sessionId) =>
      runTransaction(() => {
        setColumns(sessionId, { deletedAt: null, synced: false });
        changeLog.recordRestore(sessionId);
      }),

    purgeSession: (sessionId) => purgeSessions(eq(sessions.id, sessionId)),

    purgeSessionsDeletedBy: (maxDeletedAt) => purgeSessions(lte(sessions.deletedAt, maxDeletedAt)),
  };
}
