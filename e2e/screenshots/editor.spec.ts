import { expect, test } from '../support/fixtures';
import { getButton, getField } from '../support/locators';

test('a new entry and its sheets', async ({ page, preview, captureScreenshot }) => {
  await preview.open('/editor/new', { journal: 'sample' });
  await getField(page, 'Title').waitFor();
  await captureScreenshot('editor-new');

  await getButton(page, 'Save').click();
  await page.getByRole('alert').waitFor();
  await captureScreenshot('editor-blank-save');

  await getField(page, 'Title').fill('A slow Sunday');
  await getField(page, 'Tags').fill('home, r');
  await getButton(page, /^Add #/)
    .first()
    .waitFor();
  await captureScreenshot('editor-tag-suggestions');

  for (const [buttonName, screenshotName] of [
    [/^Date/, 'editor-date-sheet'],
    [/^Category/, 'editor-category-sheet'],
    [/^Weather/, 'editor-weather-sheet'],
    ['More', 'editor-menu'],
  ] as const) {
    await getButton(page, buttonName).click();
    await captureScreenshot(screenshotName);
    await getButton(page, 'Close sheet').click();
  }

  await getButton(page, 'More').click();
  await getButton(page, 'Discard').click();
  await getButton(page, 'Keep editing').waitFor();
  await captureScreenshot('editor-discard-dialog');
});

test('an entry with photos and pages', async ({ page, preview, captureScreenshot }) => {
  await preview.open('/', { journal: 'sample' });
  await getButton(page, /Up to the pass/).click();
  await getButton(page, 'Edit').click();
  await getField(page, 'Title').fill('Up to the pass, at last');
  await expect(page.getByText(/^Draft saved/)).toBeVisible();
  await captureScreenshot('editor-filled');

  await getButton(page, 'Photo 1 of 3').click();
  await captureScreenshot('editor-photo-sheet');

  await getButton(page, 'Remove photo').click();
  await getButton(page, 'Remove').waitFor();
  await captureScreenshot('editor-remove-photo-dialog');
});

test('limits and faults', async ({ page, preview, captureScreenshot }) => {
  await preview.open('/editor/new', { photoPermission: 'denied' });
  await getField(page, 'Title').fill('The long way round the lake, twice, because we lost the map');
  await getField(page, 'Title').fill('x'.repeat(121));
  await getField(page, 'Tags').fill('lake, a tag of exactly thirty chars,');
  await getField(page, 'Tags').fill('x'.repeat(31));
  await captureScreenshot('editor-limits');

  await getField(page, 'Title').fill('Round the lake');
  await getField(page, 'Tags').fill('map,');
  await getButton(page, 'Add photos').click();
  await getButton(page, 'Open settings').waitFor();
  await captureScreenshot('editor-permission-hint');

  await preview.updateOptions({ photoPermission: 'granted' });
  await preview.chooseFiles(getButton(page, 'Add photos'), [
    { name: 'damaged.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not an image') },
  ]);
  await getButton(page, 'OK').waitFor();
  await captureScreenshot('editor-unreadable-photo');
  await getButton(page, 'OK').click();

  await preview.updateOptions({ storage: 'full' });
  await getField(page, 'Body').fill('The second lap was quicker.');
  await getButton(page, 'Retry').waitFor();
  await captureScreenshot('editor-storage-full');

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').waitFor();
  await captureScreenshot('editor-leave-dialog');
});

test('denied photo access on the canvas', async ({ page, preview, captureScreenshot }) => {
  await preview.open('/editor/new?start=canvas', { photoPermission: 'denied' });
  await getButton(page, 'Photo').click();
  await getButton(page, 'Open settings').waitFor();
  await captureScreenshot('editor-canvas-permission-dialog');
});

test('an import in progress', async ({ page, preview, captureScreenshot }) => {
  await preview.open('/editor/new');
  // The third photo never finishes decoding.
  await page.evaluate(() => {
    const decodeImage = window.createImageBitmap.bind(window);
    let decodeCount = 0;
    window.createImageBitmap = (source: ImageBitmapSource) =>
      ++decodeCount < 3 ? decodeImage(source) : new Promise(() => undefined);
  });
  await preview.choosePhotos(getButton(page, 'Add photos'), ['dogs', 'fig', 'stream', 'sunset']);
  await page.getByText('Adding photo 3 of 4').waitFor();
  await captureScreenshot('editor-import-progress');

  await getButton(page, 'Back').click();
  await getButton(page, 'Stop and leave').waitFor();
  await captureScreenshot('editor-stop-import-dialog');
});
