import { renderApp } from '../support/render-app';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  createUnlockedJournal,
  saveTestDraft,
  saveTestEntry,
  TEST_DATE,
  TEST_SECRET,
} from '../support/builders';
import { pressButton } from '../support/screen-steps';
import { createTestJournal } from '../support/test-journal';

const ENTRY_QUERY = /FROM Entry INDEXED/;

beforeEach(() => jest.useFakeTimers({ now: new Date(`${TEST_DATE}T12:00:00`) }));

function getCardTitles(): string[] {
  return screen.getAllByText(/^Entry \d+$/).map((element) => element.children.join(''));
}

describe('Home', () => {
  it('lists the 10 entries saved last, newest first', async () => {
    const { journal, device } = await createTestJournal();
    for (let index = 0; index < 11; index += 1) {
      await saveTestEntry(journal, { title: `Entry ${index}` });
    }

    await renderApp({ device });

    await screen.findByText('Entry 10');
    expect(getCardTitles()).toEqual(
      [10, 9, 8, 7, 6, 5, 4, 3, 2, 1].map((index) => `Entry ${index}`),
    );
  });

  it('counts only the entries dated today', async () => {
    const { journal, device } = await createTestJournal();
    await saveTestEntry(journal);
    await saveTestEntry(journal, { entryDate: '2027-01-09' });

    await renderApp({ device });

    expect(await screen.findByText('One entry today')).toBeOnTheScreen();
  });

  it('starts a new day at midnight', async () => {
    const { journal, device } = await createTestJournal();
    await saveTestEntry(journal);
    device.clock.setTime(new Date(`${TEST_DATE}T23:59:50`));
    const app = await renderApp({ device });
    await screen.findByText('One entry today');

    await app.advanceTime(10_000);

    expect(await screen.findByText('How was your day?')).toBeOnTheScreen();
  });

  it('links to Drafts when the journal has only drafts', async () => {
    const { journal, device } = await createTestJournal();
    await saveTestDraft(journal, { title: 'Half done' });
    const app = await renderApp({ device });

    await pressButton(app, 'Drafts (1)');

    expect(app.getPathname()).toBe('/drafts');
  });

  it.each([
    ['Start with photos', 'photos'],
    ['Start with a canvas', 'canvas'],
  ])('opens the editor from "%s"', async (name, start) => {
    const { journal, device } = await createTestJournal();
    await saveTestEntry(journal);
    const app = await renderApp({ device });
    const navigate = jest.spyOn(router, 'navigate').mockImplementationOnce(() => undefined);

    await app.user.press(await screen.findByRole('button', { name }));

    expect(navigate).toHaveBeenLastCalledWith(`/editor/new?start=${start}`);
  });

  it('shows a skeleton, not the empty state, while entries load', async () => {
    const { device } = await createTestJournal();
    device.beforeDatabaseRead = (sql) =>
      ENTRY_QUERY.test(sql) ? new Promise(() => {}) : undefined;

    await renderApp({ device });

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(screen.queryByText(/Your journal is empty/)).toBeNull();
  });

  it('recovers from a read error with Retry', async () => {
    const { journal, device } = await createTestJournal();
    await saveTestEntry(journal, { title: 'Beach day' });
    device.beforeDatabaseRead = (sql) => {
      if (ENTRY_QUERY.test(sql)) throw new Error('disk I/O error');
    };
    const app = await renderApp({ device });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    device.beforeDatabaseRead = () => undefined;

    await app.user.press(retryButton);

    expect(await screen.findByText('Beach day')).toBeOnTheScreen();
  });
});

describe('On this day', () => {
  it('is absent without an entry on this date in an earlier year', async () => {
    const { journal, device } = await createTestJournal();
    await saveTestEntry(journal, { title: 'Day before', entryDate: '2026-01-09' });

    await renderApp({ device });

    await screen.findByText('Day before');
    expect(screen.queryByText('On this day')).toBeNull();
  });

  it('leads to the entries of this date in earlier years', async () => {
    const { journal, device } = await createTestJournal();
    await saveTestEntry(journal, { title: 'Entry 2020', entryDate: '2020-01-10' });
    await saveTestEntry(journal, { title: 'Entry 2025', entryDate: '2025-01-10' });
    await saveTestEntry(journal, { title: 'Entry 2027' });
    const app = await renderApp({ device });

    await app.user.press(
      await screen.findByRole('button', {
        name: 'On this day: Entry 2025, 2 years ago, and 1 more',
      }),
    );

    await screen.findByText('Entry 2020');
    expect(getCardTitles()).toEqual(['Entry 2025', 'Entry 2020']);
  });
});

describe('an entry card', () => {
  it('opens its entry', async () => {
    const { journal, device } = await createTestJournal();
    const entryId = await saveTestEntry(journal, { title: 'Beach day' });
    const app = await renderApp({ device });

    await pressButton(app, /^Beach day/);

    expect(app.getPathname()).toBe(`/entry/${entryId}`);
  });

  it('names its mood and category for screen readers', async () => {
    const { journal, device } = await createTestJournal();
    await saveTestEntry(journal, { title: 'Beach day', mood: 4 });

    await renderApp({ device });

    const name = /^Beach day, .*2027, Good mood, Uncategorized$/;
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('removes a thumbnail that fails to load', async () => {
    const { journal, device } = await createTestJournal();
    await saveTestEntry(journal, { photoContents: ['photo'] });
    await renderApp({ device });

    await fireEvent(await screen.findByTestId('thumbnail'), 'error', { nativeEvent: {} });

    expect(screen.queryByTestId('thumbnail')).toBeNull();
  });

  it('hides its title as soon as the entry is protected, even while unlocked', async () => {
    const app = await renderApp();
    await act(() => app.journal.lock.setUpLock(TEST_SECRET));
    const entryId = await act(() => saveTestEntry(app.journal, { title: 'Private' }));
    await screen.findByText('Private');

    await act(() => app.journal.entries.protectEntry(entryId));

    expect(await screen.findByText('Protected entry')).toBeOnTheScreen();
    expect(screen.queryByText('Private')).toBeNull();
  });

  it('asks for the secret before it opens a protected entry', async () => {
    const { journal, device } = await createUnlockedJournal();
    await saveTestEntry(journal, { isProtected: true });
    const app = await renderApp({ device });

    await pressButton(app, /^Protected entry/);

    expect(await screen.findByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/');
  });
});

describe('All entries', () => {
  it('has one header for each month, newest first', async () => {
    const { journal, device } = await createTestJournal();
    for (const entryDate of ['2026-11-30', '2027-01-02', '2027-01-10']) {
      await saveTestEntry(journal, { entryDate });
    }

    await renderApp({ device, url: '/entries' });

    const headers = await screen.findAllByRole('heading', { name: /\d{4}/ });
    expect(headers.map((header) => header.children[0])).toEqual(['January 2027', 'November 2026']);
  });
});
