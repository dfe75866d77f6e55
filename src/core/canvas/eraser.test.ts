import {
  buildImage,
  buildInk,
  buildLine,
  buildPage,
  buildText,
} from '../../../test/support/canvas-builders';
import { IDENTITY_TRANSFORM, transformElement } from './element-transform';
import { eraseStrokes } from './eraser';
import { getCenter } from './geometry';
import type { Segment } from './segment-distance';

const RADIUS = 10;

function createSwipe(x1: number, y1: number, x2: number, y2: number): Segment {
  return [
    [x1, y1],
    [x2, y2],
  ];
}

test('erases a line that lies between two samples', () => {
  const page = buildPage(buildInk([buildLine(500, 100, 500, 600)]));

  expect(eraseStrokes(page, createSwipe(400, 300, 600, 300), RADIUS).elements).toEqual([]);
});

test('erases a dot', () => {
  const page = buildPage(buildInk([[[300, 300]]]));

  expect(eraseStrokes(page, createSwipe(305, 305, 305, 305), RADIUS).elements).toEqual([]);
});

test('leaves text and photos alone', () => {
  const page = buildPage(buildText(), buildImage());

  expect(eraseStrokes(page, createSwipe(0, 150, 900, 150), RADIUS)).toBe(page);
});

test('leaves a stroke whose box it enters without touching the ink', () => {
  const page = buildPage(buildInk([buildLine(100, 100, 600, 600)]));

  expect(eraseStrokes(page, createSwipe(500, 150, 550, 150), RADIUS)).toBe(page);
});

test('removes only the stroke that it hits from a group', () => {
  const remainingStroke = buildLine(200, 100, 200, 200);
  const page = buildPage(buildInk([buildLine(100, 100, 100, 200), remainingStroke]));

  const { elements } = eraseStrokes(page, createSwipe(90, 150, 110, 150), RADIUS);

  expect(elements).toMatchObject([
    { strokePoints: remainingStroke, strokeStartIndexes: [0], x: 190 },
  ]);
});

test('the rest of a rotated and enlarged group stays where it was', () => {
  const group = buildInk([buildLine(400, 450, 400, 550), buildLine(600, 450, 600, 550)]);
  const transform = { ...IDENTITY_TRANSFORM, rotationDegrees: 90, scale: 2 };
  const page = buildPage(transformElement(group, transform));

  const { elements } = eraseStrokes(page, createSwipe(500, 280, 500, 320), RADIUS);

  expect(elements.map((element) => getCenter(element).map(Math.round))).toEqual([[500, 700]]);
});
