import { ANALYSIS_VERSION } from '@luffline/core';

import { createProcessingStore, type ProcessingStore } from '@/store/processingStore';

import type { ServiceContext } from '../context';
import type { Analyzer } from './analyzer';
import { processSession } from './processSession';

export interface Processor {
  store: ProcessingStore;
  retryFailedSessions(): void;
  /** Resolves once no session is waiting for analysis. */
  waitUntilIdle(): Promise<void>;
}

type ProcessorDependencies = Pick<ServiceContext, 'ports' | 'repositories' | 'databaseStore'> & {
  analyzer: Analyzer;
};

/**
 * Processes every session in state `finished`, now and after each commit. That state is the
 * queue, so work that a kill interrupts resumes at the next launch.
 */
export function launchProcessor({
  ports: { clock, crashReporter },
  repositories,
  databaseStore,
  analyzer,
}: ProcessorDependencies): Processor {
  const store = createProcessingStore();
  let activeRun: Promise<void> | null = null;

  /** The sailor's own sessions come first, so that they do not wait for a whole fleet. */
  function listQueuedIds(): string[] {
    const { failedSessionIds } = store.getState();
    const sessions = repositories.sessions.listUnprocessedSessions();
    const rivalSessions = sessions.filter(
      ({ boatId }) => repositories.boats.findBoat(boatId)?.isRival,
    );
    return [...sessions.filter((session) => !rivalSessions.includes(session)), ...rivalSessions]
      .map((session) => session.id)
      .filter((sessionId) => !failedSessionIds.includes(sessionId));
  }

  async function processIfQueued(sessionId: string): Promise<void> {
    // Read again, because the sailor or sync may have changed it since the batch was listed.
    const session = repositories.sessions.findSession(sessionId);
    if (session?.state !== 'finished') return;
    try {
      await processSession(session, analyzer, repositories);
    } catch (error) {
      crashReporter.reportError(error, 'processSession');
      store.setState((state) => ({ failedSessionIds: [...state.failedSessionIds, sessionId] }));
    }
  }

  async function processBatch(sessionIds: string[]): Promise<void> {
    for (const [index, sessionId] of sessionIds.entries()) {
      store.setState({ completedCount: index, totalCount: sessionIds.length });
      await clock.yieldToUi();
      await processIfQueued(sessionId);
    }
    store.setState({ completedCount: 0, totalCount: 0 });
  }

  async function drainQueue(): Promise<void> {
    try {
      await clock.yieldToUi();
      for (let batch = listQueuedIds(); batch.length > 0; batch = listQueuedIds()) {
        await processBatch(batch);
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

  try {
    repositories.analyses.invalidateOtherVersions(ANALYSIS_VERSION);
  } catch (error) {
    // A full disk must not stop the app from opening.
    crashReporter.reportError(error, 'invalidateOtherVersions');
  }
  databaseStore.subscribe(() => void startRun());
  void startRun();

  return {
    store,
    waitUntilIdle: startRun,
    retryFailedSessions() {
      store.setState({ failedSessionIds: [] });
      void startRun();
    },
  };
}
