import type { CanvasElement, CanvasPage } from './canvas-types';
import { doBoxesOverlap } from './geometry';
import { moveItem } from './move-item';

export type LayerDirection = 'forward' | 'backward';

/** The index of the nearest overlapping element in `direction`, or null if there is none. */
export function findLayerTargetIndex(
  page: CanvasPage,
  element: CanvasElement,
  direction: LayerDirection,
): number | null {
  const step = direction === 'forward' ? 1 : -1;
  for (let index = page.elements.indexOf(element) + step; ; index += step) {
    const otherElement = page.elements[index];
    if (otherElement === undefined) return null;
    if (doBoxesOverlap(element, otherElement)) return index;
  }
}

/** Passes the nearest overlapping element, so that each step is visible. */
export function moveLayer(
  page: CanvasPage,
  element: CanvasElement,
  direction: LayerDirection,
): CanvasPage {
  const targetIndex = findLayerTargetIndex(page, element, direction);
  if (targetIndex === null) return page;
  const elements = moveItem(page.elements, page.elements.indexOf(element), targetIndex);
  return { ...page, elements };
}
