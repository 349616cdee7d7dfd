/** A temporary file. Exactly one of `share` and `discard` ends its use. */
export interface ShareableFile {
  /** Throws when the bytes cannot be stored. */
  append(bytes: Uint8Array): void;
  /** Opens the share sheet, and deletes the file once the receiving app has had time to read it. */
  share(): Promise<void>;
  discard(): void;
}

export interface FileSharer {
  createCsvFile(fileName: string): ShareableFile;
  discardAll(): void;
}
