import { parse, type TNode } from 'txml/txml';

import { CodedError } from '../errors/CodedError';
import { findElements } from './xml';

const ROOT_START_TAG = /<(?:[\w.-]+:)?gpx[\s>/]/i;
const ROOT_END_TAG = /<\/(?:[\w.-]+:)?gpx\s*>|<gpx[^<>]*\/>/i;
/** The number of characters at each end of the file in which the root's tags are expected. */
const ROOT_TAG_SEARCH_LENGTH = 10_000;
/** txml never returns if one of these HTML elements has no end tag. */
const RAW_TEXT_TAG_NAMES = ['script', 'style'];

function createMalformedError(cause: string): CodedError {
  return new CodedError('sessions.errors.gpxMalformed', `The XML is malformed: ${cause}`);
}

function hasUnclosedElement(text: string, tagName: string): boolean {
  const startTag = new RegExp(`<${tagName}[\\s>/=]`);
  return startTag.test(text) && startTag.test(text.slice(text.lastIndexOf(`</${tagName}>`) + 1));
}

/** Returns the `gpx` root elements. txml accepts any text, so this checks what it does not. */
export function parseGpxDocument(text: string): TNode[] {
  if (text.trim() === '') throw new CodedError('sessions.errors.gpxEmpty', 'The file is empty');
  if (!ROOT_START_TAG.test(text.slice(0, ROOT_TAG_SEARCH_LENGTH))) {
    throw new CodedError('sessions.errors.gpxNotGpx', 'The file has no <gpx> root element');
  }
  if (!ROOT_END_TAG.test(text.slice(-ROOT_TAG_SEARCH_LENGTH))) {
    throw createMalformedError('the file is truncated before </gpx>');
  }
  const unclosedTagName = RAW_TEXT_TAG_NAMES.find((tagName) => hasUnclosedElement(text, tagName));
  if (unclosedTagName) throw createMalformedError(`<${unclosedTagName}> has no end tag`);
  try {
    // By default txml treats <link>, which GPX uses, as an HTML void element.
    const nodes = parse(text, { selfClosingTags: [], decodeEntities: text.includes('&') });
    return findElements(nodes, 'gpx');
  } catch (error) {
    throw createMalformedError(String(error).replaceAll('\n', ', '));
  }
}
