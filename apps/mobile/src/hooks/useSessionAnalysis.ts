import {
  ANALYSIS_VERSION,
  type SessionAnalysis,
  type SessionReport,
  type TimeRange,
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
  timeRange?: TimeRange,
): SessionAnalysis | null {
  const { analyzer } = useServices().sessions;
  const key = session && createAnalysisKey(session, timeRange);
  return useDeferredResult(key, () => session && analyzer.getAnalysis(session, timeRange));
}

/**
 * Returns the report of a session or of one race, or null while there is none. A whole session's
 * report is read from storage without its track, and the previous one stays during reprocessing.
 */
export function useSessionReport(session: Session, timeRange?: TimeRange): SessionReport | null {
  const { analyses } = useServices().repositories;
  const overview = useQuery(() => analyses.findOverview(session.id), [session.id]);
  const revision = overview?.analysisVersion === ANALYSIS_VERSION ? overview.inputRevision : null;
  const storedReport = useMemo(
    () => (revision === null ? null : analyses.findReport(session.id)),
    [analyses, session.id, revision],
  );
  const raceAnalysis = useSessionAnalysis(timeRange ? session : null, timeRange);
  return timeRange ? (raceAnalysis?.report ?? null) : storedReport;
}

export function useHasAnalysisFailed(sessionId: string): boolean {
  const { store } = useServices().sessions.processor;
  return useStore(store, ({ failedSessionIds }) => failedSessionIds.includes(sessionId));
}
