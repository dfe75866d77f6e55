import type { Locator, Page } from '@playwright/test';

/** A string must match the whole accessible name. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

/** The entry cards of the screen in front. A card's name includes its full date. */
export function getEntryCards(page: Page): Locator {
  const cards = page.getByRole('button', { name: /, \w+day,? \d+ \w+ \d{4}, / });
  return cards.and(page.locator(':not([inert] *)'));
}
