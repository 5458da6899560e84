import {
  ANALYSIS_VERSION,
  selectRaceReport,
  type SessionAnalysis,
  type SessionReport,
} from '@luffline/core';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { Session } from '@/database/schema';
import { createAnalysisKey } from '@/services/sessions/analyzer';

import { useDeferredResult } from './useDeferredResult';
import { useQuery } from './useQuery';
import { useServices } from './useServices';

/**
 * Returns the analysis of a session or of one race, with its samples. It reads the whole track
 * after the screen has rendered, and is null until then. A failure reaches the error boundary.
 */
export function useSessionAnalysis(
  session: Session | null,
  raceId?: string | null,
): SessionAnalysis | null {
  const { analyzer } = useServices().sessions;
  const key = session && createAnalysisKey(session, raceId);
  return useDeferredResult(key, () => session && analyzer.loadAnalysis(session, raceId));
}

/** Computes the session's report, and returns its previous one until then. */
function useComputedReport(session: Session | null): SessionReport | null {
  const report = useSessionAnalysis(session)?.report;
  const [latest, setLatest] = useState<{ sessionId: string; report: SessionReport } | null>(null);
  if (!session) return null;
  if (report && report !== latest?.report) setLatest({ sessionId: session.id, report });
  return latest?.sessionId === session.id ? latest.report : null;
}

/** Moves a session that is on screen to the front of the processor's queue. */
export function useAnalysisPriority(session: Session | null): void {
  const { processor } = useServices().sessions;
  const isQueued = session?.state === 'finished' || session?.state === 'polarChanged';
  const queuedId = isQueued ? session.id : null;
  useEffect(() => {
    if (queuedId !== null) processor.prioritizeSession(queuedId);
  }, [processor, queuedId]);
}

/**
 * Returns the report of a session or of one race, or null while there is none. A stored report is
 * read without the track. During reprocessing, the previous report is returned.
 */
export function useSessionReport(
  session: Session | null,
  raceId?: string | null,
): SessionReport | null {
  useAnalysisPriority(session);
  const { analyses } = useServices().repositories;
  const sessionId = session?.id ?? '';
  const overview = useQuery(() => analyses.findOverview(sessionId), [sessionId]);
  const revision = overview?.analysisVersion === ANALYSIS_VERSION ? overview.inputRevision : null;
  const storedReport = useMemo(
    () => (revision === null ? null : analyses.findReport(sessionId)),
    [analyses, sessionId, revision],
  );
  const computedReport = useComputedReport(revision !== null && !storedReport ? session : null);
  const report = storedReport ?? computedReport;
  return useMemo(() => report && selectRaceReport(report, raceId), [report, raceId]);
}

export function useHasAnalysisFailed(sessionId: string): boolean {
  const { store } = useServices().sessions.processor;
  return useStore(store, ({ failedSessionIds }) => failedSessionIds.includes(sessionId));
}
