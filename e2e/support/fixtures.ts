import { test as baseTest, expect, type Page } from '@playwright/test';

import { PreviewDriver } from './preview-driver';
import { captureScreenshotVariants } from './screenshot-variants';
import { TouchDriver } from './touch-driver';

interface Fixtures {
  readonly preview: PreviewDriver;
  readonly touch: TouchDriver;
  /** Captures the screen in light and dark, at both phone sizes, into screenshots/. */
  readonly captureScreenshot: (name: string) => Promise<void>;
  readonly pageMonitor: void;
}

/** Printed by Chromium itself when it renders WebGL in software. */
const SOFTWARE_WEBGL_MESSAGE = /GPU stall due to ReadPixels|fallback to software WebGL/;

function collectConsoleProblems(page: Page): string[] {
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
  page.on('console', (message) => {
    const isProblem = message.type() === 'warning' || message.type() === 'error';
    if (isProblem && !SOFTWARE_WEBGL_MESSAGE.test(message.text())) problems.push(message.text());
  });
  return problems;
}

/** Aborts and records every request that is not for one of the preview's own files. */
async function blockNetworkRequests(page: Page, previewUrl: URL): Promise<string[]> {
  const blockedUrls: string[] = [];
  await page.context().route(
    (url) => url.origin !== previewUrl.origin,
    (route) => {
      blockedUrls.push(route.request().url());
      return route.abort();
    },
  );
  // No socket is connected, so the hot reload of a dev server cannot restart the app mid-test.
  await page.routeWebSocket(/.*/, (socket) => {
    if (new URL(socket.url()).host !== previewUrl.host) blockedUrls.push(socket.url());
  });
  return blockedUrls;
}

export const test = baseTest.extend<Fixtures>({
  preview: ({ page }, provide) => provide(new PreviewDriver(page)),

  touch: async ({ page }, provide) =>
    provide(new TouchDriver(page, await page.context().newCDPSession(page))),

  captureScreenshot: async ({ page }, provide) => {
    const session = await page.context().newCDPSession(page);
    await provide((name) => captureScreenshotVariants(page, session, name));
  },

  /** Fails any test during which the app uses the network, throws, warns or logs an error. */
  pageMonitor: [
    async ({ page, baseURL }, provide) => {
      const consoleProblems = collectConsoleProblems(page);
      const blockedUrls = await blockNetworkRequests(page, new URL(String(baseURL)));
      await provide();
      expect.soft(blockedUrls, 'network requests').toEqual([]);
      expect.soft(consoleProblems, 'console warnings and errors').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
