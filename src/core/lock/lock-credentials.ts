import { equalBytes } from '@noble/ciphers/utils.js';

import type { ProgressListener } from '../progress';
import { parseInput } from '../validation';
import { KDF_ITERATION_COUNT, SALT_BYTE_COUNT, type Cryptography } from './cryptography';
import type { LockKey } from './key-store';
import type { LockCredentials } from './lock-repository';
import type { Secret } from './lock-types';
import { secretSchema } from './secret-schemas';

/** Validates `secret` and derives its key under a new random salt. */
export async function createCredentials(
  cryptography: Cryptography,
  secret: Secret,
  onProgress?: ProgressListener,
): Promise<{ credentials: LockCredentials; key: LockKey }> {
  parseInput(secretSchema, secret);
  const salt = cryptography.getRandomBytes(SALT_BYTE_COUNT);
  const parameters = { salt, kdfIterations: KDF_ITERATION_COUNT };
  const bytes = await cryptography.deriveKey(secret.value, parameters, onProgress);
  const verifier = cryptography.computeVerifier(bytes);
  return { credentials: { ...parameters, kind: secret.kind, verifier }, key: { bytes, salt } };
}

/** Resolves to the key if `secretValue` matches the verifier, and to null otherwise. */
export async function verifySecret(
  cryptography: Cryptography,
  credentials: LockCredentials,
  secretValue: string,
  onProgress?: ProgressListener,
): Promise<LockKey | null> {
  const bytes = await cryptography.deriveKey(secretValue, credentials, onProgress);
  const isMatch = equalBytes(cryptography.computeVerifier(bytes), credentials.verifier);
  return isMatch ? { bytes, salt: credentials.salt } : null;
}
