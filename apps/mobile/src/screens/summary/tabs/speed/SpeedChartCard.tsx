import type { SessionReport } from '@luffline/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { createSpeedPoints } from '@/components/charts/createSpeedPoints';
import { LineChart } from '@/components/charts/LineChart';
import { useUnits } from '@/hooks/useUnits';
import { formatMetricValue } from '@/widgets/metrics';

export const SpeedChartCard = memo(function SpeedChartCard({
  vertices,
  totals,
}: Pick<SessionReport, 'vertices' | 'totals'>): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const label = t('metrics.sog.label');
  return (
    <Card icon="speedometer-outline" title={t('summary.speed.title')}>
      <LineChart
        description={t('summary.speed.description', {
          average: formatMetricValue('avgSog', totals.avgSogKn, units),
          top: formatMetricValue('maxSog', totals.maxSogKn, units),
        })}
        series={[{ label, points: createSpeedPoints(vertices) }]}
        xAxis="time"
        yAxis={{ label, unit: 'speed', decimalCount: 1 }}
        height={150}
      />
    </Card>
  );
});
