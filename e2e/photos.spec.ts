import type { Locator, Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import type { PreviewDriver } from './support/preview-driver';
import { getPoint } from './support/touch-driver';

async function openEditorWithPhotos(page: Page, preview: PreviewDriver): Promise<void> {
  await preview.open('/editor/new');
  await preview.choosePhotos(getButton(page, 'Add photos'), ['dogs', 'fig', 'stream']);
  await getButton(page, 'Photo 3 of 3').waitFor();
}

async function openViewer(page: Page, preview: PreviewDriver): Promise<Locator> {
  await openEditorWithPhotos(page, preview);
  await getButton(page, 'Save').click();
  await getButton(page, /^Photos/).click();
  await getButton(page, 'Photo 1 of 3').click();
  return page.getByRole('img', { name: 'Photo 1 of 3' });
}

async function getZoomScale(photo: Locator): Promise<number> {
  const imageBox = (await photo.locator('img').boundingBox())!;
  return imageBox.width / (await photo.boundingBox())!.width;
}

test('photos survive a restart', async ({ page, preview }) => {
  await openEditorWithPhotos(page, preview);
  await getButton(page, 'Save').click();
  await getButton(page, /^Photos/).waitFor();

  await preview.restart();
  await getButton(page, /^Photos/).click();

  const images = getButton(page, /^Photo \d of 3$/).locator('img');
  const countDecodedImages = () =>
    images.evaluateAll((all: HTMLImageElement[]) => all.filter((it) => it.naturalWidth > 0).length);
  await expect.poll(countDecodedImages).toBe(3);
});

test('a long press and a drag move a photo', async ({ page, preview, touch }) => {
  await openEditorWithPhotos(page, preview);
  const draggedUri = await getButton(page, 'Photo 1 of 3').locator('img').getAttribute('src');
  const start = await getPoint(getButton(page, 'Photo 1 of 3'));
  const end = await getPoint(getButton(page, 'Photo 3 of 3'));
  const holdFrames = Array.from({ length: 40 }, () => start);
  const dragFrames = Array.from({ length: 11 }, (_, step) => ({
    x: start.x + ((end.x - start.x) * step) / 10,
    y: start.y,
  }));

  await touch.drawPath([...holdFrames, ...dragFrames]);

  await expect(getButton(page, 'Photo 3 of 3').locator('img')).toHaveAttribute('src', draggedUri!);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a swipe shows the next photo', async ({ page, preview, touch }) => {
  const photo = await openViewer(page, preview);

  await touch.swipe(photo, 'left');

  await expect(page.getByText('2 / 3')).toBeVisible();
});

test('a pinch zooms the photo', async ({ page, preview, touch }) => {
  const photo = await openViewer(page, preview);

  await touch.pinch({ center: await getPoint(photo), scale: 3 });

  await expect.poll(() => getZoomScale(photo)).toBeGreaterThan(1.5);
});

test('a double tap zooms in, and another zooms out', async ({ page, preview }) => {
  const photo = await openViewer(page, preview);

  await photo.dblclick();
  await expect.poll(() => getZoomScale(photo)).toBeCloseTo(2.5);

  await photo.dblclick();
  await expect.poll(() => getZoomScale(photo)).toBeCloseTo(1);
});
