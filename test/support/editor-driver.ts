import { fireEvent, screen } from '@testing-library/react-native';

import type { RenderedApp } from './render-app';
import { pressButton } from './screen-steps';

type FieldName = 'Title' | 'Tags' | 'Body';

/** Replaces the field's text in one change, as a paste does. */
export async function fillField(name: FieldName, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(name), text);
}

/** Chooses an action from the menu of the editor or of Entry View. */
export async function chooseMenuAction(app: RenderedApp, name: string): Promise<void> {
  await pressButton(app, 'More');
  await pressButton(app, name);
}

/** Picks one photo for each file content. A null content is an unreadable photo. */
export async function addPhotos(app: RenderedApp, contents: (string | null)[]): Promise<void> {
  app.device.photoLibrary.selectPhotos(contents);
  await pressButton(app, 'Add photos');
}

/** Presses Save and resolves to the stored entry. */
export async function saveEntry(app: RenderedApp) {
  await pressButton(app, 'Save');
  await screen.findByText('Entry saved');
  const [summary] = await app.journal.lists.listRecentEntries();
  return app.journal.entries.loadEntry(summary!.id);
}

export async function loadLatestDraft(app: RenderedApp) {
  const [summary] = (await app.journal.lists.listDrafts(null)).summaries;
  return app.journal.entries.loadEntry(summary!.id);
}
