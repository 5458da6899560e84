import { sum } from 'simple-statistics';

import { findMaxBy } from '../math';
import { CAUSES_BY_LOSS_KIND, getCheckName } from './causes';
import type { Finding } from './findings/types';
import type { Loss, LossEvent, Practice } from './types';

/** A smaller loss against a fleet is within the error of its inferred line and marks. */
const MIN_FLEET_LOSS_S = 5;

export interface RankedLosses {
  losses: Loss[];
  events: LossEvent[];
}

type LossPractice = Exclude<Practice, { source: 'finding' }>;

function findLargestAvoidable(
  { losses, events }: RankedLosses,
  source: LossPractice['source'],
): LossPractice | null {
  if (losses.length === 0) return null;
  const { parts, avoidable } = findMaxBy(losses, (loss) => loss.avoidable.lostS);
  const { kind } = findMaxBy(parts, (part) =>
    sum(events.filter((event) => event.kind === part.kind).map(({ avoidableS }) => avoidableS)),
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

/** The largest avoidable loss, unless a habit explains that loss or costs more than it. */
export function selectPractice(
  own: RankedLosses,
  fleet: RankedLosses | null,
  findings: Finding[],
): Practice | null {
  const practice = selectLossPractice(own, fleet);
  const finding = findings.find(
    (candidate) =>
      !practice ||
      candidate.lostM > practice.avoidable.lostM ||
      getCheckName(candidate) === CAUSES_BY_LOSS_KIND[practice.kind],
  );
  return finding ? { source: 'finding', finding } : practice;
}
