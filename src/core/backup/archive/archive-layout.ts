// docs/backup-format.md describes the archive.

const MEBIBYTE = 1024 * 1024;

export const ARCHIVE_LIMITS = {
  entryCount: 250_000,
  categoryCount: 10_000,
  memberCount: 1_000_000,
  recordByteCount: 64 * MEBIBYTE,
  memberByteCount: 128 * MEBIBYTE,
  minKdfIterations: 100_000,
  maxKdfIterations: 2_000_000,
} as const;

export const MANIFEST_PATH = 'manifest.json';
export const README_PATH = 'README.txt';
export const JOURNAL_PATH = 'data/journal.json';
export const CHECKSUMS_PATH = 'checksums.sha256';

const RECORDS_PATH_PREFIX = 'data/entries-';
const PHOTO_PATH_PREFIX = 'photos/';

export function getRecordsPath(batchNumber: number): string {
  return `${RECORDS_PATH_PREFIX}${String(batchNumber).padStart(5, '0')}.jsonl`;
}

export function isRecordsPath(path: string): boolean {
  return path.startsWith(RECORDS_PATH_PREFIX);
}

export function getPhotoPath(fileName: string): string {
  return `${PHOTO_PATH_PREFIX}${fileName}`;
}

export function isPhotoPath(path: string): boolean {
  return path.startsWith(PHOTO_PATH_PREFIX);
}

/** `entryLabel` is the entry's date, followed by `_2`, `_3` and so on for later ones of that day. */
export function getPageImagePath(entryLabel: string, pageNumber: number): string {
  return `pages/${entryLabel}-page-${pageNumber}.jpg`;
}

export function getMarkdownPath(entryLabel: string, safeTitle: string): string {
  const baseName = safeTitle === '' ? entryLabel : `${entryLabel} ${safeTitle}`;
  return `entries/${entryLabel.slice(0, 4)}/${baseName}.md`;
}

const ASCII_PATHS = [
  /manifest\.json|README\.txt|checksums\.sha256/,
  /data\/(?:journal\.json|entries-\d{5,7}\.jsonl)/,
  /photos\/[0-9a-f-]{36}\.(?:jpg|png|enc)/,
  /pages\/[\d_-]{10,20}-page-\d\d?\.jpg/,
];
const ASCII_PATH = new RegExp(`(?:^|/)(${ASCII_PATHS.map(({ source }) => source).join('|')})$`);
const MARKDOWN_PATH = /(?:^|\/)entries\/\d{4}\/([\d_-]{10,20})(?: [^/]*)?\.md$/;

/**
 * Returns the path that identifies a member, or null for a file that is not part of a backup.
 * Packing an unpacked backup again can add leading directories and change the encoding of a
 * title, so the canonical path has neither. It is only ever a key, never a file system path.
 */
export function getCanonicalPath(memberName: string): string | null {
  const entryLabel = MARKDOWN_PATH.exec(memberName)?.[1];
  if (entryLabel !== undefined) return getMarkdownPath(entryLabel, '');
  return ASCII_PATH.exec(memberName)?.[1] ?? null;
}
