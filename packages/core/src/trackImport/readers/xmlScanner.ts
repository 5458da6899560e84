import { decodeXML } from 'entities';

import { createImportError } from '../errors';
import type { FileContent, Reader } from '../fileContent';

/** Every name is in lower case, without its namespace prefix. */
interface XmlListener {
  /** `attributes` is the text of the start tag after the name. */
  onOpen(name: string, attributes: string): void;
  /** `text` is what follows the element's last child, which for a leaf is its content. */
  onClose(name: string, text: string, parentName: string): void;
}

/**
 * The elements with one path, such as gpx/trk/name. A track file repeats a few paths thousands of
 * times, and comparing a tag with a known one is much faster than parsing it.
 */
interface ElementType {
  name: string;
  /** The start tag up to the character after the name: `<time>` or `<trkpt `. */
  startTagPrefix: string;
  /** False if `startTagPrefix` is the whole tag. */
  hasAttributes: boolean;
  endTag: string;
  /** The document has depth 0 and no parent. */
  depth: number;
  parent: ElementType | null;
  cachedChildren: ElementType[];
}

const MAX_DEPTH = 100;
/** Longer text, such as a KML line without times, is discarded. */
const MAX_TEXT_LENGTH = 2_000_000;
const MAX_CACHED_CHILD_COUNT = 32;
const MAX_CACHED_TYPE_COUNT = 1000;
const COMMENT_START = '<!--';
const CDATA_START = '<![CDATA[';
const CDATA_END = ']]>';
const TAG_NAME = /^<\/?((?:[^\s:>]*:)?([^\s/>]*))/;
const TAG_WITH_ATTRIBUTES = /<[^<>"']*(?:(?:"[^<"]*"|'[^<']*')[^<>"']*){0,100}>/y;

function findIndexAfter(xml: string, terminator: string, startIndex: number): number {
  const index = xml.indexOf(terminator, startIndex);
  return index < 0 ? -1 : index + terminator.length;
}

/** Returns the index after the markup that begins at `startIndex`, or -1 if it is incomplete. */
function findMarkupEndIndex(xml: string, startIndex: number): number {
  if (xml[startIndex + 1] === '!') {
    if (xml.startsWith(COMMENT_START, startIndex)) return findIndexAfter(xml, '-->', startIndex);
    if (xml.startsWith(CDATA_START, startIndex)) return findIndexAfter(xml, CDATA_END, startIndex);
  }
  const endIndex = findIndexAfter(xml, '>', startIndex);
  if (endIndex < 0 || xml[endIndex] === '<') return endIndex;
  const nextTagIndex = xml.indexOf('<', endIndex);
  if (nextTagIndex >= 0 && xml.indexOf('>', endIndex) > nextTagIndex) return endIndex;

  // An attribute's value may hold `>` but not `<`, which therefore shows an unbalanced quote.
  TAG_WITH_ATTRIBUTES.lastIndex = startIndex;
  if (TAG_WITH_ATTRIBUTES.test(xml)) return TAG_WITH_ATTRIBUTES.lastIndex;
  return nextTagIndex < 0 ? -1 : endIndex;
}

function createElementType(tag: string, parent: ElementType | null): ElementType {
  const [tagStart, qualifiedName, localName] = TAG_NAME.exec(tag)!;
  return {
    name: localName.toLowerCase(),
    startTagPrefix: tag.slice(0, tagStart.length + 1),
    hasAttributes: tag[tagStart.length] !== '>',
    endTag: `</${qualifiedName}>`,
    depth: parent ? parent.depth + 1 : 0,
    parent,
    cachedChildren: [],
  };
}

/**
 * Reports the elements of GPX, TCX or KML as they arrive, and records damage in `content`. It does
 * not validate, because a damaged log is still worth reading. Without a JIT, a conforming SAX
 * parser takes several times as long.
 */
export function createXmlScanner(content: FileContent, listener: XmlListener): Reader<string> {
  const { onOpen, onClose } = listener;
  const documentType = createElementType('<#document>', null);
  let openType = documentType;
  let cachedTypeCount = 0;
  /** The unread part of the file. */
  let xml = '';
  let hasEntities = false;
  /** The decoded text from the last tag to the end of the last comment or CDATA section. */
  let pendingText = '';

  function readText(startIndex: number, endIndex: number): string {
    const encodedText = xml.slice(startIndex, endIndex);
    return pendingText + (hasEntities ? decodeXML(encodedText) : encodedText);
  }

  function closeElement(text: string): void {
    const { name, parent } = openType;
    openType = parent ?? documentType;
    pendingText = '';
    onClose(name, text, openType.name);
  }

  function openElement(type: ElementType, startIndex: number, endIndex: number): void {
    openType = type;
    pendingText = '';
    if (!type.hasAttributes) return onOpen(type.name, '');
    onOpen(type.name, xml.slice(startIndex + type.startTagPrefix.length - 1, endIndex - 1));
    if (xml[endIndex - 2] === '/') closeElement('');
  }

  function createChildType(tag: string): ElementType {
    if (openType.depth >= MAX_DEPTH) {
      throw createImportError('damaged', `XML elements must nest at most ${MAX_DEPTH} deep`);
    }
    const type = createElementType(tag, openType);
    const { cachedChildren } = openType;
    if (cachedChildren.length < MAX_CACHED_CHILD_COUNT && cachedTypeCount < MAX_CACHED_TYPE_COUNT) {
      cachedChildren.push(type);
      cachedTypeCount += 1;
    }
    return type;
  }

  /** Closes the innermost open element with the name of `tag`, if there is one. */
  function readEndTag(tag: string, text: string): void {
    const { name } = createElementType(tag, null);
    if (name !== openType.name) content.damage = 'corrupt';
    let type: ElementType | null = openType;
    while (type && type.name !== name) type = type.parent;
    pendingText = '';
    if (!type) return;
    openType = type;
    closeElement(text);
  }

  /** Parses any markup. The text before it begins at `textIndex`. */
  function parseMarkup(textIndex: number, startIndex: number, endIndex: number): void {
    const markup = xml.slice(startIndex, endIndex);
    const text = readText(textIndex, startIndex);
    if (markup.startsWith(CDATA_START)) {
      pendingText = text + markup.slice(CDATA_START.length, -CDATA_END.length);
    } else if (markup[1] === '!' || markup[1] === '?') pendingText = text;
    else if (markup[1] === '/') readEndTag(markup, text);
    else openElement(createChildType(markup), startIndex, endIndex);
  }

  /** Reads the next markup from `textIndex`. Returns the index after it, or -1 if it is incomplete. */
  function readMarkup(textIndex: number): number {
    const startIndex = xml[textIndex] === '<' ? textIndex : xml.indexOf('<', textIndex);
    if (startIndex < 0) return -1;
    const { endTag, cachedChildren } = openType;
    if (xml[startIndex + 1] === '/' && xml.startsWith(endTag, startIndex)) {
      closeElement(readText(textIndex, startIndex));
      return startIndex + endTag.length;
    }
    for (let index = 0; index < cachedChildren.length; index += 1) {
      const type = cachedChildren[index];
      if (!xml.startsWith(type.startTagPrefix, startIndex)) continue;
      const endIndex = type.hasAttributes
        ? findMarkupEndIndex(xml, startIndex)
        : startIndex + type.startTagPrefix.length;
      if (endIndex >= 0) openElement(type, startIndex, endIndex);
      return endIndex;
    }
    const endIndex = findMarkupEndIndex(xml, startIndex);
    if (endIndex >= 0) parseMarkup(textIndex, startIndex, endIndex);
    return endIndex;
  }

  return {
    write(chunk) {
      // Unlike `+`, `join` gives a flat string, which is faster to scan.
      xml = [xml, chunk].join('');
      hasEntities = xml.includes('&');
      let readLength = 0;
      for (let index = 0; index >= 0; index = readMarkup(index)) readLength = index;
      xml = xml.slice(readLength);
      if (xml.length + pendingText.length > MAX_TEXT_LENGTH) {
        // The two ends hold the start of any open markup, and a part of its terminator.
        xml = xml.slice(0, 1000) + xml.slice(1000).slice(-1000);
        pendingText = '';
      }
    },

    end() {
      if (openType === documentType) return;
      content.damage ??= xml.includes(COMMENT_START) ? 'corrupt' : 'cutOff';
    },
  };
}
