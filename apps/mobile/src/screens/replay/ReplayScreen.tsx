import { createReplay } from '@luffline/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { LoadingState } from '@/components/LoadingState';
import { NotFound } from '@/components/NotFound';
import { ProGate } from '@/components/ProGate';
import { Screen } from '@/components/Screen';
import { RaceSelector } from '@/components/sessions/RaceSelector';
import { Sheet } from '@/components/Sheet';
import type { Session } from '@/database/schema';
import { useBoat } from '@/hooks/useBoats';
import { useIsPro } from '@/hooks/usePro';
import { useRaces } from '@/hooks/useRaces';
import { useFinishedSession } from '@/hooks/useSession';
import { useSessionAnalysis } from '@/hooks/useSessionAnalysis';
import { joinDetails } from '@/i18n/format';

import { SessionReplay } from './SessionReplay';

interface ReplayLoaderProps {
  session: Session;
  raceId?: string;
}

function ReplayLoader({ session, raceId }: ReplayLoaderProps): ReactElement {
  const { t } = useTranslation();
  const boatName = useBoat(session.boatId)?.name ?? session.name;
  const analysis = useSessionAnalysis(session, raceId);
  const replay = useMemo(
    () => analysis && createReplay([analysis.samples], analysis.report.manoeuvres),
    [analysis],
  );
  if (!analysis) return <LoadingState />;
  if (!replay) {
    return (
      <EmptyState
        icon="play-circle-outline"
        title={t('replay.empty.title')}
        message={t('replay.empty.message')}
      />
    );
  }
  return <SessionReplay replay={replay} report={analysis.report} boatName={boatName} />;
}

export function ReplayScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ sessionId: string; raceId?: string; t?: string }>();
  const session = useFinishedSession(params.sessionId);
  const races = useRaces(session);
  const isPro = useIsPro();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!session) return <NotFound />;

  const race = races?.find(({ id }) => id === params.raceId);
  const canSelectRace = isPro && races !== null && races.length > 0;

  function selectRace(raceId: string | null): void {
    setIsSheetOpen(false);
    router.setParams({ raceId: raceId ?? undefined, t: undefined });
  }

  return (
    <Screen
      title={joinDetails([t('replay.title'), race && t('races.name', { number: race.number })])}
      isScrollable={!isPro}
      headerActions={
        canSelectRace && (
          <IconButton
            icon="flag-outline"
            label={t('replay.chooseRace')}
            onPress={() => setIsSheetOpen(true)}
          />
        )
      }
    >
      <ProGate feature="replay">
        {races ? <ReplayLoader session={session} raceId={race?.id} /> : <LoadingState />}
      </ProGate>
      {isSheetOpen && (
        <Sheet title={t('replay.chooseRace')} onClose={() => setIsSheetOpen(false)}>
          <RaceSelector races={races} raceId={race?.id ?? null} onChange={selectRace} />
        </Sheet>
      )}
    </Screen>
  );
}
