import { calculateMean, findMaxBy, TACK_SIDES, type ManoeuvreType } from '@luffline/core';
import { formatCount, type CoachLeg } from '@luffline/protocol';

import { quoteCause, quoteDrill, quoteFinding, quoteLegCause } from '../answer/debriefQuotes';
import {
  describeExtreme,
  describeItems,
  describeRank,
  describeValues,
  hasValue,
  isComparison,
  listRankings,
  type Item,
  type ItemQuery,
} from '../answer/items';
import { MISSING_DATA_TEXTS } from '../answer/missingData';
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
import { answerLegs, createMissingLegAnswer } from './legs';
import { describeTrend, listManoeuvreItems, selectCountedItems } from './manoeuvreItems';
import {
  answerMeans,
  createManoeuvreQuery,
  createMeansItem,
  describeCount,
  MANOEUVRE_DETAILS,
} from './manoeuvreMeans';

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
  const rankText =
    namedItems.length === 1 &&
    describeRank({ ...namedItems[0], name: 'it' }, items, {
      quantity: 'speedKeptPct',
      quantityName: 'speed kept',
      pluralNoun: `${type}s`,
    });
  if (paragraphs.length > 0) return createAnswer(...paragraphs, rankText);
  const lines = namedItems.map((item) =>
    describeValues(item, [...MANOEUVRE_DETAILS, 'turnAngleDeg'], scope),
  );
  return createAnswer(joinLines(lines), !namedItems[0].note && MISSING_DATA_TEXTS.sparseFixes);
}

/** Names the leg with the highest mean speed kept, if at least two legs have one. */
function compareLegs(type: ManoeuvreType, legs: CoachLeg[], scope: Scope): string {
  const items = selectCountedItems(listManoeuvreItems(type, scope));
  const legMeans = legs.flatMap((leg) => {
    const legItems = items.filter(({ manoeuvre }) => manoeuvre.legNumber === leg.number);
    const speedKeptPct = calculateMean(legItems, ({ values }) => values.speedKeptPct ?? null);
    return speedKeptPct === null ? [] : { leg, speedKeptPct };
  });
  if (legMeans.length < 2) return '';
  const { leg } = findMaxBy(legMeans, ({ speedKeptPct }) => speedKeptPct);
  return `Your ${type}s kept most speed on ${formatLegName(leg, scope)}.`;
}

function answerOnLegs(type: ManoeuvreType, scope: Scope): Answer {
  const { question } = scope;
  const legs = selectLegs(scope);
  const items = listManoeuvreItems(type, scope);
  const legNames = joinPhrases(legs.map((leg) => formatLegName(leg, scope)));
  const countText = items.length === 0 ? `no ${type}s` : formatCount(items.length, type);
  const summary = joinSentences([
    `You made ${countText} on ${legNames}.`,
    ...legs.map((leg) => quoteLegCause(leg, `${type}s`, scope)),
  ]);
  if (question.metrics[0] === 'count') return createAnswer(summary);
  const { quantity } = createManoeuvreQuery(scope);
  return createAnswer(
    isComparison(question) && compareLegs(type, legs, scope),
    summary,
    joinLines(items.map((item) => describeValues(item, [quantity], scope))),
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
