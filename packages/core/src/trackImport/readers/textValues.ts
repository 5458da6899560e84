import { DAY_MS } from '../../math';
import { ImportQuestionError } from '../errors';
import type { ImportAnswers } from '../types';

/** The form that nearly every device writes, which `Date.parse` reads on every engine. */
const UTC_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d{3})?Z$/;
const ISO_TIME =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(?::(\d\d)(?:[.,](\d+))?)? ?(?:Z|UTC|([+-]\d\d):?(\d\d)?)?$/i;

/** Returns epoch milliseconds, or NaN. A time without an offset is UTC. */
export function parseIsoTime(text: string): number {
  if (UTC_TIME.test(text)) return Date.parse(text);
  const match = ISO_TIME.exec(text.trim());
  if (!match) return NaN;
  const milliseconds = (match[4] ?? '').padEnd(3, '0').slice(0, 3);
  const offset = `${match[5] ?? '+00'}:${match[6] ?? '00'}`;
  return Date.parse(`${match[1]}T${match[2]}:${match[3] ?? '00'}.${milliseconds}${offset}`);
}

/** Returns NaN for empty or other text. Reads a decimal comma and a typographic minus sign. */
export function parseNumber(text: string): number {
  return (
    Number(text) || (text.trim() === '' ? NaN : Number(text.replace(',', '.').replace('−', '-')))
  );
}

/** Returns the time within 12 hours of `referenceT` that is `timeOfDayMs` after a UTC midnight. */
export function resolveTimeOfDay(timeOfDayMs: number, referenceT: number): number {
  return timeOfDayMs + DAY_MS * Math.round((referenceT - timeOfDayMs) / DAY_MS);
}

/** Returns the UTC midnight of the answered date, for a file that has only times of day. */
export function requireDateT({ date }: ImportAnswers, firstTimeOfDayMs: number): number {
  const t = parseIsoTime(`${date}T00:00:00Z`);
  if (t > 0 && new Date(t).toISOString().startsWith(`${date}T`)) return t;
  const example = new Date(firstTimeOfDayMs).toISOString().slice(11, 19);
  throw new ImportQuestionError(
    { kind: 'date', options: [], example },
    `The file has times of day from ${example} UTC, but no date`,
  );
}
