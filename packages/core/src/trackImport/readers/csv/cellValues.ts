import { parseNumber } from '../textValues';

/** A spreadsheet marks a number as text with an apostrophe, or as the formula `="5.2"`. */
const DECORATED_NUMBER = /^[\s'="]*([+−-]?[\d.,]+)[\s"]*(?:[°º\uFFFD]|deg|kn|kts?)?\s*$/i;
/** The accounting formats `(5.2)` and `5.2-`. */
const ACCOUNTING_NEGATIVE = /^\s*\(?([\d.,]+)[)-]\s*$/;
const COORDINATE_PART = /\d+(?:[.,]\d+)?/g;
const COORDINATE = /^[NSEW−-]?(?:\d-(?=\d)|[\d\s.,:°º\uFFFD'"′″’”]){1,40}[NSEW]?$/i;
/** `dddmm.mmm`, as in NMEA. */
const PACKED_MINUTES = /^(\d{2,3})(\d\d[.,]\d+\s*[NSEW])$/i;

/** Returns NaN unless `text` is one number. */
export function parseCellNumber(text: string): number {
  const value = parseNumber(text);
  if (!Number.isNaN(value) || text === '') return value;
  return parseNumber(DECORATED_NUMBER.exec(text.replace(ACCOUNTING_NEGATIVE, '-$1'))?.[1] ?? '');
}

/** Parses decimal degrees, or degrees, minutes and seconds with a hemisphere. Otherwise NaN. */
export function parseCoordinateDeg(text: string): number {
  const decimalDeg = parseCellNumber(text);
  if (!Number.isNaN(decimalDeg)) return decimalDeg;
  const coordinate = text.trim().replace(PACKED_MINUTES, '$1 $2');
  const parts = COORDINATE.test(coordinate) ? coordinate.match(COORDINATE_PART) : null;
  if (!parts || parts.length > 3 || parts.slice(0, -1).some((part) => /\D/.test(part))) return NaN;
  const [degrees, minutes = 0, seconds = 0] = parts.map(parseNumber);
  if (minutes >= 60 || seconds > 60) return NaN;
  return (/^[−-]|[SW]/i.test(coordinate) ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}
