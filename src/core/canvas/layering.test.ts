import { buildImage, buildPage } from '../../../test/support/canvas-builders';
import { moveLayer } from './layering';

const [back, front] = [buildImage(), buildImage()];
const distant = buildImage({ x: 700, y: 900 });

test('a step forward passes the nearest overlapping element', () => {
  const page = moveLayer(buildPage(back, distant, front), back, 'forward');

  expect(page.elements).toEqual([distant, front, back]);
});

test('a step backward passes the nearest overlapping element', () => {
  const page = moveLayer(buildPage(back, distant, front), front, 'backward');

  expect(page.elements).toEqual([front, back, distant]);
});

test('an element that overlaps nothing keeps its layer', () => {
  const page = buildPage(back, distant, front);

  expect(moveLayer(page, distant, 'forward')).toBe(page);
});
