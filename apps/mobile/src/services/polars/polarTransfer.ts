import { formatPolarCsv, parsePolar, validatePolarFileSize, type PolarGrid } from '@luffline/core';

import type { Ports } from '@/ports';
import type { PickedFile } from '@/ports/files';
import { createPolarImportStore, type PolarImportStore } from '@/store/polarImportStore';

import { createFileName } from '../createFileName';

export interface PolarTransfer {
  store: PolarImportStore;
  /** Parses `file` into `store`, and saves nothing. */
  previewFile(file: PickedFile): Promise<void>;
  exportPolar(name: string, grid: PolarGrid): Promise<void>;
}

export function createPolarTransfer({
  clock,
  files,
}: Pick<Ports, 'clock' | 'files'>): PolarTransfer {
  const store = createPolarImportStore();
  return {
    store,

    async previewFile(file) {
      validatePolarFileSize(file.byteCount);
      await clock.yieldToUi();
      const parsedPolar = parsePolar(await file.readBytes());
      store.setState({
        polarImport: { ...parsedPolar, name: file.name.replace(/\.[a-z]+$/i, '') },
      });
    },

    exportPolar: (name, grid) =>
      files.shareFile({
        name: createFileName(name, 'csv'),
        mimeType: 'text/csv',
        parts: [formatPolarCsv(grid)],
      }),
  };
}
