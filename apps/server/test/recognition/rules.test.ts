import { breeds } from '@petbreed/catalog';
import { identifyResponseSchema, MIXED_BREED_NAME } from '@petbreed/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { toAnswer } from '../../src/recognition/answer';
import { loadHead } from '../../src/recognition/head';
import head from '../../src/recognition/head.json';
import { loadLinear, storeLinear } from '../../src/recognition/linear';
import { animalRegion } from '../../src/recognition/locate';
import { unit } from '../../src/recognition/vectors';

fc.configureGlobal({ seed: 20270106 });
const floats = (length: number, min: number, max: number) =>
  fc.float32Array({ minLength: length, maxLength: length, min, max, noNaN: true });

/** Known by name alone, and found by `npm run fit` to take other breeds' photos. */
const LEFT_OUT: string[] = [];

describe('the head', () => {
  test.each(['dog', 'cat'] as const)('names the %ss of the catalogue', (species) => {
    const names = breeds.filter((breed) => breed.species === species).map(({ name }) => name);
    const expected = [...names, ...(species === 'dog' ? [MIXED_BREED_NAME] : [])];
    expect(head[species].names).toEqual(expected.filter((name) => !LEFT_OUT.includes(name)));
  });

  test('is refused with another encoder', () => {
    expect(() => loadHead({ ...head, encoder: 'another' })).toThrow(/another encoder/);
  });

  test('gives any embedding an answer that fits the contract, best first', () => {
    const { score } = loadHead(head);
    fc.assert(
      fc.property(floats(768, -1, 1), (values) => {
        const answer = identifyResponseSchema.parse(toAnswer(score(unit(values.with(0, 1)))));
        const scores = answer.candidates.map(({ confidence }) => confidence);
        expect(scores).toEqual(scores.toSorted((a, b) => b - a));
        expect(scores).toHaveLength(answer.species === 'none' ? 0 : 3);
      }),
    );
  });
});

describe('an answer', () => {
  const listed = (scores: object) =>
    Object.entries(scores).map(([name, confidence]) => ({ name, confidence }));
  const answerTo = (dog: object, cat = {}) => toAnswer({ dog: listed(dog), cat: listed(cat) });

  test('calls a dog like no one breed a dog, and does not rescale its scores', () => {
    const dogs = { Pug: 0.125, Boxer: 0.125, Akita: 0.125, Collie: 0.125 };
    expect(answerTo(dogs, { Manx: 0.25 })).toEqual({
      species: 'dog',
      candidates: listed(dogs).slice(0, 3),
    });
  });

  test('finds a pet when a cat and a dog share the score, and none when they have under half', () => {
    expect(answerTo({ Pug: 0.3 }, { Manx: 0.32 }).species).toBe('cat');
    expect(answerTo({ Pug: 0.3 }, { Manx: 0.19 })).toEqual({ species: 'none', candidates: [] });
  });

  test("shares a mix's chance among the breeds that it resembles", () => {
    const { candidates } = answerTo({ Pug: 0.0625, 'Mixed Breed': 0.75, Boxer: 0.1875 });
    expect(candidates).toEqual(listed({ 'Mixed Breed': 0.75, Boxer: 0.5625, Pug: 0.1875 }));
  });

  test('treats a mix that is not first like any breed', () => {
    const dogs = { Boxer: 0.625, 'Mixed Breed': 0.25, Pug: 0.125 };
    expect(answerTo(dogs).candidates).toEqual(listed(dogs));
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
        const region = animalRegion(square(row, column, 3), { width, height });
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

  test('takes one animal, not the stretch between two', () => {
    const other = square(9, 10, 3);
    const both = square(1, 1, 4).map((chance, patch) => chance + other[patch]);
    const picture = { width: 1024, height: 768 };
    expect(animalRegion(both, picture)).toEqual(animalRegion(square(1, 1, 4), picture));
    expect(animalRegion(both, picture)).toBeDefined();
  });

  test('is not taken for one stray patch', () => {
    expect(animalRegion(square(5, 5, 1), { width: 640, height: 480 })).toBeUndefined();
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
