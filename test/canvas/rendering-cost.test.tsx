import { Skia } from '@shopify/react-native-skia';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { EditorSession } from '@/core/editor/editor-types';
import type { Journal } from '@/core/journal';
import { CanvasEditor } from '@/features/canvas/canvas-editor';
import { rasterize } from '@/features/canvas/rendering/offscreen';
import { JournalContext } from '@/shared/contexts/journal-context';
import { ThemeProvider } from '@/shared/theme/theme-provider';

import { openTestEditor } from '../support/builders';
import {
  buildFullPage,
  buildImage,
  buildPage,
  interpolatePoints,
} from '../support/canvas-builders';
import { layOutView, sendTouchEvents } from '../support/canvas-driver';
import { createDragFrames, createTouchEvents, TEST_STAGE_SIZE } from '../support/canvas-touch';
import { createTestJournal } from '../support/test-journal';

const timers = {
  advanceTime: (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs)),
};

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

async function renderEditor(journal: Journal, session: EditorSession) {
  const onRender = jest.fn();
  jest.useFakeTimers();
  await render(
    <GestureHandlerRootView>
      <JournalContext value={journal}>
        <ThemeProvider>
          <Profiler id="canvas" onRender={onRender}>
            <CanvasEditor session={session} onAddPhotos={async () => []} onDone={jest.fn()} />
          </Profiler>
        </ThemeProvider>
      </JournalContext>
    </GestureHandlerRootView>,
  );
  await layOutView('canvas-stage', TEST_STAGE_SIZE);
  await timers.advanceTime(1000);
  return onRender;
}

test.each(['Pen', 'Select'])(
  'moving a finger on a page of 299 elements renders and records nothing (%s)',
  async (toolName) => {
    const { journal } = await createTestJournal();
    const page = buildFullPage(299);
    const session = await openTestEditor(journal, { pages: [page] });
    const onRender = await renderEditor(journal, session);
    await fireEvent.press(screen.getByRole('button', { name: toolName }));
    const events = createTouchEvents(createDragFrames(interpolatePoints([50, 50], [650, 950], 30)));
    // The first move selects the element under the finger, which takes one render.
    await sendTouchEvents(timers, events.slice(0, 2));
    const recorderSpy = jest.spyOn(Skia, 'PictureRecorder');
    onRender.mockClear();

    await sendTouchEvents(timers, events.slice(2, -1));

    expect(onRender).not.toHaveBeenCalled();
    expect(recorderSpy).not.toHaveBeenCalled();
    await sendTouchEvents(timers, events.slice(-1));
    expect(onRender).toHaveBeenCalled();
    expect(session.getState().content?.pages[0]).not.toBe(page);
  },
);

test('unmounting the editor, as a lock does, disposes every decoded photo', async () => {
  const { journal } = await createTestJournal();
  const photoBytes = rasterize({ width: 8, height: 8 }, () => undefined).encodeToBytes();
  const session = await openTestEditor(journal, { photoContents: [photoBytes] });
  const photoId = session.getState().content!.photos[0]!.id;
  session.updateContent({ pages: [buildPage(buildImage({ photoId }))] });
  const decodeSpy = jest.spyOn(Skia.Image, 'MakeImageFromEncoded');
  await renderEditor(journal, session);
  const disposeSpies = decodeSpy.mock.results.map(({ value }) => jest.spyOn(value, 'dispose'));

  await screen.unmount();

  // One image for the page and one for its thumbnail.
  expect(disposeSpies.map((spy) => spy.mock.calls.length)).toEqual([1, 1]);
});
