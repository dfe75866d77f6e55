import { expect, test } from './support/fixtures';
import { getButton, getField } from './support/locators';

test('a new entry appears on Home, marks its day and survives a restart', async ({
  page,
  preview,
}) => {
  await preview.open();
  await getButton(page, 'New entry').click();
  await expect(getField(page, 'Title')).toBeFocused();
  await page.keyboard.type('Beach day');
  await page.getByRole('radio', { name: 'Good' }).click();
  await getButton(page, 'Weather').click();
  await page.getByRole('radio', { name: 'Sunny' }).click();
  await getField(page, 'Tags').pressSequentially('sea, trip');
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Beach day, .*Good mood/)).toBeVisible();

  await preview.restart();
  await getButton(page, /^Beach day/).click();
  await expect(page.getByText('Sunny')).toBeVisible();
  await expect(page.getByRole('link')).toHaveText(['#sea', '#trip']);

  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await expect(getButton(page, /, 1 entry$/)).toBeVisible();
});

test('a blank entry is not saved', async ({ page, preview }) => {
  await preview.open('/editor/new');

  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Add a title, some text, a photo');

  await getButton(page, 'Back').click();
  await expect(page.getByText('Your journal is empty.')).toBeVisible();
});

test('a left entry waits in Drafts until it is saved', async ({ page, preview }) => {
  await preview.open();
  await getButton(page, 'New entry').click();
  await getField(page, 'Title').fill('Half done');
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Drafts (1)')).toBeVisible();
  await expect(getButton(page, /^Half done/)).toBeHidden();

  await getButton(page, 'Drafts (1)').click();
  await getButton(page, /^Half done/).click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('No drafts')).toBeVisible();

  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Half done/)).toBeVisible();
});

test('denied photo access shows the settings hint and leaves the fields working', async ({
  page,
  preview,
}) => {
  await preview.open('/editor/new', { photoPermission: 'denied' });

  await getButton(page, 'Add photos').click();
  await expect(page.getByRole('alert')).toHaveText(
    'Allow photo access in system settings to add pictures',
  );
  await getField(page, 'Body').fill('Still writing');
  await getButton(page, 'Open settings').click();

  await expect.poll(() => preview.getSystemSettingsOpenCount()).toBe(1);
  await expect(getField(page, 'Body')).toHaveValue('Still writing');
});

test('text survives full storage and is saved once there is space', async ({ page, preview }) => {
  await preview.open('/editor/new');
  await getField(page, 'Title').waitFor();
  await preview.updateOptions({ storage: 'full' });
  await getField(page, 'Title').fill('Not lost');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Not enough storage to save');

  await preview.updateOptions({ storage: 'available' });
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Not lost/)).toBeVisible();
});

test('Enter adds a tag and keeps the focus in the field', async ({ page, preview }) => {
  await preview.open('/editor/new');
  await getField(page, 'Tags').click();

  await page.keyboard.type('sea\ntrip\n');

  await expect(getButton(page, /^Remove #/)).toHaveText([/#sea/, /#trip/]);
});

// A browser has no on-screen keyboard, so this covers the toolbar only.
test('the last of 60 typed lines stays above the toolbar on a small phone', async ({
  page,
  preview,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await preview.open('/editor/new');
  await getField(page, 'Body').click();

  await page.keyboard.type(`${'a\n'.repeat(59)}a`);

  const bodyBox = (await getField(page, 'Body').boundingBox())!;
  const statusBox = (await page.getByText('60 words').boundingBox())!;
  expect(bodyBox.height).toBeGreaterThan(640);
  expect(bodyBox.y + bodyBox.height).toBeLessThanOrEqual(statusBox.y);
});

test('the longest possible body scrolls to its end in Entry View', async ({ page, preview }) => {
  const body = `${'Loose stone all the way up. '.repeat(7142)}The end.`;
  await preview.open('/editor/new');
  await getField(page, 'Title').fill('Long');
  await getField(page, 'Body').fill(body);
  await getButton(page, 'Save').click();
  await getButton(page, /^Long/).click();
  await page.getByRole('heading', { name: 'Long' }).hover();
  const lastBlock = page.getByText('The end.');
  await expect(lastBlock).toHaveCount(0);

  await expect(async () => {
    await page.mouse.wheel(0, 200_000);
    await expect(lastBlock).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('an entry keeps its date in another time zone', async ({ page, preview }) => {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setTimezoneOverride', { timezoneId: 'Pacific/Auckland' });
  await preview.open('/editor/new?date=2023-01-01');
  await getField(page, 'Title').fill('New year');
  await getButton(page, 'Save').click();
  await getButton(page, /^New year/).waitFor();

  await devtools.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Kathmandu' });
  await preview.restart();

  await getButton(page, /^New year, .* 1 January 2023/).click();
  await expect(page.getByText(/ 1 January 2023/)).toBeVisible();
  await getButton(page, 'Edit').click();
  await expect(getButton(page, /^Date: .* 1 Jan 2023$/)).toBeVisible();
});

test('Enter in the title moves on to the body', async ({ page, preview }) => {
  await preview.open('/editor/new');
  await getField(page, 'Title').fill('Beach day');

  await page.keyboard.press('Enter');

  await expect(getField(page, 'Body')).toBeFocused();
  await expect(getField(page, 'Title')).toHaveValue('Beach day');
});
