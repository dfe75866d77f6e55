import { createHmac } from 'node:crypto';

import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';

import { DamagedDataError } from '@/core/errors';

import { nodeCrypto, nodeRandomSource } from '../../../test/support/node-crypto';
import { createCryptography } from './create-cryptography';
import { nobleAesGcm } from './noble-crypto';

const KEY = new Uint8Array(32).fill(7);
const LARGE_PLAINTEXT = new Uint8Array(100_000).fill(1);
const nativeCryptography = createCryptography(nodeCrypto, nodeRandomSource);
const javaScriptCryptography = createCryptography(
  { ...nodeCrypto, deriveKey: null },
  nodeRandomSource,
);

describe.each([
  ['native', nativeCryptography],
  ['JavaScript', javaScriptCryptography],
])('%s key derivation', (_name, cryptography) => {
  const deriveHexKey = async (secret) =>
    bytesToHex(
      await cryptography.deriveKey(secret, { salt: utf8ToBytes('salt'), kdfIterations: 1 }),
    );

  it('matches the PBKDF2-HMAC-SHA256 vector of RFC 7914', async () => {
    expect(await deriveHexKey('passwd')).toBe(
      '55ac046e56e3089fec1691c22544b605f94185216dde0465e68b9d57c20dacbc',
    );
  });

  it('treats composed, decomposed and full-width forms as one secret', async () => {
    expect(await deriveHexKey('cafe\u0301１２')).toBe(await deriveHexKey('caf\u00E912'));
  });

  it('does not trim the secret', async () => {
    expect(await deriveHexKey('passwd ')).not.toBe(await deriveHexKey('passwd'));
  });
});

it('computes the verifier as the HMAC of "verify"', () => {
  const expectedVerifier = createHmac('sha256', KEY).update('verify').digest('hex');

  expect(bytesToHex(nativeCryptography.computeVerifier(KEY))).toBe(expectedVerifier);
});

it.each([
  ['native', nodeCrypto],
  ['JavaScript', nobleAesGcm],
])('matches test case 14 of the GCM specification on the %s path', async (_name, aesGcm) => {
  const nonce = new Uint8Array(12);
  const input = {
    key: new Uint8Array(32),
    nonce,
    plaintext: new Uint8Array(16),
    associatedData: new Uint8Array(),
  };

  const sealedData = await aesGcm.encrypt(input);

  expect(sealedData.slice(12)).toEqual(
    hexToBytes('cea7403d4d606b6e074ec5d3baf39d18d0d1c8a799996bf0265b98b5d48ab919'),
  );
});

it('produces the same bytes on the native and the JavaScript path', async () => {
  const inputArbitrary = fc.record({
    key: fc.uint8Array({ minLength: 32, maxLength: 32 }),
    nonce: fc.uint8Array({ minLength: 12, maxLength: 12 }),
    plaintext: fc.uint8Array({ maxLength: 500 }),
    associatedData: fc.uint8Array({ maxLength: 60 }),
  });
  const property = fc.asyncProperty(inputArbitrary, async (input) => {
    expect(bytesToHex(await nobleAesGcm.encrypt(input))).toBe(
      bytesToHex(await nodeCrypto.encrypt(input)),
    );
  });

  await fc.assert(property, { seed: 1 });
});

it('uses a new nonce for each encryption', async () => {
  const first = await nativeCryptography.encrypt(KEY, new Uint8Array(1), 'data');
  const second = await nativeCryptography.encrypt(KEY, new Uint8Array(1), 'data');

  expect(first.slice(0, 12)).not.toEqual(second.slice(0, 12));
});

it('reports altered large data as damage', async () => {
  const sealedData = await nativeCryptography.encrypt(KEY, LARGE_PLAINTEXT, 'data');
  sealedData[50] ^= 1;

  await expect(nativeCryptography.decrypt(KEY, sealedData, 'data')).rejects.toThrow(
    DamagedDataError,
  );
});

it('does not report a failure of the native module as damage', async () => {
  const decrypt = () => Promise.reject(new Error('Out of memory'));
  const cryptography = createCryptography({ ...nodeCrypto, decrypt }, nodeRandomSource);
  const sealedData = await cryptography.encrypt(KEY, LARGE_PLAINTEXT, 'data');

  const plaintext = await cryptography.decrypt(KEY, sealedData, 'data');

  expect(Buffer.compare(plaintext, LARGE_PLAINTEXT)).toBe(0);
});

describe('re-encryption', () => {
  const NEW_KEY = new Uint8Array(32).fill(9);
  const PLAINTEXT = Uint8Array.of(1, 2, 3);

  it('produces data that the new key decrypts', async () => {
    const sealedData = await nativeCryptography.encrypt(KEY, PLAINTEXT, 'data');

    const result = await nativeCryptography.reencrypt(KEY, NEW_KEY, sealedData, 'data');

    expect(bytesToHex(await nativeCryptography.decrypt(NEW_KEY, result, 'data'))).toBe('010203');
  });

  it('does not report a native decryption failure as damage', async () => {
    const decrypt = () => Promise.reject(new Error('Out of memory'));
    const cryptography = createCryptography({ ...nodeCrypto, decrypt }, nodeRandomSource);
    const sealedData = await cryptography.encrypt(KEY, PLAINTEXT, 'data');

    const result = await cryptography.reencrypt(KEY, NEW_KEY, sealedData, 'data');

    expect(bytesToHex(await cryptography.decrypt(NEW_KEY, result, 'data'))).toBe('010203');
  });

  it('does not report a native encryption failure as damage', async () => {
    const encrypt = () => Promise.reject(new Error('Out of memory'));
    const cryptography = createCryptography({ ...nodeCrypto, encrypt }, nodeRandomSource);
    const sealedData = await nativeCryptography.encrypt(KEY, PLAINTEXT, 'data');

    await expect(cryptography.reencrypt(KEY, NEW_KEY, sealedData, 'data')).rejects.toThrow(
      'Out of memory',
    );
  });
});
