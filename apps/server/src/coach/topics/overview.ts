import {
  describeHeadline,
  describePractice,
  describeStrength,
  formatCost,
} from '@luffline/protocol';

import { describeLegacyFindings } from '../answer/legacyFindings';
import { MISSING_DATA_TEXTS } from '../answer/missingData';
import { replaceParts, type Scope } from '../answer/scope';
import { createAnswer, joinLines, joinSentences, type Answer } from '../answer/sentences';
import { describeResults, listFleetRaces } from './fleet';
import { answerLegs } from './legs';
import { describeDistanceAndTime, describeTotals, describeTotalsRange } from './speeds';
import { describePolarPace } from './targets';

/** Judges against the fleet, or else the polar. A boat's own losses do not predict its result. */
function describeAssessment(scope: Scope): string {
  const { statistics, debrief } = scope.period;
  if (debrief?.reference.kind === 'fleet') {
    const hasWon = listFleetRaces(scope).every(({ result }) => result.rank === 1);
    return hasWon || debrief.total.lostS <= 0 ? 'You sailed well.' : 'There is time to find.';
  }
  if (statistics.avgPctPolar !== null) return describePolarPace(statistics.avgPctPolar);
  if (!debrief || debrief.total.lostS < 1) return '';
  return `Your own track shows ${formatCost(debrief.total)} lost. ${MISSING_DATA_TEXTS.speedReference}`;
}

export function answerOverview(scope: Scope): Answer {
  const { debrief } = scope.period;
  const practice = debrief?.practice && describePractice(debrief.practice, scope.units);
  // The headline of a net gain already names the largest gain.
  const strength = debrief?.strengths.find(
    ({ kind }) => kind !== 'gain' || debrief.total.lostS >= 0,
  );
  return createAnswer(
    joinSentences([describeAssessment(scope), describeResults(scope)]),
    joinSentences([
      debrief && describeHeadline(debrief),
      strength && describeStrength(strength, scope.units),
      practice && `Work on this first: ${practice.title.toLowerCase()}.`,
    ]),
    joinSentences([
      describeDistanceAndTime(scope),
      describeTotals(['sogKn', 'maxSogKn'], scope),
      describeTotalsRange(scope),
    ]),
    describeLegacyFindings(scope).at(0),
  );
}

export function answerStrengths(scope: Scope): Answer {
  const strengths = scope.period.debrief?.strengths ?? [];
  if (strengths.length > 0)
    return createAnswer(
      joinLines(strengths.map((strength) => describeStrength(strength, scope.units))),
    );
  if (scope.legs.length < 2) return answerOverview(scope);
  return answerLegs(replaceParts(scope, { metrics: [], operations: ['best'] }));
}
