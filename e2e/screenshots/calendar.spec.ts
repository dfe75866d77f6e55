import { expect, test } from '../support/fixtures';

test('Calendar and Moods', async ({ page, preview, captureScreenshot }) => {
  await preview.open('/calendar', { journal: 'sample' });
  await expect(page.getByRole('button', { name: /^Up to the pass/ })).toBeVisible();
  await captureScreenshot('calendar');

  await page.getByRole('button', { name: /choose month and year/ }).click();
  await expect(page.getByRole('dialog', { name: 'Go to month' })).toBeVisible();
  await captureScreenshot('calendar-month-picker');

  await page.getByRole('button', { name: 'Previous year' }).click();
  await page.getByRole('button', { name: /^September/ }).click();
  await expect(page.getByRole('button', { name: 'Today' })).toBeVisible();
  await captureScreenshot('calendar-earlier-month');

  await page.getByRole('button', { name: 'Moods' }).click();
  await expect(page.getByText(/days written/)).toBeVisible();
  await captureScreenshot('moods');
});

test('Calendar and Moods of an empty journal', async ({ page, preview, captureScreenshot }) => {
  await preview.open('/calendar');
  await expect(page.getByText('No entries this day')).toBeVisible();
  await captureScreenshot('calendar-empty');

  await page.getByRole('button', { name: 'Moods' }).click();
  await expect(page.getByText(/No moods in/)).toBeVisible();
  await captureScreenshot('moods-empty');
});

test('Calendar and Moods while loading', async ({ page, preview, captureScreenshot }) => {
  await preview.open('/calendar', { database: 'slow' });
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(2);
  await captureScreenshot('calendar-loading');

  await page.getByRole('button', { name: 'Moods' }).click();
  await expect(page.getByRole('heading', { name: 'Moods' })).toBeVisible();
  await captureScreenshot('moods-loading');
});

test('Calendar and Moods after a read error', async ({ page, preview, captureScreenshot }) => {
  await preview.open('/calendar', { database: 'failing' });
  await expect(page.getByText('Couldn’t load this month')).toBeVisible();
  await captureScreenshot('calendar-error');

  await preview.open('/moods');
  await expect(page.getByText('Couldn’t load this year')).toBeVisible();
  await captureScreenshot('moods-error');
});
