import { calculateMeanBy, type CauseProgress, type LossCause } from '@luffline/core';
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
        rows={causes.map(({ cause, results, trend }) => ({
          key: cause,
          label: CAUSE_NAMES[cause],
          detail: t(`progress.losses.rates.${cause}`),
          values: [
            formatNumber(results[results.length - 1].value, 1),
            formatNumber(
              calculateMeanBy(results, ({ value }) => value),
              1,
            ),
            formatSignedNumber(trend && trend.endValue - trend.startValue, 1),
          ],
          isSelected: cause === selected.cause,
          onPress: () => setSelectedCause(cause),
        }))}
        footnote={t('progress.losses.footnote')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ chart: { padding: spacing.md } });
