import { Inflate, strFromU8 } from 'fflate';

import { concatenateBytes, hasSignature } from '../math';
import { createImportError } from './errors';

export const ZIP_ENTRY_SIGNATURE = 'PK\x03\x04';
const DESCRIPTOR_SIGNATURE = 'PK\x07\x08';
/** A data descriptor starts with its signature, a CRC and the compressed size. */
const DESCRIPTOR_BYTE_COUNT = 12;
const HEADER_BYTE_COUNT = 30;
const HEADER_OFFSETS = { flags: 6, method: 8, size: 18, nameLength: 26, extraLength: 28 };
const FLAGS = { encrypted: 0x01, hasDescriptor: 0x08 };
const METHODS = { stored: 0, deflate: 8 };
const ZIP64_SIZE = 0xffffffff;
const ZIP64_FIELD_ID = 1;

/** The interface of fflate's streams. `push` throws if the bytes are corrupt or end early. */
export interface Decompressor {
  push(bytes: Uint8Array, isFinal: boolean): void;
}

interface Entry {
  decompressor: Decompressor;
  /** Compressed. Null if a data descriptor follows the entry. */
  byteCount: number | null;
  readByteCount: number;
}

/**
 * Splits a zip into its entries, and passes each one's content to the function that `openEntry`
 * returns. macOS writes an entry's size after its data. fflate's `Unzip` ends such an entry at any
 * zip signature, and so fails on one that holds a KMZ or a spreadsheet.
 */
export function createZipDecompressor(
  openEntry: (path: string) => (bytes: Uint8Array) => void,
): Decompressor {
  let bytes = new Uint8Array();
  let entry: Entry | null = null;

  const readUint16 = (offset: number): number => bytes[offset] + bytes[offset + 1] * 2 ** 8;
  const readUint32 = (offset: number): number =>
    readUint16(offset) + readUint16(offset + 2) * 2 ** 16;

  function findSignature(signature: string, startOffset = 0): number {
    let offset = startOffset - 1;
    do offset = bytes.indexOf(signature.charCodeAt(0), offset + 1);
    while (offset >= 0 && !hasSignature(bytes, signature, offset));
    return offset;
  }

  /** An extra field is an id and a length. ZIP64's then has the original and compressed sizes. */
  function readSize(extraOffset: number, dataOffset: number): number {
    const size = readUint32(HEADER_OFFSETS.size);
    for (
      let offset = extraOffset;
      offset + 16 <= dataOffset;
      offset += 4 + readUint16(offset + 2)
    ) {
      if (size === ZIP64_SIZE && readUint16(offset) === ZIP64_FIELD_ID)
        return readUint32(offset + 12);
    }
    return size;
  }

  /** The entry's own descriptor is the one that states the number of bytes before it. */
  function findEndOffset({ byteCount, readByteCount }: Entry): number {
    if (byteCount !== null) return byteCount - readByteCount;
    let offset = findSignature(DESCRIPTOR_SIGNATURE);
    while (offset >= 0 && readUint32(offset + 8) !== readByteCount + offset) {
      offset = findSignature(DESCRIPTOR_SIGNATURE, offset + 1);
    }
    return offset < 0 ? Infinity : offset;
  }

  // Each of the next two functions returns false if it needs more bytes.

  function readHeader(): boolean {
    const headerOffset = findSignature(ZIP_ENTRY_SIGNATURE);
    bytes = bytes.subarray(headerOffset < 0 ? 1 - ZIP_ENTRY_SIGNATURE.length : headerOffset);
    if (bytes.length < HEADER_BYTE_COUNT) return false;
    const extraOffset = HEADER_BYTE_COUNT + readUint16(HEADER_OFFSETS.nameLength);
    const dataOffset = extraOffset + readUint16(HEADER_OFFSETS.extraLength);
    if (bytes.length < dataOffset) return false;

    const flags = readUint16(HEADER_OFFSETS.flags);
    const method = readUint16(HEADER_OFFSETS.method);
    if (flags & FLAGS.encrypted || !Object.values(METHODS).includes(method)) {
      throw createImportError('unsupportedZip', 'A zip must use deflate, and have no password');
    }
    const onData = openEntry(strFromU8(bytes.subarray(HEADER_BYTE_COUNT, extraOffset)));
    entry = {
      decompressor: method === METHODS.deflate ? new Inflate(onData) : { push: onData },
      byteCount: flags & FLAGS.hasDescriptor ? null : readSize(extraOffset, dataOffset),
      readByteCount: 0,
    };
    bytes = bytes.subarray(dataOffset);
    return true;
  }

  function readData(openedEntry: Entry): boolean {
    const endOffset = findEndOffset(openedEntry);
    const isComplete = endOffset <= bytes.length;
    // The last bytes may be the start of a descriptor.
    const data = bytes.subarray(0, isComplete ? endOffset : -DESCRIPTOR_BYTE_COUNT);
    openedEntry.decompressor.push(data, isComplete);
    openedEntry.readByteCount += data.length;
    bytes = bytes.subarray(data.length);
    if (isComplete) entry = null;
    return isComplete;
  }

  return {
    push(chunk, isFinal) {
      bytes = concatenateBytes([bytes, chunk]);
      while (entry ? readData(entry) : readHeader());
      if (isFinal && (entry || hasSignature(bytes, ZIP_ENTRY_SIGNATURE))) {
        throw new Error('The zip ends within an entry');
      }
    },
  };
}
