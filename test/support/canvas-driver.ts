import { act, fireEvent, screen } from '@testing-library/react-native';
import type { PanGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Point } from '@/core/canvas/canvas-types';
import { SLOT_WIDTH } from '@/features/canvas/strip/strip-layout';

import {
  createTouchEvents,
  TEST_STAGE_SIZE,
  type TouchEvent,
  type TouchFrame,
} from './canvas-touch';
import type { RenderedApp } from './render-app';
import { pressButton } from './screen-steps';

const FRAME_DURATION_MS = 17;
const TOUCH_CALLBACKS = {
  down: 'onTouchesDown',
  move: 'onTouchesMove',
  up: 'onTouchesUp',
} as const;

export async function layOutView(testId: string, size: { width: number; height: number }) {
  const nativeEvent = { layout: { x: 0, y: 0, ...size } };
  await fireEvent(await screen.findByTestId(testId), 'layout', { nativeEvent });
}

/** Opens the canvas from the entry's form. */
export async function openCanvas(app: RenderedApp): Promise<void> {
  await pressButton(app, /^Open canvas/);
  await layOutView('canvas-stage', TEST_STAGE_SIZE);
}

/** `fireGestureHandler` cannot send touch events, so this calls the gesture's touch callbacks. */
export async function sendTouchEvents(
  app: Pick<RenderedApp, 'advanceTime'>,
  events: readonly TouchEvent[],
) {
  await app.advanceTime(FRAME_DURATION_MS);
  for (const { type, pointers } of events) {
    const { config } = getByGestureTestId('canvas-gesture') as PanGesture;
    await act(async () => config[TOUCH_CALLBACKS[type]]?.({ changedTouches: pointers } as never));
    await app.advanceTime(FRAME_DURATION_MS);
  }
}

export function touchPage(app: RenderedApp, frames: readonly TouchFrame[]): Promise<void> {
  return sendTouchEvents(app, createTouchEvents(frames));
}

/** Leaves the box open for editing. */
export async function typeTextAt(app: RenderedApp, point: Point, text: string): Promise<void> {
  await pressButton(app, 'Text');
  await touchPage(app, [[point]]);
  await fireEvent.changeText(await screen.findByLabelText('Text box'), text);
}

export async function runAccessibilityAction(name: string | RegExp, actionLabel: string) {
  const button = await screen.findByRole('button', { name });
  const actions: { name: string; label: string }[] = button.props.accessibilityActions;
  const actionName = actions.find(({ label }) => label === actionLabel)?.name;
  await fireEvent(button, 'accessibilityAction', { nativeEvent: { actionName } });
}

/** Drags a thumbnail in the page strip. */
export async function dragPage(app: RenderedApp, fromIndex: number, toIndex: number) {
  const [startX, endX] = [fromIndex * SLOT_WIDTH, toIndex * SLOT_WIDTH];
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`page-drag-${fromIndex}`), [
      { absoluteX: startX },
      { absoluteX: startX },
      { absoluteX: endX },
    ]),
  );
  await app.advanceTime(FRAME_DURATION_MS);
}
