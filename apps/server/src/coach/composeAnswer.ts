import {
  formatCount,
  MAX_ANSWER_LENGTH,
  type CoachContext,
  type CoachPeriod,
  type CoachRequest,
  type CoachResponse,
} from '@luffline/protocol';

import { MISSING_DATA_TEXTS, UNSUPPORTED_SUBJECT_TEXTS } from './answer/missingData';
import { createScope, listReferences, selectByOrdinal, type Scope } from './answer/scope';
import {
  createAnswer,
  createSubstituteAnswer,
  extendAnswer,
  mergeAnswers,
  prefixAnswer,
  selectTexts,
  type Answer,
} from './answer/sentences';
import { parseMessage } from './question/parseMessage';
import { hasOwnSubject } from './question/parseQuestion';
import type { Question } from './question/types';
import { routeQuestion } from './routeQuestion';
import { NOT_UNDERSTOOD_ANSWER } from './topics/general';
import { findDefinition } from './topics/glossary';
import { answerRaces } from './topics/races';
import { listNearestQuestions } from './topics/unsupported';

// A message becomes an answer in four steps:
// 1. `parseMessage` (question/) converts the text to questions, each with subjects and metrics.
// 2. `selectRaces` and `createScope` select the part of the session that a question is about.
// 3. `routeQuestion` calls the topic (topics/) of each subject, which returns paragraphs.
// 4. `composeAnswer` joins the paragraphs. answer/ holds the functions that topics share.

const NOT_COUNTED_TEXT = 'This question does not count towards your daily limit.';

/** Returns the races that the question is about. An empty list stands for the whole session. */
function selectRaces(
  question: Question,
  { races, selectedRaceNumber }: CoachContext,
): CoachPeriod[] {
  const selectRace = (number: number | null): CoachPeriod[] =>
    races.filter(({ statistics }) => statistics.raceNumber === number);
  const references = listReferences(question, 'races');
  // "Why was race 1 slower?" compares that race with the others.
  const isImplicitComparison =
    references.length === 1 &&
    question.operations.includes('compare') &&
    !question.metrics.includes('loss') &&
    !hasOwnSubject(question);
  const isEveryRace = question.subjects.includes('eachRace') || isImplicitComparison;
  if (references.length > 0 && !(isEveryRace && references.length === 1)) {
    return [
      ...new Set(
        references.flatMap(({ ordinal }) =>
          ordinal > 0 ? selectRace(ordinal) : selectByOrdinal(races, ordinal),
        ),
      ),
    ];
  }
  if (isEveryRace) return races;
  if (question.isWholeSession) return [];
  return question.subjects.includes('races') && selectedRaceNumber === null
    ? races
    : selectRace(selectedRaceNumber);
}

function answerPeriod(scope: Scope): Answer {
  const answer = routeQuestion(scope);
  const { raceNumber } = scope.period.statistics;
  if (raceNumber === null || answer === NOT_UNDERSTOOD_ANSWER) return answer;
  const [firstParagraph, ...paragraphs] = new Set(selectTexts(answer.paragraphs));
  return { ...answer, paragraphs: [`Race ${raceNumber}: ${firstParagraph}`, ...paragraphs] };
}

function answerSupportedQuestion(question: Question, context: CoachContext): Answer {
  const races = selectRaces(question, context);
  const raceCountText = `This session has ${formatCount(context.races.length, 'race')}.`;
  const scope = createScope(question, context, races);
  if (races.length > 1) return answerRaces(races, scope);

  const answer = answerPeriod(scope);
  const references = listReferences(question, 'races');
  if (races.length === 1) {
    const isPartial = references.length > 1 || question.subjects.includes('eachRace');
    return prefixAnswer(isPartial && raceCountText, answer);
  }
  if (context.races.length > 0) {
    return references.length > 0
      ? createSubstituteAnswer(
          `I found no such race. ${raceCountText} You can add one with Edit races.`,
          answer,
        )
      : answer;
  }
  const isRaceAsked = question.subjects.includes('races') && context.statistics.raceNumber === null;
  return extendAnswer(
    answer,
    isRaceAsked && answer.isAnswered && `That is for the whole session. ${MISSING_DATA_TEXTS.race}`,
  );
}

function answerQuestion(question: Question, context: CoachContext): Answer {
  const { unsupportedSubject } = question;
  if (unsupportedSubject) {
    return createSubstituteAnswer(
      UNSUPPORTED_SUBJECT_TEXTS[unsupportedSubject],
      ...listNearestQuestions(question).map((nearest) => answerSupportedQuestion(nearest, context)),
    );
  }
  const answer = answerSupportedQuestion(question, context);
  const definition = findDefinition(question);
  return definition ? mergeAnswers([createAnswer(definition), answer]) : answer;
}

/** `earlierTexts` are the thread's previous questions, oldest first. */
export function answerQuestionText(
  text: string,
  earlierTexts: string[],
  context: CoachContext,
): Answer {
  return mergeAnswers(
    parseMessage(text, earlierTexts).map((question) => answerQuestion(question, context)),
  );
}

/** Answers without a model, by quoting the values in the request. */
export function composeAnswer(request: CoachRequest): Omit<CoachResponse, 'source'> {
  const earlierTexts = request.recentTurns.map(({ question }) => question);
  const { paragraphs, isAnswered } = answerQuestionText(request.question, earlierTexts, request);
  // Related subjects can quote the same paragraph.
  const distinctParagraphs = new Set(selectTexts([...paragraphs, !isAnswered && NOT_COUNTED_TEXT]));
  return { answer: [...distinctParagraphs].join('\n\n').slice(0, MAX_ANSWER_LENGTH), isAnswered };
}
