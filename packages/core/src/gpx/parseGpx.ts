import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import type { TNode } from 'txml/txml';

import { CodedError } from '../errors/CodedError';
import { keepOnePointPerSecond } from '../track/cleanTrack';
import type { TrackPoint } from '../track/types';
import { discardInconsistentVelocities } from './discardInconsistentVelocities';
import { parseGpxDocument } from './parseGpxDocument';
import { readTrackPoint } from './readTrackPoint';
import { renumberSegments } from './renumberSegments';
import { GPX_CREATOR } from './serializeGpx';
import { findElements, getText } from './xml';

const MAX_GPX_MEGABYTES = 64;
/** 48 hours at 1 Hz in Garmin Connect's verbose layout, 335 bytes a point, is 58 MB. */
export const MAX_GPX_BYTE_COUNT = MAX_GPX_MEGABYTES * 1_000_000;

export interface ParsedGpx {
  name: string | null;
  /** In ascending order of time, at most one a second, and at least two. */
  trackPoints: TrackPoint[];
  /** Points without a valid position or time, or that repeat another point's time. */
  skippedPointCount: number;
}

interface FilePoints {
  /** In ascending order of time. */
  validPoints: TrackPoint[];
  invalidCounts: { position: number; time: number };
}

function findChildren(parents: TNode[], localName: string): TNode[] {
  return parents.flatMap(({ children }) => findElements(children, localName));
}

function readName(roots: TNode[]): string | null {
  const parents = [...findChildren(roots, 'trk'), ...findChildren(roots, 'metadata'), ...roots];
  return (
    findChildren(parents, 'name')
      .map((name) => getText(name).trim())
      .find(Boolean) ?? null
  );
}

function readPoints(roots: TNode[]): FilePoints {
  const validPoints: TrackPoint[] = [];
  const invalidCounts = { position: 0, time: 0 };
  findChildren(findChildren(roots, 'trk'), 'trkseg').forEach((segment, segmentIndex) => {
    for (const element of findElements(segment.children, 'trkpt')) {
      const result = readTrackPoint(element, segmentIndex);
      if (typeof result === 'string') invalidCounts[result] += 1;
      else validPoints.push(result);
    }
  });
  return { validPoints: validPoints.sort((first, second) => first.t - second.t), invalidCounts };
}

function createTooFewPointsError({ position, time }: FilePoints['invalidCounts']): CodedError {
  if (time > 0) {
    return new CodedError(
      'sessions.errors.gpxNoTimes',
      `${time} <trkpt> elements have no ISO 8601 <time>`,
    );
  }
  if (position > 0) {
    return new CodedError(
      'sessions.errors.gpxNoPositions',
      `${position} <trkpt> elements have no valid lat and lon`,
    );
  }
  return new CodedError(
    'sessions.errors.gpxNoTrack',
    'The file must have at least 2 <trkpt> elements with different times',
  );
}

/** Reads every track of a GPX 1.0 or 1.1 file as one session. Throws a `CodedError`. */
export function parseGpx(bytes: Uint8Array): ParsedGpx {
  if (bytes.length > MAX_GPX_BYTE_COUNT) {
    throw new CodedError(
      'sessions.errors.gpxTooLarge',
      `The file must be at most ${MAX_GPX_BYTE_COUNT} bytes, received ${bytes.length}`,
      { maxMegabytes: MAX_GPX_MEGABYTES },
    );
  }
  const roots = parseGpxDocument(legacyHookDecode(bytes));
  const { validPoints, invalidCounts } = readPoints(roots);
  const trackPoints = keepOnePointPerSecond(validPoints);
  if (trackPoints.length < 2) throw createTooFewPointsError(invalidCounts);

  renumberSegments(trackPoints, roots[0].attributes.creator !== GPX_CREATOR);
  discardInconsistentVelocities(trackPoints);
  for (const point of trackPoints) point.headingDeg ??= point.cogDeg;

  const repeatedPoints = validPoints.filter(
    ({ t }, index) => index > 0 && t === validPoints[index - 1].t,
  );
  const skippedPointCount = invalidCounts.position + invalidCounts.time + repeatedPoints.length;
  return { name: readName(roots), trackPoints, skippedPointCount };
}
