import { join } from 'node:path';
import { showDownloadProgress } from '@petbreed/server/lib/download-progress';
import { buildVitBase } from './vit-base';
import { openSafetensors } from '@petbreed/server/recognition/model/onnx/safetensors';
import { prepareModel, type ModelRecipe } from '@petbreed/server/recognition/model/prepare';

const BASELINE: ModelRecipe = {
  checkpoint: {
    repository: 'google/vit-base-patch16-224',
    revision: '3f49326eb077187dfe1c2a2bb15fbd74e6ab91e3',
    name: 'model.safetensors',
    ranges: [[0, 346_293_852]],
    sha256: '1cea07110a4a47edc51420b2dda6f3b8b58e7256e8f44b4ea6aa9696162ccb5d',
  },
  convert: (path) => buildVitBase(openSafetensors(path)),
  fileName: 'baseline.onnx',
  sha256: 'bda0b8a59fe6ea7be09e5e5548f264b6e97ab90e64b3e65e48be8ad7d9f7669b',
};

/** The stock ImageNet classifier in float32, as an ONNX file. */
export async function prepareBaseline(modelDir: string): Promise<string> {
  await prepareModel(modelDir, showDownloadProgress(process.stderr), [BASELINE]);
  return join(modelDir, BASELINE.fileName);
}
