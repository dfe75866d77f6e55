import { bytesToHex } from '@noble/hashes/utils.js';

import type { NativeCrypto } from '../../platform/native-crypto';
import { ChecksumMismatchError, InvalidBackupError } from '../backup-errors';
import { getCanonicalPath } from './archive-layout';

const CHECKSUM_LENGTH = 64;
const SEPARATOR = '  ';

export interface MemberInfo {
  readonly checksum: string;
  readonly byteCount: number;
}

/** The SHA-256 of `bytes` in hex. */
export async function computeChecksum(
  nativeCrypto: NativeCrypto,
  bytes: Uint8Array,
): Promise<string> {
  return bytesToHex(await nativeCrypto.computeSha256(bytes));
}

/** One line of the format that `sha256sum --check` reads. */
export function formatChecksumLine(checksum: string, path: string): string {
  return [checksum, SEPARATOR, path, '\n'].join('');
}

/** Throws unless `checksumsText` lists exactly `members`, each with its checksum. */
export function assertChecksumsMatch(
  checksumsText: string,
  members: ReadonlyMap<string, MemberInfo>,
): void {
  const unlistedPaths = new Set(members.keys());
  const failedPaths: string[] = [];
  for (const line of checksumsText.trimEnd().split('\n')) {
    const listedPath = line.slice(CHECKSUM_LENGTH + SEPARATOR.length);
    const path = getCanonicalPath(listedPath);
    if (path === null) throw new InvalidBackupError('The checksum list has an invalid line');
    unlistedPaths.delete(path);
    if (members.get(path)?.checksum !== line.slice(0, CHECKSUM_LENGTH)) {
      failedPaths.push(listedPath);
    }
  }
  if (failedPaths.length > 0 || unlistedPaths.size > 0) {
    throw new ChecksumMismatchError([...failedPaths, ...unlistedPaths]);
  }
}
