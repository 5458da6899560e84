import { concatenateBytes, hasSignature } from '../../math';
import type { FileContent, Reader } from '../fileContent';

const BATCH_BYTE_COUNT = 8000;
const HEADER_BYTE_COUNT = 12;
const DATA_SIZE_OFFSET = 4;
const CRC_BYTE_COUNT = 2;
const TIMESTAMP_FIELD_NUMBER = 253;
/** The flags of a record's first byte. */
const COMPRESSED_TIME = 0x80;
const DEFINITION = 0x40;
const DEVELOPER_FIELDS = 0x20;

interface Definition {
  bytes: Uint8Array;
  /** Of each record that uses the definition. */
  recordByteCount: number;
  /** -1 without a timestamp. */
  timestampFieldIndex: number;
}

export function hasFitHeader(bytes: Uint8Array): boolean {
  return bytes[0] >= HEADER_BYTE_COUNT && hasSignature(bytes, '.FIT', 8);
}

/** Returns null if `bytes` ends within the definition. */
function readDefinition(bytes: Uint8Array, startOffset: number): Definition | null {
  let offset = startOffset + 5;
  let recordByteCount = 1;
  let timestampFieldIndex = -1;
  // Each list is a count, and then a number, a size and a type for each field.
  const listCount = bytes[startOffset] & DEVELOPER_FIELDS ? 2 : 1;
  for (let listIndex = 0; listIndex < listCount; listIndex += 1) {
    const fieldCount = bytes[offset];
    offset += 1;
    for (let index = 0; index < fieldCount; index += 1, offset += 3) {
      if (listIndex === 0 && bytes[offset] === TIMESTAMP_FIELD_NUMBER) timestampFieldIndex = index;
      recordByteCount += bytes[offset + 1];
    }
  }
  if (offset > bytes.length) return null;
  return { bytes: bytes.slice(startOffset, offset), recordByteCount, timestampFieldIndex };
}

/**
 * fit-file-parser decodes only a whole file, in one call. This splits a FIT stream between records
 * and passes on each part as a file of its own, so that a long or truncated file can be read too.
 */
export function createFitBatcher(
  content: FileContent,
  onBatch: (file: ArrayBuffer) => void,
): Reader<Uint8Array> {
  /** By local message type. */
  const definitions = new Map<number, Definition>();
  /** The file's header, and the definitions that apply at the start of `bytes`. */
  let batchPrefix: Uint8Array[] = [];
  let bytes = new Uint8Array();
  /** Offsets in `bytes`: after the last whole record, and of the CRC. */
  let offset = 0;
  let dataEndOffset: number | null = null;
  let isStopped = false;

  function discardBytes(byteCount: number): void {
    bytes = bytes.subarray(byteCount);
    if (dataEndOffset !== null) dataEndOffset -= byteCount;
    offset = 0;
  }

  function flushBatch(): void {
    if (offset === 0) return;
    const [header] = batchPrefix;
    const { buffer } = concatenateBytes([...batchPrefix, bytes.subarray(0, offset)]);
    new DataView(buffer).setUint32(DATA_SIZE_OFFSET, buffer.byteLength - header.length, true);
    onBatch(buffer);
    batchPrefix = [header, ...Array.from(definitions.values(), (definition) => definition.bytes)];
    discardBytes(offset);
  }

  // Each of the next three functions returns false if it needs more bytes.

  function readHeader(): boolean {
    if (bytes.length < Math.max(bytes[0] ?? 0, HEADER_BYTE_COUNT)) return false;
    // A device can chain several FIT files, or pad the last one.
    isStopped = !hasFitHeader(bytes);
    if (isStopped) return false;
    const header = bytes.slice(0, bytes[0]);
    definitions.clear();
    batchPrefix = [header];
    discardBytes(header.length);
    // A device writes the size when it closes the file, so one that lost power leaves 0.
    dataEndOffset = new DataView(header.buffer).getUint32(DATA_SIZE_OFFSET, true) || Infinity;
    return true;
  }

  function readCrc(): boolean {
    flushBatch();
    if (bytes.length < CRC_BYTE_COUNT) return false;
    discardBytes(CRC_BYTE_COUNT);
    dataEndOffset = null;
    return true;
  }

  function readRecord(): boolean {
    if (offset >= bytes.length) return false;
    const flags = bytes[offset];
    const isCompressed = (flags & COMPRESSED_TIME) !== 0;
    const localType = isCompressed ? (flags >> 5) & 0x03 : flags & 0x0f;
    if (!isCompressed && flags & DEFINITION) {
      const definition = readDefinition(bytes, offset);
      if (!definition) return false;
      definitions.set(localType, definition);
      offset += definition.bytes.length;
      return true;
    }
    const definition = definitions.get(localType);
    if (!definition) {
      content.damage = 'corrupt';
      isStopped = true;
      return false;
    }
    const omitsTimestamp = isCompressed && definition.timestampFieldIndex === 0;
    const byteCount = definition.recordByteCount - (omitsTimestamp ? 4 : 0);
    if (offset + byteCount > bytes.length) return false;
    // A compressed time is relative to the last full timestamp, so a batch must start with one.
    const canStartBatch = !isCompressed && definition.timestampFieldIndex >= 0;
    if (canStartBatch && offset >= BATCH_BYTE_COUNT) flushBatch();
    offset += byteCount;
    return true;
  }

  function readNextPart(): boolean {
    if (dataEndOffset === null) return readHeader();
    return offset >= dataEndOffset ? readCrc() : readRecord();
  }

  return {
    write(chunk) {
      if (isStopped) return;
      bytes = concatenateBytes([bytes, chunk]);
      while (readNextPart());
    },
    end() {
      if (dataEndOffset !== null && offset < dataEndOffset) content.damage ??= 'cutOff';
      flushBatch();
    },
  };
}
