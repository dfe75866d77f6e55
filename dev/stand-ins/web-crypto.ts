import { concatBytes } from '@noble/hashes/utils.js';

import type { DecryptionInput, NativeCrypto } from '@/core/platform/native-crypto';
import type { RandomSource } from '@/core/platform/system';

const NONCE_BYTE_COUNT = 12;
const KEY_BIT_COUNT = 256;

// WebCrypto's types need views of an ArrayBuffer, which slice() guarantees.
function importAesKey(key: Uint8Array): Promise<CryptoKey> {
  return crypto.subtle.importKey('raw', key.slice(), 'AES-GCM', false, ['encrypt', 'decrypt']);
}

async function decrypt({ key, sealedData, associatedData }: DecryptionInput): Promise<Uint8Array> {
  const iv = sealedData.slice(0, NONCE_BYTE_COUNT);
  const plaintext = await crypto.subtle.decrypt(
    { name: 'AES-GCM', iv, additionalData: associatedData.slice() },
    await importAesKey(key),
    sealedData.slice(NONCE_BYTE_COUNT),
  );
  return new Uint8Array(plaintext);
}

export const webCrypto: NativeCrypto = {
  async deriveKey(password, salt, iterationCount) {
    const baseKey = await crypto.subtle.importKey('raw', password.slice(), 'PBKDF2', false, [
      'deriveBits',
    ]);
    const derivedBits = await crypto.subtle.deriveBits(
      { name: 'PBKDF2', hash: 'SHA-256', salt: salt.slice(), iterations: iterationCount },
      baseKey,
      KEY_BIT_COUNT,
    );
    return new Uint8Array(derivedBits);
  },

  async encrypt({ key, nonce, plaintext, associatedData }) {
    const ciphertextWithTag = await crypto.subtle.encrypt(
      { name: 'AES-GCM', iv: nonce.slice(), additionalData: associatedData.slice() },
      await importAesKey(key),
      plaintext.slice(),
    );
    return concatBytes(nonce, new Uint8Array(ciphertextWithTag));
  },

  decrypt,

  async decryptToBase64(input) {
    const plaintext = await decrypt(input);
    return btoa(Array.from(plaintext, (byte) => String.fromCharCode(byte)).join(''));
  },

  computeSha256: async (bytes) =>
    new Uint8Array(await crypto.subtle.digest('SHA-256', bytes.slice())),
};

export const webRandomSource: RandomSource = {
  getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
};
