import { METRES_PER_NM, METRES_PER_SECOND_PER_KN, normalizeDeg } from '@luffline/core';
import { z } from 'zod';

// Every stored or transmitted value is in knots, nautical miles or degrees true. This table
// converts them for the screens and for the coach's sentences.

export const displayUnitsSchema = z.object({
  speed: z.enum(['knots', 'kilometresPerHour', 'milesPerHour', 'metresPerSecond']),
  distance: z.enum(['nauticalMiles', 'kilometres', 'miles']),
  bearing: z.enum(['degreesTrue', 'degreesMagnetic']),
  /** East is positive. Only `degreesMagnetic` uses it. */
  declinationDeg: z.number().min(-180).max(180),
});

export type DisplayUnits = z.infer<typeof displayUnitsSchema>;
/** A quantity whose display unit the sailor chooses. */
type ConvertibleQuantity = 'speed' | 'distance' | 'bearing';
/** `degrees` is an angle between two directions, and `bearing` is a direction. */
export type Unit = ConvertibleQuantity | 'degrees' | 'percent' | 'metres' | 'seconds';
type DisplayUnit = DisplayUnits[ConvertibleQuantity] | Exclude<Unit, ConvertibleQuantity>;

export const STORED_UNITS: DisplayUnits = {
  speed: 'knots',
  distance: 'nauticalMiles',
  bearing: 'degreesTrue',
  declinationDeg: 0,
};

const KILOMETRES_PER_NM = METRES_PER_NM / 1000;
const MILES_PER_NM = METRES_PER_NM / 1609.344;

/** `factor` multiplies the stored value. */
const DISPLAY_UNITS: Record<DisplayUnit, { symbol: string; factor: number }> = {
  knots: { symbol: 'kn', factor: 1 },
  kilometresPerHour: { symbol: 'km/h', factor: KILOMETRES_PER_NM },
  milesPerHour: { symbol: 'mph', factor: MILES_PER_NM },
  metresPerSecond: { symbol: 'm/s', factor: METRES_PER_SECOND_PER_KN },
  nauticalMiles: { symbol: 'nm', factor: 1 },
  kilometres: { symbol: 'km', factor: KILOMETRES_PER_NM },
  miles: { symbol: 'mi', factor: MILES_PER_NM },
  degreesTrue: { symbol: '°', factor: 1 },
  degreesMagnetic: { symbol: '°M', factor: 1 },
  degrees: { symbol: '°', factor: 1 },
  percent: { symbol: '%', factor: 1 },
  metres: { symbol: 'm', factor: 1 },
  seconds: { symbol: 's', factor: 1 },
};

export function getDisplayUnit(unit: Unit, units: DisplayUnits): DisplayUnit {
  return unit === 'speed' || unit === 'distance' || unit === 'bearing' ? units[unit] : unit;
}

export function getUnitSymbol(unit: Unit, units: DisplayUnits): string {
  return DISPLAY_UNITS[getDisplayUnit(unit, units)].symbol;
}

export function convertToDisplayUnit(storedValue: number, unit: Unit, units: DisplayUnits): number {
  const displayUnit = getDisplayUnit(unit, units);
  return displayUnit === 'degreesMagnetic'
    ? normalizeDeg(storedValue - units.declinationDeg)
    : storedValue * DISPLAY_UNITS[displayUnit].factor;
}

export function convertToStoredUnit(displayValue: number, unit: Unit, units: DisplayUnits): number {
  const displayUnit = getDisplayUnit(unit, units);
  return displayUnit === 'degreesMagnetic'
    ? normalizeDeg(displayValue + units.declinationDeg)
    : displayValue / DISPLAY_UNITS[displayUnit].factor;
}

/** Formats a converted value. A bearing has three digits, and no result is a negative zero. */
export function formatDisplayValue(
  displayValue: number,
  unit: Unit,
  decimalCount = unit === 'speed' || unit === 'distance' ? 1 : 0,
): string {
  if (unit === 'bearing') return String(normalizeDeg(Math.round(displayValue))).padStart(3, '0');
  const text = displayValue.toFixed(decimalCount);
  return Number(text) === 0 ? (0).toFixed(decimalCount) : text;
}

/** Returns text such as `5.4 kn` or `045°M`. */
export function formatQuantity(
  storedValue: number,
  unit: Unit,
  units: DisplayUnits,
  decimalCount?: number,
): string {
  const displayValue = convertToDisplayUnit(storedValue, unit, units);
  return appendUnitSymbol(formatDisplayValue(displayValue, unit, decimalCount), unit, units);
}

/** A no-break space keeps a symbol of letters on the line of its number. */
export function appendUnitSymbol(text: string, unit: Unit, units: DisplayUnits): string {
  const symbol = getUnitSymbol(unit, units);
  return /^[a-z]/.test(symbol) ? `${text}\u00A0${symbol}` : `${text}${symbol}`;
}
