import type { ResultSeries } from '@luffline/core';
import type { TFunction } from 'i18next';

import type { ChartSeries } from '@/components/charts/types';

/** Returns a point for each session, and the trend line if there is one. */
export function createTrendSeries({ results, trend }: ResultSeries, t: TFunction): ChartSeries[] {
  const points = results.map(({ session, value }) => ({ x: session.startedAt, y: value }));
  const series: ChartSeries[] = [{ label: t('progress.bands.eachSession'), points, hasDots: true }];
  if (!trend) return series;
  const trendPoints = [
    { x: points[0].x, y: trend.startValue },
    { x: points[points.length - 1].x, y: trend.endValue },
  ];
  return [...series, { label: t('progress.trend'), points: trendPoints, isDashed: true }];
}
