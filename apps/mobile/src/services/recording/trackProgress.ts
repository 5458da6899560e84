import {
  createVelocityEstimator,
  HOUR_MS,
  MAX_FIX_INTERVAL_MS,
  type TrackPoint,
} from '@luffline/core';

import { STALE_AGE_MS, type SensorPoint } from '@/store/liveStore';
import type { RecorderState } from '@/store/recorderStore';

/** The current segment and running totals of a recording. It keeps no list of points. */
export interface TrackProgress {
  openSegment(t: number): void;
  /** Does nothing when no segment is open. */
  closeSegment(t: number): void;
  /** Counts and returns the `points` whose time is in the latest segment, even a closed one. */
  acceptPoints(points: SensorPoint[]): TrackPoint[];
  getLatestPointT(): number | null;
  getTotals(t: number): Pick<RecorderState, 'elapsedS' | 'distanceNm' | 'isReceivingFixes'>;
}

/** As in the summary, a pause or a gap adds no time or distance. */
function calculateStepMs(from: TrackPoint, to: TrackPoint): number {
  const durationMs = to.t - from.t;
  const isGap = from.segmentIndex !== to.segmentIndex || durationMs > MAX_FIX_INTERVAL_MS;
  return isGap ? 0 : durationMs;
}

/** Continues from `storedPoints`, which are in time order. */
export function createTrackProgress(storedPoints: TrackPoint[]): TrackProgress {
  const estimateVelocity = createVelocityEstimator();
  let segment: { index: number; startT: number; endT: number } | null = null;
  let latestPoint: TrackPoint | null = null;
  let durationMs = 0;
  let distanceNm = 0;

  function countPoint(point: TrackPoint): void {
    if (latestPoint && point.t <= latestPoint.t) return;
    const stepMs = latestPoint ? calculateStepMs(latestPoint, point) : 0;
    durationMs += stepMs;
    distanceNm += ((estimateVelocity(point).sogKn ?? 0) * stepMs) / HOUR_MS;
    latestPoint = point;
  }

  storedPoints.forEach(countPoint);

  return {
    getLatestPointT: () => latestPoint?.t ?? null,

    openSegment(t) {
      const index = latestPoint ? latestPoint.segmentIndex + 1 : 0;
      segment = { index, startT: t, endT: Infinity };
    },

    closeSegment(t) {
      if (segment?.endT === Infinity) segment.endT = t;
    },

    acceptPoints(points) {
      if (!segment) return [];
      const { index, startT, endT } = segment;
      const trackPoints = points
        .filter(({ t }) => t >= startT && t <= endT)
        .map((point) => ({ ...point, segmentIndex: index }));
      trackPoints.forEach(countPoint);
      return trackPoints;
    },

    getTotals(t) {
      const activeSegment = segment?.endT === Infinity ? segment : null;
      return {
        elapsedS: Math.round(durationMs / 1000),
        distanceNm,
        isReceivingFixes:
          latestPoint !== null &&
          latestPoint.segmentIndex === activeSegment?.index &&
          t - latestPoint.t < STALE_AGE_MS,
      };
    },
  };
}
