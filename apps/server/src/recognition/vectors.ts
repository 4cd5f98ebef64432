// Plain loops: map and reduce on typed arrays are several times slower.

export function dot(a: Float32Array, b: Float32Array): number {
  let sum = 0;
  for (let index = 0; index < a.length; index++) sum += (a[index] ?? 0) * (b[index] ?? 0);
  return sum;
}

export function scale(vector: Float32Array, factor: number): Float32Array {
  const scaled = new Float32Array(vector.length);
  for (let index = 0; index < vector.length; index++) scaled[index] = (vector[index] ?? 0) * factor;
  return scaled;
}

export const unit = (vector: Float32Array) => scale(vector, 1 / Math.sqrt(dot(vector, vector)));

export function weightedSum(vectors: Float32Array[], weights: number[]): Float32Array {
  const total = new Float32Array(vectors[0]?.length ?? 0);
  vectors.forEach((vector, which) => {
    const weight = weights[which] ?? 0;
    for (let index = 0; index < total.length; index++) {
      total[index] = (total[index] ?? 0) + weight * (vector[index] ?? 0);
    }
  });
  return total;
}

export function sum(values: Float32Array): number {
  let total = 0;
  for (let index = 0; index < values.length; index++) total += values[index] ?? 0;
  return total;
}

export function softmax(logits: Float32Array): Float32Array {
  let peak = -Infinity;
  for (let index = 0; index < logits.length; index++) peak = Math.max(peak, logits[index] ?? 0);
  const powers = new Float32Array(logits.length);
  for (let index = 0; index < logits.length; index++)
    powers[index] = Math.exp((logits[index] ?? 0) - peak);
  return scale(powers, 1 / sum(powers));
}

export function concatenate(parts: Float32Array[]): Float32Array {
  const joined = new Float32Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    joined.set(part, offset);
    offset += part.length;
  }
  return joined;
}

export function splitRows(matrix: Float32Array, count: number): Float32Array[] {
  const width = matrix.length / count;
  return Array.from({ length: count }, (_, row) => matrix.subarray(row * width, (row + 1) * width));
}
