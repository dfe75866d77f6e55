import { gcm } from '@noble/ciphers/aes.js';
import { bytesToHex, concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { TurboModuleRegistry } from 'react-native';

import { createDeviceNativeCrypto } from './device-native-crypto';

type Bytes = Uint8Array;
type Options = { nonce: { bytes: Bytes }; additionalData: Bytes; output?: string };

const mockPbkdf2 = jest.fn();

jest.mock('react-native-quick-crypto', () => ({ pbkdf2: mockPbkdf2 }));

// The public functions of expo-crypto, on node:crypto, with its nonce, ciphertext, tag layout.
jest.mock('expo-crypto', () => {
  const { createCipheriv, createDecipheriv, createHash } = require('node:crypto');
  const { Buffer } = require('node:buffer');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digest: async (algorithm: string, data: Bytes) =>
      Uint8Array.from(createHash(algorithm).update(data).digest()).buffer,
    AESEncryptionKey: { import: async (bytes: Bytes) => ({ bytes }) },
    AESSealedData: { fromCombined: (bytes: Bytes) => ({ bytes }) },
    async aesEncryptAsync(plaintext: Bytes, key: { bytes: Bytes }, options: Options) {
      const nonce = options.nonce.bytes;
      const cipher = createCipheriv('aes-256-gcm', key.bytes, nonce).setAAD(options.additionalData);
      const parts = [nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];
      return { combined: async () => Uint8Array.from(Buffer.concat(parts)) };
    },
    async aesDecryptAsync({ bytes }: { bytes: Bytes }, key: { bytes: Bytes }, options: Options) {
      const decipher = createDecipheriv('aes-256-gcm', key.bytes, bytes.subarray(0, 12))
        .setAAD(options.additionalData)
        .setAuthTag(bytes.subarray(-16));
      const plaintext = Buffer.concat([decipher.update(bytes.subarray(12, -16)), decipher.final()]);
      return options.output === 'base64'
        ? plaintext.toString('base64')
        : Uint8Array.from(plaintext);
    },
  };
});

function createCryptoWithModules(linkedModuleNames: string[]) {
  const getModule = jest
    .spyOn(TurboModuleRegistry, 'get')
    .mockImplementation((name) => (linkedModuleNames.includes(name) ? {} : null));
  const nativeCrypto = createDeviceNativeCrypto();
  getModule.mockRestore();
  return nativeCrypto;
}

describe('deriveKey', () => {
  const ALL_MODULE_NAMES = ['NitroModules', 'QuickBase64'];

  it.each([[[]], [['NitroModules']], [['QuickBase64']]])('is null with modules %j', (names) => {
    expect(createCryptoWithModules(names).deriveKey).toBeNull();
  });

  it('produces the PBKDF2-HMAC-SHA256 vector of RFC 7914', async () => {
    mockPbkdf2.mockImplementation(require('node:crypto').pbkdf2);
    const { deriveKey } = createCryptoWithModules(ALL_MODULE_NAMES);

    const key = await deriveKey?.(utf8ToBytes('passwd'), utf8ToBytes('salt'), 1);

    expect(key && bytesToHex(key)).toBe(
      '55ac046e56e3089fec1691c22544b605f94185216dde0465e68b9d57c20dacbc',
    );
  });

  it('rejects with the error of the native module', async () => {
    mockPbkdf2.mockImplementation((...args) => args.at(-1)(new Error('Out of memory')));
    const { deriveKey } = createCryptoWithModules(ALL_MODULE_NAMES);

    await expect(deriveKey?.(Uint8Array.of(1), Uint8Array.of(2), 1)).rejects.toThrow('memory');
  });
});

describe('AES-GCM', () => {
  const nativeCrypto = createCryptoWithModules([]);
  const key = new Uint8Array(32).fill(1);
  const nonce = new Uint8Array(12).fill(2);
  const associatedData = utf8ToBytes('row id');
  const plaintext = Uint8Array.from(utf8ToBytes('Beach day'));
  const sealedData = concatBytes(nonce, gcm(key, nonce, associatedData).encrypt(plaintext));

  it('encrypts to the same bytes as @noble', async () => {
    expect(await nativeCrypto.encrypt({ key, nonce, plaintext, associatedData })).toEqual(
      sealedData,
    );
  });

  it('decrypts what @noble encrypted', async () => {
    expect(await nativeCrypto.decrypt({ key, sealedData, associatedData })).toEqual(plaintext);
  });

  it('decrypts to base64', async () => {
    const base64 = await nativeCrypto.decryptToBase64({ key, sealedData, associatedData });

    expect(atob(base64)).toBe('Beach day');
  });

  it('rejects different associated data', async () => {
    const input = { key, sealedData, associatedData: utf8ToBytes('another row id') };

    await expect(nativeCrypto.decrypt(input)).rejects.toThrow('authenticate');
  });
});

test('computeSha256 gives the FIPS 180 digest of "abc"', async () => {
  const digest = await createCryptoWithModules([]).computeSha256(utf8ToBytes('abc'));

  expect(bytesToHex(digest)).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});
