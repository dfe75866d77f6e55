import { PAGE_LIMIT_MESSAGE } from '@/core/canvas/canvas-limits';
import { getStrokes } from '@/core/canvas/stroke-elements';
import { getPageHistory } from '@/features/canvas/state/editor-store';
import {
  selectElement,
  setTool,
  transformSelection,
} from '@/features/canvas/state/element-actions';
import { redoEdit, undoEdit } from '@/features/canvas/state/history-actions';
import { addPage, deletePage, setPaper, showPage } from '@/features/canvas/state/page-actions';

import { buildImage, buildLine, buildPage } from '../support/canvas-builders';
import { createTestStore, getElements, performGesture } from '../support/canvas-store';
import { createDragFrames } from '../support/canvas-touch';

test.each([
  ['separate elements', 600],
  ['one group', 150],
])('undoing the erasure of A restores A behind B, as %s', (_description, x) => {
  const [strokeA, strokeB] = [buildLine(100, 100, 100, 300), buildLine(x, 100, x, 300)];
  const store = createTestStore();
  const getAllStrokes = () =>
    getElements(store).flatMap((it) => (it.type === 'stroke' ? getStrokes(it) : []));
  performGesture(store, createDragFrames(strokeA));
  performGesture(store, createDragFrames(strokeB));
  setTool(store, 'eraser');
  performGesture(store, [[[100, 200]]]);
  expect(getAllStrokes()).toEqual([strokeB]);

  undoEdit(store);

  expect(getAllStrokes()).toEqual([strokeA, strokeB]);
});

test('undo goes back 50 steps and no further', () => {
  const image = buildImage({ x: 100 });
  const store = createTestStore(buildPage(image));
  selectElement(store, image.id);
  for (let count = 0; count < 55; count += 1) transformSelection(store, { translateX: 1 });

  for (let count = 0; count < 55; count += 1) undoEdit(store);

  expect(getElements(store)).toMatchObject([{ x: 105 }]);
});

test('each page has its own history', () => {
  const [firstPage, secondPage] = [buildPage(), buildPage()];
  const store = createTestStore(firstPage, secondPage);
  setPaper(store, 'mint');
  showPage(store, secondPage.id);
  setPaper(store, 'sky');
  showPage(store, firstPage.id);

  undoEdit(store);

  expect(store.getState().pages).toMatchObject([{ background: 'cream' }, { background: 'sky' }]);
});

test('redo repeats an undone edit', () => {
  const store = createTestStore();
  setPaper(store, 'mint');
  undoEdit(store);

  redoEdit(store);

  expect(store.getState().page.background).toBe('mint');
});

test('a new edit ends redo', () => {
  const store = createTestStore();
  setPaper(store, 'mint');
  undoEdit(store);

  setPaper(store, 'sky');

  expect(getPageHistory(store.getState()).redoStack).toEqual([]);
});

test('an edit keeps the identity of the other pages', () => {
  const otherPage = buildPage(buildImage());
  const store = createTestStore(buildPage(), otherPage);

  performGesture(store, [[[300, 300]]]);

  const [changes] = jest.mocked(store.session.updateContent).mock.lastCall!;
  expect(changes.pages?.[1]).toBe(otherPage);
});

test('the 21st page is refused', () => {
  const store = createTestStore(...Array.from({ length: 20 }, () => buildPage()));

  expect(() => addPage(store)).toThrow(PAGE_LIMIT_MESSAGE);
});

test('deleting the visible page shows the next one', () => {
  const [firstPage, secondPage] = [buildPage(), buildPage()];
  const store = createTestStore(firstPage, secondPage);

  deletePage(store, firstPage.id);

  expect(store.getState()).toMatchObject({ page: secondPage, pages: [secondPage] });
});

test('deleting the only page leaves an empty one', () => {
  const page = buildPage(buildImage());
  const store = createTestStore(page);

  deletePage(store, page.id);

  expect(store.getState()).toMatchObject({ page: { elements: [] }, pages: [{ elements: [] }] });
});
