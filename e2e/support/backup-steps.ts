import { readFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';

import { getButton } from './locators';
import type { PreviewDriver } from './preview-driver';

export function getDialog(page: Page, name: string): Locator {
  return page.getByRole('dialog', { name });
}

/** Presses the button that starts the save, and resolves to the downloaded archive. */
export async function downloadBackup(page: Page, button: Locator): Promise<Buffer> {
  const [download] = await Promise.all([page.waitForEvent('download'), button.click()]);
  return readFile(await download.path());
}

/** The file has another name and type than it was saved with, which must not matter. */
export function chooseBackup(page: Page, preview: PreviewDriver, buffer: Buffer): Promise<void> {
  const file = { name: 'renamed.bin', mimeType: 'application/octet-stream', buffer };
  return preview.chooseFiles(getButton(page, 'Restore a backup'), [file]);
}
