import { expect, test } from '../support/fixtures';

test('Home and the lists of an empty journal', async ({ page, preview, captureScreenshot }) => {
  await preview.open();
  await expect(page.getByText('Your journal is empty.')).toBeVisible();
  await captureScreenshot('home-empty');

  await preview.open('/entries');
  await expect(page.getByText('No entries yet')).toBeVisible();
  await captureScreenshot('all-entries-empty');

  await preview.open('/on-this-day');
  await expect(page.getByText('Nothing from earlier years')).toBeVisible();
  await captureScreenshot('on-this-day-empty');
});

test('Home and its lists', async ({ page, preview, captureScreenshot }) => {
  await preview.open('/', { journal: 'sample' });
  await expect(page.getByRole('button', { name: /^Up to the pass/ })).toBeVisible();
  await captureScreenshot('home');

  await page.getByRole('button', { name: /^On this day/ }).click();
  await expect(page.getByText('In earlier years')).toBeVisible();
  await captureScreenshot('on-this-day');

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'All entries' }).click();
  await expect(page.getByRole('heading', { name: /\d{4}$/ }).first()).toBeVisible();
  await captureScreenshot('all-entries');
});

test('Drafts', async ({ page, preview, captureScreenshot }) => {
  const deleteButtons = page.getByRole('button', { name: /^Delete draft/ });
  await preview.open('/drafts', { journal: 'sample' });
  await expect(deleteButtons).toHaveCount(2);
  await captureScreenshot('drafts');

  await deleteButtons.first().click();
  await deleteButtons.first().click();
  await expect(page.getByText('No drafts')).toBeVisible();
  await captureScreenshot('drafts-empty-with-undo');
});

test('Home and a list while loading', async ({ page, preview, captureScreenshot }) => {
  await preview.open('/', { database: 'slow' });
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreenshot('home-loading');

  await preview.open('/entries');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreenshot('all-entries-loading');
});

test('Home and a list after a read error', async ({ page, preview, captureScreenshot }) => {
  await preview.open('/', { database: 'failing' });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreenshot('home-error');

  await preview.open('/entries');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreenshot('all-entries-error');
});

test('cards with long, right-to-left and no text', async ({ page, preview, captureScreenshot }) => {
  const title = page.getByRole('textbox', { name: 'Title' });
  const body = page.getByRole('textbox', { name: 'Body' });

  async function saveEntry(): Promise<void> {
    await page.getByRole('button', { name: 'Save', exact: true }).click();
    await expect(title).toBeHidden();
  }

  await preview.open('/editor/new');
  await preview.choosePhotos(page.getByRole('button', { name: 'Add photos' }).first(), ['fig']);
  await expect(page.getByText(/^Draft saved/)).toBeVisible();
  await preview.restart();
  await expect(page.getByRole('button', { name: 'Drafts (1)' })).toBeVisible();
  await captureScreenshot('home-only-drafts');

  await page.getByRole('button', { name: 'Drafts (1)' }).click();
  await expect(page.getByRole('button', { name: /^Photos/ })).toBeVisible();
  await captureScreenshot('drafts-photo');

  await page.getByRole('button', { name: /^Photos/ }).click();
  await saveEntry();

  await preview.open('/editor/new');
  await title.fill('يوم على الشاطئ');
  await body.fill('كان الماء باردًا والرمل دافئًا، وبقينا حتى غابت الشمس خلف القوارب.');
  await saveEntry();

  await preview.open('/editor/new');
  await title.fill(
    'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch, and the long way back',
  );
  await body.fill('The train was late, so we walked. '.repeat(20));
  await page.getByRole('button', { name: /^Category/ }).click();
  await page.getByRole('button', { name: 'New category' }).click();
  await page
    .getByRole('textbox', { name: 'Name' })
    .fill('Weekends away with the whole family 2027');
  await page.getByRole('button', { name: /^Add/ }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await saveEntry();

  await preview.open('/entries');
  await expect(page.getByRole('button', { name: /^Llanfair/ })).toBeVisible();
  await captureScreenshot('all-entries-long-content');
});
