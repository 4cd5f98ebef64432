import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { getBreed } from '@petbreed/catalog';
import { table } from '../command-line';
import { identify } from '../evaluate/client';
import { currentPictures, FOLDER } from './pictures';

const TARGET = 0.8;
const ANSWERS = 3;

/** Asks a running server to name each breed's portrait, and fails below the target. */
export async function checkPictures(server: string): Promise<string> {
  const results = [];
  for (const { id, file } of currentPictures()) {
    const breed = getBreed(id);
    if (!breed) continue;
    const { candidates } = await identify(server, await readFile(join(FOLDER, file)));
    const answers = candidates.slice(0, ANSWERS).map(({ name }) => name);
    results.push({ name: breed.name, answers });
  }

  const misses = results.filter(({ name, answers }) => !answers.includes(name));
  const first = results.filter(({ name, answers }) => answers[0] === name).length;
  const named = results.length - misses.length;
  const share = named / results.length;
  const rows = misses.map(({ name, answers }) => [name, answers.join(', ')]);
  const report =
    `${table(['Missed', 'Taken for'], rows)}\n` +
    `Named ${named} of ${results.length} (${(share * 100).toFixed(1)}%) ` +
    `within ${ANSWERS} answers, and ${first} first.`;
  if (share < TARGET) throw new Error(`${report} The target is ${TARGET * 100}%.`);
  return report;
}
