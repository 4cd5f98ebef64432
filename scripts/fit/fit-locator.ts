import { locatorFeatures } from '@petbreed/server/recognition/head';
import type { Linear } from '@petbreed/server/recognition/linear';
import type { Encode } from '@petbreed/server/recognition/model/encoder';
import { scale } from '@petbreed/server/recognition/vectors';
import type { LabelledPhoto } from '../photos/labelled-photos';
import { drawCollages } from './collages';
import { at } from './matrix';
import type { Random } from './random';
import { refine, type Example } from './softmax-regression';

const COLLAGES = 1200;
const PULL = 2;

/** Fits the scores "pet" and "not" for a token, which weighs as much as the patches in it. */
export async function fitLocator(
  training: LabelledPhoto[],
  encode: Encode,
  random: Random,
): Promise<Linear> {
  const examples: Example[] = [];
  for await (const { view, showsPet } of drawCollages(training, COLLAGES, random)) {
    const encoding = await encode(view);
    locatorFeatures(encoding).forEach((features, token) => {
      const patches = encoding.tokenOfPatch.flatMap((own, patch) => (own === token ? [patch] : []));
      const isPet = patches.filter(showsPet).length > patches.length / 2;
      examples.push({ features, classes: [isPet ? 0 : 1], weight: patches.length });
    });
  }
  const zeros = scale(at(examples, 0).features, 0);
  return refine({ rows: [zeros, zeros], bias: new Float32Array(2) }, examples, PULL);
}
