import {
  ANALYSIS_VERSION,
  selectRaceReport,
  type SessionAnalysis,
  type SessionReport,
} from '@luffline/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Session } from '@/database/schema';
import { createAnalysisKey } from '@/services/sessions/analyzer';

import { useDeferredResult } from './useDeferredResult';
import { useQuery } from './useQuery';
import { useServices } from './useServices';

/**
 * Returns the analysis of a session or of one race, with its samples. It reads the whole track
 * after the screen has rendered, and is null until then. A failure goes to the error boundary.
 */
export function useSessionAnalysis(
  session: Session | null,
  raceId?: string | null,
): SessionAnalysis | null {
  const { analyzer } = useServices().sessions;
  const key = session && createAnalysisKey(session, raceId);
  return useDeferredResult(key, () => session && analyzer.loadAnalysis(session, raceId));
}

/**
 * Returns the report of a session or of one race, or null while there is none. It is read from
 * storage without the track, and the previous one stays during reprocessing.
 */
export function useSessionReport(
  session: Session | null,
  raceId?: string | null,
): SessionReport | null {
  const { analyses } = useServices().repositories;
  const sessionId = session?.id ?? '';
  const overview = useQuery(() => analyses.findOverview(sessionId), [sessionId]);
  const revision = overview?.analysisVersion === ANALYSIS_VERSION ? overview.inputRevision : null;
  const report = useMemo(
    () => (revision === null ? null : analyses.findReport(sessionId)),
    [analyses, sessionId, revision],
  );
  return useMemo(() => report && selectRaceReport(report, raceId), [report, raceId]);
}

export function useHasAnalysisFailed(sessionId: string): boolean {
  const { store } = useServices().sessions.processor;
  return useStore(store, ({ failedSessionIds }) => failedSessionIds.includes(sessionId));
}
