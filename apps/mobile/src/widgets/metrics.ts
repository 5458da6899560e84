import type { en } from '@/i18n/en';
import type { Unit } from '@/i18n/formatUnits';

export type MetricKey = Exclude<keyof typeof en.metrics, 'units'>;

interface MetricDefinition {
  unit: Unit | null;
  decimalCount: number;
  /** A `sided` value is shown as its magnitude, with the catalogue's word for its sign. */
  format: 'number' | 'sided' | 'bearing' | 'duration';
}

/** How each metric is displayed. Its label and spoken name are in the catalogue, under its key. */
export const METRICS: Record<MetricKey, MetricDefinition> = {
  sog: { unit: 'knots', decimalCount: 1, format: 'number' },
  vmg: { unit: 'knots', decimalCount: 2, format: 'sided' },
  pctPolar: { unit: 'percent', decimalCount: 0, format: 'number' },
  heading: { unit: 'degrees', decimalCount: 0, format: 'bearing' },
  heel: { unit: 'degrees', decimalCount: 0, format: 'sided' },
  trim: { unit: 'degrees', decimalCount: 0, format: 'sided' },
  twa: { unit: 'degrees', decimalCount: 0, format: 'sided' },
  twd: { unit: 'degrees', decimalCount: 0, format: 'bearing' },
  tws: { unit: 'knots', decimalCount: 0, format: 'number' },
  targetSpeed: { unit: 'knots', decimalCount: 1, format: 'number' },
  targetTwa: { unit: 'degrees', decimalCount: 0, format: 'number' },
  pctTargetVmg: { unit: 'percent', decimalCount: 0, format: 'number' },
  distance: { unit: 'nauticalMiles', decimalCount: 2, format: 'number' },
  duration: { unit: null, decimalCount: 0, format: 'duration' },
  avgSog: { unit: 'knots', decimalCount: 1, format: 'number' },
  maxSog: { unit: 'knots', decimalCount: 1, format: 'number' },
  speedKept: { unit: 'percent', decimalCount: 0, format: 'number' },
  entrySpeed: { unit: 'knots', decimalCount: 1, format: 'number' },
  minSpeed: { unit: 'knots', decimalCount: 1, format: 'number' },
  turnAngle: { unit: 'degrees', decimalCount: 0, format: 'number' },
};
