import { clampValue, normalizeSignedDeg, RADIANS_PER_DEG, type Position } from '@luffline/core';

import type { Point } from './types';

/** Web Mercator, as Google's tiles use it, in units that equal metres at the origin's latitude. */
export interface MercatorProjection {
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

/** Longitudes are measured from `origin`, so the result is continuous across the antimeridian. */
export function createMercatorProjection(origin: Position): MercatorProjection {
  const originY = calculateIsometricLatitude(origin.lat);
  const radius = EARTH_RADIUS_M / Math.cosh(originY);
  return {
    project: ({ lat, lon }) => ({
      x: radius * normalizeSignedDeg(lon - origin.lon) * RADIANS_PER_DEG,
      y: radius * (originY - calculateIsometricLatitude(lat)),
    }),
    unproject: ({ x, y }) => ({
      lat: Math.atan(Math.sinh(originY - y / radius)) / RADIANS_PER_DEG,
      lon: normalizeSignedDeg(origin.lon + x / radius / RADIANS_PER_DEG),
    }),
    getUnitsPerMetre: (lat) => Math.cosh(calculateIsometricLatitude(lat)) / Math.cosh(originY),
    getZoomLevel: (scale) => Math.log2((2 * Math.PI * radius * scale) / TILE_SIZE),
  };
}
