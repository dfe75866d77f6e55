import { ELEMENT_LIMIT_MESSAGE } from '@/core/canvas/canvas-limits';
import { duplicateSelection, selectElement } from '@/features/canvas/state/element-actions';
import { undoEdit } from '@/features/canvas/state/history-actions';

import {
  buildFullPage,
  buildImage,
  buildLine,
  buildPage,
  interpolatePoints,
} from '../support/canvas-builders';
import { createTestStore, getElements, performGesture } from '../support/canvas-store';
import { createDragFrames, createPinchFrames } from '../support/canvas-touch';

const image = buildImage({ x: 100, y: 100, width: 200, height: 200 });

function createStoreWithSelection() {
  const store = createTestStore(buildPage(image));
  selectElement(store, image.id);
  return store;
}

test('a drag moves the element under the finger without a tap first', () => {
  const store = createTestStore(buildPage(image));

  performGesture(store, createDragFrames(buildLine(150, 150, 450, 550)));

  expect(getElements(store)).toMatchObject([{ x: 400, y: 500 }]);
});

test('a drag of 30 events is one undo step', () => {
  const store = createStoreWithSelection();
  performGesture(store, createDragFrames(interpolatePoints([100, 100], [400, 500], 30)));
  expect(getElements(store)).toMatchObject([{ x: 400, y: 500 }]);

  undoEdit(store);

  expect(getElements(store)).toMatchObject([{ x: 100, y: 100 }]);
});

test('a drag on empty paper does not move the selection', () => {
  const store = createStoreWithSelection();

  performGesture(store, createDragFrames(buildLine(700, 700, 800, 900)));

  expect(getElements(store)).toEqual([image]);
});

test('two fingers resize and rotate at once', () => {
  const store = createStoreWithSelection();

  performGesture(store, createPinchFrames([200, 200], { scale: 2, degrees: 88 }));

  expect(getElements(store)).toMatchObject([{ width: expect.closeTo(400), rotation: 90 }]);
});

test('nothing jumps when a second finger lands and the first one lifts', () => {
  const store = createStoreWithSelection();

  performGesture(store, [
    [[200, 200]],
    [[250, 200]],
    [
      [250, 200],
      [700, 900],
    ],
    [null, [700, 900]],
    [null, [700, 930]],
  ]);

  expect(getElements(store)).toEqual([{ ...image, x: 150, y: 130 }]);
});

test('the corner handle resizes and rotates about the centre', () => {
  const store = createStoreWithSelection();

  performGesture(store, createDragFrames(buildLine(316, 316, 200 - 232, 200 + 232)));

  expect(getElements(store)).toMatchObject([
    { x: expect.closeTo(0), width: expect.closeTo(400), rotation: 90 },
  ]);
});

test('without a selection, two fingers on an element zoom the page', () => {
  const store = createTestStore(buildPage(image));

  performGesture(store, createPinchFrames([200, 200], { scale: 2 }));

  expect(store.getState()).toMatchObject({
    viewport: { zoom: expect.closeTo(2) },
    page: { elements: [image] },
  });
});

test('selecting does not change the session', () => {
  const store = createTestStore(buildPage(image));

  performGesture(store, [[[200, 200]]]);

  expect(store.getState().selectedElementId).toBe(image.id);
  expect(store.session.updateContent).not.toHaveBeenCalled();
});

test('a duplicate is offset, in front and selected', () => {
  const store = createStoreWithSelection();

  duplicateSelection(store);

  const id = store.getState().selectedElementId;
  expect(getElements(store)).toEqual([image, { ...image, id, x: 140, y: 140 }]);
});

test('a full page refuses a duplicate', () => {
  const page = buildFullPage();
  const store = createTestStore(page);
  selectElement(store, page.elements[0]!.id);

  expect(() => duplicateSelection(store)).toThrow(ELEMENT_LIMIT_MESSAGE);
});
