import { gcm } from '@noble/ciphers/aes.js';
import { pbkdf2, pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';

import { KEY_BYTE_COUNT, NONCE_BYTE_COUNT } from '@/core/lock/cryptography';
import type { AesGcm } from '@/core/platform/native-crypto';
import type { ProgressListener } from '@/core/progress';

const SAMPLE_ITERATION_COUNT = 1000;
const YIELD_INTERVAL_MS = 100;
const MAX_ESTIMATED_FRACTION = 0.95;

/** The reference implementation, which the native path matches byte for byte. */
export const nobleAesGcm: AesGcm = {
  async encrypt({ key, nonce, plaintext, associatedData }) {
    return concatBytes(nonce, gcm(key, nonce, associatedData).encrypt(plaintext));
  },
  async decrypt({ key, sealedData, associatedData }) {
    const nonce = sealedData.subarray(0, NONCE_BYTE_COUNT);
    return gcm(key, nonce, associatedData).decrypt(sealedData.subarray(NONCE_BYTE_COUNT));
  },
};

function estimateDerivationMs(iterationCount: number): number {
  const startedAt = Date.now();
  pbkdf2(sha256, 'sample', 'sample', { c: SAMPLE_ITERATION_COUNT });
  return (Math.max(Date.now() - startedAt, 1) * iterationCount) / SAMPLE_ITERATION_COUNT;
}

/** Takes about 10 s on Hermes. @noble has no progress callback, so progress is a time estimate. */
export async function deriveKeyWithNoble(
  password: Uint8Array,
  salt: Uint8Array,
  iterationCount: number,
  onProgress?: ProgressListener,
): Promise<Uint8Array> {
  const estimatedMs = estimateDerivationMs(iterationCount);
  const startedAt = Date.now();
  const progressTimer = setInterval(() => {
    onProgress?.(Math.min((Date.now() - startedAt) / estimatedMs, MAX_ESTIMATED_FRACTION));
  }, YIELD_INTERVAL_MS);
  try {
    const options = { c: iterationCount, dkLen: KEY_BYTE_COUNT, asyncTick: YIELD_INTERVAL_MS };
    return await pbkdf2Async(sha256, password, salt, options);
  } finally {
    clearInterval(progressTimer);
  }
}
