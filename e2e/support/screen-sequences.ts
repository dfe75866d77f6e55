import type { Locator, Page } from '@playwright/test';

import sampleLock from '../../dev/sample/sample-lock.json';
import { downloadBackup, getDialog } from './backup-steps';
import { CanvasDriver } from './canvas-driver';
import { getButton, getField } from './locators';
import { drawNewPattern, getUnlockSheet, submitPassword } from './lock-steps';
import type { PreviewDriver } from './preview-driver';
import type { TouchDriver } from './touch-driver';

interface SequenceContext {
  readonly page: Page;
  readonly preview: PreviewDriver;
  readonly touch: TouchDriver;
  /** Called once for each screen, sheet and dialog, while it is in front. */
  readonly onScreen: (screenName: string) => Promise<void>;
}

/** Opens a sheet with the button `buttonName`, reports it, and closes it again. */
async function visitSheet(
  { page, onScreen }: SequenceContext,
  buttonName: string | RegExp,
  screenName: string,
): Promise<void> {
  await getButton(page, buttonName).click();
  await getButton(page, 'Close sheet').click({ trial: true });
  await onScreen(screenName);
  await getButton(page, 'Close sheet').click();
  await page.getByTestId('scrim').waitFor({ state: 'detached' });
}

/** Opens a screen with the button `buttonName`, reports it once `content` shows, and goes back. */
async function visitStackScreen(
  { page, onScreen }: SequenceContext,
  buttonName: string | RegExp,
  screenName: string,
  content: Locator,
): Promise<void> {
  await getButton(page, buttonName).click();
  await content.first().waitFor();
  await onScreen(screenName);
  await getButton(page, 'Back').click();
}

async function visitTabs(context: SequenceContext): Promise<void> {
  const { page, preview, onScreen } = context;
  await preview.open('/', { journal: 'sample' });
  await getButton(page, /^Up to the pass/).waitFor();
  await onScreen('home');
  await visitStackScreen(context, /^Drafts/, 'drafts', getButton(page, /^Delete draft/));
  await visitStackScreen(
    context,
    'All entries',
    'all-entries',
    page.getByRole('heading', { name: /\d{4}$/ }),
  );

  await page.getByRole('tab', { name: 'Calendar' }).click();
  await page.getByText(/^Mostly/).waitFor();
  await onScreen('calendar');
  await visitSheet(context, /choose month and year/, 'month-picker');
  await visitStackScreen(context, 'Moods', 'moods', page.getByText(/days? written/));

  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByText('Most used tags').waitFor();
  await onScreen('search');
  await page.getByRole('searchbox').fill('tri');
  await page.getByTestId('highlight').first().waitFor();
  await onScreen('search-results');

  await page.getByRole('tab', { name: 'Categories' }).click();
  await getButton(page, /^Studio,/).waitFor();
  await onScreen('categories');
  await visitSheet(context, 'New category', 'new-category');
  await visitSheet(context, 'Options for Studio', 'category-options');

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByText(/^Photos \d/).waitFor();
  await onScreen('settings');
  await visitSheet(context, /^Appearance/, 'appearance');
  await visitStackScreen(context, /^Lock/, 'lock-settings', getButton(page, /^Change lock/));
  await getButton(page, /^Backup/).click();
  await getButton(page, 'Save a backup').waitFor();
  await onScreen('backup');
  await downloadBackup(page, getButton(page, 'Save a backup'));
  await getDialog(page, 'Backup saved').waitFor();
  await onScreen('backup-saved');
}

async function visitEntry(context: SequenceContext): Promise<void> {
  const { page, preview, onScreen } = context;
  await preview.open('/', { journal: 'sample' });
  await getButton(page, /^Protected entry/)
    .first()
    .click();
  await getUnlockSheet(page).waitFor();
  await onScreen('unlock');
  await submitPassword(page, sampleLock.password);
  await getButton(page, 'Edit').waitFor();
  await getButton(page, 'Back').click();

  await getButton(page, /^Up to the pass/).click();
  await getButton(page, 'Photo 1 of 3').waitFor();
  await onScreen('entry-view');
  await getButton(page, 'Photo 2 of 3').click();
  await getButton(page, 'Close').waitFor();
  await onScreen('photo-viewer');
  await getButton(page, 'Close').click();
  await getButton(page, 'More').click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Cancel').click({ trial: true });
  await onScreen('delete-dialog');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Edit').click();
  await getField(page, 'Title').fill('Up to the pass, at last');
  await page.getByText(/^Draft saved/).waitFor();
  await onScreen('editor');
  await visitSheet(context, /^Date/, 'date-sheet');
  await visitSheet(context, /^Category/, 'category-sheet');
  await visitSheet(context, /^Weather/, 'weather-sheet');
  await visitSheet(context, 'Photo 1 of 3', 'photo-sheet');

  await new CanvasDriver(page).open();
  await onScreen('canvas');
  await getButton(page, 'Pen').click();
  await onScreen('canvas-pen');
  await visitSheet(context, 'Photo', 'canvas-photo-sheet');
}

async function visitFreshInstall(context: SequenceContext): Promise<void> {
  const { page, preview, touch, onScreen } = context;
  await preview.open('/', { photoPermission: 'denied' });
  await getButton(page, 'Restore a backup').waitFor();
  await onScreen('home-empty');

  await getButton(page, 'New entry').click();
  await getButton(page, 'Add photos').click();
  await getButton(page, 'Open settings').waitFor();
  await onScreen('permission-hint');
  await getButton(page, 'Dismiss').click();

  await page.getByRole('switch', { name: 'Protect' }).click();
  await getField(page, 'Confirm password').waitFor();
  await onScreen('lock-setup');
  await drawNewPattern(page, touch, [0, 4, 8, 5]);
  await onScreen('lock-setup-pattern');
  await getButton(page, 'Set lock').click();
  await page.getByRole('switch', { name: 'Protect', checked: true }).waitFor();

  await preview.updateOptions({ storage: 'full' });
  await getField(page, 'Title').fill('Just for me');
  await getButton(page, 'Retry').waitFor();
  await onScreen('storage-full');
  await preview.sendToBackground();
  await preview.bringToForeground();
  await getButton(page, 'Close sheet').click({ trial: true });
  await onScreen('unlock-pattern');
}

/** Together, these visit the main screens, sheets and dialogs. Each starts from a fresh install. */
export const SCREEN_SEQUENCES = {
  'the tabs': visitTabs,
  'an entry': visitEntry,
  'a fresh install': visitFreshInstall,
};
