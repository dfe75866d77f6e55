import { renderApp } from '../support/render-app';

import { screen } from '@testing-library/react-native';

import { saveTestEntry } from '../support/builders';
import { createTestJournal } from '../support/test-journal';

it('shows both entries of a deleted category as Uncategorized', async () => {
  const { journal, device } = await createTestJournal();
  const category = await journal.categories.createCategory({ name: 'Travel', color: '#627186' });
  await saveTestEntry(journal, { title: 'Beach day', categoryId: category.id });
  await saveTestEntry(journal, { title: 'Night train', categoryId: category.id });
  const { user } = await renderApp({ device });

  await user.press(await screen.findByRole('tab', { name: 'Categories' }));
  await user.press(await screen.findByRole('button', { name: 'Options for Travel' }));
  await user.press(await screen.findByRole('button', { name: 'Delete' }));
  await screen.findByText('Its 2 entries stay in your journal and become Uncategorized.');
  await user.press(screen.getByRole('button', { name: 'Delete' }));
  await user.press(await screen.findByRole('tab', { name: 'Home' }));

  expect(await screen.findByRole('button', { name: /^Beach day/ })).toHaveTextContent(
    /Uncategorized/,
  );
  expect(screen.getByRole('button', { name: /^Night train/ })).toHaveTextContent(/Uncategorized/);
});
