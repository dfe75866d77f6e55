import { useEffect } from 'react';

import type { CanvasPage } from '@/core/canvas/canvas-types';
import { getPagePhotoIds } from '@/core/canvas/page-photos';
import type { Photo } from '@/core/entries/entry-types';
import { LIMITS } from '@/core/limits';

import type { CanvasFonts } from './canvas-fonts';
import type { PageRenderer } from './page-renderer';
import { usePageRenderer, usePhotoBytesReader } from './use-page-renderer';

const MAX_FULL_SIZE_PHOTO_COUNT = 6;

/** A photo takes 12 MB at full size, so those of a collage are decoded at half the edge length. */
function getMaxPhotoEdgePixels(page: CanvasPage): number {
  const isCollage = getPagePhotoIds(page).length > MAX_FULL_SIZE_PHOTO_COUNT;
  return isCollage ? LIMITS.photoLongEdgePixels / 2 : LIMITS.photoLongEdgePixels;
}

/** Calls `recordPage` when it or `page` changes, and again once the page's photos have loaded. */
export function useLivePage(
  page: CanvasPage,
  photos: readonly Photo[],
  fonts: CanvasFonts,
  recordPage: (renderer: PageRenderer) => void,
): void {
  const renderer = usePageRenderer(fonts);
  const readPhotoBytes = usePhotoBytesReader(photos);

  useEffect(() => {
    renderer.setPage(page);
    recordPage(renderer);
    if (!renderer.hasPendingPhotos(page)) return undefined;

    let isCurrent = true;
    void renderer.loadPhotos(readPhotoBytes, getMaxPhotoEdgePixels(page)).then(() => {
      if (isCurrent) recordPage(renderer);
    });
    return () => {
      isCurrent = false;
    };
  }, [page, readPhotoBytes, recordPage, renderer]);
}
