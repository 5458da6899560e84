import { concatenateBytes } from '@luffline/core';
import { Gzip, strToU8 } from 'fflate';

import type { Clock } from '@/ports/clock';

/** Without a JIT, the default level takes three times as long to save a tenth of the bytes. */
const COMPRESSION_LEVEL = 1;
/** About one frame of work. */
const SLICE_BYTE_COUNT = 16 * 1024;

/** Returns `value` as gzipped JSON, and yields to the UI between slices. */
export async function compressJson(
  value: unknown,
  clock: Pick<Clock, 'yieldToUi'>,
): Promise<ArrayBuffer> {
  const input = strToU8(JSON.stringify(value));
  const parts: Uint8Array[] = [];
  const gzip = new Gzip({ level: COMPRESSION_LEVEL }, (part) => parts.push(part));
  for (let start = 0; start < input.length; start += SLICE_BYTE_COUNT) {
    const end = start + SLICE_BYTE_COUNT;
    await clock.yieldToUi();
    gzip.push(input.subarray(start, end), end >= input.length);
  }
  return concatenateBytes(parts).buffer;
}
