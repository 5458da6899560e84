import { HOUR_MS, MAX_FIX_INTERVAL_MS, splitSegments, type TrackPoint } from '@luffline/core';

import { STALE_AGE_MS } from '@/store/liveStore';
import type { RecorderState } from '@/store/recorderStore';

import type { SensorPoint } from './attitudeTracker';

/** The current segment and running totals of a recording. It keeps no list of points. */
export interface TrackProgress {
  openSegment(t: number): void;
  /** Does nothing when no segment is open. */
  closeSegment(t: number): void;
  /** Counts and returns the `points` whose time is in the latest segment, even a closed one. */
  acceptPoints(points: SensorPoint[]): TrackPoint[];
  getTotals(t: number): Pick<RecorderState, 'elapsedS' | 'distanceNm' | 'isReceivingFixes'>;
}

function calculateStepNm(from: TrackPoint, to: TrackPoint): number {
  const durationMs = to.t - from.t;
  const isGap = from.segmentIndex !== to.segmentIndex || durationMs > MAX_FIX_INTERVAL_MS;
  return isGap ? 0 : ((to.sogKn ?? 0) * durationMs) / HOUR_MS;
}

/** Continues from `storedPoints`, which are in time order. */
export function createTrackProgress(storedPoints: TrackPoint[]): TrackProgress {
  let segment: { index: number; startT: number; endT: number } | null = null;
  let latestPoint: TrackPoint | null = null;
  let closedDurationMs = 0;
  let distanceNm = 0;

  function countPoint(point: TrackPoint): void {
    if (latestPoint && point.t <= latestPoint.t) return;
    if (latestPoint) distanceNm += calculateStepNm(latestPoint, point);
    latestPoint = point;
  }

  storedPoints.forEach(countPoint);
  for (const points of splitSegments(storedPoints)) {
    closedDurationMs += points[points.length - 1].t - points[0].t;
  }

  return {
    openSegment(t) {
      const index = latestPoint ? latestPoint.segmentIndex + 1 : 0;
      segment = { index, startT: t, endT: Infinity };
    },

    closeSegment(t) {
      if (segment?.endT !== Infinity) return;
      segment.endT = t;
      closedDurationMs += t - segment.startT;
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
      const openDurationMs = activeSegment ? t - activeSegment.startT : 0;
      return {
        elapsedS: Math.floor((closedDurationMs + openDurationMs) / 1000),
        distanceNm,
        isReceivingFixes:
          latestPoint !== null &&
          latestPoint.segmentIndex === activeSegment?.index &&
          t - latestPoint.t < STALE_AGE_MS,
      };
    },
  };
}
