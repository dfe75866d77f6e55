import { renderApp } from '../support/render-app';

import { screen } from '@testing-library/react-native';

import { BLANK_ENTRY_MESSAGE } from '@/core/entries/entry-content';

import { pressButton } from '../support/screen-steps';

it('refuses to save a blank entry and says why', async () => {
  const app = await renderApp();
  await pressButton(app, 'New entry');

  await pressButton(app, 'Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(BLANK_ENTRY_MESSAGE);
  expect(app.getPathname()).toBe('/editor/new');
  expect(await app.device.executeSql('SELECT id FROM Entry')).toEqual([]);
});
