import { groupByTime } from '@luffline/core';

import type { ReadOnlyRepositories } from '@/database/repositories';
import type { Session } from '@/database/schema';

/** About half a second of work without a JIT. */
const POLAR_GROUP_SESSION_COUNT = 25;

/** Sessions that are processed together. Most groups have one. */
export interface SessionGroup {
  /**
   * `planFleets` finds the fleets among sessions that overlap in time, or did at their last
   * analysis, and then analyses them. `analyze` keeps the stored fleet of its one session.
   * `applyPolars` reads no track.
   */
  task: 'planFleets' | 'analyze' | 'applyPolars';
  /** The sailor's own come first. */
  sessions: Session[];
}

type GroupRepositories = Pick<ReadOnlyRepositories, 'analyses' | 'boats' | 'fleets' | 'sessions'>;

/** Identifies a set of overlapping sessions. It is undefined for a single session. */
export function createGroupKey(sessions: Session[]): string | undefined {
  if (sessions.length === 1) return undefined;
  return sessions
    .map(({ id }) => id)
    .sort()
    .join();
}

/** No fleet depends on a polar, so a member in state `polarChanged` is processed alone. */
function groupOutdatedSessions(
  allSessions: Session[],
  storedKeys: Map<string, string>,
): SessionGroup[] {
  return groupByTime(allSessions, ({ startedAt, endedAt }) => ({
    startT: startedAt,
    endT: endedAt ?? startedAt,
  })).flatMap((sessions): SessionGroup[] => {
    const key = createGroupKey(sessions);
    const hasNewMembers = sessions.some(({ id }) => storedKeys.get(id) !== key);
    const hasNewInput = sessions.length > 1 && sessions.some(({ state }) => state === 'finished');
    if (hasNewMembers || hasNewInput) return [{ task: 'planFleets', sessions }];
    return sessions
      .filter(({ state }) => state !== 'processed')
      .map((session) => ({ task: 'analyze', sessions: [session] }));
  });
}

function createPolarGroups(sessions: Session[]): SessionGroup[] {
  const groups: SessionGroup[] = [];
  for (let offset = 0; offset < sessions.length; offset += POLAR_GROUP_SESSION_COUNT) {
    groups.push({
      task: 'applyPolars',
      sessions: sessions.slice(offset, offset + POLAR_GROUP_SESSION_COUNT),
    });
  }
  return groups;
}

/**
 * Returns the groups in which a session is queued, was added or removed. That of `priorityId`
 * comes first, then the analyses of the sailor's own sessions, then rivals', and `applyPolars` last.
 */
export function listOutdatedGroups(
  { analyses, boats, fleets, sessions }: GroupRepositories,
  excludedIds: string[],
  priorityId: string | null,
): SessionGroup[] {
  const rivalIds = new Set(boats.listBoats().flatMap(({ id, isRival }) => (isRival ? id : [])));
  const getRivalOrder = ({ boatId }: Session): number => (rivalIds.has(boatId) ? 1 : 0);
  const getPriorityOrder = (group: SessionGroup): number =>
    group.sessions.some(({ id }) => id === priorityId) ? 0 : 1;
  const compareSessions = (first: Session, second: Session): number =>
    getRivalOrder(first) - getRivalOrder(second) || second.startedAt - first.startedAt;

  const includedSessions = sessions.listSessions().filter(({ id }) => !excludedIds.includes(id));
  const groups = groupOutdatedSessions(includedSessions, fleets.getGroupKeys());
  for (const group of groups) group.sessions.sort(compareSessions);
  groups.sort(
    (first, second) =>
      getPriorityOrder(first) - getPriorityOrder(second) ||
      compareSessions(first.sessions[0], second.sessions[0]),
  );

  const aggregateOnlyIds = new Set(analyses.listAggregateOnlyIds());
  // The screen that shows `priorityId` computes its analysis anyway, and the analyzer shares it.
  const needsTrack = ({ task, sessions: [{ id, state }] }: SessionGroup): boolean =>
    task === 'planFleets' || state === 'finished' || id === priorityId || !aggregateOnlyIds.has(id);
  const polarSessions = groups.flatMap((group) => (needsTrack(group) ? [] : group.sessions));
  return [...groups.filter(needsTrack), ...createPolarGroups(polarSessions)];
}
