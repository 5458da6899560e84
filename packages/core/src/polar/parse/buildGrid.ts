import { CodedError } from '../../errors/CodedError';
import { normalizeSignedDeg } from '../../geometry';
import { POLAR_LIMITS } from '../polarGrid';
import type { PolarGrid } from '../types';
import { createLineError } from './lineErrors';
import type { FilePoint } from './types';

/** A best angle that falls on a fixed angle is listed twice, and may be rounded differently. */
const MAX_ROUNDING_DIFFERENCE_KN = 0.025;

const RANGES = [
  { field: 'twsKn', max: POLAR_LIMITS.maxTwsKn, errorName: 'twsRange' },
  { field: 'twaDeg', max: POLAR_LIMITS.maxTwaDeg, errorName: 'twaRange' },
  { field: 'speedKn', max: POLAR_LIMITS.maxSpeedKn, errorName: 'speedRange' },
] as const;

function validatePoint(point: FilePoint): void {
  for (const { field, max, errorName } of RANGES) {
    const value = point[field];
    if (value < 0 || value > max) {
      const message = `${field} must be in [0, ${max}], received ${value}`;
      throw createLineError(errorName, point, message, { value, max });
    }
  }
}

function isOnOtherTack({ twaDeg }: FilePoint): boolean {
  return twaDeg < 0 || twaDeg > POLAR_LIMITS.maxTwaDeg;
}

function getMirrorKey({ twsKn, twaDeg, speedKn }: FilePoint): string {
  return [twsKn, Math.abs(normalizeSignedDeg(twaDeg)).toFixed(2), speedKn].join();
}

/** A file that covers the full circle states each target twice. */
function removeMirroredPoints(points: FilePoint[]): FilePoint[] {
  if (!points.some(isOnOtherTack)) return points;
  const keys = new Set(points.filter((point) => !isOnOtherTack(point)).map(getMirrorKey));
  return points.filter((point) => !isOnOtherTack(point) || !keys.has(getMirrorKey(point)));
}

function listBins(values: number[], maxCount: number): number[] {
  const bins = [...new Set(values)];
  if (bins.length > maxCount) {
    const message = `An axis must have at most ${maxCount} bins, received ${bins.length}`;
    throw new CodedError('polars.errors.tooManyBins', message, POLAR_LIMITS);
  }
  return bins.sort((first, second) => first - second);
}

/** Validates `filePoints` and arranges them on the bins that have a target. A speed of 0 is empty. */
export function buildGrid(filePoints: FilePoint[]): PolarGrid {
  const points = removeMirroredPoints(filePoints.filter((point) => point.speedKn !== 0));
  if (points.length === 0) {
    throw new CodedError('polars.errors.noTargets', 'The file contains no table of target speeds');
  }
  points.forEach(validatePoint);

  const twsValues = points.map((point) => point.twsKn);
  const twaValues = points.map((point) => point.twaDeg);
  const twsBins = listBins(twsValues, POLAR_LIMITS.maxTwsBinCount);
  const twaBins = listBins(twaValues, POLAR_LIMITS.maxTwaBinCount);
  const targets: PolarGrid['targets'] = twaBins.map(() => twsBins.map(() => null));
  for (const point of points) {
    const { twsKn, twaDeg, speedKn } = point;
    const targetRow = targets[twaBins.indexOf(twaDeg)];
    const twsIndex = twsBins.indexOf(twsKn);
    const previousKn = targetRow[twsIndex];
    if (previousKn !== null && Math.abs(previousKn - speedKn) > MAX_ROUNDING_DIFFERENCE_KN) {
      const message = `twsKn ${twsKn}, twaDeg ${twaDeg} has speeds ${previousKn} and ${speedKn}`;
      throw createLineError('conflictingTargets', point, message, { twsKn, twaDeg });
    }
    targetRow[twsIndex] ??= speedKn;
  }
  return { twsBins, twaBins, targets };
}
