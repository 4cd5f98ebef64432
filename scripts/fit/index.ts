import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Species } from '@petbreed/catalog';
import type { StoredHead } from '@petbreed/server/recognition/head';
import { storeLinear } from '@petbreed/server/recognition/linear';
import { ENCODER } from '@petbreed/server/recognition/model/encoder';
import { runTool } from '../command-line';
import { ALTERATIONS, faceless } from '../photos/alterations';
import { readLabelledPhotos, spreadSample } from '../photos/labelled-photos';
import { drawBlankPhotos } from './blank-photos';
import { breedClasses, withMixedBreed } from './classes';
import type { EmbeddedPhoto } from './embed-photos';
import { fitBreeds } from './fit-breeds';
import { fitLocator } from './fit-locator';
import { fitSpecies } from './fit-species';
import { withoutNearDuplicates } from './near-duplicates';
import { seededRandom } from './random';
import { openWorkbench } from './workbench';

const HEAD_FILE = new URL('../../apps/server/src/recognition/head.json', import.meta.url);
/** Adoption listings, which give pedigree names to what are mostly ordinary cats. */
const MISLABELLED_SET = 'shelter-cats';
/** Blurred copies teach the head that a shaky photo is no sign of any breed. */
const BLURRED_SHARE = 1 / 16;
/** Copies without a face teach it to tell a cat from a dog by the rest. */
const BODIES_PER_SPECIES = 500;

await runTool(async () => {
  const folders = process.argv.slice(2);
  if (folders.length === 0) throw new Error('Usage: npm run fit -- PHOTO_FOLDER...');
  const labelled = folders.flatMap(readLabelledPhotos).filter(({ set }) => set !== MISLABELLED_SET);
  for (const needed of ['train', 'tune']) {
    if (!labelled.some(({ split }) => split === needed))
      throw new Error(`No photos are in the split "${needed}".`);
  }

  const { folder, encode, embedTexts, embedPhotos } = await openWorkbench();
  console.error('Embedding names');
  const classes = {
    dog: await breedClasses('dog', embedTexts),
    cat: await breedClasses('cat', embedTexts),
  };
  const blanks = await drawBlankPhotos(join(folder, 'blanks'), seededRandom('blanks'));
  const photos = await embedPhotos([...labelled, ...blanks]);

  // Check photos serve only to remove their own near duplicates from the training photos.
  const candidates = photos.filter(({ split }) => split === 'train');
  const distinct = await withoutNearDuplicates(
    candidates,
    photos.filter(({ split }) => split !== 'train'),
  );
  console.error(
    `Fitting on ${distinct.length} photos, without ${candidates.length - distinct.length} near duplicates`,
  );
  const toBlur = spreadSample(distinct, distinct.length * BLURRED_SHARE);
  const training = [...distinct, ...(await embedPhotos(toBlur, ALTERATIONS.blur))];
  const toCut = (['dog', 'cat'] as const).flatMap((species) =>
    spreadSample(
      distinct.filter((photo) => photo.species === species),
      BODIES_PER_SPECIES,
    ),
  );
  const bodies = await embedPhotos(toCut, faceless);

  async function breedLayer(species: Species, named = classes[species]) {
    const isOfSpecies = (photo: EmbeddedPhoto) => photo.species === species;
    const { names, layer, leftOut } = await fitBreeds(species, named, {
      training: training.filter(isOfSpecies),
      tuning: photos.filter(({ split }) => split === 'tune').filter(isOfSpecies),
    });
    for (const name of leftOut) console.error(`Left out ${name}: it took others' photos`);
    return { names, layer: storeLinear(layer) };
  }

  const head: StoredHead = {
    encoder: ENCODER.sha256,
    species: await fitSpecies(classes, [...training, ...bodies], embedTexts),
    dog: await breedLayer('dog', withMixedBreed(classes.dog)),
    cat: await breedLayer('cat'),
    locator: storeLinear(await fitLocator(distinct, encode, seededRandom('collages'))),
  };
  await writeFile(HEAD_FILE, `${JSON.stringify(head, null, 2)}\n`);
  console.error('Wrote head.json. Restart the server, and score it with npm run evaluate.');
});
