import { calculateComponents, calculateDirectionDeg } from '../../geometry';
import type { MarineSummary } from '../../marine/types';
import { calculateVmgKn } from '../../wind/windAngles';
import { MIN_ANGLE_ERROR_DEG } from './checkPointing';
import type { Finding } from './types';

/**
 * A foul current widens the tacking angle over the ground, and a fair one narrows it. The modelled
 * current may be wrong, so it can drop a finding but never produces one.
 */
export function isExplainedByCurrent(
  finding: Finding,
  { meanCurrentSpeedKn, currentDirDeg }: MarineSummary,
  twdDeg: number,
): boolean {
  if (!('targetTwaDeg' in finding) || meanCurrentSpeedKn === null || currentDirDeg === null) {
    return false;
  }
  const { speedKn, twaDeg, targetTwaDeg } = finding;
  const [crosswindKn, upwindKn] = calculateComponents(speedKn, twaDeg);
  const currentUpwindKn = calculateVmgKn(meanCurrentSpeedKn, currentDirDeg - twdDeg);
  const waterTwaDeg = calculateDirectionDeg(crosswindKn, upwindKn - currentUpwindKn);
  return Math.sign(twaDeg - targetTwaDeg) * (waterTwaDeg - targetTwaDeg) < MIN_ANGLE_ERROR_DEG;
}
