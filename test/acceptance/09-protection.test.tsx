import { renderApp } from '../support/render-app';

import { screen, within } from '@testing-library/react-native';

import { ICON_GLYPHS } from '@/shared/components/icon-glyphs';

import { fillNewPassword } from '../support/lock-steps';
import { createMarker, findPlaintextFields } from '../support/plaintext-scan';
import { pressButton } from '../support/screen-steps';

test('a protected entry is absent from storage and shows on Home as "Protected entry"', async () => {
  const app = await renderApp();
  await pressButton(app, /^(New entry|Write your first entry)/);
  await app.user.paste(await screen.findByLabelText('Title'), createMarker('title', 1));
  await app.user.paste(screen.getByLabelText('Body'), createMarker('body', 1));
  await app.advanceTime(2000);
  expect(findPlaintextFields(app.device, 1)).toEqual(expect.arrayContaining(['title', 'body']));

  await app.user.press(screen.getByRole('switch', { name: 'Protect' }));
  await fillNewPassword(app, 'correct horse');
  await pressButton(app, 'Set lock');
  await screen.findByRole('switch', { name: 'Protect', checked: true });
  await pressButton(app, 'Save');

  const card = await screen.findByRole('button', { name: /^Protected entry/ });
  expect(within(card).getByText(ICON_GLYPHS.lock, { includeHiddenElements: true })).toBeTruthy();
  expect(screen.queryByText(createMarker('title', 1))).toBeNull();
  expect(findPlaintextFields(app.device, 1)).toEqual([]);
});
