import { join } from 'node:path';
import { showDownloadProgress } from '@petbreed/server/lib/download-progress';
import { openEncoder } from '@petbreed/server/recognition/model/encoder';
import { prepareModel } from '@petbreed/server/recognition/model/prepare';
import { readSettings } from '@petbreed/server/settings';
import type { Alteration } from '../photos/alterations';
import type { LabelledPhoto } from '../photos/labelled-photos';
import { openVectorCache } from './cache';
import { embedPhotos } from './embed-photos';
import { textEmbedder } from './embed-texts';

/** Both of SigLIP's towers, with their cache under MODEL_DIR. */
export async function openWorkbench() {
  const { MODEL_DIR, CORES } = readSettings(process.env);
  await prepareModel(MODEL_DIR, showDownloadProgress(process.stderr));
  const encode = await openEncoder(MODEL_DIR, CORES);
  const folder = join(MODEL_DIR, 'fit');
  const cache = await openVectorCache(join(folder, 'embeddings'));
  return {
    folder,
    encode,
    embedTexts: textEmbedder(folder, cache),
    embedPhotos: (photos: LabelledPhoto[], alter?: Alteration) =>
      embedPhotos(photos, encode, cache, alter),
  };
}
