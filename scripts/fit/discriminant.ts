import type { Linear } from '@petbreed/server/recognition/linear';
import { dot, scale } from '@petbreed/server/recognition/vectors';
import {
  addToDiagonal,
  at,
  invert,
  meanRow,
  plus,
  times,
  timesTransposed,
  transposedTimes,
  type Matrix,
} from './matrix';

/** A breed's name counts as this many photos of it. */
const NAME_WORTH_IN_PHOTOS = 5;
const NAME_RIDGE = 0.01;
/** Lets the regression learn what all breeds share. */
const KERNEL_OFFSET = 0.15;
/** How far the covariance is drawn towards a sphere. */
const SHRINKAGE = 0.5;

/**
 * Predicts each breed's mean features from its name, by kernel ridge regression over the other
 * breeds. A breed with no photos gets a vast ridge, and so no say.
 */
async function meansFromNames(names: Matrix, means: Matrix, counts: number[]): Promise<Matrix> {
  const anyName = meanRow(names);
  const centred = names.map((name) => plus(name, anyName, -1));
  const kernel = (await timesTransposed(centred, centred)).map((row) =>
    row.map((value) => value + KERNEL_OFFSET),
  );
  const inverse = invert(
    addToDiagonal(
      kernel,
      (i) => NAME_RIDGE * (1 + NAME_WORTH_IN_PHOTOS / Math.max(1e-3, at(counts, i))),
    ),
  );
  const residuals = await times(inverse, means);
  // The closed form of leaving each breed out in turn.
  return means.map((mean, i) => plus(mean, at(residuals, i), -1 / at(at(inverse, i), i)));
}

async function sharedPrecision(deviations: Matrix): Promise<Matrix> {
  const covariance = (await transposedTimes(deviations, deviations)).map((row) =>
    scale(row, 1 / deviations.length),
  );
  const meanVariance =
    covariance.reduce((total, row, i) => total + at(row, i), 0) / covariance.length;
  const shrunk = covariance.map((row) => scale(row, 1 - SHRINKAGE));
  return invert(addToDiagonal(shrunk, () => SHRINKAGE * meanVariance));
}

/**
 * Linear discriminant analysis over centred features, grouped by breed. Each breed's mean is
 * blended with what its name predicts, so that a breed with two photos, or none, still has one.
 */
export async function fitDiscriminant(byBreed: Matrix[], names: Matrix): Promise<Linear> {
  const origin = scale(at(byBreed.flat(), 0), 0);
  const counts = byBreed.map((photos) => photos.length);
  const means = byBreed.map((photos) => (photos.length > 0 ? meanRow(photos) : origin));
  const predicted = await meansFromNames(names, means, counts);
  const centres = means.map((mean, i) => {
    const trustInName = NAME_WORTH_IN_PHOTOS / (NAME_WORTH_IN_PHOTOS + at(counts, i));
    return plus(scale(mean, 1 - trustInName), at(predicted, i), trustInName);
  });

  const deviations = byBreed.flatMap((photos, i) =>
    photos.map((photo) => plus(photo, at(means, i), -1)),
  );
  const rows = await times(centres, await sharedPrecision(deviations));
  return { rows, bias: Float32Array.from(rows, (row, i) => -dot(row, at(centres, i)) / 2) };
}
