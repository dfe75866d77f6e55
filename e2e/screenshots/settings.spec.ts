import { expect, test } from '../support/fixtures';

test('settings of the sample journal', async ({ page, preview, captureScreenshot }) => {
  await preview.open('/settings', { journal: 'sample' });
  await expect(page.getByText(/^Photos \d/)).toBeVisible();
  await captureScreenshot('settings');

  await page.getByRole('button', { name: /^Default category/ }).click();
  await captureScreenshot('settings-default-category');

  await page.getByRole('button', { name: 'New category' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Weekends away with the whole big family');
  await captureScreenshot('settings-new-category');

  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('button', { name: 'Open-source licences' }).scrollIntoViewIfNeeded();
  await captureScreenshot('settings-about');

  await page.getByRole('button', { name: /^Appearance/ }).click();
  await captureScreenshot('settings-appearance');

  await page.getByRole('radio', { name: 'Sand' }).click();
  await expect(page.getByRole('radio', { name: 'Sand' })).toBeChecked();
  await captureScreenshot('settings-appearance-sand');
});

test('licences', async ({ page, preview, captureScreenshot }) => {
  await preview.open('/licenses');
  await captureScreenshot('licenses');

  await page.getByRole('button', { name: /literata/ }).click();
  await expect(page.getByText(/SIL OPEN FONT LICENSE/)).toBeVisible();
  await captureScreenshot('licenses-text');
});

test('settings that do not load', async ({ page, preview, captureScreenshot }) => {
  await preview.open('/settings', { database: 'slow' });
  await page.getByRole('progressbar', { name: 'Loading' }).scrollIntoViewIfNeeded();
  await captureScreenshot('settings-loading');

  await preview.open('/settings', { database: 'failing' });
  await expect(page.getByText('Couldn’t measure your storage.')).toBeVisible();
  await page.getByText('Version').scrollIntoViewIfNeeded();
  await captureScreenshot('settings-error');
});
