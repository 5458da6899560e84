import { getDocumentAsync } from 'expo-document-picker';
import { Platform, Share } from 'react-native';

import type { FilesPort, TextFile } from '@/ports/files';

function downloadFile({ name, mimeType, text }: TextFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** The system's file picker without react-native-fs, which Expo Go and browsers lack. */
export function createDevFiles(): FilesPort {
  return {
    async pickFile() {
      const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
      if (!asset) return null;
      return {
        name: asset.name,
        byteCount: asset.size ?? 0,
        readBytes: async () => new Uint8Array(await (await fetch(asset.uri)).arrayBuffer()),
      };
    },

    async shareFile(file) {
      if (Platform.OS === 'web') downloadFile(file);
      else await Share.share({ title: file.name, message: file.text });
    },
  };
}
