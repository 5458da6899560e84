import {
  ANALYSIS_VERSION,
  analyzeSessionInSteps,
  decodeTrackChunk,
  joinRuns,
  mapInSteps,
  selectRaceAnalysis,
  type SessionAnalysis,
  type SessionInput,
  type SessionReport,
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
  /** Returns the stored report if it is up to date, and otherwise analyses the session. */
  loadReport(session: Session): Promise<SessionReport>;
}

export type InputRepositories = CourseRepositories &
  Pick<ReadOnlyRepositories, 'boats' | 'fleets' | 'polars' | 'tracks' | 'windRecords'>;

/** The Compare screen reads two sessions. */
const MAX_CACHE_ENTRY_COUNT = 2;

/** Equal keys give equal analyses. */
export function createAnalysisKey(session: Session, raceId?: string | null): string {
  return [session.id, session.inputRevision, raceId].join();
}

/** Reads every editable input in its first step, and the track in later ones. */
export function* loadSessionInput(
  repositories: InputRepositories,
  session: Session,
): Steps<SessionInput> {
  const { boats, fleets, polars, tracks, windRecords } = repositories;
  return {
    ...loadCourseInput(repositories, session.id),
    ...fleets.findInput(session.id),
    windRecords: windRecords.listRecords(session.id),
    polar: polars.findActivePolar(session.boatId),
    bowOffsetM: boats.findBoat(session.boatId)?.bowOffsetM ?? 0,
    headingSource: session.headingSource,
    isWindExact: session.isWindExact,
    trackPoints: joinRuns(yield* mapInSteps(tracks.listChunks(session.id), decodeTrackChunk)),
  };
}

export function* analyzeStoredSession(
  repositories: InputRepositories,
  session: Session,
): Steps<SessionAnalysis> {
  return yield* analyzeSessionInSteps(yield* loadSessionInput(repositories, session));
}

export function createAnalyzer(
  repositories: InputRepositories & Pick<ReadOnlyRepositories, 'analyses'>,
  clock: Clock,
): Analyzer {
  /** Most recently used first. It holds promises, so that concurrent callers share one analysis. */
  let cache: { key: string; analysis: Promise<SessionAnalysis> }[] = [];

  const listOtherEntries = (key: string): typeof cache =>
    cache.filter((entry) => entry.key !== key);

  const loadAnalysis: Analyzer['loadAnalysis'] = async (session, raceId) => {
    const key = createAnalysisKey(session);
    const analysis =
      cache.find((entry) => entry.key === key)?.analysis ??
      runWithYields(analyzeStoredSession(repositories, session), clock);
    cache = [{ key, analysis }, ...listOtherEntries(key)].slice(0, MAX_CACHE_ENTRY_COUNT);
    try {
      return selectRaceAnalysis(await analysis, raceId);
    } catch (error) {
      cache = listOtherEntries(key);
      throw error;
    }
  };

  return {
    loadAnalysis,

    async loadReport(session) {
      const { analyses } = repositories;
      const isUpToDate =
        session.state === 'processed' &&
        analyses.findOverview(session.id)?.analysisVersion === ANALYSIS_VERSION;
      const storedReport = isUpToDate ? analyses.findReport(session.id) : null;
      return storedReport ?? (await loadAnalysis(session)).report;
    },
  };
}
