import fc from 'fast-check';

import {
  dragged,
  moved,
  pixelsOf,
  placeOf,
  regionAround,
  scaled,
  SMALLEST_SIDE,
  WHOLE,
  type Region,
} from '@/lib/rules/region';

const SEEDED = { seed: 7 };
const REACH = { width: 0.08, height: 0.08 };
const MIDDLE = { x: 0.3, y: 0.3, width: 0.4, height: 0.4 };

const fraction = fc.integer({ min: -500, max: 1500 }).map((thousandths) => thousandths / 1000);
const point = fc.record({ x: fraction, y: fraction });
const region = fc
  .tuple(point, fc.record({ width: fraction, height: fraction }))
  .map(([centre, size]) => regionAround(centre, size));

const rounded = ({ x, y, width, height }: Region) =>
  [x, y, width, height].map((value) => Math.round(value * 100));

test('no drag, step or pinch takes the frame off the photo or below its smallest size', () => {
  const property = fc.property(region, point, point, (before, start, end) => {
    for (const { x, y, width, height } of [
      dragged(before, start, end, REACH),
      moved(before, end),
      scaled(before, end.x * 2),
    ]) {
      expect(Math.min(x, y)).toBeGreaterThanOrEqual(0);
      expect(Math.max(x + width, y + height)).toBeLessThanOrEqual(1 + 1e-9);
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(SMALLEST_SIDE);
    }
  });
  fc.assert(property, SEEDED);
});

test('a crop is whole pixels inside the picture, whatever its size', () => {
  const edge = fc.oneof(fc.integer({ min: 1, max: 9 }), fc.integer({ min: 1, max: 9000 }));
  const property = fc.property(region, edge, edge, (part, width, height) => {
    const crop = pixelsOf(part, { width, height });
    expect(Object.values(crop).every(Number.isInteger)).toBe(true);
    expect(Math.min(crop.width, crop.height)).toBeGreaterThan(0);
    expect(crop.originX + crop.width).toBeLessThanOrEqual(width);
    expect(crop.originY + crop.height).toBeLessThanOrEqual(height);
    expect(pixelsOf(WHOLE, { width, height })).toEqual({ originX: 0, originY: 0, width, height });
  });
  fc.assert(property, SEEDED);
});

test.each([
  ['inside moves it', [0.5, 0.5], [0.6, 0.4], [40, 20, 40, 40]],
  ['past the edge stops there, at the same size', [0.5, 0.5], [2, 0.5], [60, 30, 40, 40]],
  ['beside a corner moves that corner alone', [0.72, 0.72], [0.92, 0.82], [30, 30, 60, 50]],
  ['of a corner across the opposite one turns it over', [0.7, 0.7], [0.1, 0.1], [10, 10, 20, 20]],
  ['outside draws a new one', [0.05, 0.9], [0.25, 0.6], [5, 60, 20, 30]],
])('a drag %s', (_, [startX, startY], [endX, endY], expected) => {
  const after = dragged(MIDDLE, { x: startX, y: startY }, { x: endX, y: endY }, REACH);
  expect(rounded(after)).toEqual(expected);
});

test('the smallest frame can still be moved by its middle', () => {
  const after = dragged(scaled(MIDDLE, 0), { x: 0.51, y: 0.51 }, { x: 0.71, y: 0.51 }, REACH);
  expect(rounded(after)).toEqual([65, 45, 10, 10]);
});

test('a frame’s place is told by the margins around it', () => {
  expect(placeOf(WHOLE)).toEqual({ row: 'middle', column: 'centre' });
  expect(placeOf(moved(MIDDLE, { x: -0.1, y: 0.1 }))).toEqual({ row: 'bottom', column: 'left' });
});
