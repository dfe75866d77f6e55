import { Skia, type SkCanvas, type SkImage, type SkPicture } from '@shopify/react-native-skia';

import {
  PAGE_HEIGHT,
  PAGE_WIDTH,
  type CanvasElement,
  type CanvasPage,
  type StrokeElement,
  type TextElement,
} from '@/core/canvas/canvas-types';
import type { PhotoBytesReader } from '@/core/canvas/image-renderer';
import { getPagePhotoIds } from '@/core/canvas/page-photos';
import { PAPER_COLORS } from '@/shared/theme/colors';

import type { CanvasFonts } from './canvas-fonts';
import { drawImageElement, drawStrokeElement, drawTextElement } from './draw-element';
import { rasterize, recordPicture } from './offscreen';
import { createPagePhotoCache } from './page-photo-cache';

/**
 * Draws one page at a time, for the editor, Entry View, thumbnails and backups alike.
 * It owns the page's decoded photos and one recorded picture for each text and stroke element.
 */
export interface PageRenderer {
  /** Frees whatever `page` does not use. Call it before loading or drawing that page. */
  setPage(page: CanvasPage): void;
  hasPendingPhotos(page: CanvasPage): boolean;
  loadPhotos(readPhotoBytes: PhotoBytesReader, maxEdgePixels: number): Promise<void>;
  /** Draws in page units, back to front. */
  drawElements(canvas: SkCanvas, elements: readonly CanvasElement[]): void;
  /** The caller disposes the image. */
  rasterizePage(page: CanvasPage, widthPixels: number): SkImage;
  /** Frees everything. The renderer can be used again. */
  release(): void;
}

export function getPageHeight(width: number): number {
  return Math.round((width * PAGE_HEIGHT) / PAGE_WIDTH);
}

export function createPageRenderer(fonts: CanvasFonts): PageRenderer {
  const photoCache = createPagePhotoCache();
  const elementPictures = new Map<CanvasElement, SkPicture>();

  function retainPictures(elements: ReadonlySet<CanvasElement>): void {
    for (const [element, picture] of elementPictures) {
      if (elements.has(element)) continue;
      picture.dispose();
      elementPictures.delete(element);
    }
  }

  function getElementPicture(element: TextElement | StrokeElement): SkPicture {
    const cachedPicture = elementPictures.get(element);
    if (cachedPicture !== undefined) return cachedPicture;
    const picture = recordPicture((canvas) => {
      if (element.type === 'text') drawTextElement(canvas, element, fonts);
      else drawStrokeElement(canvas, element);
    });
    elementPictures.set(element, picture);
    return picture;
  }

  function drawElements(canvas: SkCanvas, elements: readonly CanvasElement[]): void {
    for (const element of elements) {
      if (element.type !== 'image') canvas.drawPicture(getElementPicture(element));
      else drawImageElement(canvas, element, photoCache.getPhoto(element.photoId));
    }
  }

  return {
    setPage(page) {
      retainPictures(new Set(page.elements));
      photoCache.retainPhotos(getPagePhotoIds(page));
    },
    hasPendingPhotos: (page) =>
      getPagePhotoIds(page).some((photoId) => photoCache.getPhoto(photoId) === 'loading'),
    loadPhotos: photoCache.loadPhotos,
    drawElements,
    rasterizePage: (page, widthPixels) =>
      rasterize({ width: widthPixels, height: getPageHeight(widthPixels) }, (canvas) => {
        canvas.clear(Skia.Color(PAPER_COLORS[page.background]));
        canvas.scale(widthPixels / PAGE_WIDTH, widthPixels / PAGE_WIDTH);
        drawElements(canvas, page.elements);
      }),
    release() {
      retainPictures(new Set());
      photoCache.retainPhotos([]);
    },
  };
}
