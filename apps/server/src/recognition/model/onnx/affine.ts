import { concatenate, splitRows } from '../../vectors';
import type { Weights } from './safetensors';

/** A layer's parameters. A dense layer's `weight` holds one row for each output, as in PyTorch. */
export interface Affine {
  weight: Float32Array;
  bias: Float32Array;
}

/**
 * Without VNNI, x86 adds pairs of byte products in 16 bits. Weights within ±64 cannot overflow
 * that sum, so every processor gives the same answer.
 */
const MAX_QUANTISED_WEIGHT = 64;

export function readAffine(weights: Weights, name: string): Affine {
  return { weight: weights(`${name}.weight`).data, bias: weights(`${name}.bias`).data };
}

/** One dense layer that computes the outputs of several, side by side. */
export function stack(layers: Affine[]): Affine {
  return {
    weight: concatenate(layers.map(({ weight }) => weight)),
    bias: concatenate(layers.map(({ bias }) => bias)),
  };
}

/** Separates attention's three projections, where a checkpoint keeps them as one layer. */
export function splitProjection({ weight, bias }: Affine) {
  const third = (values: Float32Array, index: number) =>
    values.subarray((index * values.length) / 3, ((index + 1) * values.length) / 3);
  const part = (index: number) => ({ weight: third(weight, index), bias: third(bias, index) });
  return { query: part(0), key: part(1), value: part(2) };
}

export function transpose(matrix: Float32Array, rows: number): Float32Array {
  const columns = matrix.length / rows;
  const result = new Float32Array(matrix.length);
  for (let row = 0; row < rows; row++) {
    for (let column = 0; column < columns; column++) {
      result[column * rows + row] = matrix[row * columns + column] ?? 0;
    }
  }
  return result;
}

/** Rounds each row to integers on a scale of its own, and returns them transposed for MatMul. */
export function quantise({ weight, bias }: Affine): { integers: Int8Array; scales: Float32Array } {
  const outputs = bias.length;
  const integers = new Int8Array(weight.length);
  const scales = new Float32Array(outputs);
  splitRows(weight, outputs).forEach((row, output) => {
    let largest = 1e-12;
    for (const value of row) largest = Math.max(largest, Math.abs(value));
    const scale = Math.fround(largest / MAX_QUANTISED_WEIGHT);
    scales[output] = scale;
    for (let input = 0; input < row.length; input++) {
      integers[input * outputs + output] = Math.round((row[input] ?? 0) / scale);
    }
  });
  return { integers, scales };
}
