import type { SessionWind } from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Grid } from '@/components/Grid';
import { Text } from '@/components/Text';
import { useStoredWind } from '@/hooks/useWind';
import { joinDetails } from '@/i18n/format';
import { isSailorRecord } from '@/services/weather/windReadings';
import { MetricCell } from '@/widgets/MetricCell';

import { openWindEntry } from '../../../navigation';

interface WindSourceCardProps {
  sessionId: string;
  wind: SessionWind | null;
}

function WindSource({ sessionId, wind }: { sessionId: string; wind: SessionWind }): ReactElement {
  const { t } = useTranslation();
  const sailorRecords = useStoredWind(sessionId).records.filter(isSailorRecord);
  const hasModelSpeed =
    wind.source !== 'marine' &&
    wind.twsKn !== null &&
    sailorRecords.every(({ twsKn }) => twsKn === null);
  const details = joinDetails([
    sailorRecords.length > 1 &&
      t('weather.conditions.wind.entryCount', { count: sailorRecords.length }),
    hasModelSpeed && t('weather.conditions.wind.modelSpeed'),
  ]);

  return (
    <>
      <Grid columnCount={2}>
        <MetricCell metric="twd" value={wind.twdDeg} size={36} />
        <MetricCell metric="tws" value={wind.twsKn} size={36} />
      </Grid>
      <View accessible>
        <Text variant="label" color="secondaryText">
          {t('weather.conditions.wind.source')}
        </Text>
        <Text variant="section">{t(`weather.sources.${wind.source}`)}</Text>
        {details !== '' && <Text color="secondaryText">{details}</Text>}
      </View>
    </>
  );
}

export function WindSourceCard({ sessionId, wind }: WindSourceCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card icon="compass-outline" title={t('weather.conditions.wind.title')}>
      {wind ? (
        <WindSource sessionId={sessionId} wind={wind} />
      ) : (
        <Text>{t('weather.conditions.wind.none')}</Text>
      )}
      <Button
        variant="secondary"
        label={t(`weather.conditions.wind.${wind ? 'edit' : 'set'}`)}
        onPress={() => openWindEntry(sessionId)}
      />
    </Card>
  );
}
