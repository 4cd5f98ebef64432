import { DataType, Graph } from '@petbreed/server/recognition/model/onnx/graph';
import { openModel } from '@petbreed/server/recognition/model/onnx/runtime';
import { concatenate, scale, splitRows, weightedSum } from '@petbreed/server/recognition/vectors';
import { CholeskyDecomposition, Matrix as DenseMatrix } from 'ml-matrix';

/** A list of rows of one length. */
export type Matrix = Float32Array[];

function openProduct(transA: number, transB: number) {
  const graph = new Graph();
  const operands = ['a', 'b'].map((name) =>
    graph.input(name, DataType.FLOAT, [`${name}0`, `${name}1`]),
  );
  graph.output('product', graph.op('Gemm', operands, { transA, transB }));
  // One thread, so that sums are taken in one order whatever the number of cores.
  const model = openModel(graph.serialise(), 1);
  const toInput = (rows: Matrix) => ({ data: packed(rows), shape: [rows.length, widthOf(rows)] });
  return async (a: Matrix, b: Matrix): Promise<Matrix> => {
    const output = await (await model)({ a: toInput(a), b: toInput(b) });
    return splitRows(output('product'), transA ? widthOf(a) : a.length);
  };
}

const packedMatrices = new WeakMap<Matrix, Float32Array>();

/** Remembered, since training multiplies by the same large matrix at every step. */
function packed(rows: Matrix): Float32Array {
  const data = packedMatrices.get(rows) ?? concatenate(rows);
  packedMatrices.set(rows, data);
  return data;
}

export const widthOf = (rows: Matrix) => rows[0]?.length ?? 0;

// The runtime multiplies many times faster than a loop in JavaScript.
export const times = openProduct(0, 0);
export const timesTransposed = openProduct(0, 1);
export const transposedTimes = openProduct(1, 0);

/** `a + factor × b` */
export const plus = (a: Float32Array, b: Float32Array, factor = 1) =>
  weightedSum([a, b], [1, factor]);

export const meanRow = (rows: Matrix) =>
  scale(
    rows.reduce((total, row) => plus(total, row)),
    1 / rows.length,
  );

export const addToDiagonal = (square: Matrix, amount: (index: number) => number) =>
  square.map((row, index) => row.with(index, (row[index] ?? 0) + amount(index)));

/** The inverse of a symmetric, positive definite matrix. */
export function invert(square: Matrix): Matrix {
  const matrix = new DenseMatrix(square);
  const symmetric = DenseMatrix.add(matrix, matrix.transpose()).div(2);
  const inverse = new CholeskyDecomposition(symmetric).solve(DenseMatrix.eye(square.length));
  return inverse.to2DArray().map((row) => Float32Array.from(row));
}

/** An item that is known to be there. */
export function at<Item>(items: ArrayLike<Item>, index: number): Item {
  const item = items[index];
  if (item === undefined) throw new RangeError(`No item at ${index} of ${items.length}.`);
  return item;
}
