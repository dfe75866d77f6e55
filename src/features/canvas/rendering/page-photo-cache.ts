import type { SkImage } from '@shopify/react-native-skia';

import type { PhotoBytesReader } from '@/core/canvas/image-renderer';
import { createTaskQueue } from '@/core/task-queue';

import type { PagePhoto } from './draw-element';
import { decodeImage, downscaleImage } from './offscreen';

/** The decoded photos of one page. */
export interface PagePhotoCache {
  getPhoto(photoId: string): PagePhoto;
  /** Disposes every photo that is not in `photoIds`, and abandons its load. */
  retainPhotos(photoIds: readonly string[]): void;
  /** Decodes the retained photos that are not yet loaded, one at a time. */
  loadPhotos(readPhotoBytes: PhotoBytesReader, maxEdgePixels: number): Promise<void>;
}

export function createPagePhotoCache(): PagePhotoCache {
  const photos = new Map<string, PagePhoto>();
  const loadQueue = createTaskQueue();

  function decodePhoto(bytes: Uint8Array | null, maxEdgePixels: number): SkImage | 'missing' {
    const image = bytes === null ? null : decodeImage(bytes);
    return image === null ? 'missing' : downscaleImage(image, maxEdgePixels);
  }

  return {
    getPhoto: (photoId) => photos.get(photoId) ?? 'loading',

    retainPhotos(photoIds) {
      for (const [photoId, photo] of photos) {
        if (photoIds.includes(photoId)) continue;
        if (typeof photo !== 'string') photo.dispose();
        photos.delete(photoId);
      }
      for (const photoId of photoIds) {
        if (!photos.has(photoId)) photos.set(photoId, 'loading');
      }
    },

    loadPhotos: (readPhotoBytes, maxEdgePixels) =>
      loadQueue.enqueue(async () => {
        for (const photoId of [...photos.keys()]) {
          if (photos.get(photoId) !== 'loading') continue;
          const bytes = await readPhotoBytes(photoId).catch(() => null);
          const isStillRetained = photos.has(photoId);
          if (isStillRetained) photos.set(photoId, decodePhoto(bytes, maxEdgePixels));
        }
      }),
  };
}
