import { median } from 'simple-statistics';

import { mapBatchesInSteps, type Steps } from '../steps/runToCompletion';
import type { Sample } from '../track/sample';
import { joinRuns } from '../track/timeSeries';
import type { PointOfSail } from '../wind/types';
import { classifyPointOfSail } from '../wind/windAngles';
import { POLAR_LIMITS } from './polarGrid';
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

export type LearningSample = Pick<
  Sample,
  't' | 'sogKn' | 'stwKn' | 'twsKn' | 'twaDeg' | 'isSteady'
>;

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

/** The points of one session, counted by bin and speed. The columns have equal lengths. */
export type SpeedCounts = Record<'twsBinKn' | 'twaIndex' | 'speedBucket' | 'pointCount', number[]>;

interface PolarLearner {
  addCounts(counts: SpeedCounts): void;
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

/**
 * On a beat or a run the helm follows the wind, so a shift that the wind records miss looks like
 * the same speed at a better angle. Excludes the bins just beyond that of the median angle.
 */
function selectUnshiftedPoints(points: LearningPoint[], direction: VmgDirection): LearningPoint[] {
  if (points.length === 0) return [];
  const medianDeg = median(points.map(({ twaDeg }) => twaDeg));
  const medianIndex = getTwaIndex(medianDeg);
  return points.filter(({ twaDeg }) => {
    const binOffset = getTwaIndex(twaDeg) - medianIndex;
    const isBetterAngle = direction === 'upwind' ? binOffset < 0 : binOffset > 0;
    return !isBetterAngle || Math.abs(twaDeg - medianDeg) > MIN_COURSE_CHANGE_DEG;
  });
}

function* excludeWindShifts(points: LearningPoint[]): Steps<LearningPoint[]> {
  const groups: Record<PointOfSail, LearningPoint[]> = { upwind: [], reach: [], downwind: [] };
  for (const point of points) groups[classifyPointOfSail(point.twaDeg)].push(point);
  yield;
  return groups.reach.concat(
    selectUnshiftedPoints(groups.upwind, 'upwind'),
    selectUnshiftedPoints(groups.downwind, 'downwind'),
  );
}

/** Uses the nearest-rank definition of a percentile. */
function calculateTargetKn({ pointCount, countByBucket }: SpeedHistogram): number | null {
  if (pointCount < MIN_LEARNED_POINT_COUNT) return null;
  let remainingCount = Math.ceil((pointCount * PERCENTILE) / 100);
  for (const [bucket, bucketCount] of [...countByBucket].sort(
    ([first], [second]) => first - second,
  )) {
    remainingCount -= bucketCount;
    if (remainingCount <= 0) return bucket / BUCKETS_PER_KN;
  }
  return null;
}

/** Each column is indexed like `TWA_BINS`. */
type ColumnsByTws = Map<number, SpeedHistogram[]>;

function getHistogram(
  columnsByTws: ColumnsByTws,
  twsBinKn: number,
  twaIndex: number,
): SpeedHistogram {
  let column = columnsByTws.get(twsBinKn);
  if (!column) {
    column = TWA_BINS.map(() => ({ pointCount: 0, countByBucket: new Map() }));
    columnsByTws.set(twsBinKn, column);
  }
  return column[twaIndex];
}

function addPoints(histogram: SpeedHistogram, bucket: number, pointCount: number): void {
  histogram.countByBucket.set(bucket, (histogram.countByBucket.get(bucket) ?? 0) + pointCount);
  histogram.pointCount += pointCount;
}

/** Returns all that learning needs of one session's samples, which must be in time order. */
export function* countSpeeds(samples: LearningSample[]): Steps<SpeedCounts> {
  const settledSamples = selectSettledSamples(samples);
  const pointBatches = yield* mapBatchesInSteps(settledSamples, createLearningPoints);
  const unshiftedPoints = yield* excludeWindShifts(joinRuns(pointBatches));
  const columnsByTws: ColumnsByTws = new Map();
  yield* mapBatchesInSteps(unshiftedPoints, (points) => {
    for (const { speedKn, twsBinKn, twaDeg } of points) {
      const histogram = getHistogram(columnsByTws, twsBinKn, getTwaIndex(twaDeg));
      addPoints(histogram, Math.round(speedKn * BUCKETS_PER_KN), 1);
    }
  });

  const counts: SpeedCounts = { twsBinKn: [], twaIndex: [], speedBucket: [], pointCount: [] };
  for (const [twsBinKn, column] of columnsByTws) {
    column.forEach(({ countByBucket }, twaIndex) =>
      countByBucket.forEach((pointCount, bucket) => {
        counts.twsBinKn.push(twsBinKn);
        counts.twaIndex.push(twaIndex);
        counts.speedBucket.push(bucket);
        counts.pointCount.push(pointCount);
      }),
    );
  }
  return counts;
}

/** Learns the 95th percentile of speed in steady sailing, in bins centred on 2 kn and 10° steps. */
export function createPolarLearner(): PolarLearner {
  const columnsByTws: ColumnsByTws = new Map();

  function addCounts({ twsBinKn, twaIndex, speedBucket, pointCount }: SpeedCounts): void {
    speedBucket.forEach((bucket, index) =>
      addPoints(
        getHistogram(columnsByTws, twsBinKn[index], twaIndex[index]),
        bucket,
        pointCount[index],
      ),
    );
  }

  function buildPolar(): LearnedPolar {
    const twsBins = [...columnsByTws.keys()].sort((first, second) => first - second);
    const rows = TWA_BINS.map((_, twaIndex) =>
      twsBins.map((twsKn) => getHistogram(columnsByTws, twsKn, twaIndex)),
    );
    const targets = rows.map((row) => row.map(calculateTargetKn));
    return {
      grid: { twsBins, twaBins: [...TWA_BINS], targets, source: 'learned' },
      pointCounts: rows.map((row) => row.map((histogram) => histogram.pointCount)),
    };
  }

  return { addCounts, buildPolar };
}
