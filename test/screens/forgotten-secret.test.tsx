import { renderApp } from '../support/render-app';

import { screen } from '@testing-library/react-native';

import { saveTestDraft, saveTestEntry } from '../support/builders';
import { createProtectedDevice } from '../support/lock-steps';
import { pressButton } from '../support/screen-steps';

describe('"Forgot your password?"', () => {
  async function openForgotForm() {
    const { journal, device } = await createProtectedDevice({
      entryValues: { photoContents: ['photo bytes'] },
    });
    await saveTestDraft(journal, { title: 'Protected draft', isProtected: true });
    await saveTestEntry(journal, { title: 'Beach day' });
    const app = await renderApp({ device });
    await pressButton(app, /^Protected entry/);
    await pressButton(app, 'Forgot your password?');
    return { app, confirmationField: await screen.findByLabelText('Type DELETE to confirm') };
  }

  test('shows how much would be deleted', async () => {
    await openForgotForm();

    expect(screen.getByText(/delete 1 protected entry and 1 draft/)).toBeOnTheScreen();
  });

  test('does not delete without the typed confirmation', async () => {
    const { app, confirmationField } = await openForgotForm();

    await app.user.paste(confirmationField, 'DEL');

    expect(screen.getByRole('button', { name: 'Delete all protected entries' })).toBeDisabled();
  });

  test('deletes the protected entries, drafts and files, and resets the lock', async () => {
    const { app, confirmationField } = await openForgotForm();

    await app.user.paste(confirmationField, 'DELETE');
    await pressButton(app, 'Delete all protected entries');

    expect(await screen.findByText('Deleted 1 protected entry and 1 draft')).toBeOnTheScreen();
    expect(await app.device.executeSql('SELECT title FROM Entry')).toEqual([
      { title: 'Beach day' },
    ]);
    expect(app.device.files.size).toBe(0);
    expect(app.journal.lock.getState().kind).toBe('none');
  });

  test('a failed deletion is reported and keeps the lock', async () => {
    const { app, confirmationField } = await openForgotForm();
    app.device.faults.areWritesFailing = true;

    await app.user.paste(confirmationField, 'DELETE');
    await pressButton(app, 'Delete all protected entries');

    expect(await screen.findByRole('alert')).toHaveTextContent(/try again/);
    expect(app.journal.lock.getState().kind).toBe('password');
  });
});
