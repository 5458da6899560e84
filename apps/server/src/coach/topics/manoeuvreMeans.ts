import { gradeSpeedKept, type Grade, type ManoeuvreType } from '@luffline/core';
import { formatCount, formatLostDistance, type CoachManoeuvreMeans } from '@luffline/protocol';

import { quoteCause, quoteFinding } from '../answer/debriefQuotes';
import {
  describeExtreme,
  describeItems,
  describeValues,
  findNamedQuantity,
  hasValue,
  type Item,
  type ItemQuery,
} from '../answer/items';
import { MISSING_DATA_TEXTS } from '../answer/missingData';
import type { Quantity } from '../answer/quantities';
import type { Scope } from '../answer/scope';
import {
  createAnswer,
  createNoDataAnswer,
  joinLines,
  joinSentences,
  type Answer,
} from '../answer/sentences';
import type { Metric } from '../question/types';
import {
  describeGrades,
  describeUncountedItems,
  listManoeuvreItems,
  selectCountedItems,
} from './manoeuvreItems';
import { addTargetAngles } from './targets';

const QUANTITIES: Partial<Record<Metric, Quantity>> = {
  recovery: 'recoveryS',
  entrySpeed: 'entrySpeedKn',
  exitSpeed: 'minSpeedKn',
  speedKept: 'speedKeptPct',
  loss: 'lostM',
  gain: 'lostM',
  angle: 'turnAngleDeg',
  distance: 'lostM',
  duration: 'recoveryS',
};

export const MANOEUVRE_DETAILS: Quantity[] = ['speedKeptPct', 'recoveryS', 'lostM'];
export const GRADE_TEXTS: Record<Grade, string> = {
  A: 'excellent',
  B: 'good',
  C: 'fair',
  D: 'on the slow side',
  E: 'slow',
};

export function createManoeuvreQuery({ question }: Scope): ItemQuery {
  const quantity = findNamedQuantity(question, QUANTITIES);
  if (quantity && question.operations.includes('rankOverall')) {
    return {
      quantity: 'speedKeptPct',
      details: [quantity, ...MANOEUVRE_DETAILS],
      isQuantityNamed: false,
    };
  }
  return {
    quantity: quantity ?? 'speedKeptPct',
    details: MANOEUVRE_DETAILS,
    isQuantityNamed: Boolean(quantity),
  };
}

/** `suffix`, such as ` to port`, follows the item's name and the count of manoeuvres. */
export function createMeansItem(
  means: CoachManoeuvreMeans,
  type: ManoeuvreType,
  suffix = '',
): Item {
  return {
    name: `${type === 'tack' ? 'tacking' : 'gybing'}${suffix}`,
    introduction:
      means.count === 1
        ? `In your one ${type}${suffix}`
        : `On average over ${formatCount(means.count, type)}${suffix}`,
    values: { ...means, lostM: means.distanceLostM },
  };
}

export function describeCount(type: ManoeuvreType, scope: Scope): string {
  const { count } = scope.period.statistics[`${type}s`];
  const items = listManoeuvreItems(type, scope);
  if (items.length <= count)
    return `You made ${count === 0 ? `no ${type}s` : formatCount(count, type)}.`;
  return `You made ${formatCount(count, `racing ${type}`)}, out of ${items.length} in all. ${describeUncountedItems(items)}`;
}

/** Answers "Did I tack too often?" with the gain that one more manoeuvre must exceed. */
function describeBreakEven(type: ManoeuvreType, { distanceLostM }: CoachManoeuvreMeans): string {
  if (distanceLostM === null) return '';
  return Math.round(distanceLostM) > 0
    ? `Each ${type} cost you ${formatLostDistance(distanceLostM)} on average. That is what one fewer would save, so ${type} whenever it gains you more.`
    : `On average your ${type}s cost you no distance, so fewer would not have helped.`;
}

export function answerMeans(type: ManoeuvreType, scope: Scope): Answer {
  const means = scope.period.statistics[`${type}s`];
  const [metric] = scope.question.metrics;
  const query = createManoeuvreQuery(scope);
  const meansItem = createMeansItem(means, type);
  const allItems = listManoeuvreItems(type, scope);
  if (means.count === 0) {
    return createAnswer(
      describeCount(type, scope),
      metric !== 'count' &&
        joinLines(allItems.slice(-3).map((item) => describeValues(item, [query.quantity], scope))),
    );
  }
  if (means.speedKeptPct === null) {
    const paragraph = joinSentences([
      describeCount(type, scope),
      describeValues(meansItem, ['turnAngleDeg'], scope),
    ]);
    return metric === 'count' || metric === 'angle'
      ? createAnswer(paragraph)
      : createNoDataAnswer(MISSING_DATA_TEXTS.sparseFixes, paragraph);
  }

  const meansText =
    joinSentences(describeItems([meansItem], query, scope)) ||
    describeValues(meansItem, MANOEUVRE_DETAILS, scope);
  const cost = quoteCause(`${type}s`, scope);
  const isAssessed = scope.question.operations.includes('assess');
  if (metric === 'count') {
    const count = describeCount(type, scope);
    if (!isAssessed) return createAnswer(count, cost || meansText);
    const detailedCost = quoteCause(`${type}s`, scope, true);
    return createAnswer(describeBreakEven(type, means), count, detailedCost || meansText);
  }
  if (metric === 'angle' && isAssessed) {
    return addTargetAngles(
      createAnswer(meansText),
      [type === 'tack' ? 'upwind' : 'downwind'],
      scope,
    );
  }
  const items = selectCountedItems(allItems).filter((item) => hasValue(item, query.quantity));
  const extremes =
    items.length > 1 &&
    joinSentences(
      (['best', 'worst'] as const).map((ranking) =>
        describeExtreme(items, { ...query, details: [] }, ranking, scope),
      ),
    );
  if (metric === 'loss' || metric === 'distance') return createAnswer(cost, meansText);
  if (metric === 'grade')
    return createAnswer(describeGrades(type, allItems) || meansText, extremes);
  if (query.isQuantityNamed) return createAnswer(meansText, extremes);
  if (scope.question.operations.includes('spread')) {
    return createAnswer(joinSentences([describeGrades(type, allItems), extremes]), meansText);
  }
  const conclusion = `Your ${meansItem.name} was ${GRADE_TEXTS[gradeSpeedKept(means.speedKeptPct)]}.`;
  return createAnswer(
    joinSentences([conclusion, meansText, cost]),
    extremes,
    quoteFinding(`${type}s`, scope),
  );
}
