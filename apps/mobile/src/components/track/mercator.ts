import { clampValue, normalizeSignedDeg, RADIANS_PER_DEG, type Position } from '@luffline/core';

import type { Point } from './types';

/** Web Mercator, as Google's tiles use it, in units that equal metres at the origin's latitude. */
export interface MercatorProjection {
  /** The true bearing that points to the top of the view. */
  upBearingDeg: number;
  project(position: Position): Point;
  unproject(point: Point): Position;
  /** Returns the projected length of one metre on the ground at latitude `lat`. */
  getUnitsPerMetre(lat: number): number;
  /** Returns the zoom level at which Google's map has `scale` screen points to a unit. */
  getZoomLevel(scale: number): number;
}

const EARTH_RADIUS_M = 6_378_137;
/** The width of the world in screen points at zoom level 0. */
const TILE_SIZE = 256;
/** The projection is infinite at the poles. */
const MAX_LAT = 89.9;

function calculateIsometricLatitude(lat: number): number {
  return Math.asinh(Math.tan(clampValue(lat, -MAX_LAT, MAX_LAT) * RADIANS_PER_DEG));
}

/** A positive `angleDeg` is clockwise on the screen. */
function rotatePoint({ x, y }: Point, angleDeg: number): Point {
  const sine = Math.sin(angleDeg * RADIANS_PER_DEG);
  const cosine = Math.cos(angleDeg * RADIANS_PER_DEG);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** Longitudes are measured from `origin`, so the result is continuous across the antimeridian. */
export function createMercatorProjection(origin: Position, upBearingDeg = 0): MercatorProjection {
  const originY = calculateIsometricLatitude(origin.lat);
  const radius = EARTH_RADIUS_M / Math.cosh(originY);
  return {
    upBearingDeg,
    project({ lat, lon }) {
      const x = radius * normalizeSignedDeg(lon - origin.lon) * RADIANS_PER_DEG;
      const y = radius * (originY - calculateIsometricLatitude(lat));
      return rotatePoint({ x, y }, -upBearingDeg);
    },
    unproject(point) {
      const { x, y } = rotatePoint(point, upBearingDeg);
      return {
        lat: Math.atan(Math.sinh(originY - y / radius)) / RADIANS_PER_DEG,
        lon: normalizeSignedDeg(origin.lon + x / radius / RADIANS_PER_DEG),
      };
    },
    getUnitsPerMetre: (lat) => Math.cosh(calculateIsometricLatitude(lat)) / Math.cosh(originY),
    getZoomLevel: (scale) => Math.log2((2 * Math.PI * radius * scale) / TILE_SIZE),
  };
}
