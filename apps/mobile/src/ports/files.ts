export interface PickedFile {
  name: string;
  /** Check it before `readBytes`, which loads the whole file. */
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface FilesPort {
  /** Resolves to null when the sailor cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Opens the system share sheet. `file.name` must be a valid file name. */
  shareFile(file: TextFile): Promise<void>;
}
