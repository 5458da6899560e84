import type { SessionReport } from '@luffline/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { LineChart } from '@/components/charts/LineChart';
import { DataTable } from '@/components/table/DataTable';
import { useUnits } from '@/hooks/useUnits';
import { describeLeg, formatLegName } from '@/i18n/formatLeg';
import { spacing } from '@/theme';
import { formatMetricValue } from '@/widgets/metrics';

import { createMetricColumns } from '../../statisticsTable';

export const HeelTrimCard = memo(function HeelTrimCard({
  heelTrimSeries,
  legs,
}: Pick<SessionReport, 'heelTrimSeries' | 'legs'>): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const title = t('summary.heel.title');
  const heelPoints = heelTrimSeries.map((point) => ({
    x: point.t,
    y: point.heelDeg === null ? null : Math.abs(point.heelDeg),
  }));
  const trimPoints = heelTrimSeries.map((point) => ({ x: point.t, y: point.pitchDeg }));

  return (
    <Card variant="flush" icon="boat-outline" title={title}>
      <View style={styles.chart}>
        <LineChart
          description={t('summary.heel.description')}
          series={[
            { label: t('metrics.heel.label'), points: heelPoints },
            { label: t('metrics.trim.label'), points: trimPoints, isDashed: true },
          ]}
          xAxis="time"
          yAxis={{ label: t('summary.heel.axis'), unit: 'degrees' }}
          height={150}
        />
      </View>
      {legs.length > 0 && (
        <DataTable
          columns={createMetricColumns(['heel', 'trim'], t)}
          rows={legs.map((leg) => ({
            key: leg.index,
            label: formatLegName(leg, t),
            detail: describeLeg(leg, legs, t),
            values: [
              formatMetricValue('heel', leg.avgHeelDeg, units),
              formatMetricValue('trim', leg.avgPitchDeg, units),
            ],
          }))}
          footnote={t('summary.heel.footnote')}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({ chart: { padding: spacing.md } });
