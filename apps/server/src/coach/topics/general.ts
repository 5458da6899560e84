import { listRankings } from '../answer/items';
import { MISSING_DATA_TEXTS, SUBJECT_LIST_TEXT } from '../answer/missingData';
import { listReferences, replaceParts, selectLegs, type Scope } from '../answer/scope';
import {
  createNoDataAnswer,
  createSubstituteAnswer,
  mergeAnswers,
  type Answer,
} from '../answer/sentences';
import type { Question } from '../question/types';
import { answerFleet, listFleetRaces } from './fleet';
import { answerLegs } from './legs';
import { answerLosses, answerPractice } from './losses';
import { answerManoeuvres } from './manoeuvres';
import { answerOverview, answerStrengths } from './overview';
import { answerPointsOfSail } from './pointsOfSail';
import { answerDistanceAndTime, answerPolar, answerSpeed, answerTopSpeed } from './speeds';

export const NOT_UNDERSTOOD_ANSWER = createNoDataAnswer(
  `I cannot answer that from this sail’s figures. ${SUBJECT_LIST_TEXT}`,
);

function answerUnmatchedQuestion(scope: Scope): Answer {
  switch (scope.question.wording) {
    case 'general':
      return answerOverview(scope);
    case 'ownSailing':
      return createSubstituteAnswer(MISSING_DATA_TEXTS.measurement, answerOverview(scope));
    case 'unknown':
      return NOT_UNDERSTOOD_ANSWER;
  }
}

/** A ranking, a trend and a spread each need several values, which the legs supply. */
function needsLegs(question: Question): boolean {
  const { operations } = question;
  return (
    listRankings(question).length > 0 ||
    operations.includes('trend') ||
    operations.includes('spread')
  );
}

/** Answers a question without a metric, such as "What was worst?" */
function answerOperation(scope: Scope): Answer {
  const { subjects, operations, isWholeSession } = scope.question;
  if (operations.includes('advise')) return answerPractice(scope);
  if (operations.includes('worst') || operations.includes('most')) return answerLosses(scope);
  if (operations.includes('best')) return answerStrengths(scope);
  if (operations.includes('trend') || operations.includes('spread')) {
    const tacksAnswer = answerManoeuvres('tack', scope);
    return mergeAnswers([...(tacksAnswer.isAnswered ? [tacksAnswer] : []), answerLegs(scope)]);
  }
  const isAboutSession =
    subjects.length > 0 ||
    isWholeSession ||
    operations.includes('explain') ||
    operations.includes('assess');
  return isAboutSession ? answerOverview(scope) : answerUnmatchedQuestion(scope);
}

/** Answers a question whose only subject is the session itself. */
function answerMetric(scope: Scope): Answer {
  const { question } = scope;
  const { subjects, operations, metrics } = question;
  const isByLeg = needsLegs(question);
  if (subjects.includes('strengths')) {
    const hasSecondPart = metrics.includes('loss') || operations.includes('advise');
    return mergeAnswers([
      answerStrengths(scope),
      ...(hasSecondPart ? [answerPractice(scope)] : []),
    ]);
  }
  switch (metrics.at(0)) {
    case 'rank':
      return answerOverview(scope);
    case 'speedKept':
    case 'loss':
      return operations.includes('advise') ? answerPractice(scope) : answerLosses(scope);
    case 'gain':
      return operations.includes('advise') ? answerPractice(scope) : answerStrengths(scope);
    case 'polar':
      return isByLeg ? answerLegs(scope) : answerPolar(scope);
    case 'vmg':
    case 'angle':
      return isByLeg ? answerLegs(scope) : answerPointsOfSail(scope);
    case 'topSpeed':
      return metrics.includes('distance')
        ? mergeAnswers([answerDistanceAndTime(scope), answerTopSpeed(scope)])
        : answerTopSpeed(scope);
    case 'distance':
    case 'duration':
      if (operations.includes('advise')) return answerPractice(scope);
      // A session has one duration, so "What took the most time?" is about losses.
      return operations.includes('most') ? answerLosses(scope) : answerDistanceAndTime(scope);
    case 'speed':
      return isByLeg && !operations.includes('spread') && scope.legs.length > 1
        ? answerLegs(scope)
        : answerSpeed(scope);
    case 'count':
      return subjects.includes('races') ? answerOverview(scope) : answerUnmatchedQuestion(scope);
    default:
      return answerOperation(scope);
  }
}

/** Answers a question without a specific subject, from its legs, points of sail or metric. */
export function answerGeneralQuestion(scope: Scope): Answer {
  const { question } = scope;
  const { subjects, pointsOfSail, metrics } = question;
  // A course without a leg named as a reach can still include reaching.
  const hasLegs =
    listReferences(question, 'legs').length > 0 ||
    pointsOfSail.length === 0 ||
    selectLegs(scope).length > 0;
  if (subjects.includes('legs') && hasLegs) {
    return metrics.includes('topSpeed')
      ? createSubstituteAnswer(
          MISSING_DATA_TEXTS.legTopSpeed,
          answerTopSpeed(scope),
          answerLegs(scope),
        )
      : answerLegs(scope);
  }
  if (pointsOfSail.length === 0) return answerMetric(scope);
  const legScope = replaceParts(scope, { subjects: ['legs'] });
  return needsLegs(question) &&
    pointsOfSail.length === 1 &&
    metrics[0] !== 'topSpeed' &&
    selectLegs(legScope).length > 1
    ? answerLegs(legScope)
    : answerPointsOfSail(scope);
}

export function answerFinish(scope: Scope): Answer {
  if (scope.question.metrics[0] === 'duration') return answerDistanceAndTime(scope);
  if (listFleetRaces(scope).length > 0) return answerFleet(scope);
  const references = [{ subject: 'legs', pointOfSail: null, ordinal: -1 } as const];
  return answerLegs(
    scope.question.subjects.includes('legs')
      ? scope
      : replaceParts(scope, { subjects: ['legs'], references }),
  );
}
