import type { Linear } from '@petbreed/server/recognition/linear';
import { concatenate, dot, scale, softmax, splitRows } from '@petbreed/server/recognition/vectors';
import { at, timesTransposed, transposedTimes } from './matrix';

export interface Example {
  features: Float32Array;
  /** Any of these classes is right. */
  classes: number[];
  /** 1, unless given. */
  weight?: number;
}

const STEPS = 80;
const LEARNING_RATE = 0.25;
const MOMENTUM = 0.85;
const VARIANCE_MOMENTUM = 0.95;
/** The bias is learnt as the weight of a constant feature. */
const CONSTANT = 0.3;

/** The gradient of the loss by each logit: the scores, less the same scores kept to the label. */
function logitGradient(logits: Float32Array, { classes, weight = 1 }: Example): Float32Array {
  const gradient = softmax(logits);
  let withinLabel = 1e-30;
  for (const index of classes) withinLabel += gradient[index] ?? 0;
  for (const index of classes) gradient[index] = (gradient[index] ?? 0) * (1 - 1 / withinLabel);
  return scale(gradient, weight);
}

/**
 * Minimises cross-entropy by full-batch Adam, so no chance enters. `pull` is the penalty for
 * leaving `start`.
 */
export async function refine(start: Linear, examples: Example[], pull: number): Promise<Linear> {
  const inputs = examples.map(({ features }) => concatenate([features, Float32Array.of(CONSTANT)]));
  const origin = concatenate(
    start.rows.flatMap((row, i) => [row, Float32Array.of(at(start.bias, i) / CONSTANT)]),
  );
  const weights = origin.slice();
  const velocity = new Float32Array(weights.length);
  const variance = new Float32Array(weights.length);

  for (let step = 1; step <= STEPS; step++) {
    const logits = await timesTransposed(inputs, splitRows(weights, start.rows.length));
    const errors = logits.map((row, i) => logitGradient(row, at(examples, i)));
    const rate = (LEARNING_RATE * (1 + Math.cos((Math.PI * step) / STEPS))) / 2;
    const unbias = Math.sqrt(1 - VARIANCE_MOMENTUM ** step) / (1 - MOMENTUM ** step);
    concatenate(await transposedTimes(errors, inputs)).forEach((fromData, i) => {
      const gradient = fromData + pull * (at(weights, i) - at(origin, i));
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

/** Moves the centring of a layer's features into its bias, so that it takes them as they come. */
export const uncentred = ({ rows, bias }: Linear, centre: Float32Array): Linear => ({
  rows,
  bias: bias.map((value, index) => value - dot(at(rows, index), centre)),
});
