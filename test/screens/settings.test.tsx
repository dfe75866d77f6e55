import { renderApp } from '../support/render-app';

import { screen, waitFor } from '@testing-library/react-native';

import { saveTestEntry } from '../support/builders';
import { createTestDevice } from '../support/test-device';
import { createTestJournal } from '../support/test-journal';

it('says that data never leaves the device', async () => {
  await renderApp({ url: '/settings' });

  expect(await screen.findByText(/^Your data never leaves this device/)).toBeOnTheScreen();
});

it('sets the default category', async () => {
  const { journal, device } = await createTestJournal();
  await journal.categories.createCategory({ name: 'Travel', color: '#627186' });
  const { user } = await renderApp({ device, url: '/settings' });

  await user.press(await screen.findByRole('button', { name: /Default category/ }));
  await user.press(await screen.findByRole('radio', { name: /Travel/ }));

  expect(await screen.findByRole('button', { name: /Default category.*Travel/ })).toBeOnTheScreen();
});

it('selects a category that is added from the picker', async () => {
  const { user } = await renderApp({ url: '/settings' });
  await user.press(await screen.findByRole('button', { name: /Default category/ }));
  await user.press(await screen.findByRole('button', { name: 'New category' }));

  await user.type(await screen.findByLabelText('Name'), 'Dreams', { submitEditing: true });

  expect(await screen.findByRole('button', { name: /Default category.*Dreams/ })).toBeOnTheScreen();
});

it('stores the chosen appearance', async () => {
  const { user, journal } = await renderApp({ url: '/settings' });
  await user.press(await screen.findByRole('button', { name: /Appearance/ }));

  await user.press(await screen.findByRole('radio', { name: 'Sand' }));

  await waitFor(() => expect(screen.getByRole('radio', { name: 'Sand' })).toBeChecked());
  expect(await journal.settings.getSettings()).toMatchObject({ appearance: 'sand' });
});

it('reports a setting that cannot be saved', async () => {
  const { user, device } = await renderApp({ url: '/settings' });
  await user.press(await screen.findByRole('button', { name: /Appearance/ }));
  device.faults.isStorageFull = true;

  await user.press(await screen.findByRole('radio', { name: 'Sand' }));

  expect(await screen.findByText('Not enough storage to save')).toBeOnTheScreen();
});

it('measures photos apart from entries', async () => {
  const { journal, device } = await createTestJournal();
  await saveTestEntry(journal, { photoContents: [new Uint8Array(3_000_000)] });

  await renderApp({ device, url: '/settings' });

  expect(await screen.findByText(/^Photos [\d.]+ MB$/)).toBeOnTheScreen();
  expect(screen.getByText(/^Entries \d+ KB$/)).toBeOnTheScreen();
});

it('measures again on Retry after an error', async () => {
  const device = createTestDevice();
  const { user } = await renderApp({ device });
  device.beforeDatabaseRead = (sql) => {
    if (sql.includes('page_count')) throw new Error('disk I/O error');
  };
  await user.press(await screen.findByRole('tab', { name: 'Settings' }));
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  device.beforeDatabaseRead = () => undefined;

  await user.press(retryButton);

  expect(await screen.findByText(/^Entries \d/)).toBeOnTheScreen();
});

it('shows the licence of a bundled font', async () => {
  const { user } = await renderApp({ url: '/settings' });

  await user.press(await screen.findByRole('button', { name: /Open-source licences/ }));
  await user.press(await screen.findByRole('button', { name: /literata/ }));

  expect(await screen.findByText(/The Literata Project Authors/)).toBeOnTheScreen();
});
