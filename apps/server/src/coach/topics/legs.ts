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
  describeRank,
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
  replaceParts,
  selectLegs,
  splitByRace,
  type Scope,
} from '../answer/scope';
import {
  capitalizeText,
  createAnswer,
  createNoDataAnswer,
  createSubstituteAnswer,
  joinLines,
  joinPhrases,
  type Answer,
} from '../answer/sentences';
import type { Metric } from '../question/types';
import { addSpeedAssessment, addTargetAngles } from './targets';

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
const SPEED_QUANTITY_NAMES = { pctPolar: '% polar', vmgKn: 'VMG', sogKn: 'speed' };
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

export function splitByKind(legs: CoachLeg[]): CoachLeg[][] {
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

function selectSpeedQuantity(legs: CoachLeg[]): keyof typeof SPEED_QUANTITY_NAMES {
  if (legs.every(({ pctPolar }) => pctPolar !== null)) return 'pctPolar';
  const hasVmg = legs.every((leg) => getLegKind(leg) !== 'reach' && leg.vmgKn !== null);
  return hasVmg && splitByKind(legs).length === 1 ? 'vmgKn' : 'sogKn';
}

/** Returns the quantity that ranks `legs` if the question names none. */
function selectDefaultQuantity(
  legs: CoachLeg[],
  { period: { debrief }, question }: Scope,
): Quantity {
  const speedQuantity = selectSpeedQuantity(legs);
  if (!debrief || legs.length < 2 || !isComparison(question)) return speedQuantity;
  // A beat and a run have no speed in common, except as a share of the polar.
  const isMixedRanking =
    speedQuantity !== 'pctPolar' &&
    splitByKind(legs).length > 1 &&
    listRankings(question).length > 0;
  const isAgainstFleet =
    debrief.reference.kind === 'fleet' && !question.operations.includes('trend');
  return isAgainstFleet || isMixedRanking ? 'lostS' : speedQuantity;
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

/** Judges `leg` against the fleet, or else against the legs of its kind in its race. */
function assessLeg(leg: CoachLeg, scope: Scope): string {
  if (scope.period.debrief?.reference.kind === 'fleet') {
    const lostS = Math.round(findLegLoss(leg, scope)?.lostS ?? 0);
    return lostS === 0 ? '' : `You did ${lostS < 0 ? 'better' : 'worse'} than the fleet there.`;
  }
  const kind = getLegKind(leg);
  const similarLegs = scope.legs.filter(
    (other) => other.raceNumber === leg.raceNumber && getLegKind(other) === kind,
  );
  const quantity = selectSpeedQuantity(similarLegs);
  return describeRank(
    createLegItem(leg, scope),
    similarLegs.map((other) => createLegItem(other, scope)),
    { quantity, quantityName: SPEED_QUANTITY_NAMES[quantity], pluralNoun: KIND_PLURALS[kind] },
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
  const isCompared = isComparison(question) || question.operations.includes('spread');
  if (!isCompared || isAcrossKinds || groups.length === 1) return [];

  return groups
    .filter((group) => group.length > 1)
    .map((group) => {
      const items = group.map((leg) => createLegItem(leg, scope));
      const query = {
        quantity: namedQuantity ?? selectDefaultQuantity(group, scope),
        details: [],
        isQuantityNamed: true,
      };
      return `${capitalizeText(KIND_PLURALS[getLegKind(group[0])])}: ${joinLines(describeItems(items, query, scope))}`;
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
  const isSpeedTrend =
    question.operations.includes('trend') &&
    (!namedQuantity || ['sogKn', 'vmgKn'].includes(namedQuantity));
  if (isSpeedTrend && referenceCount === 0 && splitByKind(legs).length === legs.length) {
    const listScope = replaceParts(scope, { operations: [] });
    return createNoDataAnswer(
      MISSING_DATA_TEXTS.legTrend,
      ...describeLegs(legs, namedQuantity, listScope),
    );
  }

  const kind = getLegKind(legs[0]);
  // "How fast was the last run?" requests only a value.
  const isAssessed =
    legs.length === 1 &&
    (!quantity || (['sogKn', 'vmgKn'].includes(quantity) && question.operations.length > 0));
  const answer = createAnswer(
    quoteSpeedDrill(kind, scope),
    legs.length === 1 &&
      referenceCount === 0 &&
      isComparison(question) &&
      `You sailed only one ${kind}.`,
    legs.length < referenceCount &&
      `I did not find all of those legs. ${describeLegList(scope.legs, scope)}`,
    isAssessed && assessLeg(legs[0], scope),
    ...(kindParagraphs.length > 0 ? kindParagraphs : describeLegs(legs, namedQuantity, scope)),
  );
  if (quantity === 'twaDeg')
    return addTargetAngles(answer, [...new Set(legs.map(({ type }) => type))], scope);
  if (quantity === 'pctPolar' && !hasQuantity)
    return createSubstituteAnswer(MISSING_DATA_TEXTS.polar, answer);
  return isAssessed && !assessLeg(legs[0], scope)
    ? addSpeedAssessment(answer, legs[0].pctPolar, scope)
    : answer;
}
