import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import type { PhotoFormat } from '@/core/entries/entry-types';
import type { ImageProcessor, ProcessedImage } from '@/core/platform/photo-import';

import { deleteCacheDirectory } from '../files/cache-directory';
import { translateWriteError } from '../files/disk-space';

const JPEG_QUALITY = 0.85;
const MAX_BYTES_PER_PIXEL = 4;
const SAVE_FORMATS: Readonly<Record<PhotoFormat, SaveFormat>> = {
  jpeg: SaveFormat.JPEG,
  png: SaveFormat.PNG,
};

/** The library applies the EXIF orientation, downsamples while it decodes and never enlarges. */
async function decodeImage(uri: string, maxLongEdgePixels: number): Promise<ImageRef> {
  const bounds = { maxWidth: maxLongEdgePixels, maxHeight: maxLongEdgePixels };
  const context = ImageManipulator.manipulate(uri, bounds);
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/** The library can only encode to a cache file, which is deleted as soon as it has been read. */
async function encodeImage(image: ImageRef, format: PhotoFormat): Promise<ProcessedImage> {
  const { uri, width, height } = await image
    .saveAsync({ format: SAVE_FORMATS[format], compress: JPEG_QUALITY })
    .catch((error: unknown) => {
      throw translateWriteError(error, image.width * image.height * MAX_BYTES_PER_PIXEL);
    });
  const cacheFile = new File(uri);
  try {
    return { bytes: await cacheFile.bytes(), format, width, height };
  } finally {
    if (cacheFile.exists) cacheFile.delete();
  }
}

export const deviceImageProcessor: ImageProcessor = {
  async processImage(photo, maxLongEdgePixels) {
    const image = await decodeImage(photo.uri, maxLongEdgePixels);
    try {
      return await encodeImage(image, photo.mimeType === 'image/png' ? 'png' : 'jpeg');
    } finally {
      image.release();
    }
  },

  clearCache: async () => deleteCacheDirectory('ImageManipulator'),
};
