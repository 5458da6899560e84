import { calculateDirectionDeg, METRES_PER_SECOND_PER_KN } from '../geometry';
import { calculateMean } from '../math';
import { sliceByTime } from '../track/timeSeries';
import { UNBOUNDED_TIME_RANGE, type TimeRange } from '../track/types';
import { listCurrentVectors, MAX_RECORD_OFFSET_MS } from './currentResolver';
import type { MarineRecord, MarineSummary } from './types';

/** Below this ratio of the mean vector's length to the mean speed, no direction prevails. */
const MIN_NET_SPEED_RATIO = 0.5;

function findMaxValue(values: (number | null)[]): number | null {
  const knownValues = values.filter((value) => value !== null);
  return knownValues.length > 0 ? Math.max(...knownValues) : null;
}

function calculatePrevailingDirDeg(records: MarineRecord[], meanSpeedKn: number): number | null {
  const vectors = listCurrentVectors(records);
  const meanEastMps = calculateMean(vectors, ({ eastMps }) => eastMps) ?? 0;
  const meanNorthMps = calculateMean(vectors, ({ northMps }) => northMps) ?? 0;
  const netSpeedKn = Math.hypot(meanEastMps, meanNorthMps) / METRES_PER_SECOND_PER_KN;
  const hasPrevailingDirection = netSpeedKn > MIN_NET_SPEED_RATIO * meanSpeedKn;
  return hasPrevailingDirection ? calculateDirectionDeg(meanEastMps, meanNorthMps) : null;
}

/** Returns the records inside `timeRange`, or the adjacent ones when it falls between two. */
function selectRecords(records: readonly MarineRecord[], timeRange: TimeRange): MarineRecord[] {
  const innerRecords = sliceByTime(records, timeRange);
  if (innerRecords.length > 0) return innerRecords;
  return sliceByTime(records, {
    startT: timeRange.startT - MAX_RECORD_OFFSET_MS,
    endT: timeRange.endT + MAX_RECORD_OFFSET_MS,
  });
}

/** Summarises all of a session's records, in time order, or one race's. Null without any. */
export function summarizeMarine(
  sessionRecords: readonly MarineRecord[],
  timeRange: TimeRange = UNBOUNDED_TIME_RANGE,
): MarineSummary | null {
  const records = selectRecords(sessionRecords, timeRange);
  if (records.length === 0) return null;
  const meanCurrentSpeedKn = calculateMean(records, ({ currentSpeedKn }) => currentSpeedKn);
  return {
    meanWaveHeightM: calculateMean(records, ({ waveHeightM }) => waveHeightM),
    maxWaveHeightM: findMaxValue(records.map(({ waveHeightM }) => waveHeightM)),
    meanCurrentSpeedKn,
    maxCurrentSpeedKn: findMaxValue(records.map(({ currentSpeedKn }) => currentSpeedKn)),
    currentDirDeg: calculatePrevailingDirDeg(records, meanCurrentSpeedKn ?? 0),
    sources: [...new Set(records.map(({ source }) => source))],
  };
}
