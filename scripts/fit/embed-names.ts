import { join } from 'node:path';
import {
  download,
  downloadSize,
  isIntact,
  type HubFile,
} from '@petbreed/server/recognition/model/download';
import {
  ENCODERS,
  SIGLIP_CHECKPOINT_SIZE,
} from '@petbreed/server/recognition/model/encoders/files';
import { unit } from '@petbreed/server/recognition/vectors';
import { progress } from '../command-line';
import type { VectorCache } from './cache';
import { BREEDS } from './classes';
import { meanRow, type Matrix } from './matrix';
import { openTextEncoder } from './text-encoder';

const CHECKPOINT: HubFile = {
  ...ENCODERS.large.checkpoint,
  ranges: [[0, SIGLIP_CHECKPOINT_SIZE]],
  sha256: '612923381c76ec5a9bed335d1c48827e3f2e506ac31b044b63b2031fadee6a0b',
};
const TOKENIZER: HubFile = {
  ...CHECKPOINT,
  name: 'tokenizer.json',
  ranges: [[0, 34_363_039]],
  sha256: 'cb9140fae3ac5122c972d37adf83e1248471a38147ad76f8215c8872c6fd8322',
};

const promptsFor = ({ name, species }: { name: string; species: string }) => [
  `a photo of a ${name}, a type of ${species}.`,
  name,
  `${name} ${species}`,
  `a ${name} ${species} breed`,
  `this is a photo of a ${name}.`,
  `${name} ${species === 'cat' ? 'kitten' : 'puppy'}`,
];

async function fetchTo(folder: string, file: HubFile): Promise<string> {
  const path = join(folder, file.name);
  if (await isIntact(path, file.sha256)) return path;
  console.error(
    `Downloading ${file.repository}/${file.name}, ${Math.round(downloadSize(file) / 1e6)} MB`,
  );
  await download(file, path);
  return path;
}

/** What SigLIP expects each breed to look like, from its name alone. */
export async function embedNames(folder: string, cached: VectorCache): Promise<Matrix> {
  const open = async () =>
    openTextEncoder({
      checkpoint: await fetchTo(folder, CHECKPOINT),
      tokenizer: await fetchTo(folder, TOKENIZER),
    });
  let encoder: ReturnType<typeof open> | undefined;

  const tick = progress('Embedding names', BREEDS.length);
  const names: Matrix = [];
  for (const breed of BREEDS) {
    const prompts: Matrix = [];
    for (const prompt of promptsFor(breed)) {
      const encode = async () => unit(await (await (encoder ??= open()))(prompt));
      prompts.push(await cached([CHECKPOINT.sha256, prompt], encode));
    }
    names.push(unit(meanRow(prompts)));
    tick();
  }
  return names;
}
