import type { TFunction } from 'i18next';

import { formatDuration, MISSING_VALUE } from '@/i18n/format';
import type { UnitFormatter } from '@/i18n/unitFormatter';

import { METRICS, type MetricKey } from './metrics';
import type { Reading } from './ReadingCell';

/** Returns the signed number alone, for a table column that names the unit. */
export function formatMetricValue(
  metric: MetricKey,
  value: number | null,
  units: UnitFormatter,
): string {
  if (value === null) return MISSING_VALUE;
  const { unit, decimalCount } = METRICS[metric];
  return unit === null ? formatDuration(value) : units.formatValue(value, unit, decimalCount);
}

/** Every field of the result is a primitive, so a shallow comparison detects a visible change. */
export function formatMetric(
  metric: MetricKey,
  value: number | null,
  t: TFunction,
  units: UnitFormatter,
): Reading {
  const { unit, format } = METRICS[metric];
  const reading = { label: t(`metrics.${metric}.label`), name: t(`metrics.${metric}.name`), unit };
  if (value === null) return { ...reading, text: null, note: format === 'sided' ? '' : undefined };
  if (format !== 'sided') return { ...reading, text: formatMetricValue(metric, value, units) };

  const text = formatMetricValue(metric, Math.abs(value), units);
  const sideKey: string = `metrics.${metric}.${value > 0 ? 'positive' : 'negative'}`;
  return { ...reading, text, note: Number(text) === 0 ? '' : t(sideKey, { defaultValue: '' }) };
}

/** Returns text such as `5.4 kn`, for a table whose rows differ in unit. */
export function formatMetricWithUnit(
  metric: MetricKey,
  value: number | null,
  t: TFunction,
  units: UnitFormatter,
): string {
  const { text, unit } = formatMetric(metric, value, t, units);
  return units.appendSymbol(text ?? MISSING_VALUE, unit);
}
