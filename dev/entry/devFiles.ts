import { getDocumentAsync } from 'expo-document-picker';

import type { FilesPort, PickedFile } from '@/ports/files';

import type { StandIns } from '../standIns';
import { createMemoryFile, type SharedFile } from '../standIns/files';

async function pickDocuments(options: { multiple: boolean }): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ ...options, base64: false });
  return Promise.all(
    (assets ?? []).map(async ({ name, uri }) =>
      createMemoryFile(name, new Uint8Array(await (await fetch(uri)).arrayBuffer())),
    ),
  );
}

/** The files port without react-native-fs, which Expo Go and browsers lack. */
export function createDevFiles(
  { clock, files }: StandIns,
  exportFile: (file: SharedFile) => Promise<void>,
): FilesPort {
  return {
    pickFile: async () => (await pickDocuments({ multiple: false })).at(0) ?? null,
    pickFiles: () => pickDocuments({ multiple: true }),
    subscribeToReceivedFiles: files.subscribeToReceivedFiles,

    async shareFile(file, signal) {
      const parts = [];
      for (const part of file.parts) {
        parts.push(part);
        await clock.yieldToUi();
        if (signal?.aborted) return;
      }
      await exportFile({ ...file, parts });
    },
  };
}
