import { findMaxBy } from '../math';
import { CAUSES_BY_LOSS_KIND, getCheckName, LOSS_CAUSES } from './causes';
import type { SideLoss } from './courseSides';
import type { Finding } from './findings/types';
import { sumAvoidableS } from './losses/costs';
import { selectCauseEvents } from './summarizeLosses';
import type { Loss, LossEvent, LossPractice, Practice } from './types';

/** A smaller loss against a fleet is within the error of its inferred line and marks. */
const MIN_FLEET_LOSS_S = 5;

export interface RankedLosses {
  losses: Loss[];
  events: LossEvent[];
}

function findLargestAvoidable(
  { losses, events }: RankedLosses,
  source: LossPractice['source'],
): LossPractice | null {
  if (losses.length === 0) return null;
  const { parts, avoidable } = findMaxBy(losses, (loss) => loss.avoidable.lostS);
  const { kind } = findMaxBy(parts, (part) =>
    sumAvoidableS(events.filter((event) => event.kind === part.kind)),
  );
  return { source, kind, avoidable };
}

function selectLossPractice(own: RankedLosses, fleet: RankedLosses | null): LossPractice | null {
  if (!fleet) return findLargestAvoidable(own, 'loss');
  const practice = findLargestAvoidable(fleet, 'loss');
  return practice && practice.avoidable.lostS >= MIN_FLEET_LOSS_S
    ? practice
    : (findLargestAvoidable(own, 'ownTrack') ?? practice);
}

/** Returns whether `sideLoss` exceeds the avoidable loss that each cause has without it. */
function isLargestLoss({ cost, events }: SideLoss, fleet: RankedLosses): boolean {
  const otherEvents = fleet.events.filter((event) => !events.includes(event));
  const otherLossesS = LOSS_CAUSES.map((cause) =>
    sumAvoidableS(selectCauseEvents(otherEvents, cause)),
  );
  return cost.lostS >= Math.max(MIN_FLEET_LOSS_S, ...otherLossesS);
}

/**
 * Selects the largest avoidable loss. The side of the course replaces the losses that it explains,
 * and a habit replaces a loss that it explains or exceeds.
 */
export function selectPractice(
  own: RankedLosses,
  fleet: RankedLosses | null,
  sideLoss: SideLoss | null,
  findings: Finding[],
): Practice | null {
  if (fleet && sideLoss && isLargestLoss(sideLoss, fleet)) {
    return { source: 'courseSide', worstBeat: sideLoss.worstBeat, avoidable: sideLoss.cost };
  }
  const practice = selectLossPractice(own, fleet);
  const finding = findings.find(
    (candidate) =>
      !practice ||
      candidate.lostM > practice.avoidable.lostM ||
      getCheckName(candidate) === CAUSES_BY_LOSS_KIND[practice.kind],
  );
  return finding ? { source: 'finding', finding } : practice;
}
