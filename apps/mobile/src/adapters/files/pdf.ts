import { unlink } from '@dr.pogodin/react-native-fs';
import { printToFileAsync } from 'expo-print';

import type { FilesPort, PdfPort } from '@/ports/files';

import { openLocalFile } from './openLocalFile';

const A4_SIZE_PT = { width: 595, height: 842 };

export function createPdfAdapter(files: FilesPort): PdfPort {
  return {
    async sharePdf({ name, html }) {
      // Without textZoom, Android applies the phone's text size, and the page overflows.
      const { uri } = await printToFileAsync({ html, ...A4_SIZE_PT, textZoom: 100 });
      // The printed file has a random name, so its bytes are shared under `name`.
      const path = decodeURIComponent(uri);
      const bytes = await (await openLocalFile(name, path)).readBytes();
      await unlink(path);
      await files.shareFile({ name, mimeType: 'application/pdf', parts: [bytes] });
    },
  };
}
