import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { matchBreed } from '@petbreed/catalog';
import { identifyResponseSchema } from '@petbreed/contract';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startServer } from '../../launch';
import { expectRefusal, MB, sendPhoto } from '../support/client';
import * as pictures from '../support/pictures';

const { checkPhoto, FORMATS_DIR, landscape, PHOTOS_DIR, plain, withOrientation } = pictures;
const NONE = { species: 'none', candidates: [] };

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(async () => void (await server?.stop()));

/** The answer, which must hold the contract's fields and no others. */
async function identify(photo: Uint8Array, options?: object) {
  const { status, body } = await sendPhoto(server.url, photo, options);
  expect(status, JSON.stringify(body)).toBe(200);
  expect(identifyResponseSchema.parse(body)).toEqual(body);
  return body;
}

describe('generated pictures', () => {
  test.each(['#ffffff', '#d8d2c4', '#808080', '#b5651d', '#000000'])(
    'a blank wall of %s is no cat or dog',
    async (colour) => {
      expect(await identify(await plain(1024, 768, colour).jpeg().toBuffer())).toEqual(NONE);
    },
  );

  test.each(['jpeg', 'png', 'webp', 'avif'] as const)('a landscape in %s is read', async (type) => {
    const picture = await landscape().resize(512).toFormat(type).toBuffer();
    expect(await identify(picture, { name: 'notes.txt', type: 'text/plain' })).toEqual(NONE);
  });

  test.each([
    [1, 1],
    [8000, 2],
    [2, 8000],
    [10_000, 6000],
  ])('a picture of %i by %i pixels is read', async (width, height) => {
    const picture = await plain(width, height).jpeg({ optimiseCoding: false }).toBuffer();
    expect(await identify(picture)).toEqual(NONE);
  });
});

describe("the app's own drawings, on which nothing is fitted", () => {
  const folder = join(import.meta.dirname, '../../../mobile/assets/portraits');
  const portraitOf = (id: string) =>
    readFileSync(
      join(
        folder,
        readdirSync(folder).find((name) => name.startsWith(`${id}-`))!,
      ),
    );

  test.each([
    ['beagle', 'dog', 'Beagle'],
    ['pug', 'dog', 'Pug'],
    ['siamese', 'cat', 'Siamese'],
    ['sphynx', 'cat', 'Sphynx'],
  ])('the %s is recognized', async (id, species, name) => {
    const answer = await identify(portraitOf(id));
    expect([answer.species, answer.candidates[0].name]).toEqual([species, name]);
  });
});

describe('bad input', () => {
  const firstPart = (file: Buffer) => file.subarray(0, Math.floor(file.length * 0.6));
  const cutOff = (type) => async () => firstPart(await landscape().toFormat(type).toBuffer());
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';

  test.each([
    ['an empty file', () => '', 400, 'empty_photo', /empty/i],
    ['text', () => 'a good dog', 415, 'not_an_image', /image|photo/i],
    ['a PDF', () => '%PDF-1.7\n%%EOF\n', 415, 'not_an_image', /image|photo/i],
    ['an SVG', () => svg, 415, 'unsupported_format', /JPEG/],
    ['a GIF', () => plain(9, 9).gif().toBuffer(), 415, 'unsupported_format', /GIF/i],
    ['a TIFF', () => plain(9, 9).tiff().toBuffer(), 415, 'unsupported_format', /TIFF/i],
    ['a truncated JPEG', cutOff('jpeg'), 422, 'damaged_photo', /damaged/i],
    ['a truncated PNG', cutOff('png'), 422, 'damaged_photo', /damaged/i],
    ['a truncated WebP', cutOff('webp'), 422, 'damaged_photo', /damaged/i],
    ['a truncated AVIF', cutOff('avif'), 422, 'damaged_photo', /damaged/i],
    ['over 15 MB', () => Buffer.alloc(16 * MB), 413, 'photo_too_large', /15 MB/],
    [
      'over 60 megapixels',
      () => plain(10_000, 6001).png().toBuffer(),
      413,
      'too_many_pixels',
      /60/,
    ],
  ])('%s is refused with its cause', async (_name, make, status, code, cause) => {
    expectRefusal(await sendPhoto(server.url, await make()), status, code, cause);
  });

  test('a photo in another field is refused with the right name', async () => {
    const photo = await landscape().jpeg().toBuffer();
    const reply = await sendPhoto(server.url, photo, { field: 'image' });
    expectRefusal(reply, 400, 'missing_photo', /"photo"/);
  });
});

describe.skipIf(!FORMATS_DIR)('the files in FORMATS_DIR', () => {
  const files = FORMATS_DIR ? readdirSync(FORMATS_DIR) : [];
  const read = (name: string) => readFileSync(join(FORMATS_DIR!, name));
  const readable = files.filter((name) => /\.(jpe?g|png|webp|avif)$/i.test(name));
  const heic = files.filter((name) => /\.hei[cf]$/i.test(name));

  test('include both kinds', () => {
    expect(Math.min(readable.length, heic.length)).toBeGreaterThan(0);
  });

  test.each(readable)('%s is read, whatever its name and type', async (name) => {
    const answer = await identify(read(name), { name, type: 'application/octet-stream' });
    expect(await identify(read(name), { name: 'IMG_1.HEIC', type: 'image/heic' })).toEqual(answer);
  });

  test.each(heic)('%s is refused as HEIC, even when called a JPEG', async (name) => {
    expectRefusal(await sendPhoto(server.url, read(name)), 415, 'heic_unsupported', /HEIC/);
  });
});

describe.skipIf(!PHOTOS_DIR)('the photos in PHOTOS_DIR', () => {
  test.each([
    ['dog', 'Beagle'],
    ['cat', 'Sphynx'],
  ] as const)('a %s gets breeds of the catalogue, best first', async (species, breed) => {
    const answer = await identify(checkPhoto('oxford', breed));

    expect([answer.species, answer.candidates[0].name]).toEqual([species, breed]);
    const scores = answer.candidates.map(({ confidence }) => confidence);
    expect(scores).toEqual(scores.toSorted((a, b) => b - a));
    for (const { name } of answer.candidates) expect(matchBreed(species, name)).toBeDefined();
  });

  test.each([1, 2, 3, 4, 5, 6, 7, 8])('EXIF orientation %i gives the same breed', async (tag) => {
    const photo = checkPhoto('oxford', 'Beagle');
    const stored = await withOrientation(photo, tag);
    const upright = await identify(photo);

    const { candidates } = await identify(await stored.jpeg({ quality: 98 }).toBuffer());

    expect(candidates[0].name).toBe(upright.candidates[0].name);
    expect(candidates[0].confidence).toBeCloseTo(upright.candidates[0].confidence, 1);
  });
});
