import type { CanvasPage } from './canvas-types';

/** Resolves to the encoded photo, or to null when it is missing or damaged. */
export type PhotoBytesReader = (photoId: string) => Promise<Uint8Array | null>;

/** Offscreen rendering for card thumbnails and backups. Results are JPEG bytes. */
export interface ImageRenderer {
  renderPageImage(
    page: CanvasPage,
    widthPixels: number,
    readPhotoBytes: PhotoBytesReader,
  ): Promise<Uint8Array>;
  /** Crops to a centred square. Resolves to null when `photoBytes` cannot be decoded. */
  renderPhotoThumbnail(photoBytes: Uint8Array, sizePixels: number): Promise<Uint8Array | null>;
}
