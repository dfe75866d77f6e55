import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';

import { DamagedDataError } from '@/core/errors';
import { NONCE_BYTE_COUNT, type Cryptography } from '@/core/lock/cryptography';
import type { DecryptionInput, NativeCrypto } from '@/core/platform/native-crypto';
import type { RandomSource } from '@/core/platform/system';

import { deriveKeyWithNoble, nobleAesGcm } from './noble-crypto';

/** Larger buffers use native AES, because @noble takes about 0.25 s per MB on Hermes. */
const MAX_JAVASCRIPT_BYTE_COUNT = 64 * 1024;

function throwDamagedData(cause: unknown): never {
  throw new DamagedDataError('AES-GCM authentication failed', { cause });
}

export function createCryptography(
  nativeCrypto: NativeCrypto,
  randomSource: RandomSource,
): Cryptography {
  function decryptNatively(input: DecryptionInput): Promise<Uint8Array> {
    // A native error does not say whether the tag mismatched or memory ran out. Damaged data is
    // left out of re-encryption, so only the reference implementation may declare damage.
    return nativeCrypto.decrypt(input).catch(() => nobleAesGcm.decrypt(input));
  }

  function decryptSealedData(input: DecryptionInput): Promise<Uint8Array> {
    const isLarge = input.sealedData.length > MAX_JAVASCRIPT_BYTE_COUNT;
    return isLarge ? decryptNatively(input) : nobleAesGcm.decrypt(input);
  }

  return {
    async deriveKey(secretValue, { salt, kdfIterations }, onProgress) {
      const password = utf8ToBytes(secretValue.normalize('NFKC'));
      try {
        return nativeCrypto.deriveKey
          ? await nativeCrypto.deriveKey(password, salt, kdfIterations)
          : await deriveKeyWithNoble(password, salt, kdfIterations, onProgress);
      } finally {
        password.fill(0);
      }
    },

    computeVerifier: (key) => hmac(sha256, key, utf8ToBytes('verify')),

    encrypt(key, plaintext, associatedData) {
      const aesGcm = plaintext.length > MAX_JAVASCRIPT_BYTE_COUNT ? nativeCrypto : nobleAesGcm;
      const nonce = randomSource.getRandomBytes(NONCE_BYTE_COUNT);
      return aesGcm.encrypt({ key, nonce, plaintext, associatedData: utf8ToBytes(associatedData) });
    },

    decrypt: (key, sealedData, associatedData) =>
      decryptSealedData({ key, sealedData, associatedData: utf8ToBytes(associatedData) }).catch(
        throwDamagedData,
      ),

    decryptToBase64: (key, sealedData, associatedData) =>
      nativeCrypto
        .decryptToBase64({ key, sealedData, associatedData: utf8ToBytes(associatedData) })
        .catch(throwDamagedData),

    async reencrypt(oldKey, newKey, sealedData, associatedText) {
      const associatedData = utf8ToBytes(associatedText);
      const input = { key: oldKey, sealedData, associatedData };
      const plaintext = await decryptNatively(input).catch(throwDamagedData);
      try {
        const nonce = randomSource.getRandomBytes(NONCE_BYTE_COUNT);
        return await nativeCrypto.encrypt({ key: newKey, nonce, plaintext, associatedData });
      } finally {
        plaintext.fill(0);
      }
    },

    getRandomBytes: (byteCount) => randomSource.getRandomBytes(byteCount),
  };
}
