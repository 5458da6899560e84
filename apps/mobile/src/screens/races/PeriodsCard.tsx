import { subtractRange, type ExcludedPeriod, type PeriodCorrection } from '@luffline/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import { useQuery } from '@/hooks/useQuery';
import { useServices } from '@/hooks/useServices';
import { formatTime, joinDetails } from '@/i18n/format';
import { formatMinutes } from '@/i18n/formatLeg';

interface PeriodsCardProps {
  sessionId: string;
  excludedPeriods: ExcludedPeriod[];
}

/** The corrections are read from storage, so a switch does not wait for the next analysis. */
function listPeriods(
  excludedPeriods: ExcludedPeriod[],
  corrections: PeriodCorrection[],
): (ExcludedPeriod & PeriodCorrection)[] {
  const detectedPeriods = corrections.reduce(
    (periods, correction) => subtractRange(periods, correction),
    excludedPeriods.filter(({ reason }) => reason !== 'sailor'),
  );
  return [
    ...detectedPeriods.map((period) => ({ ...period, isSailing: false })),
    ...corrections.map((correction) => ({ ...correction, reason: 'sailor' as const })),
  ].sort((first, second) => first.startT - second.startT);
}

export function PeriodsCard({ sessionId, excludedPeriods }: PeriodsCardProps): ReactElement {
  const { t } = useTranslation();
  const saveAction = useAction(useServices().start.periods.savePeriod);
  const corrections = useQuery(
    ({ periodCorrections }) => periodCorrections.listRecords(sessionId),
    [sessionId],
  );

  return (
    <Card icon="pause-circle-outline" title={t('races.periods.title')}>
      <Text color="secondaryText">{t('races.periods.explanation')}</Text>
      {listPeriods(excludedPeriods, corrections).map(({ startT, endT, reason, isSailing }) => (
        <SwitchRow
          key={`${startT}-${endT}`}
          label={t('races.periods.leaveOut', {
            start: formatTime(startT, 'time'),
            end: formatTime(endT, 'time'),
          })}
          hint={joinDetails([
            t(`races.periods.reason.${isSailing ? 'sailing' : reason}`),
            formatMinutes((endT - startT) / 1000, t),
          ])}
          value={!isSailing}
          onChange={() => saveAction.run(sessionId, { startT, endT, isSailing: !isSailing })}
        />
      ))}
      <Button
        variant="secondary"
        icon="cut-outline"
        label={t('races.periods.add')}
        onPress={() => router.navigate(`/sessions/${sessionId}/periods/new`)}
      />
    </Card>
  );
}
