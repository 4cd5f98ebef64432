import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { showDownloadProgress } from '@petbreed/server/lib/download-progress';
import { openEncoders } from '@petbreed/server/recognition/model/encoders/open';
import { storeLinear } from '@petbreed/server/recognition/linear';
import { prepareModel } from '@petbreed/server/recognition/model/prepare';
import type { Head } from '@petbreed/server/recognition/recognizer';
import { readSettings } from '@petbreed/server/settings';
import { runTool } from '../command-line';
import { readLabelledPhotos } from '../photos/labelled-photos';
import { drawBlankPhotos } from './blank-photos';
import { openVectorCache } from './cache';
import { calibrate } from './calibrate';
import { BREED_NAMES } from './classes';
import {
  withCropsRestyled,
  withoutImplausibleListings,
  withoutNearDuplicates,
} from './clean-photos';
import { embedNames } from './embed-names';
import { embedPhotos } from './embed-photos';
import { fitLocator } from './fit-locator';
import { fitScores } from './fit-scores';
import { seededRandom } from './random';

const HEAD_FILE = new URL('../../apps/server/src/recognition/head.json', import.meta.url);

await runTool(async () => {
  const folder = process.argv[2];
  if (!folder) throw new Error('Usage: npm run fit -- PHOTO_FOLDER');
  const labelled = readLabelledPhotos(folder);
  for (const needed of ['train', 'tune']) {
    if (!labelled.some(({ split }) => split === needed))
      throw new Error(`${folder} has no photos in the split "${needed}".`);
  }

  const { MODEL_DIR, CORES } = readSettings(process.env);
  await prepareModel(MODEL_DIR, showDownloadProgress(process.stderr));
  const encoders = await openEncoders(MODEL_DIR, CORES);
  const workDir = join(MODEL_DIR, 'fit');
  const cache = await openVectorCache(join(workDir, 'embeddings'));
  const names = await embedNames(workDir, cache);
  const blanks = await drawBlankPhotos(join(workDir, 'blanks'), seededRandom('blanks'));
  const photos = await embedPhotos([...labelled, ...blanks], encoders, cache);

  // Check photos serve only to remove their own near duplicates from the training photos.
  const candidates = photos.filter(({ split }) => split === 'train');
  const distinct = await withoutNearDuplicates(
    candidates,
    photos.filter(({ split }) => split !== 'train'),
  );
  const training = withCropsRestyled(withoutImplausibleListings(distinct, names));
  const tuning = photos.filter(({ split }) => split === 'tune');
  console.error(
    `Fitting on ${training.length} photos, without ${candidates.length - distinct.length} near ` +
      `duplicates and ${distinct.length - training.length} implausible listings`,
  );

  const quick = calibrate('quick', await fitScores('quick', training, names), tuning);
  const full = calibrate('full', await fitScores('full', training, names), tuning);
  const head: Head = {
    names: BREED_NAMES,
    locator: storeLinear(await fitLocator(training, encoders, seededRandom('collages'))),
    quick: storeLinear(quick),
    full: storeLinear(full),
  };
  await writeFile(HEAD_FILE, `${JSON.stringify(head, null, 2)}\n`);
  console.error('Wrote head.json. Restart the server, and score it with npm run evaluate.');
});
