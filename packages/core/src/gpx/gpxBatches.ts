import { parse, type TNode } from 'txml/txml';

import { CodedError } from '../errors/CodedError';
import { findElements } from './xml';

const ROOT_START_TAG = /<(?:[\w.-]+:)?gpx[\s>/]/i;
const ROOT_END_TAG = /<\/(?:[\w.-]+:)?gpx\s*>|<gpx[^<>]*\/>/i;
/** The number of characters at each end of the file in which the root's tags are expected. */
const ROOT_TAG_SEARCH_LENGTH = 10_000;
/** txml reads these as HTML, and never returns if one has no end tag. A prefix prevents that. */
const HTML_RAW_TEXT_TAG = /<(\/?)(script|style)/g;

/** A few hundred points. The element tree of a whole 48-hour track would exhaust a phone's memory. */
const BATCH_LENGTH = 32_000;
const POINT_END_TAG = '</trkpt>';
const POINT_ANCESTOR_TAGS = '<gpx><trk><trkseg>';

/** A part of the file. Its first `trkseg` continues the last one of the previous batch. */
interface GpxBatch {
  roots: TNode[];
  /** The fraction of the file that ends with this batch. */
  progress: number;
}

function createMalformedError(cause: string): CodedError {
  return new CodedError('sessions.errors.gpxMalformed', `The XML is malformed: ${cause}`);
}

/** txml accepts any text, and closes any elements that are open at its end. */
function assertCompleteGpx(text: string): void {
  if (text.trim() === '') throw new CodedError('sessions.errors.gpxEmpty', 'The file is empty');
  if (!ROOT_START_TAG.test(text.slice(0, ROOT_TAG_SEARCH_LENGTH))) {
    throw new CodedError('sessions.errors.gpxNotGpx', 'The file has no <gpx> root element');
  }
  if (!ROOT_END_TAG.test(text.slice(-ROOT_TAG_SEARCH_LENGTH))) {
    throw createMalformedError('the file is truncated before </gpx>');
  }
}

function parseRoots(xml: string): TNode[] {
  const prefixedXml = xml.replace(HTML_RAW_TEXT_TAG, '<$1gpx:$2');
  try {
    // By default txml treats <link>, which GPX uses, as an HTML void element.
    return findElements(
      parse(prefixedXml, { selfClosingTags: [], decodeEntities: xml.includes('&') }),
      'gpx',
    );
  } catch (error) {
    // The other lines of the message give a position within the batch, not the file.
    throw createMalformedError((error as Error).message.split('\n')[0]);
  }
}

function hasUnclosedComment(xml: string): boolean {
  return /<!--/.test(xml) && !xml.includes('-->', xml.lastIndexOf('<!--'));
}

/** Returns the index after a point's end tag, or the length of `text` if it cannot be split. */
function findBatchEndIndex(text: string, startIndex: number): number {
  const tagIndex = text.indexOf(POINT_END_TAG, startIndex + BATCH_LENGTH);
  const canSplit = tagIndex >= 0 && !hasUnclosedComment(text.slice(startIndex, tagIndex));
  return canSplit ? tagIndex + POINT_END_TAG.length : text.length;
}

/** Splits `text` between track points, and parses each part as a GPX document of its own. */
export function* parseGpxBatches(text: string): Generator<GpxBatch, void> {
  assertCompleteGpx(text);
  let startIndex = 0;
  while (startIndex < text.length) {
    const endIndex = findBatchEndIndex(text, startIndex);
    const prefix = startIndex === 0 ? '' : POINT_ANCESTOR_TAGS;
    // Unlike `+`, `join` gives a flat string, which txml scans faster.
    const xml = [prefix, text.slice(startIndex, endIndex)].join('');
    yield { roots: parseRoots(xml), progress: endIndex / text.length };
    startIndex = endIndex;
  }
}
