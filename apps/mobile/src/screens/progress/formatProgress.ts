import type { ResultSeries, Venue, WindBand } from '@luffline/core';
import type { TFunction } from 'i18next';

import type { ChartSeries } from '@/components/charts/types';
import { formatNumber, joinDetails } from '@/i18n/format';
import type { UnitFormatter } from '@/i18n/unitFormatter';

/** Returns text such as "6–10". */
export function formatBandRange(
  { minKn, maxKn }: WindBand,
  t: TFunction,
  units: UnitFormatter,
): string {
  return t(maxKn === null ? 'progress.highestBand' : 'progress.band', {
    min: units.formatValue(minKn, 'speed', 0),
    max: units.formatValue(maxKn, 'speed', 0),
  });
}

/** Returns text such as "6–10 kn". */
export function formatBandName(band: WindBand, t: TFunction, units: UnitFormatter): string {
  return units.appendSymbol(formatBandRange(band, t, units), 'speed');
}

/** A venue is named by its position, because the app does no geocoding. */
export function formatVenueName({ lat, lon }: Venue, t: TFunction): string {
  const latitude = t(lat >= 0 ? 'progress.venues.north' : 'progress.venues.south', {
    degrees: formatNumber(Math.abs(lat), 2),
  });
  const longitude = t(lon >= 0 ? 'progress.venues.east' : 'progress.venues.west', {
    degrees: formatNumber(Math.abs(lon), 2),
  });
  return `${latitude} ${longitude}`;
}

export function describeVenue({ sessions }: Venue, t: TFunction): string {
  return joinDetails([
    t('progress.sessionCount', { count: sessions.length }),
    t('progress.venues.latest', { name: sessions[sessions.length - 1].name }),
  ]);
}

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
