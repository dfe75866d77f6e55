import { renderApp } from '../support/render-app';

import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/screen-steps';

it('keeps a left entry in Drafts until it is saved, and then shows it on Home', async () => {
  const app = await renderApp();
  await pressButton(app, 'New entry');
  await app.user.type(await screen.findByLabelText('Title'), 'Half done');

  await pressButton(app, 'Back');
  await screen.findByRole('button', { name: 'Drafts (1)' });
  expect(screen.queryByRole('button', { name: /^Half done/ })).toBeNull();

  await pressButton(app, 'Drafts (1)');
  await pressButton(app, /^Half done/);
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Half done');

  await pressButton(app, 'Save');
  await screen.findByText('No drafts');
  await pressButton(app, 'Back');
  expect(await screen.findByRole('button', { name: /^Half done/ })).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Drafts/ })).toBeNull();
});
