import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import pLimit from 'p-limit';
import { answerByNames } from '../baseline/names-alone';
import { startBaseline } from '../bench/servers';
import { progress, runTool, table } from '../command-line';
import { ALTERATIONS, type Alteration } from '../photos/alterations';
import { readLabelledPhotos, spreadSample, type LabelledPhoto } from '../photos/labelled-photos';
import { identify } from './client';
import { firstName, hasBreed, isFirstRight, shareOf, type Outcome } from './measures';
import { breedReport, percent, summaryReport } from './report';

const USAGE = `Usage: npm run evaluate -- PHOTO_FOLDER... [options]

  --server URL   The running server (default http://127.0.0.1:8787)
  --baseline     Start the stock classifier, and score that instead
  --names-alone  Score the encoder's likeness to each breed's name, with no fitted head
  --split NAME   The photos to score (default check)
  --breeds       Add the popular, weak and unmeasured breeds
  --altered N    Add how well the first answer holds on worse shots of N photos

Start the server with RATE_LIMIT_PER_MINUTE=0, or its limit sets the pace.`;
const CLIENTS = 8;

function ask(server: string, label: string, photos: LabelledPhoto[], alter?: Alteration) {
  const tick = progress(label, photos.length);
  return pLimit(CLIENTS).map(photos, async (photo, index) => {
    try {
      const bytes = await readFile(photo.path);
      return { photo, answer: await identify(server, alter ? await alter(bytes, index) : bytes) };
    } catch (cause) {
      throw new Error(`${photo.file}: ${(cause as Error).message}`, { cause });
    } finally {
      tick();
    }
  });
}

async function alterationReport(server: string, originals: Outcome[]) {
  const before = new Map(originals.map((outcome) => [outcome.photo, firstName(outcome)]));
  const rows = [['unaltered', originals.length, '', percent(shareOf(originals, isFirstRight))]];
  for (const [name, alter] of Object.entries(ALTERATIONS)) {
    const altered = await ask(server, name, [...before.keys()], alter);
    const same = shareOf(altered, (outcome) => firstName(outcome) === before.get(outcome.photo));
    rows.push([name, altered.length, percent(same), percent(shareOf(altered, isFirstRight))]);
  }
  return table(['Shot', 'Count', 'Same first breed', 'First'], rows);
}

await runTool(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      server: { type: 'string', default: 'http://127.0.0.1:8787' },
      baseline: { type: 'boolean' },
      'names-alone': { type: 'boolean' },
      split: { type: 'string', default: 'check' },
      breeds: { type: 'boolean' },
      altered: { type: 'string', default: '0' },
    },
  });
  const alteredCount = Number(values.altered);
  if (positionals.length === 0 || !(alteredCount >= 0)) throw new Error(USAGE);

  const folders = positionals.map(readLabelledPhotos);
  const photos = folders.flat().filter(({ split }) => split === values.split);
  if (photos.length === 0) throw new Error(`No photos are in the split "${values.split}".`);

  const baseline = values.baseline ? await startBaseline() : undefined;
  const server = baseline?.url ?? values.server.replace(/\/$/, '');
  const outcomes = values['names-alone']
    ? await answerByNames(photos)
    : await ask(server, values.split, photos);
  console.log(summaryReport(outcomes, folders[0] ?? []));
  if (values.breeds) console.log(breedReport(outcomes));
  if (alteredCount > 0 && !values['names-alone']) {
    console.log(
      await alterationReport(server, spreadSample(outcomes.filter(hasBreed), alteredCount)),
    );
  }
  await baseline?.stop();
});
