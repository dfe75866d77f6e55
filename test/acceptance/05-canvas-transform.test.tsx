import { renderApp, restartApp } from '../support/render-app';

import { screen } from '@testing-library/react-native';

import { getCenter } from '@/core/canvas/geometry';

import { buildLine } from '../support/canvas-builders';
import { openCanvas, touchPage, typeTextAt } from '../support/canvas-driver';
import { createDragFrames, createPinchFrames } from '../support/canvas-touch';
import { loadLatestDraft, saveEntry } from '../support/editor-driver';
import { pressButton } from '../support/screen-steps';

test('a text box keeps its position, size and 45° rotation when the entry is reopened', async () => {
  const app = await renderApp({ url: '/editor/new' });
  await openCanvas(app);
  await typeTextAt(app, [300, 400], 'Hello');
  await pressButton(app, 'Finish text');
  await app.advanceTime(2000);
  const typedBox = (await loadLatestDraft(app)).content.pages[0]!.elements[0]!;
  const center = getCenter(typedBox);

  await touchPage(app, createPinchFrames(center, { degrees: 43 }));
  await touchPage(app, createPinchFrames(center, { scale: 2 }));
  await touchPage(app, createDragFrames(buildLine(...center, 600, 900)));
  await pressButton(app, 'Done');
  const { id } = await saveEntry(app);
  const restartedApp = await restartApp(app, `/editor/${id}`);
  await openCanvas(restartedApp);

  expect(screen.getByRole('button', { name: 'Text: Hello, rotated 45°' })).toBeOnTheScreen();
  const { content } = await restartedApp.journal.entries.loadEntry(id);
  expect(content.pages[0]!.elements).toMatchObject([
    {
      x: expect.closeTo(600 - typedBox.width),
      y: expect.closeTo(900 - typedBox.height),
      width: typedBox.width * 2,
      height: typedBox.height * 2,
      rotation: 45,
    },
  ]);
});
