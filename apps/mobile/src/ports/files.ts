import type { Unsubscribe } from './subscription';

export interface PickedFile {
  /** Empty when the app that sent the file does not name it. */
  name: string;
  /** Check it before `readBytes`, which loads the whole file. */
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
  /** Reads up to `byteCount` bytes. `offset` must be inside the file. */
  readRange(offset: number, byteCount: number): Promise<Uint8Array>;
}

export interface OutputFile {
  /** Must be a valid file name. */
  name: string;
  mimeType: string;
  /** Written one at a time, with the UI running in between. Text is encoded as UTF-8. */
  parts: Iterable<string | Uint8Array>;
}

export interface FilesPort {
  /** Resolves to null when the sailor cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Resolves to an empty array when the sailor cancels. */
  pickFiles(): Promise<PickedFile[]>;
  /**
   * Reports the files that another app opens in this one, including those that opened the current
   * window. Subscribe once for each window.
   */
  subscribeToReceivedFiles(listener: (files: Promise<PickedFile[]>) => void): Unsubscribe;
  /** Writes `file` and opens the system share sheet, unless `signal` aborts first. */
  shareFile(file: OutputFile, signal?: AbortSignal): Promise<void>;
}

/** expo-sharing opens this link for files that arrive through Android's share sheet. */
export const SHARE_SHEET_URL = 'luffline://expo-sharing';

/** Whether the system opened `url` to deliver files, as opposed to a deep link. */
export function isReceivedFileUrl(url: string): boolean {
  return /^(file|content):/.test(url) || url.startsWith(SHARE_SHEET_URL);
}

export interface PdfDocument {
  /** Must be a valid file name. */
  name: string;
  /** A complete page that loads nothing from the network. */
  html: string;
}

export interface PdfPort {
  /** Prints `document` on A4 and opens the system share sheet. */
  sharePdf(document: PdfDocument): Promise<void>;
}
