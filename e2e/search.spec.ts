import type { Locator, Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { getEntryCards } from './support/locators';

function getSearchField(page: Page): Locator {
  return page.getByRole('searchbox', { name: 'Search' });
}

async function saveTaggedEntry(page: Page, title: string, tag: string): Promise<void> {
  await page.getByRole('button', { name: 'New entry' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('textbox', { name: 'Tags' }).fill(tag);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('button', { name: title })).toBeVisible();
}

test('typing "tri" lists only the entry tagged "trip"', async ({ page, preview }) => {
  await preview.open('/');
  await saveTaggedEntry(page, 'Beach day', 'trip');
  await saveTaggedEntry(page, 'Long meeting', 'work');

  await page.getByRole('tab', { name: 'Search' }).click();
  await getSearchField(page).pressSequentially('tri');

  await expect(getEntryCards(page)).toHaveText([/Beach day/]);
});

test('a tag in Entry View searches for that tag', async ({ page, preview }) => {
  await preview.open('/', { journal: 'sample' });
  await page.getByRole('button', { name: /^Up to the pass/ }).click();

  await page.getByRole('link', { name: '#trip' }).click();

  await expect(getSearchField(page)).toHaveValue('#trip');
  await expect(getEntryCards(page).filter({ hasText: 'Autumn on the ridge' })).toBeVisible();
});

test('a new query shows its results from the top', async ({ page, preview }) => {
  await preview.open('/search', { journal: 'sample' });
  await getSearchField(page).fill('famil');
  const firstResult = page.getByRole('button', { name: /^Protected entry/ }).first();
  await firstResult.hover();
  await page.mouse.wheel(0, 1500);
  await expect(firstResult).not.toBeInViewport();

  await getSearchField(page).fill('family');

  await expect(firstResult).toBeInViewport();
});
