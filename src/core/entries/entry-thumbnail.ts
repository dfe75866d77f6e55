import type { ImageRenderer } from '../canvas/image-renderer';
import { findFirstNonEmptyPage } from './entry-content';
import type { PhotoReader } from './entry-service-types';
import type { EntryContent } from './entry-types';

const THUMBNAIL_WIDTH_PIXELS = 256;

/** Renders the first non-empty page, else the first photo. Null if there is nothing to show. */
export async function renderEntryThumbnail(
  { pages, photos }: EntryContent,
  imageRenderer: ImageRenderer,
  photoReader: PhotoReader,
): Promise<Uint8Array | null> {
  const page = findFirstNonEmptyPage(pages);
  if (page) {
    return imageRenderer.renderPageImage(page, THUMBNAIL_WIDTH_PIXELS, async (photoId) => {
      const photo = photos.find(({ id }) => id === photoId);
      return photo ? photoReader.readPhotoBytes(photo) : null;
    });
  }
  const photoBytes = photos[0] && (await photoReader.readPhotoBytes(photos[0]));
  return photoBytes ? imageRenderer.renderPhotoThumbnail(photoBytes, THUMBNAIL_WIDTH_PIXELS) : null;
}
