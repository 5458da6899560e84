import {
  countSessionSpeeds,
  createPolarLearner,
  type LearnedPolar,
  type SpeedCounts,
} from '@luffline/core';

import type { Session } from '@/database/schema';

import type { ServiceContext } from '../context';
import { runWithYields } from '../runWithYields';
import { analyzeStoredSession } from '../sessions/analyzer';

/** A yield takes a frame, which is far longer than adding one session's stored counts. */
const SESSIONS_PER_YIELD = 10;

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
  async function analyzeSpeeds(session: Session): Promise<SpeedCounts> {
    const analysis = await runWithYields(analyzeStoredSession(repositories, session), ports.clock);
    return runWithYields(countSessionSpeeds(analysis), ports.clock);
  }

  return {
    async learnPolar(boatId, { signal, onProgress } = {}) {
      const sessions = repositories.sessions.listSessions(boatId);
      const learner = createPolarLearner();
      let usedSessionCount = 0;
      for (const [index, session] of sessions.entries()) {
        onProgress?.({ completedCount: index, totalCount: sessions.length });
        if (index % SESSIONS_PER_YIELD === 0) await ports.clock.yieldToUi();
        if (signal?.aborted) return null;
        const counts =
          repositories.polars.findSpeedCounts(session.id) ?? (await analyzeSpeeds(session));
        learner.addCounts(counts);
        if (counts.pointCount.length > 0) usedSessionCount++;
      }
      return { ...learner.buildPolar(), usedSessionCount, totalSessionCount: sessions.length };
    },
  };
}
