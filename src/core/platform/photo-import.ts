import type { PhotoFormat } from '../entries/entry-types';

export interface PickedPhoto {
  readonly uri: string;
  readonly mimeType: string | null;
}

export type PhotoPickerResult =
  | { readonly status: 'picked'; readonly photos: readonly PickedPhoto[] }
  | { readonly status: 'cancelled' }
  | { readonly status: 'denied' };

export interface PhotoPicker {
  /** Requests permission, then opens the picker. `maxCount` is at least 1. */
  pickPhotos(maxCount: number): Promise<PhotoPickerResult>;
  /** Deletes the plaintext copies that the picker left in the cache directory. */
  clearCache(): Promise<void>;
}

export interface ProcessedImage {
  readonly bytes: Uint8Array;
  readonly format: PhotoFormat;
  readonly width: number;
  readonly height: number;
}

export interface ImageProcessor {
  /** Re-encodes upright, without metadata and never enlarged. Throws if the photo is unreadable. */
  processImage(photo: PickedPhoto, maxLongEdgePixels: number): Promise<ProcessedImage>;
  /** Deletes the plaintext copies that processing left in the cache directory. */
  clearCache(): Promise<void>;
}
