import { TACK_SIDES } from '@luffline/core';

import { extractReferences } from './extractReferences';
import { extractTerms } from './extractTerms';
import { normalizeText } from './normalizeText';
import {
  METRICS,
  OPERATIONS,
  POINTS_OF_SAIL,
  SPECIFIC_SUBJECTS,
  SUBJECTS,
  UNSUPPORTED_SUBJECTS,
  type Question,
  type Term,
} from './types';

/** "Did I tack on the layline?" is about laylines, and not also about tacks. */
const OVERRIDDEN_TERMS: [term: Term, overriddenTerms: Term[]][] = [
  ['causeGroups', ['tacks', 'gybes', 'shifts', 'courseSide', 'route']],
  ['laylines', ['tacks', 'gybes', 'marks', 'sides']],
  ['courseSide', ['sides', 'shifts']],
  ['shifts', ['tacks', 'gybes', 'wind', 'sides', 'start']],
  ['heel', ['wind', 'speedByWind', 'sides']],
  ['speedByWind', ['wind']],
  ['current', ['start', 'sides', 'marks']],
  ['start', ['sides', 'courseSide', 'finish']],
  ['fleet', ['finish']],
];

const SAILING_TERMS: Term[] = [
  ...SPECIFIC_SUBJECTS,
  ...POINTS_OF_SAIL,
  'legs',
  'races',
  'vmg',
  'polar',
  'speedKept',
];
/** Their words, such as "who won", are also common outside sailing. */
const AMBIGUOUS_TERMS: Term[] = [
  'start',
  'finish',
  'current',
  'fleet',
  'sides',
  'legs',
  'races',
  'downwind',
  'polar',
];

const OWN_SESSION_PATTERN =
  /\b(i|im|we|my|our|us|today|session|debrief|the (data|track|numbers)|(this|that|the) (race|sail|boat))\b/;
const OWN_PAST_PATTERN =
  /\b(did|was|were) (i|we|my|our|he|she|the boat)\b|\b(i|we) have\b|\bout there\b|\bon the water\b/;
const SAILING_NOUN_PATTERN = /\b(the|my|our) (starts?|gun|line|runs?|beats?|fleet)\b(?! of)/;
const NOUN_PREFIX = '\\b(?:an?|the|my|our|your|of|for|in|about|do|does|is|are|can|best)';
const PAST_TENSE_PATTERN = /\b(did|was|were|went)\b/;
const HOW_TO_PATTERN =
  /\b(how (do|can|could|should) (i|we)|how to)\b(?! (compare|stack|rank|look))/;
/** Matches a request for a judgement, in words that the vocabulary may consume for another term. */
const ASSESSMENT_PATTERN =
  /\b(too|enough|pinch\w*|unnecessary|fewer|what if|(should|would|could) (i|we|it)|^(was i|were we) (fast|quick|on)|(i|we|my|our) .*(shifts?|head(ers?|ed)|lift(s|ed)?|phase|tactics))\b/;
const PERCENTAGE_PATTERN = /\b(\d{2,3})(?: \d+)? percent\b/;
const CONTINUATION_PATTERN = /^(and|what about|how about|same for)\b/;
const BACK_REFERENCE_PATTERN =
  /\b(is|was|are|were|did|does) (that|those|they|it)\b|\b(that|those|them|it)$|\bwhich one\b|^(why|tell me more|explain)$/;
/** In a longer question, "it" and "that" usually refer to something in the same question. */
const MAX_BACK_REFERENCE_WORD_COUNT = 7;

function mentionsOwnSession(text: string): boolean {
  return OWN_SESSION_PATTERN.test(text) && !HOW_TO_PATTERN.test(text);
}

/** An unknown noun may name a subject outside sailing. An unknown verb or adjective cannot. */
function hasUnknownNoun(text: string, unknownWords: string[]): boolean {
  return unknownWords.some((word) => new RegExp(`${NOUN_PREFIX} ${word}`).test(text));
}

/** The more clearly a question refers to this session, the more unknown words it may have. */
function isAboutSession(text: string, terms: Set<Term>, unknownWords: string[]): boolean {
  if (!hasUnknownNoun(text, unknownWords)) return true;
  const sailingTerms = SAILING_TERMS.filter((term) => terms.has(term));
  const isOwnSession = mentionsOwnSession(text);
  if (SAILING_NOUN_PATTERN.test(text)) return true;
  if (sailingTerms.some((term) => isOwnSession || !AMBIGUOUS_TERMS.includes(term))) return true;
  if (HOW_TO_PATTERN.test(text)) return unknownWords.length < terms.size;
  const hasContext =
    isOwnSession || sailingTerms.length > 0 || terms.has('advise') || PAST_TENSE_PATTERN.test(text);
  return unknownWords.length <= (hasContext ? terms.size : 0);
}

function addImpliedTerms(terms: Set<Term>): void {
  const hasTurn = terms.has('tacks') || terms.has('gybes');
  if ((terms.has('port') || terms.has('starboard')) && !hasTurn) terms.add('sides');
  // "Did I sail further than the others?"
  if (terms.has('fleet') && terms.has('distance') && !terms.has('rank') && !terms.has('rival'))
    terms.add('route');
  if (terms.has('courseSide') && terms.has('wind')) {
    // "Did the wind go left?"
    terms.delete('courseSide');
    terms.add('shifts');
  }
  for (const [term, overriddenTerms] of OVERRIDDEN_TERMS) {
    if (terms.has(term)) overriddenTerms.forEach((overriddenTerm) => terms.delete(overriddenTerm));
  }
}

function classifyWording(text: string, unknownWords: string[]): Question['wording'] {
  if (unknownWords.length === 0 && /^[a-z ]+$/.test(text)) return 'general';
  const isNearlyGeneral =
    unknownWords.length === 1 &&
    text !== unknownWords[0] &&
    (mentionsOwnSession(text) || !hasUnknownNoun(text, unknownWords));
  return isNearlyGeneral || OWN_PAST_PATTERN.test(text) ? 'ownSailing' : 'unknown';
}

function parseText(text: string, previous?: Question): Question {
  const { references, remainingText } = extractReferences(text, previous?.references[0]);
  const { terms, unknownWords } = extractTerms(remainingText);
  references.forEach(({ subject }) => terms.add(subject));
  if (references.some(({ subject }) => subject === 'fleet')) terms.add('rank');
  // "How did I do against Kestrel?"
  if (
    unknownWords.some((word) =>
      new RegExp(`(against|than|vs|compared? (to|with)|behind|ahead of) ${word}`).test(text),
    )
  ) {
    terms.add('fleet').add('rival');
  }
  addImpliedTerms(terms);

  const isUnderstood = references.length > 0 || isAboutSession(text, terms, unknownWords);
  if (HOW_TO_PATTERN.test(text)) terms.add('advise');
  if (terms.size > 0 && !terms.has('advise') && ASSESSMENT_PATTERN.test(text)) terms.add('assess');
  const selectTerms = <Value extends Term>(values: readonly Value[]): Value[] =>
    values.filter((value) => isUnderstood && terms.has(value));
  return {
    subjects: selectTerms(SUBJECTS),
    metrics: selectTerms(METRICS),
    operations: selectTerms(OPERATIONS),
    references,
    statedPct: Number(PERCENTAGE_PATTERN.exec(text)?.[1]) || null,
    pointsOfSail: selectTerms(POINTS_OF_SAIL),
    sides: selectTerms(TACK_SIDES),
    isWholeSession: terms.has('wholeSession'),
    isAboutRival: terms.has('rival'),
    unsupportedSubject: UNSUPPORTED_SUBJECTS.find((subject) => terms.has(subject)) ?? null,
    wording: classifyWording(text, unknownWords),
  };
}

export function hasOwnSubject({ subjects, pointsOfSail }: Question): boolean {
  return (
    pointsOfSail.length > 0 || subjects.some((subject) => !['races', 'overview'].includes(subject))
  );
}

export function isEmptyQuestion(question: Question): boolean {
  const { subjects, metrics, operations, pointsOfSail, unsupportedSubject } = question;
  return !unsupportedSubject && [subjects, metrics, operations, pointsOfSail].flat().length === 0;
}

function selectNonEmpty<Value>(values: Value[], fallbackValues: Value[]): Value[] {
  return values.length > 0 ? values : fallbackValues;
}

/** Fills in the parts that a follow-up such as "And in race 2?" or "Why was that?" omits. */
function inheritParts(text: string, question: Question, previous: Question): Question {
  const isSubjectOmitted = !hasOwnSubject(question);
  const isContinuation = CONTINUATION_PATTERN.test(text);
  const isBackReference =
    BACK_REFERENCE_PATTERN.test(text) &&
    text.split(' ').length <= MAX_BACK_REFERENCE_WORD_COUNT &&
    question.subjects.length === 0 &&
    isSubjectOmitted &&
    !question.metrics.includes('topSpeed');
  if (isEmptyQuestion(question) || !(isContinuation || isBackReference)) return question;

  const inheritedReferences = previous.references.filter(
    ({ subject }) =>
      !question.subjects.includes(subject) && (subject === 'races' || isSubjectOmitted),
  );
  // Without a verb, a follow-up such as "And downwind?" still compares with the same boats.
  const inheritedSubjects = previous.subjects.filter(
    (subject) => isSubjectOmitted || (subject === 'fleet' && !PAST_TENSE_PATTERN.test(text)),
  );
  return {
    ...question,
    references: [...question.references, ...inheritedReferences],
    subjects: [...new Set([...inheritedSubjects, ...question.subjects])],
    pointsOfSail: (isSubjectOmitted ? previous : question).pointsOfSail,
    isAboutRival: (question.subjects.includes('fleet') ? question : previous).isAboutRival,
    metrics: selectNonEmpty(question.metrics, previous.metrics),
    operations: question.operations.every((operation) => ['explain', 'assess'].includes(operation))
      ? [...previous.operations, ...question.operations]
      : question.operations,
  };
}

/** `previous` is the thread's previous question. */
export function parseQuestion(rawText: string, previous?: Question): Question {
  const text = normalizeText(rawText);
  const question = parseText(text, previous);
  return previous ? inheritParts(text, question, previous) : question;
}
