export interface EncryptionInput {
  readonly key: Uint8Array;
  readonly nonce: Uint8Array;
  readonly plaintext: Uint8Array;
  readonly associatedData: Uint8Array;
}

export interface DecryptionInput {
  readonly key: Uint8Array;
  /** The 12-byte nonce, the ciphertext and the 16-byte tag, concatenated. */
  readonly sealedData: Uint8Array;
  readonly associatedData: Uint8Array;
}

/** AES-256-GCM. `encrypt` resolves to sealed data; decryption rejects when the tag does not match. */
export interface AesGcm {
  encrypt(input: EncryptionInput): Promise<Uint8Array>;
  decrypt(input: DecryptionInput): Promise<Uint8Array>;
}

/** PBKDF2-HMAC-SHA256 with a 32-byte result. */
export type Pbkdf2 = (
  password: Uint8Array,
  salt: Uint8Array,
  iterationCount: number,
) => Promise<Uint8Array>;

/** Native implementations that produce the same bytes as the @noble reference. */
export interface NativeCrypto extends AesGcm {
  /** Null when the native module is not linked, as in Expo Go. */
  readonly deriveKey: Pbkdf2 | null;
  decryptToBase64(input: DecryptionInput): Promise<string>;
  computeSha256(bytes: Uint8Array): Promise<Uint8Array>;
}
