import type { Unit } from '@luffline/protocol';

import type { en } from '@/i18n/en';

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
