import appConfig from '../app.json';
import { expect, test } from './support/fixtures';

const DARK_TEXT_COLOR = 'rgb(240, 242, 235)';

test('the chosen appearance survives a restart', async ({ page, preview }) => {
  await preview.open('/settings');
  await page.getByRole('button', { name: /^Appearance/ }).click();
  await page.getByRole('radio', { name: 'Dark', exact: true }).click();
  await expect(page.getByRole('radio', { name: 'Dark', exact: true })).toBeChecked();

  await preview.open('/settings');

  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS('color', DARK_TEXT_COLOR);
});

test('Settings shows the version of the app', async ({ page, preview }) => {
  await preview.open('/settings');

  await expect(page.getByText(appConfig.expo.version, { exact: true })).toBeVisible();
});
