import type { ImageProcessor } from '@/core/platform/photo-import';

const JPEG_QUALITY = 0.85;

export const browserImageProcessor: ImageProcessor = {
  async processImage(photo, maxLongEdgePixels) {
    const response = await fetch(photo.uri);
    // createImageBitmap() applies the EXIF orientation, and a canvas carries no metadata.
    const bitmap = await createImageBitmap(await response.blob());
    const scale = Math.min(1, maxLongEdgePixels / Math.max(bitmap.width, bitmap.height));
    const width = Math.max(1, Math.round(bitmap.width * scale));
    const height = Math.max(1, Math.round(bitmap.height * scale));

    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d', { willReadFrequently: true })?.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();

    const format = photo.mimeType === 'image/png' ? 'png' : 'jpeg';
    const blob = await canvas.convertToBlob({ type: `image/${format}`, quality: JPEG_QUALITY });
    return { bytes: new Uint8Array(await blob.arrayBuffer()), format, width, height };
  },

  // Processing happens in memory, so there is no cache.
  clearCache: () => Promise.resolve(),
};
