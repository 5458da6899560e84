import { analyzeSession, type SessionAnalysis, type TimeRange } from '@luffline/core';

import type { Repositories } from '@/database/repositories';
import type { Session } from '@/database/schema';

export interface Analyzer {
  /** Analyses a finished session, or one race of it. Blocks in proportion to the track's length. */
  getAnalysis(session: Session, timeRange?: TimeRange): SessionAnalysis;
}

/** Compare needs the most: two sessions and one race of each. */
const MAX_CACHE_ENTRY_COUNT = 4;

/** Equal keys give equal analyses. */
export function createAnalysisKey(session: Session, timeRange?: TimeRange): string {
  return [session.id, session.inputRevision, timeRange?.startT, timeRange?.endT].join();
}

export function createAnalyzer({
  tracks,
  windRecords,
  polars,
}: Pick<Repositories, 'tracks' | 'windRecords' | 'polars'>): Analyzer {
  /** Most recently used first. */
  let cache: { key: string; analysis: SessionAnalysis }[] = [];

  return {
    getAnalysis(session, timeRange) {
      const key = createAnalysisKey(session, timeRange);
      const analysis =
        cache.find((entry) => entry.key === key)?.analysis ??
        analyzeSession({
          trackPoints: tracks.listPoints(session.id),
          windRecords: windRecords.listRecords(session.id),
          polar: polars.findActivePolar(session.boatId),
          headingSource: session.headingSource,
          timeRange,
        });
      const otherEntries = cache.filter((entry) => entry.key !== key);
      cache = [{ key, analysis }, ...otherEntries].slice(0, MAX_CACHE_ENTRY_COUNT);
      return analysis;
    },
  };
}
