import { InvalidInputError } from '../errors';
import { LIMITS } from '../limits';
import { parseInput } from '../validation';
import { ELEMENT_LIMIT_MESSAGE } from './canvas-limits';
import { canvasElementSchema } from './canvas-schemas';
import type { CanvasElement, CanvasPage } from './canvas-types';

export function isPageFull(page: CanvasPage): boolean {
  return page.elements.length >= LIMITS.elementsPerPage;
}

export function assertPageHasCapacity(page: CanvasPage): void {
  if (isPageFull(page)) throw new InvalidInputError(ELEMENT_LIMIT_MESSAGE);
}

export function findElement(page: CanvasPage, elementId: string | null): CanvasElement | null {
  return page.elements.find((element) => element.id === elementId) ?? null;
}

/**
 * Replaces the element that has the same id, or adds `element` in front.
 * Throws InvalidInputError if it is invalid or the page is full.
 */
export function upsertElement(page: CanvasPage, element: CanvasElement): CanvasPage {
  const previousElement = findElement(page, element.id);
  if (previousElement === element) return page;
  parseInput(canvasElementSchema, element);
  if (previousElement === null) {
    assertPageHasCapacity(page);
    return { ...page, elements: [...page.elements, element] };
  }
  const elements = page.elements.map((other) => (other === previousElement ? element : other));
  return { ...page, elements };
}

export function removeElement(page: CanvasPage, elementId: string): CanvasPage {
  const elements = page.elements.filter((element) => element.id !== elementId);
  return elements.length === page.elements.length ? page : { ...page, elements };
}
