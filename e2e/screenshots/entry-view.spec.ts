import sampleLock from '../../dev/sample/sample-lock.json';
import { CanvasDriver } from '../support/canvas-driver';
import { test } from '../support/fixtures';
import { getButton, getField } from '../support/locators';
import { setPasswordLock, submitPassword } from '../support/lock-steps';

const PASSWORD = 'correct horse';

test('an entry with photos and pages', async ({ page, preview, captureScreenshot }) => {
  await preview.open('/', { journal: 'sample' });
  await getButton(page, /Up to the pass/).click();
  await getButton(page, 'Photo 1 of 3').waitFor();
  await captureScreenshot('entry-view');

  await getButton(page, 'Photo 2 of 3').click();
  await captureScreenshot('entry-view-photo-viewer');
  await getButton(page, 'Close').click();

  await getButton(page, 'More').click();
  await captureScreenshot('entry-view-menu');

  await getButton(page, 'Delete').click();
  await getButton(page, 'Cancel').waitFor();
  await captureScreenshot('entry-view-delete-dialog');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Edit').click();
  await getField(page, 'Title').fill('Up to the pass, at last');
  await getButton(page, 'Back').click();
  await getButton(page, 'Continue your unsaved changes').waitFor();
  await captureScreenshot('entry-view-draft-hint');
});

test('an untitled entry with many photos', async ({ page, preview, captureScreenshot }) => {
  await preview.open('/editor/new');
  await preview.choosePhotos(getButton(page, 'Add photos'), [
    ...['autumn-ridge', 'brushes', 'dandelions', 'dogs'],
    ...['fig', 'mountain-trail', 'stream', 'sunset'],
  ]);
  await getButton(page, 'Photo 8 of 8').waitFor();
  await getButton(page, 'Save').click();
  await getButton(page, /Photos/).click();
  await getButton(page, 'Photo 1 of 8').waitFor();
  await captureScreenshot('entry-view-many-photos');
});

test('a missing entry', async ({ page, preview, captureScreenshot }) => {
  await preview.open('/entry/missing');
  await page.getByText('Entry not found').waitFor();
  await captureScreenshot('entry-view-missing');
});

test('an entry that loads slowly or not at all', async ({ page, preview, captureScreenshot }) => {
  await preview.open('/entry/unknown', { database: 'slow' });
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await captureScreenshot('entry-view-loading');

  await preview.open('/entry/unknown', { database: 'failing' });
  await getButton(page, 'Retry').waitFor();
  await captureScreenshot('entry-view-error');
});

test('a protected entry', async ({ page, preview, captureScreenshot }) => {
  await preview.open('/editor/new');
  await getField(page, 'Title').fill('Just for me');
  await preview.choosePhotos(getButton(page, 'Add photos'), ['dogs', 'fig']);
  await page.getByRole('switch', { name: 'Protect' }).click();
  await setPasswordLock(page, PASSWORD);
  await page.getByRole('switch', { name: 'Protect', checked: true }).waitFor();
  await captureScreenshot('editor-protected');

  await getButton(page, 'Save').click();
  await getButton(page, /^Protected entry/).click();
  await getButton(page, 'Photo 1 of 2').waitFor();
  await captureScreenshot('entry-view-protected');
});

test('missing photos and a damaged entry', async ({ page, preview, captureScreenshot }) => {
  await preview.open('/', { journal: 'sample', content: 'damaged' });
  await getButton(page, /^Protected entry/)
    .first()
    .click();
  await submitPassword(page, sampleLock.password);
  await page.getByText('Damaged entry').waitFor();
  await captureScreenshot('entry-view-damaged');
  await getButton(page, 'Back').click();
  await captureScreenshot('home-missing-thumbnails');

  await getButton(page, /^Up to the pass/).click();
  await getButton(page, 'Photo 1 of 3').waitFor();
  await captureScreenshot('entry-view-missing-photos');
  await getButton(page, 'Photo 1 of 3').click();
  await captureScreenshot('entry-view-photo-viewer-missing');
  await getButton(page, 'Close').click();
  await getButton(page, 'Edit').click();
  await new CanvasDriver(page).open();
  await captureScreenshot('canvas-missing-photos');
});

test('right-to-left text', async ({ page, preview, captureScreenshot }) => {
  await preview.open('/editor/new');
  await getField(page, 'Title').fill('يوم على الشاطئ');
  await getField(page, 'Tags').fill('بحر, trip,');
  await getField(page, 'Body').fill(
    'كان الماء باردًا والرمل دافئًا، وبقينا حتى غابت الشمس خلف القوارب.\n\nThen the last bus home.',
  );
  await captureScreenshot('editor-right-to-left');
  await getButton(page, 'Save').click();

  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('شاط');
  await page.getByTestId('highlight').waitFor();
  await captureScreenshot('search-right-to-left');
  await page.getByTestId('highlight').click();
  await getButton(page, 'Edit').waitFor();
  await captureScreenshot('entry-view-right-to-left');
});
