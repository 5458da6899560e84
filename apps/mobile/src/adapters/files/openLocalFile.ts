import { read, stat } from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';

import type { PickedFile } from '@/ports/files';

/** Bounds the base64 text in memory, and the time for which decoding it blocks the UI. */
const READ_BYTE_COUNT = 1024 * 1024;

/** `path` must be inside the app's own directories. */
export async function openLocalFile(name: string, path: string): Promise<PickedFile> {
  const { size } = await stat(path);

  async function readRange(offset: number, byteCount: number): Promise<Uint8Array> {
    return fromBase64(await read(path, Math.min(byteCount, size - offset), offset, 'base64'));
  }

  return {
    name,
    byteCount: size,
    readRange,
    async readBytes() {
      const bytes = new Uint8Array(size);
      for (let offset = 0; offset < size; offset += READ_BYTE_COUNT) {
        bytes.set(await readRange(offset, READ_BYTE_COUNT), offset);
      }
      return bytes;
    },
  };
}
