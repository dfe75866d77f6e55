import { expect, test } from '../support/fixtures';

const LONG_NAME = 'Weekends away with the whole big family';

test('categories of the sample journal', async ({ page, preview, captureScreenshot }) => {
  await preview.open('/categories', { journal: 'sample' });
  await expect(page.getByRole('button', { name: /^Studio,/ })).toBeVisible();
  await captureScreenshot('categories');

  await page.getByRole('button', { name: 'Options for Studio' }).click();
  await captureScreenshot('categories-options');

  await page.getByRole('button', { name: 'Rename or recolour' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('travel');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Category already exists')).toBeVisible();
  await captureScreenshot('categories-edit-duplicate');

  await page.getByRole('textbox', { name: 'Name' }).fill(LONG_NAME);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreenshot('categories-long-name');

  await page.getByRole('button', { name: `Options for ${LONG_NAME}` }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText(/stay in your journal/)).toBeVisible();
  await captureScreenshot('categories-delete');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: new RegExp(`^${LONG_NAME},`) }).click();
  await expect(page.getByRole('button', { name: /^Colour notes/ }).first()).toBeVisible();
  await captureScreenshot('category-entries');
});

test('categories of an empty journal', async ({ page, preview, captureScreenshot }) => {
  await preview.open('/categories');
  await expect(page.getByText('No categories yet')).toBeVisible();
  await captureScreenshot('categories-empty');

  await page.getByRole('button', { name: 'New category' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Dreams');
  await captureScreenshot('categories-new');

  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByRole('button', { name: /^Dreams,/ }).click();
  await expect(page.getByText('No entries here')).toBeVisible();
  await captureScreenshot('category-empty');

  await preview.open('/category/unknown');
  await expect(page.getByText('Category not found')).toBeVisible();
  await captureScreenshot('category-not-found');
});

test('categories that do not load', async ({ page, preview, captureScreenshot }) => {
  await preview.open('/categories', { database: 'slow' });
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreenshot('categories-loading');

  await preview.open('/categories', { database: 'failing' });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreenshot('categories-error');
});
