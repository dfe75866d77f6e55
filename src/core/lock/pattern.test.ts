import fc from 'fast-check';

import {
  appendDot,
  appendDotsOnSegment,
  encodePattern,
  getDotCenter,
  isDrawablePattern,
  type GridPoint,
  type Pattern,
} from './pattern';

function tracePoints(points: readonly GridPoint[]): Pattern {
  return points.reduce<Pattern>(
    (pattern, point, index) => appendDotsOnSegment(pattern, points[index - 1] ?? point, point),
    [],
  );
}

test('a pattern is encoded as its dot indexes joined by hyphens', () => {
  expect(encodePattern([0, 4, 8, 5])).toBe('0-4-8-5');
});

describe('appendDot', () => {
  test('ignores a dot that is already used', () => {
    expect(appendDot([0, 1], 0)).toEqual([0, 1]);
  });

  test.each([
    [0, 1, 2],
    [7, 4, 1],
    [0, 4, 8],
    [6, 4, 2],
  ])('a move from dot %i selects unused dot %i on the way to dot %i', (start, crossed, end) => {
    expect(appendDot([start], end)).toEqual([start, crossed, end]);
  });

  test('passes over a used dot', () => {
    expect(appendDot([1, 0], 2)).toEqual([1, 0, 2]);
  });

  test('does not treat dots of adjacent rows as one line', () => {
    expect(appendDot([2], 4)).toEqual([2, 4]);
  });
});

describe('appendDotsOnSegment', () => {
  test('selects the dot under a touch that has not moved', () => {
    expect(tracePoints([{ x: 1.6, y: 1.4 }])).toEqual([4]);
  });

  test('selects every dot of a swipe that has no sample on a dot, in the swipe direction', () => {
    expect(
      tracePoints([
        { x: 3, y: 0.6 },
        { x: 0, y: 0.4 },
      ]),
    ).toEqual([2, 1, 0]);
  });

  test('selects no dot beside a straight move from dot 0 to dot 5', () => {
    expect(tracePoints([getDotCenter(0), getDotCenter(5)])).toEqual([0, 5]);
  });

  test('any touch path that hits a dot gives a drawable pattern', () => {
    const coordinate = fc.double({ min: -1, max: 4, noNaN: true });
    const touchPath = fc.array(fc.record({ x: coordinate, y: coordinate }), { maxLength: 20 });

    fc.assert(
      fc.property(touchPath, (points) => {
        const pattern = tracePoints([getDotCenter(0), ...points]);

        expect(isDrawablePattern(encodePattern(pattern))).toBe(true);
      }),
      { seed: 4 },
    );
  });
});
