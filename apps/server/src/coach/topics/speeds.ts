import { findMaxBy, type PointOfSail } from '@luffline/core';
import { formatDuration, formatQuantity } from '@luffline/protocol';

import {
  findLegLoss,
  quoteCause,
  quoteDrill,
  quoteFinding,
  quoteLegLoss,
  quoteSpeedDrill,
} from '../answer/debriefQuotes';
import {
  describeItems,
  describeValues,
  findNamedQuantity,
  hasValue,
  isComparison,
  type Item,
} from '../answer/items';
import { MISSING_DATA_TEXTS } from '../answer/missingData';
import { listPhrases, type Quantity } from '../answer/quantities';
import { isOnPointOfSail, LEG_KINDS, replaceParts, selectLegs, type Scope } from '../answer/scope';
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
import { answerLegs, SAILING_QUANTITIES } from './legs';
import { describeTargetAngles, describeTargets } from './targets';

export const POINT_OF_SAIL_NAMES: Record<PointOfSail, string> = {
  upwind: 'upwind',
  reach: 'reaching',
  downwind: 'downwind',
};
const ALL_POINTS_OF_SAIL: PointOfSail[] = ['upwind', 'reach', 'downwind'];
const DETAILS: Quantity[] = ['sogKn', 'vmgKn', 'twaDeg', 'pctPolar'];

function createItem(type: PointOfSail, { period }: Scope): Item {
  const name = POINT_OF_SAIL_NAMES[type];
  return { name, introduction: capitalizeText(name), values: period.statistics[type] };
}

/** Returns those that the question names, or else `defaults`, if they were sailed. */
export function selectPointsOfSail(
  { question, period }: Scope,
  defaults = ALL_POINTS_OF_SAIL,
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
      describeValues(createItem(type, scope), [quantity], scope),
    ),
  );
}

function describeLargestLoss(types: PointOfSail[], scope: Scope): string {
  const largestLossType = findMaxBy(types, (type) =>
    scope.legs
      .filter((leg) => isOnPointOfSail(leg, type))
      .reduce((sumS, leg) => sumS + (findLegLoss(leg, scope)?.lostS ?? 0), 0),
  );
  return `You lost most ${POINT_OF_SAIL_NAMES[largestLossType]}.`;
}

export function answerPointsOfSail(scope: Scope): Answer {
  const { question } = scope;
  const types = selectPointsOfSail(scope);
  if (types.length === 0) return createNoSailingAnswer(scope);
  const items = types.map((type) => createItem(type, scope));
  const hasPolar = items.every((item) => hasValue(item, 'pctPolar'));
  // Most boats are faster downwind, so without a polar the better of the two is the one that lost less.
  const defaultQuantity =
    types.length > 1 && isComparison(question) && !hasPolar ? 'lostS' : undefined;
  const quantity = findNamedQuantity(question, SAILING_QUANTITIES) ?? defaultQuantity;
  const isQuantityNamed = quantity !== undefined && items.some((item) => hasValue(item, quantity));
  const query = {
    quantity: isQuantityNamed ? quantity : 'sogKn',
    details: DETAILS,
    isQuantityNamed,
  } as const;
  const isSpeedComparison =
    quantity !== 'lostS' &&
    ['sogKn', 'pctPolar'].includes(query.quantity) &&
    isComparison(question);
  // A VMG or an angle upwind is neither better nor worse than one downwind.
  const values =
    items.length === 1 || isSpeedComparison
      ? describeItems(
          items,
          !isQuantityNamed && hasPolar ? { ...query, quantity: 'pctPolar' } : query,
          scope,
        )
      : [
          joinLines(
            items.map((item) =>
              describeValues(item, isQuantityNamed ? [query.quantity] : DETAILS, scope),
            ),
          ),
        ];

  const legs = scope.legs.filter((leg) => types.some((type) => isOnPointOfSail(leg, type)));
  const legLosses = joinLines(legs.map((leg) => quoteLegLoss(leg, scope)));
  const isTotal = quantity === 'durationS' || quantity === 'distanceNm';
  const targets =
    quantity === 'twaDeg' ? describeTargetAngles(types, scope) : describeTargets(types, scope);
  const paragraphs = [
    types.length === 1 && quoteSpeedDrill(LEG_KINDS[types[0]], scope),
    quantity === 'lostS' && types.length > 1 && legLosses && describeLargestLoss(types, scope),
    quantity === 'lostS' && legLosses,
    ...values,
    isTotal ? 'That is steady sailing only, without tacks and gybes.' : targets,
    question.metrics.includes('topSpeed') &&
      describeTotals(['maxSogKn'], scope, 'Over all points of sail you'),
    (!quantity || question.operations.includes('explain')) && legLosses,
    !isTotal && types.includes('upwind') && quoteFinding('pointing', scope),
  ];
  return quantity === 'pctPolar' && !isQuantityNamed
    ? createNoDataAnswer(MISSING_DATA_TEXTS.polar, ...paragraphs)
    : createAnswer(...paragraphs);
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

export function answerDistanceAndTime(scope: Scope): Answer {
  return createAnswer(
    joinSentences([describeDistanceAndTime(scope), describeTotals(['sogKn'], scope)]),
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
  const { metrics, operations } = scope.question;
  return createAnswer(
    quoteDrill('speed', 'slowBeat', scope),
    (metrics.includes('loss') || operations.includes('explain') || operations.includes('spread')) &&
      cost,
    joinSentences([speeds, describeByPointOfSail('sogKn', scope)]),
    cost,
  );
}

/** Gives the speeds and angles on the legs or points of sail in the question, whatever it asks of them. */
export function answerSpeedAndAngle(scope: Scope): Answer {
  const { subjects, pointsOfSail } = scope.question;
  const plainScope = replaceParts(scope, { metrics: [], operations: [] });
  if (subjects.includes('legs') && selectLegs(plainScope).length > 0) return answerLegs(plainScope);
  const types = selectPointsOfSail(scope, ['upwind', 'downwind']);
  if (types.length === 0) return answerSpeed(plainScope);
  return createAnswer(
    joinLines(types.map((type) => describeValues(createItem(type, scope), DETAILS, scope))),
    pointsOfSail.length === 0 && quoteCause('speed', plainScope),
  );
}

export function answerPolar(scope: Scope): Answer {
  const total = describeTotals(['pctPolar'], scope, 'Overall you');
  if (!total) {
    const legScope = replaceParts(scope, { metrics: [], operations: ['best'] });
    const bestLegs = scope.legs.length > 1 ? [answerLegs(legScope)] : [];
    return createSubstituteAnswer(
      MISSING_DATA_TEXTS.polar,
      answerSpeedAndAngle(scope),
      ...bestLegs,
    );
  }
  return createAnswer(
    joinSentences([total, describeByPointOfSail('pctPolar', scope)]),
    describeTargets(ALL_POINTS_OF_SAIL, scope),
  );
}

export function answerHeel(scope: Scope): Answer {
  const heel = describeByPointOfSail('heelDeg', scope);
  if (!heel) return createSubstituteAnswer(MISSING_DATA_TEXTS.heel, answerSpeedAndAngle(scope));
  if (scope.question.subjects.includes('legs')) return answerLegs(scope, 'heelDeg');
  const wasChecked = scope.period.debrief?.skippedChecks.includes('heel') === false;
  return createAnswer(
    heel,
    quoteFinding('heel', scope) ||
      (wasChecked && 'You were not clearly slower when you heeled more.'),
  );
}
