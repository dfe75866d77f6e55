/** An expected failure. `message` is for developers; `userMessage` is shown on screen. */
export class JournalError extends Error {
  readonly userMessage: string;

  constructor(message: string, userMessage: string, options?: ErrorOptions) {
    super(message, options);
    this.userMessage = userMessage;
  }
}

export class InvalidInputError extends JournalError {
  constructor(userMessage: string) {
    super(`Input validation failed: ${userMessage}`, userMessage);
  }
}

export class StorageFullError extends JournalError {
  constructor(options?: ErrorOptions) {
    super('Write failed: no space left on the device', 'Not enough storage to save', options);
  }
}

export class EntryNotFoundError extends JournalError {
  constructor(entryId: string) {
    super(`No entry has id ${entryId}`, 'This entry is no longer in your journal.');
  }
}

/** The operation needs the lock key. Callers show the Unlock sheet and retry. */
export class LockedError extends JournalError {
  constructor() {
    super('The lock key is not in memory', 'Unlock your journal first.');
  }
}

/** Authenticated decryption failed, or the decrypted data does not match its format. */
export class DamagedDataError extends JournalError {
  constructor(message: string, options?: ErrorOptions) {
    super(message, 'This entry is damaged and can’t be opened.', options);
  }
}

/** Edit and Unprotect also read an entry's draft, and must not report its damage as the entry's. */
export class DamagedDraftError extends DamagedDataError {
  override readonly userMessage = 'This entry’s draft is damaged. Delete it in Drafts to continue.';
}

export function getUserMessage(
  error: unknown,
  defaultMessage = 'Something went wrong. Please try again.',
): string {
  return error instanceof JournalError ? error.userMessage : defaultMessage;
}

/** A rejection handler that turns damage into null and rethrows every other error. */
export function ignoreDamagedData(error: unknown): null {
  if (error instanceof DamagedDataError) return null;
  throw error;
}
