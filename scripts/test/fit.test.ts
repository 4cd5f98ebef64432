import { scoresOf } from '@petbreed/server/recognition/linear';
import { expect, test } from 'vitest';
import { withoutNearDuplicates } from '../fit/clean-photos';
import { refine } from '../fit/softmax-regression';

const vector = (...values: number[]) => Float32Array.from(values);

test('refining learns exact labels, and shares a vague one among its classes', async () => {
  const examples = [
    { features: vector(1, 0), classes: [0] },
    { features: vector(0, 1), classes: [1, 2] },
  ].flatMap((example) => Array(50).fill(example));
  const start = { rows: [vector(0, 0), vector(0, 0), vector(0, 0)], bias: vector(0, 0, 0) };

  const loose = await refine(start, examples, () => 0.01);
  expect(scoresOf(loose, vector(1, 0))[0]).toBeGreaterThan(0.9);
  expect([...scoresOf(loose, vector(0, 1))]).toEqual(
    [0, 0.5, 0.5].map((p) => expect.closeTo(p, 1)),
  );

  const held = await refine(start, examples, () => 1e4);
  expect(scoresOf(held, vector(1, 0))[0]).toBeCloseTo(1 / 3, 1);
});

test('a training photo is dropped only when both encoders find it close to a held-out one', async () => {
  const photo = (small: number[], large: number[]): any => ({
    small: vector(...small),
    large: vector(...large),
  });
  const [twin, sameBreed] = [photo([0.96, 0.28], [1, 0]), photo([0.6, 0.8], [1, 0])];
  expect(await withoutNearDuplicates([twin, sameBreed], [photo([1, 0], [1, 0])])).toEqual([
    sameBreed,
  ]);
});
