import { expect, test } from '../support/fixtures';

test('search in the sample journal', async ({ page, preview, captureScreenshot }) => {
  const field = page.getByRole('searchbox', { name: 'Search' });
  await preview.open('/search', { journal: 'sample' });
  await expect(page.getByText('Most used tags')).toBeVisible();
  await captureScreenshot('search-tags');

  await field.fill('tri');
  await expect(page.getByRole('button', { name: /^Up to the pass/ }).first()).toBeVisible();
  await captureScreenshot('search-titles');

  await field.fill('family');
  await expect(page.getByRole('button', { name: /^Protected entry/ }).first()).toBeVisible();
  await captureScreenshot('search-category');

  await field.fill('bakery');
  await page.getByRole('radio', { name: 'In the text' }).click();
  await expect(page.getByRole('button', { name: /^Up to the pass/ }).first()).toBeVisible();
  await captureScreenshot('search-text');

  await field.fill('a very long query about a zeppelin that nobody ever wrote about');
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await captureScreenshot('search-no-match');
});

test('search in an empty journal', async ({ page, preview, captureScreenshot }) => {
  await preview.open('/search');
  await expect(page.getByText('Find any day')).toBeVisible();
  await captureScreenshot('search-empty');

  await preview.updateOptions({ database: 'failing' });
  await page.getByRole('searchbox', { name: 'Search' }).fill('tri');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreenshot('search-error');
});
