import {
  calculateBearingDeg,
  calculateDistanceAlongM,
  calculateDistanceM,
  createLocalProjection,
  type LocalPoint,
} from '../geometry';
import type { TimedPosition } from '../track/types';
import { createCurrentResolver } from './currentResolver';
import type { LegDrift, MarineRecord } from './types';

/** Subtracts from each point the drift since the first. */
function createWaterTrack<Point extends TimedPosition>(
  groundTrack: readonly Point[],
  records: readonly MarineRecord[],
): Point[] | null {
  if (groundTrack.length < 2) return null;
  const resolveCurrent = createCurrentResolver(records);
  const { project, unproject } = createLocalProjection(groundTrack[0]);
  const drift: LocalPoint = { x: 0, y: 0 };
  const waterTrack = [groundTrack[0]];

  for (let index = 1; index < groundTrack.length; index += 1) {
    const point = groundTrack[index];
    const previousT = groundTrack[index - 1].t;
    const current = resolveCurrent((previousT + point.t) / 2);
    if (!current) return null;
    const durationS = (point.t - previousT) / 1000;
    drift.x += current.eastMps * durationS;
    drift.y += current.northMps * durationS;
    const { x, y } = project(point);
    waterTrack.push({ ...point, ...unproject({ x: x - drift.x, y: y - drift.y }) });
  }
  return waterTrack;
}

/** Returns the drift over one leg's points, or null unless `records` give the current throughout. */
export function calculateLegDrift<Point extends TimedPosition>(
  groundTrack: readonly Point[],
  records: readonly MarineRecord[],
): LegDrift<Point> | null {
  const waterTrack = createWaterTrack(groundTrack, records);
  if (!waterTrack) return null;
  const waterEnd = waterTrack[waterTrack.length - 1];
  const groundEnd = groundTrack[groundTrack.length - 1];
  const legBearingDeg = calculateBearingDeg(groundTrack[0], groundEnd);
  return {
    waterTrack,
    distanceM: calculateDistanceM(waterEnd, groundEnd),
    directionDeg: calculateBearingDeg(waterEnd, groundEnd),
    gainM: calculateDistanceAlongM(waterEnd, groundEnd, legBearingDeg),
  };
}
