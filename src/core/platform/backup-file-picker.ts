export interface ChunkReader {
  /** Resolves to the next bytes of the file, and to an empty array at its end. */
  readChunk(maxByteCount: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

/** A file outside the app's storage. Each reader starts at its first byte. */
export interface ExternalFile {
  readonly byteCount: number;
  openReader(): Promise<ChunkReader>;
}

export interface PickedFile extends ExternalFile {
  /** Deletes the picker's temporary copy, if it made one. The user's file is never changed. */
  release(): Promise<void>;
}

export interface FileWriter {
  /** Throws StorageFullError if the destination is full. */
  appendBytes(bytes: Uint8Array): Promise<void>;
  /** Closes the file and opens it for reading. */
  finishWriting(): Promise<ExternalFile>;
  /** Closes the file if it is open, and deletes it. */
  deleteFile(): Promise<void>;
}

export interface PickedDirectory {
  /** Never replaces an existing file. */
  createFile(fileName: string): Promise<FileWriter>;
}

/** The system's pickers. Each method resolves to null when the user cancels. */
export interface BackupFilePicker {
  pickDirectory(): Promise<PickedDirectory | null>;
  pickFile(): Promise<PickedFile | null>;
}
