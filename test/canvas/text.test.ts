import { TEXT_HEIGHT_LIMIT_MESSAGE } from '@/core/canvas/canvas-limits';
import { getCorners } from '@/core/canvas/geometry';
import { getPageHistory } from '@/features/canvas/state/editor-store';
import {
  finishTextEdit,
  setEditedText,
  setTextStyle,
  startNewText,
  startTextEdit,
} from '@/features/canvas/state/text-actions';

import { buildImage, buildPage, buildText } from '../support/canvas-builders';
import { createTestStore, getElements, performGesture } from '../support/canvas-store';

function createStoreWithNewText() {
  const store = createTestStore();
  startNewText(store, [100, 300]);
  return store;
}

test('each keystroke reaches the session', () => {
  const store = createStoreWithNewText();

  setEditedText(store, 'H');

  expect(store.session.updateContent).toHaveBeenLastCalledWith({
    pages: [expect.objectContaining({ elements: [expect.objectContaining({ text: 'H' })] })],
  });
});

test('typing and restyling a box is one undo step', () => {
  const store = createStoreWithNewText();

  setEditedText(store, 'H');
  setEditedText(store, 'Hi');
  setTextStyle(store, { fontSize: 128 });
  finishTextEdit(store);

  expect(getPageHistory(store.getState()).undoStack).toMatchObject([{ elements: [] }]);
});

test('a box that is left blank adds no element and no undo step', () => {
  const store = createStoreWithNewText();

  setEditedText(store, 'H');
  setEditedText(store, ' \n');
  finishTextEdit(store);

  expect(getElements(store)).toEqual([]);
  expect(getPageHistory(store.getState()).undoStack).toEqual([]);
});

test('tapping selected text edits it', () => {
  const text = buildText();
  const store = createTestStore(buildPage(text));
  performGesture(store, [[[150, 150]]]);

  performGesture(store, [[[150, 150]]]);

  expect(store.getState().textEdit?.element.id).toBe(text.id);
});

test('a box that is cleared and retyped keeps its layer', () => {
  const [text, image] = [buildText(), buildImage()];
  const store = createTestStore(buildPage(text, image));
  startTextEdit(store, text);

  setEditedText(store, '');
  setEditedText(store, 'Again');

  expect(getElements(store)).toMatchObject([{ text: 'Again' }, image]);
});

test('a rotated box grows from its first corner', () => {
  const text = buildText({ x: 300, y: 300, rotation: 45 });
  const store = createTestStore(buildPage(text));
  startTextEdit(store, text);

  setEditedText(store, 'Much longer\nthan before');

  const [expectedX, expectedY] = getCorners(text)[0]!;
  expect(getCorners(getElements(store)[0]!)[0]).toEqual([
    expect.closeTo(expectedX),
    expect.closeTo(expectedY),
  ]);
});

test.each([
  ['more than 2,000 characters', 'a'.repeat(2001), 'A text box can have up to 2,000 characters.'],
  ['text taller than 3,000 units', 'a\n'.repeat(47), TEXT_HEIGHT_LIMIT_MESSAGE],
])('refuses %s and keeps the earlier text', (_description, text, expectedMessage) => {
  const store = createStoreWithNewText();
  setEditedText(store, 'Kept');

  expect(() => setEditedText(store, text)).toThrow(expectedMessage);
  expect(getElements(store)).toMatchObject([{ text: 'Kept' }]);
});
