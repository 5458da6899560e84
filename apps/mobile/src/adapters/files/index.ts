import { appendFile, CachesDirectoryPath, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { toBase64 } from '@exodus/bytes/base64.js';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import type { FilesPort, OutputFile, PickedFile } from '@/ports/files';

import { openLocalFile } from './openLocalFile';
import { subscribeToReceivedFiles } from './subscribeToReceivedFiles';

async function pickDocuments(options: { multiple: boolean }): Promise<PickedFile[]> {
  // No type filter: neither system has a dependable type for track and polar files.
  const { assets } = await getDocumentAsync({ ...options, copyToCacheDirectory: true });
  // react-native-fs strips the scheme but does not percent-decode.
  return Promise.all(
    (assets ?? []).map(({ name, uri }) => openLocalFile(name, decodeURIComponent(uri))),
  );
}

async function writeParts(
  path: string,
  parts: OutputFile['parts'],
  signal?: AbortSignal,
): Promise<void> {
  const encoder = new TextEncoder();
  for (const part of parts) {
    const bytes = typeof part === 'string' ? encoder.encode(part) : part;
    await appendFile(path, toBase64(bytes), 'base64');
    if (signal?.aborted) return;
  }
}

export function createFilesAdapter(): FilesPort {
  return {
    pickFile: async () => (await pickDocuments({ multiple: false })).at(0) ?? null,
    pickFiles: () => pickDocuments({ multiple: true }),
    subscribeToReceivedFiles,

    async shareFile({ name, mimeType, parts }, signal) {
      const path = `${CachesDirectoryPath}/${name}`;
      await writeFile(path, '');
      try {
        await writeParts(path, parts, signal);
      } catch (error) {
        // A partial file may be what has filled the disk.
        await unlink(path);
        throw error;
      }
      if (signal?.aborted) await unlink(path);
      else await shareAsync(encodeURI(`file://${path}`), { mimeType, dialogTitle: name });
    },
  };
}
