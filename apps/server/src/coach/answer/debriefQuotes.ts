import {
  getCheckName,
  type CheckName,
  type LegKind,
  type LegLoss,
  type LossCause,
  type LossKind,
} from '@luffline/core';
import {
  CAUSE_NAMES,
  describeFinding,
  describeLegLoss,
  describeLoss,
  describeLossTotal,
  describeStrength,
  DRILLS,
  formatLostTime,
  type Advice,
  type CoachLeg,
} from '@luffline/protocol';

import type { Question } from '../question/types';
import { describeLegacyFindings } from './legacyFindings';
import { formatLegName, type Scope } from './scope';
import { joinLines } from './sentences';

// Sentences on losses, habits and drills are the debrief's own, so they read as on its tab.

export function quoteAdvice({ title, evidence, drill }: Advice): string {
  return `${title}. ${evidence}\nTry this: ${drill}`;
}

export function describeNoLoss(cause: LossCause): string {
  return `Your debrief shows no loss under ${CAUSE_NAMES[cause]}.`;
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

export function isDetailRequested({ metrics, operations }: Question): boolean {
  return (
    metrics.includes('loss') || operations.includes('explain') || operations.includes('spread')
  );
}

/** Returns the loss or the gain from `cause`. With `hasDetail`, a loss is followed by its parts. */
export function quoteCause(
  cause: LossCause,
  { period: { debrief }, question, units }: Scope,
  hasDetail = isDetailRequested(question),
): string {
  const gain = debrief?.gains.find((cost) => cost.cause === cause);
  if (gain) return describeStrength({ kind: 'gain', cause, gainS: -gain.lostS }, units);
  const loss = debrief?.losses.find((cost) => cost.cause === cause);
  if (!debrief) return '';
  if (!loss) return question.metrics[0] === 'loss' ? describeNoLoss(cause) : '';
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
