import { renderApp } from '../support/render-app';

import { act, screen } from '@testing-library/react-native';

import { formatDate } from '@/shared/format/dates';

import {
  createUnlockedJournal,
  saveTestDraft,
  saveTestEntry,
  TEST_DATE,
} from '../support/builders';
import { pressButton } from '../support/screen-steps';
import { createTestJournal } from '../support/test-journal';

beforeEach(() => jest.useFakeTimers({ now: new Date(`${TEST_DATE}T12:00:00`) }));

function findDay(date: string, entryCountText?: string) {
  const name = [formatDate(date, 'full'), entryCountText].filter(Boolean).join(', ');
  return screen.findByRole('button', { name });
}

describe('Calendar', () => {
  it('marks a day with its saved entries and ignores drafts', async () => {
    const { journal, device } = await createTestJournal();
    await saveTestEntry(journal, { entryDate: '2027-01-05' });
    await saveTestDraft(journal, { entryDate: '2027-01-05', title: 'Draft' });

    await renderApp({ device, url: '/calendar' });

    expect(await findDay('2027-01-05', '1 entry')).toBeOnTheScreen();
  });

  it('lists only the entries of the pressed day', async () => {
    const { journal, device } = await createTestJournal();
    await saveTestEntry(journal, { title: 'Fifth', entryDate: '2027-01-05' });
    await saveTestEntry(journal, { title: 'Tenth' });
    const app = await renderApp({ device, url: '/calendar' });

    await app.user.press(await findDay('2027-01-05', '1 entry'));

    expect(await screen.findByText('Fifth')).toBeOnTheScreen();
    expect(screen.queryByText('Tenth')).toBeNull();
  });

  it('opens the editor with the date of an empty day', async () => {
    const app = await renderApp({ url: '/calendar?date=2026-08-12' });
    await screen.findByText('No entries this day');

    await app.user.press(screen.getByRole('button', { name: 'Write for this day' }));

    expect(app.getPathname()).toBe('/editor/new');
    expect(app.getSearchParams()).toMatchObject({ date: '2026-08-12' });
  });

  it('shows an entry as soon as it is saved', async () => {
    const app = await renderApp({ url: '/calendar' });
    await screen.findByText('No entries this day');

    await act(() => saveTestEntry(app.journal, { title: 'Beach day' }));

    expect(await screen.findByText('Beach day')).toBeOnTheScreen();
    expect(await findDay(TEST_DATE, '1 entry')).toBeOnTheScreen();
  });

  it('steps back across the start of a year', async () => {
    const app = await renderApp({ url: '/calendar' });

    await pressButton(app, 'Previous month');

    expect(await findDay('2026-12-01')).toBeSelected();
  });

  it('jumps to a month of another year', async () => {
    const app = await renderApp({ url: '/calendar' });

    await pressButton(app, /choose month and year/);
    await app.user.press(screen.getByRole('button', { name: 'Ten years earlier' }));
    await app.user.press(screen.getByRole('button', { name: 'March 2017' }));

    expect(await findDay('2017-03-01')).toBeSelected();
  });

  it('returns to today', async () => {
    const app = await renderApp({ url: '/calendar?date=2020-06-15' });

    await pressButton(app, 'Today');

    expect(await findDay(TEST_DATE)).toBeSelected();
  });

  it.each(['2027-02-30', '0001-01-01', 'tomorrow'])('opens on today for date=%s', async (date) => {
    await renderApp({ url: `/calendar?date=${date}` });

    expect(await findDay(TEST_DATE)).toBeSelected();
  });

  it('selects the new day after a night in the background', async () => {
    const { device } = await createTestJournal();
    device.clock.setTime(new Date('2026-12-31T23:59:00'));
    const app = await renderApp({ device, url: '/calendar' });
    await findDay('2026-12-31');

    await app.setAppStatus('background');
    device.clock.setTime(new Date('2027-01-01T07:00:00'));
    await app.setAppStatus('active');

    expect(await findDay('2027-01-01')).toBeSelected();
  });

  it('summarizes the month without the moods of protected entries', async () => {
    const { journal, device } = await createUnlockedJournal();
    await saveTestEntry(journal, { mood: 4 });
    await saveTestEntry(journal, { mood: 1, isProtected: true });
    await saveTestEntry(journal, { mood: 1, isProtected: true });

    await renderApp({ device, url: '/calendar' });

    expect(await screen.findByText('Mostly good · 3 entries')).toBeOnTheScreen();
  });
});

describe('Moods', () => {
  it('opens on the year that Calendar shows', async () => {
    const app = await renderApp({ url: '/calendar?date=2024-06-15' });

    await pressButton(app, 'Moods');

    expect(await screen.findByRole('heading', { name: '2024' })).toBeOnTheScreen();
  });

  it('counts the moods of the shown year', async () => {
    const { journal, device } = await createTestJournal();
    for (const entryDate of ['2025-12-31', '2026-01-01', '2026-12-31', '2027-01-01']) {
      await saveTestEntry(journal, { entryDate, mood: 5 });
    }
    const app = await renderApp({ device, url: '/moods' });

    await pressButton(app, 'Previous year');

    expect(await screen.findByLabelText('Great, 2 entries')).toBeOnTheScreen();
  });

  it('counts the day of a protected entry as written, but not its mood', async () => {
    const { journal, device } = await createUnlockedJournal();
    await saveTestEntry(journal, { mood: 1, isProtected: true });

    await renderApp({ device, url: '/moods' });

    expect(await screen.findByText('1 day written')).toBeOnTheScreen();
    expect(screen.getByText(/No moods in 2027/)).toBeOnTheScreen();
  });

  it('opens Calendar at the pressed month', async () => {
    const app = await renderApp({ url: '/moods?year=2026' });

    await pressButton(app, /^March/);

    expect(await findDay('2026-03-01')).toBeSelected();
  });

  it('opens on the current year for an invalid year', async () => {
    await renderApp({ url: '/moods?year=20x' });

    expect(await screen.findByRole('heading', { name: '2027' })).toBeOnTheScreen();
  });
});
