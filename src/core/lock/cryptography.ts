import type { ProgressListener } from '../progress';

export const KEY_BYTE_COUNT = 32;
export const SALT_BYTE_COUNT = 16;
export const NONCE_BYTE_COUNT = 12;
export const KDF_ITERATION_COUNT = 210_000;

export interface KdfParameters {
  readonly salt: Uint8Array;
  readonly kdfIterations: number;
}

/** Sealed data is the nonce, the ciphertext and the tag of AES-256-GCM, concatenated. */
export interface Cryptography {
  /** PBKDF2-HMAC-SHA256 of the secret in NFKC and UTF-8. */
  deriveKey(
    secretValue: string,
    parameters: KdfParameters,
    onProgress?: ProgressListener,
  ): Promise<Uint8Array>;
  /** HMAC-SHA256 of "verify" under `key`. */
  computeVerifier(key: Uint8Array): Uint8Array;
  /** Uses a new random nonce. Resolves to sealed data. */
  encrypt(key: Uint8Array, plaintext: Uint8Array, associatedData: string): Promise<Uint8Array>;
  /** Throws DamagedDataError when authentication fails, as does `decryptToBase64`. */
  decrypt(key: Uint8Array, sealedData: Uint8Array, associatedData: string): Promise<Uint8Array>;
  decryptToBase64(key: Uint8Array, sealedData: Uint8Array, associatedData: string): Promise<string>;
  /** `decrypt`, then `encrypt`. Called for every payload in turn, so it always uses native AES. */
  reencrypt(
    oldKey: Uint8Array,
    newKey: Uint8Array,
    sealedData: Uint8Array,
    associatedData: string,
  ): Promise<Uint8Array>;
  getRandomBytes(byteCount: number): Uint8Array;
}
