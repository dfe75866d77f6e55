import { test } from '../support/fixtures';
import { emulateFontScale } from '../support/font-scale';
import { SCREEN_TOURS } from '../support/screen-tours';
import { captureStableScreenshot, emulatePhone, PHONES } from '../support/screenshot-variants';

test.slow();

for (const [tourName, visitScreens] of Object.entries(SCREEN_TOURS)) {
  test(`${tourName} with text at 200% on a small phone`, async ({ page, preview, touch }) => {
    await emulatePhone(page, await page.context().newCDPSession(page), PHONES.small);
    await emulateFontScale(page, 2);

    await visitScreens({
      page,
      preview,
      touch,
      onScreen: (screenName) => captureStableScreenshot(page, `large-text-${screenName}.png`),
    });
  });
}
