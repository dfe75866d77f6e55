import { renderApp } from '../support/render-app';

import { screen, waitFor } from '@testing-library/react-native';

import type { Photo } from '@/core/entries/entry-types';
import { CanvasCard } from '@/features/entry-editor/attachments/canvas-card';
import { PhotoTile } from '@/features/entry-editor/attachments/photo-tile';

import { createTextPage, openTestEditor, saveTestEntry } from '../support/builders';
import { addPhotos, chooseMenuAction, fillField, saveEntry } from '../support/editor-driver';
import { pressButton, waitForPathname } from '../support/screen-steps';
import { createTestDevice, type TestDevice } from '../support/test-device';
import { createTestJournal } from '../support/test-journal';

// The real components, wrapped to count their renders.
jest.mock('@/features/entry-editor/attachments/canvas-card', () => {
  const actual = jest.requireActual('@/features/entry-editor/attachments/canvas-card');
  return { ...actual, CanvasCard: jest.fn(actual.CanvasCard) };
});
jest.mock('@/features/entry-editor/attachments/photo-tile', () => {
  const actual = jest.requireActual('@/features/entry-editor/attachments/photo-tile');
  return { ...actual, PhotoTile: jest.fn(actual.PhotoTile) };
});

const openNewEntry = () => renderApp({ url: '/editor/new' });
const createContents = (count: number) =>
  Array.from({ length: count }, (_, index) => `photo ${index}`);

function readContents(device: TestDevice, photos: readonly Photo[]): string[] {
  return photos.map(({ fileName }) => Buffer.from(device.files.get(fileName)!).toString());
}

async function openEntryWithPhotos(photoContents: string[]) {
  const { journal, device } = await createTestJournal();
  const entryId = await saveTestEntry(journal, { photoContents });
  return renderApp({ device, url: `/editor/${entryId}` });
}

describe('adding', () => {
  it('opens the picker at once for ?start=photos', async () => {
    const device = createTestDevice();
    device.photoLibrary.selectPhotos(['dogs']);

    await renderApp({ device, url: '/editor/new?start=photos' });

    expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  });

  it('shows progress and disables Save during an import', async () => {
    const app = await openNewEntry();
    const { processor } = app.device.photoLibrary;
    jest.spyOn(processor, 'processImage').mockReturnValue(new Promise(() => undefined));

    await addPhotos(app, ['dogs', 'fig']);

    expect(await screen.findByText('Adding photo 1 of 2')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('asks before leaving during an import', async () => {
    const app = await openNewEntry();
    const { processor } = app.device.photoLibrary;
    jest.spyOn(processor, 'processImage').mockReturnValue(new Promise(() => undefined));
    await addPhotos(app, ['dogs']);

    await pressButton(app, 'Back');

    expect(await screen.findByText('Stop adding photos?')).toBeOnTheScreen();
  });

  it('reports an unreadable photo and adds the others', async () => {
    const app = await openNewEntry();

    await addPhotos(app, ['dogs', null, 'fig']);
    expect(await screen.findByText('1 file couldn’t be read.')).toBeOnTheScreen();
    await pressButton(app, 'OK');

    const { content } = await saveEntry(app);
    expect(readContents(app.device, content.photos)).toEqual(['dogs', 'fig']);
  });

  it('reports the photos that exceed the limit', async () => {
    const app = await openEntryWithPhotos(createContents(29));

    await addPhotos(app, ['dogs', 'fig', 'stream']);

    expect(await screen.findByText('2 photos weren’t added')).toBeOnTheScreen();
    expect(screen.getByText('An entry can have up to 30 photos.')).toBeOnTheScreen();
  });

  it('names the limit instead of opening the picker for a full entry', async () => {
    const app = await openEntryWithPhotos(createContents(30));
    const pickPhotos = jest.spyOn(app.device.photoLibrary.picker, 'pickPhotos');

    await pressButton(app, 'Add photos');

    expect(await screen.findByText('An entry can have up to 30 photos.')).toBeOnTheScreen();
    expect(pickPhotos).not.toHaveBeenCalled();
  });

  it('reports full storage', async () => {
    const app = await openNewEntry();
    await screen.findByLabelText('Title');
    app.device.faults.isStorageFull = true;

    await addPhotos(app, ['dogs']);

    expect(await screen.findByText('Not enough storage to save')).toBeOnTheScreen();
  });

  it('opens system settings from the permission hint', async () => {
    const app = await openNewEntry();
    app.device.photoLibrary.isPermissionGranted = false;
    await pressButton(app, 'Add photos');

    await pressButton(app, 'Open settings');

    expect(app.platform.openSystemSettings).toHaveBeenCalledTimes(1);
  });
});

describe('arranging', () => {
  it('moves a photo with the buttons of its sheet', async () => {
    const app = await openEntryWithPhotos(['dogs', 'fig', 'stream']);

    await pressButton(app, 'Photo 3 of 3');
    await pressButton(app, 'Move left');
    await pressButton(app, 'Close sheet');

    const { content } = await saveEntry(app);
    expect(readContents(app.device, content.photos)).toEqual(['dogs', 'stream', 'fig']);
  });

  it('keeps one photo file after adding three, removing two and saving', async () => {
    const app = await openNewEntry();
    await addPhotos(app, ['dogs', 'fig', 'stream']);

    for (const photoName of ['Photo 1 of 3', 'Photo 1 of 2']) {
      await pressButton(app, photoName);
      await pressButton(app, 'Remove photo');
    }
    await saveEntry(app);

    const fileContents = [...app.device.files.values()].map((file) => Buffer.from(file).toString());
    expect(fileContents).toContain('stream');
    expect(fileContents).not.toContain('dogs');
    expect(fileContents).not.toContain('fig');
  });

  it('keeps no file after adding three photos and discarding', async () => {
    const app = await openNewEntry();
    await addPhotos(app, ['dogs', 'fig', 'stream']);
    await screen.findByRole('button', { name: 'Photo 3 of 3' });

    await chooseMenuAction(app, 'Discard');
    await pressButton(app, 'Discard');
    await waitForPathname(app, '/');

    await waitFor(() => expect(app.device.files.size).toBe(0));
  });

  it('asks before removing a photo that is on a page, and removes it there too', async () => {
    const { journal, device } = await createTestJournal();
    const session = await openTestEditor(journal, { title: 'Dogs', photoContents: ['dogs'] });
    const page = createTextPage('Caption');
    const photoId = session.getState().content!.photos[0]!.id;
    const box = { x: 100, y: 300, width: 400, height: 300, rotation: 0 };
    const image = { ...box, id: journal.createId(), type: 'image', photoId } as const;
    session.updateContent({ pages: [{ ...page, elements: [...page.elements, image] }] });
    const app = await renderApp({ device, url: `/editor/${await session.saveEntry()}` });

    await pressButton(app, 'Photo 1 of 1');
    await pressButton(app, 'Remove photo');
    await pressButton(app, 'Remove');

    expect((await saveEntry(app)).content).toMatchObject({ photos: [], pages: [page] });
  });
});

describe('rendering', () => {
  it('mounts the images of the visible tiles only', async () => {
    await openEntryWithPhotos(createContents(30));

    const images = await screen.findAllByTestId('photo-image');

    expect(images.length).toBeLessThanOrEqual(10);
  });

  it('renders neither the photo tiles nor the canvas thumbnail on a keystroke', async () => {
    const { journal, device } = await createTestJournal();
    const values = { photoContents: ['dogs'], pages: [createTextPage('Caption')] };
    await renderApp({ device, url: `/editor/${await saveTestEntry(journal, values)}` });
    await screen.findByTestId('photo-image');
    const countRenders = () =>
      [PhotoTile, CanvasCard].map((it) => jest.mocked(it).mock.calls.length);
    const renderCountsBefore = countRenders();

    await fillField('Body', 'a');

    expect(countRenders()).toEqual(renderCountsBefore);
  });
});
