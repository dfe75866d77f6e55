import { renderApp } from '../support/render-app';

import { screen } from '@testing-library/react-native';

it('shows the empty-state message and no entries on a fresh install', async () => {
  await renderApp();

  expect(
    await screen.findByText('Your journal is empty. Write your first entry.'),
  ).toBeOnTheScreen();
  expect(screen.getAllByRole('button')).toEqual([
    screen.getByRole('button', { name: 'New entry' }),
    screen.getByRole('button', { name: 'Restore a backup' }),
  ]);
});
