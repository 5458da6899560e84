import { findMaxBy, mayBeLulls, type PointOfSail } from '@luffline/core';
import type { CoachLeg } from '@luffline/protocol';

import {
  findLegLoss,
  quoteFinding,
  quoteLegCause,
  quoteLegLoss,
  quoteSpeedDrill,
} from '../answer/debriefQuotes';
import {
  describeItems,
  describeValues,
  findNamedQuantity,
  hasValue,
  isComparison,
} from '../answer/items';
import { MISSING_DATA_TEXTS } from '../answer/missingData';
import type { Quantity } from '../answer/quantities';
import { isOnPointOfSail, LEG_KINDS, type Scope } from '../answer/scope';
import {
  createAnswer,
  createNoDataAnswer,
  joinLines,
  prefixAnswer,
  type Answer,
} from '../answer/sentences';
import { SAILING_QUANTITIES } from './legs';
import {
  createNoSailingAnswer,
  createPointOfSailItem,
  describeTotals,
  POINT_OF_SAIL_DETAILS,
  POINT_OF_SAIL_NAMES,
  selectPointsOfSail,
} from './speeds';
import { addSpeedAssessment, addTargetAngles, describePolarPace, describeTargets } from './targets';

function listLegs(types: PointOfSail[], { legs }: Scope): CoachLeg[] {
  return legs.filter((leg) => types.some((type) => isOnPointOfSail(leg, type)));
}

function quoteLegLosses(types: PointOfSail[], scope: Scope): string {
  const { debrief } = scope.period;
  const legs = listLegs(types, scope);
  const hasLulls =
    debrief?.losses.some((loss) => mayBeLulls(loss, debrief.reference)) &&
    legs.some((leg) => quoteLegCause(leg, 'speed', scope));
  return joinLines([
    ...legs.map((leg) => quoteLegLoss(leg, scope)),
    hasLulls && 'The losses from speed may be lulls.',
  ]);
}

function sumLossS(type: PointOfSail, scope: Scope): number {
  return listLegs([type], scope).reduce(
    (sumS, leg) => sumS + (findLegLoss(leg, scope)?.lostS ?? 0),
    0,
  );
}

function describeLargestLoss(types: PointOfSail[], scope: Scope): string {
  const worstType = findMaxBy(types, (type) => sumLossS(type, scope));
  return `You ${sumLossS(worstType, scope) > 0 ? 'lost most' : 'gained least'} ${POINT_OF_SAIL_NAMES[worstType]}.`;
}

/** Judges against the fleet, or else the target VMG, which also counts the angle, or else the polar. */
function addAssessment(answer: Answer, type: PointOfSail, scope: Scope): Answer {
  const { debrief, statistics } = scope.period;
  const { pctTargetVmg, pctPolar } = statistics[type];
  if (debrief?.reference.kind === 'fleet' && listLegs([type], scope).length > 0) {
    const outcome = sumLossS(type, scope) > 0 ? 'lost to' : 'gained on';
    return prefixAnswer(`You ${outcome} the fleet ${POINT_OF_SAIL_NAMES[type]}.`, answer);
  }
  return pctTargetVmg === null
    ? addSpeedAssessment(answer, pctPolar, scope)
    : prefixAnswer(describePolarPace(pctTargetVmg, 'target VMG'), answer);
}

/** Returns paragraphs with `namedQuantity`, or else with the usual values, for each of `types`. */
function describeMeans(
  types: PointOfSail[],
  namedQuantity: Quantity | undefined,
  scope: Scope,
): string[] {
  const items = types.map((type) => createPointOfSailItem(type, scope));
  const isQuantityNamed =
    namedQuantity !== undefined && items.some((item) => hasValue(item, namedQuantity));
  const defaultQuantity = items.every((item) => hasValue(item, 'pctPolar')) ? 'pctPolar' : 'sogKn';
  const quantity = isQuantityNamed ? namedQuantity : defaultQuantity;
  // A VMG or an angle upwind is neither better nor worse than one downwind.
  const isComparable = namedQuantity !== 'lostS' && ['sogKn', 'pctPolar'].includes(quantity);
  if (items.length === 1 || (isComparable && isComparison(scope.question))) {
    return describeItems(
      items,
      { quantity, details: POINT_OF_SAIL_DETAILS, isQuantityNamed },
      scope,
    );
  }
  const quantities = isQuantityNamed ? [quantity] : POINT_OF_SAIL_DETAILS;
  return [joinLines(items.map((item) => describeValues(item, quantities, scope)))];
}

function answerQuantity(
  types: PointOfSail[],
  quantity: Quantity | undefined,
  scope: Scope,
): Answer {
  const { period, question } = scope;
  const means = describeMeans(types, quantity, scope);
  const legLosses = quoteLegLosses(types, scope);
  const finding = types.includes('upwind') && quoteFinding('pointing', scope);
  if (quantity === 'durationS' || quantity === 'distanceNm') {
    return createAnswer(...means, 'That is steady sailing only, without tacks and gybes.');
  }
  if (quantity === 'twaDeg') return addTargetAngles(createAnswer(...means, finding), types, scope);
  if (quantity === 'lostS') {
    const conclusion = types.length > 1 && legLosses && describeLargestLoss(types, scope);
    return createAnswer(conclusion, legLosses, ...means, finding);
  }
  if (quantity === 'pctPolar' && types.every((type) => period.statistics[type].pctPolar === null)) {
    return createNoDataAnswer(MISSING_DATA_TEXTS.polar, ...means);
  }
  const hasFleet = period.debrief?.reference.kind === 'fleet';
  const isAssessed = question.operations.includes('assess') || question.subjects.includes('fleet');
  const hasLosses =
    !quantity || question.operations.includes('explain') || (hasFleet && isAssessed);
  const answer = createAnswer(
    ...means,
    describeTargets(types, scope),
    question.metrics.includes('topSpeed') &&
      describeTotals(['maxSogKn'], scope, 'Over all points of sail you'),
    hasLosses && legLosses,
    finding,
  );
  if (types.length > 1) return addSpeedAssessment(answer, period.statistics.avgPctPolar, scope);
  return isAssessed ? addAssessment(answer, types[0], scope) : answer;
}

/** Answers a question about upwind, reaching or downwind sailing as a whole. */
export function answerPointsOfSail(scope: Scope): Answer {
  const { period, question } = scope;
  const types = selectPointsOfSail(scope);
  if (types.length === 0) return createNoSailingAnswer(scope);
  // Most boats are faster downwind, so without a polar the better of the two is the one that lost less.
  const isRankedByLoss =
    types.length > 1 &&
    isComparison(question) &&
    types.some((type) => period.statistics[type].pctPolar === null);
  const quantity =
    findNamedQuantity(question, SAILING_QUANTITIES) ?? (isRankedByLoss ? 'lostS' : undefined);
  const drill = types.length === 1 && quoteSpeedDrill(LEG_KINDS[types[0]], scope);
  return prefixAnswer(drill, answerQuantity(types, quantity, scope));
}
