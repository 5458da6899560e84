import {
  findNearestByTime,
  HOUR_MS,
  roundToDecimals,
  type Position,
  type TimeRange,
} from '@luffline/core';

import type { Repositories } from '@/database/repositories';

const INTERVAL_MS = HOUR_MS;
/** Bounds the requests for one session. A longer track gets longer intervals. */
const MAX_INTERVAL_COUNT = 12;

interface TrackInterval extends TimeRange {
  middleT: number;
  /** The boat's rounded position at `middleT`. */
  position: Position;
}

/** Rounds to about 1 km, which is finer than a model's grid and does not disclose a berth. */
export function roundPosition({ lat, lon }: Position): Position {
  return { lat: roundToDecimals(lat, 2), lon: roundToDecimals(lon, 2) };
}

/** Divides a finished session into equal intervals, each of which needs one weather request. */
export function listTrackIntervals(
  { analyses, tracks }: Pick<Repositories, 'analyses' | 'tracks'>,
  sessionId: string,
): TrackInterval[] {
  const points: (Position & { t: number })[] =
    analyses.findReport(sessionId)?.vertices ?? tracks.listPoints(sessionId);
  if (points.length < 2) return [];

  const firstT = points[0].t;
  const durationMs = points[points.length - 1].t - firstT;
  const intervalCount = Math.min(Math.ceil(durationMs / INTERVAL_MS), MAX_INTERVAL_COUNT);
  const calculateTimeAtIndex = (index: number): number =>
    Math.round(firstT + (index * durationMs) / intervalCount);

  return Array.from({ length: intervalCount }, (_, index) => {
    const middleT = calculateTimeAtIndex(index + 0.5);
    const position = roundPosition(findNearestByTime(points, middleT) ?? points[0]);
    return {
      startT: calculateTimeAtIndex(index),
      endT: calculateTimeAtIndex(index + 1),
      middleT,
      position,
    };
  });
}
