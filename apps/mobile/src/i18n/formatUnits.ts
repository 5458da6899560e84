import type { TFunction } from 'i18next';

import type { en } from './en';
import { MISSING_VALUE } from './format';

export type Unit = keyof typeof en.metrics.units;

const UNSPACED_UNITS: Unit[] = ['degrees', 'percent'];

/** Returns a formatted number with its unit's symbol, such as `5.4 kn` or `42°`. */
export function appendUnit(text: string, unit: Unit | null | undefined, t: TFunction): string {
  if (!unit || text === MISSING_VALUE) return text;
  const separator = UNSPACED_UNITS.includes(unit) ? '' : '\u00A0';
  return `${text}${separator}${t(`metrics.units.${unit}.symbol`)}`;
}
