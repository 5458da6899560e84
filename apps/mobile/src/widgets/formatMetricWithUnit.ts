import type { TFunction } from 'i18next';

import { MISSING_VALUE } from '@/i18n/format';

import { formatMetric } from './formatMetric';
import { appendUnit } from './formatUnits';
import type { MetricKey } from './metrics';

/** Returns text such as `5.4 kn`, for a table whose rows differ in unit. */
export function formatMetricWithUnit(
  metric: MetricKey,
  value: number | null,
  t: TFunction,
): string {
  const { text, unit } = formatMetric(metric, value, t);
  return appendUnit(text ?? MISSING_VALUE, unit, t);
}
