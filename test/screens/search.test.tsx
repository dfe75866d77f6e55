import { renderApp, type RenderedApp } from '../support/render-app';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { updateSearchQuery } from '@/features/search/search-query-store';

import { saveTestEntry, TEST_SECRET } from '../support/builders';
import { pressButton } from '../support/screen-steps';
import { createTestJournal } from '../support/test-journal';

let app: RenderedApp;
let beachEntryId: string;
let travelCategoryId: string;

beforeEach(async () => {
  updateSearchQuery({ text: '', scope: 'titles' });
  const { journal, device } = await createTestJournal();
  const category = await journal.categories.createCategory({ name: 'Travel', color: '#627186' });
  travelCategoryId = category.id;
  beachEntryId = await saveTestEntry(journal, { title: 'Beach day', tags: ['sea', 'trip'] });
  await saveTestEntry(journal, { title: 'Zürich', body: 'We saw a Marmot.', tags: ['trip'] });
  app = await renderApp({ device, url: '/search' });
  await screen.findByText('Most used tags');
});

function getSearchField() {
  return screen.getByRole('searchbox', { name: 'Search' });
}

function setSearchText(text: string): Promise<void> {
  return fireEvent.changeText(getSearchField(), text);
}

function findCard(heading: string) {
  return screen.findByRole('button', { name: new RegExp(`^${heading},`) });
}

/** Holds every database read until the returned function is called. */
function blockDatabaseReads(onRead?: (sql: string) => void): () => void {
  let resumeReads = (): void => undefined;
  const resumed = new Promise<void>((resolve) => (resumeReads = resolve));
  app.device.beforeDatabaseRead = (sql) => {
    onRead?.(sql);
    return resumed;
  };
  return resumeReads;
}

it('keeps offering the most used tags after one letter', async () => {
  await setSearchText('b');
  await app.advanceTime(0);

  const tags = screen.getAllByRole('button', { name: /^#/ });
  expect(tags).toHaveLength(2);
  expect(tags[0]).toHaveTextContent('#trip');
});

it('searches for a suggested tag', async () => {
  await app.user.press(screen.getByRole('button', { name: '#sea' }));

  expect(await findCard('Beach day')).toBeOnTheScreen();
  expect(getSearchField()).toHaveDisplayValue('#sea');
});

it('highlights the match in the original title', async () => {
  await setSearchText('zur');

  expect(await screen.findByTestId('highlight')).toHaveTextContent('Zür');
});

it('shows the matching tag first', async () => {
  await setSearchText('tri');

  expect(await findCard('Beach day')).toHaveTextContent(/#trip #sea/);
});

it('offers the text scope when no title matches', async () => {
  await setSearchText('marmot');
  await screen.findByText('Nothing matches');

  await app.user.press(screen.getByRole('button', { name: 'Search in the text' }));

  expect(await screen.findByTestId('highlight')).toHaveTextContent('Marmot');
  expect(screen.getByRole('radio', { name: 'In the text' })).toBeChecked();
});

it('explains why the title of a protected entry is not found', async () => {
  await act(async () => {
    await app.journal.lock.setUpLock(TEST_SECRET);
    await app.journal.entries.protectEntry(beachEntryId);
  });

  await setSearchText('beach');

  expect(await screen.findByText(/Protected entries match by category only/)).toBeOnTheScreen();
});

it('offers the title scope when no text matches', async () => {
  await app.user.press(screen.getByRole('radio', { name: 'In the text' }));
  await setSearchText('beach');

  await pressButton(app, 'Search titles & tags');

  expect(await findCard('Beach day')).toBeOnTheScreen();
});

it('returns to the tags when the field is cleared', async () => {
  await setSearchText('beach');
  await findCard('Beach day');

  await app.user.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(await screen.findByText('Most used tags')).toBeOnTheScreen();
});

it('keeps the previous results and highlights while the next query loads', async () => {
  await setSearchText('bea');
  await findCard('Beach day');
  blockDatabaseReads();

  await setSearchText('beak');
  await app.advanceTime(0);

  expect(screen.getByTestId('highlight')).toHaveTextContent('Bea');
});

it('does not say "Nothing matches" while the first query loads', async () => {
  blockDatabaseReads();

  await setSearchText('be');
  await app.advanceTime(0);

  expect(screen.getByText('Most used tags')).toBeOnTheScreen();
});

it('runs only the last of the queries typed while the database is busy', async () => {
  const statements: string[] = [];
  const resumeReads = blockDatabaseReads((sql) => statements.push(sql));
  for (const text of ['zu', 'zur', 'be', 'beach']) await setSearchText(text);

  resumeReads();

  await findCard('Beach day');
  expect(statements.filter((sql) => sql.includes('foldedTitleAndTags'))).toHaveLength(1);
});

it('lists a protected entry by its category', async () => {
  await act(async () => {
    await app.journal.lock.setUpLock(TEST_SECRET);
    await saveTestEntry(app.journal, { categoryId: travelCategoryId, isProtected: true });
  });

  await setSearchText('trav');

  expect(await findCard('Protected entry')).toHaveTextContent(/Travel/);
});

it('does not show an earlier result again after its entry is protected', async () => {
  await setSearchText('beach');
  await findCard('Beach day');
  await setSearchText('zurich');
  await findCard('Zürich');
  await act(async () => {
    await app.journal.lock.setUpLock(TEST_SECRET);
    await app.journal.entries.protectEntry(beachEntryId);
  });
  blockDatabaseReads();

  await setSearchText('beach');
  await app.advanceTime(0);

  expect(screen.queryByRole('button', { name: /^Beach day/ })).not.toBeOnTheScreen();
});

it('clears the field when the journal locks', async () => {
  await act(() => app.journal.lock.setUpLock(TEST_SECRET));
  await setSearchText('#secret');

  await app.setAppStatus('background');
  await app.setAppStatus('active');

  await waitFor(() => expect(getSearchField()).toHaveDisplayValue(''));
});

it('searches again on Retry after a read error', async () => {
  app.device.beforeDatabaseRead = () => Promise.reject(new Error('disk I/O error'));
  await setSearchText('beach');
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  app.device.beforeDatabaseRead = () => undefined;

  await app.user.press(retryButton);

  expect(await findCard('Beach day')).toBeOnTheScreen();
});
