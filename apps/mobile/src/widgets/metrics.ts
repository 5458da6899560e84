import type { Unit } from '@luffline/protocol';
import type { TFunction } from 'i18next';

import type { en } from '@/i18n/en';
import { formatDuration, joinDetails, MISSING_VALUE } from '@/i18n/format';
import type { UnitFormatter } from '@/i18n/unitFormatter';
import type { WindReading } from '@/services/weather/windReadings';

import type { Reading } from './ReadingCell';

export type MetricKey = Exclude<keyof typeof en.metrics, 'units'>;

interface MetricDefinition {
  unit: Unit | null;
  decimalCount: number;
  /** A `sided` value is shown as its magnitude, with the catalogue's word for its sign. */
  format: 'number' | 'sided' | 'duration';
}

/** How each metric is displayed. Its label and spoken name are in the catalogue, under its key. */
export const METRICS: Record<MetricKey, MetricDefinition> = {
  sog: { unit: 'speed', decimalCount: 1, format: 'number' },
  stw: { unit: 'speed', decimalCount: 1, format: 'number' },
  cog: { unit: 'bearing', decimalCount: 0, format: 'number' },
  vmg: { unit: 'speed', decimalCount: 2, format: 'sided' },
  pctPolar: { unit: 'percent', decimalCount: 0, format: 'number' },
  heading: { unit: 'bearing', decimalCount: 0, format: 'number' },
  heel: { unit: 'degrees', decimalCount: 0, format: 'sided' },
  trim: { unit: 'degrees', decimalCount: 0, format: 'sided' },
  twa: { unit: 'degrees', decimalCount: 0, format: 'sided' },
  twd: { unit: 'bearing', decimalCount: 0, format: 'number' },
  tws: { unit: 'speed', decimalCount: 0, format: 'number' },
  targetSpeed: { unit: 'speed', decimalCount: 1, format: 'number' },
  targetTwa: { unit: 'degrees', decimalCount: 0, format: 'number' },
  pctTargetVmg: { unit: 'percent', decimalCount: 0, format: 'number' },
  distance: { unit: 'distance', decimalCount: 2, format: 'number' },
  duration: { unit: null, decimalCount: 0, format: 'duration' },
  avgSog: { unit: 'speed', decimalCount: 1, format: 'number' },
  maxSog: { unit: 'speed', decimalCount: 1, format: 'number' },
  speedKept: { unit: 'percent', decimalCount: 0, format: 'number' },
  entrySpeed: { unit: 'speed', decimalCount: 1, format: 'number' },
  minSpeed: { unit: 'speed', decimalCount: 1, format: 'number' },
  turnAngle: { unit: 'degrees', decimalCount: 0, format: 'number' },
};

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

/** Returns text such as `045° · 12.5 kn`. */
export function formatWindReading({ twdDeg, twsKn }: WindReading, units: UnitFormatter): string {
  return joinDetails([
    units.format(twdDeg, 'bearing'),
    twsKn !== null &&
      units.appendSymbol(String(Number(units.formatValue(twsKn, 'speed'))), 'speed'),
  ]);
}
