import type { Leg } from '../../legs/types';
import { clampValue } from '../../math';
import { findRangeAt, overlapsAny } from '../../track/timeRanges';
import type { LossKind } from '../causes';
import type { FleetComparison, FleetLegLoss, LossEvent, SessionReport } from '../types';
import { createCostFromSeconds } from './costs';
import { SPEED_LOSS_KINDS } from './speedLosses';

export function coversEveryRace(fleet: FleetComparison, { races, legs }: SessionReport): boolean {
  return (
    legs.some((leg) => overlapsAny(leg, fleet.legs)) &&
    races.every(({ timeRange }) => overlapsAny(timeRange, fleet.legs))
  );
}

/** Returns the one of `legs` that was being sailed in the middle of a fleet's leg. */
export function findOwnLeg({ startT, endT }: FleetLegLoss, legs: Leg[]): Leg | null {
  return findRangeAt(legs, (startT + endT) / 2);
}

export function listFleetLosses(fleetLeg: FleetLegLoss, legs: Leg[]): LossEvent[] {
  const { startT, endT, startS, manoeuvresS, distanceS, speedS } = fleetLeg;
  const leg = findOwnLeg(fleetLeg, legs);
  if (!leg) return [];
  // A wider angle increases both speed and distance, so a gain on either offsets a loss on the other.
  const lossesS: [kind: LossKind, lostS: number, counterpartS?: number][] = [
    ['lateStart', startS],
    [leg.name.kind === 'beat' ? 'tack' : 'gybe', manoeuvresS],
    ['extraDistance', distanceS, speedS],
    [SPEED_LOSS_KINDS[leg.name.kind], speedS, distanceS],
  ];
  return lossesS
    .filter(([, lostS]) => lostS !== 0)
    .map(([kind, lostS, counterpartS = 0]) => ({
      kind,
      legIndex: leg.index,
      t: startT,
      startT,
      endT,
      ...createCostFromSeconds(lostS, leg),
      avoidableS: lostS > 0 ? clampValue(lostS + counterpartS, 0, lostS) : lostS,
    }));
}
