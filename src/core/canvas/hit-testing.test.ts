import { buildImage, buildInk, buildLine } from '../../../test/support/canvas-builders';
import { findElementAtPoint } from './hit-testing';

const TOLERANCE = 20;

describe('a 400x40 box centred at (500,500) and rotated 90°', () => {
  const box = buildImage({ x: 300, y: 480, width: 400, height: 40, rotation: 90 });

  test('is hit at (500,680)', () => {
    expect(findElementAtPoint([box], [500, 680], TOLERANCE)).toBe(box);
  });

  test('is not hit at (680,500)', () => {
    expect(findElementAtPoint([box], [680, 500], TOLERANCE)).toBeNull();
  });
});

test('the frontmost of two overlapping elements is hit', () => {
  const [back, front] = [buildImage(), buildImage()];

  expect(findElementAtPoint([back, front], [150, 150], TOLERANCE)).toBe(front);
});

describe('a frame drawn around a photo', () => {
  const photo = buildImage({ x: 200, y: 200, width: 400, height: 400 });
  const frame = buildInk([buildLine(100, 210, 700, 210), buildLine(100, 700, 700, 700)]);

  test('leaves the photo selectable', () => {
    expect(findElementAtPoint([photo, frame], [400, 400], TOLERANCE)).toBe(photo);
  });

  test('is hit where its ink crosses the photo', () => {
    expect(findElementAtPoint([photo, frame], [400, 215], TOLERANCE)).toBe(frame);
  });

  test('is hit inside its box where nothing else is', () => {
    expect(findElementAtPoint([photo, frame], [650, 650], TOLERANCE)).toBe(frame);
  });
});
