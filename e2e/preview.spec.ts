import { expect, test } from './support/fixtures';

const EMPTY_JOURNAL_MESSAGE = 'Your journal is empty';

test('the sample journal is written once and survives a reload', async ({ page, preview }) => {
  await preview.open('/', { journal: 'sample' });

  await page.reload();

  await expect(page.getByText('Up to the pass')).toBeVisible();
  await expect(page.getByText('Drafts (2)')).toBeVisible();
});

test('the sample journal leaves the empty journal empty', async ({ page, preview }) => {
  await preview.open('/', { journal: 'sample' });

  await preview.open('/', { journal: 'empty' });

  await expect(page.getByText(EMPTY_JOURNAL_MESSAGE)).toBeVisible();
});

test('a wide window shows the app at the width of a phone', async ({ page, preview }) => {
  await page.setViewportSize({ width: 1280, height: 900 });

  await preview.open();

  expect(await page.getByRole('tablist').boundingBox()).toMatchObject({ x: 445, width: 390 });
});

test('a wide window links to the sample journal', async ({ page, preview }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await preview.open();

  await page.getByRole('link', { name: 'the sample journal' }).click();

  await expect(page.getByText('Up to the pass')).toBeVisible();
});

test('the mouse wheel scrolls a row sideways', async ({ page, preview }) => {
  await preview.open('/editor/new?start=canvas');
  await page.getByRole('radio', { name: 'Blue' }).hover();

  await page.mouse.wheel(0, 400);

  await expect(page.getByRole('radio', { name: 'White' })).toBeInViewport();
});

test('a second tab starts when the first one closes', async ({ page, preview, context }) => {
  await preview.open();
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByText('open in another tab')).toBeVisible();

  await page.close();

  await expect(secondPage.getByText(EMPTY_JOURNAL_MESSAGE)).toBeVisible();
});

test('Retry opens a journal that could not be read at first', async ({ page, preview }) => {
  await preview.open('/', { database: 'unreadable' });
  await preview.updateOptions({ database: 'normal' });

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText(EMPTY_JOURNAL_MESSAGE)).toBeVisible();
});
