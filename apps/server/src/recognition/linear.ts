import { dot, softmax, splitRows } from './vectors';

/** One score for each row of weights. */
export interface Linear {
  rows: Float32Array[];
  bias: Float32Array;
}

/** A linear layer as stored in JSON: base64 of a byte a weight, and of float32 for the rest. */
export interface StoredLinear {
  weights: string;
  rowScales: string;
  bias: string;
}

const toBase64 = (values: Int8Array | Float32Array) =>
  Buffer.from(values.buffer, values.byteOffset, values.byteLength).toString('base64');
const fromBase64 = (text: string) => Uint8Array.from(Buffer.from(text, 'base64')).buffer;

export const logitsOf = ({ rows, bias }: Linear, features: Float32Array) =>
  Float32Array.from(rows, (row, index) => dot(row, features) + (bias[index] ?? 0));

/** Probabilities, which sum to 1. */
export const scoresOf = (linear: Linear, features: Float32Array) =>
  softmax(logitsOf(linear, features));

export function storeLinear({ rows, bias }: Linear): StoredLinear {
  const scales = Float32Array.from(rows, (row) => Math.max(1e-12, ...row.map(Math.abs)) / 127);
  const weights = rows.flatMap((row, index) =>
    Array.from(row, (weight) => Math.round(weight / (scales[index] ?? 1))),
  );
  return {
    weights: toBase64(Int8Array.from(weights)),
    rowScales: toBase64(scales),
    bias: toBase64(bias),
  };
}

export function loadLinear(stored: StoredLinear): Linear {
  const scales = new Float32Array(fromBase64(stored.rowScales));
  const weights = Float32Array.from(new Int8Array(fromBase64(stored.weights)));
  return {
    rows: splitRows(weights, scales.length).map((row, index) =>
      row.map((weight) => weight * (scales[index] ?? 0)),
    ),
    bias: new Float32Array(fromBase64(stored.bias)),
  };
}
