import type { TrackPoint } from '@luffline/core';

/**
 * Identifies a track by the second and position of its ends. Positions are rounded as storage
 * rounds them, so a parsed file and its stored copy have the same fingerprint.
 */
export function createTrackFingerprint(trackPoints: TrackPoint[]): string {
  return [...trackPoints.slice(0, 1), ...trackPoints.slice(-1)]
    .flatMap(({ t, lat, lon }) => [Math.floor(t / 1000), lat * 1e6, lon * 1e6].map(Math.round))
    .join();
}
