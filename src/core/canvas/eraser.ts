import type { CanvasElement, CanvasPage } from './canvas-types';
import { getDistance, getMidpoint, isPointInBox } from './geometry';
import type { Segment } from './segment-distance';
import { createInkHitTest, getStrokes, retainStrokes } from './stroke-elements';

function eraseFromElement(
  element: CanvasElement,
  segment: Segment,
  radius: number,
): CanvasElement[] {
  if (element.type !== 'stroke') return [element];
  const boundingRadius = getDistance(...segment) / 2 + radius;
  if (!isPointInBox(getMidpoint(...segment), element, boundingRadius)) return [element];

  const isHit = createInkHitTest(element, segment, radius);
  const remainingStrokes = getStrokes(element).filter((stroke) => !isHit(stroke));
  if (remainingStrokes.length === element.strokeStartIndexes.length) return [element];
  return remainingStrokes.length === 0 ? [] : [retainStrokes(element, remainingStrokes)];
}

/**
 * Removes each stroke within `radius` of the path between two eraser samples.
 * Returns `page` itself when no stroke is hit.
 */
export function eraseStrokes(page: CanvasPage, segment: Segment, radius: number): CanvasPage {
  const elements = page.elements.flatMap((element) => eraseFromElement(element, segment, radius));
  const isUnchanged = page.elements.every((element, index) => element === elements[index]);
  return isUnchanged ? page : { ...page, elements };
}
