import {
  createFleetReport,
  measureMember,
  planFleets,
  runInSequence,
  downsampleSession,
  type FleetPlan,
  type MeasuredRace,
  type Steps,
  type DownsampledSession,
} from '@luffline/core';

import type { Repositories } from '@/database/repositories';
import type { Session } from '@/database/schema';
import type { Clock } from '@/ports/clock';

import { runWithYields } from '../runWithYields';
import { loadSessionInput, type Analyzer } from './analyzer';
import { applyPolars } from './applyPolars';
import { aggregateAnalysis, saveSessionAnalysis } from './saveSessionAnalysis';
import { createGroupKey, type SessionGroup } from './sessionGroups';

/** The part of a fleet's work that comes before its members' analyses. */
const PLAN_FRACTION = 0.3;

export interface GroupDependencies {
  analyzer: Analyzer;
  clock: Clock;
  repositories: Repositories;
  onProgress(fraction: number): void;
  onFailure(sessionIds: string[], error: unknown): void;
  /** Whether a session outside the group is waiting on screen. */
  isPreempted(): boolean;
}

/** Where the sailors' entries conflict, the session that was edited last applies. */
function* planGroup(repositories: Repositories, sessions: Session[]): Steps<FleetPlan[]> {
  const sortedSessions = sessions
    .map((session) => ({ ...session, editedAt: repositories.fleets.getCourseEditedAt(session.id) }))
    .sort((first, second) => second.editedAt - first.editedAt || (first.id < second.id ? -1 : 1));
  const downsampledSessions: DownsampledSession[] = [];
  for (const session of sortedSessions) {
    const input = yield* loadSessionInput(repositories, session);
    downsampledSessions.push(yield* downsampleSession(session.id, input));
    yield downsampledSessions.length / sessions.length;
  }
  return yield* planFleets(downsampledSessions);
}

/** Stores the group's fleets. Returns null if one of its sessions changed in the meantime. */
async function savePlans(
  { sessions }: SessionGroup,
  { clock, repositories, onProgress }: GroupDependencies,
): Promise<FleetPlan[] | null> {
  const sessionIds = sessions.map(({ id }) => id);
  const revision = repositories.sessions.getInputRevision(sessionIds);
  const steps = planGroup(repositories, sessions);
  const plans = await runWithYields(steps, clock, (fraction) =>
    onProgress(fraction * PLAN_FRACTION),
  );
  if (repositories.sessions.getInputRevision(sessionIds) !== revision) return null;
  repositories.fleets.savePlans(sessionIds, createGroupKey(sessions), plans);
  return plans;
}

/**
 * Analyses the queued sessions of `group`, each with its fleet's wind and races, and holds one
 * whole track at a time. It stops if it is preempted, or a session changes or fails, which leaves
 * the group outdated.
 */
export async function processGroup(
  group: SessionGroup,
  dependencies: GroupDependencies,
): Promise<void> {
  const { analyzer, clock, repositories, onProgress, onFailure, isPreempted } = dependencies;
  const sessionIds = group.sessions.map(({ id }) => id);
  let activeIds = sessionIds;
  try {
    if (group.task === 'applyPolars') {
      return await runWithYields(applyPolars(repositories, group.sessions), clock);
    }
    const plans = group.task === 'planFleets' ? await savePlans(group, dependencies) : [];
    if (!plans) return;

    const revision = repositories.sessions.getInputRevision(sessionIds);
    // A session in any other state belongs to another task, which the next batch lists.
    const queuedState = group.task === 'planFleets' ? 'finished' : group.sessions[0].state;
    const queue = sessionIds
      .flatMap((id) => repositories.sessions.findSession(id) ?? [])
      .filter(({ state }) => state === queuedState);
    const measuredRaces: MeasuredRace[] = [];
    for (const [index, session] of queue.entries()) {
      if (index > 0 && isPreempted()) return;
      activeIds = [session.id];
      onProgress(PLAN_FRACTION + ((1 - PLAN_FRACTION) * index) / queue.length);
      await clock.yieldToUi();
      const analysis = await analyzer.loadAnalysis(session);
      const polar = repositories.polars.findActivePolar(session.boatId);
      const aggregates = await runWithYields(aggregateAnalysis(analysis, polar), clock);
      if (plans.length > 0) {
        measuredRaces.push(...(await runWithYields(measureMember(session.id, analysis), clock)));
      }
      // One transaction, so that process death never leaves a processed fleet without its report.
      const completedPlans = index === queue.length - 1 ? plans : [];
      const reports = await runWithYields(
        runInSequence(completedPlans.map((plan) => createFleetReport(plan, measuredRaces))),
        clock,
      );
      if (repositories.sessions.getInputRevision(sessionIds) !== revision) return;

      repositories.runTransaction(() => {
        saveSessionAnalysis(repositories, session, analysis.report, aggregates);
        completedPlans.forEach((plan, planIndex) =>
          repositories.fleets.saveReport(plan, reports[planIndex]),
        );
      });
    }
  } catch (error) {
    onFailure(activeIds, error);
  }
}
