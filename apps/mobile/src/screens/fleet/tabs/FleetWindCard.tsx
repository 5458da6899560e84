import { calculateCircularMeanDeg, type WindPoint } from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useUnits } from '@/hooks/useUnits';

import { openWindEntry } from '../../navigation';
import { ShiftTimeline } from '../../summary/tabs/wind/ShiftTimeline';

interface FleetWindCardProps {
  windSeries: WindPoint[];
  /** The session that an entered wind is saved with. */
  sessionId: string;
}

export function FleetWindCard({ windSeries, sessionId }: FleetWindCardProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const title = t('fleet.wind.title');
  const meanTwdDeg = calculateCircularMeanDeg(windSeries.map(({ twdDeg }) => twdDeg));

  return (
    <Card icon="compass-outline" title={title}>
      {meanTwdDeg === null ? (
        <>
          <Text>{t('fleet.wind.none')}</Text>
          <Button
            variant="secondary"
            label={t('weather.prompt.set')}
            onPress={() => openWindEntry(sessionId)}
          />
        </>
      ) : (
        <>
          <ShiftTimeline name={title} winds={windSeries} meanTwdDeg={meanTwdDeg} manoeuvres={[]} />
          <Text variant="caption" color="secondaryText">
            {t('fleet.wind.mean', { direction: units.format(meanTwdDeg, 'bearing') })}
          </Text>
        </>
      )}
    </Card>
  );
}
