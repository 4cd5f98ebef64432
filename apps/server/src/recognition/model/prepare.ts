import { createHash } from 'node:crypto';
import { readdir, rename, rm, writeFile } from 'node:fs/promises';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { download, isIntact, SHARED_WRITE, type DownloadProgress, type HubFile } from './download';
import { ENCODER } from './encoder';

/** A model file, and how to make it from a published checkpoint. */
export interface ModelRecipe {
  checkpoint: HubFile;
  convert(checkpointPath: string): Uint8Array;
  fileName: string;
  /** Of the converted model. */
  sha256: string;
}

type ReportProgress = (progress: DownloadProgress) => void;

export const defaultModelDir = join(
  process.env.XDG_CACHE_HOME || join(homedir(), '.cache'),
  'petbreed',
);

/** What earlier releases put in the folder. Nothing else is removed: it may be the user's own. */
const RETIRED_FILES = ['vit-small-int8.onnx', 'vit-base-int8.onnx', 'siglip2-base-int8.onnx'];

/**
 * A partial file is named for the content that it will have. So a later start can carry on with it,
 * and servers that start together need no lock: they write the same bytes.
 */
const partialPath = (path: string, sha256: string) => `${path}.${sha256.slice(0, 16)}.partial`;
const PARTIAL_ENDING = /(\.[\da-f-]{16,}\.partial)+$/;

async function makeModel(path: string, model: ModelRecipe, onProgress: ReportProgress) {
  const checkpointPath = partialPath(path, model.checkpoint.sha256);
  await download(model.checkpoint, checkpointPath, onProgress);
  const converted = model.convert(checkpointPath);
  const sha256 = createHash('sha256').update(converted).digest('hex');
  if (sha256 !== model.sha256) {
    throw new Error(`${model.fileName} did not convert as expected: its SHA-256 is ${sha256}.`);
  }
  const draftPath = partialPath(path, sha256);
  await writeFile(draftPath, converted, { flag: SHARED_WRITE });
  await rename(draftPath, path);
}

function explainDiskError(error: NodeJS.ErrnoException, modelDir: string): Error {
  if (!error.syscall) return error;
  const advice = ['ENOSPC', 'EDQUOT'].includes(error.code ?? '')
    ? 'Free some space there'
    : 'Check that this user can write to it';
  return new Error(
    `Could not keep the model in ${modelDir} (${error.message}). ${advice}, or set MODEL_DIR to another folder.`,
    { cause: error },
  );
}

/** Only saves space, so a folder that is read-only is left as it is. */
async function removeLeftovers(modelDir: string, ready: ModelRecipe[]) {
  const finished = [...RETIRED_FILES, ...ready.map(({ fileName }) => fileName)];
  const isLeftover = (name: string) =>
    (PARTIAL_ENDING.test(name) ? finished : RETIRED_FILES).includes(
      name.replace(PARTIAL_ENDING, ''),
    );
  const names = await readdir(modelDir).catch(() => []);
  await Promise.allSettled(names.filter(isLeftover).map((name) => rm(join(modelDir, name))));
}

/** Downloads and converts each model that is missing from `modelDir` or damaged. */
export async function prepareModel(
  modelDir: string,
  onProgress: ReportProgress,
  models = [ENCODER],
): Promise<void> {
  try {
    for (const model of models) {
      const path = join(modelDir, model.fileName);
      if (await isIntact(path, model.sha256)) continue;
      await makeModel(path, model, onProgress).catch(async (error: unknown) => {
        // Another server may have finished first, and taken the partial files away.
        if (!(await isIntact(path, model.sha256))) throw error;
      });
    }
  } catch (error) {
    throw explainDiskError(error as Error, modelDir);
  }
  await removeLeftovers(modelDir, models);
}
