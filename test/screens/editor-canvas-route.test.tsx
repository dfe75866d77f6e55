import { renderApp } from '../support/render-app';

import { screen } from '@testing-library/react-native';

import { fillField, saveEntry } from '../support/editor-driver';
import { pressButton } from '../support/screen-steps';

it('keeps the form’s values while the canvas is open', async () => {
  const app = await renderApp({ url: '/editor/new?date=2026-08-12' });
  await fillField('Title', 'Sketches');

  await pressButton(app, 'Open canvas');
  await pressButton(app, 'Done');

  const { content } = await saveEntry(app);
  expect(content).toMatchObject({ title: 'Sketches', entryDate: '2026-08-12' });
});

it('opens the canvas above the form for ?start=canvas', async () => {
  const app = await renderApp({ url: '/editor/new?start=canvas' });

  await pressButton(app, 'Done');

  expect(await screen.findByLabelText('Title')).toBeOnTheScreen();
});
