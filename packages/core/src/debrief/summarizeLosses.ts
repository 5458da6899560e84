import type { Leg } from '../legs/types';
import { clampValue, findMaxBy } from '../math';
import { CAUSES_BY_LOSS_KIND, type LossCause } from './causes';
import { sumAvoidableS, sumCosts } from './losses/costs';
import type { CauseCost, Cost, LegLabel, LegLoss, Loss, LossEvent, Reference } from './types';

export function sortByLoss<Item extends Cost>(items: Item[]): Item[] {
  return [...items].sort((first, second) => second.lostS - first.lostS);
}

/** Returns the `count` items with the largest losses, in their original order. */
export function selectLargestLosses<Item extends Cost>(items: Item[], count: number): Item[] {
  const largestItems = sortByLoss(items).slice(0, count);
  return items.filter((item) => largestItems.includes(item));
}

export function selectCauseEvents(events: LossEvent[], cause: LossCause): LossEvent[] {
  return events.filter(({ kind }) => CAUSES_BY_LOSS_KIND[kind] === cause);
}

export function sumByCause(events: LossEvent[]): CauseCost[] {
  const causes = new Set(events.map(({ kind }) => CAUSES_BY_LOSS_KIND[kind]));
  return sortByLoss(
    [...causes].map((cause) => ({ cause, ...sumCosts(selectCauseEvents(events, cause)) })),
  );
}

export function createLegLabel({ index, name, raceNumber }: Leg, legs: Leg[]): LegLabel {
  const isOneRace = legs[0].raceNumber === legs[legs.length - 1].raceNumber;
  return { index, name, raceNumber: isOneRace ? null : raceNumber };
}

export function sumByLeg(events: LossEvent[], legs: Leg[]): LegLoss[] {
  return legs.flatMap((leg) => {
    const causes = sumByCause(events.filter(({ legIndex }) => legIndex === leg.index));
    return causes.length > 0 ? { ...createLegLabel(leg, legs), ...sumCosts(causes), causes } : [];
  });
}

function createLoss(total: CauseCost, allEvents: LossEvent[], legs: Leg[]): Loss {
  const events = selectCauseEvents(allEvents, total.cause);
  const parts = [...new Set(events.map(({ kind }) => kind))].map((kind) => {
    const kindEvents = events.filter((event) => event.kind === kind);
    return { kind, count: kindEvents.length, ...sumCosts(kindEvents) };
  });
  const avoidableFraction = clampValue(sumAvoidableS(events) / total.lostS, 0, 1);
  const { causes: _causes, ...worstLeg } = findMaxBy(sumByLeg(events, legs), ({ lostS }) => lostS);
  return {
    ...total,
    avoidable: { lostM: total.lostM * avoidableFraction, lostS: total.lostS * avoidableFraction },
    parts: sortByLoss(parts),
    worstLeg,
  };
}

/** Without a wind instrument, a polar or a fleet, a slow period is more often a lull than a fault. */
export function mayBeLulls({ cause, lostS, avoidable }: Loss, reference: Reference): boolean {
  return (
    cause === 'speed' &&
    reference.kind === 'own' &&
    !reference.hasLoggedWind &&
    avoidable.lostS < lostS / 2
  );
}

/** Returns the causes with a net loss, in the order of `Debrief.losses`. */
export function rankLosses(events: LossEvent[], legs: Leg[], reference: Reference): Loss[] {
  const losses = sumByCause(events)
    .filter(({ lostS }) => lostS > 0)
    .map((total) => createLoss(total, events, legs));
  return [
    ...losses.filter((loss) => !mayBeLulls(loss, reference)),
    ...losses.filter((loss) => mayBeLulls(loss, reference)),
  ];
}
