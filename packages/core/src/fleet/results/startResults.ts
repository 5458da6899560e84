import { linearRegression, quantile } from 'simple-statistics';

import {
  calculateDestination,
  calculateDistanceAlongM,
  calculateSeparationDeg,
  RADIANS_PER_DEG,
  type Position,
} from '../../geometry';
import { clampValue } from '../../math';
import { createStartReport } from '../../start/startReport';
import type { StartLine } from '../../start/types';
import { calculateAxisDeg } from '../leaderboard';
import type { BoatStart, FleetLeg } from '../types';
import type { MeasuredRace } from './measureMember';

/** Fewer boats show neither the angle of a line nor its ends. */
export const MIN_LINE_BOAT_COUNT = 5;
/** A committee relays a line that has more than 15° of bias. */
const MAX_LINE_SLOPE = Math.tan(15 * RADIANS_PER_DEG);
/** Allows for a few boats that were over. */
const FRONT_ROW_QUANTILE = 0.9;
const END_MARGIN_M = 15;

/** Returns the line through the front row of the boats at `positions`. */
export function inferStartLine(positions: Position[], firstLeg: FleetLeg): StartLine {
  const { from, twdDeg } = firstLeg;
  const axisDeg = calculateAxisDeg(firstLeg);
  const points = positions.map((position) => [
    calculateDistanceAlongM(from, position, axisDeg + 90),
    calculateDistanceAlongM(from, position, axisDeg),
  ]);
  const fittedSlope = points.length >= MIN_LINE_BOAT_COUNT ? linearRegression(points).m : 0;
  const slope = clampValue(fittedSlope || 0, -MAX_LINE_SLOPE, MAX_LINE_SLOPE);
  const frontM = quantile(
    points.map(([rightM, aheadM]) => aheadM - slope * rightM),
    FRONT_ROW_QUANTILE,
  );
  const createEnd = (rightM: number): Position =>
    calculateDestination(
      calculateDestination(from, rightM, axisDeg + 90),
      frontM + slope * rightM,
      axisDeg,
    );
  const rightsM = points.map(([rightM]) => rightM);
  const courseSideDeg = axisDeg - Math.atan(slope) / RADIANS_PER_DEG;
  return {
    pin: createEnd(Math.min(...rightsM) - END_MARGIN_M),
    boatEnd: createEnd(Math.max(...rightsM) + END_MARGIN_M),
    isDownwindStart: calculateSeparationDeg(courseSideDeg, twdDeg) > 90,
  };
}

export function measureStart(
  { gunT, startSamples, bowOffsetM }: MeasuredRace,
  line: StartLine,
  areEndsKnown: boolean,
): BoatStart | null {
  const report = createStartReport({ gunT, line, samples: startSamples, bowOffsetM });
  if (!report?.line) return null;
  const { distanceM, lateS, fractionFromPin } = report.line;
  return {
    sogKn: report.sogKn,
    distanceM,
    lateS,
    fractionFromPin: areEndsKnown ? fractionFromPin : null,
  };
}
