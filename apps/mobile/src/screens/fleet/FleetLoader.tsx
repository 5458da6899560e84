import { useLocalSearchParams } from 'expo-router';
import { useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LoadingState } from '@/components/LoadingState';
import { NotFound } from '@/components/NotFound';
import { ProGate } from '@/components/ProGate';
import { Screen } from '@/components/Screen';
import type { Session } from '@/database/schema';
import { useIsPro } from '@/hooks/usePro';
import { useQuery } from '@/hooks/useQuery';
import { useFinishedSession } from '@/hooks/useSession';
import { useAnalysisPriority, useHasAnalysisFailed } from '@/hooks/useSessionAnalysis';
import { useTrackImport } from '@/screens/import/useTrackImport';
import { AnalysisFailureBanner } from '@/screens/summary/SummaryContent';

import type { FleetParams } from './fleetNavigation';
import { resolveSelection, type FleetSelection, type LoadedFleet } from './fleetSelection';
import { useFleet, useFleetTracks, type TrackLoad } from './useFleet';

/** Explains why `session` has no fleet report, and offers the next step. */
function FleetUnavailable({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const hasFailed = useHasAnalysisFailed(session.id);
  const fleet = useQuery(({ fleets }) => fleets.findFleet(session.id), [session.id]);
  const pickFiles = useTrackImport({ isRival: true });
  useAnalysisPriority(session);

  if (hasFailed) return <AnalysisFailureBanner />;
  if (fleet || session.state !== 'processed')
    return <LoadingState message={t('fleet.analysing')} />;
  return (
    <EmptyState
      icon="people-outline"
      title={t('fleet.none.title')}
      message={t('fleet.none.message')}
    >
      <Button icon="download-outline" label={t('import.action')} onPress={pickFiles} />
    </EmptyState>
  );
}

export interface FleetContentProps {
  fleet: LoadedFleet;
  selection: FleetSelection;
  trackLoad: TrackLoad;
}

interface FleetLoaderProps {
  title: string;
  /** Renders the whole screen once the fleet is available. */
  Content: ComponentType<FleetContentProps>;
}

/** Reads the route's fleet and selection, and shows the locked, loading and empty states. */
export function FleetLoader({ title, Content }: FleetLoaderProps): ReactElement {
  const routeParams: FleetParams = useLocalSearchParams<{ sessionId: string }>();
  // If the route's session is deleted while this screen is mounted, another member replaces it.
  const [memberIds, setMemberIds] = useState<string[]>([]);
  const candidateIds = [routeParams.sessionId, ...memberIds];
  const sessionId = useQuery(
    ({ sessions }) => candidateIds.find((id) => sessions.findSession(id)?.deletedAt === null),
    candidateIds,
  );
  const params = { ...routeParams, sessionId: sessionId ?? routeParams.sessionId };
  const session = useFinishedSession(params.sessionId);
  const fleet = useFleet(params.sessionId);
  if (fleet && memberIds.length === 0) setMemberIds(fleet.sessionIds);
  const isPro = useIsPro();
  const trackLoad = useFleetTracks(isPro ? fleet : null);

  if (!session) return <NotFound />;
  if (isPro && fleet)
    return (
      <Content fleet={fleet} selection={resolveSelection(fleet, params)} trackLoad={trackLoad} />
    );
  return (
    <Screen title={title}>
      <ProGate feature="compare">
        <FleetUnavailable session={session} />
      </ProGate>
    </Screen>
  );
}
