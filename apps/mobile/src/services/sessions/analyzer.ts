import {
  analyzeSessionInSteps,
  runToCompletion,
  selectRaceAnalysis,
  type SessionAnalysis,
  type SessionInput,
  type Steps,
} from '@luffline/core';

import type { ReadOnlyRepositories } from '@/database/repositories';
import type { Session } from '@/database/schema';
import type { Clock } from '@/ports/clock';

import { runWithYields } from '../runWithYields';
import { loadCourseInput, type CourseRepositories } from '../start/courseStorage';

export interface Analyzer {
  /** Analyses a finished session, and filters the result to `raceId`. It yields between stages. */
  loadAnalysis(session: Session, raceId?: string | null): Promise<SessionAnalysis>;
  /** Like `loadAnalysis`, but blocks in proportion to the track's length unless it is cached. */
  getAnalysis(session: Session, raceId?: string | null): SessionAnalysis;
}

export type InputRepositories = CourseRepositories &
  Pick<ReadOnlyRepositories, 'boats' | 'fleets' | 'polars' | 'tracks' | 'windRecords'>;

/** The Compare screen reads two sessions. */
const MAX_CACHE_ENTRY_COUNT = 2;

/** Equal keys give equal analyses. */
export function createAnalysisKey(session: Session, raceId?: string | null): string {
  return [session.id, session.inputRevision, raceId].join();
}

export function loadSessionInput(repositories: InputRepositories, session: Session): SessionInput {
  const { boats, fleets, polars, tracks, windRecords } = repositories;
  return {
    ...loadCourseInput(repositories, session.id),
    ...fleets.findInput(session.id),
    trackPoints: tracks.listPoints(session.id),
    windRecords: windRecords.listRecords(session.id),
    polar: polars.findActivePolar(session.boatId),
    bowOffsetM: boats.findBoat(session.boatId)?.bowOffsetM ?? 0,
    headingSource: session.headingSource,
    isWindExact: session.isWindExact,
  };
}

export function createAnalyzer(repositories: InputRepositories, clock: Clock): Analyzer {
  /** Most recently used first. */
  let cache: { key: string; analysis: SessionAnalysis }[] = [];

  function* analyzeInSteps(session: Session, raceId?: string | null): Steps<SessionAnalysis> {
    const key = createAnalysisKey(session);
    const analysis =
      cache.find((entry) => entry.key === key)?.analysis ??
      (yield* analyzeSessionInSteps(loadSessionInput(repositories, session)));
    const otherEntries = cache.filter((entry) => entry.key !== key);
    cache = [{ key, analysis }, ...otherEntries].slice(0, MAX_CACHE_ENTRY_COUNT);
    return selectRaceAnalysis(analysis, raceId);
  }

  return {
    getAnalysis: (session, raceId) => runToCompletion(analyzeInSteps(session, raceId)),
    loadAnalysis: (session, raceId) => runWithYields(analyzeInSteps(session, raceId), clock),
  };
}
