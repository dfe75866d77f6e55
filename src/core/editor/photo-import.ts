import type { Photo } from '../entries/entry-types';
import { StorageFullError } from '../errors';
import { LIMITS } from '../limits';
import type {
  ImageProcessor,
  PhotoPicker,
  PickedPhoto,
  ProcessedImage,
} from '../platform/photo-import';
import type { PhotoImportResult } from './editor-types';

export interface PhotoImportDependencies {
  readonly imageProcessor: ImageProcessor;
  readonly photoPicker: PhotoPicker;
}

export interface PhotoImportTarget {
  /** Waits while the entry is locked. Resolves to its photo count, or to null once it is closed. */
  waitForPhotoCount(): Promise<number | null>;
  /** Resolves to null if the editor closed before the photo was stored. */
  addPhoto(image: ProcessedImage): Promise<Photo | null>;
}

/** Never rejects: a copy that cannot be deleted now is deleted at the next startup. */
export async function clearPhotoCaches(dependencies: PhotoImportDependencies): Promise<void> {
  const { photoPicker, imageProcessor } = dependencies;
  await Promise.allSettled([photoPicker.clearCache(), imageProcessor.clearCache()]);
}

export async function importPickedPhotos(
  dependencies: PhotoImportDependencies,
  target: PhotoImportTarget,
  pickedPhotos: readonly PickedPhoto[],
  onProgress?: (completedCount: number) => void,
): Promise<PhotoImportResult> {
  const addedPhotos: Photo[] = [];
  let unreadableCount = 0;
  let overLimitCount = 0;
  let writeError: unknown = null;
  try {
    for (const [index, pickedPhoto] of pickedPhotos.entries()) {
      const photoCount = await target.waitForPhotoCount();
      if (photoCount === null) break;
      if (photoCount >= LIMITS.photosPerEntry) {
        overLimitCount = pickedPhotos.length - index;
        break;
      }
      const image = await processPhoto(dependencies.imageProcessor, pickedPhoto);
      if (image === null) unreadableCount += 1;
      const photo = image && (await target.addPhoto(image));
      if (photo) addedPhotos.push(photo);
      onProgress?.(index + 1);
    }
  } catch (error) {
    writeError = error;
  }
  await clearPhotoCaches(dependencies);
  return { addedPhotos, unreadableCount, overLimitCount, writeError };
}

/** Resolves to null for an unreadable photo. A storage failure is rethrown. */
function processPhoto(
  imageProcessor: ImageProcessor,
  pickedPhoto: PickedPhoto,
): Promise<ProcessedImage | null> {
  return imageProcessor.processImage(pickedPhoto, LIMITS.photoLongEdgePixels).catch((error) => {
    if (error instanceof StorageFullError) throw error;
    return null;
  });
}
