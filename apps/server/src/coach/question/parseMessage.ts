import { normalizeText } from './normalizeText';
import { hasOwnSubject, isEmptyQuestion, parseQuestion } from './parseQuestion';
import type { Question } from './types';

interface Clause {
  text: string;
  question: Question;
  /** False for a statement, such as "We had a bad day". */
  isAsked: boolean;
}

const MAX_QUESTION_COUNT = 3;

const OPENER =
  "(?:(?:how|what|where|which|why|when|who)(?:[’']?s)?|whether|any(?:thing)?|(?:tell|show|give) me|compare|(?:did|do|does|was|were|is|are|am|can|could|should|would) (?:i|we|you|he|she|they|it|that|there|my|our|the))\\b";
/** Matches the end of a sentence, or the comma or conjunction before a question. */
const BOUNDARY_PATTERN = new RegExp(
  `(?<=[?!;]|(?<!\\b(?:vs|no|avg))\\.)\\s+|(?:[,:]| [-–—]|,? (?:and|but|so|also|plus))\\s+(?=${OPENER})|\\s+(?=whether\\b)|,? but\\s+(?=(?:i|we|it|then|my|our|the)\\b)`,
  'i',
);
const QUESTION_PATTERN = new RegExp(`^(?:(?:and|but|so|also) )?${OPENER}|\\?$`, 'i');
/** A clause without a pronoun or a verb, such as "On the last run", belongs to its neighbour. */
const STATEMENT_PATTERN =
  /\b(i|im|id|ive|we|it|is|was|were|had|got|felt|says?|said|\w+(ons|inks))\b/;
const BACK_REFERENCE_PATTERN = /\b(it|that|there|then|they|them|those|he|she|one)\b/;
/** Matches a word that "they" may refer to, such as "tacks". */
const ANTECEDENT_PATTERN = /\w{3}s\b|\bcrew\b/i;

/** Replaces a pronoun with "the rival", unless this or the previous message has another antecedent. */
function resolvePronoun(message: string, previousText = '', isAfterRival = false): string {
  const pattern = isAfterRival ? /\b(?:they|s?he)\b/gi : /\bthey\b/gi;
  const [precedingText] = message.split(pattern);
  return ANTECEDENT_PATTERN.test(`${isAfterRival ? '' : previousText} ${precedingText}`)
    ? message
    : message.replace(pattern, 'the rival');
}

function createClause(text: string, isAsked: boolean): Clause {
  return { text, isAsked, question: parseQuestion(text) };
}

function splitClauses(message: string): Clause[] {
  const clauses: Clause[] = [];
  let prefix = '';
  for (const text of message.trim().split(BOUNDARY_PATTERN)) {
    const isAsked = QUESTION_PATTERN.test(text);
    if (isAsked || STATEMENT_PATTERN.test(normalizeText(text))) {
      clauses.push(createClause(prefix + text, isAsked));
      prefix = '';
    } else {
      prefix += `${text} `;
    }
  }
  return prefix ? [...clauses, createClause(prefix, true)] : clauses;
}

/** Whether `clause`, such as "How much did that cost?", takes its subject from `context`. */
function dependsOn({ text, question }: Clause, { question: context }: Clause): boolean {
  if (hasOwnSubject(question) || isEmptyQuestion(context)) return false;
  const normalizedText = normalizeText(text);
  const isCost = question.metrics.every((metric) => metric === 'loss' || metric === 'gain');
  // "Where did I lose most?" searches the whole race.
  const isSearch = /^where\b/.test(normalizedText) || question.operations.includes('most');
  if (isSearch && question.metrics.length > 0 && !/^which\b/.test(normalizedText)) return false;
  if (isEmptyQuestion(question) || BACK_REFERENCE_PATTERN.test(normalizedText)) return true;
  const hasLegScope = context.subjects.includes('legs') || context.pointsOfSail.length > 0;
  return hasLegScope || (hasOwnSubject(context) && (isCost || question.metrics[0] === 'count'));
}

/** Returns the clause that supplies the subject of `clauses[index]`, preferably an earlier one. */
function findContext(clauses: Clause[], index: number): Clause | undefined {
  const candidates = [
    ...clauses.slice(0, index).reverse(),
    ...clauses.slice(index + 1).filter(({ isAsked }) => !isAsked),
  ].filter((candidate) => dependsOn(clauses[index], candidate));
  return candidates.find(({ question }) => hasOwnSubject(question)) ?? candidates.at(0);
}

/** Applies the races that any clause names to a question that names none. */
function addRaceReferences(question: Question, clauses: Clause[]): Question {
  if (question.references.some(({ subject }) => subject === 'races')) return question;
  const raceReferences = clauses
    .flatMap((clause) => clause.question.references)
    .filter(({ subject }) => subject === 'races');
  return { ...question, references: [...question.references, ...raceReferences] };
}

/**
 * Returns each question in `message`, and at least one. A statement counts only if a question
 * takes its subject from it. `earlierTexts` are the thread's previous messages, oldest first.
 */
export function parseMessage(message: string, earlierTexts: string[] = []): Question[] {
  const previousText = earlierTexts.at(-1);
  const previous = previousText
    ? parseMessage(previousText, earlierTexts.slice(0, -1)).at(-1)
    : undefined;
  const clauses = splitClauses(resolvePronoun(message, previousText, previous?.isAboutRival));
  const textsByContext = new Map<Clause, string>();
  clauses.forEach((clause, index) => {
    if (!clause.isAsked) return;
    const context = findContext(clauses, index);
    const contextText = context ? `${textsByContext.get(context) ?? context.text} ` : '';
    textsByContext.set(context ?? clause, contextText + clause.text);
  });
  const questions = [...textsByContext.values()].map((text) =>
    addRaceReferences(parseQuestion(text, previous), clauses),
  );
  const specificQuestions = questions.filter((question) => !isEmptyQuestion(question));
  if (specificQuestions.length > 0) return specificQuestions.slice(0, MAX_QUESTION_COUNT);
  return [questions.at(-1) ?? parseQuestion(message, previous)];
}
