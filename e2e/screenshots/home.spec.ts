import { expect, test } from '../support/fixtures';

test('Home and the lists of an empty journal', async ({ page, preview, captureScreenshot }) => {
  await preview.open();
  await expect(page.getByText('Your journal is empty.')).toBeVisible();
  await captureScreenshot('home-empty');

  await preview.open('/entries');
  await expect(page.getByText('No entries yet')).toBeVisible();
  await captureScreenshot('all-entries-empty');

  await preview.open('/on-this-day');
  await expect(page.getByText('Nothing from earlier years')).toBeVisible();
  await captureScreenshot('on-this-day-empty');
});

test('Home and its lists', async ({ page, preview, captureScreenshot }) => {
  await preview.open('/', { journal: 'sample' });
  await expect(page.getByRole('button', { name: /^Up to the pass/ })).toBeVisible();
  await captureScreenshot('home');

  await page.getByRole('button', { name: /^On this day/ }).click();
  await expect(page.getByText('In earlier years')).toBeVisible();
  await captureScreenshot('on-this-day');

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'All entries' }).click();
  await expect(page.getByRole('heading', { name: /\d{4}$/ }).first()).toBeVisible();
  await captureScreenshot('all-entries');
});

test('Drafts', async ({ page, preview, captureScreenshot }) => {
  const deleteButtons = page.getByRole('button', { name: /^Delete draft/ });
  await preview.open('/drafts', { journal: 'sample' });
  await expect(deleteButtons).toHaveCount(2);
  await captureScreenshot('drafts');

  await deleteButtons.first().click();
  await deleteButtons.first().click();
  await expect(page.getByText('No drafts')).toBeVisible();
  await captureScreenshot('drafts-empty-with-undo');
});

test('Home and a list while loading', async ({ page, preview, captureScreenshot }) => {
  await preview.open('/', { database: 'slow' });
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreenshot('home-loading');

  await preview.open('/entries');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreenshot('all-entries-loading');
});

test('Home and a list after a read error', async ({ page, preview, captureScreenshot }) => {
  await preview.open('/', { database: 'failing' });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreenshot('home-error');

  await preview.open('/entries');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreenshot('all-entries-error');
});
