import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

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

export function createPayloadCipher(cryptography: Cryptography): PayloadCipher {
  async function encryptBytes(
    key: Uint8Array,
    entryId: string,
    plaintext: Uint8Array,
  ): Promise<EncryptedPayload> {
    const sealedData = await cryptography.encrypt(key, plaintext, getAssociatedData(entryId));
    plaintext.fill(0);
    const ciphertextAndTag = sealedData.subarray(NONCE_BYTE_COUNT);
    return {
      nonce: sealedData.slice(0, NONCE_BYTE_COUNT),
      cipherPayload: concatBytes(Uint8Array.of(PAYLOAD_VERSION), ciphertextAndTag),
    };
  }

  async function decryptBytes(
    key: Uint8Array,
    entryId: string,
    { nonce, cipherPayload }: EncryptedPayload,
  ): Promise<Uint8Array> {
    if (cipherPayload[0] !== PAYLOAD_VERSION) {
      throw new DamagedDataError(
        `Entry ${entryId} has unknown payload version ${cipherPayload[0]}`,
      );
    }
    const sealedData = concatBytes(nonce, cipherPayload.subarray(1));
    return cryptography.decrypt(key, sealedData, getAssociatedData(entryId));
  }

  return {
    encryptPayload: (key, entryId, data) =>
      encryptBytes(key, entryId, utf8ToBytes(JSON.stringify(data))),

    async decryptPayload(key, entryId, payload) {
      const plaintext = await decryptBytes(key, entryId, payload);
      const json = new TextDecoder().decode(plaintext);
      plaintext.fill(0);
      // The tag proves that the key's holder wrote this JSON, so it is not validated again.
      return JSON.parse(json) as PayloadData;
    },

    reencryptPayload: async (oldKey, newKey, entryId, payload) =>
      encryptBytes(newKey, entryId, await decryptBytes(oldKey, entryId, payload)),
  };
}
