import {
  calculateSeparationDeg,
  isSeriesSource,
  type SessionWind,
  type WindReport,
} from '@luffline/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Grid } from '@/components/Grid';
import { Text } from '@/components/Text';
import { useUnits } from '@/hooks/useUnits';
import { useStoredWind } from '@/hooks/useWind';
import { joinDetails } from '@/i18n/format';
import { isSailorRecord } from '@/services/weather/windReadings';
import { MetricCell } from '@/widgets/MetricCell';

import { openWindEntry } from '../../navigation';
import { ExactWindSwitch } from '../../wind/ExactWindSwitch';
import type { SummaryTabProps } from '../types';

/** A wind this far from the track's own estimate takes gybes or roundings for tacks. */
const MAX_ESTIMATE_SEPARATION_DEG = 60;

interface WindSourceProps extends Pick<WindReport, 'recordedWind'> {
  sessionId: string;
  wind: SessionWind;
}

function WindSource({ sessionId, wind, recordedWind }: WindSourceProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { source } = wind;
  const sailorRecords = useStoredWind(sessionId).records.filter(isSailorRecord);
  const hasModelSpeed =
    source !== 'marine' &&
    source !== 'instrument' &&
    typeof recordedWind?.twsKn === 'number' &&
    sailorRecords.every(({ twsKn }) => twsKn === null);
  const details = joinDetails([
    recordedWind &&
      isSeriesSource(source) &&
      t('weather.comparison.text', {
        used: t(`weather.comparison.used.${source}`, { twd: units.format(wind.twdDeg, 'bearing') }),
        recorded: t(`weather.comparison.recorded.${recordedWind.source}`, {
          twd: units.format(recordedWind.twdDeg, 'bearing'),
        }),
      }),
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
        <Text variant="section">{t(`weather.sources.${source}`)}</Text>
        {details !== '' && <Text color="secondaryText">{details}</Text>}
      </View>
    </>
  );
}

interface WindSourceCardProps extends Omit<SummaryTabProps, 'race'> {
  /** Shown between the source and the controls. */
  children?: ReactNode;
}

/** The mean wind that the analysis used, where it came from, and the controls that change it. */
export function WindSourceCard({
  session,
  report: { wind, recordedWind, estimatedTwdDeg },
  children,
}: WindSourceCardProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const isContradicted =
    wind &&
    recordedWind &&
    estimatedTwdDeg !== null &&
    calculateSeparationDeg(wind.twdDeg, estimatedTwdDeg) > MAX_ESTIMATE_SEPARATION_DEG;
  const hasExactChoice =
    wind && recordedWind && (session.isWindExact || isSeriesSource(wind.source));
  return (
    <Card icon="compass-outline" title={t('weather.conditions.wind.title')}>
      {wind ? (
        <WindSource sessionId={session.id} wind={wind} recordedWind={recordedWind} />
      ) : (
        <Text>{t('weather.conditions.wind.none')}</Text>
      )}
      {isContradicted && (
        <Banner
          tone="warning"
          message={t('weather.comparison.contradicted', {
            twd: units.format(estimatedTwdDeg, 'bearing'),
          })}
        />
      )}
      {children}
      {hasExactChoice && <ExactWindSwitch session={session} windSource={wind.source} />}
      <Button
        variant="secondary"
        label={t(`weather.conditions.wind.${wind ? 'edit' : 'set'}`)}
        onPress={() => openWindEntry(session.id)}
      />
    </Card>
  );
}
