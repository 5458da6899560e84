import { getDocumentAsync } from 'expo-document-picker';
import { Platform, Share } from 'react-native';

import type { Clock } from '@/ports/clock';
import type { FilesPort, PickedFile } from '@/ports/files';

import { createMemoryFile, type FakeFiles, type SharedFile } from '../standIns/files';

function downloadFile({ name, mimeType, parts }: SharedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(parts as BlobPart[], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

async function shareText({ name, parts }: SharedFile): Promise<void> {
  if (parts.some((part) => typeof part !== 'string')) {
    throw new Error(`${name} is binary, and the dev entry can share only text on a phone`);
  }
  await Share.share({ title: name, message: parts.join('') });
}

async function pickDocuments(options: { multiple: boolean }): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ ...options, base64: false });
  return Promise.all(
    (assets ?? []).map(async ({ name, uri }) =>
      createMemoryFile(name, new Uint8Array(await (await fetch(uri)).arrayBuffer())),
    ),
  );
}

/** The system's file picker without react-native-fs, which Expo Go and browsers lack. */
export function createDevFiles(fakeFiles: FakeFiles, clock: Clock): FilesPort {
  return {
    pickFile: async () => (await pickDocuments({ multiple: false })).at(0) ?? null,
    pickFiles: () => pickDocuments({ multiple: true }),
    subscribeToReceivedFiles: fakeFiles.subscribeToReceivedFiles,

    async shareFile(file, signal) {
      const parts = [];
      for (const part of file.parts) {
        parts.push(part);
        await clock.yieldToUi();
        if (signal?.aborted) return;
      }
      if (Platform.OS === 'web') downloadFile({ ...file, parts });
      else await shareText({ ...file, parts });
    },
  };
}
