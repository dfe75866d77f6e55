import { expect, test } from '../support/fixtures';

test('unreadable journal', async ({ page, preview, captureScreenshot }) => {
  await preview.open('/', { database: 'unreadable' });
  await expect(page.getByRole('alert')).toContainText('couldn’t be read');
  await captureScreenshot('root-error-unreadable');
});

test('journal of a newer version', async ({ page, preview, captureScreenshot }) => {
  await preview.open('/', { database: 'newer' });
  await expect(page.getByRole('alert')).toContainText('newer version');
  await captureScreenshot('root-error-newer');
});

test('unknown link', async ({ page, preview, captureScreenshot }) => {
  await preview.open('/no-such-screen');
  await expect(page.getByText('Page not found')).toBeVisible();
  await captureScreenshot('not-found');
});
