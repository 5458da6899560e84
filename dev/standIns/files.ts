import { concatenateBytes } from '@luffline/core';

import type { FilesPort, OutputFile, PdfDocument, PdfPort, PickedFile } from '@/ports/files';

import { createEmitter } from './emitter';

type FileContent = string | Uint8Array;

export interface SharedFile extends Omit<OutputFile, 'parts'> {
  parts: FileContent[];
}

export interface FakeFiles extends FilesPort {
  sharedFiles: SharedFile[];
  /** Adds a file to what the next picker returns. Without any, the picker is cancelled. */
  queueFile(name: string, content: FileContent, byteCount?: number): void;
  /** Delivers a file as another app does. It waits for a subscriber, as a launch URL does. */
  receiveFile(name: string, content: FileContent): void;
}

function encodeContent(content: FileContent): Uint8Array {
  return typeof content === 'string' ? new TextEncoder().encode(content) : content;
}

export function createMemoryFile(name: string, content: FileContent): PickedFile {
  const bytes = encodeContent(content);
  return {
    name,
    byteCount: bytes.length,
    readBytes: async () => bytes,
    readRange: async (offset, byteCount) => bytes.subarray(offset, offset + byteCount),
  };
}

/** Returns the bytes that the device would have written for `file`. */
export function readSharedFile({ parts }: SharedFile): Uint8Array {
  return concatenateBytes(parts.map(encodeContent));
}

export function createFakeFiles(): FakeFiles {
  const queuedFiles: PickedFile[] = [];
  const receivedFiles: PickedFile[] = [];
  const sharedFiles: SharedFile[] = [];
  const receiptEmitter = createEmitter<void>();
  return {
    sharedFiles,
    queueFile(name, content, byteCount) {
      const file = createMemoryFile(name, content);
      queuedFiles.push({ ...file, byteCount: byteCount ?? file.byteCount });
    },
    receiveFile(name, content) {
      receivedFiles.push(createMemoryFile(name, content));
      receiptEmitter.emit();
    },
    pickFile: async () => queuedFiles.shift() ?? null,
    pickFiles: async () => queuedFiles.splice(0),
    subscribeToReceivedFiles(listener) {
      function deliverFiles(): void {
        if (receivedFiles.length > 0) listener(Promise.resolve(receivedFiles.splice(0)));
      }
      deliverFiles();
      return receiptEmitter.subscribe(deliverFiles);
    },
    async shareFile(file, signal) {
      const parts = [...file.parts];
      if (!signal?.aborted) sharedFiles.push({ ...file, parts });
    },
  };
}

export interface FakePdf extends PdfPort {
  sharedDocuments: PdfDocument[];
}

export function createFakePdf(): FakePdf {
  const sharedDocuments: PdfDocument[] = [];
  return {
    sharedDocuments,
    async sharePdf(document) {
      sharedDocuments.push(document);
    },
  };
}
