import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import type { PhotoReader } from '../entries/entry-service-types';
import type { Photo } from '../entries/entry-types';
import { ignoreDamagedData } from '../errors';
import { KEY_BYTE_COUNT, type Cryptography } from '../lock/cryptography';
import type { FileStore } from '../platform/file-store';

const PHOTO_ASSOCIATED_DATA = 'inkfold:photo:1';
const EXTENSIONS = { jpeg: 'jpg', png: 'png' } as const;

type PhotoProperties = Omit<Photo, 'fileName' | 'encryptionKey'>;

/** Each write creates a file under a new name; a file is never overwritten. */
export interface PhotoFiles extends PhotoReader {
  writePhoto(photo: PhotoProperties, bytes: Uint8Array, isEncrypted: boolean): Promise<Photo>;
  /** Copies the photo to an encrypted or a plaintext file. The original file stays. */
  convertPhoto(photo: Photo, isEncrypted: boolean): Promise<Photo>;
}

export function createPhotoFiles(
  fileStore: FileStore,
  cryptography: Cryptography,
  createId: () => string,
): PhotoFiles {
  function assignNewFile(photo: PhotoProperties, isEncrypted: boolean): Photo {
    const extension = isEncrypted ? 'enc' : EXTENSIONS[photo.format];
    const encryptionKey = isEncrypted
      ? bytesToHex(cryptography.getRandomBytes(KEY_BYTE_COUNT))
      : null;
    return { ...photo, fileName: `${createId()}.${extension}`, encryptionKey };
  }

  const writePhoto: PhotoFiles['writePhoto'] = async (properties, bytes, isEncrypted) => {
    const photo = assignNewFile(properties, isEncrypted);
    const fileBytes = photo.encryptionKey
      ? await cryptography.encrypt(hexToBytes(photo.encryptionKey), bytes, PHOTO_ASSOCIATED_DATA)
      : bytes;
    await fileStore.writeFile(photo.fileName, fileBytes);
    return photo;
  };

  async function readPhotoBytes({ fileName, encryptionKey }: Photo): Promise<Uint8Array | null> {
    const fileBytes = await fileStore.readFile(fileName);
    if (fileBytes === null || encryptionKey === null) return fileBytes;
    return cryptography
      .decrypt(hexToBytes(encryptionKey), fileBytes, PHOTO_ASSOCIATED_DATA)
      .catch(ignoreDamagedData);
  }

  return {
    writePhoto,
    readPhotoBytes,

    async convertPhoto(photo, isEncrypted) {
      const bytes = await readPhotoBytes(photo);
      // A missing or damaged photo never blocks its entry: it stays a placeholder with no file.
      return bytes ? writePhoto(photo, bytes, isEncrypted) : assignNewFile(photo, isEncrypted);
    },

    async readDecryptedUri({ fileName, format, encryptionKey }) {
      if (encryptionKey === null) throw new Error(`Photo file ${fileName} is not encrypted`);
      const fileBytes = await fileStore.readFile(fileName);
      if (fileBytes === null) return null;
      const base64 = await cryptography
        .decryptToBase64(hexToBytes(encryptionKey), fileBytes, PHOTO_ASSOCIATED_DATA)
        .catch(ignoreDamagedData);
      return base64 && `data:image/${format};base64,${base64}`;
    },

    getFileUri: (fileName) => fileStore.getFileUri(fileName),
  };
}
