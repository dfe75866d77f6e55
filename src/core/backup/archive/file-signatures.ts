import { CompressedBackupError, NotABackupError, TruncatedBackupError } from '../backup-errors';

const TAR_SIGNATURE = 'ustar';
const TAR_SIGNATURE_OFFSET = 257;

const COMPRESSION_SIGNATURES = {
  gzip: '\x1F\x8B',
  ZIP: 'PK\x03\x04',
  bzip2: 'BZh',
  xz: '\xFD7zXZ',
  zstd: '\x28\xB5\x2F\xFD',
  '7z': '7z\xBC\xAF',
};

/** Throws an error that says what the file is, unless `firstChunk` begins a tar archive. */
export function assertTarSignature(firstChunk: Uint8Array): void {
  const prefixLength = TAR_SIGNATURE_OFFSET + TAR_SIGNATURE.length;
  const prefix = String.fromCharCode(...firstChunk.subarray(0, prefixLength));
  if (prefix.startsWith(TAR_SIGNATURE, TAR_SIGNATURE_OFFSET)) return;
  // A backup that is killed before its first write leaves an empty file.
  if (prefix === '') throw new TruncatedBackupError();
  for (const [formatName, signature] of Object.entries(COMPRESSION_SIGNATURES)) {
    if (prefix.startsWith(signature)) throw new CompressedBackupError(formatName);
  }
  throw new NotABackupError();
}
