import { summarizeMarine } from '@luffline/core';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import { useQuery } from '@/hooks/useQuery';
import { useServices } from '@/hooks/useServices';

import type { SummaryTabProps } from '../../types';
import { DriftCard } from './DriftCard';
import { MarineRequestStatus } from './MarineRequestStatus';
import { CurrentCard, WavesCard } from './SeaStateCards';

/** Fetches the session's waves and current the first time that it is shown. */
export function MarineSection({ session, report, race }: SummaryTabProps): ReactElement {
  const { t } = useTranslation();
  const { marineFetcher } = useServices().weather;
  const records = useQuery(
    ({ marineRecords }) => marineRecords.listRecords(session.id),
    [session.id],
  );
  const summary = summarizeMarine(records, race?.timeRange);

  const ensureRecords = useEffectEvent(useAction(marineFetcher.ensureRecords).run);
  useEffect(() => void ensureRecords(session.id), [session.id]);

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
