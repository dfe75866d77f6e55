import { Skia } from '@shopify/react-native-skia';

import type { ImageRenderer } from '@/core/canvas/image-renderer';
import { PAPER_COLORS } from '@/shared/theme/colors';

import { loadCanvasFonts } from './canvas-fonts';
import { drawCroppedImage } from './draw-element';
import { convertToJpeg, decodeImage, rasterize } from './offscreen';
import { createPageRenderer, getPageHeight } from './page-renderer';

export const skiaImageRenderer: ImageRenderer = {
  async renderPageImage(page, widthPixels, readPhotoBytes) {
    const renderer = createPageRenderer(await loadCanvasFonts());
    try {
      renderer.setPage(page);
      await renderer.loadPhotos(readPhotoBytes, getPageHeight(widthPixels));
      return convertToJpeg(renderer.rasterizePage(page, widthPixels));
    } finally {
      renderer.release();
    }
  },

  async renderPhotoThumbnail(photoBytes, sizePixels) {
    const photo = decodeImage(photoBytes);
    if (photo === null) return null;
    const square = { width: sizePixels, height: sizePixels };
    try {
      const thumbnail = rasterize(square, (canvas) => {
        // JPEG has no alpha channel, and a PNG's transparent pixels would turn black.
        canvas.clear(Skia.Color(PAPER_COLORS.white));
        drawCroppedImage(canvas, photo, square);
      });
      return convertToJpeg(thumbnail);
    } finally {
      photo.dispose();
    }
  },
};
