import {
  buildFullPage,
  buildImage,
  buildInk,
  buildLine,
  buildPage,
  buildText,
} from '../../../test/support/canvas-builders';
import { canvasPagesSchema } from './canvas-schemas';

const ink = buildInk([buildLine(100, 100, 200, 200)]);

test('accepts each type of element unchanged', () => {
  const pages = [buildPage(buildText(), buildImage(), ink)];

  expect(canvasPagesSchema.parse(pages)).toEqual(pages);
});

test.each([
  ['a NaN coordinate', buildImage({ x: NaN })],
  ['a width below 20', buildImage({ width: 19 })],
  ['a rotation of 360', buildImage({ rotation: 360 })],
  ['a fractional font size', buildText({ fontSize: 20.5 })],
  ['a NaN point', { ...ink, strokePoints: buildLine(0, 0, NaN, 0) }],
  ['a start index past the last point', { ...ink, strokeStartIndexes: [0, 2] }],
])('rejects %s', (_description, element) => {
  expect(canvasPagesSchema.safeParse([buildPage(element)]).success).toBe(false);
});

test('rejects a page of 301 elements', () => {
  expect(canvasPagesSchema.safeParse([buildFullPage(301)]).success).toBe(false);
});

test('rejects 21 pages', () => {
  const pages = Array.from({ length: 21 }, () => buildPage());

  expect(canvasPagesSchema.safeParse(pages).success).toBe(false);
});
