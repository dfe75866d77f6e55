import type { Page } from '@playwright/test';

import sampleLock from '../dev/sample/sample-lock.json';
import { expect, test } from './support/fixtures';
import {
  drawNewPattern,
  drawPattern,
  getDotPoints,
  getPasswordField,
  getUnlockSheet,
  setPasswordLock,
  submitPassword,
  submitWrongPasswords,
} from './support/lock-steps';
import type { PreviewDriver } from './support/preview-driver';
import type { TouchDriver } from './support/touch-driver';

const SAMPLE_TITLE = 'What Dad said';
const PATTERN = [0, 4, 8, 5];

async function pressProtectedSampleEntry(page: Page, preview: PreviewDriver): Promise<void> {
  await preview.open('/', { journal: 'sample' });
  await page
    .getByRole('button', { name: /^Protected entry/ })
    .first()
    .click();
}

async function openProtectedSampleEntry(page: Page, preview: PreviewDriver): Promise<void> {
  await pressProtectedSampleEntry(page, preview);
  await submitPassword(page, sampleLock.password);
  await expect(page.getByRole('heading', { name: SAMPLE_TITLE })).toBeVisible();
}

/** Sets a pattern lock, then opens the sheet that asks for it. */
async function openPatternSheet(page: Page, preview: PreviewDriver, touch: TouchDriver) {
  await preview.open('/lock');
  await page.getByRole('button', { name: 'Set up lock' }).click();
  await drawNewPattern(page, touch, PATTERN);
  await page.getByRole('button', { name: 'Set lock' }).click();
  await page.getByRole('button', { name: /^Remove lock/ }).click();
}

/** Records, on each animation frame, whether `text` is in the page with no overlay in front. */
async function monitorUncoveredText(page: Page, text: string) {
  return page.evaluateHandle((monitoredText) => {
    const counts = { frameCount: 0, uncoveredFrameCount: 0 };
    function checkFrame(): void {
      const frontElement = document.elementFromPoint(innerWidth / 2, innerHeight / 4);
      const isCovered = frontElement?.closest('[aria-label="Journal hidden"]');
      counts.frameCount += 1;
      if (!isCovered && document.body.textContent.includes(monitoredText)) {
        counts.uncoveredFrameCount += 1;
      }
      requestAnimationFrame(checkFrame);
    }
    requestAnimationFrame(checkFrame);
    return counts;
  }, text);
}

test('protecting an entry removes its title and body from the database file', async ({
  page,
  preview,
}) => {
  await preview.open('/editor/new');
  await page.getByRole('textbox', { name: 'Title' }).fill('Secret harbour');
  await page.getByRole('textbox', { name: 'Body' }).fill('Under the third lamp post');
  await expect.poll(() => preview.readDatabaseText()).toContain('third lamp post');

  await page.getByRole('switch', { name: 'Protect' }).click();
  await setPasswordLock(page, 'correct horse');
  await expect(page.getByRole('switch', { name: 'Protect' })).toBeChecked();
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByRole('button', { name: /^Protected entry/ })).toBeVisible();
  expect(await preview.readDatabaseText()).not.toMatch(/secret harbour|third lamp post/i);
});

test('five wrong passwords disable input for 30 s, then the correct one opens the entry', async ({
  page,
  preview,
}) => {
  await page.clock.install();
  await pressProtectedSampleEntry(page, preview);

  await submitWrongPasswords(page, 5);
  await expect(page.getByRole('timer')).toHaveText(/Try again in 0:(30|2\d)/);
  await expect(getPasswordField(page)).toBeDisabled();
  await page.clock.fastForward(30_000);
  await submitPassword(page, sampleLock.password);

  await expect(page.getByRole('heading', { name: SAMPLE_TITLE })).toBeVisible();
});

test('no frame shows a protected entry between leaving the app and unlocking again', async ({
  page,
  preview,
}) => {
  await openProtectedSampleEntry(page, preview);

  await preview.sendToBackground();
  const counts = await monitorUncoveredText(page, SAMPLE_TITLE);
  await preview.bringToForeground();
  await getUnlockSheet(page).click({ trial: true });

  const { frameCount, uncoveredFrameCount } = await counts.jsonValue();
  expect(frameCount).toBeGreaterThan(1);
  expect(uncoveredFrameCount).toBe(0);
});

test('a direct link to a protected entry, its editor or its canvas asks for the password', async ({
  page,
  preview,
}) => {
  await openProtectedSampleEntry(page, preview);
  const entryId = new URL(page.url()).pathname.split('/').at(-1);

  for (const route of [`/entry/${entryId}`, `/editor/${entryId}`, `/editor/${entryId}/canvas`]) {
    await preview.open(route);

    await expect(getUnlockSheet(page)).toBeVisible();
    expect(await page.content()).not.toContain(SAMPLE_TITLE);
  }
});

test('a fast swipe selects the dot that it jumps over, and does not drag the sheet', async ({
  page,
  preview,
  touch,
}) => {
  await openPatternSheet(page, preview, touch);

  await drawPattern(page, touch, [0, 8, 5]);

  await expect(page.getByRole('dialog', { name: 'Remove the lock?' })).toBeVisible();
});

test('the trail follows the pointer between dots', async ({ page, preview, touch }) => {
  await openPatternSheet(page, preview, touch);
  const [firstDot] = await getDotPoints(page, [0]);

  await page.mouse.move(firstDot.x, firstDot.y);
  await page.mouse.down();
  await page.mouse.move(firstDot.x + 40, firstDot.y + 40, { steps: 4 });

  const trail = getUnlockSheet(page).locator('path');
  await expect(trail).toHaveAttribute('d', /^M46,46L86(\.\d+)?,86(\.\d+)?$/);
});

test('the pattern can be entered with a keyboard', async ({ page, preview, touch }) => {
  await openPatternSheet(page, preview, touch);

  for (const dotIndex of PATTERN) await page.getByRole('checkbox').nth(dotIndex).press('Enter');
  await page.getByRole('button', { name: 'Done' }).press('Enter');

  await expect(page.getByRole('dialog', { name: 'Remove the lock?' })).toBeVisible();
});
