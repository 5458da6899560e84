import type { Leg } from '../legs/types';
import { findMinBy } from '../math';
import { sumCosts } from './losses/costs';
import { findOwnLeg } from './losses/fleetLosses';
import { createLegLabel } from './summarizeLosses';
import type { Cost, FleetLegLoss, LossEvent, SideResult } from './types';

/** The time lost on the beats where the boat took the slower side. */
export interface SideLoss {
  cost: Cost;
  worstBeat: SideResult<'unfavouredSide'>;
  /** The losses in speed and distance that the side explains. */
  events: LossEvent[];
}

/** Returns the beats on which the boat took the side that `kind` names. */
export function listSideResults<Kind extends 'favouredSide' | 'unfavouredSide'>(
  kind: Kind,
  fleetLegs: FleetLegLoss[],
  legs: Leg[],
): SideResult<Kind>[] {
  const expectedSign = kind === 'favouredSide' ? 1 : -1;
  return fleetLegs.flatMap((fleetLeg) => {
    const { sideChoice } = fleetLeg;
    const leg = findOwnLeg(fleetLeg, legs);
    if (!leg || !sideChoice || Math.sign(sideChoice.gainS) !== expectedSign) return [];
    return { kind, leg: createLegLabel(leg, legs), ...sideChoice };
  });
}

/** Less wind on one side shows as a loss in speed, and a header there as a loss in distance. */
export function measureSideLoss(
  unfavouredBeats: SideResult<'unfavouredSide'>[],
  fleetEvents: LossEvent[],
): SideLoss | null {
  const selectEvents = ({ leg }: SideResult<'unfavouredSide'>): LossEvent[] =>
    fleetEvents.filter(
      ({ kind, legIndex }) =>
        legIndex === leg.index && (kind === 'slowBeat' || kind === 'extraDistance'),
    );
  // A loss that exceeds the difference between the sides has another cause, such as a capsize.
  const beats = unfavouredBeats.filter((beat) => {
    const { lostS } = sumCosts(selectEvents(beat));
    return lostS > 0 && lostS <= -beat.gainS;
  });
  if (beats.length === 0) return null;
  const events = beats.flatMap(selectEvents);
  return { cost: sumCosts(events), worstBeat: findMinBy(beats, ({ gainS }) => gainS), events };
}
