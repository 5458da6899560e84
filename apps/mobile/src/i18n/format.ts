import { formatDuration } from '@luffline/protocol';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';

export { formatDuration };

export const MISSING_VALUE = '—';

/** Never returns a negative zero such as `-0.0`. */
export function formatNumber(value: number | null | undefined, decimalCount = 0): string {
  if (value === null || value === undefined) return MISSING_VALUE;
  const text = value.toFixed(decimalCount);
  return Number(text) === 0 ? (0).toFixed(decimalCount) : text;
}

/** Puts a plus sign before a value that is positive once it is rounded. */
export function formatSignedNumber(value: number | null | undefined, decimalCount = 0): string {
  const text = formatNumber(value, decimalCount);
  return Number(text) > 0 ? `+${text}` : text;
}

/** Formats the time after the gun, a negative `remainingS`, with a plus sign. */
export function formatCountdown(remainingS: number): string {
  return remainingS < 0 ? `+${formatDuration(-remainingS)}` : formatDuration(remainingS);
}

const TIME_PATTERNS = {
  date: 'EEE d MMM yyyy',
  shortDate: 'd MMM',
  dateWithYear: 'd MMM yyyy',
  month: 'MMM yyyy',
  time: 'HH:mm',
  preciseTime: 'HH:mm:ss',
  dateTime: 'd MMM yyyy, HH:mm',
};

/** Formats epoch milliseconds in the phone's time zone. */
export function formatTime(t: number, style: keyof typeof TIME_PATTERNS): string {
  return format(t, TIME_PATTERNS[style]);
}

/** Returns text such as `15:02 – 17:29`. An end on another day includes its date. */
export function formatTimeRange(startT: number, endT: number): string {
  const endStyle = isSameDay(startT, endT) ? 'time' : 'dateTime';
  return `${formatTime(startT, 'time')} – ${formatTime(endT, endStyle)}`;
}

/** Joins the details that are present into one line. */
export function joinDetails(details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
