import {
  calculateComponents,
  calculateDirectionDeg,
  calculateSeparationDeg,
  METRES_PER_SECOND_PER_KN,
} from '../geometry';
import type { Beat } from '../legs/beats';
import { createCurrentResolver, type CurrentVector } from '../marine/currentResolver';
import type { MarineRecord } from '../marine/types';
import type { Course } from '../track/course';
import type { MeasuredTack } from '../wind/tacks';
import type { CheckResult, Finding } from './types';

function subtractCurrent(course: Course, current: CurrentVector): Course {
  const [groundEastKn, groundNorthKn] = calculateComponents(course.speedKn, course.headingDeg);
  const eastKn = groundEastKn - current.eastMps / METRES_PER_SECOND_PER_KN;
  const northKn = groundNorthKn - current.northMps / METRES_PER_SECOND_PER_KN;
  return {
    ...course,
    headingDeg: calculateDirectionDeg(eastKn, northKn),
    speedKn: Math.hypot(eastKn, northKn),
  };
}

function convertTackToWater(tack: MeasuredTack, current: CurrentVector | null): MeasuredTack {
  if (!current) return tack;
  const entry = subtractCurrent(tack.entry, current);
  const exit = subtractCurrent(tack.exit, current);
  const angleChangeDeg =
    calculateSeparationDeg(entry.headingDeg, exit.headingDeg) -
    calculateSeparationDeg(tack.entry.headingDeg, tack.exit.headingDeg);
  return { ...tack, entry, exit, turnAngleDeg: tack.turnAngleDeg + angleChangeDeg };
}

function getFaultKey(finding: Finding): string {
  return finding.kind === 'slowSide' ? finding.side : finding.kind;
}

/**
 * Runs `checkBeats` on the ground track, and keeps a finding only if it remains when the modelled
 * current is subtracted. The model may be wrong, so it never produces a finding by itself.
 */
export function confirmThroughWater(
  checkBeats: (beats: Beat[]) => CheckResult,
  beats: Beat[],
  marineRecords: MarineRecord[],
): CheckResult {
  const groundResult = checkBeats(beats);
  if (typeof groundResult === 'string') return groundResult;

  const resolveCurrent = createCurrentResolver(marineRecords);
  const waterResult = checkBeats(
    beats.map((beat) => ({
      ...beat,
      tacks: beat.tacks.map((tack) => convertTackToWater(tack, resolveCurrent(tack.t))),
    })),
  );
  const isConfirmed =
    typeof waterResult === 'object' &&
    getFaultKey(waterResult.finding) === getFaultKey(groundResult.finding);
  return isConfirmed ? groundResult : 'insufficientData';
}
