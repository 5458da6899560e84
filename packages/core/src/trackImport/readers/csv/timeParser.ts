import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../math';
import { MAX_TRACK_T } from '../../../trackExport/sessionDetails';
import { ImportQuestionError } from '../../errors';
import type { ImportAnswers } from '../../types';
import { parseIsoTime, parseNumber, requireDateT, resolveTimeOfDay } from '../textValues';

/** A number is a time on whichever of these scales puts it between 1990 and 2100. */
const NUMERIC_TIME_SCALES = [
  // Spreadsheets and Expedition.
  { epochT: Date.UTC(1899, 11, 30), unitMs: DAY_MS },
  { epochT: 0, unitMs: 1000 },
  { epochT: 0, unitMs: 1 },
  { epochT: 0, unitMs: 1e-3 },
  { epochT: 0, unitMs: 1e-6 },
  // Windows file time, in Expedition 12.
  { epochT: Date.UTC(1601, 0), unitMs: 1e-4 },
];
const MIN_NUMERIC_T = Date.UTC(1990, 0);
const MAX_TIME_LENGTH = 80;

const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const COMPACT_TIME = /^(\d{8})[T _-]?(\d\d)(\d\d)(\d\d)(?!\d)/;
/** As in Finland and Denmark: `13.6.2026 11.00.00`. */
const DOTTED_TIME = /(\d \d\d?)\.(\d\d)\.(\d\d)$/;
const TIME_OF_DAY =
  /(\d\d?):(\d\d)(?::(\d\d(?:[.,]\d+)?))?\s*(?:([ap])\.?m\.?)?\s*(?:Z|UTC|GMT)?(?:([+-])(\d\d?):?(\d\d)?)?$/i;

export function convertNumericTime(value: number): number {
  for (const { epochT, unitMs } of NUMERIC_TIME_SCALES) {
    const t = Math.round(epochT + value * unitMs);
    if (t >= MIN_NUMERIC_T && t <= MAX_TRACK_T) return t;
  }
  return NaN;
}

/** Returns the milliseconds after midnight UTC, which an offset can take outside one day. */
function convertTimeOfDayMs(match: RegExpExecArray): number {
  const [, hours, minutes, seconds = '0', meridiem, sign, offsetHours = 0, offsetMinutes = 0] =
    match;
  if (Number(hours) > 23 || Number(minutes) > 59) return NaN;
  const hour = meridiem ? (Number(hours) % 12) + (/p/i.test(meridiem) ? 12 : 0) : Number(hours);
  const offsetMs = Number(offsetHours) * HOUR_MS + Number(offsetMinutes) * MINUTE_MS;
  const localMs = hour * HOUR_MS + Number(minutes) * MINUTE_MS + parseNumber(seconds) * 1000;
  return Math.round(sign === '-' ? localMs + offsetMs : localMs - offsetMs);
}

function createDateT(year: number, month: number, day: number): number {
  const t = Date.UTC(year < 100 ? 2000 + year : year, month - 1, day);
  return new Date(t).getUTCMonth() === month - 1 ? t : NaN;
}

/**
 * Returns a function that parses the times of one file, in the file's order, to epoch milliseconds
 * or NaN. It throws an `ImportQuestionError` for a missing or ambiguous date.
 */
export function createTimeParser(
  answers: ImportAnswers,
): (timeText: string, dateText: string) => number {
  let { dateOrder } = answers;
  let previousDate = { text: '', t: NaN };
  let previousT: number | null = null;

  function isDayFirst(text: string, first: number, second: number): boolean {
    // No country writes the month first with dots.
    if (first > 12 || (second <= 12 && text.includes('.'))) dateOrder ??= 'dayFirst';
    else if (second > 12) dateOrder ??= 'monthFirst';
    if (dateOrder || first === second) return dateOrder === 'dayFirst';
    throw new ImportQuestionError(
      { kind: 'dateOrder', options: ['dayFirst', 'monthFirst'], example: text },
      `The date ${text} can be day first or month first`,
    );
  }

  function parseDateT(text: string): number {
    const separatedText = text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
    const numbers = separatedText.match(/\d+/g)?.map(Number) ?? [];
    const [first, second, third] = numbers;
    const month = MONTH_NAMES.findIndex((name) => text.toLowerCase().includes(name)) + 1;
    if (month > 0 && numbers.length === 2) {
      return first > 31 ? createDateT(first, month, second) : createDateT(second, month, first);
    }
    if (numbers.length === 1) return convertNumericTime(first);
    if (numbers.length !== 3) return NaN;
    if (first > 31) return createDateT(first, second, third);
    return isDayFirst(text, first, second)
      ? createDateT(third, second, first)
      : createDateT(third, first, second);
  }

  function parseSpelledTime(timeText: string, dateCellText: string): number {
    const text = timeText
      .trim()
      .replace(COMPACT_TIME, '$1 $2:$3:$4')
      .replace(DOTTED_TIME, '$1:$2:$3');
    const match = TIME_OF_DAY.exec(text);
    const timeOfDayMs = match ? convertTimeOfDayMs(match) : NaN;
    if (!match || Number.isNaN(timeOfDayMs)) return NaN;
    const dateText =
      text.slice(0, match.index).replace(/[T\s,_]+$/, '') ||
      dateCellText.replace(TIME_OF_DAY, '').trim();
    if (dateText === '') {
      previousT ??= requireDateT(answers, timeOfDayMs) + timeOfDayMs;
      return resolveTimeOfDay(timeOfDayMs, previousT);
    }
    if (dateText !== previousDate.text) previousDate = { text: dateText, t: parseDateT(dateText) };
    return previousDate.t + timeOfDayMs;
  }

  return (timeText, dateText) => {
    if (timeText.length + dateText.length > MAX_TIME_LENGTH) return NaN;
    const t =
      parseIsoTime(timeText) ||
      convertNumericTime(parseNumber(timeText)) ||
      parseSpelledTime(timeText, dateText);
    if (t) previousT = t;
    return t;
  };
}
