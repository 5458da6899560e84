import {
  selectFleetInput,
  type FleetInput,
  type FleetPlan,
  type FleetReport,
} from '@luffline/core';
import {
  and,
  count,
  desc,
  eq,
  gt,
  inArray,
  isNotNull,
  isNull,
  max,
  sql,
  type SQL,
} from 'drizzle-orm';

import { invalidateAnalyses } from '../invalidateAnalyses';
import { concurrentSessions, entityVersions, fleets, sessions } from '../schema';
import { isVisible } from '../visibility';
import type { RepositoryContext } from './context';

/** Two or more sessions that overlap in time and position. */
export interface Fleet {
  /** It can change when the fleet is analysed again, so a link names one of `sessionIds`. */
  id: string;
  sessionIds: string[];
  startT: number;
  endT: number;
  /** Changes whenever a member's analysis does. */
  revision: number;
}

export interface FleetRepository {
  /** Newest first. */
  listFleets(): Fleet[];
  findFleet(sessionId: string): Fleet | null;
  /** The report of the session's fleet. Null without a fleet, and while it is being analysed. */
  findReport(sessionId: string): FleetReport | null;
  findInput(sessionId: string): FleetInput | null;
  /** Maps each session to the `groupKey` that it was last saved with. */
  getGroupKeys(): Map<string, string>;
  /** When a gun, line or mark of the session was last edited, or 0. */
  getCourseEditedAt(sessionId: string): number;
  /** Replaces the fleets of `sessionIds`, and queues their former and new members for analysis. */
  savePlans(sessionIds: string[], groupKey: string | undefined, plans: FleetPlan[]): void;
  saveReport(plan: FleetPlan, report: FleetReport): void;
}

export function createFleetRepository({
  database,
  runTransaction,
}: RepositoryContext): FleetRepository {
  const { sessionId: sessionIdColumn, fleetId: fleetIdColumn } = concurrentSessions;

  function selectFleetIds(sessionIds: string[]): SQL {
    return sql`(select ${fleetIdColumn} from ${concurrentSessions} where ${inArray(sessionIdColumn, sessionIds)})`;
  }

  function selectFleets(condition: SQL): Fleet[] {
    const startT = sql<number>`min(${sessions.startedAt})`;
    return database
      .select({
        id: sql<string>`${fleetIdColumn}`,
        sessionIds: sql`json_group_array(${sessions.id})`.mapWith((json): string[] =>
          JSON.parse(json).sort(),
        ),
        startT,
        endT: sql<number>`max(${sessions.endedAt})`,
        revision: sql<number>`total(${sessions.inputRevision})`,
      })
      .from(concurrentSessions)
      .innerJoin(sessions, eq(sessions.id, sessionIdColumn))
      .where(and(condition, isVisible(sessions), isNull(sessions.deletedAt)))
      .groupBy(fleetIdColumn)
      .having(gt(count(), 1))
      .orderBy(desc(startT))
      .all();
  }

  function invalidateMembers(sessionIds: string[]): void {
    const memberIds = database
      .select({ sessionId: sessionIdColumn })
      .from(concurrentSessions)
      .where(and(inArray(sessionIdColumn, sessionIds), isNotNull(concurrentSessions.fleetInput)));
    invalidateAnalyses(database, inArray(sessions.id, memberIds));
  }

  function insertSession(sessionId: string, groupKey: string, plans: FleetPlan[]): void {
    const plan = plans.find(({ sessionIds }) => sessionIds.includes(sessionId));
    const fleetInput = plan && selectFleetInput(plan, sessionId);
    database
      .insert(concurrentSessions)
      .values({ sessionId, groupKey, fleetId: plan?.sessionIds[0], fleetInput })
      .run();
  }

  return {
    listFleets: () => selectFleets(isNotNull(fleetIdColumn)),

    findFleet: (sessionId) =>
      selectFleets(inArray(fleetIdColumn, selectFleetIds([sessionId]))).at(0) ?? null,

    findReport: (sessionId) =>
      database
        .select({ report: fleets.report })
        .from(fleets)
        .where(inArray(fleets.id, selectFleetIds([sessionId])))
        .get()?.report ?? null,

    findInput: (sessionId) =>
      database
        .select({ fleetInput: concurrentSessions.fleetInput })
        .from(concurrentSessions)
        .where(eq(sessionIdColumn, sessionId))
        .get()?.fleetInput ?? null,

    getGroupKeys: () =>
      new Map(
        database
          .select({ sessionId: sessionIdColumn, groupKey: concurrentSessions.groupKey })
          .from(concurrentSessions)
          .all()
          .map(({ sessionId, groupKey }) => [sessionId, groupKey]),
      ),

    getCourseEditedAt: (sessionId) =>
      database
        .select({ editedAt: max(entityVersions.updatedAt) })
        .from(entityVersions)
        .where(
          and(
            eq(entityVersions.sessionId, sessionId),
            inArray(entityVersions.entityType, ['race', 'startLine', 'markCorrection']),
          ),
        )
        .get()?.editedAt ?? 0,

    savePlans: (sessionIds, groupKey, plans) =>
      runTransaction(() => {
        invalidateMembers(sessionIds);
        database
          .delete(fleets)
          .where(inArray(fleets.id, selectFleetIds(sessionIds)))
          .run();
        database.delete(concurrentSessions).where(inArray(sessionIdColumn, sessionIds)).run();
        if (groupKey === undefined) return;

        for (const plan of plans) database.insert(fleets).values({ id: plan.sessionIds[0] }).run();
        for (const sessionId of sessionIds) insertSession(sessionId, groupKey, plans);
        invalidateMembers(sessionIds);
      }),

    saveReport: (plan, report) =>
      runTransaction(() => {
        database.update(fleets).set({ report }).where(eq(fleets.id, plan.sessionIds[0])).run();
      }),
  };
}
