import { expect, test } from 'vitest';
import { createRecognizer } from '../../src/recognition/recognizer';
import { viewOf } from '../../src/recognition/view';

const SIDE = 896;
const greyPicture = (shade: (x: number) => number) => ({
  pixels: Uint8Array.from({ length: SIDE * SIDE * 3 }, (_, at) => shade(Math.floor(at / 3) % SIDE)),
  width: SIDE,
  height: SIDE,
});
const whiteOnTheLeft = greyPicture((x) => (x < SIDE / 2 ? 255 : 0));
const smallAnimal = Float32Array.from({ length: 196 }, (_, at) => Number(at < 42 && at % 14 < 3));
const noAnimal = new Float32Array(196);

/** Each look's "embedding" is its scores for a Pug and a Boxer. */
async function recognize(looks: number[][], chances: Float32Array) {
  const views: Uint8Array[] = [];
  const head = {
    locate: () => chances,
    score: ([pug, boxer]: Float32Array) => ({
      dog: Object.entries({ Pug: pug, Boxer: boxer }).map(([name, confidence]) => ({
        name,
        confidence,
      })),
      cat: [],
    }),
  };
  const encode = async (view): Promise<any> => ({
    embedding: Float32Array.from(looks[views.push(view) - 1]),
  });
  const { candidates } = await createRecognizer(head, encode)(whiteOnTheLeft);
  return { views, first: candidates[0] };
}

test.each([
  ['a sure answer', [0.9, 0.1], smallAnimal],
  ['a fair answer for an animal that fills the frame', [0.6, 0.4], noAnimal],
  ['a picture with no sign of an animal', [0, 0], noAnimal],
])('%s takes one look', async (_name, scores, chances) => {
  expect((await recognize([scores], chances)).views).toHaveLength(1);
});

test('the closer look at a small animal outweighs an unsure frame', async () => {
  const { views, first } = await recognize(
    [
      [0.48, 0.48],
      [0, 1],
    ],
    smallAnimal,
  );
  expect(views[1].every((value) => value === 255)).toBe(true);
  expect(first).toEqual({ name: 'Boxer', confidence: expect.closeTo(0.95, 1) });
});

test('a frame that missed the animal has no say', async () => {
  const { first } = await recognize(
    [
      [0, 0],
      [0, 1],
      [0.5, 0.5],
    ],
    smallAnimal,
  );
  expect(first).toEqual({ name: 'Boxer', confidence: 0.75 });
});

test('a frame that may hold a pet, though no patch stands out, is seen again in the middle', async () => {
  const { first } = await recognize(
    [
      [0.1, 0],
      [1, 0],
      [0.5, 0.5],
    ],
    noAnimal,
  );
  expect(first).toEqual({ name: 'Pug', confidence: 0.75 });
});

test.each([
  ['none', noAnimal],
  ['one that fills the frame', new Float32Array(196).fill(1)],
])('a toss-up is seen again in a mirror when the animal found is %s', async (_name, chances) => {
  const { views, first } = await recognize(
    [
      [0.46875, 0.46875],
      [0.25, 0.75],
    ],
    chances,
  );
  expect([views[0][0], views[1][0]]).toEqual([255, 0]);
  expect(first).toEqual({ name: 'Boxer', confidence: 0.6093 });
});

test('an underexposed photo is brightened, and a dark animal in a lit room is not', async () => {
  const corners = async (left: number, right: number) => {
    const view = await viewOf(greyPicture((x) => left + ((right - left) * x) / (SIDE - 1)));
    return [view[0], view.at(-1)];
  };
  expect(await corners(0, 60)).toEqual([0, 255]);
  expect(await corners(10, 200)).toEqual([10, expect.closeTo(200, -1)]);
});
