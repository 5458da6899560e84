import { groupByTime } from '@luffline/core';

import type { ReadOnlyRepositories } from '@/database/repositories';
import type { Session } from '@/database/schema';

/** Sessions that are analysed together because they overlap in time. Most groups have one. */
export interface SessionGroup {
  /** The sailor's own come first. */
  sessions: Session[];
  /** Undefined for a single session. */
  key: string | undefined;
  /** It has several sessions, or its one session was in such a group at its last analysis. */
  needsPlan: boolean;
}

type GroupRepositories = Pick<ReadOnlyRepositories, 'boats' | 'fleets' | 'sessions'>;

/**
 * Returns the groups in which a session is queued, was added or removed. That of `priorityId`
 * comes first, and then those with one of the sailor's own sessions.
 */
export function listOutdatedGroups(
  { boats, fleets, sessions }: GroupRepositories,
  excludedIds: string[],
  priorityId: string | null,
): SessionGroup[] {
  const storedKeys = fleets.getGroupKeys();
  const rivalIds = new Set(boats.listBoats().flatMap(({ id, isRival }) => (isRival ? id : [])));
  const getRivalOrder = ({ boatId }: Session): number => (rivalIds.has(boatId) ? 1 : 0);
  const getPriorityOrder = (group: SessionGroup): number =>
    group.sessions.some(({ id }) => id === priorityId) ? 0 : 1;
  const compareSessions = (first: Session, second: Session): number =>
    getRivalOrder(first) - getRivalOrder(second) || second.startedAt - first.startedAt;

  return groupByTime(
    sessions.listSessions().filter(({ id }) => !excludedIds.includes(id)),
    ({ startedAt, endedAt }) => ({ startT: startedAt, endT: endedAt ?? startedAt }),
  )
    .flatMap((group) => {
      const key =
        group.length > 1
          ? group
              .map(({ id }) => id)
              .sort()
              .join()
          : undefined;
      const hasChanged = group.some(({ id }) => storedKeys.get(id) !== key);
      if (!hasChanged && group.every(({ state }) => state === 'processed')) return [];
      return {
        sessions: group.sort(compareSessions),
        key,
        needsPlan: hasChanged || group.length > 1,
      };
    })
    .sort(
      (first, second) =>
        getPriorityOrder(first) - getPriorityOrder(second) ||
        compareSessions(first.sessions[0], second.sessions[0]),
    );
}
