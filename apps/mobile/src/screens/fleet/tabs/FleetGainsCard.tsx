import { calculateLegGains, GAIN_CAUSES, listTimedBoats, sumGains } from '@luffline/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { DataTable } from '@/components/table/DataTable';
import { formatSignedNumber } from '@/i18n/format';
import { describeGainReference, formatRankedName } from '@/i18n/formatFleet';

import type { RaceTabProps } from './raceTab';

/** Every boat's gains by cause. The reference is always the median, so that the rows compare. */
export function FleetGainsCard({ fleet: { names }, race, subject }: RaceTabProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card variant="flush" icon="people-outline" title={t('fleet.gains.everyBoat.title')}>
      <DataTable
        columns={GAIN_CAUSES.map((cause) => ({ label: t(`fleet.gains.causes.${cause}`) }))}
        rows={listTimedBoats(race).map(({ sessionId, rank }) => {
          const { gainsByCauseS } = sumGains(calculateLegGains(race, sessionId, 'median'));
          return {
            key: sessionId,
            label: formatRankedName(rank, names[sessionId]),
            values: GAIN_CAUSES.map((cause) => formatSignedNumber(gainsByCauseS[cause])),
            isSelected: sessionId === subject.sessionId,
            onPress: () => router.setParams({ boat: sessionId }),
          };
        })}
        footnote={t('fleet.gains.everyBoat.footnote', {
          reference: describeGainReference(race, 'median', names, t),
        })}
      />
    </Card>
  );
}
