import { clampValue, createPolarLookup, type VmgDirection } from '@luffline/core';

import { SIMULATOR_POLAR } from './simulatorPolar';

const POLAR_LOOKUP = createPolarLookup(SIMULATOR_POLAR);
const MIN_TWS_KN = Math.min(...SIMULATOR_POLAR.twsBins);
const MAX_TWS_KN = Math.max(...SIMULATOR_POLAR.twsBins);

/** Returns 0 without wind, and at an angle too close to the wind. */
export function getPolarSpeedKn(twsKn: number, twaDeg: number): number {
  return POLAR_LOOKUP.getTarget(Math.min(twsKn, MAX_TWS_KN), twaDeg)?.speedKn ?? 0;
}

export function getBestTwaDeg(twsKn: number, direction: VmgDirection): number {
  const clampedTwsKn = clampValue(twsKn, MIN_TWS_KN, MAX_TWS_KN);
  const target = POLAR_LOOKUP.getVmgTarget(clampedTwsKn, direction);
  if (!target) throw new Error(`SIMULATOR_POLAR has no ${direction} target at twsKn ${twsKn}`);
  return target.twaDeg;
}
