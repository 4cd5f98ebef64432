import { createHash, randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';

export interface HubFile {
  repository: string;
  revision: string;
  name: string;
  /** The stretches of the file to fetch and join, each as [first byte, byte after the last]. */
  ranges: [number, number][];
  /** Of the joined stretches. */
  sha256: string;
}

export const downloadSize = ({ ranges }: HubFile) =>
  ranges.reduce((total, [start, end]) => total + end - start, 0);

export async function sha256OfFile(path: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash);
  return hash.digest('hex');
}

export const isIntact = async (path: string, sha256: string) =>
  existsSync(path) && (await sha256OfFile(path)) === sha256;

const SCRATCH_SUFFIX = '.partial';
const ABANDONED_AFTER_MS = 15 * 60_000;

/** A killed process leaves its scratch file behind. A fresh one may be another process's. */
export async function removeAbandonedScratchFiles(folder: string) {
  if (!existsSync(folder)) return;
  for (const name of await readdir(folder)) {
    if (!name.endsWith(SCRATCH_SUFFIX)) continue;
    const path = join(folder, name);
    const stats = await stat(path).catch(() => undefined);
    if (stats && Date.now() - stats.mtimeMs > ABANDONED_AFTER_MS) await rm(path, { force: true });
  }
}

/** Lends `use` a unique path beside `path`, and removes whatever is left there afterwards. */
export async function withScratchFile(path: string, use: (scratch: string) => Promise<void>) {
  await mkdir(dirname(path), { recursive: true });
  const scratch = `${path}.${randomUUID()}${SCRATCH_SUFFIX}`;
  try {
    await use(scratch);
  } finally {
    await rm(scratch, { force: true });
  }
}

async function* fetchRanges(url: string, file: HubFile, onBytes?: (count: number) => void) {
  for (const [start, end] of file.ranges) {
    const response = await fetch(url, { headers: { Range: `bytes=${start}-${end - 1}` } });
    if (response.status !== 206 || !response.body) {
      await response.body?.cancel();
      throw new Error(`the server answered ${response.status} to a request for a byte range`);
    }
    for await (const chunk of response.body) {
      onBytes?.(chunk.length);
      yield chunk;
    }
  }
}

/** Puts the file at `path` only once it is whole and matches its checksum. */
export async function download(file: HubFile, path: string, onBytes?: (count: number) => void) {
  const hub = (process.env.HF_ENDPOINT || 'https://huggingface.co').replace(/\/$/, '');
  const url = `${hub}/${file.repository}/resolve/${file.revision}/${file.name}`;
  try {
    await withScratchFile(path, async (scratch) => {
      await pipeline(fetchRanges(url, file, onBytes), createWriteStream(scratch));
      if (!(await isIntact(scratch, file.sha256))) throw new Error('its checksum is wrong');
      await rename(scratch, path);
    });
  } catch (error) {
    const { message, cause } = error as Error;
    const reason = (cause instanceof Error && cause.message) || message;
    throw new Error(
      `Could not download ${file.repository} from ${hub}: ${reason}. ` +
        'Check the connection and the free disk space, then try again.',
      { cause: error },
    );
  }
}
