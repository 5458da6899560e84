import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import type { TNode } from 'txml/txml';

import { CodedError } from '../errors/CodedError';
import { keepOnePointPerSecond } from '../track/cleanTrack';
import type { TrackPoint } from '../track/types';
import { discardInconsistentVelocities } from './discardInconsistentVelocities';
import { parseGpxBatches } from './gpxBatches';
import { readTrackPoint } from './readTrackPoint';
import { renumberSegments } from './renumberSegments';
import { GPX_CREATOR } from '../trackExport/serializeGpx';
import { assertFixRate, assertSingleBoat, removePlaceholderPositions } from './trackChecks';
import { findElements, getText } from './xml';

const MAX_GPX_MEGABYTES = 100;
/** 48 hours at 1 Hz in a verbose layout, at 450 bytes a point, is 78 MB. */
export const MAX_GPX_BYTE_COUNT = MAX_GPX_MEGABYTES * 1_000_000;

export interface ParsedGpx {
  name: string | null;
  /** In ascending order of time, at most one a second, and at least two. */
  trackPoints: TrackPoint[];
  /** Points without a valid position or time, or that repeat another point's time. */
  skippedPointCount: number;
}

/** The content accumulated from the batches that have been read. */
interface GpxContent {
  name: string | null;
  validPoints: TrackPoint[];
  invalidCounts: { position: number; time: number };
  segmentIndex: number;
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

function readBatch(roots: TNode[], content: GpxContent): void {
  content.name ??= readName(roots);
  findChildren(findChildren(roots, 'trk'), 'trkseg').forEach((segment, index) => {
    if (index > 0) content.segmentIndex += 1;
    for (const element of findElements(segment.children, 'trkpt')) {
      const result = readTrackPoint(element, content.segmentIndex);
      if (typeof result === 'string') content.invalidCounts[result] += 1;
      else content.validPoints.push(result);
    }
  });
}

function createTooFewPointsError({ position, time }: GpxContent['invalidCounts']): CodedError {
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

function assembleTrack(
  { name, validPoints, invalidCounts, segmentIndex }: GpxContent,
  isOwnExport: boolean,
): ParsedGpx {
  const sortedPoints = removePlaceholderPositions(validPoints).sort(
    (first, second) => first.t - second.t,
  );
  invalidCounts.position += validPoints.length - sortedPoints.length;
  const trackPoints = keepOnePointPerSecond(sortedPoints);
  if (trackPoints.length < 2) throw createTooFewPointsError(invalidCounts);
  assertSingleBoat(sortedPoints, segmentIndex + 1);
  if (!isOwnExport) assertFixRate(trackPoints);

  renumberSegments(trackPoints, { shouldJoinContinuous: !isOwnExport });
  if (!isOwnExport) discardInconsistentVelocities(trackPoints);
  for (const point of trackPoints) point.headingDeg ??= point.cogDeg;

  const repeatedPoints = sortedPoints.filter(
    ({ t }, index) => index > 0 && t === sortedPoints[index - 1].t,
  );
  const skippedPointCount = invalidCounts.position + invalidCounts.time + repeatedPoints.length;
  return { name, trackPoints, skippedPointCount };
}

/** Throws a `CodedError` if a file of `byteCount` bytes is too large to import. */
export function assertGpxByteCount(byteCount: number): void {
  if (byteCount <= MAX_GPX_BYTE_COUNT) return;
  throw new CodedError(
    'sessions.errors.gpxTooLarge',
    `The file must be at most ${MAX_GPX_BYTE_COUNT} bytes, received ${byteCount}`,
    { maxMegabytes: MAX_GPX_MEGABYTES },
  );
}

/** Like `parseGpx`, but yields the fraction done after every few hundred points. */
export function* parseGpxIncrementally(bytes: Uint8Array): Generator<number, ParsedGpx> {
  assertGpxByteCount(bytes.length);
  const invalidCounts = { position: 0, time: 0 };
  const content: GpxContent = { name: null, validPoints: [], invalidCounts, segmentIndex: 0 };
  let isOwnExport = false;
  for (const { roots, progress } of parseGpxBatches(legacyHookDecode(bytes))) {
    isOwnExport ||= roots.some(({ attributes }) => attributes.creator === GPX_CREATOR);
    readBatch(roots, content);
    yield progress;
  }
  return assembleTrack(content, isOwnExport);
}

/** Reads every track of a GPX 1.0 or 1.1 file as one session. Throws a `CodedError`. */
export function parseGpx(bytes: Uint8Array): ParsedGpx {
  const parser = parseGpxIncrementally(bytes);
  let step = parser.next();
  while (!step.done) step = parser.next();
  return step.value;
}
