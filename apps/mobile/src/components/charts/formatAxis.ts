import type { TFunction } from 'i18next';

import { formatNumber, formatTime, MISSING_VALUE } from '@/i18n/format';
import { appendUnit } from '@/i18n/formatUnits';

import { spansSeveralDays, type ChartLayout } from './chartLayout';
import type { ChartAxis, ChartXAxis } from './types';

export function formatAxisTitle({ label, unit }: ChartAxis, t: TFunction): string {
  return unit ? `${label} (${t(`metrics.units.${unit}.symbol`)})` : label;
}

export function formatAxisValue(value: number | null, axis: ChartAxis, t: TFunction): string {
  if (value === null) return MISSING_VALUE;
  const text = axis.formatValue?.(value) ?? formatNumber(value, axis.decimalCount);
  return appendUnit(text, axis.unit, t);
}

export function formatXValue(
  x: number,
  axis: ChartXAxis,
  { xScale }: ChartLayout,
  t: TFunction,
): string {
  if (axis !== 'time') return formatAxisValue(x, axis, t);
  return formatTime(x, spansSeveralDays(xScale) ? 'dateTime' : 'preciseTime');
}
