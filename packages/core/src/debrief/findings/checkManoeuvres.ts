import { sum } from 'simple-statistics';

import { rankManoeuvres } from '../../manoeuvres/rankManoeuvres';
import type { Manoeuvre, ManoeuvreType } from '../../manoeuvres/types';
import { calculateMeanBy } from '../../math';
import type { TackSide } from '../../wind/types';
import { isSignificantlyGreater } from './significance';
import type { CheckResult, Finding } from './types';

const MIN_MANOEUVRE_COUNT = 4;
const MIN_DIRECTION_COUNT = 2;
const MIN_SPEED_KEPT_DIFFERENCE_PCT = 12;
/** When most manoeuvres are slow, they are compared with one in the middle of grade C. */
const REFERENCE_SPEED_KEPT_PCT = 70;

function getSpeedKeptPct({ speedKeptPct }: Manoeuvre): number {
  return speedKeptPct;
}

function getDistanceLostM({ distanceLostM }: Manoeuvre): number {
  return distanceLostM ?? 0;
}

function findSlowDirection(manoeuvres: Manoeuvre[], toSide: TackSide): Finding | null {
  const slow = manoeuvres.filter(({ fromSide }) => fromSide !== toSide);
  const others = manoeuvres.filter(({ fromSide }) => fromSide === toSide);
  if (Math.min(slow.length, others.length) < MIN_DIRECTION_COUNT) return null;

  const speedKeptPct = calculateMeanBy(slow, getSpeedKeptPct);
  const otherSpeedKeptPct = calculateMeanBy(others, getSpeedKeptPct);
  const isSlower =
    otherSpeedKeptPct - speedKeptPct >= MIN_SPEED_KEPT_DIFFERENCE_PCT &&
    isSignificantlyGreater(others.map(getSpeedKeptPct), slow.map(getSpeedKeptPct));
  if (!isSlower) return null;

  // A gain in the other manoeuvres comes from the wind, so it is not added to the loss.
  const baselineLostM = Math.max(calculateMeanBy(others, getDistanceLostM), 0);
  return {
    kind: 'slowDirection',
    type: slow[0].type,
    toSide,
    count: slow.length,
    speedKeptPct,
    otherSpeedKeptPct,
    lostM: (calculateMeanBy(slow, getDistanceLostM) - baselineLostM) * slow.length,
  };
}

function findSlowManoeuvres(manoeuvres: Manoeuvre[]): Finding | null {
  const slow = manoeuvres.filter(({ grade }) => grade === 'E');
  if (slow.length < manoeuvres.length / 2) return null;

  const speedKeptPct = calculateMeanBy(slow, getSpeedKeptPct);
  // The distance lost is assumed to be proportional to the speed lost.
  const avoidableFraction = (REFERENCE_SPEED_KEPT_PCT - speedKeptPct) / (100 - speedKeptPct);
  return {
    kind: 'slowManoeuvres',
    type: slow[0].type,
    count: slow.length,
    speedKeptPct,
    recoveryS: calculateMeanBy(slow, ({ recoveryS }) => recoveryS),
    lostM: sum(slow.map(getDistanceLostM)) * avoidableFraction,
  };
}

/** Reports the most specific pattern in the speed kept through manoeuvres of one `type`. */
export function checkManoeuvres(allManoeuvres: Manoeuvre[], type: ManoeuvreType): CheckResult {
  const manoeuvres = rankManoeuvres(allManoeuvres, type);
  if (manoeuvres.length < MIN_MANOEUVRE_COUNT) return 'insufficientData';
  return (
    findSlowDirection(manoeuvres, 'port') ??
    findSlowDirection(manoeuvres, 'starboard') ??
    findSlowManoeuvres(manoeuvres) ??
    'noFault'
  );
}
