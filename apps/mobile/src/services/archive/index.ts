import { format } from 'date-fns/format';

import type { PickedFile } from '@/ports/files';

import type { ServiceContext } from '../context';
import { compressLines } from './archiveFile';
import { generateArchiveLines } from './archiveLines';
import { importArchive, type ArchiveImportResult, type TransferOptions } from './importArchive';

/** Copies every boat and session to and from one file. It needs no account. */
export interface ArchiveService {
  exportArchive(options: TransferOptions): Promise<void>;
  importArchive(file: PickedFile, options: TransferOptions): Promise<ArchiveImportResult>;
}

export function createArchiveService(
  context: Pick<ServiceContext, 'ports' | 'repositories'>,
): ArchiveService {
  const { clock, files } = context.ports;
  return {
    exportArchive: ({ signal, onProgress }) =>
      files.shareFile(
        {
          name: `Luffline-${format(clock.getTimeMs(), 'yyyy-MM-dd')}.luffline`,
          // More Android apps accept this type than one that they do not know.
          mimeType: 'application/octet-stream',
          parts: compressLines(generateArchiveLines(context.repositories, onProgress)),
        },
        signal,
      ),
    importArchive: (file, options) => importArchive(context, file, options),
  };
}
