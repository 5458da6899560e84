import type { LossCause } from '@luffline/core';

import { isComparison, listRankings } from './answer/items';
import { MISSING_DATA_TEXTS } from './answer/missingData';
import { replaceParts, type Scope } from './answer/scope';
import {
  createSubstituteAnswer,
  extendAnswer,
  mergeAnswers,
  prefixAnswer,
  type Answer,
} from './answer/sentences';
import { hasOwnSubject } from './question/parseQuestion';
import {
  SPECIFIC_SUBJECTS,
  type Metric,
  type Question,
  type SpecificSubject,
  type Subject,
} from './question/types';
import { answerCauseGroups } from './topics/causeGroups';
import {
  answerCurrent,
  answerShifts,
  answerSpeedByWind,
  answerWaves,
  answerWind,
} from './topics/conditions';
import {
  answerFleet,
  answerGapsToPlaces,
  describeCauseInFleet,
  isAgainstMedian,
  listFleetRaces,
} from './topics/fleet';
import { answerFinish, answerGeneralQuestion } from './topics/general';
import { answerLosses, answerStops, compareCauses } from './topics/losses';
import {
  answerManoeuvres,
  compareManoeuvreTypes,
  describeSlowestManoeuvre,
  rankAllManoeuvres,
} from './topics/manoeuvres';
import { answerLaylines, answerMarks } from './topics/marks';
import { answerCourseSide, answerRoute } from './topics/route';
import { answerSides } from './topics/sides';
import { answerDistanceAndTime, answerHeel, answerTopSpeed } from './topics/speeds';
import { answerStarts } from './topics/starts';

interface Topic {
  answerQuestion(scope: Scope): Answer;
  /** The debrief's cause, by which the topic is compared with another topic or with the fleet. */
  cause?: LossCause;
  /** Marks a topic that requires a fleet, and names the subject that replaces it without one. */
  subjectWithoutFleet?: Subject;
}

const TOPICS: Record<SpecificSubject, Topic> = {
  tacks: { answerQuestion: (scope) => answerManoeuvres('tack', scope), cause: 'tacks' },
  gybes: { answerQuestion: (scope) => answerManoeuvres('gybe', scope), cause: 'gybes' },
  marks: { answerQuestion: answerMarks, cause: 'roundings' },
  start: { answerQuestion: answerStarts, cause: 'start' },
  finish: { answerQuestion: answerFinish },
  laylines: { answerQuestion: answerLaylines, cause: 'overstanding' },
  shifts: { answerQuestion: answerShifts, cause: 'shifts' },
  courseSide: { answerQuestion: answerCourseSide, subjectWithoutFleet: 'shifts' },
  route: { answerQuestion: answerRoute, subjectWithoutFleet: 'overview' },
  stops: {
    answerQuestion: (scope) => extendAnswer(answerStops(scope), describeSlowestManoeuvre(scope)),
  },
  sides: { answerQuestion: answerSides },
  wind: { answerQuestion: answerWind },
  speedByWind: { answerQuestion: answerSpeedByWind },
  heel: { answerQuestion: answerHeel },
  current: { answerQuestion: answerCurrent },
  waves: { answerQuestion: answerWaves },
  causeGroups: { answerQuestion: answerCauseGroups },
  fleet: { answerQuestion: answerFleet, subjectWithoutFleet: 'overview' },
};

const MAX_SUBJECT_COUNT = 3;
/** Each implies tacks and gybes in a question without a subject. */
const MANOEUVRE_METRICS: Metric[] = ['recovery', 'grade', 'entrySpeed', 'exitSpeed', 'speedKept'];

export function listSpecificSubjects({ subjects }: Question): SpecificSubject[] {
  const hasManoeuvres = subjects.includes('tacks') || subjects.includes('gybes');
  // The answer on manoeuvres compares their two directions itself.
  return SPECIFIC_SUBJECTS.filter(
    (subject) => subjects.includes(subject) && !(subject === 'sides' && hasManoeuvres),
  );
}

/** Gives `reason`, and answers the rest of the question from the boat's own track. */
function answerWithoutFleet(reason: string, scope: Scope): Answer {
  const { question } = scope;
  const topics: Partial<Record<Subject, Topic>> = TOPICS;
  const subjects = question.subjects.map(
    (subject) => topics[subject]?.subjectWithoutFleet ?? subject,
  );
  const ownScope = replaceParts(scope, { subjects });
  const isResultAsked =
    !hasOwnSubject(ownScope.question) &&
    !question.operations.includes('advise') &&
    (question.metrics.length === 0 || ['rank', 'count'].includes(question.metrics[0]));
  if (isResultAsked)
    return createSubstituteAnswer(reason, answerDistanceAndTime(scope), answerLosses(scope));
  return createSubstituteAnswer(reason, routeQuestion(ownScope));
}

function answerSubject(subject: SpecificSubject, scope: Scope): Answer {
  const { answerQuestion, cause } = TOPICS[subject];
  const answer = answerQuestion(scope);
  if (!cause || !scope.question.subjects.includes('fleet')) return answer;
  const comparison = describeCauseInFleet(cause, scope);
  return comparison
    ? prefixAnswer(comparison, answer)
    : createSubstituteAnswer(MISSING_DATA_TEXTS.rivalDetails, answer);
}

/** Returns null unless the question compares the totals of several subjects. */
function compareSubjects(subjects: SpecificSubject[], scope: Scope): Answer | null {
  const { question } = scope;
  const isComparison = question.operations.includes('compare');
  const isLoss = question.metrics[0] === 'loss';
  const causes = subjects.flatMap((subject) => TOPICS[subject].cause ?? []);
  // Speed is a metric and not a subject, but "Was it speed or my tacks?" names it as a cause.
  if (isComparison && isLoss && question.metrics.includes('speed')) causes.push('speed');
  const isAboutTotals =
    !question.subjects.includes('legs') &&
    question.references.every(({ subject }) => subject === 'races');
  if (causes.length < 2 || !isAboutTotals || (listRankings(question).length > 0 && !isComparison))
    return null;
  const isPriorityAsked = isComparison && question.operations.includes('advise');
  if (isLoss || isPriorityAsked) return compareCauses(causes, scope);
  return isComparison && causes.join() === 'tacks,gybes' ? compareManoeuvreTypes(scope) : null;
}

function answerWithoutSubject(scope: Scope): Answer {
  const { metrics } = scope.question;
  // "Where did I lose speed?" has the metric `speedKept` too, but is about every loss.
  return MANOEUVRE_METRICS.includes(metrics[0]) &&
    !metrics.includes('loss') &&
    !hasOwnSubject(scope.question)
    ? routeQuestion(replaceParts(scope, { subjects: ['tacks', 'gybes'] }))
    : answerGeneralQuestion(scope);
}

/** Whether a question about the fleet needs a value that a request has only for the sailor's boat. */
function needsRivalDetails(question: Question): boolean {
  const { subjects, metrics, isAboutRival } = question;
  if (metrics.includes('angle') || metrics.includes('topSpeed')) return true;
  if (metrics[0] === 'count') return subjects.includes('tacks') || subjects.includes('gybes');
  if (metrics[0] === 'vmg') return isAboutRival;
  // "Who rounded better?" is about the roundings, and not about the places at the marks.
  return subjects.includes('marks') && metrics.length === 0 && isComparison(question);
}

/** Answers "Who was fastest?" as a comparison of the sailor's boat with the rival or the fleet. */
function compareBoats(scope: Scope): Answer {
  const operations: Question['operations'] = isComparison(scope.question) ? ['compare'] : [];
  const answer = routeQuestion(replaceParts(scope, { operations }));
  const isPair = listFleetRaces(scope).every(({ result }) => result.boatCount === 2);
  return isPair || scope.question.isAboutRival || !answer.isAnswered
    ? answer
    : createSubstituteAnswer(MISSING_DATA_TEXTS.boatNames, answer);
}

/** Returns null if `subjects` need no fleet, or if their own topics make the comparison with it. */
function answerFleetQuestion(subjects: SpecificSubject[], scope: Scope): Answer | null {
  const { question } = scope;
  const { metrics, operations, pointsOfSail } = question;
  if (!subjects.some((subject) => TOPICS[subject].subjectWithoutFleet)) return null;
  if (listFleetRaces(scope).length === 0) {
    const subject = subjects.find((name) => name === 'route' || name === 'courseSide');
    return answerWithoutFleet(MISSING_DATA_TEXTS[subject ?? 'fleet'], scope);
  }
  if (operations.includes('nameBoat')) return compareBoats(scope);
  const gapsAnswer = answerGapsToPlaces(scope);
  if (gapsAnswer) return gapsAnswer;
  // The gains on speed and on distance are the nearest answer to "Were they faster or higher?"
  if (metrics.includes('angle') && metrics.includes('speed')) {
    return createSubstituteAnswer(MISSING_DATA_TEXTS.rivalDetails, answerFleet(scope));
  }
  if (needsRivalDetails(question))
    return answerWithoutFleet(MISSING_DATA_TEXTS.rivalDetails, scope);
  // The debrief's legs and speed are already measured against the median.
  const isInDebrief =
    question.subjects.includes('legs') || pointsOfSail.length > 0 || metrics[0] === 'speed';
  if (
    subjects.join() === 'fleet' &&
    isAgainstMedian(scope) &&
    isInDebrief &&
    !metrics.includes('rank')
  ) {
    return answerGeneralQuestion(scope);
  }
  const isRivalCause = question.isAboutRival && subjects.includes('causeGroups');
  return isRivalCause || subjects.every((subject) => subject === 'fleet' || subject === 'marks')
    ? answerFleet(scope)
    : null;
}

/** Passes the question to the topic of each of its subjects, unless one answer covers them all. */
export function routeQuestion(scope: Scope): Answer {
  const allSubjects = listSpecificSubjects(scope.question);
  if (allSubjects.length === 0) return answerWithoutSubject(scope);

  const subjects = allSubjects.filter((subject) => subject !== 'fleet').slice(0, MAX_SUBJECT_COUNT);
  const topSpeedAnswers = scope.question.metrics.includes('topSpeed')
    ? [answerTopSpeed(scope)]
    : [];
  return (
    answerFleetQuestion(allSubjects, scope) ??
    rankAllManoeuvres(scope) ??
    compareSubjects(subjects, scope) ??
    mergeAnswers([...subjects.map((subject) => answerSubject(subject, scope)), ...topSpeedAnswers])
  );
}
