import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { getEntryCards } from './support/locators';

test('a fresh install shows the empty state and no entries', async ({ page, preview }) => {
  await preview.open();

  await expect(page.getByText('Your journal is empty. Write your first entry.')).toBeVisible();
  await expect(page.getByRole('button')).toHaveCount(2);
});

test('Home lists the latest 10 entries', async ({ page, preview }) => {
  await preview.open('/', { journal: 'sample' });

  await expect(getEntryCards(page)).toHaveCount(10);
});

test('Back goes Home from a screen that a link opened', async ({ page, preview }) => {
  await preview.open('/drafts');

  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test.describe('All entries, after an edit far down the list', () => {
  const DEEP_SCROLL_OFFSET = 25_000;
  let cardTop: number;

  /** Scrolls by at most `distance`, as far as the loaded pages reach, and returns the new offset. */
  function scrollList(page: Page, distance: number): Promise<number> {
    return page.getByTestId('entry-list').evaluate((list, top) => {
      list.scrollBy({ top });
      return list.scrollTop;
    }, distance);
  }

  test.beforeEach(async ({ page, preview }) => {
    await preview.open('/entries', { journal: 'large' });
    await expect
      .poll(() => scrollList(page, 2000), { intervals: [100] })
      .toBeGreaterThan(DEEP_SCROLL_OFFSET);

    await expect(async () => {
      const boxes = await Promise.all(
        (await getEntryCards(page).all()).map((card) => card.boundingBox()),
      );
      const visibleBox = boxes.find((box) => box && box.y > 200 && box.y < 600);
      expect(visibleBox).toBeDefined();
      cardTop = Number(visibleBox?.y);
    }).toPass();
    await page.mouse.click(195, cardTop + 20);
    await page.getByRole('button', { name: 'Edit', exact: true }).click();
    await page.getByRole('textbox', { name: 'Title' }).fill('Renamed');
    await page.getByRole('button', { name: 'Save', exact: true }).click();
    await expect(page.getByRole('heading', { name: 'Renamed' })).toBeVisible();
    await page.getByRole('button', { name: 'Back', exact: true }).click();
  });

  test('shows the change at the same scroll position', async ({ page }) => {
    const renamedCard = page.getByRole('button', { name: /^Renamed/ });

    await expect.poll(async () => (await renamedCard.boundingBox())?.y).toBeCloseTo(cardTop, -1);
  });

  test('shows the newest month again on scrolling to the top', async ({ page }) => {
    const monthName = new Date().toLocaleDateString('en-GB', { month: 'long', year: 'numeric' });
    await expect(page.getByRole('button', { name: /^Renamed/ })).toBeVisible();

    await expect.poll(() => scrollList(page, -2000), { intervals: [100] }).toBe(0);

    await expect(page.getByRole('heading', { name: monthName })).toBeInViewport();
  });
});

test('a swipe deletes a draft, and Undo brings it back', async ({ page, preview, touch }) => {
  const draft = page.getByRole('button', { name: /^Letter to Inês/ });
  await preview.open('/drafts', { journal: 'sample' });

  await touch.swipe(draft, 'left');
  await expect(draft).toBeHidden();
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(draft).toBeVisible();
});

test('a swiped draft is deleted on leaving Drafts', async ({ page, preview, touch }) => {
  await preview.open('/drafts', { journal: 'sample' });

  await touch.swipe(page.getByRole('button', { name: /^Letter to Inês/ }), 'left');
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Drafts (1)' })).toBeVisible();
});
