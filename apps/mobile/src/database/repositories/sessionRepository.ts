import { DAY_MS } from '@luffline/core';
import type { EntityPayload } from '@luffline/protocol';
import { and, desc, eq, gt, inArray, isNotNull, isNull, lte, ne, sql, type SQL } from 'drizzle-orm';

import { BACKDATED } from '../changeLog';
import { saveKnownTime } from '../latestKnownTime';
import { FINISHED_STATES, sessions, UNFINISHED_STATES, type Session } from '../schema';
import { findSignedInAccount, isVisible } from '../visibility';
import type { RepositoryContext } from './context';
import { assignBoatOwner, resolveBoatId } from './sync/sessionOwnership';

type SessionChanges = Partial<Pick<Session, keyof EntityPayload<'session'> | 'state'>>;

/** Every list is ordered by start time, newest first. */
export interface SessionRepository {
  /** Finished sessions that are not deleted, of one boat or of all. */
  listSessions(boatId?: string): Session[];
  listDeletedSessions(): Session[];
  /**
   * Returns a value that changes whenever one of `sessionIds`, or by default any session, enters or
   * leaves `listSessions` or has a new input. It is much cheaper than listing them.
   */
  getInputRevision(sessionIds?: string[]): string;
  /** Also finds a session that is deleted or still recording. */
  findSession(sessionId: string): Session | null;
  /** The session that is recording or paused. */
  findUnfinishedSession(): Session | null;
  /** The session belongs to the signed-in account, on its copy of the boat if that is unowned. */
  insertSession(session: typeof sessions.$inferInsert, options?: { isBackdated: boolean }): void;
  /**
   * A session never loses its owner to a change of boat: it moves to the account's copy of an
   * unowned boat. An unowned session that moves to the account's boat joins the account.
   */
  updateSession(sessionId: string, changes: SessionChanges): void;
  /** Moves the session to Recently deleted. */
  deleteSession(sessionId: string, deletedAt: number): void;
  restoreSession(sessionId: string): void;
  /** Permanently removes a session that is in Recently deleted. */
  purgeSession(sessionId: string): void;
  /** Dates at `nowMs` each deletion whose clock was over a day behind and has since caught up. */
  correctDeletionTimes(nowMs: number): void;
  /** Hides the sessions deleted by `maxDeletedAt`, and shows every later one again. */
  expireSessionsDeletedBy(maxDeletedAt: number, nowMs: number): void;
  purgeSessionsExpiredBy(maxExpiredAt: number): void;
}

export function createSessionRepository(context: RepositoryContext): SessionRepository {
  const { database, runTransaction, changeLog } = context;

  function selectSessions(...conditions: (SQL | undefined)[]): Session[] {
    return database
      .select()
      .from(sessions)
      .where(
        and(
          isVisible(sessions),
          ne(sessions.state, 'downloading'),
          isNull(sessions.expiredAt),
          ...conditions,
        ),
      )
      .orderBy(desc(sessions.startedAt))
      .all();
  }

  function findSession(sessionId: string): Session | null {
    return selectSessions(eq(sessions.id, sessionId)).at(0) ?? null;
  }

  function saveSession(entityId: string, fields: Partial<Session>): void {
    changeLog.saveEntity({ entityType: 'session', entityId }, fields);
  }

  function moveSession(sessionId: string, boatId: string): void {
    const accountId = findSession(sessionId)?.accountId ?? null;
    if (accountId === null) assignBoatOwner(context, sessionId, boatId);
    saveSession(sessionId, { boatId: resolveBoatId(context, boatId, accountId) });
  }

  function setExpiredAt(expiredAt: number | null, ...conditions: SQL[]): void {
    database
      .update(sessions)
      .set({ expiredAt })
      .where(and(...conditions))
      .run();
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

    getInputRevision: (sessionIds) =>
      database
        .select({
          revision: sql<string>`json_array(count(*), sum(${sessions.startedAt}), sum(${sessions.inputRevision}))`,
        })
        .from(sessions)
        .where(
          and(
            isVisible(sessions),
            isNull(sessions.deletedAt),
            inArray(sessions.state, FINISHED_STATES),
            sessionIds && inArray(sessions.id, sessionIds),
          ),
        )
        .all()[0].revision,

    findSession,

    findUnfinishedSession: () =>
      selectSessions(inArray(sessions.state, UNFINISHED_STATES)).at(0) ?? null,

    insertSession: (session, options) =>
      runTransaction(() => {
        const accountId = findSignedInAccount(database)?.id ?? null;
        const boatId = resolveBoatId(context, session.boatId, accountId);
        const key = { entityType: 'session', entityId: session.id } as const;
        changeLog.saveEntity(
          key,
          { ...session, boatId },
          options?.isBackdated ? BACKDATED : undefined,
        );
      }),

    updateSession: (sessionId, { boatId, ...changes }) =>
      runTransaction(() => {
        if (boatId) moveSession(sessionId, boatId);
        saveSession(sessionId, changes);
      }),

    deleteSession: (sessionId, deletedAt) =>
      runTransaction(() => changeLog.deleteSession(sessionId, deletedAt)),

    restoreSession: (sessionId) => runTransaction(() => changeLog.restoreSession(sessionId)),

    purgeSession: (sessionId) => purgeSessions(eq(sessions.id, sessionId)),

    correctDeletionTimes: (nowMs) =>
      runTransaction(() => {
        saveKnownTime(database, nowMs);
        const wasClockBehind = gt(sql`${sessions.minDeletedAt} - ${sessions.deletedAt}`, DAY_MS);
        database
          .update(sessions)
          .set({ deletedAt: nowMs })
          .where(and(wasClockBehind, lte(sessions.minDeletedAt, nowMs), isNull(sessions.expiredAt)))
          .run();
      }),

    expireSessionsDeletedBy: (maxDeletedAt, nowMs) =>
      runTransaction(() => {
        setExpiredAt(nowMs, lte(sessions.deletedAt, maxDeletedAt), isNull(sessions.expiredAt));
        setExpiredAt(null, gt(sessions.deletedAt, maxDeletedAt), isNotNull(sessions.expiredAt));
      }),

    purgeSessionsExpiredBy: (maxExpiredAt) => purgeSessions(lte(sessions.expiredAt, maxExpiredAt)),
  };
}
