// Renders each SVG in assets/source to the PNG of the same name in assets.
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromiumPath } from '../e2e/support/chromium-path';

const SOURCE_DIRECTORY = 'assets/source';
const ICON_SIZE_PIXELS = 1024;

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  const page = await browser.newPage({
    viewport: { width: ICON_SIZE_PIXELS, height: ICON_SIZE_PIXELS },
  });
  for (const fileName of await readdir(SOURCE_DIRECTORY)) {
    const svg = await readFile(path.join(SOURCE_DIRECTORY, fileName), 'utf8');
    await page.setContent(`<body style="margin: 0">${svg}</body>`);
    await page.screenshot({
      path: `assets/${path.parse(fileName).name}.png`,
      omitBackground: true,
    });
  }
  await browser.close();
}

void generateIcons();
