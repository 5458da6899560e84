import type { LossCause } from '@luffline/core';

import { listRankings } from './answer/items';
import { MISSING_DATA_TEXTS, SUBJECT_LIST_TEXT } from './answer/missingData';
import { listReferences, replaceParts, selectLegs, type Scope } from './answer/scope';
import {
  createNoDataAnswer,
  createSubstituteAnswer,
  extendAnswer,
  mergeAnswers,
  prefixAnswer,
  type Answer,
} from './answer/sentences';
import { hasOwnSubject } from './question/parseQuestion';
import {
  SPECIFIC_SUBJECTS,
  type Question,
  type SpecificSubject,
  type Subject,
} from './question/types';
import { answerCurrent, answerShifts, answerWaves, answerWind } from './topics/conditions';
import {
  answerCourseSide,
  answerFleet,
  answerRoute,
  describeCauseInFleet,
  listFleetRaces,
} from './topics/fleet';
import { answerLegs } from './topics/legs';
import { answerLosses, answerPractice, answerStops, compareCauses } from './topics/losses';
import {
  answerManoeuvres,
  compareManoeuvreTypes,
  describeSlowestManoeuvre,
  rankAllManoeuvres,
} from './topics/manoeuvres';
import { answerLaylines, answerMarks } from './topics/marks';
import { answerOverview, answerStrengths } from './topics/overview';
import { answerSides } from './topics/sides';
import {
  answerDistanceAndTime,
  answerHeel,
  answerPointsOfSail,
  answerPolar,
  answerSpeed,
  answerTopSpeed,
} from './topics/speeds';
import { answerStarts } from './topics/starts';

const MAX_SUBJECT_COUNT = 3;

export const NOT_UNDERSTOOD_ANSWER = createNoDataAnswer(
  `I cannot answer that from this sail’s figures. ${SUBJECT_LIST_TEXT}`,
);

const CAUSES_BY_SUBJECT: Partial<Record<SpecificSubject, LossCause>> = {
  tacks: 'tacks',
  gybes: 'gybes',
  marks: 'roundings',
  start: 'start',
  laylines: 'overstanding',
  shifts: 'shifts',
};

/** The subjects that need a fleet, each with the nearest subject that does not. */
const FLEET_SUBJECT_FALLBACKS: Partial<Record<Subject, Subject>> = {
  fleet: 'overview',
  courseSide: 'shifts',
  route: 'laylines',
};

function answerFinish(scope: Scope): Answer {
  if (scope.question.metrics[0] === 'duration') return answerDistanceAndTime(scope);
  if (listFleetRaces(scope).length > 0) return answerFleet(scope);
  const references = [{ subject: 'legs', pointOfSail: null, ordinal: -1 } as const];
  return answerLegs(
    scope.question.subjects.includes('legs')
      ? scope
      : replaceParts(scope, { subjects: ['legs'], references }),
  );
}

const SUBJECT_HANDLERS: Record<SpecificSubject, (scope: Scope) => Answer> = {
  tacks: (scope) => answerManoeuvres('tack', scope),
  gybes: (scope) => answerManoeuvres('gybe', scope),
  marks: answerMarks,
  start: answerStarts,
  finish: answerFinish,
  laylines: answerLaylines,
  shifts: answerShifts,
  courseSide: answerCourseSide,
  route: answerRoute,
  stops: (scope) => extendAnswer(answerStops(scope), describeSlowestManoeuvre(scope)),
  sides: answerSides,
  wind: answerWind,
  heel: answerHeel,
  current: answerCurrent,
  waves: answerWaves,
  fleet: answerFleet,
};

export function listSpecificSubjects({ subjects }: Question): SpecificSubject[] {
  const hasManoeuvres = subjects.includes('tacks') || subjects.includes('gybes');
  // The answer on manoeuvres compares their two directions itself.
  return SPECIFIC_SUBJECTS.filter(
    (subject) => subjects.includes(subject) && !(subject === 'sides' && hasManoeuvres),
  );
}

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

/** Answers a question whose only subject is the session itself. */
function answerMetric(scope: Scope): Answer {
  const { question } = scope;
  const { subjects, operations, metrics } = question;
  const isRanking = listRankings(question).length > 0;
  const isByLeg = isRanking || operations.includes('trend') || operations.includes('spread');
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
    case 'bias':
    case 'lineDistance':
      return answerStarts(scope);
    case 'recovery':
    case 'grade':
    case 'entrySpeed':
    case 'exitSpeed':
      return routeQuestion(replaceParts(scope, { subjects: ['tacks', 'gybes'] }));
    case 'speedKept':
      return metrics.includes('loss')
        ? answerLosses(scope)
        : routeQuestion(replaceParts(scope, { subjects: ['tacks', 'gybes'] }));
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
    case undefined:
      if (operations.includes('advise')) return answerPractice(scope);
      if (operations.includes('worst') || operations.includes('most')) return answerLosses(scope);
      if (operations.includes('best')) return answerStrengths(scope);
      if (isByLeg && !isRanking)
        return mergeAnswers([answerManoeuvres('tack', scope), answerLegs(scope)]);
      return subjects.length > 0 || question.isWholeSession || operations.includes('explain')
        ? answerOverview(scope)
        : answerUnmatchedQuestion(scope);
  }
}

function answerSailing(scope: Scope): Answer {
  const { question } = scope;
  const { subjects, pointsOfSail, metrics, operations } = question;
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
  const isByLeg =
    listRankings(question).length > 0 ||
    operations.includes('trend') ||
    operations.includes('spread');
  const legScope = replaceParts(scope, { subjects: ['legs'] });
  return isByLeg &&
    pointsOfSail.length === 1 &&
    metrics[0] !== 'topSpeed' &&
    selectLegs(legScope).length > 1
    ? answerLegs(legScope)
    : answerPointsOfSail(scope);
}

/** Gives `reason`, and answers the rest of the question from the boat's own track. */
function answerWithoutFleet(reason: string, scope: Scope): Answer {
  const { question } = scope;
  const subjects = question.subjects.map((subject) => FLEET_SUBJECT_FALLBACKS[subject] ?? subject);
  const ownScope = replaceParts(scope, { subjects });
  const isResultAsked =
    !hasOwnSubject(ownScope.question) &&
    !question.operations.includes('advise') &&
    (question.metrics.length === 0 || ['rank', 'count'].includes(question.metrics[0]));
  if (isResultAsked)
    return createSubstituteAnswer(reason, answerDistanceAndTime(scope), answerLosses(scope));
  const distances = question.subjects.includes('route') ? [answerSailing(scope)] : [];
  return createSubstituteAnswer(reason, ...distances, routeQuestion(ownScope));
}

function answerSubject(subject: SpecificSubject, scope: Scope): Answer {
  const cause = CAUSES_BY_SUBJECT[subject];
  const answer = SUBJECT_HANDLERS[subject](scope);
  return cause && scope.question.subjects.includes('fleet')
    ? prefixAnswer(describeCauseInFleet(cause, scope), answer)
    : answer;
}

/** Returns null unless the question sets the totals of several subjects against each other. */
function compareSubjects(subjects: SpecificSubject[], scope: Scope): Answer | null {
  const { question } = scope;
  const causes = subjects.flatMap((subject) => CAUSES_BY_SUBJECT[subject] ?? []);
  if (
    question.metrics.includes('speed') &&
    question.operations.includes('compare') &&
    question.metrics[0] === 'loss'
  )
    causes.push('speed');
  const isAboutTotals =
    !question.subjects.includes('legs') &&
    question.references.every(({ subject }) => subject === 'races');
  const isComparison = question.operations.includes('compare');
  if (causes.length < 2 || !isAboutTotals || (listRankings(question).length > 0 && !isComparison))
    return null;
  const isPriorityAsked = isComparison && question.operations.includes('advise');
  if (question.metrics[0] === 'loss' || isPriorityAsked) return compareCauses(causes, scope);
  return isComparison && causes.join() === 'tacks,gybes' ? compareManoeuvreTypes(scope) : null;
}

/** Answers the question for the one race, or the whole session, of `scope`. */
export function routeQuestion(scope: Scope): Answer {
  const { question } = scope;
  const allSubjects = listSpecificSubjects(question);
  if (allSubjects.length === 0) return answerSailing(scope);
  const needsFleet = allSubjects.some((subject) => subject in FLEET_SUBJECT_FALLBACKS);
  if (needsFleet && listFleetRaces(scope).length === 0)
    return answerWithoutFleet(
      MISSING_DATA_TEXTS[allSubjects.includes('route') ? 'route' : 'fleet'],
      scope,
    );
  if (needsFleet && (question.metrics.includes('angle') || question.metrics.includes('topSpeed'))) {
    return answerWithoutFleet(MISSING_DATA_TEXTS.rivalDetails, scope);
  }
  if (allSubjects.every((subject) => subject === 'fleet' || subject === 'marks') && needsFleet) {
    return answerFleet(scope);
  }

  const subjects = allSubjects.filter((subject) => subject !== 'fleet').slice(0, MAX_SUBJECT_COUNT);
  const topSpeedAnswers = question.metrics.includes('topSpeed') ? [answerTopSpeed(scope)] : [];
  return (
    rankAllManoeuvres(scope) ??
    compareSubjects(subjects, scope) ??
    mergeAnswers([...subjects.map((subject) => answerSubject(subject, scope)), ...topSpeedAnswers])
  );
}
