import type { Linear } from '@petbreed/server/recognition/linear';
import { concatenate, dot, scale } from '@petbreed/server/recognition/vectors';
import { POPULAR_DOGS } from '../evaluate/popular-dogs';
import { allowedClasses, BREEDS, CLASS_COUNT } from './classes';
import { fitDiscriminant } from './discriminant';
import type { EmbeddedPhoto } from './embed-photos';
import { at, meanRow, plus, type Matrix } from './matrix';
import { refine } from './softmax-regression';

export type Stage = 'quick' | 'full';

// All chosen on the tune photos.
const SMALL_ENCODER_WEIGHT = { quick: 1, full: 0.6 };
const DISCRIMINANT_WEIGHT = { quick: 0.05, full: 0.028 };
const NAME_WEIGHT = { dog: 28, cat: 42 };
const PRIOR_WEIGHT = 0.7;
const BREED_PULL = 0.2;
const NONE_PULL = 0.03;
const NONE_START = 5;
/** A popular breed is as likely beforehand as one with this many photos, however few it has. */
const POPULAR_AS_PHOTOS = 25;

/** As the server puts them together. */
export const featuresOf = (
  stage: Stage,
  { small, large }: Pick<EmbeddedPhoto, 'small' | 'large'>,
) => (stage === 'quick' ? small : concatenate([small, large]));

/** The head before refining: the discriminant, the likeness to each name, and how common each breed is. */
async function startingPoint(
  stage: Stage,
  photos: (EmbeddedPhoto & { features: Float32Array })[],
  names: Matrix,
): Promise<Linear> {
  const byBreed = BREEDS.map(({ name }) =>
    photos.filter(({ breed }) => breed === name).map(({ features }) => features),
  );
  const discriminant = await fitDiscriminant(byBreed, names);
  const noWeights = scale(at(photos, 0).small, 0);

  const rows = discriminant.rows.map((row, i) => {
    const byName = featuresOf(stage, { small: noWeights, large: at(names, i) });
    return plus(scale(row, DISCRIMINANT_WEIGHT[stage]), byName, NAME_WEIGHT[at(BREEDS, i).species]);
  });
  const bias = discriminant.bias.map((value, i) => {
    const floor = POPULAR_DOGS.includes(at(BREEDS, i).name) ? POPULAR_AS_PHOTOS : 0;
    const prior = Math.log(5 + Math.max(floor, at(byBreed, i).length));
    return value * DISCRIMINANT_WEIGHT[stage] + prior * PRIOR_WEIGHT;
  });
  const noneCount = CLASS_COUNT - BREEDS.length;
  return {
    rows: [...rows, ...Array.from({ length: noneCount }, () => scale(at(rows, 0), 0))],
    bias: concatenate([bias, new Float32Array(noneCount).fill(NONE_START)]),
  };
}

/** Fits the scores of every breed and "none" for one stage, not yet calibrated. */
export async function fitScores(
  stage: Stage,
  training: EmbeddedPhoto[],
  names: Matrix,
): Promise<Linear> {
  const smallWidth = at(training, 0).small.length;
  const balance = (vector: Float32Array) =>
    vector.map((value, i) => (i < smallWidth ? value * SMALL_ENCODER_WEIGHT[stage] : value));
  const centre = meanRow(
    training.filter(({ breed }) => breed).map((photo) => balance(featuresOf(stage, photo))),
  );
  const photos = training.map((photo) => ({
    ...photo,
    features: plus(balance(featuresOf(stage, photo)), centre, -1),
  }));

  const { rows, bias } = await refine(
    await startingPoint(stage, photos, names),
    photos.map((photo) => ({ features: photo.features, classes: allowedClasses(photo) })),
    (classIndex) => (classIndex < BREEDS.length ? BREED_PULL : NONE_PULL),
  );
  // Balancing and centring move into the weights, so the server passes embeddings as they are.
  return {
    rows: rows.map(balance),
    bias: bias.map((value, i) => value - dot(at(rows, i), centre)),
  };
}
