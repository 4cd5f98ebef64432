import { scoresOf } from '@petbreed/server/recognition/linear';
import { softmax, unit } from '@petbreed/server/recognition/vectors';
import { describe, expect, test } from 'vitest';
import { calibrate } from '../fit/calibrate';
import { fitBreeds } from '../fit/fit-breeds';
import { withoutNearDuplicates } from '../fit/near-duplicates';
import { seededRandom } from '../fit/random';
import { refine } from '../fit/softmax-regression';
import { findUsurpers } from '../fit/usurpers';

const vector = (...values: number[]) => Float32Array.from(values);
const identity = (size: number) => ({
  rows: Array.from({ length: size }, (_, row) => new Float32Array(size).with(row, 1)),
  bias: new Float32Array(size),
});

test('refining learns exact labels, and shares a vague one among its classes', async () => {
  const examples = [
    { features: vector(1, 0), classes: [0] },
    { features: vector(0, 1), classes: [1, 2] },
  ].flatMap((example) => Array(50).fill(example));
  const start = { rows: [vector(0, 0), vector(0, 0), vector(0, 0)], bias: vector(0, 0, 0) };

  const loose = await refine(start, examples, 0.01);
  expect(scoresOf(loose, vector(1, 0))[0]).toBeGreaterThan(0.9);
  expect([...scoresOf(loose, vector(0, 1))]).toEqual(
    [0, 0.5, 0.5].map((p) => expect.closeTo(p, 1)),
  );

  const held = await refine(start, examples, 1e4);
  expect(scoresOf(held, vector(1, 0))[0]).toBeCloseTo(1 / 3, 1);
});

test('an example counts as much as its weight', async () => {
  const examples = [30, 10].map((weight, index) => ({
    features: vector(1, 0),
    classes: [index],
    weight,
  }));
  const fitted = await refine(identity(2), examples, 0.01);
  expect(scoresOf(fitted, vector(1, 0))[0]).toBeCloseTo(0.75, 1);
});

test.each([0.5, 1, 1.6])('calibration finds that logits should be scaled by %f', (sharpness) => {
  const random = seededRandom('calibration');
  const examples = Array.from({ length: 3000 }, () => {
    const features = vector(random.between(-30, 30) / 10, 0);
    const [chance] = softmax(features.map((logit) => logit * sharpness));
    return { features, classes: [random.between(1, 1000) <= chance * 1000 ? 0 : 1] };
  });
  expect(calibrate(identity(2), examples).rows[0][0] / sharpness).toBeCloseTo(1, 0.7);
});

test('a class is a usurper only where the right class would have won without it', () => {
  const example = (...logits: number[]) => ({ features: vector(...logits), classes: [0] });
  const examples = [example(2, 1, 3, 0), example(1, 2, 0, 3), example(3, 0, 1, 2)];
  expect([...findUsurpers(identity(4), [2, 3], examples)]).toEqual([2]);
});

describe('fitting breeds on made-up embeddings', () => {
  const WIDTH = 24;
  const random = seededRandom('embeddings');
  const noise = () => unit(Float32Array.from({ length: WIDTH }, () => random.between(-99, 99)));
  const near = (centre: Float32Array, spread: number) => {
    const offset = noise();
    return unit(centre.map((value, index) => value + spread * offset[index]));
  };
  const anyDog = noise();
  const looks = { Pug: 30, Boxer: 30, Akita: 2, Puli: 0 };
  const classes = Object.keys(looks).map((name) => {
    const look = near(anyDog, 0.5);
    return { name, look, expected: near(look, 0.1) };
  });
  const photosOf = ({ name, look }, count: number): any[] =>
    Array.from({ length: count }, (_, index) => ({
      breed: name,
      species: 'dog',
      path: `${name}-${index}.jpg`,
      embedding: near(look, 0.2),
    }));
  const photos = {
    training: classes.flatMap((each) => photosOf(each, looks[each.name])),
    tuning: classes.slice(0, 3).flatMap((each) => photosOf(each, 10)),
  };

  test('names new photos of common breeds, rare ones, and one known by name alone', async () => {
    const { names, layer } = await fitBreeds('dog', classes, photos);
    const unseen = classes.flatMap((each) => photosOf(each, 5));
    const firsts = unseen.map(({ embedding }) => {
      const scores = scoresOf(layer, embedding);
      return names[scores.indexOf(Math.max(...scores))];
    });
    expect(firsts).toEqual(unseen.map(({ breed }) => breed));
  });

  test("leaves out a breed known by name alone that takes another's photos", async () => {
    const pugsLikePulis = photosOf({ name: 'Pug', look: classes[3].look }, 30);
    const tuning = [...photos.tuning, ...pugsLikePulis];
    const { names, layer, leftOut } = await fitBreeds('dog', classes, { ...photos, tuning });
    expect([names, leftOut]).toEqual([['Pug', 'Boxer', 'Akita'], ['Puli']]);
    expect(layer.rows).toHaveLength(3);
  });

  test('names the photo whose label is no breed', async () => {
    const training = [...photos.training, ...photosOf({ name: 'Pugg', look: anyDog }, 1)];
    await expect(fitBreeds('dog', classes, { ...photos, training })).rejects.toThrow(/Pugg-0.jpg/);
  });
});

test('a training photo is dropped only when it is very close to a held-out one', async () => {
  const photo = (...values: number[]): any => ({ embedding: vector(...values) });
  const [twin, sameBreed] = [photo(0.96, 0.28), photo(0.6, 0.8)];
  expect(await withoutNearDuplicates([twin, sameBreed], [photo(1, 0)])).toEqual([sameBreed]);
});
