import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState } from '@/components/LoadingState';
import { NotFound } from '@/components/NotFound';
import { Screen } from '@/components/Screen';
import { useFinishedSession } from '@/hooks/useSession';
import { useSessionReport } from '@/hooks/useSessionAnalysis';

import { PeriodsCard } from './PeriodsCard';
import { RacesCard } from './RacesCard';

export function RacesScreen(): ReactElement {
  const { t } = useTranslation();
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const session = useFinishedSession(sessionId);
  const report = useSessionReport(session);

  if (!session) return <NotFound />;
  return (
    <Screen title={t('races.screenTitle')}>
      {report ? (
        <>
          <RacesCard sessionId={sessionId} races={report.races} />
          <PeriodsCard sessionId={sessionId} excludedPeriods={report.excludedPeriods} />
        </>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
