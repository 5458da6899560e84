import {
  analyzeSessionInSteps,
  createPolarLearner,
  selectRacingSamples,
  type LearnedPolar,
} from '@luffline/core';

import type { ServiceContext } from '../context';
import { runWithYields } from '../runWithYields';
import { loadSessionInput } from '../sessions/analyzer';

export interface LearningProgress {
  completedCount: number;
  totalCount: number;
}

export interface LearningResult extends LearnedPolar {
  /** The sessions that had a wind speed and some steady sailing. */
  usedSessionCount: number;
  totalSessionCount: number;
}

interface LearningOptions {
  signal?: AbortSignal;
  onProgress?(progress: LearningProgress): void;
}

export interface PolarLearning {
  /** Reads the boat's sessions one at a time, and saves nothing. Resolves to null if aborted. */
  learnPolar(boatId: string, options?: LearningOptions): Promise<LearningResult | null>;
}

export function createPolarLearning({
  ports,
  repositories,
}: Pick<ServiceContext, 'ports' | 'repositories'>): PolarLearning {
  return {
    async learnPolar(boatId, { signal, onProgress } = {}) {
      const sessions = repositories.sessions.listSessions(boatId);
      const learner = createPolarLearner();
      let usedSessionCount = 0;
      for (const [index, session] of sessions.entries()) {
        onProgress?.({ completedCount: index, totalCount: sessions.length });
        await ports.clock.yieldToUi();
        if (signal?.aborted) return null;
        const input = { ...loadSessionInput(repositories, session), polar: null };
        const { samples, report } = await runWithYields(analyzeSessionInSteps(input), ports.clock);
        const addedCount = learner.addSamples(selectRacingSamples(samples, report.races));
        if (addedCount > 0) usedSessionCount++;
      }
      return { ...learner.buildPolar(), usedSessionCount, totalSessionCount: sessions.length };
    },
  };
}
