import { logitsOf, type Linear } from '@petbreed/server/recognition/linear';
import { scale, softmax } from '@petbreed/server/recognition/vectors';
import { acceptedNames, mean } from '../evaluate/measures';
import { breedIndex, BREEDS } from './classes';
import type { EmbeddedPhoto } from './embed-photos';
import { featuresOf, type Stage } from './fit-scores';
import { at } from './matrix';

const SHARPNESSES = Array.from({ length: 31 }, (_, step) => 0.6 + step * 0.04);

/**
 * Taken off the logits of "none". No training photo has a small pet in a cluttered room, so without
 * it such photos lean to "none".
 */
const NONE_HANDICAP = 2;

/** Scales the logits to make the tune photos' breeds likeliest: temperature scaling. */
export function calibrate(stage: Stage, fitted: Linear, tuning: EmbeddedPhoto[]): Linear {
  const photos = tuning
    .filter(({ breed }) => breed)
    .map((photo) => ({
      logits: logitsOf(fitted, featuresOf(stage, photo)),
      right: acceptedNames(photo).map(breedIndex),
    }));
  const surprise = (sharpness: number) =>
    mean(
      photos.map(({ logits, right }) => {
        const scores = softmax(scale(logits, sharpness));
        return -Math.log(right.reduce((total, index) => total + at(scores, index), 1e-9));
      }),
    );
  const sharpness = SHARPNESSES.reduce((best, next) =>
    surprise(next) < surprise(best) ? next : best,
  );
  return {
    rows: fitted.rows.map((row) => scale(row, sharpness)),
    bias: fitted.bias.map(
      (value, index) => value * sharpness - (index < BREEDS.length ? 0 : NONE_HANDICAP),
    ),
  };
}
