import { renderApp } from '../support/render-app';

import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { openCanvas, typeTextAt } from '../support/canvas-driver';
import { addPhotos, fillField } from '../support/editor-driver';
import { fillNewPassword, leaveAndReturn, submitPassword } from '../support/lock-steps';
import { pressButton } from '../support/screen-steps';

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];

function disableNetwork() {
  const networkApi = jest.fn(() => {
    throw new Error('Network access is disabled');
  });
  for (const name of NETWORK_GLOBALS)
    Object.defineProperty(globalThis, name, { value: networkApi });
  onlineManager.setOnline(false);
  return networkApi;
}

// Every Chromium test also fails on a network request; see e2e/support/fixtures.ts.
test('writing, finding, protecting and backing up work with no network and no error', async () => {
  const networkApi = disableNetwork();
  const consoleError = jest.spyOn(console, 'error');
  const app = await renderApp();
  const openTab = async (name) => app.user.press(await screen.findByRole('tab', { name }));

  await pressButton(app, 'New entry');
  await fillField('Title', 'Above the clouds');
  await addPhotos(app, ['wing']);
  await openCanvas(app);
  await typeTextAt(app, [300, 400], 'Seat 14A');
  await pressButton(app, 'Finish text');
  await pressButton(app, 'Done');
  await pressButton(app, 'Save');
  await openTab('Calendar');
  await screen.findByRole('button', { name: /^Above the clouds/ });
  await openTab('Categories');
  await screen.findByRole('heading', { name: 'Categories' });
  await openTab('Settings');
  await pressButton(app, /Backup/);
  await pressButton(app, 'Save a backup');
  await screen.findByLabelText('Entries: 1');
  await pressButton(app, 'Done');
  await pressButton(app, 'Back');
  await openTab('Search');
  await app.user.type(await screen.findByRole('searchbox', { name: 'Search' }), 'clouds');
  await pressButton(app, /^Above the clouds/);
  await pressButton(app, 'More');
  await pressButton(app, /^Protect/);
  await fillNewPassword(app, 'correct horse');
  await pressButton(app, 'Set lock');
  await screen.findByText('Entry protected');
  await leaveAndReturn(app);
  await submitPassword(app, 'correct horse');

  expect(await screen.findByRole('heading', { name: 'Above the clouds' })).toBeOnTheScreen();
  expect(networkApi).not.toHaveBeenCalled();
  expect(consoleError).not.toHaveBeenCalled();
});
