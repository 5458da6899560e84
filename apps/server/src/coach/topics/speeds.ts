import type { PointOfSail } from '@luffline/core';
import { formatDuration, formatQuantity } from '@luffline/protocol';

import { quoteCause, quoteDrill, quoteFinding } from '../answer/debriefQuotes';
import { describeValues, type Item } from '../answer/items';
import { MISSING_DATA_TEXTS } from '../answer/missingData';
import { listPhrases, type Quantity } from '../answer/quantities';
import { replaceParts, selectLegs, type Scope } from '../answer/scope';
import {
  capitalizeText,
  createAnswer,
  createNoDataAnswer,
  createSubstituteAnswer,
  joinLines,
  joinPhrases,
  joinSentences,
  type Answer,
} from '../answer/sentences';
import { POINTS_OF_SAIL } from '../question/types';
import { answerLegs } from './legs';
import { addSpeedAssessment, describeTargets } from './targets';

export const POINT_OF_SAIL_NAMES: Record<PointOfSail, string> = {
  upwind: 'upwind',
  reach: 'reaching',
  downwind: 'downwind',
};
/** Less time than this outside the races hardly changes a session's totals. */
const MAX_IGNORED_DURATION_S = 120;
export const POINT_OF_SAIL_DETAILS: Quantity[] = ['sogKn', 'vmgKn', 'twaDeg', 'pctPolar'];

export function createPointOfSailItem(type: PointOfSail, { period }: Scope): Item {
  const name = POINT_OF_SAIL_NAMES[type];
  return { name, introduction: capitalizeText(name), values: period.statistics[type] };
}

/** Returns those that the question names, or else `defaults`, if they were sailed. */
export function selectPointsOfSail(
  { question, period }: Scope,
  defaults = POINTS_OF_SAIL,
): PointOfSail[] {
  const types = question.pointsOfSail.length > 0 ? question.pointsOfSail : defaults;
  return types.filter((type) => period.statistics[type].sogKn !== null);
}

export function createNoSailingAnswer({ period, question }: Scope): Answer {
  if (!period.conditions.wind) return createNoDataAnswer(MISSING_DATA_TEXTS.wind);
  const names = question.pointsOfSail.map((type) => `${POINT_OF_SAIL_NAMES[type]} `);
  return createNoDataAnswer(`I found no steady ${names.join('or ')}sailing here.`);
}

function describeByPointOfSail(quantity: Quantity, scope: Scope): string {
  return joinSentences(
    selectPointsOfSail(scope).map((type) =>
      describeValues(createPointOfSailItem(type, scope), [quantity], scope),
    ),
  );
}

export function describeTotals(
  quantities: Quantity[],
  { period: { statistics }, units }: Scope,
  introduction = 'You',
): string {
  const values = { ...statistics, sogKn: statistics.avgSogKn, pctPolar: statistics.avgPctPolar };
  const phrases = joinPhrases(listPhrases(values, quantities, units));
  return phrases && `${introduction} ${phrases}.`;
}

export function describeDistanceAndTime({ period: { statistics }, units }: Scope): string {
  return `You sailed ${formatQuantity(statistics.distanceNm, 'distance', units, 2)} in ${formatDuration(statistics.durationS)}.`;
}

/** Returns an empty string unless the totals include more than the races. */
export function describeTotalsRange({ period, context }: Scope): string {
  const racingS = context.races.reduce((sumS, { statistics }) => sumS + statistics.durationS, 0);
  const hasOtherSailing =
    racingS > 0 && period.statistics.durationS - racingS > MAX_IGNORED_DURATION_S;
  return hasOtherSailing ? 'That includes the time when you were not racing.' : '';
}

export function answerDistanceAndTime(scope: Scope): Answer {
  return createAnswer(
    joinSentences([
      describeDistanceAndTime(scope),
      describeTotals(['sogKn'], scope),
      describeTotalsRange(scope),
    ]),
  );
}

export function answerTopSpeed(scope: Scope): Answer {
  const speeds = describeTotals(['maxSogKn', 'sogKn'], scope);
  if (!speeds) return createNoSailingAnswer(scope);
  return createAnswer(`${speeds} Top speed, on the Replay tab, jumps to that moment.`);
}

export function answerSpeed(scope: Scope): Answer {
  const speeds = describeTotals(['sogKn', 'maxSogKn', 'pctPolar'], scope);
  if (!speeds) return createNoSailingAnswer(scope);
  const cost = quoteCause('speed', scope);
  const { operations } = scope.question;
  const isCostFirst =
    operations.includes('explain') ||
    operations.includes('spread') ||
    (operations.length > 0 && scope.period.debrief?.reference.kind === 'fleet');
  const answer = createAnswer(
    quoteDrill('speed', 'slowBeat', scope),
    isCostFirst && cost,
    joinSentences([speeds, describeTotalsRange(scope), describeByPointOfSail('sogKn', scope)]),
    !isCostFirst && cost,
  );
  return addSpeedAssessment(answer, scope.period.statistics.avgPctPolar, scope);
}

/** Gives the speeds and angles on the legs or points of sail in the question, whatever it asks of them. */
export function answerSpeedAndAngle(scope: Scope): Answer {
  const { subjects, pointsOfSail } = scope.question;
  const plainScope = replaceParts(scope, { metrics: [], operations: [] });
  if (subjects.includes('legs') && selectLegs(plainScope).length > 0) return answerLegs(plainScope);
  const types = selectPointsOfSail(scope, ['upwind', 'downwind']);
  if (types.length === 0) return answerSpeed(plainScope);
  return createAnswer(
    joinLines(
      types.map((type) =>
        describeValues(createPointOfSailItem(type, scope), POINT_OF_SAIL_DETAILS, scope),
      ),
    ),
    pointsOfSail.length === 0 && quoteCause('speed', plainScope),
  );
}

export function answerPolar(scope: Scope): Answer {
  const total = describeTotals(['pctPolar'], scope, 'Overall you');
  if (!total) return createSubstituteAnswer(MISSING_DATA_TEXTS.polar, answerSpeedAndAngle(scope));
  return createAnswer(
    joinSentences([total, describeByPointOfSail('pctPolar', scope)]),
    describeTargets(POINTS_OF_SAIL, scope),
  );
}

export function answerHeel(scope: Scope): Answer {
  const heel = describeByPointOfSail('heelDeg', scope);
  if (!heel) return createSubstituteAnswer(MISSING_DATA_TEXTS.heel, answerSpeedAndAngle(scope));
  if (scope.question.sides.length > 0)
    return createNoDataAnswer(MISSING_DATA_TEXTS.heelBySide, heel);
  if (scope.question.subjects.includes('legs')) return answerLegs(scope, 'heelDeg');
  const { operations, pointsOfSail } = scope.question;
  if (operations.includes('most')) return createNoDataAnswer(MISSING_DATA_TEXTS.maxHeel, heel);
  // The debrief checks heel only upwind.
  const includesUpwind = pointsOfSail.length === 0 || pointsOfSail.includes('upwind');
  const wasChecked = scope.period.debrief?.skippedChecks.includes('heel') === false;
  const conclusion =
    includesUpwind &&
    (quoteFinding('heel', scope) ||
      (wasChecked && 'Upwind you were not clearly slower when you heeled more.'));
  if (!operations.includes('assess')) return createAnswer(heel, conclusion);
  return conclusion
    ? createAnswer(conclusion, heel)
    : createNoDataAnswer(MISSING_DATA_TEXTS.heelCheck, heel);
}
