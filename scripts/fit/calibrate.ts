import { logitsOf, type Linear } from '@petbreed/server/recognition/linear';
import { scale, softmax } from '@petbreed/server/recognition/vectors';
import { mean } from '../evaluate/measures';
import { at } from './matrix';
import type { Example } from './softmax-regression';

const SHARPNESSES = Array.from({ length: 81 }, (_, step) => 0.4 + step * 0.02);

/** Scales the logits to make the held-out examples' labels likeliest: temperature scaling. */
export function calibrate(fitted: Linear, heldOut: Example[]): Linear {
  const logits = heldOut.map(({ features }) => logitsOf(fitted, features));
  const surprises = SHARPNESSES.map((sharpness) =>
    mean(
      heldOut.map(({ classes }, example) => {
        const scores = softmax(scale(at(logits, example), sharpness));
        return -Math.log(classes.reduce((total, index) => total + at(scores, index), 1e-9));
      }),
    ),
  );
  const sharpness = at(SHARPNESSES, surprises.indexOf(Math.min(...surprises)));
  return {
    rows: fitted.rows.map((row) => scale(row, sharpness)),
    bias: scale(fitted.bias, sharpness),
  };
}
