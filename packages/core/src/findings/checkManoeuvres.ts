import { median, sum } from 'simple-statistics';

import { MAX_RECOVERY_S } from '../manoeuvres/measureManoeuvre';
import { isRankable } from '../manoeuvres/rankManoeuvres';
import type { Manoeuvre, ManoeuvreType } from '../manoeuvres/types';
import { calculateMeanBy, findMaxBy } from '../math';
import type { TackSide } from '../wind/types';
import { isSignificantlyGreater } from './significance';
import type { CheckResult, FindingLink, LinkedFinding, ManoeuvreComparison } from './types';

const MIN_MANOEUVRE_COUNT = 4;
const MIN_DIRECTION_COUNT = 2;
const MIN_SPEED_KEPT_DIFFERENCE_PCT = 12;
const MIN_OUTLIER_EXCESS_LOSS_M = 15;
/** When most manoeuvres are slow, they are compared with one in the middle of grade C. */
const REFERENCE_SPEED_KEPT_PCT = 70;
/** A wider turn is a mark rounding or a pre-start circle. */
const MAX_TURN_ANGLE_DEG: Record<ManoeuvreType, number> = { tack: 130, gybe: 110 };

function getSpeedKeptPct({ speedKeptPct }: Manoeuvre): number {
  return speedKeptPct;
}

function getDistanceLostM({ distanceLostM }: Manoeuvre): number {
  return distanceLostM ?? 0;
}

/** A turn that never recovers precedes a stop or a lull. */
function isComparable(manoeuvre: Manoeuvre): boolean {
  return (
    isRankable(manoeuvre) &&
    manoeuvre.distanceLostM !== null &&
    manoeuvre.turnAngleDeg <= MAX_TURN_ANGLE_DEG[manoeuvre.type] &&
    manoeuvre.recoveryS < MAX_RECOVERY_S
  );
}

function compareManoeuvres(
  slow: Manoeuvre[],
  others: Manoeuvre[],
): ManoeuvreComparison & { lostM: number } {
  // A gain in the other manoeuvres comes from the wind, so it is not added to the loss.
  const baselineLostM = Math.max(calculateMeanBy(others, getDistanceLostM), 0);
  return {
    type: slow[0].type,
    count: slow.length,
    speedKeptPct: calculateMeanBy(slow, getSpeedKeptPct),
    otherSpeedKeptPct: calculateMeanBy(others, getSpeedKeptPct),
    lostM: (calculateMeanBy(slow, getDistanceLostM) - baselineLostM) * slow.length,
  };
}

function linkWorstManoeuvre(manoeuvres: Manoeuvre[]): FindingLink {
  const { type, t } = findMaxBy(manoeuvres, getDistanceLostM);
  return { target: 'manoeuvre', type, t };
}

function findSlowDirection(manoeuvres: Manoeuvre[], toSide: TackSide): LinkedFinding | null {
  const slow = manoeuvres.filter(({ fromSide }) => fromSide !== toSide);
  const others = manoeuvres.filter(({ fromSide }) => fromSide === toSide);
  if (Math.min(slow.length, others.length) < MIN_DIRECTION_COUNT) return null;

  const comparison = compareManoeuvres(slow, others);
  const isSlower =
    comparison.otherSpeedKeptPct - comparison.speedKeptPct >= MIN_SPEED_KEPT_DIFFERENCE_PCT &&
    isSignificantlyGreater(others.map(getSpeedKeptPct), slow.map(getSpeedKeptPct));
  if (!isSlower) return null;
  return {
    finding: { kind: 'slowDirection', toSide, ...comparison },
    link: linkWorstManoeuvre(slow),
  };
}

function findSlowManoeuvres(manoeuvres: Manoeuvre[]): LinkedFinding | null {
  const slow = manoeuvres.filter(({ grade }) => grade === 'E');
  if (slow.length < manoeuvres.length / 2) return null;

  const speedKeptPct = calculateMeanBy(slow, getSpeedKeptPct);
  // The distance lost is assumed to be proportional to the speed lost.
  const avoidableFraction = (REFERENCE_SPEED_KEPT_PCT - speedKeptPct) / (100 - speedKeptPct);
  return {
    finding: {
      kind: 'slowManoeuvres',
      type: slow[0].type,
      count: slow.length,
      speedKeptPct,
      recoveryS: calculateMeanBy(slow, ({ recoveryS }) => recoveryS),
      lostM: sum(slow.map(getDistanceLostM)) * avoidableFraction,
    },
    link: linkWorstManoeuvre(slow),
  };
}

function findSlowOutliers(manoeuvres: Manoeuvre[]): LinkedFinding | null {
  const maxSpeedKeptPct = median(manoeuvres.map(getSpeedKeptPct)) - MIN_SPEED_KEPT_DIFFERENCE_PCT;
  const minDistanceLostM = median(manoeuvres.map(getDistanceLostM)) + MIN_OUTLIER_EXCESS_LOSS_M;
  const isOutlier = (manoeuvre: Manoeuvre): boolean =>
    manoeuvre.speedKeptPct <= maxSpeedKeptPct && getDistanceLostM(manoeuvre) >= minDistanceLostM;
  const slow = manoeuvres.filter(isOutlier);
  if (slow.length === 0) return null;

  const others = manoeuvres.filter((manoeuvre) => !isOutlier(manoeuvre));
  return {
    finding: { kind: 'slowOutliers', ...compareManoeuvres(slow, others) },
    link: linkWorstManoeuvre(slow),
  };
}

/** Reports the most specific pattern in the speed kept through manoeuvres of one `type`. */
export function checkManoeuvres(allManoeuvres: Manoeuvre[], type: ManoeuvreType): CheckResult {
  const manoeuvres = allManoeuvres.filter((turn) => turn.type === type && isComparable(turn));
  if (manoeuvres.length < MIN_MANOEUVRE_COUNT) return 'insufficientData';
  return (
    findSlowDirection(manoeuvres, 'port') ??
    findSlowDirection(manoeuvres, 'starboard') ??
    findSlowManoeuvres(manoeuvres) ??
    findSlowOutliers(manoeuvres) ??
    'noFault'
  );
}
