import type { Browser, Page } from '@playwright/test';

import sampleLock from '../dev/sample/sample-lock.json';
import { chooseBackup, downloadBackup, getDialog } from './support/backup-steps';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { setPasswordLock, submitPassword } from './support/lock-steps';
import { PreviewDriver } from './support/preview-driver';

const NEW_PASSWORD = 'new phone password';

/** Saves the sample journal in a browser profile of its own, which is then closed. */
async function saveSampleBackup(browser: Browser): Promise<Buffer> {
  const page = await browser.newPage();
  await new PreviewDriver(page).open('/backup', { journal: 'sample' });
  const archive = await downloadBackup(page, getButton(page, 'Save a backup'));
  await expect(getDialog(page, 'Backup saved')).toBeVisible();
  await page.close();
  return archive;
}

function countLoadedImages(page: Page): Promise<number> {
  return page.evaluate(
    () => Array.from(document.images).filter((it) => it.naturalWidth > 0).length,
  );
}

test('a journal moves from one browser profile to a fresh one', async ({
  browser,
  page,
  preview,
}) => {
  test.slow();
  const archive = await saveSampleBackup(browser);

  await test.step('restore from the empty Home, under a new lock', async () => {
    await preview.open('/');
    await getButton(page, 'Restore a backup').click();
    await expect(page.getByRole('heading', { name: 'None yet' })).toBeVisible();
    await chooseBackup(page, preview, archive);
    await getButton(page, 'Restore').click();
    await submitPassword(page, sampleLock.password);
    await getButton(page, 'Set up lock').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await setPasswordLock(page, NEW_PASSWORD);
    await getButton(page, 'Open my journal').click({ timeout: 120_000 });
  });

  await test.step('Home lists the entries, with their pictures', async () => {
    await expect(getButton(page, /Up to the pass/).first()).toBeVisible();
    await expect.poll(() => countLoadedImages(page)).toBeGreaterThan(0);
  });

  await test.step('the protected entry is encrypted, and opens with the new password', async () => {
    expect(await preview.readDatabaseText()).not.toContain('What Dad said');
    await preview.restart();
    await getButton(page, /Protected entry/)
      .first()
      .click();
    await submitPassword(page, NEW_PASSWORD);
    await expect(page.getByRole('heading', { name: 'What Dad said' })).toBeVisible();
  });
});

test('a wrong file is refused with its cause', async ({ page, preview }) => {
  await preview.open('/backup');

  await chooseBackup(page, preview, Buffer.from('Dear diary'));

  await expect(getDialog(page, 'Couldn’t restore the backup')).toContainText(
    'isn’t an Inkfold backup',
  );
});
