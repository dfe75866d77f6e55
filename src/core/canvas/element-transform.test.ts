import fc from 'fast-check';

import { buildImage, buildInk, buildLine, buildText } from '../../../test/support/canvas-builders';
import { canvasElementSchema } from './canvas-schemas';
import type { CanvasElement } from './canvas-types';
import { IDENTITY_TRANSFORM, transformElement, type ElementTransform } from './element-transform';
import { doBoxesOverlap, getCenter } from './geometry';

function applyTransform(element: CanvasElement, transform: Partial<ElementTransform>) {
  return transformElement(element, { ...IDENTITY_TRANSFORM, ...transform });
}

test('scaling keeps the centre and the proportions', () => {
  const element = applyTransform(buildImage({ width: 200, height: 100 }), { scale: 2 });

  expect([element.width, element.height, getCenter(element)]).toEqual([400, 200, [200, 150]]);
});

test.each([
  { scale: 0.001, expectedSize: { width: 40, height: 20 } },
  { scale: 1000, expectedSize: { width: 3000, height: 1500 } },
])('a scale of $scale stops at the size limit', ({ scale, expectedSize }) => {
  const element = buildImage({ width: 200, height: 100 });

  expect(applyTransform(element, { scale })).toMatchObject(expectedSize);
});

test('a text box scales by the ratio of its integer font sizes', () => {
  const element = buildText({ fontSize: 50, width: 200 });

  expect(applyTransform(element, { scale: 1.507 })).toMatchObject({ fontSize: 75, width: 300 });
});

test.each([
  [41, 45],
  [49, 45],
  [40, 40],
  [-3, 0],
  [-30, 330],
  [448, 90],
])('a rotation by %d° ends at %d°', (rotationDegrees, expectedRotation) => {
  expect(applyTransform(buildImage(), { rotationDegrees }).rotation).toBe(expectedRotation);
});

test('a drag keeps a tilt that is within the snap tolerance', () => {
  expect(applyTransform(buildImage({ rotation: 3 }), { translateX: 50 }).rotation).toBe(3);
});

test('20 units stay on the page', () => {
  const element = applyTransform(buildImage({ width: 200 }), { translateX: -5000 });

  expect(element.x + element.width).toBeCloseTo(20);
});

test('the 20 units are measured on the rotated shape', () => {
  const element = buildImage({ x: 300, y: 480, width: 400, height: 40, rotation: 90 });

  expect(getCenter(applyTransform(element, { translateX: -5000 }))[0]).toBeCloseTo(0);
});

test('a diagonal bar cannot hide beyond a corner that its bounding box still covers', () => {
  const bar = buildImage({ x: -500, y: -110, width: 800, height: 20, rotation: 135 });

  const [centerX, centerY] = getCenter(applyTransform(bar, { translateX: -1, translateY: -1 }));

  expect([centerX, centerY].map(Math.round)).toEqual([13, 13]);
});

test.each([NaN, Infinity])('a transform that contains %d changes nothing', (value) => {
  const element = buildText();

  expect(applyTransform(element, { translateX: value, scale: value })).toBe(element);
});

test('any sequence of transforms keeps the limits', () => {
  const createValue = (min: number, max: number) =>
    fc.oneof(
      {
        weight: 20,
        arbitrary: fc.integer({ min: min * 100, max: max * 100 }).map((it) => it / 100),
      },
      { weight: 1, arbitrary: fc.constantFrom(NaN, Infinity, -Infinity, 0, -1e-14) },
    );
  const transform = fc.record({
    translateX: createValue(-4000, 4000),
    translateY: createValue(-4000, 4000),
    scale: fc.oneof(createValue(0, 1), createValue(1, 30)),
    rotationDegrees: createValue(-800, 800),
  });
  const initialElement = fc.constantFrom(
    buildImage(),
    buildText(),
    buildInk([buildLine(50, 50, 900, 52)]),
  );
  const innerPage = { x: 19.99, y: 19.99, width: 960.02, height: 1374.02, rotation: 0 };

  fc.assert(
    fc.property(initialElement, fc.array(transform, { minLength: 1 }), (initial, transforms) => {
      const element = transforms.reduce<CanvasElement>(transformElement, initial);

      expect(canvasElementSchema.safeParse(element).error).toBeUndefined();
      expect(doBoxesOverlap(element, innerPage)).toBe(true);
      expect(element.width / element.height).toBeCloseTo(initial.width / initial.height);
    }),
    { seed: 3, numRuns: 500 },
  );
});
