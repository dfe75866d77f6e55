import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

async function saveEntryInCategory(page: Page, title: string, categoryName: string): Promise<void> {
  await page.getByRole('button', { name: 'New entry' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('button', { name: /^Category/ }).click();
  await page.getByRole('radio', { name: categoryName }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('button', { name: title })).toContainText(categoryName);
}

test('both entries of a deleted category show Uncategorized', async ({ page, preview }) => {
  await preview.open('/categories');
  await page.getByRole('button', { name: 'New category' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Travel');
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await saveEntryInCategory(page, 'Beach day', 'Travel');
  await saveEntryInCategory(page, 'Night train', 'Travel');

  await page.getByRole('tab', { name: 'Categories' }).click();
  await page.getByRole('button', { name: 'Options for Travel' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('Its 2 entries stay in your journal')).toBeVisible();
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('tab', { name: 'Home' }).click();

  await expect(page.getByRole('button', { name: /^Beach day/ })).toContainText('Uncategorized');
  await expect(page.getByRole('button', { name: /^Night train/ })).toContainText('Uncategorized');
});
