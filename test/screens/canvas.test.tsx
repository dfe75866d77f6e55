import { renderApp, restartApp } from '../support/render-app';

import { fireEvent, screen } from '@testing-library/react-native';

import { ELEMENT_LIMIT_MESSAGE, PAGE_LIMIT_MESSAGE } from '@/core/canvas/canvas-limits';

import { saveTestEntry, type TestEntryValues } from '../support/builders';
import { buildFullPage, buildPage, buildText } from '../support/canvas-builders';
import {
  openCanvas,
  runAccessibilityAction,
  touchPage,
  typeTextAt,
} from '../support/canvas-driver';
import { loadLatestDraft, saveEntry } from '../support/editor-driver';
import { pressButton } from '../support/screen-steps';
import { createTestJournal } from '../support/test-journal';

async function renderNewCanvas() {
  const app = await renderApp({ url: '/editor/new' });
  await openCanvas(app);
  return app;
}

async function renderSavedEntry(route: 'editor' | 'entry', values: TestEntryValues) {
  const { journal, device } = await createTestJournal();
  const entryId = await saveTestEntry(journal, values);
  return renderApp({ device, url: `/${route}/${entryId}` });
}

async function renderSavedCanvas(values: TestEntryValues) {
  const app = await renderSavedEntry('editor', values);
  await openCanvas(app);
  return app;
}

test('opening the canvas and leaving it makes no draft', async () => {
  const app = await renderNewCanvas();

  await pressButton(app, 'Eraser');
  await pressButton(app, 'Done');
  await app.advanceTime(6000);

  expect((await app.journal.lists.listDrafts(null)).summaries).toEqual([]);
});

test('an entry with only a dot can be saved', async () => {
  const app = await renderNewCanvas();

  await touchPage(app, [[[300, 300]]]);
  await pressButton(app, 'Done');

  const { content } = await saveEntry(app);
  expect(content.pages).toMatchObject([{ elements: [{ type: 'stroke' }] }]);
});

test('text that is still being typed survives a kill in the background', async () => {
  const app = await renderNewCanvas();
  await typeTextAt(app, [100, 300], 'abc');

  await app.setAppStatus('background');

  const { content } = await loadLatestDraft(await restartApp(app));
  expect(content.pages).toMatchObject([{ elements: [{ text: 'abc' }] }]);
});

test('text at the bottom of the page stays when the keyboard closes', async () => {
  const app = await renderNewCanvas();
  await typeTextAt(app, [100, 1380], 'Last line');

  await fireEvent(screen.getByLabelText('Text box'), 'blur');
  await pressButton(app, 'Finish text');

  expect(screen.getByRole('button', { name: 'Text: Last line' })).toBeSelected();
});

test('a failed autosave shows until a retry succeeds', async () => {
  const app = await renderNewCanvas();
  app.device.faults.isStorageFull = true;
  await touchPage(app, [[[300, 300]]]);
  await app.advanceTime(2000);
  expect(await screen.findByText('Not enough storage to save')).toBeOnTheScreen();

  app.device.faults.isStorageFull = false;
  await pressButton(app, 'Retry');

  expect(screen.queryByText('Not enough storage to save')).toBeNull();
});

test('the pen says that a page is full', async () => {
  const app = await renderSavedCanvas({ pages: [buildFullPage()] });
  await pressButton(app, 'Pen');

  await touchPage(app, [[[500, 1000]]]);

  expect(screen.getByText(ELEMENT_LIMIT_MESSAGE)).toBeOnTheScreen();
});

test('Add page names the page limit', async () => {
  const app = await renderSavedCanvas({ pages: Array.from({ length: 20 }, () => buildPage()) });

  await pressButton(app, 'Add page');

  expect(screen.getByText(PAGE_LIMIT_MESSAGE)).toBeOnTheScreen();
});

test('deleting a page with content asks first', async () => {
  const app = await renderSavedCanvas({ pages: [buildPage(buildText()), buildPage()] });

  await runAccessibilityAction('Page 1, cream paper', 'Delete page');
  await pressButton(app, 'Cancel');

  expect(await screen.findByRole('heading', { name: 'Page 1 of 2' })).toBeOnTheScreen();
});

test('a screen reader can move an element', async () => {
  const app = await renderSavedCanvas({ pages: [buildPage(buildText({ x: 100 }))] });

  await runAccessibilityAction('Text: Hello', 'Move right');
  await app.advanceTime(2000);

  const { content } = await loadLatestDraft(app);
  expect(content.pages[0]!.elements).toMatchObject([{ x: 150 }]);
});

test('a screen reader can reorder pages', async () => {
  await renderSavedCanvas({ pages: [buildPage(), { ...buildPage(), background: 'mint' }] });

  await runAccessibilityAction('Page 2, mint paper', 'Move earlier');

  expect(screen.getByRole('button', { name: 'Page 1, mint paper' })).toBeOnTheScreen();
});

test('a photo that is placed twice counts once in the entry', async () => {
  const app = await renderNewCanvas();
  app.device.photoLibrary.selectPhotos(['harbour']);
  await pressButton(app, 'Photo');
  await screen.findByRole('button', { name: 'Photo on the page' });

  await pressButton(app, 'Photo');
  await pressButton(app, 'Photo 1 of 1');
  await app.advanceTime(2000);

  const { content } = await loadLatestDraft(app);
  expect([content.photos.length, content.pages[0]!.elements.length]).toEqual([1, 2]);
});

test('Entry View opens the visible page full screen', async () => {
  const pages = [buildPage(), buildPage(buildText({ text: 'Summit' }))];
  const app = await renderSavedEntry('entry', { pages });
  await pressButton(app, 'Next page');

  await pressButton(app, 'Page 2, cream paper. Summit');

  expect(screen.getByRole('img', { name: 'Page 2, cream paper. Summit' })).toBeOnTheScreen();
});
