import type { ImageRenderer } from '@/core/canvas/image-renderer';

const MAX_BYTE_COUNT = 4096;

/** Its "images" start with their source's bytes, so a plaintext scan can recognize a thumbnail. */
export const fakeImageRenderer: ImageRenderer = {
  renderPageImage: async (page) =>
    new Uint8Array(Buffer.from(JSON.stringify(page.elements.slice(0, 20)))),
  renderPhotoThumbnail: async (photoBytes) => photoBytes.slice(0, MAX_BYTE_COUNT),
};
