import { ANALYSIS_VERSION } from '@luffline/core';

import type { ServiceContext } from '../context';
import { isStorageFullError } from '../errors';
import type { StartServices } from '../start';

export interface Compactor {
  /** Resolves once nothing is left to compact, or the app is in the background. */
  waitUntilIdle(): Promise<void>;
}

interface CompactorContext extends Pick<
  ServiceContext,
  'ports' | 'repositories' | 'databaseStore'
> {
  start: StartServices;
}

/**
 * Shrinks the rows that an earlier release stored, and returns free pages to the disk after each
 * commit. Each step is one atomic statement, so process death or a full disk only postpones the rest.
 */
export function launchCompactor({
  ports: { appState, clock, crashReporter },
  repositories: { analyses, storage, tracks },
  databaseStore,
  start,
}: CompactorContext): Compactor {
  let activeRun: Promise<void> | null = null;
  let areRowsConverted = false;

  function reportFailure(error: unknown): void {
    if (!isStorageFullError(error)) crashReporter.reportError(error, 'compactDatabase');
  }

  function* compactInSteps(): Generator<void> {
    if (!areRowsConverted) {
      for (const sessionId of analyses.listOutdatedReportIds(ANALYSIS_VERSION)) {
        yield analyses.discardOutdatedReport(sessionId, ANALYSIS_VERSION);
      }
      for (const chunkKey of tracks.listJsonChunkKeys()) yield tracks.convertJsonChunk(chunkKey);
      areRowsConverted = true;
    }
    while (storage.releaseFreePages()) yield;
  }

  /** In the background `yieldToUi` does not wait, so a long job would delay fixes and signals. */
  async function compactInForeground(): Promise<void> {
    try {
      const steps = compactInSteps();
      do await clock.yieldToUi();
      while (appState.isForeground() && !steps.next().done);
    } catch (error) {
      reportFailure(error);
    } finally {
      activeRun = null;
    }
  }

  /**
   * This one step blocks for seconds, so it runs behind the splash screen, where no countdown or
   * watch command waits for it. It follows the conversion, which leaves less data to copy.
   */
  function enablePageRelease(): void {
    const isTimerRunning = start.timer.store.getState().gunT !== null;
    if (isTimerRunning || !appState.isForeground()) return;
    try {
      if (tracks.listJsonChunkKeys().length === 0) storage.enablePageRelease();
    } catch (error) {
      reportFailure(error);
    }
  }

  function startRun(): Promise<void> {
    return (activeRun ??= compactInForeground());
  }

  enablePageRelease();
  appState.subscribe((isForeground) => {
    if (isForeground) void startRun();
  });
  databaseStore.subscribe(() => void startRun());
  void startRun();

  return { waitUntilIdle: startRun };
}
