import {
  calculateMeanBy,
  type CauseProgress,
  type LossCause,
  type ResultSeries,
} from '@luffline/core';
import { CAUSE_NAMES } from '@luffline/protocol';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { LineChart } from '@/components/charts/LineChart';
import { DataTable } from '@/components/table/DataTable';
import { formatNumber, formatSignedNumber } from '@/i18n/format';
import { spacing } from '@/theme';

import { createTrendSeries } from './formatProgress';

interface LossProgressCardProps {
  bandName: string;
  /** Must not be empty. */
  causes: CauseProgress[];
}

/** From this mean loss upwards, tenths of a second are below the accuracy of a track. */
const MIN_ROUNDED_LOSS_S = 10;

/** Returns the latest loss, the mean and the trend. */
function formatLosses({ results, trend }: ResultSeries): string[] {
  const meanS = calculateMeanBy(results, ({ value }) => value);
  const decimalCount = Math.abs(meanS) < MIN_ROUNDED_LOSS_S ? 1 : 0;
  return [
    formatNumber(results[results.length - 1].value, decimalCount),
    formatNumber(meanS, decimalCount),
    formatSignedNumber(trend && trend.endValue - trend.startValue, decimalCount),
  ];
}

/** Each cause's loss over the season in one wind band, with a chart of the selected cause. */
export function LossProgressCard({ bandName, causes }: LossProgressCardProps): ReactElement {
  const { t } = useTranslation();
  const [selectedCause, setSelectedCause] = useState<LossCause>('tacks');
  const selected = causes.find(({ cause }) => cause === selectedCause) ?? causes[0];
  const chartLabel = t('progress.losses.chartLabel', {
    cause: CAUSE_NAMES[selected.cause],
    rate: t(`progress.losses.rates.${selected.cause}`),
  });
  return (
    <Card
      variant="flush"
      icon="stopwatch-outline"
      title={t('progress.losses.title', { band: bandName })}
    >
      <View style={styles.chart}>
        <LineChart
          key={selected.cause}
          description={t('progress.losses.description', { label: chartLabel, band: bandName })}
          series={createTrendSeries(selected, t)}
          xAxis="time"
          yAxis={{ label: chartLabel, unit: 'seconds', decimalCount: 1 }}
        />
      </View>
      <DataTable
        columns={[t('progress.latest'), t('progress.losses.mean'), t('progress.trend')].map(
          (label) => ({ label, unit: 'seconds' }),
        )}
        rows={causes.map(({ cause, ...progress }) => ({
          key: cause,
          label: CAUSE_NAMES[cause],
          detail: t(`progress.losses.rates.${cause}`),
          values: formatLosses(progress),
          isSelected: cause === selected.cause,
          onPress: () => setSelectedCause(cause),
        }))}
        footnote={t('progress.losses.footnote')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ chart: { padding: spacing.md } });
