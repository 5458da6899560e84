import type { FilesPort, PickedFile, TextFile } from '@/ports/files';

export interface FakeFiles extends FilesPort {
  sharedFiles: TextFile[];
  /** Sets what the next `pickFile` returns. Without it, the picker is cancelled. */
  queueFile(name: string, text: string, byteCount?: number): void;
}

export function createFakeFiles(): FakeFiles {
  const queuedFiles: PickedFile[] = [];
  const sharedFiles: TextFile[] = [];
  return {
    sharedFiles,
    queueFile(name, text, byteCount) {
      const bytes = new TextEncoder().encode(text);
      queuedFiles.push({
        name,
        byteCount: byteCount ?? bytes.length,
        readBytes: async () => bytes,
      });
    },
    pickFile: async () => queuedFiles.shift() ?? null,
    shareFile: async (file) => void sharedFiles.push(file),
  };
}
