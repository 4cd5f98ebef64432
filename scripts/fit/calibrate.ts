import { sureness, toAnswer } from '@petbreed/server/recognition/answer';
import { scoresOf, type Linear } from '@petbreed/server/recognition/linear';
import { scale } from '@petbreed/server/recognition/vectors';
import { acceptedNames, mean, shareOf } from '../evaluate/measures';
import { BREED_NAMES, breedIndex } from './classes';
import type { EmbeddedPhoto } from './embed-photos';
import { featuresOf, type Stage } from './fit-scores';
import { at } from './matrix';

const SHARPNESSES = Array.from({ length: 31 }, (_, step) => 0.6 + step * 0.04);
const THRESHOLDS = [0.8, 0.85, 0.9, 0.92, 0.94, 0.96, 0.97, 0.98, 0.99];
/** How often a quick answer must be the one that both encoders would have given. */
const MIN_AGREEMENT = 0.99;

/** Scales the logits to make the tune photos' breeds likeliest: temperature scaling. */
export function calibrate(stage: Stage, { rows, bias }: Linear, tuning: EmbeddedPhoto[]): Linear {
  const photos = tuning.filter(({ breed }) => breed);
  const surprise = (linear: Linear) =>
    mean(
      photos.map((photo) => {
        const scores = scoresOf(linear, featuresOf(stage, photo));
        return -Math.log(
          acceptedNames(photo).reduce((sum, name) => sum + at(scores, breedIndex(name)), 1e-9),
        );
      }),
    );
  return SHARPNESSES.map((factor) => ({
    rows: rows.map((row) => scale(row, factor)),
    bias: scale(bias, factor),
  }))
    .map((linear) => ({ linear, loss: surprise(linear) }))
    .reduce((best, next) => (next.loss < best.loss ? next : best)).linear;
}

/** The lowest sureness from which the large encoder would hardly ever change the answer. */
export function chooseQuickThreshold(
  heads: Record<Stage, Linear>,
  tuning: EmbeddedPhoto[],
): number {
  // The small encoder was trained on the Stanford photos, so they would flatter it.
  const verdicts = tuning
    .filter(({ set }) => set !== 'stanford')
    .map((photo) => {
      const scores = (stage: Stage) => scoresOf(heads[stage], featuresOf(stage, photo));
      const first = (stage: Stage) => toAnswer(scores(stage), BREED_NAMES).candidates[0]?.name;
      return {
        sureness: sureness(scores('quick'), BREED_NAMES),
        agrees: first('quick') === first('full'),
      };
    });
  const agreementFrom = (threshold: number) =>
    shareOf(
      verdicts.filter((verdict) => verdict.sureness >= threshold),
      ({ agrees }) => agrees,
    );
  return THRESHOLDS.find((threshold) => agreementFrom(threshold) >= MIN_AGREEMENT) ?? 1;
}
