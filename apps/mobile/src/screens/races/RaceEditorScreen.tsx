import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFound } from '@/components/NotFound';
import { RACE_EDITOR_PANELS } from '@/screens/navigation';

import { AnalysisSnapshot } from './AnalysisSnapshot';
import { RaceEditor } from './RaceEditor';

/** Edits the race with the route's `raceId`, or adds a race when the route has none. */
export function RaceEditorScreen(): ReactElement {
  const { sessionId, raceId, panel } = useLocalSearchParams<{
    sessionId: string;
    raceId?: string;
    panel?: string;
  }>();
  const initialPanel = RACE_EDITOR_PANELS.find((name) => name === panel) ?? 'times';

  return (
    <AnalysisSnapshot sessionId={sessionId}>
      {(analysis) => {
        const race = analysis.report.races.find(({ id }) => id === raceId) ?? null;
        if (raceId && !race) return <NotFound />;
        return (
          <RaceEditor
            sessionId={sessionId}
            analysis={analysis}
            race={race}
            initialPanel={initialPanel}
          />
        );
      }}
    </AnalysisSnapshot>
  );
}
