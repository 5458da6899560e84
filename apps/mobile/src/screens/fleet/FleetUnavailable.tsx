import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LoadingState } from '@/components/LoadingState';
import type { Session } from '@/database/schema';
import { useQuery } from '@/hooks/useQuery';
import { useAnalysisPriority, useHasAnalysisFailed } from '@/hooks/useSessionAnalysis';
import { AnalysisFailureBanner } from '@/screens/summary/SummaryContent';

import { useTrackImport } from '../import/useTrackImport';

/** Explains why `session` has no fleet report, and offers the next step. */
export function FleetUnavailable({ session }: { session: Session }): ReactElement {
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
