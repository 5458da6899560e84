import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { NotFound } from '@/components/NotFound';
import { ProGate } from '@/components/ProGate';
import { Screen } from '@/components/Screen';
import { useIsPro } from '@/hooks/usePro';
import { useFinishedSession } from '@/hooks/useSession';

import type { FleetParams } from './fleetNavigation';
import { resolveSelection, type FleetSelection, type LoadedFleet } from './fleetSelection';
import { FleetUnavailable } from './FleetUnavailable';
import { useFleet, useFleetTracks, type TrackLoad } from './useFleet';

export interface FleetContentProps {
  fleet: LoadedFleet;
  selection: FleetSelection;
  load: TrackLoad;
}

interface FleetLoaderProps {
  title: string;
  /** Renders the whole screen once the fleet is available. */
  Content: ComponentType<FleetContentProps>;
}

/** Reads the route's fleet and selection, and shows the locked, loading and empty states. */
export function FleetLoader({ title, Content }: FleetLoaderProps): ReactElement {
  const params: FleetParams = useLocalSearchParams<{ sessionId: string }>();
  const session = useFinishedSession(params.sessionId);
  const fleet = useFleet(params.sessionId);
  const isPro = useIsPro();
  const load = useFleetTracks(isPro ? fleet : null);

  if (!session) return <NotFound />;
  if (isPro && fleet)
    return <Content fleet={fleet} selection={resolveSelection(fleet, params)} load={load} />;
  return (
    <Screen title={title}>
      <ProGate feature="compare">
        <FleetUnavailable session={session} />
      </ProGate>
    </Screen>
  );
}
