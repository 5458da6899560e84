import { CachesDirectoryPath, readFile, stat, writeFile } from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import type { FilesPort } from '@/ports/files';

export function createFilesAdapter(): FilesPort {
  return {
    async pickFile() {
      // No type filter: neither system has a dependable type for .gpx and .pol files.
      const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
      if (!asset) return null;
      // react-native-fs strips the scheme but does not percent-decode.
      const path = decodeURIComponent(asset.uri);
      return {
        name: asset.name,
        byteCount: (await stat(path)).size,
        readBytes: async () => fromBase64(await readFile(path, 'base64')),
      };
    },

    async shareFile({ name, mimeType, text }) {
      const path = `${CachesDirectoryPath}/${name}`;
      await writeFile(path, text, 'utf8');
      await shareAsync(encodeURI(`file://${path}`), { mimeType, dialogTitle: name });
    },
  };
}
