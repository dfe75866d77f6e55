import type { CanvasElement, CanvasPage } from './canvas-types';

function isElementOfPhoto(element: CanvasElement, photoId: string): boolean {
  return element.type === 'image' && element.photoId === photoId;
}

function isPhotoOnPage(page: CanvasPage, photoId: string): boolean {
  return page.elements.some((element) => isElementOfPhoto(element, photoId));
}

/** Each photo id appears once, however many elements show it. */
export function getPagePhotoIds(page: CanvasPage): string[] {
  const photoIds = page.elements.flatMap((element) =>
    element.type === 'image' ? [element.photoId] : [],
  );
  return [...new Set(photoIds)];
}

export function isPhotoOnPages(pages: readonly CanvasPage[], photoId: string): boolean {
  return pages.some((page) => isPhotoOnPage(page, photoId));
}

/** Pages that do not show the photo keep their identity, and so does `pages` if none does. */
export function removePhotoFromPages(
  pages: readonly CanvasPage[],
  photoId: string,
): readonly CanvasPage[] {
  if (!isPhotoOnPages(pages, photoId)) return pages;
  return pages.map((page) => {
    if (!isPhotoOnPage(page, photoId)) return page;
    const elements = page.elements.filter((element) => !isElementOfPhoto(element, photoId));
    return { ...page, elements };
  });
}
