import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { parse, type TNode } from 'txml/txml';

import { CodedError } from '../errors/CodedError';
import { keepOnePointPerSecond } from '../track/cleanTrack';
import { splitSegments } from '../track/timeSeries';
import type { TrackPoint } from '../track/types';
import { readTrackPoint } from './readTrackPoint';
import { findElements, getText } from './xml';

const MAX_GPX_MEGABYTES = 64;
/** 48 hours at 1 Hz in Garmin Connect's verbose layout, 335 bytes a point, is 58 MB. */
export const MAX_GPX_BYTE_COUNT = MAX_GPX_MEGABYTES * 1_000_000;

const GPX_START_TAG = /<(?:[\w.-]+:)?gpx[\s>/]/i;
const GPX_END_TAG = /<\/(?:[\w.-]+:)?gpx\s*>|<gpx[^<>]*\/>/i;
/** The number of characters at each end of the file in which the root's tags are expected. */
const ROOT_TAG_SEARCH_LENGTH = 10_000;

export interface ParsedGpx {
  name: string | null;
  /** In ascending order of time, at most one a second, and at least two. */
  trackPoints: TrackPoint[];
  /** Points without a valid position or time, or that repeat another point's time. */
  skippedPointCount: number;
}

function parseRoots(text: string): TNode[] {
  if (text.trim() === '') throw new CodedError('sessions.errors.gpxEmpty', 'The file is empty');
  if (!GPX_START_TAG.test(text.slice(0, ROOT_TAG_SEARCH_LENGTH))) {
    throw new CodedError('sessions.errors.gpxNotGpx', 'The file has no <gpx> root element');
  }
  if (!GPX_END_TAG.test(text.slice(-ROOT_TAG_SEARCH_LENGTH))) {
    throw new CodedError('sessions.errors.gpxMalformed', 'The file is truncated: no </gpx> tag');
  }
  try {
    // By default txml treats <link>, which GPX uses, as an HTML void element.
    return findElements(
      parse(text, { selfClosingTags: [], decodeEntities: text.includes('&') }),
      'gpx',
    );
  } catch (error) {
    const cause = String(error).replaceAll('\n', ', ');
    throw new CodedError('sessions.errors.gpxMalformed', `The XML is malformed (${cause})`);
  }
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

/** Reads every track of a GPX 1.0 or 1.1 file as one session. Throws a `CodedError`. */
export function parseGpx(bytes: Uint8Array): ParsedGpx {
  if (bytes.length > MAX_GPX_BYTE_COUNT) {
    throw new CodedError(
      'sessions.errors.gpxTooLarge',
      `The file must be at most ${MAX_GPX_BYTE_COUNT} bytes, received ${bytes.length}`,
      { maxMegabytes: MAX_GPX_MEGABYTES },
    );
  }
  const roots = parseRoots(legacyHookDecode(bytes));
  const validPoints: TrackPoint[] = [];
  const invalidCounts = { position: 0, time: 0 };
  findChildren(findChildren(roots, 'trk'), 'trkseg').forEach((segment, segmentIndex) => {
    for (const element of findElements(segment.children, 'trkpt')) {
      const result = readTrackPoint(element, segmentIndex);
      if (typeof result === 'string') invalidCounts[result] += 1;
      else validPoints.push(result);
    }
  });

  const trackPoints = keepOnePointPerSecond(validPoints);
  if (trackPoints.length < 2) {
    if (invalidCounts.time > 0)
      throw new CodedError(
        'sessions.errors.gpxNoTimes',
        `${invalidCounts.time} <trkpt> elements have no ISO 8601 <time>`,
      );
    if (invalidCounts.position > 0)
      throw new CodedError(
        'sessions.errors.gpxNoPositions',
        `${invalidCounts.position} <trkpt> elements have no valid lat and lon`,
      );
    throw new CodedError(
      'sessions.errors.gpxNoTrack',
      `A track needs at least 2 <trkpt> elements with different times, received ${trackPoints.length}`,
    );
  }
  splitSegments(trackPoints).forEach((segment, segmentIndex) => {
    for (const point of segment) point.segmentIndex = segmentIndex;
  });
  const repeatedCount = validPoints.length - new Set(validPoints.map(({ t }) => t)).size;
  return {
    name: readName(roots),
    trackPoints,
    skippedPointCount: invalidCounts.position + invalidCounts.time + repeatedCount,
  };
}
