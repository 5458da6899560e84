import {
  analyzeSession,
  type SessionAnalysis,
  type SessionInput,
  type TimeRange,
} from '@luffline/core';

import type { Repositories } from '@/database/repositories';
import type { Session } from '@/database/schema';

export interface Analyzer {
  /** Analyses a finished session, or one race of it. Blocks in proportion to the track's length. */
  getAnalysis(session: Session, timeRange?: TimeRange): SessionAnalysis;
}

type InputRepositories = Pick<Repositories, 'polars' | 'tracks' | 'windRecords'>;

/** The Compare screen reads two sessions and one race of each. */
const MAX_CACHE_ENTRY_COUNT = 4;

/** Equal keys give equal analyses. */
export function createAnalysisKey(session: Session, timeRange?: TimeRange): string {
  return [session.id, session.inputRevision, timeRange?.startT, timeRange?.endT].join();
}

export function loadSessionInput(
  { polars, tracks, windRecords }: InputRepositories,
  session: Session,
): SessionInput {
  return {
    trackPoints: tracks.listPoints(session.id),
    windRecords: windRecords.listRecords(session.id),
    polar: polars.findActivePolar(session.boatId),
    headingSource: session.headingSource,
  };
}

export function createAnalyzer(repositories: InputRepositories): Analyzer {
  /** Most recently used first. */
  let cache: { key: string; analysis: SessionAnalysis }[] = [];

  return {
    getAnalysis(session, timeRange) {
      const key = createAnalysisKey(session, timeRange);
      const analysis =
        cache.find((entry) => entry.key === key)?.analysis ??
        analyzeSession({ ...loadSessionInput(repositories, session), timeRange });
      const otherEntries = cache.filter((entry) => entry.key !== key);
      cache = [{ key, analysis }, ...otherEntries].slice(0, MAX_CACHE_ENTRY_COUNT);
      return analysis;
    },
  };
}
