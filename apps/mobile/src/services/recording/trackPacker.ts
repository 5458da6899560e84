import {
  encodeTrack,
  findIndexAtOrAfter,
  MAX_CHUNK_POINT_COUNT,
  type TrackPoint,
} from '@luffline/core';

import { packTrackChunk } from '@/database/repositories/trackRepository';
import type { PackedChunk } from '@/database/schema';

/** A whole track in its stored form. */
export interface PackedTrack {
  chunks: PackedChunk[];
  pointCount: number;
  endT: number;
  hasCompassHeadings: boolean;
}

/**
 * Packs a recording in memory, one chunk at a time. Reading and packing a whole track when the
 * recording stops would block the UI for seconds. The database still receives each point.
 */
export interface TrackPacker {
  /** Ignores a repeated `t`, as the database does, and a point that belongs in a packed chunk. */
  addPoints(points: TrackPoint[]): void;
  getTrack(): PackedTrack;
}

function packPoints(points: TrackPoint[]): PackedChunk[] {
  return encodeTrack(points).map(packTrackChunk);
}

/** Continues from `storedPoints`, which are in time order. */
export function createTrackPacker(storedPoints: TrackPoint[]): TrackPacker {
  const track: PackedTrack = {
    chunks: [],
    pointCount: 0,
    endT: -Infinity,
    hasCompassHeadings: false,
  };
  const unpackedPoints: TrackPoint[] = [];
  let packedEndT = -Infinity;

  function addPoint(point: TrackPoint): void {
    const index = findIndexAtOrAfter(unpackedPoints, point.t);
    if (point.t <= packedEndT || point.t === unpackedPoints.at(index)?.t) return;
    unpackedPoints.splice(index, 0, point);
    track.pointCount += 1;
    track.endT = Math.max(track.endT, point.t);
    track.hasCompassHeadings ||= point.headingDeg !== point.cogDeg;
    if (unpackedPoints.length < MAX_CHUNK_POINT_COUNT) return;
    track.chunks.push(...packPoints(unpackedPoints.splice(0)));
    packedEndT = track.endT;
  }

  storedPoints.forEach(addPoint);

  return {
    addPoints: (points) => points.forEach(addPoint),
    getTrack: () => ({ ...track, chunks: [...track.chunks, ...packPoints(unpackedPoints)] }),
  };
}
