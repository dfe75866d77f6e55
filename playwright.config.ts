import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './e2e/support/chromium-path';

const STATIC_PREVIEW_PORT = process.env.E2E_PORT ?? '8083';
const staticPreviewUrl = `http://127.0.0.1:${STATIC_PREVIEW_PORT}`;

/** PREVIEW_URL selects a preview that is already running. Without it, a static one is built. */
const runningPreviewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: runningPreviewUrl ?? staticPreviewUrl,
    launchOptions: { executablePath: findChromiumPath() },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'behavior', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: `npm run build:preview && npm run serve:preview -- --port ${STATIC_PREVIEW_PORT}`,
        url: staticPreviewUrl,
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        timeout: 1_200_000,
      },
});
