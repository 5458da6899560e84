import type { ManoeuvreType } from '@luffline/core';
import {
  describeLegCauses,
  describeReference,
  formatCount,
  type CoachLeg,
} from '@luffline/protocol';

import type { Metric } from '../question/types';
import {
  describeItems,
  findNamedQuantity,
  hasValue,
  isComparison,
  listRankings,
  type Item,
  type ItemQuery,
} from './items';
import { findLegLoss, quoteLegLoss, quoteSpeedDrill } from './losses';
import { MISSING_DATA_TEXTS } from './missingData';
import type { Quantity } from './quantities';
import { formatLegName, getLegKind, listReferences, selectLegs, type Scope } from './scope';
import {
  createAnswer,
  createNoDataAnswer,
  joinPhrases,
  joinSentences,
  type Answer,
} from './sentences';

export const SAILING_QUANTITIES: Partial<Record<Metric, Quantity>> = {
  loss: 'lostS',
  gain: 'lostS',
  polar: 'pctPolar',
  vmg: 'vmgKn',
  angle: 'twaDeg',
  topSpeed: 'sogKn',
  distance: 'distanceNm',
  duration: 'durationS',
  speed: 'sogKn',
};

const DETAILS: Quantity[] = ['sogKn', 'vmgKn', 'pctPolar', 'durationS'];

export function createLegItem(leg: CoachLeg, scope: Scope): Item {
  const name = formatLegName(leg, scope);
  const countTurns = (type: ManoeuvreType): number | undefined =>
    scope.context.manoeuvres?.filter((turn) => turn.type === type && turn.legNumber === leg.number)
      .length;
  // The debrief omits a leg without a loss.
  const lostS = scope.period.debrief && (findLegLoss(leg, scope)?.lostS ?? 0);
  return {
    name,
    introduction: `On ${name}`,
    values: { ...leg, lostS, tackCount: countTurns('tack'), gybeCount: countTurns('gybe') },
    note: quoteLegLoss(leg, scope),
  };
}

export function describeLegList(legs: CoachLeg[], scope: Scope): string {
  const kinds = [...new Set(legs.map(getLegKind))];
  const counts = kinds.map((kind) => {
    const { length } = legs.filter((leg) => getLegKind(leg) === kind);
    return kind === 'reach' && length > 1 ? `${length} reaches` : formatCount(length, kind);
  });
  const names = legs.length <= 8 ? legs.map((leg) => formatLegName(leg, scope)) : counts;
  return `You sailed ${kinds.length === 1 ? counts[0] : formatCount(legs.length, 'leg')}: ${joinPhrases(scope.context.races.length > 1 ? counts : names)}.`;
}

export function createMissingLegAnswer(scope: Scope): Answer {
  if (!scope.period.conditions.wind) return createNoDataAnswer(MISSING_DATA_TEXTS.wind);
  if (scope.legs.length === 0) return createNoDataAnswer('I found no legs in this session.');
  return createNoDataAnswer(`I found no such leg. ${describeLegList(scope.legs, scope)}`);
}

/** Returns a quantity that compares legs of any kind, if there is one. */
function findCommonQuantity(items: Item[], { period, question }: Scope): Quantity | undefined {
  if (period.debrief?.reference.kind === 'fleet' && isComparison(question)) return 'lostS';
  return items.every((item) => hasValue(item, 'pctPolar')) ? 'pctPolar' : undefined;
}

function describeLegLosses(legs: CoachLeg[], scope: Scope): string[] {
  const { debrief } = scope.period;
  if (!debrief) return [];
  const items = legs.map((leg) => {
    const legLoss = findLegLoss(leg, scope);
    const causes = legLoss && describeLegCauses(legLoss);
    return { ...createLegItem(leg, scope), note: causes && `That is ${causes}.` };
  });
  const query: ItemQuery = {
    quantity: 'lostS',
    details: [],
    isQuantityNamed: true,
    isExplainedByNotes: true,
  };
  return [...describeItems(items, query, scope), describeReference(debrief.reference)];
}

function describeLegs(
  legs: CoachLeg[],
  namedQuantity: Quantity | undefined,
  scope: Scope,
): string[] {
  const items = legs.map((leg) => createLegItem(leg, scope));
  const isVmgComparable = legs.every(
    (leg) => leg.type === legs[0].type && getLegKind(leg) !== 'reach' && leg.vmgKn !== null,
  );
  const quantity =
    namedQuantity ?? findCommonQuantity(items, scope) ?? (isVmgComparable ? 'vmgKn' : 'sogKn');
  if (quantity === 'lostS') return describeLegLosses(legs, scope);
  return describeItems(
    items,
    { quantity, details: DETAILS, isQuantityNamed: Boolean(namedQuantity) },
    scope,
  );
}

/** VMG compares a beat only with other beats, so legs of different kinds are ranked by their loss. */
function describeByKind(
  legs: CoachLeg[],
  namedQuantity: Quantity | undefined,
  scope: Scope,
): string[] {
  const kinds = [...new Set(legs.map(getLegKind))];
  if (kinds.length === 1) return [];
  const paragraphs = kinds.flatMap((kind) => {
    const kindLegs = legs.filter((leg) => getLegKind(leg) === kind);
    if (kindLegs.length < 2) return [];
    const items = kindLegs.map((leg) => createLegItem(leg, scope));
    const quantity =
      kind !== 'reach' && items.every((item) => hasValue(item, 'vmgKn')) ? 'vmgKn' : 'sogKn';
    return `Of your ${kind === 'reach' ? 'reaches' : `${kind}s`}, ${joinSentences(describeItems(items, { quantity, details: [], isQuantityNamed: true }, scope))}`;
  });
  if (namedQuantity) return paragraphs;
  const lossParagraphs = describeLegLosses(legs, scope);
  return paragraphs.length === 0
    ? lossParagraphs
    : [...paragraphs, ...lossParagraphs.slice(0, 1).map((text) => `Of all your legs, ${text}`)];
}

/** `subjectQuantity` replaces the question's metric, as in "Which beat had the most wind?" */
export function answerLegs(scope: Scope, subjectQuantity?: Quantity): Answer {
  const { question } = scope;
  const legs = selectLegs(scope);
  if (legs.length === 0) return createMissingLegAnswer(scope);
  const quantity = subjectQuantity ?? findNamedQuantity(question, SAILING_QUANTITIES);
  const isNumbered = listReferences(question, 'legs').length > 0;
  if (!quantity && !isNumbered && question.metrics.includes('count')) {
    return createAnswer(describeLegList(legs, scope));
  }

  const items = legs.map((leg) => createLegItem(leg, scope));
  const hasQuantity = quantity && items.some((item) => hasValue(item, quantity));
  const namedQuantity = hasQuantity ? quantity : undefined;
  const isRankedByVmg =
    listRankings(question).length > 0 &&
    (namedQuantity ?? findCommonQuantity(items, scope) ?? 'vmgKn') === 'vmgKn';
  const kindParagraphs = isRankedByVmg ? describeByKind(legs, namedQuantity, scope) : [];
  const paragraphs = [
    quoteSpeedDrill(getLegKind(legs[0]), scope),
    legs.length === 1 &&
      !isNumbered &&
      listRankings(question).length > 0 &&
      `You sailed only one ${getLegKind(legs[0])}.`,
    legs.length < listReferences(question, 'legs').length &&
      `I found only part of that. ${describeLegList(scope.legs, scope)}`,
    ...(kindParagraphs.length > 0 ? kindParagraphs : describeLegs(legs, namedQuantity, scope)),
    question.metrics.includes('topSpeed') &&
      'For a leg I have the average speed, not the top speed.',
  ];
  return quantity === 'pctPolar' && !hasQuantity
    ? createNoDataAnswer(MISSING_DATA_TEXTS.polar, ...paragraphs)
    : createAnswer(...paragraphs);
}
