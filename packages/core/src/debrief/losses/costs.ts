import { sum } from 'simple-statistics';

import { METRES_PER_SECOND_PER_KN } from '../../geometry';
import type { Leg } from '../../legs/types';
import { calculateMeanBy } from '../../math';
import type { Cost, LossEvent } from '../types';

/** Keeps the seconds finite on a leg where the boat drifted. */
const MIN_PROGRESS_KN = 0.5;

export type MeasuredEvent = Omit<LossEvent, 'avoidableS'>;

/** The leg's mean VMG, or its mean speed on a reach. */
function calculateProgressMps({ name, avgSog, avgVmg }: Leg): number {
  const progressKn = Math.abs((name.kind === 'reach' ? avgSog : avgVmg) ?? 0);
  return Math.max(progressKn, MIN_PROGRESS_KN) * METRES_PER_SECOND_PER_KN;
}

export function createCostFromMetres(lostM: number, leg: Leg): Cost {
  return { lostM, lostS: lostM / calculateProgressMps(leg) };
}

export function createCostFromSeconds(lostS: number, leg: Leg): Cost {
  return { lostM: lostS * calculateProgressMps(leg), lostS };
}

export function sumCosts(costs: Cost[]): Cost {
  return {
    lostM: sum(costs.map(({ lostM }) => lostM)),
    lostS: sum(costs.map(({ lostS }) => lostS)),
  };
}

export function sumAvoidableS(events: LossEvent[]): number {
  return sum(events.map(({ avoidableS }) => avoidableS));
}

/**
 * Every turn costs something, so only the excess over the better half of `events` is avoidable.
 * The single best one would usually be a turn into a gust.
 */
export function compareWithBetterHalf(events: MeasuredEvent[]): LossEvent[] {
  if (events.length === 0) return [];
  const betterEvents = [...events]
    .sort((first, second) => first.lostS - second.lostS)
    .slice(0, Math.ceil(events.length / 2));
  const baselineS = calculateMeanBy(betterEvents, ({ lostS }) => lostS);
  return events.map((event) => ({ ...event, avoidableS: event.lostS - baselineS }));
}
