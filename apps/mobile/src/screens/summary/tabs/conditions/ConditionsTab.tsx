import { summarizeMarine } from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProGate } from '@/components/ProGate';
import { Text } from '@/components/Text';
import { useMarineRequest } from '@/hooks/useMarineRequest';
import { useQuery } from '@/hooks/useQuery';

import type { SummaryTabProps } from '../../types';
import { WindSourceCard } from '../WindSourceCard';
import { DriftCard } from './DriftCard';
import { CurrentCard, WavesCard } from './MarineCards';
import { MarineRequestStatus } from './MarineRequestStatus';

function MarineSection({ session, report, race }: SummaryTabProps): ReactElement {
  const { t } = useTranslation();
  const records = useQuery(
    ({ marineRecords }) => marineRecords.listRecords(session.id),
    [session.id],
  );
  const summary = summarizeMarine(records, race?.timeRange);

  useMarineRequest(session.id);

  return (
    <>
      {summary && (
        <>
          <WavesCard summary={summary} />
          <CurrentCard summary={summary} />
          {summary.meanCurrentSpeedKn !== null && (
            <DriftCard key={race?.id} report={report} records={records} />
          )}
          <Text variant="caption" color="secondaryText">
            {t('weather.conditions.marine.credit', { sources: summary.sources.join('; ') })}
          </Text>
        </>
      )}
      <MarineRequestStatus sessionId={session.id} hasCoverage={summary !== null} />
    </>
  );
}

export function ConditionsTab(props: SummaryTabProps): ReactElement {
  return (
    <>
      <WindSourceCard session={props.session} report={props.report} />
      <ProGate feature="marine">
        <MarineSection {...props} />
      </ProGate>
    </>
  );
}
