import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { SCREEN_SEQUENCES } from '../support/screen-sequences';
import { captureStableScreenshot, emulatePhone, PHONES } from '../support/screenshot-variants';

test.slow();

for (const sequenceName of ['the tabs', 'an entry'] as const) {
  test(`${sequenceName} in the Sand theme on a large phone`, async ({ page, preview, touch }) => {
    await emulatePhone(page, await page.context().newCDPSession(page), PHONES.large);
    await preview.open('/settings', { journal: 'sample' });
    await getButton(page, /^Appearance/).click();
    await page.getByRole('radio', { name: 'Sand' }).click();
    await expect(page.getByRole('radio', { name: 'Sand' })).toBeChecked();

    await SCREEN_SEQUENCES[sequenceName]({
      page,
      preview,
      touch,
      onScreen: (screenName) => captureStableScreenshot(page, `sand-${screenName}.png`),
    });
  });
}
