import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import type { CanvasPage } from '../canvas/canvas-types';
import type { EncryptedPayload } from '../entries/entry-repository';
import type { EntryContent } from '../entries/entry-types';
import { DamagedDataError } from '../errors';
import { NONCE_BYTE_COUNT, type Cryptography } from './cryptography';

const PAYLOAD_VERSION = 1;

/** The secret part of a protected entry. docs/storage-format.md describes its encoding. */
export interface PayloadData extends Omit<EntryContent, 'entryDate' | 'categoryId'> {
  readonly protectOnSave: boolean;
}

/** `entryId` is authenticated, so a payload that is moved to another row fails to decrypt. */
export interface PayloadCipher {
  encryptPayload(key: Uint8Array, entryId: string, data: PayloadData): Promise<EncryptedPayload>;
  /** Throws DamagedDataError, as does `reencryptPayload`. */
  decryptPayload(key: Uint8Array, entryId: string, payload: EncryptedPayload): Promise<PayloadData>;
  reencryptPayload(
    oldKey: Uint8Array,
    newKey: Uint8Array,
    entryId: string,
    payload: EncryptedPayload,
  ): Promise<EncryptedPayload>;
}

function getAssociatedData(entryId: string): string {
  return `inkfold:entry:${PAYLOAD_VERSION}:${entryId}`;
}

// Autosave encrypts the whole entry again. Pages are immutable, so each is serialized only once.
const jsonByPage = new WeakMap<CanvasPage, string>();

function serializePage(page: CanvasPage): string {
  const json = jsonByPage.get(page) ?? JSON.stringify(page);
  jsonByPage.set(page, json);
  return json;
}

function serializePayloadData({ pages, ...fields }: PayloadData): string {
  const fieldsWithoutBraces = JSON.stringify(fields).slice(1, -1);
  return `{${fieldsWithoutBraces},"pages":[${pages.map(serializePage).join(',')}]}`;
}

function convertToPayload(sealedData: Uint8Array): EncryptedPayload {
  const ciphertextAndTag = sealedData.subarray(NONCE_BYTE_COUNT);
  return {
    nonce: sealedData.slice(0, NONCE_BYTE_COUNT),
    cipherPayload: concatBytes(Uint8Array.of(PAYLOAD_VERSION), ciphertextAndTag),
  };
}

function convertToSealedData(entryId: string, payload: EncryptedPayload): Uint8Array {
  const version = payload.cipherPayload[0];
  if (version !== PAYLOAD_VERSION) {
    throw new DamagedDataError(`Entry ${entryId} has unknown payload version ${version}`);
  }
  return concatBytes(payload.nonce, payload.cipherPayload.subarray(1));
}

export function createPayloadCipher(cryptography: Cryptography): PayloadCipher {
  return {
    async encryptPayload(key, entryId, data) {
      const plaintext = utf8ToBytes(serializePayloadData(data));
      const sealedData = await cryptography.encrypt(key, plaintext, getAssociatedData(entryId));
      plaintext.fill(0);
      return convertToPayload(sealedData);
    },

    async decryptPayload(key, entryId, payload) {
      const sealedData = convertToSealedData(entryId, payload);
      const plaintext = await cryptography.decrypt(key, sealedData, getAssociatedData(entryId));
      const json = new TextDecoder().decode(plaintext);
      plaintext.fill(0);
      // The tag proves that the key's holder wrote this JSON, so it is not validated again.
      return JSON.parse(json) as PayloadData;
    },

    async reencryptPayload(oldKey, newKey, entryId, payload) {
      const sealedData = convertToSealedData(entryId, payload);
      return convertToPayload(
        await cryptography.reencrypt(oldKey, newKey, sealedData, getAssociatedData(entryId)),
      );
    },
  };
}
