import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { decodePhoto, inspectPhoto } from '../../src/recognition/decode';
import { decodeCost } from '../../src/recognition/decode-cost';
import { plain } from '../support/pictures';

const read = async (photo: Uint8Array) => decodePhoto(photo, await inspectPhoto(photo));

describe('a JPEG whose end is missing', () => {
  // Even in detail, so that a share of the bytes is that share of the picture.
  const pixels = Uint8Array.from({ length: 640 * 480 * 3 }, (_, at) => (at * at) % 251);
  const busy = () => sharp(pixels, { raw: { width: 640, height: 480, channels: 3 } });
  const KINDS = {
    colour: () => busy(),
    greyscale: () => busy().toColourspace('b-w'),
    CMYK: () => busy().toColourspace('cmyk'),
    'wide-gamut': () => busy().withIccProfile('p3'),
    'upside-down': () => busy().withMetadata({ orientation: 3 }),
  };
  const cut = (file: Buffer, share: number) => file.subarray(0, Math.floor(file.length * share));

  test('is the same picture when only the end marker is', async () => {
    const file = await busy().jpeg().toBuffer();
    const [whole, unended] = [await read(file), await read(file.subarray(0, -2))];
    expect(Buffer.compare(unended.pixels, whole.pixels)).toBe(0);
  });

  test.each(Object.entries(KINDS))('is read only if nearly whole: %s', async (_kind, make) => {
    const file = await make().jpeg().toBuffer();
    for (const share of [0.98, 0.9]) {
      const { width, height } = await read(cut(file, share));
      expect([width, height / 480]).toEqual([640, expect.closeTo(share, 1)]);
    }
    const halfWithMarker = Buffer.concat([cut(file, 0.5), file.subarray(-2)]);
    for (const damaged of [cut(file, 0.7), cut(file, 0.1), halfWithMarker]) {
      await expect(read(damaged)).rejects.toMatchObject({ code: 'damaged_photo' });
    }
  });

  test('is read when progressive, having lost only detail', async () => {
    const file = await busy().jpeg({ progressive: true }).toBuffer();
    expect(await read(cut(file, 0.9))).toMatchObject({ width: 640, height: 480 });
  });

  test('is not refused for a plain floor', async () => {
    const file = await busy().extend({ bottom: 480, background: 'white' }).jpeg().toBuffer();
    expect(await read(file.subarray(0, -2))).toMatchObject({ height: 960 });
  });
});

describe('the cost of decoding', () => {
  test.each([
    [() => plain(9, 9).jpeg({ progressive: true }), 60e6],
    [() => plain(9, 9).webp(), 60e6],
    [() => plain(9, 9).png({ progressive: true }), 60e6],
    [() => plain(9, 9).toColourspace('rgb16').png({ progressive: true }), 45e6],
    [() => plain(9, 9).avif(), 25e6],
    [() => plain(9, 9).avif({ bitdepth: 10 }), 18e6],
  ])('sets the limit of each kind: %#', async (make, maxPixels) => {
    expect(decodeCost(await inspectPhoto(await make().toBuffer()))).toMatchObject({ maxPixels });
  });

  test.each([
    [/over 45 megapixels, the most for a 16-bit PNG/, plain(9000, 5001).toColourspace('grey16')],
    [/over 30000 pixels on a side/, plain(30_001, 2)],
  ])('refuses a photo by its header: %s', async (message, picture) => {
    const refusal = { code: 'too_many_pixels', message: expect.stringMatching(message) };
    await expect(inspectPhoto(await picture.png().toBuffer())).rejects.toMatchObject(refusal);
  });

  test("is small for a phone's own JPEG, and not for a PNG of that size", async () => {
    const costAs = async (format) =>
      decodeCost(await inspectPhoto(await plain(4032, 3024).toFormat(format).toBuffer()));
    expect([(await costAs('jpeg')).isSlow, (await costAs('png')).isSlow]).toEqual([false, true]);
  });
});
