import { getStrokes } from '@/core/canvas/stroke-elements';
import { addPhoto, deleteSelection, setTool } from '@/features/canvas/state/element-actions';
import { undoEdit } from '@/features/canvas/state/history-actions';

import { openTestEditor } from '../support/builders';
import { buildInk, buildLine, buildPage, interpolatePoints } from '../support/canvas-builders';
import { createSessionStore, performGesture } from '../support/canvas-store';
import { createDragFrames } from '../support/canvas-touch';
import { createTestJournal, launchJournal } from '../support/test-journal';

test('600 handwriting strokes are written, saved and reopened whole', async () => {
  const { journal, device } = await createTestJournal();
  const session = await openTestEditor(journal);
  const store = createSessionStore(session);
  const strokes = Array.from({ length: 600 }, (_, index) => {
    const [x, y] = [50 + (index % 30) * 30, 60 + Math.floor(index / 30) * 64];
    return interpolatePoints([x, y], [x + 20, y + 40], 10);
  });
  for (const [index, stroke] of strokes.entries()) {
    const wordPauseMs = Math.floor(index / 5) * 2000;
    performGesture(store, createDragFrames(stroke), { startTime: index * 300 + wordPauseMs });
  }

  const entryId = await session.saveEntry();
  const entry = await (await launchJournal(device)).entries.loadEntry(entryId);

  const elements = entry.content.pages[0]!.elements;
  expect(elements.flatMap((it) => (it.type === 'stroke' ? getStrokes(it) : []))).toEqual(strokes);
});

test('an erased line stays erased after reopening, on its page only', async () => {
  const { journal, device } = await createTestJournal();
  const line = buildLine(500, 100, 500, 600);
  const pages = [buildPage(buildInk([line])), buildPage(buildInk([line]))];
  const session = await openTestEditor(journal, { pages });
  const store = createSessionStore(session);
  setTool(store, 'eraser');

  performGesture(store, createDragFrames(buildLine(400, 300, 600, 300)));
  const entryId = await session.saveEntry();

  const entry = await (await launchJournal(device)).entries.loadEntry(entryId);
  expect(entry.content.pages).toEqual([{ ...pages[0], elements: [] }, pages[1]]);
});

test('an image that is deleted, autosaved and restored by undo is intact', async () => {
  const { journal, device } = await createTestJournal();
  const session = await openTestEditor(journal, { photoContents: ['harbour'] });
  const photo = session.getState().content!.photos[0]!;
  const expectedBytes = await journal.photos.readPhotoBytes(photo);
  const store = createSessionStore(session);
  addPhoto(store, photo);

  deleteSelection(store);
  await session.flushDraft();
  undoEdit(store);
  const entryId = await session.saveEntry();

  const reopenedJournal = await launchJournal(device);
  const { content } = await reopenedJournal.entries.loadEntry(entryId);
  expect(content.pages).toMatchObject([{ elements: [{ type: 'image', photoId: photo.id }] }]);
  expect(await reopenedJournal.photos.readPhotoBytes(content.photos[0]!)).toEqual(expectedBytes);
});
