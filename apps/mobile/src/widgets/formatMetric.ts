import type { TFunction } from 'i18next';

import { formatBearing, formatDuration, formatNumber, MISSING_VALUE } from '@/i18n/format';
import { appendUnit } from '@/i18n/formatUnits';

import { METRICS, type MetricKey } from './metrics';
import type { Reading } from './ReadingCell';

/** Every field of the result is a primitive, so a shallow comparison detects a visible change. */
export function formatMetric(metric: MetricKey, value: number | null, t: TFunction): Reading {
  const { unit, decimalCount, format } = METRICS[metric];
  const reading = { label: t(`metrics.${metric}.label`), name: t(`metrics.${metric}.name`), unit };
  if (value === null) return { ...reading, text: null, note: format === 'sided' ? '' : undefined };

  switch (format) {
    case 'number':
      return { ...reading, text: formatNumber(value, decimalCount) };
    case 'bearing':
      return { ...reading, text: formatBearing(value) };
    case 'duration':
      return { ...reading, text: formatDuration(value) };
    case 'sided': {
      const text = formatNumber(Math.abs(value), decimalCount);
      const sideKey: string = `metrics.${metric}.${value > 0 ? 'positive' : 'negative'}`;
      return { ...reading, text, note: Number(text) === 0 ? '' : t(sideKey, { defaultValue: '' }) };
    }
  }
}

/** Returns the signed number alone, for a table column that names the unit. */
export function formatMetricValue(metric: MetricKey, value: number | null): string {
  return formatNumber(value, METRICS[metric].decimalCount);
}

/** Returns text such as `5.4 kn`, for a table whose rows differ in unit. */
export function formatMetricWithUnit(
  metric: MetricKey,
  value: number | null,
  t: TFunction,
): string {
  const { text, unit } = formatMetric(metric, value, t);
  return appendUnit(text ?? MISSING_VALUE, unit, t);
}
