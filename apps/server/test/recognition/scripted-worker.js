// Stands in for the model. The width of a picture says what to do with it.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { workerData } from 'node:worker_threads';

let seen = 0;

export default async function ({ width }) {
  seen++;
  if (width === 13) process.exit(1);
  while (width === 20 && !existsSync(join(workerData.modelDir, 'go'))) await sleep(5);
  return { seen };
}
