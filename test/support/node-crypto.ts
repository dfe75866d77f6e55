import {
  createCipheriv,
  createDecipheriv,
  createHash,
  pbkdf2Sync,
  randomFillSync,
} from 'node:crypto';

import type { DecryptionInput, NativeCrypto } from '@/core/platform/native-crypto';
import type { RandomSource } from '@/core/platform/system';

function decryptToBuffer({ key, sealedData, associatedData }: DecryptionInput): Buffer {
  const decipher = createDecipheriv('aes-256-gcm', key, sealedData.subarray(0, 12), {
    authTagLength: 16,
  });
  decipher.setAAD(associatedData).setAuthTag(sealedData.subarray(-16));
  return Buffer.concat([decipher.update(sealedData.subarray(12, -16)), decipher.final()]);
}

/** node:crypto in place of the native modules. */
export const nodeCrypto = {
  deriveKey: async (password, salt, iterationCount) =>
    new Uint8Array(pbkdf2Sync(password, salt, iterationCount, 32, 'sha256')),
  async encrypt({ key, nonce, plaintext, associatedData }) {
    const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(associatedData);
    const parts = [nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];
    return new Uint8Array(Buffer.concat(parts));
  },
  decrypt: async (input) => new Uint8Array(decryptToBuffer(input)),
  decryptToBase64: async (input) => decryptToBuffer(input).toString('base64'),
  computeSha256: async (bytes) => new Uint8Array(createHash('sha256').update(bytes).digest()),
} satisfies NativeCrypto;

export const nodeRandomSource: RandomSource = {
  getRandomBytes: (byteCount) => randomFillSync(new Uint8Array(byteCount)),
};
