/** The flat directory of photos and thumbnails. It does not contain the database. */
export interface FileStore {
  /**
   * Creates a file and verifies its size. On failure it leaves no partial file, and throws
   * StorageFullError if the disk is full.
   */
  writeFile(fileName: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to null when the file does not exist; any other read failure throws. */
  readFile(fileName: string): Promise<Uint8Array | null>;
  /** Succeeds when the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
  listFileNames(): Promise<string[]>;
  /** A URI for an image component. It is valid for this launch only and is never stored. */
  getFileUri(fileName: string): string;
  getUsedByteCount(): Promise<number>;
  getAvailableByteCount(): Promise<number>;
}
