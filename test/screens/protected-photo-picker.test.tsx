import {
  isTitleMounted,
  openUnlockedRoute,
  waitForUnlockPrompt,
} from '../support/protected-routes';

import { act, fireEvent, screen } from '@testing-library/react-native';

import { submitPassword } from '../support/lock-steps';
import type { RenderedApp } from '../support/render-app';
import { pressButton } from '../support/screen-steps';

describe('picking three photos for a protected entry on Android', () => {
  async function pickPhotos(pickerDurationMs: number): Promise<RenderedApp> {
    const overrides = { pickersReportBackground: true };
    const app = await openUnlockedRoute('/editor/:id', { overrides });
    await fireEvent.changeText(screen.getByLabelText('Body'), 'Typed before picking');
    let closePicker = (): void => undefined;
    app.device.photoLibrary.selectPhotos(['first', 'second', 'third']);
    app.device.photoLibrary.whilePickerIsOpen = () =>
      new Promise((resolve) => (closePicker = resolve));

    await pressButton(app, 'Add photos');
    await app.setAppStatus('background');
    app.device.clock.advanceTime(pickerDurationMs);
    await app.setAppStatus('active');
    await act(() => closePicker());
    return app;
  }

  async function expectTextAndPhotos(): Promise<void> {
    expect(await screen.findByDisplayValue('Typed before picking')).toBeOnTheScreen();
    expect(await screen.findByLabelText('Photo 3 of 3')).toBeOnTheScreen();
  }

  test('keeps the text and the photos with no prompt', async () => {
    await pickPhotos(10_000);

    await expectTextAndPhotos();
  });

  test('keeps the text and the photos after one prompt, when it took over a minute', async () => {
    const app = await pickPhotos(61_000);

    await waitForUnlockPrompt();
    expect(isTitleMounted()).toBe(false);
    await submitPassword(app);

    await expectTextAndPhotos();
  });
});
