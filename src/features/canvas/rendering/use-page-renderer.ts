import { useEffect, useState } from 'react';

import type { PhotoBytesReader } from '@/core/canvas/image-renderer';
import type { Photo } from '@/core/entries/entry-types';
import { useJournal } from '@/shared/contexts/journal-context';

import type { CanvasFonts } from './canvas-fonts';
import { createPageRenderer, type PageRenderer } from './page-renderer';

/** The renderer's photos and pictures are freed on unmount, so none survives a lock. */
export function usePageRenderer(fonts: CanvasFonts): PageRenderer {
  const [renderer] = useState(() => createPageRenderer(fonts));
  useEffect(() => renderer.release, [renderer]);
  return renderer;
}

export function usePhotoBytesReader(photos: readonly Photo[]): PhotoBytesReader {
  const journal = useJournal();
  return async (photoId) => {
    const photo = photos.find(({ id }) => id === photoId);
    return photo === undefined ? null : journal.photos.readPhotoBytes(photo);
  };
}
