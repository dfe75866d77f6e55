import { renderApp } from '../support/render-app';

import { screen } from '@testing-library/react-native';

import {
  createProtectedDevice,
  findPasswordField,
  PROTECTED_TITLE,
  submitPassword,
  submitWrongPasswords,
} from '../support/lock-steps';
import { pressButton } from '../support/screen-steps';

test('five wrong passwords disable input for 30 s, and then the correct one opens the entry', async () => {
  const { device } = await createProtectedDevice();
  const app = await renderApp({ device });
  await pressButton(app, /^Protected entry/);

  await submitWrongPasswords(app, 5);
  expect(screen.getByText('Try again in 0:30')).toBeOnTheScreen();
  await app.advanceTime(29_000);
  expect(await findPasswordField()).toBeDisabled();
  await app.advanceTime(1250);
  expect(await findPasswordField()).toBeEnabled();
  await submitPassword(app);

  expect(await screen.findByRole('heading', { name: PROTECTED_TITLE })).toBeOnTheScreen();
});
