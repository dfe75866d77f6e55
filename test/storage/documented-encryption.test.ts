// The decryption here follows docs/storage-format.md and uses only node:crypto, none of the app's
// code. A change to the stored format therefore fails these tests.
import { createDecipheriv, createHmac, pbkdf2Sync } from 'node:crypto';

import type { Secret } from '@/core/lock/lock-types';

import { createTextPage, saveTestEntry, TEST_SECRET } from '../support/builders';
import { nodeCrypto } from '../support/node-crypto';
import type { TestDevice, TestDeviceOptions } from '../support/test-device';
import { createTestJournal } from '../support/test-journal';

const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

interface LockConfigRow {
  readonly salt: Uint8Array;
  readonly verifier: Uint8Array;
  readonly kdfIterations: number;
}

interface PayloadRow {
  readonly nonce: Uint8Array;
  readonly cipherPayload: Uint8Array;
}

async function readLockConfig(device: TestDevice): Promise<LockConfigRow> {
  return (await device.executeSql<LockConfigRow>('SELECT * FROM LockConfig'))[0];
}

async function readPayloadRow(device: TestDevice, entryId: string): Promise<PayloadRow> {
  return (await device.executeSql<PayloadRow>('SELECT * FROM Entry WHERE id = ?', [entryId]))[0];
}

function deriveKey(secretValue: string, { salt, kdfIterations }: LockConfigRow): Buffer {
  return pbkdf2Sync(secretValue.normalize('NFKC'), salt, kdfIterations, 32, 'sha256');
}

function decryptBytes(key: Buffer, nonce: Uint8Array, data: Uint8Array, associatedData: string) {
  const decipher = createDecipheriv('aes-256-gcm', key, nonce);
  decipher.setAAD(Buffer.from(associatedData)).setAuthTag(data.subarray(-TAG_BYTE_COUNT));
  return Buffer.concat([decipher.update(data.subarray(0, -TAG_BYTE_COUNT)), decipher.final()]);
}

async function decryptPayload(device: TestDevice, entryId: string, secretValue: string) {
  const key = deriveKey(secretValue, await readLockConfig(device));
  const { nonce, cipherPayload } = await readPayloadRow(device, entryId);
  const associatedData = `inkfold:entry:${cipherPayload[0]}:${entryId}`;
  return JSON.parse(decryptBytes(key, nonce, cipherPayload.subarray(1), associatedData).toString());
}

function decryptPhotoFile(fileBytes: Uint8Array, encryptionKey: string): Buffer {
  const nonce = fileBytes.subarray(0, NONCE_BYTE_COUNT);
  const data = fileBytes.subarray(NONCE_BYTE_COUNT);
  return decryptBytes(Buffer.from(encryptionKey, 'hex'), nonce, data, 'inkfold:photo:1');
}

async function createJournalWithSecret(secret: Secret, options?: TestDeviceOptions) {
  const testJournal = await createTestJournal(options);
  await testJournal.journal.lock.setUpLock(secret);
  return testJournal;
}

test('the verifier is the HMAC of "verify" under a key of 210,000 iterations', async () => {
  const { device } = await createJournalWithSecret(TEST_SECRET);

  const config = await readLockConfig(device);

  const hmac = createHmac('sha256', deriveKey(TEST_SECRET.value, config)).update('verify');
  expect(config.kdfIterations).toBe(210_000);
  expect(config.salt).toHaveLength(16);
  expect(Buffer.from(config.verifier).toString('hex')).toBe(hmac.digest('hex'));
});

test('a payload decrypts to the documented JSON', async () => {
  const { journal, device } = await createJournalWithSecret(TEST_SECRET);
  const secretFields = {
    title: 'Zürich 旅行',
    body: 'We left before the bakery opened.',
    mood: 5,
    weather: 'sunny',
    tags: ['hiking'],
    pages: [createTextPage('2,140 m')],
  } as const;
  const entryId = await saveTestEntry(journal, { ...secretFields, isProtected: true });

  const payload = await decryptPayload(device, entryId, TEST_SECRET.value);

  expect(payload).toEqual({ ...secretFields, photos: [], protectOnSave: true });
});

test.each<[string, Secret]>([
  ['a pattern', { kind: 'pattern', value: '0-4-8-5' }],
  ['a password that NFKC changes', { kind: 'password', value: ' ﬁne cafe\u0301 ' }],
])('a payload decrypts under %s', async (_description, secret) => {
  const { journal, device } = await createJournalWithSecret(secret);
  const entryId = await saveTestEntry(journal, { title: 'Secret', isProtected: true });

  expect((await decryptPayload(device, entryId, secret.value)).title).toBe('Secret');
});

test('a payload decrypts when the key came from the JavaScript key derivation', async () => {
  const { journal, device } = await createJournalWithSecret(TEST_SECRET, {
    overrides: { nativeCrypto: { ...nodeCrypto, deriveKey: null } },
  });
  const entryId = await saveTestEntry(journal, { title: 'Secret', isProtected: true });

  expect((await decryptPayload(device, entryId, TEST_SECRET.value)).title).toBe('Secret');
});

test.each([
  ['JavaScript', 1024],
  ['native', 200 * 1024],
])('a photo file from the %s cipher decrypts with the key in the payload', async (_, byteCount) => {
  const { journal, device } = await createJournalWithSecret(TEST_SECRET);
  const photoBytes = Buffer.alloc(byteCount, 'photo bytes');
  const entryId = await saveTestEntry(journal, { photoContents: [photoBytes], isProtected: true });

  const [photo] = (await decryptPayload(device, entryId, TEST_SECRET.value)).photos;

  const fileBytes = device.files.get(photo.fileName) ?? new Uint8Array();
  expect(photo.fileName).toMatch(/\.enc$/);
  expect(decryptPhotoFile(fileBytes, photo.encryptionKey).equals(photoBytes)).toBe(true);
});

test('each write of a payload uses a new nonce', async () => {
  const { journal, device } = await createJournalWithSecret(TEST_SECRET);
  const entryId = await saveTestEntry(journal, { isProtected: true });
  const firstRow = await readPayloadRow(device, entryId);

  const session = await journal.editor.openExistingEntry(entryId);
  session.updateContent({ mood: 3 });
  await session.saveEntry();

  expect((await readPayloadRow(device, entryId)).nonce).not.toEqual(firstRow.nonce);
});
