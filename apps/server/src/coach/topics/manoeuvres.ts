import { gradeSpeedKept, TACK_SIDES, type Grade, type ManoeuvreType } from '@luffline/core';
import { formatCount, type CoachManoeuvreMeans } from '@luffline/protocol';

import { quoteCause, quoteDrill, quoteFinding, quoteLegCause } from '../answer/debriefQuotes';
import {
  describeExtreme,
  describeItems,
  describeValues,
  findNamedQuantity,
  hasValue,
  listRankings,
  type Item,
  type ItemQuery,
} from '../answer/items';
import { MISSING_DATA_TEXTS } from '../answer/missingData';
import type { Quantity } from '../answer/quantities';
import {
  formatLegName,
  listReferences,
  selectByOrdinal,
  selectLegs,
  type Scope,
} from '../answer/scope';
import {
  createAnswer,
  createNoDataAnswer,
  joinLines,
  joinPhrases,
  joinSentences,
  prefixAnswer,
  type Answer,
} from '../answer/sentences';
import type { Metric } from '../question/types';
import { answerLegs, createMissingLegAnswer } from './legs';
import {
  describeGrades,
  describeTrend,
  describeUncountedItems,
  listManoeuvreItems,
  selectCountedItems,
} from './manoeuvreItems';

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

const DETAILS: Quantity[] = ['speedKeptPct', 'recoveryS', 'lostM'];
const GRADE_TEXTS: Record<Grade, string> = {
  A: 'excellent',
  B: 'good',
  C: 'fair',
  D: 'on the slow side',
  E: 'slow',
};

export function createManoeuvreQuery({ question }: Scope): ItemQuery {
  const quantity = findNamedQuantity(question, QUANTITIES);
  if (quantity && question.operations.includes('rankOverall')) {
    return { quantity: 'speedKeptPct', details: [quantity, ...DETAILS], isQuantityNamed: false };
  }
  return {
    quantity: quantity ?? 'speedKeptPct',
    details: DETAILS,
    isQuantityNamed: Boolean(quantity),
  };
}

/** `name` is singular, such as `tacking to port`, and `suffix` follows the count of manoeuvres. */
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

function describeCount(type: ManoeuvreType, scope: Scope): string {
  const { count } = scope.period.statistics[`${type}s`];
  const items = listManoeuvreItems(type, scope);
  if (items.length <= count)
    return `You made ${count === 0 ? `no ${type}s` : formatCount(count, type)}.`;
  return `You made ${formatCount(count, `racing ${type}`)}, out of ${items.length} in all. ${describeUncountedItems(items)}`;
}

function answerNumbered(type: ManoeuvreType, scope: Scope): Answer {
  const items = selectCountedItems(listManoeuvreItems(type, scope));
  const namedItems = listReferences(scope.question, `${type}s`).flatMap(({ ordinal }) =>
    selectByOrdinal(items, ordinal),
  );
  if (namedItems.length === 0) {
    return createNoDataAnswer(
      `I found no such ${type}: there ${items.length === 1 ? 'is' : 'are'} ${items.length} to choose from.`,
      ...describeItems(items, createManoeuvreQuery(scope), scope),
    );
  }
  const paragraphs = describeItems([...new Set(namedItems)], createManoeuvreQuery(scope), scope);
  if (paragraphs.length > 0) return createAnswer(...paragraphs);
  const lines = namedItems.map((item) => describeValues(item, [...DETAILS, 'turnAngleDeg'], scope));
  return createAnswer(joinLines(lines), !namedItems[0].note && MISSING_DATA_TEXTS.sparseFixes);
}

function answerOnLegs(type: ManoeuvreType, scope: Scope): Answer {
  const legs = selectLegs(scope);
  const items = listManoeuvreItems(type, scope);
  const legNames = joinPhrases(legs.map((leg) => formatLegName(leg, scope)));
  const count = items.length === 0 ? `no ${type}s` : formatCount(items.length, type);
  const query = { ...createManoeuvreQuery(scope), isQuantityNamed: true };
  return createAnswer(
    joinSentences([
      `You made ${count} on ${legNames}.`,
      ...legs.map((leg) => quoteLegCause(leg, `${type}s`, scope)),
    ]),
    scope.question.metrics[0] !== 'count' &&
      joinLines(items.map((item) => describeValues(item, [query.quantity], scope))),
  );
}

function compareDirections(type: ManoeuvreType, scope: Scope): string[] {
  const { bySide } = scope.period.statistics[`${type}s`];
  const items = bySide
    ? TACK_SIDES.map((side) => createMeansItem(bySide[side], type, ` to ${side}`))
    : [];
  return describeItems(items, createManoeuvreQuery(scope), scope);
}

/** Returns the paragraphs for an operation on single manoeuvres, or none if it cannot apply. */
function applyOperation(type: ManoeuvreType, scope: Scope): string[] {
  const { question } = scope;
  const query = createManoeuvreQuery(scope);
  const items = selectCountedItems(listManoeuvreItems(type, scope)).filter((item) =>
    hasValue(item, query.quantity),
  );
  if (items.length === 0) return [];
  if (listRankings(question).length > 0) {
    const meansItem = createMeansItem(scope.period.statistics[`${type}s`], type);
    const mean = items.length > 1 ? describeValues(meansItem, [query.quantity], scope) : '';
    return [...describeItems(items, query, scope), mean];
  }
  if (question.operations.includes('trend') && items.every(({ note }) => note))
    return [describeTrend(type, items)];
  // "How much did each tack cost?" asks for the mean.
  const isList = question.operations.includes('list') && question.metrics.length === 0;
  return isList
    ? [
        joinLines(
          items.map((item) =>
            joinSentences([describeValues(item, ['speedKeptPct'], scope), item.note]),
          ),
        ),
      ]
    : [];
}

function answerMeans(type: ManoeuvreType, scope: Scope): Answer {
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
    describeValues(meansItem, DETAILS, scope);
  const cost = quoteCause(`${type}s`, scope);
  if (metric === 'count') return createAnswer(describeCount(type, scope), cost || meansText);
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

function answerWithoutDrill(type: ManoeuvreType, scope: Scope): Answer {
  const { question, context } = scope;
  const { subjects, metrics, operations, sides } = question;
  const isNumbered = listReferences(question, `${type}s`).length > 0;
  const legs = selectLegs(scope);
  const hasLegFilter = legs !== scope.legs;
  if (hasLegFilter && legs.length === 0) return createMissingLegAnswer(scope);
  if (
    !context.manoeuvres &&
    (isNumbered || subjects.includes('legs') || listRankings(question).length > 0)
  ) {
    return createNoDataAnswer(
      MISSING_DATA_TEXTS.manoeuvres,
      ...answerMeans(type, scope).paragraphs,
    );
  }
  if (isNumbered) return answerNumbered(type, scope);

  const isCount =
    metrics[0] === 'count' ||
    (metrics.length === 0 && (operations.includes('most') || operations.includes('least')));
  if (isCount && subjects.includes('legs') && legs.length > 1)
    return answerLegs(scope, `${type}Count`);
  const operationParagraphs = applyOperation(type, scope);
  if (operationParagraphs.length > 0)
    return createAnswer(
      metrics[0] === 'count' && describeCount(type, scope),
      ...operationParagraphs,
    );
  if (hasLegFilter) return answerOnLegs(type, scope);
  const directionParagraphs =
    sides.length > 0 || subjects.includes('sides') ? compareDirections(type, scope) : [];
  return directionParagraphs.length > 0
    ? createAnswer(...directionParagraphs)
    : answerMeans(type, scope);
}

export function answerManoeuvres(type: ManoeuvreType, scope: Scope): Answer {
  if (!scope.period.conditions.wind) return createNoDataAnswer(MISSING_DATA_TEXTS.wind);
  const advice =
    scope.question.operations.includes('advise') &&
    (quoteFinding(`${type}s`, scope) || quoteDrill(`${type}s`, type, scope));
  return prefixAnswer(advice, answerWithoutDrill(type, scope));
}

/** Answers "Were my gybes better than my tacks?" Returns null unless both were measured. */
export function compareManoeuvreTypes(scope: Scope): Answer | null {
  const { tacks, gybes } = scope.period.statistics;
  const query = createManoeuvreQuery(scope);
  const items = [createMeansItem(tacks, 'tack'), createMeansItem(gybes, 'gybe')];
  if (!items.every((item) => hasValue(item, query.quantity))) return null;
  const [conclusion, ...paragraphs] = describeItems(items, query, scope);
  return createAnswer(
    joinSentences([
      conclusion,
      !query.isQuantityNamed && 'That is by speed kept, not distance lost.',
    ]),
    ...paragraphs,
    joinSentences([quoteCause('tacks', scope), quoteCause('gybes', scope)]),
  );
}

function listRacingItems(scope: Scope): Item[] {
  return selectCountedItems([
    ...listManoeuvreItems('tack', scope),
    ...listManoeuvreItems('gybe', scope),
  ]);
}

/** Names the racing tack or gybe with the lowest minimum speed, if any was measured. */
export function describeSlowestManoeuvre(scope: Scope): string {
  const items = listRacingItems(scope).filter((item) => hasValue(item, 'minSpeedKn'));
  const query: ItemQuery = { quantity: 'minSpeedKn', details: [], isQuantityNamed: true };
  return items.length > 0 ? describeExtreme(items, query, 'worst', scope) : '';
}

/** Returns null unless the question ranks tacks and gybes in one list, and some were measured. */
export function rankAllManoeuvres(scope: Scope): Answer | null {
  const { question } = scope;
  if (!question.operations.includes('rankTogether') || listRankings(question).length === 0)
    return null;
  const paragraphs = describeItems(listRacingItems(scope), createManoeuvreQuery(scope), scope);
  return paragraphs.length > 0 ? createAnswer(...paragraphs) : null;
}
