import {
  appendUnitSymbol,
  convertToDisplayUnit,
  formatDisplayValue,
  getDisplayUnit,
  getUnitSymbol,
  type DisplayUnits,
  type Unit,
} from '@luffline/protocol';
import type { TFunction } from 'i18next';

import { MISSING_VALUE } from './format';

/** In knots, nautical miles or degrees true. */
type StoredValue = number | null | undefined;

/** Converts stored values to the sailor's units. Speeds and distances default to one decimal. */
export interface UnitFormatter {
  displayUnits: DisplayUnits;
  /** Returns text such as `5.4 kn` or `045°M`. */
  format(value: StoredValue, unit: Unit, decimalCount?: number): string;
  /** Returns the number alone, for a cell or column that names the unit. */
  formatValue(value: StoredValue, unit: Unit, decimalCount?: number): string;
  convertValue(value: number, unit: Unit): number;
  /** `text` must already be in the sailor's unit. */
  appendSymbol(text: string, unit: Unit | null | undefined): string;
  getSymbol(unit: Unit): string;
  /** Returns the screen reader's text for the unit. */
  getName(unit: Unit): string;
}

export function createUnitFormatter(displayUnits: DisplayUnits, t: TFunction): UnitFormatter {
  function convertValue(value: number, unit: Unit): number {
    return convertToDisplayUnit(value, unit, displayUnits);
  }

  function formatValue(value: StoredValue, unit: Unit, decimalCount?: number): string {
    if (value === null || value === undefined) return MISSING_VALUE;
    return formatDisplayValue(convertValue(value, unit), unit, decimalCount);
  }

  function appendSymbol(text: string, unit: Unit | null | undefined): string {
    return !unit || text === MISSING_VALUE ? text : appendUnitSymbol(text, unit, displayUnits);
  }

  return {
    displayUnits,
    convertValue,
    formatValue,
    appendSymbol,
    format: (value, unit, decimalCount) =>
      appendSymbol(formatValue(value, unit, decimalCount), unit),
    getSymbol: (unit) => getUnitSymbol(unit, displayUnits),
    getName: (unit) => t(`metrics.units.${getDisplayUnit(unit, displayUnits)}`),
  };
}
