import { renderApp } from '../support/render-app';

import { screen } from '@testing-library/react-native';

import { saveEntry } from '../support/editor-driver';
import { pressButton } from '../support/screen-steps';

it('lists a new entry on Home and marks its day in Calendar', async () => {
  const app = await renderApp();

  await pressButton(app, 'New entry');
  await app.user.type(await screen.findByLabelText('Title'), 'Beach day');
  await app.user.press(screen.getByRole('radio', { name: 'Good' }));
  await pressButton(app, 'Weather');
  await app.user.press(await screen.findByRole('radio', { name: 'Sunny' }));
  await app.user.type(await screen.findByLabelText('Tags'), 'sea, trip');
  const entry = await saveEntry(app);

  expect(entry.content).toMatchObject({ mood: 4, weather: 'sunny', tags: ['sea', 'trip'] });
  expect(app.getPathname()).toBe('/');
  expect(await screen.findByRole('button', { name: /^Beach day, .*Good mood/ })).toBeVisible();
  await app.user.press(screen.getByRole('tab', { name: 'Calendar' }));
  const todayName = /1 entry/;
  expect(await screen.findByRole('button', { name: todayName, selected: true })).toBeVisible();
});
