import { join } from 'node:path';
import { expect, test, type Page } from '@playwright/test';
import sharp from 'sharp';

import { openApp, storedPhotos } from '../support/app';
import { lastUpload, recordUploads } from '../support/identify';
import { FORMATS_DIR, pickPhoto, plainJpeg } from '../support/photos';
import { interceptUploads } from '../support/replies';

/** The bytes that the app sends for this photo. */
async function uploadOf(page: Page, photo: string | Buffer) {
  await interceptUploads(page, (route) => route.abort());
  await recordUploads(page);
  await openApp(page, '/identify');
  await pickPhoto(page, photo);
  await expect(page.getByText('Identification needs a connection')).toBeVisible({
    timeout: 60_000,
  });
  return lastUpload(page);
}

for (const [name, width, height, sent] of [
  ['48-megapixel', 8000, 6000, { width: 1024, height: 768 }],
  ['portrait', 1500, 2000, { width: 768, height: 1024 }],
  ['tiny', 40, 30, { width: 40, height: 30 }],
] as const) {
  test(`a ${name} photo is sent as a JPEG of ${sent.width} × ${sent.height}`, async ({ page }) => {
    const upload = await uploadOf(page, await plainJpeg(width, height));
    expect(await sharp(upload).metadata()).toMatchObject({ format: 'jpeg', ...sent });
  });
}

/** Noise, so that every row takes the same share of the file. */
const noisyJpeg = () =>
  sharp({
    create: {
      width: 640,
      height: 480,
      channels: 3,
      noise: { type: 'gaussian', mean: 90, sigma: 30 },
      background: 'black',
    },
  })
    .jpeg()
    .toBuffer();

const cutTo = (file: Buffer, share: number) => file.subarray(0, Math.round(file.length * share));

for (const [lack, cut] of [
  ['its end marker', (file) => file.subarray(0, -2)],
  ['its last 2%', (file) => cutTo(file, 0.98)],
] as [string, (file: Buffer) => Buffer][]) {
  test(`a JPEG without ${lack} is sent`, async ({ page }) => {
    const upload = sharp(await uploadOf(page, cut(await noisyJpeg())));
    const { width, height } = await upload.metadata();
    expect([width, height > 440]).toEqual([640, true]);
    // The missing rows are left off, and not drawn as a white band.
    const lastRow = await upload.extract({ left: 0, top: height - 1, width, height: 1 }).toBuffer();
    expect((await sharp(lastRow).stats()).channels[0].mean).toBeLessThan(130);
  });
}

test('a cut JPEG that is stored on its side loses a strip of its width', async ({ page }) => {
  const sideways = await sharp(await noisyJpeg())
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const { width, height } = await sharp(await uploadOf(page, cutTo(sideways, 0.92))).metadata();
  expect([width > 400 && width < 460, height]).toEqual([true, 640]);
});

for (const [name, file] of [
  ['a file that is no photo', async () => Buffer.from('not a photo')],
  ['a JPEG that is mostly missing', async () => cutTo(await noisyJpeg(), 0.4)],
] as const) {
  test(`${name} gets its own message, and nothing is kept`, async ({ page }) => {
    await openApp(page, '/identify');
    await pickPhoto(page, await file());
    await expect(page.getByRole('alert')).toContainText('could not be read as a photo');
    await expect(page.getByText('needs a connection')).toHaveCount(0);
    expect(await storedPhotos(page)).toEqual([]);
  });
}

test.describe('real files', () => {
  test.skip(!FORMATS_DIR, 'Set FORMATS_DIR to the sample files.');

  const thumbnail = (image: string | Buffer) =>
    sharp(image).autoOrient().resize(16, 16, { fit: 'fill' }).greyscale().raw().toBuffer();

  for (const name of [
    'jpeg-exif-orientation-3.jpg',
    'jpeg-exif-orientation-5.jpg',
    'jpeg-exif-orientation-6-portrait.jpg',
    'jpeg-gps.jpg',
    'webp.webp',
  ]) {
    test(`${name} is sent upright, with no metadata`, async ({ page }) => {
      const file = join(FORMATS_DIR!, name);
      const upload = await uploadOf(page, file);
      const { exif, xmp, orientation } = await sharp(upload).metadata();
      expect({ exif, xmp, orientation }).toEqual({});

      const [expected, actual] = await Promise.all([thumbnail(file), thumbnail(upload)]);
      const difference = expected.reduce((sum, value, at) => sum + Math.abs(value - actual[at]), 0);
      expect(difference / expected.length).toBeLessThan(6);
    });
  }
});
