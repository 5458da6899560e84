import {
  mayBeLulls,
  selectLargestLosses,
  type CauseCost,
  type Debrief,
  type DebriefTier,
  type FleetReference,
  type LegLoss,
  type Loss,
  type LossCause,
  type LossKind,
  type LossPart,
  type OwnReference,
  type Reference,
} from '@luffline/core';

import { formatCount } from '../coach/quantities';
import {
  CAUSE_NAMES,
  CAUSE_SUBJECTS,
  formatCost,
  formatLegLabel,
  formatLostTime,
  GAIN_PHRASES,
} from './phrases';
import { describeSideResult } from './strengthsAndObservations';

/** Each has a regular plural. */
const PART_NOUNS: Record<LossKind, string> = {
  lateStart: 'late start',
  earlyStart: 'early start',
  slowStart: 'slow getaway',
  wrongEnd: 'unfavoured line position',
  slowBeat: 'slow upwind spell',
  slowReach: 'slow reaching spell',
  slowRun: 'slow downwind spell',
  stop: 'stop',
  tack: 'tack',
  doubleTack: 'double tack',
  gybe: 'gybe',
  doubleGybe: 'double gybe',
  windwardRounding: 'windward rounding',
  leewardRounding: 'leeward rounding',
  wingRounding: 'wing-mark rounding',
  overstand: 'overstood layline',
  shifts: 'beat',
  extraDistance: 'leg',
};

function formatFleetReference({ basis, boatCount }: FleetReference): string {
  return basis === 'boat' ? 'the other boat' : `the middle of ${boatCount} boats`;
}

function formatComparison(cause: LossCause | null, reference: Reference): string {
  if (reference.kind === 'fleet') return ` against ${formatFleetReference(reference)}`;
  return reference.kind === 'polar' && cause === 'speed' ? ' against your polar' : '';
}

function describeLossCost(
  loss: Loss,
  reference: Reference,
  verb: string,
  comparison = formatComparison(loss.cause, reference),
): string {
  if (mayBeLulls(loss, reference))
    return `Slow spells came to ${formatCost(loss)}, but may be lulls.`;
  const isOwnSpeed = loss.cause === 'speed' && reference.kind === 'own';
  const subject = isOwnSpeed ? 'Slow spells' : CAUSE_SUBJECTS[loss.cause];
  return `${subject} ${verb} ${formatCost(loss)}${comparison}.`;
}

function formatSignedTime(lostS: number): string {
  return Math.round(lostS) < 0 ? `${formatLostTime(lostS)} gained` : formatLostTime(lostS);
}

/** `count` excludes turns near a mark or a line, so it can be less than the session's count. */
function formatPart({ count, kind }: LossPart): string {
  const noun = PART_NOUNS[kind];
  if (kind === 'tack' || kind === 'gybe') return `${count} of your ${noun}s`;
  return count === 1 ? `${/^[aeiou]/.test(noun) ? 'an' : 'a'} ${noun}` : formatCount(count, noun);
}

function describeParts(parts: LossPart[]): string {
  if (parts.length === 1) return `That is from ${formatPart(parts[0])}.`;
  const phrases = parts.map((part) => `${formatSignedTime(part.lostS)} from ${formatPart(part)}`);
  return `That is ${phrases.slice(0, -1).join(', ')} and ${phrases.at(-1)}.`;
}

function describeSpeedLimits({ kind, hasLoggedWind }: OwnReference): string {
  if (hasLoggedWind) return 'Lulls that your wind instrument showed are not counted.';
  return kind === 'polar'
    ? 'The targets assume the wind speed that was entered, so a lull or too high an entry also counts.'
    : 'A track alone cannot tell a lull from dirty air, trim or steering. Replay each spell and ask what changed.';
}

function describeLargestGain(gain: CauseCost, reference: Reference): string {
  return `You gained most ${GAIN_PHRASES[gain.cause]}: ${formatCost(gain)}${formatComparison(gain.cause, reference)}.`;
}

/** A cause's gains on other legs can hide the leg on which the boat lost to its fleet. */
export function describeDecisiveLeg({ reference, practice, legs, losses }: Debrief): string | null {
  if (reference.kind !== 'fleet') return null;
  if (practice?.source === 'courseSide') return describeSideResult(practice.worstBeat);
  const worstLeg = selectLargestLosses(legs, 1).at(0);
  if (!worstLeg || worstLeg.lostS <= (losses.at(0)?.lostS ?? 0)) return null;
  return `You lost ${formatLostTime(worstLeg.lostS)} on ${formatLegLabel(worstLeg)}.`;
}

/**
 * States the largest gain if the total is a gain, the first of `losses`, and any larger loss that
 * may be lulls. The free tier omits "most", because a cause that it lacks may have cost more.
 */
export function describeLargestCauses(debrief: Debrief, tier: DebriefTier = 'pro'): string {
  const { losses, gains, total, reference } = debrief;
  const verb = tier === 'pro' ? 'cost you most:' : 'cost you';
  const hasGained = total.lostS < 0 && gains.length > 0;
  const isReferenceNamed = hasGained && reference.kind === 'fleet';
  const sentences = losses
    .filter((loss, index) => index === 0 || loss.lostS > losses[0].lostS)
    .map((loss) => describeLossCost(loss, reference, verb, isReferenceNamed ? '' : undefined));
  if (hasGained) sentences.unshift(describeLargestGain(gains[0], reference));
  return sentences.join(' ');
}

/** Returns null without a loss or a gain. */
export function describeHeadline(debrief: Debrief, tier: DebriefTier = 'pro'): string | null {
  const sentences = [describeLargestCauses(debrief, tier), describeDecisiveLeg(debrief)];
  return sentences.filter(Boolean).join(' ') || null;
}

function describeWorstLeg({ lostS, worstLeg }: Loss): string {
  const [name, time] = [formatLegLabel(worstLeg), formatLostTime(worstLeg.lostS)];
  if (worstLeg.lostS > lostS) return `You lost ${time} on ${name}, and won some back elsewhere.`;
  return worstLeg.lostS === lostS ? `It was on ${name}.` : `The most, ${time}, was on ${name}.`;
}

/** Describes the parts of `loss`, its worst leg, and the limits of its measurement. */
export function describeLossDetail(loss: Loss, reference: Reference): string {
  const { cause, parts, avoidable } = loss;
  const legText = describeWorstLeg(loss);
  if (reference.kind === 'fleet') {
    return cause === 'speed' || cause === 'distance'
      ? `${legText} Sailing wider angles buys speed with distance, so read those two together.`
      : legText;
  }
  const isTurn = cause === 'tacks' || cause === 'gybes' || cause === 'roundings';
  return [
    describeParts(parts.filter(({ lostS }) => lostS !== 0)),
    cause !== 'start' && legText,
    isTurn &&
      avoidable.lostS >= 1 &&
      `Matching your better ${cause} of the day would save ${formatCost(avoidable)}.`,
    isTurn &&
      (cause === 'roundings'
        ? 'A tack or gybe at a mark counts here.'
        : 'This leaves out turns near a mark, and any that gained.'),
    cause === 'speed' && describeSpeedLimits(reference),
  ]
    .filter(Boolean)
    .join(' ');
}

export function describeLossTotal(loss: Loss, reference: Reference): string {
  return describeLossCost(loss, reference, 'cost you');
}

export function describeLoss(loss: Loss, reference: Reference): string {
  return `${describeLossTotal(loss, reference)} ${describeLossDetail(loss, reference)}`;
}

/** Returns text such as `24 s speed, 11 s extra distance, 4 s gained on tacks`. */
export function describeLegCauses({ causes }: LegLoss): string {
  return causes
    .filter(({ lostS }) => Math.abs(lostS) >= 0.5)
    .map(({ cause, lostS }) => {
      const name = CAUSE_NAMES[cause].toLowerCase();
      if (lostS < 0) return `${formatLostTime(lostS)} gained on ${name}`;
      return `${formatLostTime(lostS)} ${cause === 'distance' ? 'extra distance' : name}`;
    })
    .join(', ');
}

export function describeLegLoss(leg: LegLoss, reference: Reference): string {
  const verb = leg.lostS < 0 ? 'gained' : 'cost';
  const total = `${formatLegLabel(leg)} ${verb} you ${formatLostTime(leg.lostS)}${formatComparison(null, reference)}`;
  const causes = describeLegCauses(leg);
  return causes ? `${total}: ${causes}.` : `${total}.`;
}

export function describeReference(reference: Reference): string {
  if (reference.kind === 'fleet') return `Measured against ${formatFleetReference(reference)}.`;
  return reference.kind === 'polar'
    ? 'Speed is measured against your polar, and the rest against your own sailing that day.'
    : 'Measured against your own sailing that day. It takes a rival’s track to show being slow all day, or on the wrong side.';
}

/** Returns a sentence that names the reference, and then one for each loss. */
export function describeOwnTrackLosses({ ownTrack }: Debrief): string[] {
  if (!ownTrack) return [];
  return [
    'Against your own sailing that day there was still time to find. It is not added to the total against the other boats.',
    ...ownTrack.losses.map((loss) => describeLossTotal(loss, ownTrack.reference)),
  ];
}
