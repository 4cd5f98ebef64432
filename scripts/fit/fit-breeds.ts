import type { Species } from '@petbreed/catalog';
import { MIXED_BREED_NAME } from '@petbreed/contract';
import type { Linear } from '@petbreed/server/recognition/linear';
import { scale } from '@petbreed/server/recognition/vectors';
import { groupBy } from '../evaluate/measures';
import { POPULAR_DOGS } from '../evaluate/popular-dogs';
import { acceptedNames, ORDINARY_CATS } from '../photos/labelled-photos';
import { calibrate } from './calibrate';
import type { NamedClass } from './classes';
import { fitDiscriminant } from './discriminant';
import type { EmbeddedPhoto } from './embed-photos';
import { at, meanRow, plus } from './matrix';
import { refine, uncentred } from './softmax-regression';
import { findUsurpers } from './usurpers';

// All chosen on the tune photos.
const DISCRIMINANT_WEIGHT = 0.03;
const NAME_WEIGHT = 75;
const PULL = 0.07;
/** Past this many photos of one breed from one source, each counts for less. */
const FULL_WEIGHT_PHOTOS = 4;
/** How much of its lead in training photos a breed keeps. Less favours rare breeds. */
const PRIOR_KEPT = { dog: 0.7, cat: 0.3 };

/** Added to a logit, for the pets that people have more of than the photos do. */
function commonness(name: string): number {
  if (name === MIXED_BREED_NAME) return 1;
  if (ORDINARY_CATS.includes(name)) return 1.75;
  return POPULAR_DOGS.includes(name) ? 0.45 : 0;
}

/** One breeder's photos show few animals, in one house, so they should not define the breed. */
function weightsBySource(photos: EmbeddedPhoto[]): number[] {
  const albumOf = ({ source, breed, path }: EmbeddedPhoto) => `${source || path} ${breed}`;
  const albums = groupBy(photos, albumOf);
  return photos.map((photo) =>
    Math.min(1, Math.sqrt(FULL_WEIGHT_PHOTOS / (albums.get(albumOf(photo))?.length ?? 1))),
  );
}

/** The classes that a label allows: its breed, either ordinary cat, or else any. */
function allowedBy(photo: EmbeddedPhoto, names: string[]): number[] {
  const accepted = photo.breed ? [photo.breed] : acceptedNames(photo);
  return (accepted.length > 0 ? accepted : names).map((name) => {
    if (names.includes(name)) return names.indexOf(name);
    throw new Error(
      `${photo.path} is labelled "${name}", which is no ${photo.species} breed here.`,
    );
  });
}

async function fitScores(
  species: Species,
  classes: NamedClass[],
  photos: EmbeddedPhoto[],
): Promise<Linear> {
  const names = classes.map(({ name }) => name);
  const centre = meanRow(photos.map(({ embedding }) => embedding));
  const weights = weightsBySource(photos);
  const examples = photos.map((photo, index) => ({
    breed: photo.breed,
    features: plus(photo.embedding, centre, -1),
    classes: allowedBy(photo, names),
    weight: at(weights, index),
  }));

  const byBreed = names.map((name) =>
    examples.filter(({ breed }) => breed === name).map(({ features }) => features),
  );
  const expected = classes.map((each) => each.expected);
  const discriminant = await fitDiscriminant(byBreed, expected);
  const priors = Float32Array.from(byBreed, ({ length }) => Math.log(5 + length));
  const start = {
    rows: discriminant.rows.map((row, index) =>
      plus(scale(row, DISCRIMINANT_WEIGHT), at(expected, index), NAME_WEIGHT),
    ),
    bias: plus(priors, discriminant.bias, DISCRIMINANT_WEIGHT),
  };

  const { rows, bias } = uncentred(await refine(start, examples, PULL), centre);
  const serving = plus(Float32Array.from(names, commonness), priors, PRIOR_KEPT[species] - 1);
  return { rows, bias: plus(bias, serving) };
}

/**
 * Fits and calibrates the breeds of one species, on photos of that species. A breed known by name
 * alone is left out if it takes a held-out photo from its right breed.
 */
export async function fitBreeds(
  species: Species,
  classes: NamedClass[],
  { training, tuning }: Record<'training' | 'tuning', EmbeddedPhoto[]>,
) {
  const names = classes.map(({ name }) => name);
  const fitted = await fitScores(species, classes, training);
  const heldOut = tuning
    .filter((photo) => acceptedNames(photo).length > 0)
    .map((photo) => ({ features: photo.embedding, classes: allowedBy(photo, names) }));

  const photographed = new Set(training.map(({ breed }) => breed));
  const unproven = names.flatMap((name, index) => (photographed.has(name) ? [] : [index]));
  const usurpers = findUsurpers(fitted, unproven, heldOut);
  const isKept = (_: unknown, index: number) => !usurpers.has(index);
  const { rows, bias } = calibrate(fitted, heldOut);
  return {
    names: names.filter(isKept),
    layer: { rows: rows.filter(isKept), bias: bias.filter(isKept) },
    leftOut: [...usurpers].map((index) => at(names, index)),
  };
}
