import {
  AESEncryptionKey,
  AESSealedData,
  aesDecryptAsync,
  aesEncryptAsync,
  CryptoDigestAlgorithm,
  digest,
} from 'expo-crypto';
import { TurboModuleRegistry } from 'react-native';

import type { NativeCrypto, Pbkdf2 } from '@/core/platform/native-crypto';

const KEY_BYTE_COUNT = 32;

/** Metro reports a module that throws on import as fatal, so this check comes before the import. */
function isQuickCryptoLinked(): boolean {
  return ['NitroModules', 'QuickBase64'].every((name) => TurboModuleRegistry.get(name) !== null);
}

const deriveKeyWithQuickCrypto: Pbkdf2 = (password, salt, iterationCount) => {
  const {
    pbkdf2,
  }: typeof import('react-native-quick-crypto') = require('react-native-quick-crypto');
  return new Promise((resolve, reject) => {
    pbkdf2(password, salt, iterationCount, KEY_BYTE_COUNT, 'sha256', (error, derivedKey) => {
      if (!derivedKey) return reject(error);
      resolve(Uint8Array.from(derivedKey));
      derivedKey.fill(0);
    });
  });
};

/** PBKDF2 from react-native-quick-crypto, which Expo Go lacks, and the rest from expo-crypto. */
export function createDeviceNativeCrypto(): NativeCrypto {
  return {
    deriveKey: isQuickCryptoLinked() ? deriveKeyWithQuickCrypto : null,

    async encrypt({ key, nonce, plaintext, associatedData }) {
      const nativeKey = await AESEncryptionKey.import(key);
      const sealedData = await aesEncryptAsync(plaintext, nativeKey, {
        nonce: { bytes: nonce },
        additionalData: associatedData,
      });
      return sealedData.combined();
    },

    async decrypt({ key, sealedData, associatedData }) {
      const nativeKey = await AESEncryptionKey.import(key);
      return aesDecryptAsync(AESSealedData.fromCombined(sealedData), nativeKey, {
        additionalData: associatedData,
      });
    },

    async decryptToBase64({ key, sealedData, associatedData }) {
      const nativeKey = await AESEncryptionKey.import(key);
      return aesDecryptAsync(AESSealedData.fromCombined(sealedData), nativeKey, {
        additionalData: associatedData,
        output: 'base64',
      });
    },

    async computeSha256(bytes) {
      // The cast excludes SharedArrayBuffer, which Hermes does not have, and avoids a copy.
      const data = bytes as Uint8Array<ArrayBuffer>;
      return new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, data));
    },
  };
}
