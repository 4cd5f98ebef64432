import { rename, writeFile } from 'node:fs/promises';
import { homedir } from 'node:os';
import { join } from 'node:path';
import {
  download,
  downloadSize,
  isIntact,
  removeAbandonedScratchFiles,
  withScratchFile,
} from './download';
import { ENCODERS, type Encoder } from './encoders/files';

export const defaultModelDir = join(
  process.env.XDG_CACHE_HOME || join(homedir(), '.cache'),
  'petbreed',
);

/** Downloads and converts each encoder that is missing from `modelDir` or damaged. */
export async function prepareModel(
  modelDir: string,
  onProgress: (progress: { receivedBytes: number; totalBytes: number }) => void,
  encoders: Encoder[] = Object.values(ENCODERS),
): Promise<void> {
  await removeAbandonedScratchFiles(modelDir);
  const needed: Encoder[] = [];
  for (const encoder of encoders) {
    if (!(await isIntact(join(modelDir, encoder.fileName), encoder.sha256))) needed.push(encoder);
  }

  const totalBytes = needed.reduce((total, { checkpoint }) => total + downloadSize(checkpoint), 0);
  let receivedBytes = 0;
  for (const { checkpoint, convert, fileName, sha256 } of needed) {
    const path = join(modelDir, fileName);
    await withScratchFile(path, async (scratch) => {
      await download(checkpoint, scratch, (count) => {
        receivedBytes += count;
        onProgress({ receivedBytes, totalBytes });
      });
      await writeFile(scratch, convert(scratch));
      if (!(await isIntact(scratch, sha256))) {
        throw new Error(`${fileName} did not convert to the model that the head was fitted on.`);
      }
      await rename(scratch, path);
    });
  }
}
