import fc from 'fast-check';

import { canvasPagesSchema } from '@/core/canvas/canvas-schemas';
import { PAPER_BACKGROUNDS, type Point } from '@/core/canvas/canvas-types';
import { getPageHistory, type EditorStore } from '@/features/canvas/state/editor-store';
import {
  deleteSelection,
  duplicateSelection,
  moveSelectionLayer,
  selectElement,
  setTool,
} from '@/features/canvas/state/element-actions';
import { redoEdit, undoEdit } from '@/features/canvas/state/history-actions';
import { setPaper } from '@/features/canvas/state/page-actions';
import { finishTextEdit, setEditedText, startNewText } from '@/features/canvas/state/text-actions';

import { openTestEditor } from '../support/builders';
import { buildInk, buildLine, buildPage, buildText } from '../support/canvas-builders';
import {
  createSessionStore,
  createTestStore,
  getElements,
  performGesture,
} from '../support/canvas-store';
import { createTestJournal } from '../support/test-journal';

type Edit = (store: EditorStore) => void;

const point: fc.Arbitrary<Point> = fc.tuple(
  fc.integer({ min: -200, max: 1200 }),
  fc.integer({ min: -200, max: 1600 }),
);
const touchFrames = fc.array(fc.tuple(point, fc.option(point, { freq: 2 })), {
  minLength: 1,
  maxLength: 6,
});

const gestureEdit = fc
  .tuple(fc.constantFrom('pen', 'eraser', 'select'), touchFrames)
  .map(([tool, frames]): Edit => (store) => {
    setTool(store, tool);
    performGesture(store, frames);
    finishTextEdit(store);
  });

const textEdit = fc
  .tuple(point, fc.string({ unit: 'binary' }))
  .map(([origin, text]): Edit => (store) => {
    startNewText(store, origin);
    setEditedText(store, text);
    finishTextEdit(store);
  });

const selectionCommand = fc.oneof(
  fc.constantFrom<Edit>(duplicateSelection, deleteSelection, (store) =>
    moveSelectionLayer(store, 'forward'),
  ),
  touchFrames.map(
    (frames): Edit =>
      (store) =>
        performGesture(store, frames),
  ),
);
const selectionEdit = fc
  .tuple(fc.nat(), selectionCommand)
  .map(([index, command]): Edit => (store) => {
    const elements = getElements(store);
    selectElement(store, elements[index % elements.length]?.id ?? null);
    command(store);
    finishTextEdit(store);
  });

const paperEdit = fc.constantFrom(...PAPER_BACKGROUNDS).map(
  (background): Edit =>
    (store) =>
      setPaper(store, background),
);

const edits = fc.array(fc.oneof(gestureEdit, gestureEdit, textEdit, selectionEdit, paperEdit), {
  minLength: 5,
  maxLength: 25,
  size: 'max',
});

const initialPage = buildPage(
  buildText(),
  buildInk([buildLine(100, 400, 900, 500), buildLine(500, 200, 520, 1200)]),
);

function createEditedStore(editList: readonly Edit[]): EditorStore {
  const store = createTestStore(initialPage);
  editList.forEach((edit) => edit(store));
  return store;
}

function undoEverything(store: EditorStore): void {
  while (getPageHistory(store.getState()).undoStack.length > 0) undoEdit(store);
}

test('any sequence of edits leaves valid pages', () => {
  fc.assert(
    fc.property(edits, (editList) => {
      const { pages } = createEditedStore(editList).getState();

      expect(canvasPagesSchema.safeParse(pages).error).toBeUndefined();
    }),
    { seed: 31, numRuns: 200 },
  );
});

test('undoing everything restores the page', () => {
  fc.assert(
    fc.property(edits, (editList) => {
      const store = createEditedStore(editList);

      undoEverything(store);

      expect(store.getState().page).toBe(initialPage);
    }),
    { seed: 32 },
  );
});

test('redoing everything restores the edited page', () => {
  fc.assert(
    fc.property(edits, (editList) => {
      const store = createEditedStore(editList);
      const editedPage = store.getState().page;
      undoEverything(store);

      while (getPageHistory(store.getState()).redoStack.length > 0) redoEdit(store);

      expect(store.getState().page).toBe(editedPage);
    }),
    { seed: 33 },
  );
});

test('saving and loading returns the same pages', async () => {
  const { journal } = await createTestJournal();

  await fc.assert(
    fc.asyncProperty(edits, async (editList) => {
      const session = await openTestEditor(journal, { title: 'Sketch', pages: [initialPage] });
      const store = createSessionStore(session);
      editList.forEach((edit) => edit(store));

      const entry = await journal.entries.loadEntry(await session.saveEntry());

      expect(entry.content.pages).toEqual(store.getState().pages);
    }),
    { seed: 34, numRuns: 40 },
  );
});
