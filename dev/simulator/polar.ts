import { clampValue, createPolarLookup, type PolarGrid, type VmgDirection } from '@luffline/core';

/** The polar of the simulated boat, a fictional 7 m keelboat that beats at 40° and runs at 150°. */
export const SIMULATOR_POLAR: PolarGrid = {
  twsBins: [2, 4, 6, 8, 10, 12, 14, 16, 20, 25, 30],
  twaBins: [30, 40, 50, 60, 75, 90, 110, 130, 150, 165, 180],
  targets: [
    [1.2, 2.4, 3.4, 4.1, 4.5, 4.8, 5.0, 5.0, 5.1, 5.0, 4.9],
    [1.5, 3.0, 4.2, 5.0, 5.5, 5.8, 6.0, 6.1, 6.2, 6.2, 6.1],
    [1.7, 3.4, 4.7, 5.5, 5.9, 6.2, 6.4, 6.5, 6.7, 6.8, 6.8],
    [2.0, 3.8, 5.0, 5.8, 6.2, 6.5, 6.7, 6.9, 7.1, 7.3, 7.4],
    [2.2, 4.0, 5.3, 6.0, 6.5, 6.8, 7.1, 7.3, 7.7, 8.0, 8.2],
    [2.2, 4.1, 5.4, 6.2, 6.7, 7.0, 7.4, 7.7, 8.3, 8.9, 9.3],
    [2.1, 4.0, 5.3, 6.2, 6.8, 7.2, 7.6, 8.1, 9.0, 10.0, 10.7],
    [1.8, 3.5, 4.8, 5.8, 6.5, 7.0, 7.5, 8.0, 9.2, 10.7, 11.8],
    [1.5, 2.9, 4.2, 5.2, 5.9, 6.4, 6.9, 7.4, 8.4, 9.8, 11.0],
    [1.2, 2.5, 3.6, 4.5, 5.2, 5.6, 6.1, 6.5, 7.4, 8.6, 9.7],
    [1.1, 2.3, 3.3, 4.1, 4.8, 5.3, 5.8, 6.2, 7.0, 8.1, 9.1],
  ],
};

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
