import type { Page } from '@playwright/test';

import sampleLock from '../../dev/sample/sample-lock.json';
import { editArchive, editJson, listPaths } from '../../test/support/archive-editing';
import { chooseBackup, downloadBackup, getDialog } from '../support/backup-steps';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { drawNewPattern, setPasswordLock, submitPassword } from '../support/lock-steps';

declare global {
  interface Window {
    resumeHashing(): void;
  }
}

/** Holds a backup or restore at a checksum, so that its progress dialog stays on screen. */
function pauseHashing(page: Page, passedCallCount: number): Promise<void> {
  return page.evaluate((remainingCount) => {
    const digest = crypto.subtle.digest.bind(crypto.subtle);
    const resumed = new Promise<void>((resolve) => (window.resumeHashing = resolve));
    crypto.subtle.digest = async (algorithm, data) => {
      if (remainingCount-- <= 0) await resumed;
      return digest(algorithm, data);
    };
  }, passedCallCount);
}

function resumeHashing(page: Page): Promise<void> {
  return page.evaluate(() => window.resumeHashing());
}

async function closeDialog(page: Page, buttonName: string): Promise<void> {
  await getButton(page, buttonName).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test.slow();

test('saving and restoring', async ({ page, preview, captureScreenshot }) => {
  await preview.open('/backup', { journal: 'sample' });
  await expect(getButton(page, 'Save a backup')).toBeVisible();
  await captureScreenshot('backup');

  await pauseHashing(page, 200);
  await getButton(page, 'Save a backup').click();
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^[34]\d$/);
  await captureScreenshot('backup-saving');
  await getButton(page, 'Cancel').click();
  await resumeHashing(page);
  await expect(page.getByText('Backup cancelled')).toBeVisible();
  const archive = await downloadBackup(page, getButton(page, 'Save a backup'));
  await expect(getDialog(page, 'Backup saved')).toBeVisible();
  await captureScreenshot('backup-saved');

  await preview.open('/backup', { journal: 'empty' });
  await expect(getButton(page, 'Restore a backup')).toBeVisible();
  await captureScreenshot('backup-empty-journal');
  const archiveWithoutPhoto = await editArchive(archive, (members) =>
    members.delete(listPaths(members, 'photos').filter((path) => path.endsWith('.jpg'))[0]),
  );
  await pauseHashing(page, 200);
  await chooseBackup(page, preview, Buffer.from(archiveWithoutPhoto));
  await captureScreenshot('restore-checking');
  await resumeHashing(page);
  await expect(getDialog(page, 'Restore this backup?')).toBeVisible();
  await captureScreenshot('restore-confirm');

  await getButton(page, 'Restore').click();
  await captureScreenshot('restore-password');
  await submitPassword(page, 'wrong password');
  await expect(page.getByText('That isn’t this backup’s password.')).toBeVisible();
  await captureScreenshot('restore-wrong-password');
  await pauseHashing(page, 4);
  await getButton(page, 'Skip protected entries').click();
  await captureScreenshot('restore-progress');
  await resumeHashing(page);
  await expect(getDialog(page, 'Backup restored')).toBeVisible({ timeout: 120_000 });
  await captureScreenshot('restore-summary-partial');

  await preview.open('/backup');
  await chooseBackup(page, preview, archive);
  await getButton(page, 'Restore').click();
  await submitPassword(page, sampleLock.password);
  await expect(getButton(page, 'Set up lock')).toBeVisible();
  await captureScreenshot('restore-lock-needed');
  await closeDialog(page, 'Set up lock');
  await setPasswordLock(page, sampleLock.password);
  await expect(getDialog(page, 'Backup restored')).toBeVisible();
  await captureScreenshot('restore-summary');
});

test('a pattern lock, and errors', async ({ page, preview, touch, captureScreenshot }) => {
  await preview.open('/lock', { journal: 'sample' });
  await getButton(page, /^Change lock/).click();
  await submitPassword(page, sampleLock.password);
  await drawNewPattern(page, touch, [0, 4, 8, 5]);
  await getButton(page, /^(Set|Change) lock$/).click();
  await expect(page.getByText('pattern lock')).toBeVisible();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, /^Backup/).click();

  await getButton(page, 'Save a backup').click();
  await captureScreenshot('backup-new-password');
  await page.getByRole('textbox', { name: 'Confirm password' }).fill('backup password');
  await submitPassword(page, 'backup password');
  const archive = await downloadBackup(page, getButton(page, 'Continue'));
  await closeDialog(page, 'Done');

  const alteredArchive = Buffer.from(archive);
  alteredArchive[archive.indexOf('# Up to the pass')] ^= 1;
  const refusedFiles = {
    'wrong-file': Buffer.from('Dear diary'),
    truncated: archive.subarray(0, 100_000),
    altered: alteredArchive,
    newer: Buffer.from(await editJson(archive, 'manifest.json', (json) => (json.version = 2))),
  };
  for (const [name, file] of Object.entries(refusedFiles)) {
    await chooseBackup(page, preview, file);
    await expect(getDialog(page, 'Couldn’t restore the backup')).toBeVisible();
    await captureScreenshot(`restore-error-${name}`);
    await closeDialog(page, 'OK');
  }

  await chooseBackup(page, preview, archive);
  await getButton(page, 'Restore').click();
  await submitPassword(page, 'backup password');
  await expect(getDialog(page, 'Nothing new to restore')).toBeVisible();
  await captureScreenshot('restore-summary-unchanged');

  await preview.open('/backup', { journal: 'empty', storage: 'available' });
  await preview.updateOptions({ storage: 'full' });
  await chooseBackup(page, preview, archive);
  await getButton(page, 'Restore').click();
  await getButton(page, 'Skip protected entries').click();
  await expect(getDialog(page, 'Couldn’t restore the backup')).toContainText('enough space');
  await captureScreenshot('restore-error-space');
});

test('the reminder, and a journal with no backup', async ({ page, preview, captureScreenshot }) => {
  await preview.open('/', { journal: 'large' });
  await getButton(page, /^Time for a backup/).scrollIntoViewIfNeeded();
  await captureScreenshot('backup-reminder');
  await getButton(page, /^Time for a backup/).click();
  await expect(page.getByRole('heading', { name: 'None yet' })).toBeVisible();
  await captureScreenshot('backup-none');

  await preview.updateOptions({ storage: 'full' });
  await getButton(page, 'Save a backup').click();
  await expect(getDialog(page, 'Couldn’t save the backup')).toBeVisible();
  await captureScreenshot('backup-error-space');
});

test('loading and failing to load', async ({ page, preview, captureScreenshot }) => {
  await preview.open('/backup', { database: 'slow' });
  await captureScreenshot('backup-loading');
  await preview.open('/backup', { database: 'failing' });
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreenshot('backup-load-error');
});
