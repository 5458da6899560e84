import { MIN_SIDE_TEST_BOAT_COUNT } from '@luffline/core';
import { formatLostTime, type CoachLeg } from '@luffline/protocol';

import { quoteLegCause, quoteLegLoss } from '../answer/debriefQuotes';
import { MISSING_DATA_TEXTS } from '../answer/missingData';
import { formatLegName, selectLegs, type Scope } from '../answer/scope';
import {
  createAnswer,
  createNoDataAnswer,
  joinLines,
  joinSentences,
  prefixAnswer,
  type Answer,
} from '../answer/sentences';
import { answerFleet, describeCauseInFleet, findResult } from './fleet';

function hasEnoughBoats(leg: CoachLeg, scope: Scope): boolean {
  return (findResult(leg, scope)?.boatCount ?? 0) >= MIN_SIDE_TEST_BOAT_COUNT;
}

function describeCourseSide(leg: CoachLeg, scope: Scope): string {
  if (!leg.standing?.sides) return '';
  const { favouredSide, ownSide, advantageS } = leg.standing.sides;
  const outcome = favouredSide
    ? `The ${favouredSide} paid by ${formatLostTime(advantageS)}.`
    : hasEnoughBoats(leg, scope) && 'Neither side clearly paid.';
  const route = ownSide === 'middle' ? 'up the middle' : ownSide;
  return joinSentences([
    `${formatLegName(leg, scope)}:`,
    outcome,
    route && `You went ${route}.`,
    !favouredSide && quoteLegLoss(leg, scope),
  ]);
}

/** The scope must have a fleet race. */
export function answerCourseSide(scope: Scope): Answer {
  const legs = selectLegs(scope);
  const lines = joinLines(legs.map((leg) => describeCourseSide(leg, scope)));
  if (!lines) return createNoDataAnswer(MISSING_DATA_TEXTS.sideSplit);
  return legs.some((leg) => hasEnoughBoats(leg, scope))
    ? createAnswer(lines)
    : createNoDataAnswer(MISSING_DATA_TEXTS.sideBoatCount, lines);
}

/** The scope must have a fleet race. */
export function answerRoute(scope: Scope): Answer {
  const legs = selectLegs(scope);
  const total = legs === scope.legs && describeCauseInFleet('distance', scope);
  // The debrief's causes are measured against its own reference, which may not be the rival.
  const lines =
    !scope.question.isAboutRival &&
    joinLines(legs.map((leg) => quoteLegCause(leg, 'distance', scope)));
  return prefixAnswer(total, lines ? createAnswer(lines) : answerFleet(scope));
}
