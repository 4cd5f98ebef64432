import { breeds } from '@petbreed/catalog';
import { identifyResponseSchema } from '@petbreed/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { toAnswer } from '../../src/recognition/answer';
import head from '../../src/recognition/head.json';
import { loadLinear, storeLinear } from '../../src/recognition/linear';
import { closerRegion } from '../../src/recognition/locate';
import { createReferee } from '../../src/recognition/referee';
import { softmax, sum } from '../../src/recognition/vectors';

fc.configureGlobal({ seed: 20270106 });
const floats = (length: number, min: number, max: number) =>
  fc.float32Array({ minLength: length, maxLength: length, min, max, noNaN: true });

test.each(['dog', 'cat'] as const)('the head names exactly the %ss of the catalogue', (species) => {
  const names = breeds.filter((breed) => breed.species === species).map(({ name }) => name);
  expect(head.names[species]).toEqual(names);
});

describe('an answer', () => {
  const names = { dog: ['Pug', 'Boxer', 'Akita', 'Collie'], cat: ['Manx', 'Korat'] };

  test('fits the contract, best first, within one species', () => {
    fc.assert(
      fc.property(floats(8, -30, 30), (logits) => {
        const { species, candidates } = identifyResponseSchema.parse(
          toAnswer(softmax(logits), names),
        );
        const scores = candidates.map(({ confidence }) => confidence);
        expect(scores).toEqual(scores.toSorted((a, b) => b - a));
        expect(candidates).toHaveLength({ dog: 3, cat: 2, none: 0 }[species]);
        for (const { name } of candidates) expect(names[species]).toContain(name);
      }),
    );
  });

  test('calls a dog like no one breed a dog, and does not rescale its scores', () => {
    const answer = toAnswer(Float32Array.of(0.125, 0.125, 0.125, 0.125, 0.25, 0, 0.25, 0), names);
    expect(answer.species).toBe('dog');
    expect(answer.candidates[0].confidence).toBe(0.125);
  });

  test('finds a pet when a cat and a dog share the score', () => {
    expect(toAnswer(Float32Array.of(0.3, 0, 0, 0, 0.32, 0, 0.38, 0), names).species).toBe('cat');
  });
});

describe('the referee', () => {
  const referee = createReferee(['Collie', 'Labradoodle', 'Border Collie']);
  const BORDER_COLLIE_CLASS = 232;

  test('is asked only about close calls among breeds that it knows', () => {
    expect(referee.isNeeded(Float32Array.of(0.5, 0.05, 0.45, 0))).toBe(true);
    expect(referee.isNeeded(Float32Array.of(0.9, 0.05, 0.05, 0))).toBe(false);
    expect(referee.isNeeded(Float32Array.of(0.5, 0.45, 0.05, 0))).toBe(false);
  });

  test('can overturn a close call', () => {
    const opinion = new Float32Array(1000).fill(1e-4).with(BORDER_COLLIE_CLASS, 0.9);
    expect(referee.settle(Float32Array.of(0.5, 0.05, 0.45, 0), opinion)[2]).toBeGreaterThan(0.9);
  });

  test('leaves the other scores, and the total, as they were', () => {
    fc.assert(
      fc.property(floats(4, -30, 30), floats(1000, -80, 80), (ours, theirs) => {
        const scores = softmax(ours);
        const settled = referee.settle(scores, softmax(theirs));
        expect([settled[1], settled[3]]).toEqual([scores[1], scores[3]]);
        expect(sum(settled)).toBeCloseTo(1, 4);
      }),
    );
  });
});

describe('the closer look', () => {
  const square = (row: number, column: number, side: number) =>
    Float32Array.from({ length: 196 }, (_, index) => {
      const [y, x] = [Math.floor(index / 14) - row, (index % 14) - column];
      return Number(y >= 0 && y < side && x >= 0 && x < side);
    });

  test('holds the whole animal, in whole pixels within the picture', () => {
    const side = fc.integer({ min: 1, max: 640 });
    const corner = fc.integer({ min: 0, max: 11 });
    fc.assert(
      fc.property(side, side, corner, corner, (width, height, row, column) => {
        const region = closerRegion(square(row, column, 3), { width, height });
        fc.pre(region !== undefined);
        expect(Object.values(region).every(Number.isInteger)).toBe(true);
        for (const [start, length, patch, size] of [
          [region.left, region.width, column, width],
          [region.top, region.height, row, height],
        ]) {
          expect(start).toBeGreaterThanOrEqual(0);
          expect(start).toBeLessThanOrEqual(Math.ceil((patch * size) / 14));
          expect(start + length).toBeGreaterThanOrEqual(Math.floor(((patch + 3) * size) / 14));
          expect(start + length).toBeLessThanOrEqual(size);
        }
      }),
    );
  });

  test('is not taken for an animal that fills the frame, or for one stray patch', () => {
    expect(closerRegion(square(1, 1, 11), { width: 640, height: 480 })).toBeUndefined();
    expect(closerRegion(square(5, 5, 1), { width: 640, height: 480 })).toBeUndefined();
  });
});

test('a stored layer loads within half a step of each weight', () => {
  fc.assert(
    fc.property(floats(6, -50, 50), floats(6, -1, 1), floats(2, -9, 9), (first, second, bias) => {
      const loaded = loadLinear(storeLinear({ rows: [first, second], bias }));
      expect(loaded.bias).toEqual(bias);
      [first, second].forEach((row, i) => {
        const step = Math.max(1e-12, ...row.map(Math.abs)) / 127;
        row.forEach((weight, j) =>
          expect(Math.abs(loaded.rows[i][j] - weight)).toBeLessThan(step * 0.51),
        );
      });
    }),
  );
});
