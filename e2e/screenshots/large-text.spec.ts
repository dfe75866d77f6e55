import { test } from '../support/fixtures';
import { emulateFontScale } from '../support/font-scale';
import { SCREEN_SEQUENCES } from '../support/screen-sequences';
import { captureStableScreenshot, emulatePhone, PHONES } from '../support/screenshot-variants';

test.slow();

for (const [sequenceName, visitScreens] of Object.entries(SCREEN_SEQUENCES)) {
  test(`${sequenceName} with text at 200% on a small phone`, async ({ page, preview, touch }) => {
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
