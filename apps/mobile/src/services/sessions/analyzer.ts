import {
  analyzeSession,
  selectRaceAnalysis,
  type SessionAnalysis,
  type SessionInput,
} from '@luffline/core';

import type { Repositories } from '@/database/repositories';
import type { Session } from '@/database/schema';

import { loadCourseInput, type CourseRepositories } from '../start/courseStorage';

export interface Analyzer {
  /** Analyses a finished session, and filters it to `raceId`. Blocks in proportion to the track's length. */
  getAnalysis(session: Session, raceId?: string | null): SessionAnalysis;
}

export type InputRepositories = CourseRepositories &
  Pick<Repositories, 'polars' | 'tracks' | 'windRecords'>;

/** The Compare screen reads two sessions. */
const MAX_CACHE_ENTRY_COUNT = 2;

/** Equal keys give equal analyses. */
export function createAnalysisKey(session: Session, raceId?: string | null): string {
  return [session.id, session.inputRevision, raceId].join();
}

export function loadSessionInput(repositories: InputRepositories, session: Session): SessionInput {
  const { polars, tracks, windRecords } = repositories;
  return {
    ...loadCourseInput(repositories, session.id),
    trackPoints: tracks.listPoints(session.id),
    windRecords: windRecords.listRecords(session.id),
    polar: polars.findActivePolar(session.boatId),
    headingSource: session.headingSource,
    isWindExact: session.isWindExact,
  };
}

export function createAnalyzer(repositories: InputRepositories): Analyzer {
  /** Most recently used first. */
  let cache: { key: string; analysis: SessionAnalysis }[] = [];

  return {
    getAnalysis(session, raceId) {
      const key = createAnalysisKey(session);
      const analysis =
        cache.find((entry) => entry.key === key)?.analysis ??
        analyzeSession(loadSessionInput(repositories, session));
      const otherEntries = cache.filter((entry) => entry.key !== key);
      cache = [{ key, analysis }, ...otherEntries].slice(0, MAX_CACHE_ENTRY_COUNT);
      return selectRaceAnalysis(analysis, raceId);
    },
  };
}
