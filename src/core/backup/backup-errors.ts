import { JournalError } from '../errors';

const MAX_NAMED_FILE_COUNT = 3;

export class BackupCancelledError extends JournalError {
  constructor() {
    super('The backup task was aborted', 'Cancelled.');
  }
}

export class NotABackupError extends JournalError {
  constructor() {
    super(
      'The file is not a tar archive with an Inkfold manifest',
      'This file isn’t an Inkfold backup. Choose the .tar file that Inkfold saved.',
    );
  }
}

export class CompressedBackupError extends JournalError {
  constructor(formatName: string) {
    super(
      `The file is in the ${formatName} format, not an uncompressed tar archive`,
      `This is a compressed (${formatName}) file. Unpack it first, then choose the .tar file that Inkfold saved.`,
    );
  }
}

export class NewerBackupError extends JournalError {
  constructor(formatVersion: number) {
    super(
      `Backup format version ${formatVersion} is not supported`,
      'This backup was made by a newer version of Inkfold. Update the app, then try again.',
    );
  }
}

export class TruncatedBackupError extends JournalError {
  constructor(options?: ErrorOptions) {
    super(
      'The archive ends before its end-of-archive marker',
      'This backup is incomplete. It may not have finished saving or copying.',
      options,
    );
  }
}

export class InvalidBackupError extends JournalError {
  constructor(message: string, options?: ErrorOptions) {
    super(message, 'This backup is damaged or has been changed since it was saved.', options);
  }
}

function formatPaths(paths: readonly string[]): string {
  const namedPaths = paths.slice(0, MAX_NAMED_FILE_COUNT);
  const otherCount = paths.length - namedPaths.length;
  return (otherCount > 0 ? [...namedPaths, `and ${otherCount} more`] : namedPaths).join('\n');
}

export class ChecksumMismatchError extends JournalError {
  constructor(paths: readonly string[]) {
    super(
      `${paths.length} archive members are missing or do not match their checksums`,
      `Files in this backup are missing, damaged or changed:\n${formatPaths(paths)}`,
    );
  }
}

/** `excess` completes "This backup holds ...", as in "more than 250,000 entries". */
export class BackupLimitError extends JournalError {
  constructor(excess: string) {
    super(`The archive holds ${excess}`, `This backup holds ${excess}, which Inkfold can’t read.`);
  }
}

export class BackupReadError extends JournalError {
  constructor(options?: ErrorOptions) {
    super(
      'Reading the archive file failed',
      'The backup file couldn’t be read. If it is in cloud storage, download it to this phone first.',
      options,
    );
  }
}

export class BackupWriteError extends JournalError {
  constructor(options?: ErrorOptions) {
    super(
      'The archive could not be written, or failed verification when it was read back',
      'The backup couldn’t be written to that folder and checked. Try another folder.',
      options,
    );
  }
}

export class DestinationFullError extends JournalError {
  constructor(options?: ErrorOptions) {
    super(
      'The destination of the archive is full',
      'There isn’t enough space for the backup. Free some up, or choose another place.',
      options,
    );
  }
}

export class RestoreSpaceError extends JournalError {
  constructor(requiredByteCount: number, options?: ErrorOptions) {
    const megabyteCount = Math.ceil(requiredByteCount / 1e6).toLocaleString('en');
    super(
      `The restore needs ${requiredByteCount} free bytes`,
      `There isn’t enough space on this phone. Restoring needs about ${megabyteCount} MB free.`,
      options,
    );
  }
}
