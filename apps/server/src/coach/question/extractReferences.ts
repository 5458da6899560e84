import type { PointOfSail } from '@luffline/core';

import type { Reference } from './types';

const CARDINALS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const ORDINALS =
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth'.split(' ');
const MAX_REFERENCE_COUNT = 6;

const MARK = '(?:mark rounding|mark|rounding|buoy|gate)';

/** Longer phrases come first. Each pattern may be followed by a plural ending. */
const NOUNS: [pattern: string, subject: Reference['subject'], ...(PointOfSail | null)[]][] = [
  [`(?:windward|top|weather|upwind) ${MARK}`, 'marks', 'upwind'],
  [`(?:leeward|bottom|downwind) ${MARK}|gate`, 'marks', 'downwind'],
  [`(?:wing|gybe|reach|reaching) ${MARK}`, 'marks', 'reach'],
  [MARK, 'marks', null],
  ['(?:upwind|windward) leg|upwind|beat', 'legs', 'upwind'],
  ['(?:downwind|leeward|spinnaker|kite) (?:leg|run)|downwind|run', 'legs', 'downwind'],
  ['reaching leg|reach', 'legs', 'reach'],
  ['lap', 'legs', 'upwind', 'downwind'],
  ['leg', 'legs', null],
  ['tack', 'tacks', null],
  ['gybe', 'gybes', null],
  ['race|start', 'races', null],
  ['placed?(?: boat)?', 'fleet', null],
];

const NOUN = `(${NOUNS.map(([pattern]) => pattern).join('|')})(?:e?s)?`;
const PENULTIMATE = 'penultimate|(?:second|2nd|next)(?: to)? last';
const ORDINAL = `(?:${PENULTIMATE}|${ORDINALS.join('|')}|\\d{1,3}(?:st|nd|rd|th)|opening|last|final)`;
const CARDINAL = `(?:\\d{1,3}|${CARDINALS.join('|')})\\b(?! (?:times|of my|seconds|minutes|knots|degrees|metres|percent))`;
const SEPARATOR = ' (?:(?:and|or|vs|to|with|than|against) )?(?:the |my |our )?';

/** Matches "the last two tacks". */
const RANGE_PATTERN = new RegExp(`\\b(first|last|final) (${CARDINAL}) ${NOUN}\\b`, 'g');
/** Matches "first and second beats". */
const PREFIX_PATTERN = new RegExp(`\\b(${ORDINAL}(?:${SEPARATOR}${ORDINAL}){0,3}) ${NOUN}\\b`, 'g');
/** Matches "races 1 and 2". */
const SUFFIX_PATTERN = new RegExp(
  `\\b${NOUN} (?:number |no )?(${CARDINAL}(?:${SEPARATOR}${CARDINAL}){0,3})`,
  'g',
);
/** Matches the end of "was the second beat better than the first". */
const ELLIPSIS_PATTERN = new RegExp(
  `(?<=\\b(?:the|my|our|vs|than|and|or) )(${ORDINAL})(?: one\\b|$|(?= (?:in|on|of|for)\\b))`,
  'g',
);
const NUMBER_PATTERN = new RegExp(`\\b(?:${ORDINAL}|${CARDINAL})\\b`, 'g');

function parseOrdinal(text: string): number {
  if (new RegExp(PENULTIMATE).test(text)) return -2;
  if (text === 'last' || text === 'final') return -1;
  if (text === 'opening') return 1;
  const index = Math.max(ORDINALS.indexOf(text), CARDINALS.indexOf(text));
  return index >= 0 ? index + 1 : parseInt(text, 10);
}

function parseOrdinals(text: string): number[] {
  return (text.match(NUMBER_PATTERN) ?? []).map(parseOrdinal);
}

function listRangeOrdinals(end: string, countText: string): number[] {
  const length = Math.min(parseOrdinal(countText), MAX_REFERENCE_COUNT);
  return Array.from({ length }, (_, index) => (end === 'first' ? index + 1 : index - length));
}

/**
 * Returns the numbered items in normalised `text`, and the text without them. A number without a
 * noun takes that of the reference before it, or else that of `previousReference`.
 */
export function extractReferences(
  text: string,
  previousReference?: Reference,
): { references: Reference[]; remainingText: string } {
  const references: Reference[] = [];

  /** Returns the replacement text. "Second start" is the start of race 2, so that noun remains. */
  function addReferences(noun: string, ordinals: number[]): string {
    const match = NOUNS.find(([pattern]) => new RegExp(`^(?:${pattern})$`).test(noun));
    if (!match) throw new Error(`NOUNS has no pattern for the noun "${noun}"`);
    const [, subject, ...pointsOfSail] = match;
    for (const pointOfSail of pointsOfSail) {
      references.push(...ordinals.map((ordinal) => ({ subject, pointOfSail, ordinal })));
    }
    return noun === 'start' ? noun : '_';
  }

  const remainingText = text
    .replace(RANGE_PATTERN, (_, end, count, noun) =>
      addReferences(noun, listRangeOrdinals(end, count)),
    )
    .replace(PREFIX_PATTERN, (_, numbers, noun) => addReferences(noun, parseOrdinals(numbers)))
    .replace(SUFFIX_PATTERN, (_, noun, numbers) => addReferences(noun, parseOrdinals(numbers)))
    .replace(ELLIPSIS_PATTERN, (match, number) => {
      const template = references.at(0) ?? previousReference;
      if (!template) return match;
      // A lap is two references with one ordinal.
      const siblings = references.filter(
        (other) =>
          other !== template &&
          other.subject === template.subject &&
          other.ordinal === template.ordinal,
      );
      const ordinal = parseOrdinal(number);
      references.push(...[template, ...siblings].map((reference) => ({ ...reference, ordinal })));
      return '_';
    });
  return { references: references.slice(0, MAX_REFERENCE_COUNT), remainingText };
}
