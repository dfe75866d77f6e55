import { renderApp } from '../support/render-app';

import { screen } from '@testing-library/react-native';

import { saveTestEntry } from '../support/builders';
import { createTestJournal } from '../support/test-journal';

it('lists only the entry tagged "trip" for "tri"', async () => {
  const { journal, device } = await createTestJournal();
  await saveTestEntry(journal, { title: 'Beach day', tags: ['trip'] });
  await saveTestEntry(journal, { title: 'Long meeting', tags: ['work'] });
  const { user } = await renderApp({ device });

  await user.press(await screen.findByRole('tab', { name: 'Search' }));
  await user.type(await screen.findByRole('searchbox', { name: 'Search' }), 'tri');

  expect(await screen.findByRole('button', { name: /^Beach day/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Long meeting/ })).not.toBeOnTheScreen();
});
