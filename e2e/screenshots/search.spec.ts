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

  await page.getByRole('searchbox', { name: 'Search' }).fill('marmot');
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await captureScreenshot('search-no-title-match');

  await preview.updateOptions({ database: 'failing' });
  await page.getByRole('searchbox', { name: 'Search' }).fill('tri');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreenshot('search-error');
});

test('search results with long names', async ({ page, preview, captureScreenshot }) => {
  const title =
    'The long way round the lake, past the boathouse and the old sawmill, to the bench where we saw the kingfisher';
  await preview.open('/');
  await page.getByRole('button', { name: 'New entry' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page
    .getByRole('textbox', { name: 'Tags' })
    .fill('a walk that took the whole day, weather that kept changing, lakeside');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('tab', { name: 'Search' }).click();
  await expect(page.getByText('Most used tags')).toBeVisible();
  await captureScreenshot('search-long-tags');

  await page.getByRole('searchbox', { name: 'Search' }).fill('lake fisher');
  await expect(page.getByTestId('highlight').first()).toBeVisible();
  await captureScreenshot('search-long-title');
});
