import type { SessionAnalysis } from '@luffline/core';
import { useState, type ReactElement } from 'react';

import { LoadingState } from '@/components/LoadingState';
import { NotFound } from '@/components/NotFound';
import { Screen } from '@/components/Screen';
import { useFinishedSession } from '@/hooks/useSession';
import { useSessionAnalysis } from '@/hooks/useSessionAnalysis';

interface AnalysisSnapshotProps {
  sessionId: string;
  /** `analysis` has at least one sample. */
  children(analysis: SessionAnalysis): ReactElement;
}

/** Keeps the first analysis that loads. A save or a sync reloads it, which would reset an editor. */
export function AnalysisSnapshot({ sessionId, children }: AnalysisSnapshotProps): ReactElement {
  const session = useFinishedSession(sessionId);
  const [snapshot, setSnapshot] = useState<SessionAnalysis | null>(null);
  const analysis = useSessionAnalysis(snapshot ? null : session);
  if (!snapshot && analysis) setSnapshot(analysis);

  if (!session || snapshot?.samples.length === 0) return <NotFound />;
  if (snapshot) return children(snapshot);
  return (
    <Screen title={session.name}>
      <LoadingState />
    </Screen>
  );
}
