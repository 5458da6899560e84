import type { BandProgress } from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LineChart } from '@/components/charts/LineChart';
import { Grid } from '@/components/Grid';
import { Text } from '@/components/Text';
import { useUnits } from '@/hooks/useUnits';
import { formatSignedNumber } from '@/i18n/format';
import { formatMetricValue, METRICS } from '@/widgets/metrics';
import { ReadingCell } from '@/widgets/ReadingCell';

import { createTrendSeries, formatBandName } from './formatProgress';

/** The metrics and chart of a band that has at least one result. */
export function BandChart({ band, metric, results, best, trend }: BandProgress): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { unit, decimalCount } = METRICS[metric];
  const metricName = t(`metrics.${metric}.name`);
  const latestText = formatMetricValue(metric, results[results.length - 1].value, units);
  const bestText = formatMetricValue(metric, best?.value ?? null, units);
  const change =
    trend && Number(formatMetricValue(metric, trend.endValue - trend.startValue, units));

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
        series={createTrendSeries({ results, trend }, t)}
        xAxis="time"
        yAxis={{ label: t(`metrics.${metric}.label`), unit: unit ?? undefined, decimalCount }}
      />
      <Text variant="caption" color="secondaryText">
        {t('progress.bands.footnote')}
        {!trend && `\n${t('progress.bands.noTrend')}`}
        {metric === 'sog' && `\n${t('progress.bands.speedOnly')}`}
      </Text>
    </>
  );
}
