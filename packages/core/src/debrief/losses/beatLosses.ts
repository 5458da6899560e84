import { calculateDistanceM, RADIANS_PER_DEG } from '../../geometry';
import { listBeatTacks, type Beat, type BeatInput } from '../../legs/beats';
import { findLeg } from '../../legs/createLegs';
import { isOverstood } from '../../legs/laylines';
import type { Leg, MarkLaylines } from '../../legs/types';
import type { ShiftAnalysis } from '../../wind/types';
import type { LossEvent } from '../types';
import { createCostFromMetres } from './costs';

/** A smaller angle below close-hauled is within the wind's ordinary shifts. */
const MIN_EXCESS_ANGLE_DEG = 8;
/** A shorter approach is all tack and rounding, and its line often leads to a spacer mark. */
const MIN_APPROACH_DURATION_MS = 60_000;

/** The extra speed of the lower approach offsets part of its extra distance. */
export function measureOverstandLoss(
  { legIndex, mark, twaDeg, overstoodM, t: endT }: MarkLaylines,
  { legs, manoeuvres }: BeatInput,
  beats: Beat[],
): LossEvent | null {
  const leg = findLeg(legs, legIndex);
  const lastTack = leg && listBeatTacks(manoeuvres, leg).at(-1);
  // Outside a race, a beat need not end at a mark.
  if (!lastTack || leg.raceNumber === null) return null;
  if (endT - lastTack.t < MIN_APPROACH_DURATION_MS) return null;
  if (overstoodM === null || !isOverstood(overstoodM)) return null;

  const approachM = calculateDistanceM(lastTack, mark);
  const excessAngleRad = Math.asin(overstoodM / approachM);
  const twaRad = twaDeg * RADIANS_PER_DEG;
  const approach = beats.find((beat) => beat.legIndex === legIndex)?.approach;
  const speedRatio = Math.max(approach?.speedRatio ?? 1, 1);
  const lostM = approachM * (Math.cos(twaRad) / speedRatio - Math.cos(twaRad + excessAngleRad));
  if (excessAngleRad < MIN_EXCESS_ANGLE_DEG * RADIANS_PER_DEG || lostM <= 0) return null;

  const cost = createCostFromMetres(lostM, leg);
  const { t } = lastTack;
  return { kind: 'overstand', legIndex, t, startT: t, endT, ...cost, avoidableS: cost.lostS };
}

/** A shift gain holds the boat's speeds and angles constant, so it overlaps no other loss. */
export function listShiftLosses(shifts: ShiftAnalysis | null, legs: Leg[]): LossEvent[] {
  return (shifts?.legGains ?? []).flatMap(({ legIndex, gainM }) => {
    const leg = findLeg(legs, legIndex);
    if (!leg || leg.raceNumber === null) return [];
    const { startT, endT } = leg;
    const cost = createCostFromMetres(-gainM, leg);
    return { kind: 'shifts', legIndex, t: startT, startT, endT, ...cost, avoidableS: cost.lostS };
  });
}
