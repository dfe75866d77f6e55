export interface MaintenanceRepository {
  /** Returns those of `fileNames` that no row references and that are not retained. */
  filterUnreferencedFileNames(fileNames: readonly string[]): Promise<string[]>;
  /** Rebuilds the database file if a transaction left plaintext or old ciphertext in its pages. */
  vacuumIfNeeded(): Promise<void>;
  getDatabaseByteCount(): Promise<number>;
}
