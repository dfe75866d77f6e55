import type { ImageRenderer } from '../canvas/image-renderer';
import { requireKey, type LockKey } from '../lock/key-store';
import type { PayloadCipher } from '../lock/payload-cipher';
import type { PhotoFiles } from '../photos/photo-files';
import type { FileStore } from '../platform/file-store';
import { getVisualKind } from './entry-content';
import type { EntryRecord } from './entry-repository';
import { renderEntryThumbnail } from './entry-thumbnail';
import type { Entry, Photo } from './entry-types';
import { encryptEntry, getMetadata } from './record-codec';

export interface RecordEncoderDependencies {
  readonly fileStore: FileStore;
  readonly photoFiles: PhotoFiles;
  readonly imageRenderer: ImageRenderer;
  readonly payloadCipher: PayloadCipher;
  createId(): string;
}

/** Prepares the records of one transaction, and writes the new files that they reference. */
export interface RecordEncoder {
  encodeEntry(entry: Entry): Promise<EntryRecord>;
  /** The photos that were copied to match their entry's protection, by original file name. */
  readonly convertedPhotos: ReadonlyMap<string, Photo>;
  readonly createdFileNames: readonly string[];
}

export function createRecordEncoder(
  dependencies: RecordEncoderDependencies,
  key: LockKey | null,
): RecordEncoder {
  const { fileStore, photoFiles, imageRenderer, payloadCipher, createId } = dependencies;
  const convertedPhotos = new Map<string, Photo>();
  const createdFileNames: string[] = [];

  async function matchPhotoProtection(photo: Photo, isProtected: boolean): Promise<Photo> {
    if ((photo.encryptionKey !== null) === isProtected) return photo;
    // A draft shares files with its source, and each file is converted once.
    const existingConversion = convertedPhotos.get(photo.fileName);
    if (existingConversion) return existingConversion;
    const convertedPhoto = await photoFiles.convertPhoto(photo, isProtected);
    convertedPhotos.set(photo.fileName, convertedPhoto);
    createdFileNames.push(convertedPhoto.fileName);
    return convertedPhoto;
  }

  async function writeThumbnail({ status, content }: Entry): Promise<string | null> {
    // Autosave must stay cheap, so a draft's card shows the photo file itself.
    if (status === 'draft') {
      return getVisualKind(content) === 'photo' ? (content.photos[0]?.fileName ?? null) : null;
    }
    // A thumbnail is derived data: a rendering failure must not prevent the save.
    const bytes = await renderEntryThumbnail(content, imageRenderer, photoFiles).catch(() => null);
    if (bytes === null) return null;
    const fileName = `${createId()}.jpg`;
    await fileStore.writeFile(fileName, bytes);
    createdFileNames.push(fileName);
    return fileName;
  }

  return {
    convertedPhotos,
    createdFileNames,
    async encodeEntry(originalEntry) {
      const photos: Photo[] = [];
      for (const photo of originalEntry.content.photos) {
        photos.push(await matchPhotoProtection(photo, originalEntry.isProtected));
      }
      const entry = { ...originalEntry, content: { ...originalEntry.content, photos } };
      if (entry.isProtected) return encryptEntry(entry, requireKey(key), payloadCipher);
      return {
        ...getMetadata(entry),
        isProtected: false,
        content: entry.content,
        thumbnailFileName: await writeThumbnail(entry),
      };
    },
  };
}
