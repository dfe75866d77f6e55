import { CanvasDriver } from './support/canvas-driver';
import { expect, test as baseTest } from './support/fixtures';
import { getPoint } from './support/touch-driver';

const CREAM = '#F8F0DC';
const BLACK_INK = '#1D2420';

/** The canvas of a new entry, with the pen active. */
const test = baseTest.extend<{ canvas: CanvasDriver }>({
  canvas: async ({ page, preview }, provide) => {
    const canvas = new CanvasDriver(page);
    await preview.open('/editor/new');
    await canvas.open();
    await provide(canvas);
  },
});

test('a rotated, resized and dragged text box reopens as it was left', async ({
  canvas,
  preview,
  touch,
}) => {
  await canvas.addText('Hello', 300, 400);
  const textBox = canvas.getButton(/^Text: Hello/);
  const initialBox = await canvas.getElementBox(textBox);

  await touch.pinch({ center: await getPoint(textBox), rotationDegrees: 43, scale: 2 });
  const center = await getPoint(textBox);
  await touch.drag(center, await canvas.getScreenPoint(600, 900));
  await expect
    .poll(() => canvas.getElementBox(textBox))
    .toEqual({
      centerX: expect.closeTo(600, -1),
      centerY: expect.closeTo(900, -1),
      width: expect.closeTo(initialBox.width * 2, -1),
      height: expect.closeTo(initialBox.height * 2, -1),
    });
  const editedBox = await canvas.getElementBox(textBox);
  await canvas.saveAndReopenEntry(preview);
  await canvas.pressButton('Edit');
  await canvas.open();

  await expect(textBox).toHaveAccessibleName('Text: Hello, rotated 45°');
  expect(await canvas.getElementBox(textBox)).toEqual(editedBox);
});

test('reordered pages show in their new order with their colours', async ({
  canvas,
  preview,
  touch,
}) => {
  await canvas.tapPage(100, 100);
  await canvas.addPage('Mint');
  await canvas.addPage('Kraft');

  const firstSlot = await getPoint(canvas.getButton('Page 1, cream paper'));
  await touch.drag(await getPoint(canvas.getButton('Page 3, kraft paper')), firstSlot);
  await canvas.getButton('Page 1, kraft paper').waitFor();
  await canvas.saveAndReopenEntry(preview);

  for (const [index, color] of ['#D2B48C', CREAM, '#DFF0E3'].entries()) {
    const shownPage = canvas.getButton(new RegExp(`^Page ${index + 1},`));
    await shownPage.click({ trial: true });
    await expect.poll(async () => canvas.readScreenColor(await getPoint(shownPage))).toBe(color);
    await touch.swipe(shownPage, 'left');
  }
});

test('ink starts at the touch-down point', async ({ canvas, touch }) => {
  await canvas.chooseOption('Thick');

  await touch.drag(await canvas.getScreenPoint(200, 500), await canvas.getScreenPoint(800, 500));

  await expect.poll(() => canvas.readPageColor(200, 500)).toBe(BLACK_INK);
});

test('a second finger zooms the page and leaves no ink', async ({ canvas, touch }) => {
  const { x, y } = await canvas.getScreenPoint(500, 700);
  const initialWidth = (await canvas.pageArea.boundingBox())?.width ?? 0;

  await touch.performGesture([
    [{ x: x - 30, y }],
    [{ x: x - 40, y }],
    [
      { x: x - 40, y },
      { x: x + 40, y },
    ],
    [
      { x: x - 80, y },
      { x: x + 80, y },
    ],
  ]);

  await expect
    .poll(async () => (await canvas.pageArea.boundingBox())?.width)
    .toBeCloseTo(initialWidth * 2, 0);
  await expect(canvas.getButton('Undo')).toBeDisabled();
});

test('the eraser removes a stroke that it crosses', async ({ canvas, touch }) => {
  await canvas.chooseOption('Thick');
  await touch.drag(await canvas.getScreenPoint(500, 100), await canvas.getScreenPoint(500, 600));
  await expect.poll(() => canvas.readPageColor(500, 500)).toBe(BLACK_INK);

  await canvas.pressButton('Eraser');
  await touch.drag(await canvas.getScreenPoint(400, 300), await canvas.getScreenPoint(600, 300), 1);

  await expect.poll(() => canvas.readPageColor(500, 500)).toBe(CREAM);
});

test('dragging an unselected stroke moves its ink', async ({ canvas, touch }) => {
  await canvas.chooseOption('Thick');
  await touch.drag(await canvas.getScreenPoint(200, 300), await canvas.getScreenPoint(800, 300));
  await canvas.pressButton('Select');

  await touch.drag(await canvas.getScreenPoint(500, 300), await canvas.getScreenPoint(500, 900));

  await expect.poll(() => canvas.readPageColor(400, 900)).toBe(BLACK_INK);
  expect(await canvas.readPageColor(400, 300)).toBe(CREAM);
});

test('the corner handle resizes a new photo', async ({ canvas, page, preview, touch }) => {
  await preview.choosePhotos(canvas.getButton('Photo'), ['stream']);
  const photo = canvas.getButton('Photo on the page');
  const [center, initialBox] = [await getPoint(photo), await canvas.getElementBox(photo)];
  const handle = await getPoint(page.getByTestId('selection-handle'));

  await touch.drag(handle, { x: (handle.x + center.x) / 2, y: (handle.y + center.y) / 2 });

  await expect
    .poll(async () => (await canvas.getElementBox(photo)).width)
    .toBeCloseTo(initialBox.width / 2, -1);
});

test('text at the bottom of a small page stays in view as it grows', async ({ canvas, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await canvas.pressButton('Text');
  await canvas.tapPage(100, 1380);

  await canvas.textBox.fill(Array.from({ length: 14 }, (_, index) => `Line ${index}`).join('\n'));

  await expect(canvas.textBox).toBeInViewport({ ratio: 1 });
});

test('holding a page at the end of a long strip scrolls it', async ({ canvas, page }) => {
  for (let pageCount = 1; pageCount < 9; pageCount += 1) await canvas.pressButton('Add page');
  await canvas.addPage('Sky');
  const lastPage = canvas.getButton('Page 10, sky paper');
  const strip = page.getByTestId('page-strip');
  await expect(lastPage).toBeInViewport({ ratio: 1 });
  await lastPage.hover();

  await page.mouse.down();
  await expect(lastPage.locator('xpath=../..')).toHaveCSS('z-index', '1');
  const stripStart = await getPoint(strip, 0);
  await page.mouse.move(stripStart.x, stripStart.y, { steps: 5 });
  await expect(strip).toHaveJSProperty('scrollLeft', 0);
  await page.mouse.up();

  await expect(canvas.getButton('Page 1, sky paper')).toBeVisible();
});

test('a pinch zooms a page that is open full screen', async ({ canvas, page, preview, touch }) => {
  await canvas.chooseOption('Thick');
  await touch.drag(await canvas.getScreenPoint(600, 300), await canvas.getScreenPoint(600, 1100));
  await canvas.saveAndReopenEntry(preview);
  await canvas.pressButton(/^Page 1,/);
  const center = await getPoint(page.getByRole('img', { name: /^Page 1,/ }));

  await touch.pinch({ center, scale: 4 });
  await touch.pinch({ center, scale: 4 });

  // The line is 100 units right of the centre, which is 151 points at the maximum zoom.
  await expect.poll(() => canvas.readScreenColor({ ...center, x: center.x + 151 })).toBe(BLACK_INK);
});
