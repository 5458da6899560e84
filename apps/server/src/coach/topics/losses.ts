import type { Debrief, LossCause } from '@luffline/core';
import {
  CAUSE_SUBJECTS,
  describeDecisiveLeg,
  describeLargestCauses,
  describeLoss,
  describeLossDetail,
  describeLossTotal,
  describeOwnTrackLosses,
  describePractice,
  describeReference,
  DRILLS,
  formatCost,
  formatCount,
  formatLostTime,
} from '@luffline/protocol';

import { describeNoLoss, quoteAdvice, quoteCause } from '../answer/debriefQuotes';
import { describeLegacyFindings } from '../answer/legacyFindings';
import { MISSING_DATA_TEXTS } from '../answer/missingData';
import type { Scope } from '../answer/scope';
import {
  createAnswer,
  createNoDataAnswer,
  joinLines,
  joinSentences,
  type Answer,
} from '../answer/sentences';

const MAX_PRACTICE_LOSS_COUNT = 3;
const NO_LOSS_TEXT =
  'I measured no clear loss here. It takes a few legs of steady sailing to find one.';

function describeTotalLoss({ total }: Debrief, introduction = 'In all'): string {
  return `${introduction} you ${total.lostS < 0 ? 'gained' : 'lost'} ${formatCost(total)}.`;
}

function createNoLossAnswer(scope: Scope): Answer {
  const legacyFindings = describeLegacyFindings(scope);
  if (legacyFindings.length > 0) return createAnswer(...legacyFindings);
  return createNoDataAnswer(scope.period.conditions.wind ? NO_LOSS_TEXT : MISSING_DATA_TEXTS.wind);
}

export function answerLosses(scope: Scope): Answer {
  const { debrief } = scope.period;
  if (!debrief || debrief.losses.length + debrief.gains.length === 0)
    return createNoLossAnswer(scope);
  const { losses, gains, reference } = debrief;
  return createAnswer(
    joinSentences([
      describeLargestCauses({ ...debrief, losses: losses.slice(0, 1) }),
      losses.length > 0 && describeLossDetail(losses[0], reference),
      describeDecisiveLeg(debrief),
    ]),
    joinLines([
      ...losses.slice(1).map((loss) => describeLossTotal(loss, reference)),
      ...gains.map(({ cause }) => quoteCause(cause, scope)),
    ]),
    joinSentences([describeTotalLoss(debrief), describeReference(reference)]),
    joinLines(describeOwnTrackLosses(debrief)),
  );
}

export function answerStops(scope: Scope): Answer {
  const { debrief } = scope.period;
  if (!debrief || debrief.losses.length === 0) return createNoLossAnswer(scope);
  const loss = debrief.losses.find(({ cause }) => cause === 'speed');
  const cost = loss && describeLoss(loss, debrief.reference);
  if (debrief.reference.kind === 'fleet' || scope.context.races.length === 0) {
    return createNoDataAnswer(MISSING_DATA_TEXTS.stops, cost);
  }
  const stops = loss?.parts.find(({ kind }) => kind === 'stop');
  return createAnswer(
    stops
      ? `You lost ${formatLostTime(stops.lostS)} in ${formatCount(stops.count, 'stop')}. A track cannot show whether that was a capsize.`
      : 'I found no stop between your turns while you were racing.',
    cost,
  );
}

/** Answers "Did I lose more in tacks or at the marks?" Returns null if neither has a loss. */
export function compareCauses(
  causes: LossCause[],
  { period: { debrief }, question }: Scope,
): Answer | null {
  const losses = debrief?.losses.filter(({ cause }) => causes.includes(cause)) ?? [];
  if (!debrief || losses.length === 0) return null;
  // A larger loss follows the first only if it may be lulls.
  const isRanked =
    question.operations.includes('compare') &&
    losses.every(({ lostS }) => lostS <= losses[0].lostS);
  const otherCauses = causes.filter((cause) => losses.every((loss) => loss.cause !== cause));
  return createAnswer(
    joinSentences([
      isRanked && `${CAUSE_SUBJECTS[losses[0].cause]} cost you more time.`,
      ...losses.map((loss) => describeLossTotal(loss, debrief.reference)),
      ...otherCauses.map(describeNoLoss),
      describeTotalLoss(debrief, 'Counting every other cause too,'),
    ]),
  );
}

/** Returns a drill for each of the largest losses, except the loss that `firstDrill` is for. */
function listNextDrills({ losses }: Debrief, firstDrill: string): string[] {
  return losses
    .filter(({ parts }) => parts.every(({ kind }) => DRILLS[kind].drill !== firstDrill))
    .slice(0, MAX_PRACTICE_LOSS_COUNT - 1)
    .map(({ parts }) => DRILLS[parts[0].kind])
    .map(({ title, drill }) => `Then: ${title.toLowerCase()}.\nTry this: ${drill}`);
}

export function answerPractice(scope: Scope): Answer {
  const { debrief } = scope.period;
  if (!debrief?.practice) return createNoLossAnswer(scope);
  const { title, ...advice } = describePractice(debrief.practice, scope.units);
  return createAnswer(
    quoteAdvice({ ...advice, title: `Work on this first: ${title.toLowerCase()}` }),
    ...(scope.question.operations.includes('rankAll') ? listNextDrills(debrief, advice.drill) : []),
    joinSentences(
      debrief.losses
        .slice(0, MAX_PRACTICE_LOSS_COUNT)
        .map((loss) => describeLossTotal(loss, debrief.reference)),
    ),
  );
}
