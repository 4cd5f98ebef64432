import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import pLimit from 'p-limit';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startOurs } from '../bench/servers';
import { identify } from '../evaluate/client';
import {
  calibrationError,
  firstName,
  hasBreed,
  isCalledMix,
  isFirstRight,
  isGivenOneBreed,
  isShown,
  isSpeciesRight,
  shareOf,
} from '../evaluate/measures';
import { ALTERATIONS } from '../photos/alterations';
import { foldersInEnvironment, readLabelledPhotos, spreadSample } from '../photos/labelled-photos';

const folders = foldersInEnvironment();
const { CASES_DIR } = process.env;
if (folders.length === 0) console.warn('The accuracy guard is skipped: PHOTOS_DIR is not set.');
if (!CASES_DIR) console.warn('The hard cases are skipped: CASES_DIR is not set.');

const SLOW = 600_000;
let starting: any;
const server = () => (starting ??= startOurs());
afterAll(async () => (await starting)?.stop());

const ask = (photos: any[], alter: any = (bytes: any) => bytes) =>
  pLimit(4).map(photos, async (photo, turn) => ({
    photo,
    answer: await identify((await server()).url, await alter(await readFile(photo.path), turn)),
  }));

// The floors catch a regression on this sample; they are not the targets.
describe.skipIf(folders.length === 0)(
  'on a fixed sample of check photos',
  { timeout: SLOW },
  () => {
    let outcomes: any[];
    const inSet = (set: string) => outcomes.filter(({ photo }) => photo.set === set);

    beforeAll(async () => {
      const sampleOf = (folder: string) =>
        spreadSample(
          readLabelledPhotos(folder).filter(({ split }) => split === 'check'),
          300,
        );
      outcomes = await ask(folders.flatMap(sampleOf));
    }, SLOW);

    test.each(folders)('the server names the breeds in %s', (folder) => {
      const withBreed = outcomes.filter(({ photo }) => photo.folder === folder).filter(hasBreed);
      expect(shareOf(withBreed, isFirstRight)).toBeGreaterThanOrEqual(0.8);
      expect(shareOf(withBreed, isShown)).toBeGreaterThanOrEqual(0.92);
      expect(calibrationError(withBreed)).toBeLessThanOrEqual(0.08);
    });

    test('it tells mixes and house cats from pedigrees', ({ skip }) => {
      skip(inSet('mixed-dogs').length === 0, 'EVERYDAY_PHOTOS_DIR is not set.');
      expect(shareOf(inSet('mixed-dogs'), isCalledMix)).toBeGreaterThanOrEqual(0.78);
      expect(shareOf(inSet('mixed-dogs'), isGivenOneBreed)).toBeLessThanOrEqual(0.05);
      expect(shareOf(inSet('home-dogs'), isCalledMix)).toBeLessThanOrEqual(0.12);
      expect(shareOf(inSet('house-cats'), isFirstRight)).toBeGreaterThanOrEqual(0.9);
    });

    test.each(['dog', 'cat', 'none'])('it tells the species: %s', (species) => {
      const photos = outcomes.filter(({ photo }) => photo.species === species);
      expect(shareOf(photos, isSpeciesRight)).toBeGreaterThanOrEqual(0.96);
    });

    test.each(['dim', 'blur', 'tall'] as const)(
      'it keeps its answer on a %s shot',
      async (name) => {
        const originals = spreadSample(outcomes.filter(hasBreed), 50);
        const altered = await ask(
          originals.map(({ photo }) => photo),
          ALTERATIONS[name],
        );
        const kept = altered.filter(
          (outcome, index) => firstName(outcome) === firstName(originals[index]),
        );
        expect(kept.length / originals.length).toBeGreaterThanOrEqual(0.75);
      },
    );
  },
);

describe.skipIf(!CASES_DIR)('the hard cases in CASES_DIR', { timeout: SLOW }, () => {
  const outcomeOf = async (file: string) => (await ask([{ path: join(CASES_DIR!, file) }]))[0];

  test.each([
    ['curled-dog.jpg', 'dog'],
    ['sleeping-cat.jpg', 'cat'],
    ['mop.jpg', 'none'],
    ['panorama-dog.jpg', 'dog'],
  ])('%s is: %s', async (file, species) => {
    expect((await outcomeOf(file)).answer.species).toBe(species);
  });

  // It lies so near the line that another processor's rounding could tip any one shot.
  test('a newborn kitten is found in at least one of three shots', async () => {
    const kitten = [{ path: join(CASES_DIR!, 'newborn-kitten.jpg') }];
    const shots = [undefined, ALTERATIONS.mirror, ALTERATIONS.dim].map((alter) =>
      ask(kitten, alter),
    );
    const found = (await Promise.all(shots))
      .flat()
      .filter(({ answer }) => answer.species === 'cat');
    expect(found.length).toBeGreaterThanOrEqual(1);
  });

  test('a dog curled up is given no one breed', async () => {
    expect(isGivenOneBreed(await outcomeOf('curled-dog.jpg'))).toBe(false);
  });

  test.each(['jpeg-no-end-marker.jpg', 'jpeg-last-2-percent-missing.jpg'])(
    '%s is a Labrador',
    async (file) => expect(firstName(await outcomeOf(file))).toBe('Labrador Retriever'),
  );
});
