import { MAX_ELEMENT_SIZE, TEXT_HEIGHT_LIMIT_MESSAGE } from '@/core/canvas/canvas-limits';
import { canvasTextSchema } from '@/core/canvas/canvas-schemas';
import { PAGE_HEIGHT, PAGE_WIDTH, type Point, type TextElement } from '@/core/canvas/canvas-types';
import { constrainBox } from '@/core/canvas/element-transform';
import { clamp, convertLocalRectToBox } from '@/core/canvas/geometry';
import {
  assertPageHasCapacity,
  findElement,
  removeElement,
  upsertElement,
} from '@/core/canvas/page-elements';
import { FITTED_VIEWPORT } from '@/core/canvas/viewport';
import { InvalidInputError } from '@/core/errors';
import { isBlank, sanitizeText } from '@/core/text/text-input';
import { parseInput } from '@/core/validation';

import type { EditorStore, TextStyle } from './editor-store';
import { selectElement } from './element-actions';
import { commitEdit, continueEdit } from './history-actions';

/** In page units. */
const PAGE_MARGIN = 40;
const MIN_NEW_WRAP_WIDTH = 360;
const DEFAULT_TEXT_POINT: Point = [80, 160];

/** While it is edited, a box can grow as far as the page's right margin. */
export function startTextEdit(store: EditorStore, element: TextElement): void {
  const width = Math.max(element.width, PAGE_WIDTH - PAGE_MARGIN - Math.max(element.x, 0));
  const wrapBox = convertLocalRectToBox({ x: 0, y: 0, width, height: element.height }, element);
  store.setState({
    textEdit: { element: { ...element, ...wrapBox }, origin: [element.x, element.y] },
    selectedElementId: null,
    viewport: FITTED_VIEWPORT,
  });
}

/** Starts a box whose first line is at `point`. It enters the page with its first character. */
export function startNewText(store: EditorStore, point: Point): void {
  const { page, textStyle } = store.getState();
  assertPageHasCapacity(page);
  const height = textStyle.fontSize;
  startTextEdit(store, {
    id: store.createId(),
    type: 'text',
    text: '',
    ...textStyle,
    x: clamp(point[0], 0, PAGE_WIDTH - PAGE_MARGIN - MIN_NEW_WRAP_WIDTH),
    y: clamp(point[1] - height / 2, 0, PAGE_HEIGHT - PAGE_MARGIN - height),
    width: MIN_NEW_WRAP_WIDTH,
    height,
    rotation: 0,
  });
}

/** Starts a box under the page's other text, for the button that replaces a tap on the page. */
export function startNextText(store: EditorStore): void {
  const { page, textStyle } = store.getState();
  const lineYValues = page.elements
    .filter(({ type }) => type === 'text')
    .map(({ y, height }) => y + height + textStyle.fontSize);
  startNewText(store, [DEFAULT_TEXT_POINT[0], Math.max(DEFAULT_TEXT_POINT[1], ...lineYValues)]);
}

/** Keeps the top-left corner fixed, also in a rotated box. */
function fitBoxToText(store: EditorStore, element: TextElement): TextElement {
  const size = store.measureText(element);
  if (size.height > MAX_ELEMENT_SIZE) throw new InvalidInputError(TEXT_HEIGHT_LIMIT_MESSAGE);
  return { ...element, ...constrainBox(convertLocalRectToBox({ x: 0, y: 0, ...size }, element)) };
}

function updateEditedElement(store: EditorStore, changes: Partial<TextElement>): void {
  const { textEdit, page, pageBeforeEdit } = store.getState();
  if (textEdit === null) return;
  const element = { ...textEdit.element, ...changes };
  // Starting from the page before the edit keeps the layer of a box that is cleared and retyped.
  const basePage = pageBeforeEdit ?? page;
  const nextPage = isBlank(element.text)
    ? removeElement(basePage, element.id)
    : upsertElement(basePage, fitBoxToText(store, element));
  store.setState({ textEdit: { ...textEdit, element } });
  continueEdit(store, nextPage);
}

export function setEditedText(store: EditorStore, text: string): void {
  updateEditedElement(store, { text: parseInput(canvasTextSchema, sanitizeText(text)) });
}

/** Also becomes the style of the next new box. */
export function setTextStyle(store: EditorStore, changes: Partial<TextStyle>): void {
  updateEditedElement(store, changes);
  store.setState(({ textStyle }) => ({ textStyle: { ...textStyle, ...changes } }));
}

export function finishTextEdit(store: EditorStore): void {
  const { textEdit, page } = store.getState();
  if (textEdit === null) return;
  commitEdit(store);
  store.setState({ textEdit: null });
  if (findElement(page, textEdit.element.id) !== null) selectElement(store, textEdit.element.id);
}
