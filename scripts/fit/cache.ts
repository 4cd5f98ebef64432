import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

export type VectorCache = (
  key: (string | Uint8Array)[],
  compute: () => Promise<Float32Array>,
) => Promise<Float32Array>;

/** Keeps vectors on disk by the content they came from, so a refit embeds only what is new. */
export async function openVectorCache(folder: string): Promise<VectorCache> {
  await mkdir(folder, { recursive: true });
  return async (key, compute) => {
    const hash = createHash('sha256');
    for (const part of key) hash.update(part);
    const path = join(folder, hash.digest('hex'));
    if (!existsSync(path)) {
      await writeFile(`${path}.partial`, await compute());
      await rename(`${path}.partial`, path);
    }
    return new Float32Array(Uint8Array.from(await readFile(path)).buffer);
  };
}
