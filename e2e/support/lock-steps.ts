import type { Locator, Page } from '@playwright/test';

import { expect } from './fixtures';
import { getField } from './locators';
import { getPoint, type Point, type TouchDriver } from './touch-driver';

export function getPasswordField(page: Page): Locator {
  return getField(page, 'Password');
}

export function getUnlockSheet(page: Page): Locator {
  return page.getByRole('dialog', { name: 'Unlock' });
}

/** Fills in Lock Setup, which must be open, and waits until it closes. */
export async function setPasswordLock(page: Page, password: string): Promise<void> {
  await getPasswordField(page).fill(password);
  await page.getByRole('textbox', { name: 'Confirm password' }).fill(password);
  await page.getByRole('button', { name: 'Set lock' }).click();
  await expect(page.getByText('Lock set')).toBeVisible();
}

export async function submitPassword(page: Page, password: string): Promise<void> {
  await getPasswordField(page).fill(password);
  await getPasswordField(page).press('Enter');
}

/** Waits for each attempt to end, which empties the field. */
export async function submitWrongPasswords(page: Page, attemptCount: number): Promise<void> {
  for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex += 1) {
    await submitPassword(page, 'wrong password');
    await expect(getPasswordField(page)).toHaveValue('');
  }
}

/** The centres of the dots on screen, once the sheet or screen has stopped moving. */
export async function getDotPoints(page: Page, dotIndexes: readonly number[]): Promise<Point[]> {
  const grid = page.getByRole('group', { name: 'Pattern grid' });
  await grid.click({ trial: true });
  return Promise.all(dotIndexes.map((index) => getPoint(grid.getByRole('checkbox').nth(index))));
}

/** Sends one touch sample for each dot and none in between, as a very fast swipe does. */
export async function drawPattern(
  page: Page,
  touch: TouchDriver,
  dotIndexes: readonly number[],
): Promise<void> {
  await touch.drawPath(await getDotPoints(page, dotIndexes));
}

/** Draws the pattern twice in Lock Setup, which must be open. */
export async function drawNewPattern(
  page: Page,
  touch: TouchDriver,
  dotIndexes: readonly number[],
): Promise<void> {
  await page.getByRole('radio', { name: 'Pattern' }).click();
  await drawPattern(page, touch, dotIndexes);
  await expect(page.getByRole('heading', { name: 'Draw it again' })).toBeVisible();
  await drawPattern(page, touch, dotIndexes);
  await expect(page.getByRole('heading', { name: 'The patterns match' })).toBeVisible();
}
