import type { SessionAnalysis } from '@luffline/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState } from '@/components/LoadingState';
import { NotFound } from '@/components/NotFound';
import { Screen } from '@/components/Screen';
import { useRaces, type SessionRace } from '@/hooks/useRaces';
import { useSession } from '@/hooks/useSession';
import { useSessionAnalysis } from '@/hooks/useSessionAnalysis';

import { RaceEditor } from './RaceEditor';

interface Snapshot {
  analysis: SessionAnalysis;
  races: SessionRace[];
}

/** Edits the race with the route's `raceId`, or adds a race when the route has none. */
export function RaceEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const { sessionId, raceId } = useLocalSearchParams<{ sessionId: string; raceId?: string }>();
  const session = useSession(sessionId);
  const analysis = useSessionAnalysis(session);
  const races = useRaces(session);
  // A save reloads the analysis. The snapshot keeps the editor mounted while it navigates back.
  const [snapshot, setSnapshot] = useState<Snapshot | null>(null);
  if (!snapshot && analysis && races) setSnapshot({ analysis, races });

  if (!session) return <NotFound />;
  if (!snapshot) {
    return (
      <Screen title={t('races.title')}>
        <LoadingState />
      </Screen>
    );
  }

  const race = snapshot.races.find(({ id }) => id === raceId) ?? null;
  if ((raceId && !race) || snapshot.analysis.samples.length === 0) return <NotFound />;
  return (
    <RaceEditor
      sessionId={sessionId}
      analysis={snapshot.analysis}
      race={race}
      otherRaces={snapshot.races.filter((other) => other !== race)}
    />
  );
}
