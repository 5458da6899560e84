import { magvar } from 'magvar';

import { calculateSeparationDeg } from '../geometry';
import type { TrackPoint } from '../track/types';

const MAX_DEVIATION_DEG = 20;
const MAX_DEVIATION_DURATION_MS = 60_000;
/** Below this, leeway and current explain a large difference between heading and course. */
const MIN_COMPARISON_SPEED_KN = 3;

type HeadingReading = Pick<TrackPoint, 't' | 'sogKn' | 'cogDeg'> & { headingDeg: number };

/** Rejects, permanently, a compass that disagrees with the course for a minute at speed. */
interface CompassMonitor {
  addReading(reading: HeadingReading): void;
  isCompassRejected(): boolean;
}

/** Returns the angle to add to a magnetic bearing to make it true. East is positive. */
export function calculateDeclinationDeg(point: Pick<TrackPoint, 't' | 'lat' | 'lon'>): number {
  return magvar(point.lat, point.lon, 0, new Date(point.t));
}

function isDeviating({ sogKn, cogDeg, headingDeg }: HeadingReading): boolean {
  if (sogKn === null || cogDeg === null || sogKn < MIN_COMPARISON_SPEED_KN) return false;
  return calculateSeparationDeg(headingDeg, cogDeg) > MAX_DEVIATION_DEG;
}

export function createCompassMonitor(): CompassMonitor {
  let deviationStartT: number | null = null;
  let isRejected = false;
  return {
    isCompassRejected: () => isRejected,
    addReading(reading) {
      if (!isDeviating(reading)) {
        deviationStartT = null;
        return;
      }
      deviationStartT ??= reading.t;
      if (reading.t - deviationStartT >= MAX_DEVIATION_DURATION_MS) isRejected = true;
    },
  };
}
