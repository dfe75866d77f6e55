import { Skia } from '@shopify/react-native-skia';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { GestureHandlerRootView, type PanGesture } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import type { EditorSession } from '@/core/editor/editor-types';
import type { Journal } from '@/core/journal';
import { CanvasEditor } from '@/features/canvas/canvas-editor';
import { rasterize } from '@/features/canvas/rendering/offscreen';
import { SLOT_HEIGHT, SLOT_WIDTH } from '@/features/canvas/strip/strip-layout';
import { JournalContext } from '@/shared/contexts/journal-context';
import { ThemeProvider } from '@/shared/theme/theme-provider';

import { openTestEditor } from '../support/builders';
import {
  buildFullPage,
  buildImage,
  buildPage,
  buildText,
  interpolatePoints,
} from '../support/canvas-builders';
import { layOutView, sendTouchEvents } from '../support/canvas-driver';
import {
  createDragFrames,
  createPinchFrames,
  createTouchEvents,
  TEST_STAGE_SIZE,
} from '../support/canvas-touch';
import { createTestJournal } from '../support/test-journal';

// Reanimated itself is real here. The route tests get the router's mock, whose values never update.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

const timers = {
  advanceTime: (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs)),
};

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** The database opens in real time; everything after it runs under fake timers. */
async function openJournal(): Promise<Journal> {
  const { journal } = await createTestJournal();
  jest.useFakeTimers();
  return journal;
}

/** The first step mounts the thumbnails that are in view; the second runs their render timers. */
async function renderThumbnails(): Promise<void> {
  await timers.advanceTime(100);
  await timers.advanceTime(1000);
}

async function renderEditor(journal: Journal, session: EditorSession) {
  const onRender = jest.fn();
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
  await renderThumbnails();
  return onRender;
}

test.each(['Pen', 'Select'])(
  'moving a finger on a page of 299 elements renders and records nothing (%s)',
  async (toolName) => {
    const journal = await openJournal();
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
  const journal = await openJournal();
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

test('a text box at the bottom of the page moves above the keyboard', async () => {
  const journal = await openJournal();
  await renderEditor(journal, await openTestEditor(journal));
  await fireEvent.press(screen.getByRole('button', { name: 'Text' }));
  await sendTouchEvents(timers, createTouchEvents([[[100, 1380]]]));
  const [visibleHeight, inputHeight] = [300, 40];

  await layOutView('text-edit-area', { width: 512, height: visibleHeight });
  await layOutView('text-edit-frame', { width: 400, height: inputHeight });
  await timers.advanceTime(500);

  const { top, transform } = getAnimatedStyle(screen.getByTestId('text-edit-frame'));
  expect(top + transform[0].translateY + inputHeight).toBe(visibleHeight - 8);
});

test('the selection frame returns to text that cannot shrink any further', async () => {
  const journal = await openJournal();
  const pages = [buildPage(buildText({ fontSize: 8 }))];
  await renderEditor(journal, await openTestEditor(journal, { pages }));
  await sendTouchEvents(timers, createTouchEvents([[[200, 150]]]));
  await timers.advanceTime(100);
  const getFrameWidth = () => getAnimatedStyle(screen.getByTestId('selection-frame')).width;
  expect(getFrameWidth()).toBe(108);

  await sendTouchEvents(timers, createTouchEvents(createPinchFrames([200, 150], { scale: 0.5 })));
  await timers.advanceTime(100);

  expect(getFrameWidth()).toBe(108);
});

test('the page strip rasterizes only the thumbnails near its visible part', async () => {
  const journal = await openJournal();
  const pages = Array.from({ length: 20 }, () => buildPage(buildText()));
  const surfaceSpy = jest.spyOn(Skia.Surface, 'Make');
  await renderEditor(journal, await openTestEditor(journal, { pages }));

  await layOutView('page-strip', { width: 4 * SLOT_WIDTH, height: SLOT_HEIGHT });
  await renderThumbnails();

  expect(surfaceSpy).toHaveBeenCalledTimes(5);
});

// Jest runs no native gesture recognizer, so these tests read the configuration that it receives.
describe('native gesture configuration', () => {
  const getGestureConfig = (testId: string) => (getByGestureTestId(testId) as PanGesture).config;

  test('a thumbnail in a strip that does not scroll has no long-press timer', async () => {
    const journal = await openJournal();
    await renderEditor(journal, await openTestEditor(journal));

    await layOutView('page-strip', { width: SLOT_WIDTH, height: SLOT_HEIGHT });

    expect(getGestureConfig('page-drag-0').activateAfterLongPress).toBeUndefined();
  });

  test('the page takes no touches while a text box is being edited', async () => {
    const journal = await openJournal();
    await renderEditor(journal, await openTestEditor(journal));
    await fireEvent.press(screen.getByRole('button', { name: 'Text' }));

    await fireEvent.press(screen.getByRole('button', { name: 'Add text' }));

    expect(getGestureConfig('canvas-gesture').enabled).toBe(false);
  });
});
