import { join } from 'node:path';
import { splitRows, unit } from '../vectors';
import { openModel } from './onnx/runtime';
import { openSafetensors } from './onnx/safetensors';
import { PATCH_COUNT, VIEW_SHAPE } from './onnx/transformer';
import type { ModelRecipe } from './prepare';
import { buildSiglip } from './siglip';

const HEADER_END = 49_024;
const IMAGE_TOWER_START = 1_129_264_008;
export const CHECKPOINT_SIZE = 1_500_800_904;

export const ENCODER: ModelRecipe = {
  checkpoint: {
    repository: 'google/siglip2-base-patch16-224',
    revision: '75de2d55ec2d0b4efc50b3e9ad70dba96a7b2fa2',
    name: 'model.safetensors',
    // The text tower, three quarters of the file, lies between these and is left out.
    ranges: [
      [0, HEADER_END],
      [IMAGE_TOWER_START, CHECKPOINT_SIZE],
    ],
    sha256: '6fe38e4e77df5f63da0f0ab0b38bacd10f13122921b8c28c7d2926ad9701c3d9',
  },
  convert: (path) => buildSiglip(openSafetensors(path, IMAGE_TOWER_START - HEADER_END)),
  fileName: 'siglip2-base-merging-int8.onnx',
  sha256: 'deae0518f564ff6063acc256657f38ed235827490008a51cf0f83cb4365b1310',
};

/** What the encoder makes of a view. Every vector has length 1. */
export interface Encoding {
  embedding: Float32Array;
  /** Each describes a group of alike patches. */
  tokens: Float32Array[];
  /** For each patch, row by row, the index of its token. */
  tokenOfPatch: number[];
}

export type Encode = (view: Uint8Array) => Promise<Encoding>;

export async function openEncoder(modelDir: string, threads?: number): Promise<Encode> {
  const model = await openModel(join(modelDir, ENCODER.fileName), threads);
  return async (view) => {
    const output = await model({ pixels: { data: view, shape: VIEW_SHAPE } });
    const members = output('members');
    return {
      embedding: unit(output('embedding')),
      tokens: splitRows(output('tokens'), members.length / PATCH_COUNT).map(unit),
      tokenOfPatch: splitRows(members, PATCH_COUNT).map((row) => row.indexOf(1)),
    };
  };
}
