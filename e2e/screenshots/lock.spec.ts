import type { Page } from '@playwright/test';

import sampleLock from '../../dev/sample/sample-lock.json';
import { expect, test } from '../support/fixtures';
import {
  drawNewPattern,
  drawPattern,
  getDotPoints,
  getUnlockSheet,
  submitPassword,
  submitWrongPasswords,
} from '../support/lock-steps';

const PATTERN = [0, 4, 8, 5];

/** Holds the busy states on screen: from now on, the preview's key derivation never finishes. */
async function stallKeyDerivation(page: Page): Promise<void> {
  await page.evaluate(() => {
    crypto.subtle.deriveBits = () => new Promise(() => undefined);
  });
}

test('Lock Setup and the pattern prompt', async ({ page, preview, touch, captureScreenshot }) => {
  await preview.open('/lock');
  await expect(page.getByRole('button', { name: 'Set up lock' })).toBeVisible();
  await captureScreenshot('lock-settings-none');

  await page.getByRole('button', { name: 'Set up lock' }).click();
  await captureScreenshot('lock-setup-password');
  await submitPassword(page, 'short');
  await page.getByRole('button', { name: 'Show password' }).first().click();
  await page.getByRole('button', { name: 'Set lock' }).click();
  await captureScreenshot('lock-setup-password-errors');

  await page.getByRole('radio', { name: 'Pattern' }).click();
  await captureScreenshot('lock-setup-pattern');
  await drawNewPattern(page, touch, PATTERN);
  await captureScreenshot('lock-setup-pattern-confirmed');
  await page.getByRole('button', { name: 'Set lock' }).click();
  await expect(page.getByRole('button', { name: 'Lock now' })).toBeVisible();
  await captureScreenshot('lock-settings-unlocked');

  await page.getByRole('button', { name: /^Remove lock/ }).click();
  await captureScreenshot('lock-pattern-prompt');
  for (const point of await getDotPoints(page, PATTERN)) await touch.drawPath([point]);
  await captureScreenshot('lock-pattern-prompt-tapped');
  await drawPattern(page, touch, [6, 7, 8, 5]);
  await expect(page.getByText('Wrong pattern')).toBeVisible();
  await captureScreenshot('lock-pattern-prompt-wrong');
  await page.getByRole('button', { name: 'Forgot your pattern?' }).click();
  await captureScreenshot('lock-forgot-nothing-protected');
});

test('the Unlock sheet', async ({ page, preview, captureScreenshot }) => {
  await preview.open('/', { journal: 'sample' });
  await page
    .getByRole('button', { name: /^Protected entry/ })
    .first()
    .click();
  await captureScreenshot('lock-unlock-password');

  await submitWrongPasswords(page, 1);
  await captureScreenshot('lock-unlock-wrong');

  await submitPassword(page, sampleLock.password);
  await expect(page.getByRole('heading', { name: 'What Dad said' })).toBeVisible();
  await preview.sendToBackground();
  await captureScreenshot('lock-privacy-overlay');
  await preview.bringToForeground();
  await expect(getUnlockSheet(page)).toBeVisible();
  await captureScreenshot('lock-unlock-after-return');

  await submitWrongPasswords(page, 5);
  await captureScreenshot('lock-unlock-countdown');

  await page.getByRole('button', { name: 'Forgot your password?' }).click();
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await captureScreenshot('lock-forgot');
});

test('changing and removing the lock', async ({ page, preview, captureScreenshot }) => {
  await preview.open('/lock', { journal: 'sample' });
  await expect(page.getByText(/protected entr(y|ies)$/).first()).toBeVisible();
  await captureScreenshot('lock-settings-locked');

  await page.getByRole('button', { name: /^Change lock/ }).click();
  await captureScreenshot('lock-change-current-password');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: /^Remove lock/ }).click();
  await submitPassword(page, sampleLock.password);
  await expect(page.getByRole('button', { name: 'Decrypt all and remove lock' })).toBeVisible();
  await captureScreenshot('lock-remove-confirmation');
});

test('the busy states', async ({ page, preview, captureScreenshot }) => {
  await preview.open('/lock-setup', { journal: 'sample' });
  await submitPassword(page, sampleLock.password);
  await page.getByRole('textbox', { name: 'Confirm password' }).fill('battery staple');
  await stallKeyDerivation(page);
  await submitPassword(page, 'battery staple');
  await page.getByRole('button', { name: 'Change lock' }).click();
  await captureScreenshot('lock-change-progress');

  await preview.restart();
  await page
    .getByRole('button', { name: /^Protected entry/ })
    .first()
    .click();
  await stallKeyDerivation(page);
  await submitPassword(page, sampleLock.password);
  await captureScreenshot('lock-unlock-busy');
});

test('the slow unlock of Expo Go', async ({ page, preview, captureScreenshot }) => {
  await preview.open('/', { journal: 'sample', keyDerivation: 'javascript' });
  await page
    .getByRole('button', { name: /^Protected entry/ })
    .first()
    .click();
  // @noble awaits this function between slices of work. Its progress is a time estimate.
  await page.evaluate(() => {
    Object.assign(globalThis, { scheduler: { yield: () => new Promise(() => undefined) } });
  });
  await submitPassword(page, sampleLock.password);
  await expect(page.getByRole('progressbar', { name: 'Checking your password' })).toBeVisible();
  await captureScreenshot('lock-unlock-progress');
});
