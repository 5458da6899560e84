import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { concatenateBytes } from '@luffline/core';
import { Gunzip, Gzip, strFromU8 } from 'fflate';

import type { PickedFile } from '@/ports/files';

// An archive is gzipped JSON Lines. The name in its gzip header identifies it and its version.

const CONTENT_NAME = 'luffline-archive-1.jsonl';
const GZIP_NAME_OFFSET = 10;
/** Compressed tracks are a tenth larger than at the default level, and take a third of the time. */
const COMPRESSION_LEVEL = 3;
/** The UI can update only between parts, and deflating a whole line takes several frames. */
const DEFLATE_BYTE_COUNT = 32 * 1024;
const READ_BYTE_COUNT = 128 * 1024;
/** Deflate expands at most 1,032 times, so one push allocates at most 9 MB. */
const INFLATE_BYTE_COUNT = 8 * 1024;
/** About twice the longest possible chunk or polar. */
const MAX_LINE_LENGTH = 8_000_000;

export async function isArchiveFile(file: PickedFile): Promise<boolean> {
  if (file.byteCount <= GZIP_NAME_OFFSET) return false;
  const nameBytes = await file.readRange(GZIP_NAME_OFFSET, CONTENT_NAME.length);
  return strFromU8(nameBytes, true) === CONTENT_NAME;
}

/** Yields the bytes of an archive with one line for each of `values`. */
export function* compressLines(values: Iterable<unknown>): Generator<Uint8Array> {
  const encoder = new TextEncoder();
  const parts: Uint8Array[] = [];
  const gzip = new Gzip({ level: COMPRESSION_LEVEL, filename: CONTENT_NAME }, (part) => {
    parts.push(part);
  });
  for (const value of values) {
    const bytes = encoder.encode(`${JSON.stringify(value)}\n`);
    for (let offset = 0; offset < bytes.length; offset += DEFLATE_BYTE_COUNT) {
      gzip.push(bytes.subarray(offset, offset + DEFLATE_BYTE_COUNT));
      // The part can be empty, and the caller still lets the UI update after it.
      yield concatenateBytes(parts.splice(0));
    }
  }
  gzip.push(new Uint8Array(), true);
  yield* parts;
}

export interface LineReader {
  /** Resolves to null at the end of the file, or where the rest of it cannot be decompressed. */
  readLine(): Promise<string | null>;
  getReadFraction(): number;
}

export function createLineReader(file: PickedFile): LineReader {
  const decoder = new TextDecoder();
  let offset = 0;
  let compressedBytes: Uint8Array = new Uint8Array();
  let text = '';
  const gunzip = new Gunzip((bytes) => {
    text += decoder.decode(bytes, { stream: true });
  });

  /** Appends to `text`, and returns false when there is nothing more to append. */
  async function decompressMore(): Promise<boolean> {
    if (offset >= file.byteCount || text.length > MAX_LINE_LENGTH) return false;
    if (compressedBytes.length === 0)
      compressedBytes = await file.readRange(offset, READ_BYTE_COUNT);
    try {
      gunzip.push(compressedBytes.subarray(0, INFLATE_BYTE_COUNT));
    } catch {
      // The data is corrupt. The caller reports that, because the archive's last line is missing.
      return false;
    }
    compressedBytes = compressedBytes.subarray(INFLATE_BYTE_COUNT);
    offset = Math.min(offset + INFLATE_BYTE_COUNT, file.byteCount);
    return true;
  }

  return {
    getReadFraction: () => offset / file.byteCount,

    async readLine() {
      while (!text.includes('\n')) if (!(await decompressMore())) return null;
      const line = text.slice(0, text.indexOf('\n'));
      text = text.slice(line.length + 1);
      return line;
    },
  };
}
