import { CanvasDriver } from '../support/canvas-driver';
import { test } from '../support/fixtures';
import { getPoint } from '../support/touch-driver';

test.describe.configure({ timeout: 360_000 });

test('each tool on a finished page', async ({ page, preview, captureScreenshot }) => {
  const canvas = new CanvasDriver(page);
  await preview.open('/', { journal: 'sample' });
  await canvas.pressButton(/Up to the pass/);
  await canvas.pressButton('Edit');
  await canvas.open();

  await canvas.pressButton('Pen');
  await canvas.chooseOption('Blue');
  await captureScreenshot('canvas-pen');

  await canvas.pressButton('Select');
  await canvas.tapPage(700, 920);
  await captureScreenshot('canvas-selection');

  await canvas.tapPage(200, 930);
  await canvas.pressButton('Edit text');
  await captureScreenshot('canvas-text-edit');
  await canvas.pressButton('Finish text');

  await canvas.pressButton('Paper');
  await captureScreenshot('canvas-paper');

  await canvas.pressButton('Eraser');
  await canvas.pressButton('Zoom in');
  await captureScreenshot('canvas-eraser-zoomed');

  await canvas.pressButton('Photo');
  await captureScreenshot('canvas-photo-sheet');
  await canvas.pressButton('Photo 3 of 3');

  await canvas.pressButton('Page options');
  await captureScreenshot('canvas-page-menu');
  await canvas.pressButton('Delete page');
  await canvas.getButton('Cancel').waitFor();
  await captureScreenshot('canvas-delete-page');
});

test('a new canvas and its limits', async ({ page, preview, captureScreenshot }) => {
  const canvas = new CanvasDriver(page);
  await preview.open('/editor/new');
  await canvas.open();
  await captureScreenshot('canvas-empty');

  await canvas.pressButton('Text');
  await captureScreenshot('canvas-text-tool');

  await canvas.addText('Before I forget', 200, 600);
  const handle = await getPoint(page.getByTestId('selection-handle'));
  await page.mouse.move(handle.x, handle.y);
  await page.mouse.down();
  await page.mouse.move(handle.x - 10, handle.y + 96, { steps: 6 });
  await captureScreenshot('canvas-rotating');
  await page.mouse.up();

  await preview.updateOptions({ storage: 'full' });
  for (let pageCount = 1; pageCount < 20; pageCount += 1) await canvas.pressButton('Add page');
  await canvas.getButton('Retry').waitFor();
  await canvas.pressButton('Add page');
  await captureScreenshot('canvas-storage-full');
});

test('pages in Entry View', async ({ page, preview, captureScreenshot }) => {
  const canvas = new CanvasDriver(page);
  await preview.open('/', { journal: 'sample' });
  await canvas.pressButton(/Up to the pass/);
  await canvas.getButton(/^Page 1,/).scrollIntoViewIfNeeded();
  await captureScreenshot('canvas-entry-view');

  await canvas.pressButton('Next page');
  await canvas.pressButton(/^Page 2,/);
  await captureScreenshot('canvas-full-screen');
});
