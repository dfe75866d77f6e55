import { TEST_STAGE_SIZE } from '../../../test/support/canvas-touch';
import { convertStageToPage, FITTED_VIEWPORT, getPageProjection, moveViewport } from './viewport';

function zoomAt(x: number, y: number, zoomFactor: number) {
  return moveViewport(FITTED_VIEWPORT, TEST_STAGE_SIZE, { from: [x, y], to: [x, y], zoomFactor });
}

test('zooming keeps the page point under the fingers', () => {
  const projection = getPageProjection(zoomAt(106, 206, 3), TEST_STAGE_SIZE);

  expect(convertStageToPage([106, 206], projection).map(Math.round)).toEqual([200, 400]);
});

test.each([
  [0.2, 1],
  [9, 4],
])('a zoom by %d stops at %d', (zoomFactor, expectedZoom) => {
  expect(zoomAt(100, 100, zoomFactor).zoom).toBe(expectedZoom);
});

test('panning stops at the edge of the page', () => {
  const movement = { from: [0, 0], to: [9000, 9000], zoomFactor: 1 } as const;

  const viewport = moveViewport(zoomAt(256, 360, 2), TEST_STAGE_SIZE, movement);

  expect(getPageProjection(viewport, TEST_STAGE_SIZE)).toEqual({
    scale: 1,
    offsetX: 6,
    offsetY: 6,
  });
});
