import { LIMITS } from '../limits';

/** Bounds of an element's width and height, in page units. */
export const MIN_ELEMENT_SIZE = 20;
export const MAX_ELEMENT_SIZE = 3000;
/** How much of an element stays on the page, in page units. */
export const MIN_VISIBLE_SIZE = 20;
export const MIN_FONT_SIZE = 8;

export const PAGE_LIMIT_MESSAGE = `An entry can have up to ${LIMITS.pagesPerEntry} pages.`;
export const ELEMENT_LIMIT_MESSAGE = `A page can hold up to ${LIMITS.elementsPerPage} items. Add a page to keep going.`;
export const TEXT_HEIGHT_LIMIT_MESSAGE =
  'This text box is full. Choose a smaller size or start another one.';
