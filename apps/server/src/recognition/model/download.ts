import { createHash } from 'node:crypto';
import { constants, createReadStream, existsSync } from 'node:fs';
import { mkdir, open, rm, type FileHandle } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { fetchRange, hubAddress, HubError } from './hub';

export interface HubFile {
  repository: string;
  revision: string;
  name: string;
  /** The stretches of the file to fetch and join, each as [first byte, byte after the last]. */
  ranges: [number, number][];
  /** Of the joined stretches. */
  sha256: string;
}

export interface DownloadProgress {
  receivedBytes: number;
  totalBytes: number;
  /** Present when the download pauses before another try. */
  setback?: { reason: string; waitSeconds: number };
}

/** The waits between tries that bring nothing. Any progress starts the list again. */
const WAITS_SECONDS = [1, 2, 4, 8, 16, 30];
const LONGEST_WAIT_SECONDS = 300;

/** Never truncates, since another process may be writing the same bytes to the same places. */
export const SHARED_WRITE = constants.O_WRONLY | constants.O_CREAT;

export const downloadSize = ({ ranges }: HubFile) =>
  ranges.reduce((total, [start, end]) => total + end - start, 0);

export async function isIntact(path: string, sha256: string): Promise<boolean> {
  if (!existsSync(path)) return false;
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash);
  return hash.digest('hex') === sha256;
}

/** The joined stretches, less their first `skipped` bytes. */
async function* fetchRest({ repository, revision, name, ranges }: HubFile, skipped: number) {
  for (const [start, end] of ranges) {
    const from = start + Math.max(0, skipped);
    if (from < end) yield* fetchRange(`${repository}/resolve/${revision}/${name}`, from, end);
    skipped -= end - start;
  }
}

async function fillIn(output: FileHandle, file: HubFile, report: (now: DownloadProgress) => void) {
  const totalBytes = downloadSize(file);
  let receivedBytes = (await output.stat()).size;
  let fruitlessTries = 0;
  while (receivedBytes < totalBytes) {
    try {
      for await (const chunk of fetchRest(file, receivedBytes)) {
        const { bytesWritten } = await output.write(chunk, 0, chunk.length, receivedBytes);
        receivedBytes += bytesWritten;
        // The disk is full. The next write, from the right place, will say so.
        if (bytesWritten < chunk.length) break;
        fruitlessTries = 0;
        report({ receivedBytes, totalBytes });
      }
    } catch (error) {
      if (!(error instanceof HubError) || error.retrySeconds === null) throw error;
      const waitSeconds = Math.max(WAITS_SECONDS[fruitlessTries++] ?? Infinity, error.retrySeconds);
      if (waitSeconds > LONGEST_WAIT_SECONDS) throw error;
      report({ receivedBytes, totalBytes, setback: { reason: error.message, waitSeconds } });
      await sleep(waitSeconds * 1000);
    }
  }
}

/**
 * Completes the file at `path`, carrying on from whatever an earlier try left there. It resolves
 * only once the file matches its checksum.
 */
export async function download(
  file: HubFile,
  path: string,
  onProgress: (progress: DownloadProgress) => void = () => {},
): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  const output = await open(path, SHARED_WRITE);
  try {
    await fillIn(output, file, onProgress).finally(() => output.close());
    if (await isIntact(path, file.sha256)) return;
    await rm(path, { force: true });
    throw new HubError('its checksum is wrong', 'Start again to download it afresh.');
  } catch (error) {
    if (!(error instanceof HubError)) throw error;
    const failure = `Could not download ${file.repository} from ${hubAddress()}: ${error.message}.`;
    throw new Error(`${failure} ${error.advice}`, { cause: error });
  }
}
