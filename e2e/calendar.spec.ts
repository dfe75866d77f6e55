import type { Locator, Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { getPoint } from './support/touch-driver';

function getMonthButton(page: Page, monthName: string): Locator {
  return page.getByRole('button', { name: `${monthName}, choose month and year` });
}

function getDayButton(page: Page, dateText: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^\\w+,? ${dateText}`) });
}

test('a swipe to the left shows the next month', async ({ page, preview, touch }) => {
  await preview.open('/calendar?date=2026-11-10');

  await touch.drag(
    await getPoint(getDayButton(page, '14 November')),
    await getPoint(getDayButton(page, '10 November')),
  );

  await expect(getMonthButton(page, 'December 2026')).toBeVisible();
});

test('the selected day stays selected after a visit to another tab', async ({ page, preview }) => {
  await preview.open('/calendar?date=2026-11-10');
  await getDayButton(page, '14 November').click();

  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByRole('tab', { name: 'Calendar' }).click();

  await expect(page.getByRole('heading', { name: 'Saturday 14' })).toBeVisible();
});

test('Moods returns to Calendar at the pressed month', async ({ page, preview }) => {
  await preview.open('/calendar?date=2026-11-10');

  await page.getByRole('button', { name: 'Moods' }).click();
  await page.getByRole('button', { name: /^March/ }).click();

  await expect(getMonthButton(page, 'March 2026')).toBeVisible();
});

test.describe('the month sheet', () => {
  test.beforeEach(async ({ page, preview }) => {
    await preview.open('/calendar?date=2026-11-10');
    await getMonthButton(page, 'November 2026').click();
  });

  test('closes when it is dragged down', async ({ page, touch }) => {
    const title = page.getByRole('heading', { name: 'Go to month' });
    // A hover waits for the opening transition to end.
    await title.hover();
    const start = await getPoint(title);

    await touch.drag(start, { x: start.x, y: start.y + 200 });

    await expect(page.getByRole('dialog')).toBeHidden();
  });

  test('keeps keyboard focus away from the screen behind it', async ({ page }) => {
    await page.getByRole('heading', { name: 'Go to month' }).hover();

    await page.keyboard.press('Tab');

    await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  });
});

for (const { locale, columnNumber } of [
  { locale: 'en-US', columnNumber: 1 },
  { locale: 'en-GB', columnNumber: 7 },
  { locale: 'en-SD', columnNumber: 2 },
]) {
  test.describe(`in the locale ${locale}`, () => {
    test.use({ locale });

    test(`1 November 2026 is in column ${columnNumber}`, async ({ page, preview }) => {
      await preview.open('/calendar?date=2026-11-01');

      const dayButtons = page.getByRole('button', { name: /^\w+day\b.* 2026$/ });

      await expect(dayButtons.nth(columnNumber - 1)).toHaveAttribute('aria-selected', 'true');
    });
  });
}

test.describe('in São Paulo, where 16 October 2016 had no midnight', () => {
  test.use({ timezoneId: 'America/Sao_Paulo' });

  test('October has days 1 to 31, once each', async ({ page, preview }) => {
    await preview.open('/calendar?date=2016-10-16');

    const dayNumbers = Array.from({ length: 31 }, (_, index) => String(index + 1));
    await expect(getDayButton(page, '\\d+ October 2016')).toHaveText(dayNumbers);
  });
});

test('an entry saved in Auckland keeps its date in Kathmandu', async ({ page, preview }) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Pacific/Auckland' });
  await preview.open('/editor/new?date=2023-01-01');
  await page.getByRole('textbox', { name: 'Title' }).fill('New year');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeHidden();

  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Kathmandu' });

  const card = page.getByRole('button', { name: /^New year/ });
  for (const route of ['/', '/entries', '/calendar?date=2023-01-01']) {
    await preview.open(route);
    await expect(card).toContainText(/\b1 Jan 2023/);
  }
  await card.click();
  await expect(page.getByText(/Sunday,? 1 January 2023/)).toBeVisible();
});
