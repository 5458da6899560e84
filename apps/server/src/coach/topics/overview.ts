import {
  describeHeadline,
  describePractice,
  describeStrength,
  formatCost,
  formatPercent,
} from '@luffline/protocol';

import { describeLegacyFindings } from '../answer/legacyFindings';
import { replaceParts, type Scope } from '../answer/scope';
import { createAnswer, joinLines, joinSentences, type Answer } from '../answer/sentences';
import { describeResults, listFleetRaces } from './fleet';
import { answerLegs } from './legs';
import { describeDistanceAndTime, describeTotals } from './speeds';

const MIN_ON_PACE_PCT_POLAR = 95;
const MIN_NEAR_PACE_PCT_POLAR = 88;

/** Judges against the fleet, or else the polar. A boat's own losses do not predict its result. */
function describeAssessment(scope: Scope): string {
  const { statistics, debrief } = scope.period;
  if (debrief?.reference.kind === 'fleet') {
    const hasWon = listFleetRaces(scope).every(({ result }) => result.rank === 1);
    return hasWon || debrief.total.lostS <= 0 ? 'You sailed well.' : 'There is time to find.';
  }
  const { avgPctPolar } = statistics;
  if (avgPctPolar !== null) {
    const pace = avgPctPolar >= MIN_NEAR_PACE_PCT_POLAR ? 'a little off the pace' : 'off the pace';
    return `You were ${avgPctPolar >= MIN_ON_PACE_PCT_POLAR ? 'on the pace' : pace}, at ${formatPercent(avgPctPolar)} of polar.`;
  }
  if (!debrief || debrief.total.lostS < 1) return '';
  return `Your own track shows ${formatCost(debrief.total)} lost. It takes a polar or a rival’s track to say whether you were fast.`;
}

function listStrengths({ period, units }: Scope): string[] {
  return period.debrief?.strengths.map((strength) => describeStrength(strength, units)) ?? [];
}

export function answerOverview(scope: Scope): Answer {
  const { debrief } = scope.period;
  const practice = debrief?.practice && describePractice(debrief.practice, scope.units);
  return createAnswer(
    joinSentences([
      describeAssessment(scope),
      describeResults(scope),
      describeDistanceAndTime(scope),
      describeTotals(['sogKn', 'maxSogKn'], scope),
    ]),
    joinSentences([
      listStrengths(scope).at(0),
      debrief && describeHeadline(debrief),
      practice && `Work on this first: ${practice.title.toLowerCase()}.`,
    ]),
    describeLegacyFindings(scope).at(0),
  );
}

export function answerStrengths(scope: Scope): Answer {
  const strengths = listStrengths(scope);
  if (strengths.length > 0) return createAnswer(joinLines(strengths));
  if (scope.legs.length < 2) return answerOverview(scope);
  return answerLegs(replaceParts(scope, { metrics: [], operations: ['best'] }));
}
