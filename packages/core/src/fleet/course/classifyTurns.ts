import { findNearestByTime } from '../../track/timeSeries';
import { calculateTwaDeg, classifyPointOfSail } from '../../wind/windAngles';
import { findPositionAfter, measureBearingDeg, type Turn } from '../path';
import type { FleetBoat, BoatProgress, Visit } from './types';

const MAX_TACK_ANGLE_DEG = 110;

function findTwdDeg({ samples }: FleetBoat, t: number): number {
  return findNearestByTime(samples, t)?.twdDeg ?? 0;
}

function listTwasDeg(
  { boat }: BoatProgress,
  { t, entryCourseDeg, angleDeg }: Turn,
): [entry: number, exit: number] {
  const twdDeg = findTwdDeg(boat, t);
  return [
    calculateTwaDeg(entryCourseDeg, twdDeg),
    calculateTwaDeg(entryCourseDeg + angleDeg, twdDeg),
  ];
}

function isUpwind(twaDeg: number): boolean {
  return classifyPointOfSail(twaDeg) === 'upwind';
}

export function isTack(progress: BoatProgress, turn: Turn): boolean {
  const twasDeg = listTwasDeg(progress, turn);
  return (
    twasDeg[0] * twasDeg[1] < 0 &&
    twasDeg.every(isUpwind) &&
    Math.abs(turn.angleDeg) <= MAX_TACK_ANGLE_DEG
  );
}

export function isGybe(progress: BoatProgress, turn: Turn): boolean {
  const twasDeg = listTwasDeg(progress, turn);
  return (
    twasDeg[0] * twasDeg[1] < 0 &&
    twasDeg.every((twaDeg) => classifyPointOfSail(twaDeg) === 'downwind')
  );
}

/** Returns whether a beat begins or ends at `pass`. Only a mark causes such a turn. */
export function isBeatEnd({ boat, pass }: Visit, radiusM: number): boolean {
  const isUpwindFrom = (offsetM: number): boolean => {
    const [from, to] = [offsetM, offsetM + radiusM / 2].map((distanceM) =>
      findPositionAfter(boat.path, pass, distanceM),
    );
    const courseDeg = measureBearingDeg(from, to);
    return isUpwind(calculateTwaDeg(courseDeg, findTwdDeg(boat, pass.t)));
  };
  return isUpwindFrom(-radiusM) !== isUpwindFrom(radiusM / 2);
}
