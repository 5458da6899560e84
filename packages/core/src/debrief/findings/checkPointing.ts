import { calculateComponents, calculateDirectionDeg } from '../../geometry';
import type { Beat } from '../../legs/beats';
import { calculateCloseHauledTwaDeg, type MeasuredTack } from '../../manoeuvres/measureTack';
import type { MarineSummary } from '../../marine/types';
import { calculateMeanBy } from '../../math';
import { createPolarLookup } from '../../polar/createPolarLookup';
import type { PolarGrid } from '../../polar/types';
import { calculateVmgKn } from '../../wind/windAngles';
import { calculateBoardDistanceM } from './boardDistance';
import { isSignificantlyPositive } from './significance';
import type { CheckResult, Finding } from './types';

const MIN_TACK_COUNT = 4;
/** Leeway alone puts the ground track up to about 5° below the heading that some polars use. */
const MIN_ANGLE_ERROR_DEG = 6;
/** An angle that makes nearly the target VMG is a valid mode, whatever the polar's best angle. */
const MAX_TARGET_VMG_FRACTION = 0.97;

/** Compares half of the tacking angle with the polar's best upwind angle. */
export function checkPointing(
  beats: Beat[],
  polar: PolarGrid | null,
  twsKn: number | null,
): CheckResult {
  const tacks = beats.flatMap((beat) => beat.tacks);
  // A learned polar records each lift as high pointing, so its best angle is too narrow.
  if (!polar || polar.source === 'learned' || twsKn === null || tacks.length < MIN_TACK_COUNT) {
    return 'insufficientData';
  }
  const twaDeg = calculateCloseHauledTwaDeg(tacks);
  const lookup = createPolarLookup(polar);
  const target = lookup.getVmgTarget(twsKn, 'upwind');
  if (!target) return 'insufficientData';

  const errorSign = Math.sign(twaDeg - target.twaDeg);
  const calculateErrorDeg = ({ turnAngleDeg }: MeasuredTack): number =>
    errorSign * (turnAngleDeg / 2 - target.twaDeg);
  const speedKn = calculateMeanBy(tacks, ({ entry }) => entry.speedKn);
  const isOffTarget =
    Math.abs(twaDeg - target.twaDeg) >= MIN_ANGLE_ERROR_DEG &&
    isSignificantlyPositive(tacks.map(calculateErrorDeg)) &&
    calculateVmgKn(speedKn, twaDeg) < target.vmgKn * MAX_TARGET_VMG_FRACTION;
  if (!isOffTarget) return 'noFault';

  const polarSpeedKn = lookup.getTarget(twsKn, twaDeg)?.speedKn;
  if (polarSpeedKn === undefined) return 'insufficientData';
  // Both VMGs are the polar's, so the loss is due to the angle and not to boat speed.
  const vmgLossKn = target.vmgKn - calculateVmgKn(polarSpeedKn, twaDeg);
  const distanceM = calculateBoardDistanceM(beats.flatMap(({ boards }) => boards));
  return {
    kind: errorSign > 0 ? 'sailingLow' : 'pinching',
    tackCount: tacks.length,
    speedKn,
    twaDeg,
    targetTwaDeg: target.twaDeg,
    lostM: (distanceM * vmgLossKn) / polarSpeedKn,
  };
}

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
