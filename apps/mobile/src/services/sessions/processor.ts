import { ANALYSIS_VERSION } from '@luffline/core';

import { createProcessingStore, type ProcessingStore } from '@/store/processingStore';

import type { ServiceContext } from '../context';
import type { Analyzer } from './analyzer';
import { processGroup } from './processGroup';
import { listOutdatedGroups, type SessionGroup } from './sessionGroups';

export interface Processor {
  store: ProcessingStore;
  /** Analyses a queued session, with its fleet, before the rest of the queue. */
  prioritizeSession(sessionId: string): void;
  retryFailedSessions(): void;
  /** Resolves once no session is waiting for analysis, or the app is in the background. */
  waitUntilIdle(): Promise<void>;
}

type ProcessorDependencies = Pick<ServiceContext, 'ports' | 'repositories' | 'databaseStore'> & {
  analyzer: Analyzer;
};

/**
 * Processes every session in state `finished` or `polarChanged`, now and after each commit. Those
 * states are the queue, so work that process death interrupts resumes at the next launch.
 */
export function launchProcessor({
  ports: { appState, clock, crashReporter },
  repositories,
  databaseStore,
  analyzer,
}: ProcessorDependencies): Processor {
  const store = createProcessingStore();
  let activeRun: Promise<void> | null = null;
  let listedRevision: string | null = null;
  let priorityId: string | null = null;
  let isBatchOutdated = false;

  /** Most commits change no session, and then cost one small query. */
  function listBatch(): SessionGroup[] {
    const revision = repositories.sessions.getInputRevision();
    if (revision === listedRevision) return [];
    const groups = listOutdatedGroups(repositories, store.getState().failedSessionIds, priorityId);
    isBatchOutdated = false;
    listedRevision = groups.length === 0 ? revision : null;
    return groups;
  }

  function onFailure(sessionIds: string[], error: unknown): void {
    crashReporter.reportError(error, 'processSession');
    store.setState((state) => ({ failedSessionIds: [...state.failedSessionIds, ...sessionIds] }));
  }

  async function processBatch(groups: SessionGroup[]): Promise<void> {
    const totalCount = groups.flatMap(({ sessions }) => sessions).length;
    let earlierCount = 0;
    for (const group of groups) {
      const onProgress = (fraction: number): void => {
        const completedCount = earlierCount + Math.floor(fraction * group.sessions.length);
        store.setState({ completedCount, totalCount });
      };
      const isPreempted = (): boolean =>
        isBatchOutdated && !group.sessions.some(({ id }) => id === priorityId);
      onProgress(0);
      await processGroup(group, {
        analyzer,
        clock,
        repositories,
        onProgress,
        onFailure,
        isPreempted,
      });
      if (isBatchOutdated || !appState.isForeground()) break;
      earlierCount += group.sessions.length;
    }
    store.setState({ completedCount: 0, totalCount: 0 });
  }

  async function drainQueue(): Promise<void> {
    try {
      await clock.yieldToUi();
      for (let batch = listBatch(); batch.length > 0; batch = listBatch()) {
        await processBatch(batch);
        // In the background `yieldToUi` does not wait, so a long queue would delay fixes and start signals.
        if (!appState.isForeground()) break;
      }
    } catch (error) {
      crashReporter.reportError(error, 'drainProcessingQueue');
    } finally {
      activeRun = null;
    }
  }

  function startRun(): Promise<void> {
    return (activeRun ??= drainQueue());
  }

  function resumeProcessing(): void {
    try {
      repositories.analyses.invalidateOtherVersions(ANALYSIS_VERSION);
    } catch (error) {
      // A full disk must not stop the app from opening. The next return to the foreground retries.
      crashReporter.reportError(error, 'invalidateOtherVersions');
    }
    void startRun();
  }

  appState.subscribe((isForeground) => {
    if (isForeground) resumeProcessing();
  });
  databaseStore.subscribe(() => void startRun());
  resumeProcessing();

  return {
    store,
    waitUntilIdle: startRun,
    prioritizeSession(sessionId) {
      priorityId = sessionId;
      isBatchOutdated = true;
    },
    retryFailedSessions() {
      store.setState({ failedSessionIds: [] });
      listedRevision = null;
      void startRun();
    },
  };
}
