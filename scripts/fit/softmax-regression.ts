import type { Linear } from '@petbreed/server/recognition/linear';
import { concatenate, softmax, splitRows } from '@petbreed/server/recognition/vectors';
import { at, timesTransposed, transposedTimes } from './matrix';

export interface Example {
  features: Float32Array;
  /** Any of these classes is right. */
  classes: number[];
}

const STEPS = 120;
const LEARNING_RATE = 0.08;
const MOMENTUM = 0.85;
const VARIANCE_MOMENTUM = 0.95;
/** The bias is learnt as the weight of a constant feature. */
const CONSTANT = 0.3;

/** The gradient of the loss by each logit: the scores, less the same scores kept to the label. */
function logitGradient(logits: Float32Array, classes: number[]): Float32Array {
  const gradient = softmax(logits);
  const withinLabel = softmax(Float32Array.from(classes, (index) => at(logits, index)));
  classes.forEach((index, i) => (gradient[index] = at(gradient, index) - at(withinLabel, i)));
  return gradient;
}

/**
 * Minimises cross-entropy by full-batch Adam, so no chance enters. `pullOf` gives each class's
 * penalty for leaving its row in `start`.
 */
export async function refine(
  start: Linear,
  examples: Example[],
  pullOf: (classIndex: number) => number,
): Promise<Linear> {
  const inputs = examples.map(({ features }) => concatenate([features, Float32Array.of(CONSTANT)]));
  const origin = concatenate(
    start.rows.flatMap((row, i) => [row, Float32Array.of(at(start.bias, i) / CONSTANT)]),
  );
  const pulls = concatenate(
    start.rows.map((row, i) => new Float32Array(row.length + 1).fill(pullOf(i))),
  );
  const weights = origin.slice();
  const velocity = new Float32Array(weights.length);
  const variance = new Float32Array(weights.length);

  for (let step = 1; step <= STEPS; step++) {
    const logits = await timesTransposed(inputs, splitRows(weights, start.rows.length));
    const errors = logits.map((row, i) => logitGradient(row, at(examples, i).classes));
    const rate = (LEARNING_RATE * (1 + Math.cos((Math.PI * step) / STEPS))) / 2;
    const unbias = Math.sqrt(1 - VARIANCE_MOMENTUM ** step) / (1 - MOMENTUM ** step);
    concatenate(await transposedTimes(errors, inputs)).forEach((fromData, i) => {
      const gradient = fromData + at(pulls, i) * (at(weights, i) - at(origin, i));
      velocity[i] = MOMENTUM * at(velocity, i) + (1 - MOMENTUM) * gradient;
      variance[i] = VARIANCE_MOMENTUM * at(variance, i) + (1 - VARIANCE_MOMENTUM) * gradient ** 2;
      weights[i] =
        at(weights, i) - (rate * unbias * at(velocity, i)) / (Math.sqrt(at(variance, i)) + 1e-6);
    });
  }

  const rows = splitRows(weights, start.rows.length);
  return {
    rows: rows.map((row) => row.slice(0, -1)),
    bias: Float32Array.from(rows, (row) => at(row, row.length - 1) * CONSTANT),
  };
}
