import { join } from 'node:path';
import { showDownloadProgress } from '@petbreed/server/lib/download-progress';
import { download, isIntact, type HubFile } from '@petbreed/server/recognition/model/download';
import { CHECKPOINT_SIZE, ENCODER } from '@petbreed/server/recognition/model/encoder';
import { unit } from '@petbreed/server/recognition/vectors';
import type { VectorCache } from './cache';
import { meanRow, type Matrix } from './matrix';
import { openTextEncoder } from './text-encoder';

const CHECKPOINT: HubFile = {
  ...ENCODER.checkpoint,
  ranges: [[0, CHECKPOINT_SIZE]],
  sha256: '612923381c76ec5a9bed335d1c48827e3f2e506ac31b044b63b2031fadee6a0b',
};
const TOKENIZER: HubFile = {
  ...CHECKPOINT,
  name: 'tokenizer.json',
  ranges: [[0, 34_363_039]],
  sha256: 'cb9140fae3ac5122c972d37adf83e1248471a38147ad76f8215c8872c6fd8322',
};

/** The embedding that a photo would have if all of these wordings described it. */
export type EmbedTexts = (wordings: string[]) => Promise<Float32Array>;

async function fetchTo(folder: string, file: HubFile): Promise<string> {
  const path = join(folder, file.name);
  if (!(await isIntact(path, file.sha256))) {
    await download(file, path, showDownloadProgress(process.stderr));
  }
  return path;
}

/** The checkpoint is fetched only once a text is not in the cache. */
export function textEmbedder(folder: string, cached: VectorCache): EmbedTexts {
  const open = async () =>
    openTextEncoder({
      checkpoint: await fetchTo(folder, CHECKPOINT),
      tokenizer: await fetchTo(folder, TOKENIZER),
    });
  let encoder: ReturnType<typeof open> | undefined;

  return async (wordings) => {
    const vectors: Matrix = [];
    for (const text of wordings) {
      const encode = async () => unit(await (await (encoder ??= open()))(text));
      vectors.push(await cached([CHECKPOINT.sha256, text], encode));
    }
    return unit(meanRow(vectors));
  };
}
