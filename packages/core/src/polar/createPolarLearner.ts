import { median } from 'simple-statistics';

import type { Sample } from '../track/sample';
import type { PointOfSail } from '../wind/types';
import { classifyPointOfSail } from '../wind/windAngles';
import { POLAR_LIMITS } from './limits';
import type { PolarGrid, VmgDirection } from './types';

/** A bin with fewer points is left empty. */
export const MIN_LEARNED_POINT_COUNT = 30;

const PERCENTILE = 95;
const TWS_BIN_WIDTH_KN = 2;
const TWA_BIN_WIDTH_DEG = 10;
const TWA_BINS = [30, 40, 50, 60, 70, 80, 90, 100, 110, 120, 130, 140, 150, 160, 170, 180];
const BUCKETS_PER_KN = 100;
const MIN_COURSE_CHANGE_DEG = 20;
const SETTLING_TIME_MS = 20_000;

type LearningSample = Pick<Sample, 't' | 'sogKn' | 'stwKn' | 'twsKn' | 'twaDeg' | 'isSteady'>;

interface LearningPoint {
  speedKn: number;
  twsBinKn: number;
  /** Unsigned. */
  twaDeg: number;
}

/** A histogram keeps memory constant, however many sessions are added. */
interface SpeedHistogram {
  pointCount: number;
  countByBucket: Map<number, number>;
}

export interface LearnedPolar {
  /** Has a column for each wind speed that was sailed. */
  grid: PolarGrid;
  /** Indexed like `grid.targets`. */
  pointCounts: number[][];
}

interface PolarLearner {
  /** Takes one session's samples in time order, and returns the number that counted. */
  addSamples(samples: LearningSample[]): number;
  buildPolar(): LearnedPolar;
}

/** After a mark rounding the boat still carries the speed of its previous angle. */
function selectSettledSamples(samples: LearningSample[]): LearningSample[] {
  let referenceTwaDeg: number | null = null;
  let settledT = -Infinity;
  return samples.filter(({ t, twaDeg, isSteady }) => {
    if (twaDeg === null) return false;
    referenceTwaDeg ??= Math.abs(twaDeg);
    if (Math.abs(Math.abs(twaDeg) - referenceTwaDeg) > MIN_COURSE_CHANGE_DEG) {
      referenceTwaDeg = Math.abs(twaDeg);
      settledT = t + SETTLING_TIME_MS;
    }
    return isSteady && t >= settledT;
  });
}

function createLearningPoints(samples: LearningSample[]): LearningPoint[] {
  const points: LearningPoint[] = [];
  for (const { sogKn, stwKn, twsKn, twaDeg } of samples) {
    const speedKn = stwKn ?? sogKn;
    if (!speedKn || twsKn === null || twaDeg === null) continue;
    const twsBinKn = Math.round(twsKn / TWS_BIN_WIDTH_KN) * TWS_BIN_WIDTH_KN;
    const isInRange =
      twsBinKn > 0 && Math.abs(twaDeg) >= TWA_BINS[0] && speedKn <= POLAR_LIMITS.maxSpeedKn;
    if (isInRange) points.push({ speedKn, twsBinKn, twaDeg: Math.abs(twaDeg) });
  }
  return points;
}

function getTwaIndex(twaDeg: number): number {
  return Math.round((twaDeg - TWA_BINS[0]) / TWA_BIN_WIDTH_DEG);
}

function selectPointOfSail(points: LearningPoint[], pointOfSail: PointOfSail): LearningPoint[] {
  return points.filter(({ twaDeg }) => classifyPointOfSail(twaDeg) === pointOfSail);
}

/**
 * On a beat or a run the helm follows the wind, so a shift that the wind records miss looks like
 * the same speed at a better angle. Excludes the bins just beyond that of the median angle.
 */
function selectUnshiftedPoints(
  allPoints: LearningPoint[],
  direction: VmgDirection,
): LearningPoint[] {
  const points = selectPointOfSail(allPoints, direction);
  if (points.length === 0) return [];
  const medianDeg = median(points.map(({ twaDeg }) => twaDeg));
  return points.filter(({ twaDeg }) => {
    const binOffset = getTwaIndex(twaDeg) - getTwaIndex(medianDeg);
    const isBetterAngle = direction === 'upwind' ? binOffset < 0 : binOffset > 0;
    return !isBetterAngle || Math.abs(twaDeg - medianDeg) > MIN_COURSE_CHANGE_DEG;
  });
}

function excludeWindShifts(points: LearningPoint[]): LearningPoint[] {
  return selectPointOfSail(points, 'reach').concat(
    selectUnshiftedPoints(points, 'upwind'),
    selectUnshiftedPoints(points, 'downwind'),
  );
}

/** Uses the nearest-rank definition of a percentile. */
function calculateTargetKn({ pointCount, countByBucket }: SpeedHistogram): number | null {
  if (pointCount < MIN_LEARNED_POINT_COUNT) return null;
  let remainingCount = Math.ceil((pointCount * PERCENTILE) / 100);
  for (const [bucket, count] of [...countByBucket].sort(([left], [right]) => left - right)) {
    remainingCount -= count;
    if (remainingCount <= 0) return bucket / BUCKETS_PER_KN;
  }
  return null;
}

/** Learns the 95th percentile of speed in steady sailing, in bins centred on 2 kn and 10° steps. */
export function createPolarLearner(): PolarLearner {
  const columnsByTws = new Map<number, SpeedHistogram[]>();

  function getColumn(twsBinKn: number): SpeedHistogram[] {
    let column = columnsByTws.get(twsBinKn);
    if (!column) {
      column = TWA_BINS.map(() => ({ pointCount: 0, countByBucket: new Map() }));
      columnsByTws.set(twsBinKn, column);
    }
    return column;
  }

  function addSamples(samples: LearningSample[]): number {
    const points = excludeWindShifts(createLearningPoints(selectSettledSamples(samples)));
    for (const { speedKn, twsBinKn, twaDeg } of points) {
      const histogram = getColumn(twsBinKn)[getTwaIndex(twaDeg)];
      const bucket = Math.round(speedKn * BUCKETS_PER_KN);
      histogram.countByBucket.set(bucket, (histogram.countByBucket.get(bucket) ?? 0) + 1);
      histogram.pointCount++;
    }
    return points.length;
  }

  function buildPolar(): LearnedPolar {
    const twsBins = [...columnsByTws.keys()].sort((left, right) => left - right);
    const rows = TWA_BINS.map((_, twaIndex) => twsBins.map((twsKn) => getColumn(twsKn)[twaIndex]));
    const targets = rows.map((row) => row.map(calculateTargetKn));
    return {
      grid: { twsBins, twaBins: [...TWA_BINS], targets, source: 'learned' },
      pointCounts: rows.map((row) => row.map((histogram) => histogram.pointCount)),
    };
  }

  return { addSamples, buildPolar };
}
