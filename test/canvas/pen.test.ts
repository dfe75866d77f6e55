import { ELEMENT_LIMIT_MESSAGE } from '@/core/canvas/canvas-limits';
import type { Point } from '@/core/canvas/canvas-types';
import { setTool } from '@/features/canvas/state/element-actions';
import { undoEdit } from '@/features/canvas/state/history-actions';

import {
  buildFullPage,
  buildInk,
  buildLine,
  buildPage,
  interpolatePoints,
} from '../support/canvas-builders';
import { createTestStore, getElements, performGesture } from '../support/canvas-store';
import { createDragFrames } from '../support/canvas-touch';

const FIRST_STROKE = buildLine(100, 100, 100, 200);

test('a stroke starts at the touch-down point, in tenths of a unit', () => {
  const store = createTestStore();

  performGesture(store, createDragFrames(buildLine(100.26, 100, 300, 400)));

  expect(getElements(store)).toMatchObject([{ strokePoints: buildLine(100.3, 100, 300, 400) }]);
});

test('a tap makes a dot', () => {
  const store = createTestStore();

  performGesture(store, [[[300, 300]]]);

  expect(getElements(store)).toMatchObject([{ strokePoints: [[300, 300]], width: 20, height: 20 }]);
});

test('a stroke beside the page is dropped', () => {
  const store = createTestStore();

  performGesture(store, createDragFrames(buildLine(-8, 100, -8, 200)));

  expect(getElements(store)).toEqual([]);
});

describe('a second stroke', () => {
  test.each([
    { case: 'joins the first when it is near and soon', x: 159, startTime: 1500, expectedCount: 1 },
    { case: 'stays separate after 1.5 s', x: 159, startTime: 1600, expectedCount: 2 },
    { case: 'stays separate beyond 60 units', x: 161, startTime: 100, expectedCount: 2 },
  ])('$case', ({ x, startTime, expectedCount }) => {
    const store = createTestStore();
    performGesture(store, createDragFrames(FIRST_STROKE));

    performGesture(store, createDragFrames(buildLine(x, 100, x, 200)), { startTime });

    expect(getElements(store)).toHaveLength(expectedCount);
  });

  test('stays separate when the pen has changed', () => {
    const store = createTestStore();
    performGesture(store, createDragFrames(FIRST_STROKE));
    store.setState({ pen: { color: '#2F5D8C', strokeWidth: 8 } });

    performGesture(store, createDragFrames(buildLine(110, 100, 110, 200)));

    expect(getElements(store)).toHaveLength(2);
  });

  test('is undone without the rest of its group', () => {
    const store = createTestStore();
    performGesture(store, createDragFrames(FIRST_STROKE));
    performGesture(store, createDragFrames(buildLine(110, 100, 110, 200)));

    undoEdit(store);

    expect(getElements(store)).toMatchObject([{ strokePoints: FIRST_STROKE }]);
  });
});

test('a stroke continues in a new element after 2,000 points', () => {
  const store = createTestStore();
  const points = Array.from({ length: 2100 }, (_, index): Point => [
    100 + (index % 2) * 50,
    100 + index / 2,
  ]);

  performGesture(store, createDragFrames(points));

  expect(getElements(store)).toMatchObject([
    { strokePoints: points.slice(0, 2000) },
    { strokePoints: points.slice(1999) },
  ]);
});

test('the pen reports a full page at touch-down', () => {
  const store = createTestStore(buildFullPage());
  setTool(store, 'pen');

  expect(() => performGesture(store, [[[500, 900]]])).toThrow(ELEMENT_LIMIT_MESSAGE);
});

describe('a second finger', () => {
  const secondFinger: Point = [800, 800];

  test.each(['pen', 'eraser'] as const)(
    '40 ms after the first leaves the page as it was (%s)',
    (tool) => {
      const page = buildPage(buildInk([buildLine(500, 100, 500, 600)]));
      const store = createTestStore(page);
      setTool(store, tool);

      performGesture(
        store,
        [[[480, 300]], [[520, 300]], [[520, 300], secondFinger], [[400, 300], secondFinger]],
        {
          eventIntervalMs: 40 / 3,
        },
      );

      expect(store.getState().page).toBe(page);
    },
  );

  test('keeps a stroke that was well under way', () => {
    const store = createTestStore();
    const points = interpolatePoints([100, 100], [700, 100], 60);

    performGesture(store, [...createDragFrames(points), [[700, 100], secondFinger]]);

    expect(getElements(store)).toMatchObject([{ strokePoints: points }]);
  });
});

test('on a zoomed page, a stroke covers fewer page units', () => {
  const store = createTestStore();
  store.setState({ viewport: { zoom: 4, center: [500, 707] } });

  performGesture(store, createDragFrames(buildLine(500, 707, 900, 707)));

  expect(getElements(store)).toMatchObject([{ strokePoints: buildLine(500, 707, 600, 707) }]);
});
