import { readFile } from 'node:fs/promises';
import pLimit from 'p-limit';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startServer } from '../bench/servers';
import { identify } from '../evaluate/client';
import {
  calibrationError,
  firstName,
  hasBreed,
  isFirstRight,
  isShown,
  isSpeciesRight,
  shareOf,
} from '../evaluate/measures';
import { ALTERATIONS } from '../photos/alterations';
import { readLabelledPhotos, spreadSample } from '../photos/labelled-photos';

const folder = process.env.PHOTOS_DIR;
if (!folder) console.warn('The accuracy guard is skipped: PHOTOS_DIR is not set.');

// The floors catch a regression on this sample; they are not the targets.
describe.skipIf(!folder)(
  'the real server on a fixed sample of check photos',
  { timeout: 600_000 },
  () => {
    let server: any;
    let outcomes: any[];

    const ask = (photos: any[], alter: any = (bytes: any) => bytes) =>
      pLimit(4).map(photos, async (photo, turn) => ({
        photo,
        answer: await identify(server.url, await alter(await readFile(photo.path), turn)),
      }));

    beforeAll(async () => {
      server = await startServer('ours');
      const check = readLabelledPhotos(folder!).filter(({ split }) => split === 'check');
      outcomes = await ask(spreadSample(check, 400));
    }, 600_000);
    afterAll(() => server?.stop());

    test('names the breed', () => {
      const withBreed = outcomes.filter(hasBreed);
      expect(shareOf(withBreed, isFirstRight)).toBeGreaterThanOrEqual(0.83);
      expect(shareOf(withBreed, isShown)).toBeGreaterThanOrEqual(0.92);
      expect(calibrationError(withBreed)).toBeLessThanOrEqual(0.07);
    });

    test.each(['dog', 'cat', 'none'])('tells the species: %s', (species) => {
      const photos = outcomes.filter(({ photo }) => photo.species === species);
      expect(shareOf(photos, isSpeciesRight)).toBeGreaterThanOrEqual(0.96);
    });

    test.each(['dim', 'blur', 'tall'] as const)('keeps its answer on a %s shot', async (name) => {
      const originals = spreadSample(outcomes.filter(hasBreed), 50);
      const altered = await ask(
        originals.map(({ photo }) => photo),
        ALTERATIONS[name],
      );
      const kept = altered.filter(
        (outcome, index) => firstName(outcome) === firstName(originals[index]),
      );
      expect(kept.length / originals.length).toBeGreaterThanOrEqual(0.75);
    });
  },
);
