import type { BandProgress } from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LineChart } from '@/components/charts/LineChart';
import type { ChartSeries } from '@/components/charts/types';
import { Grid } from '@/components/Grid';
import { Text } from '@/components/Text';
import { useUnits } from '@/hooks/useUnits';
import { formatSignedNumber } from '@/i18n/format';
import { formatMetricValue } from '@/widgets/formatMetric';
import { METRICS } from '@/widgets/metrics';
import { ReadingCell } from '@/widgets/ReadingCell';

import { formatBandName } from './formatProgress';

/** The metrics and chart of a band that has at least one result. */
export function BandChart({ band, metric, results, best, trend }: BandProgress): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { unit, decimalCount } = METRICS[metric];
  const metricName = t(`metrics.${metric}.name`);
  const points = results.map(({ session, value }) => ({ x: session.startedAt, y: value }));
  const latestPoint = points[points.length - 1];
  const latestText = formatMetricValue(metric, latestPoint.y, units);
  const bestText = formatMetricValue(metric, best?.value ?? null, units);
  const change =
    trend && Number(formatMetricValue(metric, trend.endValue - trend.startValue, units));

  const series: ChartSeries[] = [{ label: t('progress.bands.eachSail'), points, hasDots: true }];
  if (trend) {
    const trendPoints = [
      { x: points[0].x, y: trend.startValue },
      { x: latestPoint.x, y: trend.endValue },
    ];
    series.push({ label: t('progress.trend'), points: trendPoints, isDashed: true });
  }

  return (
    <>
      <Grid columnCount={3}>
        <ReadingCell label={t('progress.latest')} unit={unit} text={latestText} />
        <ReadingCell label={t('progress.best')} unit={unit} text={bestText} />
        <ReadingCell
          label={t('progress.trend')}
          unit={unit}
          text={trend && formatSignedNumber(change, decimalCount)}
        />
      </Grid>
      <LineChart
        description={t('progress.bands.description', {
          metric: metricName,
          band: formatBandName(band, t, units),
          latest: latestText,
          best: bestText,
        })}
        series={series}
        xAxis="time"
        yAxis={{ label: metricName, unit: unit ?? undefined, decimalCount }}
      />
      <Text variant="caption" color="secondaryText">
        {t(trend ? 'progress.bands.footnote' : 'progress.bands.noTrend')}
        {metric === 'sog' && `\n${t('progress.bands.speedOnly')}`}
      </Text>
    </>
  );
}
