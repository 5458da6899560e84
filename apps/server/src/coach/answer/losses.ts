import {
  getCheckName,
  type CheckName,
  type Debrief,
  type LegKind,
  type LegLoss,
  type LossCause,
  type LossKind,
} from '@luffline/core';
import {
  CAUSE_NAMES,
  describeFinding,
  describeHeadline,
  describeLegLoss,
  describeLoss,
  describeLossDetail,
  describeLossTotal,
  describeOwnTrackLosses,
  describePractice,
  describeReference,
  describeStrength,
  DRILLS,
  formatCost,
  formatCount,
  formatLostTime,
  type Advice,
  type CoachLeg,
} from '@luffline/protocol';

import { describeLegacyFindings } from './legacyFindings';
import { MISSING_DATA_TEXTS } from './missingData';
import { formatLegName, type Scope } from './scope';
import {
  createAnswer,
  createNoDataAnswer,
  joinLines,
  joinSentences,
  type Answer,
} from './sentences';

// Sentences on losses, habits and drills are the debrief's own, so they read as on its tab.

const MAX_PRACTICE_LOSS_COUNT = 3;
const NO_LOSS_TEXT =
  'I measured no clear loss here. It takes a few legs of steady sailing to find one.';

function quoteAdvice({ title, evidence, drill }: Advice): string {
  return `${title}. ${evidence}\nTry this: ${drill}`;
}

function describeNoLoss(cause: LossCause): string {
  return `Your debrief shows no loss under ${CAUSE_NAMES[cause]}.`;
}

function describeTotalLoss({ total }: Debrief, introduction = 'In all'): string {
  return `${introduction} you ${total.lostS < 0 ? 'gained' : 'lost'} ${formatCost(total)}.`;
}

function createNoLossAnswer(scope: Scope): Answer {
  const legacyFindings = describeLegacyFindings(scope);
  if (legacyFindings.length > 0) return createAnswer(...legacyFindings);
  return createNoDataAnswer(scope.period.conditions.wind ? NO_LOSS_TEXT : MISSING_DATA_TEXTS.wind);
}

export function findLegLoss(leg: CoachLeg, { period }: Scope): LegLoss | undefined {
  return period.debrief?.legs.find(({ index }) => index === leg.number - 1);
}

export function quoteLegLoss(leg: CoachLeg, scope: Scope): string {
  const { debrief } = scope.period;
  const legLoss = findLegLoss(leg, scope);
  return debrief && legLoss ? describeLegLoss(legLoss, debrief.reference) : '';
}

export function quoteLegCause(leg: CoachLeg, cause: LossCause, scope: Scope): string {
  const lostS = findLegLoss(leg, scope)?.causes.find((cost) => cost.cause === cause)?.lostS ?? 0;
  if (Math.round(lostS) === 0) return '';
  return `${CAUSE_NAMES[cause]} ${lostS < 0 ? 'gained' : 'cost'} you ${formatLostTime(lostS)} on ${formatLegName(leg, scope)}.`;
}

/** Returns the loss or the gain from `cause`, with what it is made of if the question asks. */
export function quoteCause(
  cause: LossCause,
  { period: { debrief }, question, units }: Scope,
): string {
  const gain = debrief?.gains.find((cost) => cost.cause === cause);
  if (gain) return describeStrength({ kind: 'gain', cause, gainS: -gain.lostS }, units);
  const loss = debrief?.losses.find((cost) => cost.cause === cause);
  if (!debrief) return '';
  if (!loss) return question.metrics[0] === 'loss' ? describeNoLoss(cause) : '';
  const hasDetail =
    question.metrics.includes('loss') ||
    question.operations.some((operation) => operation === 'explain' || operation === 'spread');
  return (hasDetail ? describeLoss : describeLossTotal)(loss, debrief.reference);
}

export function quoteFinding(checkName: CheckName, scope: Scope): string {
  const finding = scope.period.debrief?.findings.find((habit) => getCheckName(habit) === checkName);
  if (!finding) return joinLines(describeLegacyFindings(scope, checkName));
  const advice = describeFinding(finding, scope.units);
  return scope.question.operations.includes('advise')
    ? quoteAdvice(advice)
    : `${advice.title}. ${advice.evidence}`;
}

/** Returns the drill for the largest part of the loss from `cause`, if the question asks for advice. */
export function quoteDrill(
  cause: LossCause,
  defaultKind: LossKind,
  { period, question }: Scope,
): string {
  if (!question.operations.includes('advise')) return '';
  const loss = period.debrief?.losses.find((cost) => cost.cause === cause);
  return `Try this: ${DRILLS[loss?.parts[0].kind ?? defaultKind].drill}`;
}

export function quoteSpeedDrill(kind: LegKind, { question }: Scope): string {
  const { drill } = { beat: DRILLS.slowBeat, reach: DRILLS.slowReach, run: DRILLS.slowRun }[kind];
  return question.operations.includes('advise') ? `Try this: ${drill}` : '';
}

export function answerLosses(scope: Scope): Answer {
  const { debrief } = scope.period;
  if (!debrief || debrief.losses.length + debrief.gains.length === 0)
    return createNoLossAnswer(scope);
  const { losses, reference } = debrief;
  return createAnswer(
    joinSentences([
      describeHeadline({ ...debrief, losses: losses.slice(0, 1) }),
      losses.length > 0 && describeLossDetail(losses[0], reference),
    ]),
    joinLines(losses.slice(1).map((loss) => describeLossTotal(loss, reference))),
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
export function compareCauses(causes: LossCause[], { period: { debrief } }: Scope): Answer | null {
  const losses = debrief?.losses.filter(({ cause }) => causes.includes(cause)) ?? [];
  if (!debrief || losses.length === 0) return null;
  const otherCauses = causes.filter((cause) => losses.every((loss) => loss.cause !== cause));
  return createAnswer(
    joinSentences([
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

export function listStrengths({ period, units }: Scope): string[] {
  return period.debrief?.strengths.map((strength) => describeStrength(strength, units)) ?? [];
}
