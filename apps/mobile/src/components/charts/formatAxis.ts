import { formatDisplayValue } from '@luffline/protocol';

import { formatNumber, formatTime, MISSING_VALUE } from '@/i18n/format';
import type { UnitFormatter } from '@/i18n/unitFormatter';

import { spansSeveralDays, type ChartLayout } from './chartLayout';
import type { ChartAxis, ChartXAxis } from './types';

export function formatAxisTitle({ label, unit }: ChartAxis, units: UnitFormatter): string {
  return unit ? `${label} (${units.getSymbol(unit)})` : label;
}

export function formatAxisValue(
  value: number | null,
  axis: ChartAxis,
  units: UnitFormatter,
): string {
  if (value === null) return MISSING_VALUE;
  const text =
    axis.formatValue?.(value) ??
    (axis.unit
      ? formatDisplayValue(value, axis.unit, axis.decimalCount ?? 0)
      : formatNumber(value, axis.decimalCount));
  return units.appendSymbol(text, axis.unit);
}

export function formatXValue(
  x: number,
  axis: ChartXAxis,
  { xScale }: ChartLayout,
  units: UnitFormatter,
): string {
  if (axis !== 'time') return formatAxisValue(x, axis, units);
  return formatTime(x, spansSeveralDays(xScale) ? 'dateTime' : 'preciseTime');
}
