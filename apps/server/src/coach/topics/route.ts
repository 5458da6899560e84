import { formatLostTime, type CoachLeg } from '@luffline/protocol';

import { quoteCause, quoteLegCause, quoteLegLoss } from '../answer/debriefQuotes';
import { formatLegName, selectLegs, type Scope } from '../answer/scope';
import {
  createAnswer,
  createNoDataAnswer,
  joinLines,
  joinSentences,
  type Answer,
} from '../answer/sentences';
import { answerFleet } from './fleet';

function describeCourseSide(leg: CoachLeg, scope: Scope): string {
  if (!leg.standing?.sides) return '';
  const { favouredSide, ownSide, advantageS } = leg.standing.sides;
  const outcome = favouredSide
    ? `the ${favouredSide} paid, by ${formatLostTime(advantageS)}`
    : 'these tracks cannot tell a better side from faster boats';
  return joinSentences([
    `On ${formatLegName(leg, scope)} ${outcome}.`,
    ownSide && `You went ${ownSide === 'middle' ? 'up the middle' : ownSide}.`,
    !favouredSide && quoteLegLoss(leg, scope),
  ]);
}

/** The scope must have a fleet race. */
export function answerCourseSide(scope: Scope): Answer {
  const lines = joinLines(selectLegs(scope).map((leg) => describeCourseSide(leg, scope)));
  return lines
    ? createAnswer(lines)
    : createNoDataAnswer('I can tell which side paid only on a beat where the boats split.');
}

/** The scope must have a fleet race. */
export function answerRoute(scope: Scope): Answer {
  const lines = joinLines(selectLegs(scope).map((leg) => quoteLegCause(leg, 'distance', scope)));
  return lines ? createAnswer(quoteCause('distance', scope), lines) : answerFleet(scope);
}
