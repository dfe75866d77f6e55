import { renderApp } from '../support/render-app';

import { screen } from '@testing-library/react-native';

import { saveEntry } from '../support/editor-driver';
import { pressButton } from '../support/screen-steps';

it('shows the settings hint when photo access is denied, and keeps the editor working', async () => {
  const app = await renderApp({ url: '/editor/new' });
  app.device.photoLibrary.isPermissionGranted = false;

  await pressButton(app, 'Add photos');
  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Allow photo access in system settings to add pictures',
  );

  await app.user.type(screen.getByLabelText('Title'), 'Rain');
  await app.user.type(screen.getByLabelText('Body'), 'All day.');
  expect((await saveEntry(app)).content).toMatchObject({ title: 'Rain', body: 'All day.' });
});
