import type { ManoeuvreType } from '@luffline/core';
import {
  describeLegCauses,
  describeReference,
  formatCount,
  type CoachLeg,
} from '@luffline/protocol';

import { findLegLoss, quoteLegLoss, quoteSpeedDrill } from '../answer/debriefQuotes';
import {
  describeItems,
  findNamedQuantity,
  hasValue,
  isComparison,
  listRankings,
  type Item,
  type ItemQuery,
} from '../answer/items';
import { MISSING_DATA_TEXTS } from '../answer/missingData';
import type { Quantity } from '../answer/quantities';
import {
  formatLegName,
  getLegKind,
  isOnPointOfSail,
  listReferences,
  selectLegs,
  splitByRace,
  type Scope,
} from '../answer/scope';
import {
  capitalizeText,
  createAnswer,
  createNoDataAnswer,
  joinPhrases,
  joinSentences,
  type Answer,
} from '../answer/sentences';
import type { Metric } from '../question/types';
import { describeTargetAngles } from './targets';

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

const KIND_PLURALS = { beat: 'beats', reach: 'reaches', run: 'runs' };
const MAX_NAMED_LEG_COUNT = 8;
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

function splitByKind(legs: CoachLeg[]): CoachLeg[][] {
  return [...new Set(legs.map(getLegKind))].map((kind) =>
    legs.filter((leg) => getLegKind(leg) === kind),
  );
}

function describeLegList(legs: CoachLeg[], scope: Scope): string {
  const counts = splitByKind(legs).map((group) => {
    const kind = getLegKind(group[0]);
    return `${group.length} ${group.length === 1 ? kind : KIND_PLURALS[kind]}`;
  });
  const isNamed = legs.length <= MAX_NAMED_LEG_COUNT && splitByRace(legs).length === 1;
  const names = isNamed ? legs.map((leg) => formatLegName(leg, scope)) : counts;
  return `You sailed ${formatCount(legs.length, 'leg')}${legs === scope.legs ? '' : ' of that kind'}: ${joinPhrases(names)}.`;
}

export function createMissingLegAnswer(scope: Scope): Answer {
  if (!scope.period.conditions.wind) return createNoDataAnswer(MISSING_DATA_TEXTS.wind);
  if (scope.legs.length === 0) return createNoDataAnswer('I found no legs in this session.');
  const references = listReferences(scope.question, 'legs');
  const similarLegs = scope.legs.filter((leg) =>
    references.some(({ pointOfSail }) => isOnPointOfSail(leg, pointOfSail)),
  );
  return createNoDataAnswer(
    `I found no such leg. ${describeLegList(scope.legs, scope)}`,
    ...describeLegs(similarLegs.slice(-1), undefined, scope),
  );
}

function describeLegLosses(legs: CoachLeg[], scope: Scope): string[] {
  const { debrief } = scope.period;
  if (!debrief) return [];
  const items = legs.map((leg) => {
    const legLoss = findLegLoss(leg, scope);
    const causes = legLoss && describeLegCauses(legLoss);
    return { ...createLegItem(leg, scope), note: causes && `That is ${causes}.` };
  });
  // "Which leg cost most?" asks for a total, and "Which leg was best?" does not.
  const isRankedByRate = findNamedQuantity(scope.question, SAILING_QUANTITIES) !== 'lostS';
  const query: ItemQuery = {
    quantity: 'lostS',
    details: isRankedByRate ? ['durationS'] : [],
    isRankedByRate,
    isQuantityNamed: true,
    isExplainedByNotes: true,
  };
  return [...describeItems(items, query, scope), describeReference(debrief.reference)];
}

/** Returns the fairest measure of how well `legs` were sailed. */
function selectDefaultQuantity(legs: CoachLeg[], { period, question }: Scope): Quantity {
  const isRankedByLoss = period.debrief !== null && legs.length > 1 && isComparison(question);
  if (isRankedByLoss && period.debrief?.reference.kind === 'fleet') return 'lostS';
  if (legs.every(({ pctPolar }) => pctPolar !== null)) return 'pctPolar';
  if (splitByKind(legs).length > 1)
    return isRankedByLoss && listRankings(question).length > 0 ? 'lostS' : 'sogKn';
  return legs.every((leg) => getLegKind(leg) !== 'reach' && leg.vmgKn !== null) ? 'vmgKn' : 'sogKn';
}

export function describeLegs(
  legs: CoachLeg[],
  namedQuantity: Quantity | undefined,
  scope: Scope,
): string[] {
  const quantity = namedQuantity ?? selectDefaultQuantity(legs, scope);
  if (quantity === 'lostS') return describeLegLosses(legs, scope);
  const items = legs.map((leg) => createLegItem(leg, scope));
  return describeItems(
    items,
    { quantity, details: DETAILS, isQuantityNamed: Boolean(namedQuantity) },
    scope,
  );
}

/** Compares beats with beats and runs with runs. Returns nothing if the measure suits all legs. */
function compareWithinKinds(
  legs: CoachLeg[],
  namedQuantity: Quantity | undefined,
  scope: Scope,
): string[] {
  const { question } = scope;
  const quantity = namedQuantity ?? selectDefaultQuantity(legs, scope);
  const isRanking = listRankings(question).length > 0;
  const isAcrossKinds =
    quantity === 'lostS' ||
    (namedQuantity ? isRanking && quantity !== 'vmgKn' : quantity === 'pctPolar');
  const groups = splitByKind(legs);
  if (!isComparison(question) || isAcrossKinds || groups.length === 1) return [];

  return groups
    .filter((group) => group.length > 1)
    .map((group) => {
      const items = group.map((leg) => createLegItem(leg, scope));
      const query = {
        quantity: namedQuantity ?? selectDefaultQuantity(group, scope),
        details: [],
        isQuantityNamed: true,
      };
      return `${capitalizeText(KIND_PLURALS[getLegKind(group[0])])}: ${joinSentences(describeItems(items, query, scope))}`;
    });
}

/** `subjectQuantity` replaces the question's metric, as in "Which beat had the most wind?" */
export function answerLegs(scope: Scope, subjectQuantity?: Quantity): Answer {
  const { question } = scope;
  const legs = selectLegs(scope);
  if (legs.length === 0) return createMissingLegAnswer(scope);
  const metricQuantity = question.operations.includes('rankOverall')
    ? undefined
    : findNamedQuantity(question, SAILING_QUANTITIES);
  const quantity = subjectQuantity ?? metricQuantity;
  const referenceCount = listReferences(question, 'legs').length;
  if (!quantity && referenceCount === 0 && question.metrics.includes('count')) {
    return createAnswer(describeLegList(legs, scope));
  }

  const hasQuantity = quantity && legs.some((leg) => hasValue(createLegItem(leg, scope), quantity));
  const namedQuantity = hasQuantity ? quantity : undefined;
  const kindParagraphs = compareWithinKinds(legs, namedQuantity, scope);
  const kind = getLegKind(legs[0]);
  const paragraphs = [
    quoteSpeedDrill(kind, scope),
    legs.length === 1 &&
      referenceCount === 0 &&
      isComparison(question) &&
      `You sailed only one ${kind}.`,
    legs.length < referenceCount &&
      `I found only part of that. ${describeLegList(scope.legs, scope)}`,
    ...(kindParagraphs.length > 0 ? kindParagraphs : describeLegs(legs, namedQuantity, scope)),
    quantity === 'twaDeg' &&
      describeTargetAngles([...new Set(legs.map(({ type }) => type))], scope),
  ];
  return quantity === 'pctPolar' && !hasQuantity
    ? createNoDataAnswer(MISSING_DATA_TEXTS.polar, ...paragraphs)
    : createAnswer(...paragraphs);
}
