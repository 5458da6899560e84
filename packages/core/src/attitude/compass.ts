import { magvar } from 'magvar';

import { calculateSeparationDeg } from '../geometry';
import { DAY_MS } from '../math';
import type { TrackPoint } from '../track/types';

const MAX_DEVIATION_DEG = 20;
const MAX_DEVIATION_DURATION_MS = 60_000;
/** A compass that is usually this far from the course is stuck or disconnected. */
const MIN_FAULTY_DEVIATION_DEG = 30;
/** Below this, leeway and current explain a large difference between heading and course. */
const MIN_COMPARISON_SPEED_KN = 3;
/** Within this, the declination changes by about 0.1°. */
const DECLINATION_CACHE_RADIUS_DEG = 0.25;

export type HeadingReading = Pick<TrackPoint, 't' | 'sogKn' | 'cogDeg'> & { headingDeg: number };

/** Rejects, permanently, a compass that disagrees with the course for a minute at speed. */
interface CompassMonitor {
  addReading(reading: HeadingReading): void;
  isCompassRejected(): boolean;
  /** The compass is rejected, and has been far from the course at most of its readings at speed. */
  isCompassFaulty(): boolean;
}

/** Returns the angle to add to a magnetic bearing to make it true. East is positive. */
export function calculateDeclinationDeg(point: Pick<TrackPoint, 't' | 'lat' | 'lon'>): number {
  return magvar(point.lat, point.lon, 0, new Date(point.t));
}

/** Like `calculateDeclinationDeg`, but evaluates the model again only after the boat has moved. */
export function createDeclinationLookup(): typeof calculateDeclinationDeg {
  let cacheEntry = { t: 0, lat: Infinity, lon: Infinity, declinationDeg: 0 };
  return (point) => {
    const { t, lat, lon } = point;
    const distanceDeg = Math.abs(lat - cacheEntry.lat) + Math.abs(lon - cacheEntry.lon);
    if (distanceDeg > DECLINATION_CACHE_RADIUS_DEG || Math.abs(t - cacheEntry.t) > DAY_MS) {
      cacheEntry = { t, lat, lon, declinationDeg: calculateDeclinationDeg(point) };
    }
    return cacheEntry.declinationDeg;
  };
}

export function isDeviating(
  { sogKn, cogDeg, headingDeg }: HeadingReading,
  maxDeviationDeg = MAX_DEVIATION_DEG,
): boolean {
  if (sogKn === null || cogDeg === null || sogKn < MIN_COMPARISON_SPEED_KN) return false;
  return calculateSeparationDeg(headingDeg, cogDeg) > maxDeviationDeg;
}

export function createCompassMonitor(): CompassMonitor {
  let deviationStartT: number | null = null;
  let isRejected = false;
  let faultyMajorityCount = 0;
  return {
    isCompassRejected: () => isRejected,
    isCompassFaulty: () => isRejected && faultyMajorityCount > 0,
    addReading(reading) {
      if ((reading.sogKn ?? 0) >= MIN_COMPARISON_SPEED_KN)
        faultyMajorityCount += isDeviating(reading, MIN_FAULTY_DEVIATION_DEG) ? 1 : -1;
      if (!isDeviating(reading)) {
        deviationStartT = null;
        return;
      }
      deviationStartT ??= reading.t;
      if (reading.t - deviationStartT >= MAX_DEVIATION_DURATION_MS) isRejected = true;
    },
  };
}
