import { join } from 'node:path';
import { openModel } from '../onnx/runtime';
import { PATCH_GRID, VIEW_SHAPE } from '../onnx/transformer';
import { splitRows, unit } from '../../vectors';
import { ENCODERS } from './files';

/** Each takes a view. The referee gives ImageNet's probabilities; the others, vectors of length 1. */
export async function openEncoders(modelDir: string, threads?: number) {
  const small = await openModel(join(modelDir, ENCODERS.small.fileName), threads);
  const large = await openModel(join(modelDir, ENCODERS.large.fileName), threads);
  const referee = await openModel(join(modelDir, ENCODERS.referee.fileName), threads);
  const inputsOf = (view: Uint8Array) => ({ pixels: { data: view, shape: VIEW_SHAPE } });
  return {
    async small(view: Uint8Array) {
      const output = await small(inputsOf(view));
      return {
        embedding: unit(output('embedding')),
        patches: splitRows(output('patches'), PATCH_GRID ** 2).map(unit),
      };
    },
    large: async (view: Uint8Array) => unit((await large(inputsOf(view)))('embedding')),
    referee: async (view: Uint8Array) => (await referee(inputsOf(view)))('probabilities'),
  };
}

export type Encoders = Awaited<ReturnType<typeof openEncoders>>;
