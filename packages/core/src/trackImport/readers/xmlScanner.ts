import { decodeXML } from 'entities';

import { createImportError } from '../errors';
import type { FileContent, Reader } from '../fileContent';

/** Every name is in lower case, without its namespace prefix. */
interface XmlListener {
  /** `tag` is the text between the angle brackets. */
  onOpen(name: string, tag: string): void;
  /** `text` is what follows the element's last child, which for a leaf is its content. */
  onClose(name: string, text: string, parentName: string | undefined): void;
}

const MAX_DEPTH = 100;
/** Longer text, such as a KML line without times, is discarded. */
const MAX_TEXT_LENGTH = 2_000_000;
const MAX_CACHED_NAME_COUNT = 1000;
const COMMENT_START = '<!--';
const CDATA_START = '<![CDATA[';
const TAG_WITH_ATTRIBUTES = /<[^<>"']*(?:(?:"[^<"]*"|'[^<']*')[^<>"']*){1,100}>/y;

function findIndexAfter(xml: string, terminator: string, startIndex: number): number {
  const index = xml.indexOf(terminator, startIndex);
  return index < 0 ? -1 : index + terminator.length;
}

/** Returns the index after the markup that begins at `startIndex`, or -1 if it is incomplete. */
function findMarkupEndIndex(xml: string, startIndex: number): number {
  const firstCharacter = xml[startIndex + 1];
  if (firstCharacter === '!') {
    if (xml.startsWith(COMMENT_START, startIndex)) return findIndexAfter(xml, '-->', startIndex);
    if (xml.startsWith(CDATA_START, startIndex)) return findIndexAfter(xml, ']]>', startIndex);
  }
  const bracketIndex = xml.indexOf('>', startIndex);
  if (bracketIndex < 0) return -1;
  if (firstCharacter === '/' || xml[bracketIndex + 1] === '<') return bracketIndex + 1;
  if (!xml.slice(startIndex, bracketIndex).includes('=')) return bracketIndex + 1;

  // An attribute's value may hold `>` but not `<`, which therefore shows an unbalanced quote.
  TAG_WITH_ATTRIBUTES.lastIndex = startIndex;
  if (TAG_WITH_ATTRIBUTES.test(xml)) return TAG_WITH_ATTRIBUTES.lastIndex;
  return xml.includes('<', bracketIndex) ? bracketIndex + 1 : -1;
}

/**
 * Reports the elements of GPX, TCX or KML as they arrive, and records damage in `content`. It does
 * not validate, because a damaged log is still worth reading. Without a JIT, a conforming SAX
 * parser takes several times as long.
 */
export function createXmlScanner(content: FileContent, listener: XmlListener): Reader<string> {
  const { onOpen, onClose } = listener;
  const openNames: string[] = [];
  const localNames = new Map<string, string>();
  let pendingXml = '';
  /** The decoded text since the last tag. */
  let text = '';

  function getLocalName(tag: string): string {
    const spaceIndex = tag.indexOf(' ');
    const tagStart = spaceIndex < 0 ? tag : tag.slice(0, spaceIndex);
    let name = localNames.get(tagStart);
    if (name === undefined) {
      name = /^\/?(?:[^\s:]*:)?([^\s/]*)/.exec(tagStart)![1].toLowerCase();
      if (localNames.size < MAX_CACHED_NAME_COUNT) localNames.set(tagStart, name);
    }
    return name;
  }

  function closeElement(name: string): void {
    if (openNames[openNames.length - 1] !== name) {
      content.damage = 'corrupt';
      if (!openNames.includes(name)) return;
      openNames.length = openNames.lastIndexOf(name) + 1;
    }
    openNames.pop();
    onClose(name, text, openNames[openNames.length - 1]);
  }

  function readTag(tag: string): void {
    const firstCharacter = tag[0];
    if (firstCharacter === '/') {
      closeElement(getLocalName(tag));
    } else if (firstCharacter !== '?') {
      const name = getLocalName(tag);
      if (openNames.push(name) > MAX_DEPTH) {
        throw createImportError('damaged', `XML elements must nest at most ${MAX_DEPTH} deep`);
      }
      onOpen(name, tag);
      text = '';
      if (tag[tag.length - 1] === '/') closeElement(name);
    }
    text = '';
  }

  return {
    write(chunk) {
      // Unlike `+`, `join` gives a flat string, which is faster to scan.
      const xml = [pendingXml, chunk].join('');
      const hasEntities = xml.includes('&');
      let index = 0;
      for (;;) {
        const startIndex = xml[index] === '<' ? index : xml.indexOf('<', index);
        const endIndex = startIndex < 0 ? -1 : findMarkupEndIndex(xml, startIndex);
        if (endIndex < 0) break;
        if (startIndex > index) {
          const encodedText = xml.slice(index, startIndex);
          text += hasEntities ? decodeXML(encodedText) : encodedText;
        }
        if (xml[startIndex + 1] !== '!') readTag(xml.slice(startIndex + 1, endIndex - 1));
        else if (xml.startsWith(CDATA_START, startIndex)) {
          text += xml.slice(startIndex + CDATA_START.length, endIndex - ']]>'.length);
        }
        index = endIndex;
      }
      pendingXml = xml.slice(index);
      if (pendingXml.length + text.length > MAX_TEXT_LENGTH) {
        // The two ends hold the start of any open markup, and a part of its terminator.
        pendingXml = pendingXml.slice(0, 1000) + pendingXml.slice(1000).slice(-1000);
        text = '';
      }
    },

    end() {
      if (openNames.length === 0) return;
      content.damage ??= pendingXml.includes(COMMENT_START) ? 'corrupt' : 'cutOff';
    },
  };
}
