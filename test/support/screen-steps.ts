import { screen, waitFor } from '@testing-library/react-native';

import type { RenderedApp } from './render-app';

export async function pressButton(app: RenderedApp, name: string | RegExp): Promise<void> {
  await app.user.press(await screen.findByRole('button', { name }));
}

export async function chooseOption(app: RenderedApp, name: string): Promise<void> {
  await app.user.press(await screen.findByRole('radio', { name }));
}

export async function waitForPathname(app: RenderedApp, pathname: string): Promise<void> {
  await waitFor(() => expect(app.getPathname()).toBe(pathname));
}
