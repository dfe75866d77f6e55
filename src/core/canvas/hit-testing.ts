import type { CanvasElement, Point } from './canvas-types';
import { isPointInBox } from './geometry';
import { createInkHitTest, getStrokes } from './stroke-elements';

function isContentAtPoint(element: CanvasElement, point: Point, tolerance: number): boolean {
  if (element.type !== 'stroke') return isPointInBox(point, element, 0);
  return getStrokes(element).some(createInkHitTest(element, [point, point], tolerance));
}

/**
 * Returns the frontmost element at `point`. Visible content takes precedence over a nearby box,
 * so a photo stays selectable inside a circle that was drawn around it.
 */
export function findElementAtPoint(
  elements: readonly CanvasElement[],
  point: Point,
  tolerance: number,
): CanvasElement | null {
  const candidates = elements
    .filter((element) => isPointInBox(point, element, tolerance))
    .reverse();
  const directHit = candidates.find((element) => isContentAtPoint(element, point, tolerance));
  return directHit ?? candidates[0] ?? null;
}
