import path from 'node:path';

import type { CDPSession, Page } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const MAX_CAPTURE_COUNT = 5;
const SETTLE_FRAME_COUNT = 8;

export const PHONES = {
  small: { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 16 } },
  medium: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  large: { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
};

type Phone = (typeof PHONES)[keyof typeof PHONES];

/** The safe-area insets last as long as `session`. */
export async function emulatePhone(page: Page, session: CDPSession, phone: Phone): Promise<void> {
  await page.setViewportSize(phone.viewport);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: phone.insets });
}

async function waitForRendering(page: Page): Promise<void> {
  await page.waitForFunction(() =>
    Array.from(document.images).every((image) => {
      // A lazy image outside the viewport would never load.
      image.loading = 'eager';
      return image.complete;
    }),
  );
  await page.evaluate(async (frameCount) => {
    for (let index = 0; index < frameCount; index += 1) await new Promise(requestAnimationFrame);
  }, SETTLE_FRAME_COUNT);
}

/** Captures until two pictures in a row are equal. A looping animation ends at the attempt limit. */
export async function captureStableScreenshot(page: Page, fileName: string): Promise<void> {
  let previousPicture: Buffer | undefined;
  for (let attempt = 0; attempt < MAX_CAPTURE_COUNT; attempt += 1) {
    await waitForRendering(page);
    const picture = await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
    if (previousPicture?.equals(picture)) return;
    previousPicture = picture;
  }
}

/** Writes `<name>-<light|dark>-<360|390>.png`, with the safe-area insets of a phone of that size. */
export async function captureScreenshotVariants(
  page: Page,
  session: CDPSession,
  name: string,
): Promise<void> {
  // The medium phone is last, so that a test continues at the size that it started with.
  for (const phone of [PHONES.small, PHONES.medium]) {
    await emulatePhone(page, session, phone);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await captureStableScreenshot(page, `${name}-${colorScheme}-${phone.viewport.width}.png`);
    }
  }
}
