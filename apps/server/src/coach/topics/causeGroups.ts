import { mayBeLulls, type CauseCost, type LossCause } from '@luffline/core';
import { describeReference } from '@luffline/protocol';

import { findLegLoss, quoteCause, quoteLegLoss } from '../answer/debriefQuotes';
import { replaceParts, selectLegs, type Scope } from '../answer/scope';
import {
  capitalizeText,
  createAnswer,
  joinLines,
  joinSentences,
  type Answer,
} from '../answer/sentences';
import { answerLosses } from './losses';

const CAUSE_GROUPS: { name: string; causes: LossCause[] }[] = [
  { name: 'speed', causes: ['speed'] },
  { name: 'boat handling', causes: ['tacks', 'gybes', 'roundings'] },
  { name: 'tactics', causes: ['start', 'shifts', 'overstanding', 'distance'] },
];

/** Orders the groups by their net loss in `costs`. It quotes no sum, because no screen shows one. */
function rankGroups(costs: CauseCost[], isSpeedUncertain: boolean): string {
  const groups = CAUSE_GROUPS.filter(({ name }) => !(isSpeedUncertain && name === 'speed'))
    .map(({ name, causes }) => ({
      name,
      lostS: costs
        .filter(({ cause }) => causes.includes(cause))
        .reduce((sumS, { lostS }) => sumS + lostS, 0),
    }))
    .sort((first, second) => second.lostS - first.lostS);
  const [largestName, ...smallerNames] = groups
    .filter(({ lostS }) => lostS >= 1)
    .map(({ name }) => name);
  const otherNames = groups.filter(({ lostS }) => lostS < 1).map(({ name }) => name);
  return joinSentences([
    largestName &&
      `${[`${capitalizeText(largestName)} cost you most`, ...smallerNames].join(', then ')}.`,
    otherNames.length > 0 && `I see no overall loss from ${otherNames.join(' or ')}.`,
    isSpeedUncertain && 'I cannot rank speed, because your slow spells may be lulls.',
  ]);
}

/** Answers "Was it speed, boat handling or tactics?" for the legs in the question. */
export function answerCauseGroups(scope: Scope): Answer {
  const { debrief } = scope.period;
  const legs = selectLegs(replaceParts(scope, { subjects: ['legs'], operations: [] }));
  const legCosts = legs.flatMap((leg) => findLegLoss(leg, scope)?.causes ?? []);
  if (!debrief || legCosts.length === 0) return answerLosses(scope);

  const { losses, gains, reference } = debrief;
  const isSpeedUncertain = losses.some((loss) => mayBeLulls(loss, reference));
  if (legs.length < scope.legs.length) {
    return createAnswer(
      rankGroups(legCosts, isSpeedUncertain),
      joinLines(legs.map((leg) => quoteLegLoss(leg, scope))),
    );
  }
  const totalsScope = replaceParts(scope, { metrics: [], operations: [] });
  const lines = CAUSE_GROUPS.map(({ name, causes }) => {
    const totals = joinSentences(causes.map((cause) => quoteCause(cause, totalsScope)));
    return totals && `${capitalizeText(name)}: ${totals}`;
  });
  return createAnswer(
    rankGroups([...losses, ...gains], isSpeedUncertain),
    joinLines(lines),
    describeReference(reference),
  );
}
