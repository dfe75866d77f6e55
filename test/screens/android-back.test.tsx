import { renderApp, type RenderedApp } from '../support/render-app';

import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { MOTION_DURATION_MS } from '@/shared/theme/tokens';

import { saveTestEntry } from '../support/builders';
import { buildPage, buildText } from '../support/canvas-builders';
import { openCanvas, typeTextAt } from '../support/canvas-driver';
import { addPhotos, chooseMenuAction, fillField, saveEntry } from '../support/editor-driver';
import { createProtectedDevice } from '../support/lock-steps';
import { pressButton, waitForPathname } from '../support/screen-steps';
import { createTestJournal } from '../support/test-journal';

async function pressAndroidBack(app: RenderedApp): Promise<void> {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await app.advanceTime(MOTION_DURATION_MS);
}

async function openSavedEntry(): Promise<RenderedApp> {
  const { journal, device } = await createTestJournal();
  const pages = [buildPage(buildText({ text: 'Summit' }))];
  const entryId = await saveTestEntry(journal, { title: 'Pass', pages, photoContents: ['ridge'] });
  return renderApp({ device, url: `/entry/${entryId}` });
}

/** Asserts that `name` is on screen, and that Back removes it and nothing else. */
async function expectBackToClose(app: RenderedApp, role: string, name: string | RegExp) {
  const pathname = app.getPathname();
  await screen.findByRole(role, { name });

  await pressAndroidBack(app);

  expect(screen.queryByRole(role, { name })).toBeNull();
  expect(app.getPathname()).toBe(pathname);
}

describe('a sheet', () => {
  it.each([
    ['/editor/new', /^Date/],
    ['/editor/new', 'Category'],
    ['/editor/new', 'Weather'],
    ['/editor/new', 'More'],
    ['/calendar', /choose month and year/],
    ['/categories', 'New category'],
    ['/settings', /Default category/],
    ['/settings', /Appearance/],
    ['/licenses', /literata/],
  ])('on %s that opens with %s closes', async (url, buttonName) => {
    const app = await renderApp({ url });
    await pressButton(app, buttonName);

    await expectBackToClose(app, 'button', 'Close sheet');
  });

  it('with the actions of a photo closes', async () => {
    const app = await renderApp({ url: '/editor/new' });
    await addPhotos(app, ['ridge']);
    await pressButton(app, 'Photo 1 of 1');

    await expectBackToClose(app, 'button', 'Remove photo');
  });

  it('with the actions of a canvas page closes', async () => {
    const app = await renderApp({ url: '/editor/new' });
    await openCanvas(app);
    await pressButton(app, 'Page options');

    await expectBackToClose(app, 'button', 'Close sheet');
  });

  it('for a new category returns to the category picker', async () => {
    const app = await renderApp({ url: '/editor/new' });
    await pressButton(app, 'Category');
    await pressButton(app, 'New category');

    await pressAndroidBack(app);

    expect(screen.getByRole('radio', { name: /Uncategorized/ })).toBeOnTheScreen();
  });

  it('that asks for the secret closes without opening the entry', async () => {
    const { device } = await createProtectedDevice();
    const app = await renderApp({ device });
    await pressButton(app, /^Protected entry/);

    await expectBackToClose(app, 'heading', 'Enter your password');
  });
});

describe('a dialog', () => {
  it('that confirms a deletion closes and keeps the entry', async () => {
    const app = await openSavedEntry();
    await chooseMenuAction(app, 'Delete');

    await expectBackToClose(app, 'heading', 'Delete this entry?');

    expect(await app.journal.lists.listRecentEntries()).toHaveLength(1);
  });

  it('that confirms Discard closes and keeps the text', async () => {
    const app = await renderApp({ url: '/editor/new' });
    await fillField('Title', 'Pass');
    await chooseMenuAction(app, 'Discard');

    await expectBackToClose(app, 'heading', 'Discard this entry?');

    expect((await saveEntry(app)).content.title).toBe('Pass');
  });
});

describe('a full-screen viewer', () => {
  it('of photos closes', async () => {
    const app = await openSavedEntry();
    await pressButton(app, 'Photo 1 of 1');

    await expectBackToClose(app, 'button', 'Close');
  });

  it('of canvas pages closes', async () => {
    const app = await openSavedEntry();
    await pressButton(app, /^Page 1/);

    await expectBackToClose(app, 'img', /^Page 1/);
  });
});

describe('the editor', () => {
  it('closes and keeps a draft', async () => {
    const app = await renderApp({ url: '/editor/new' });
    await fillField('Title', 'Pass');

    await pressAndroidBack(app);

    expect(await screen.findByRole('button', { name: 'Drafts (1)' })).toBeOnTheScreen();
  });

  it('returns from the canvas to the form', async () => {
    const app = await renderApp({ url: '/editor/new' });
    await openCanvas(app);

    await pressAndroidBack(app);

    await waitForPathname(app, '/editor/new');
  });

  it('ends the typing in a canvas text box and stays on the canvas', async () => {
    const app = await renderApp({ url: '/editor/new' });
    await openCanvas(app);
    await typeTextAt(app, { x: 300, y: 300 }, 'Summit');

    await expectBackToClose(app, 'button', 'Finish text');
  });
});
