import { join } from 'node:path';
import { expect, test, type Page } from '@playwright/test';
import sharp from 'sharp';

import { openApp, storedPhotos } from '../support/app';
import { FORMATS_DIR, pickPhoto, plainJpeg } from '../support/photos';
import { interceptUploads } from '../support/replies';

/** The bytes that the app sends for this photo. */
async function uploadOf(page: Page, photo: string | Buffer) {
  await interceptUploads(page, (route) => route.abort());
  // Playwright does not report the files in a request, so read the form as it is sent.
  await page.addInitScript(() => {
    const send = window.fetch;
    window.fetch = (url, request) => {
      if (request?.body instanceof FormData) (window as any).sent = request.body.get('photo');
      return send(url, request);
    };
  });
  await openApp(page, '/identify');
  await pickPhoto(page, photo);
  await expect(page.getByText('Identification needs a connection')).toBeVisible({
    timeout: 60_000,
  });
  return Buffer.from(await page.evaluate(async () => [...(await (window as any).sent.bytes())]));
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

test('an unreadable file gets its own message, and nothing is kept', async ({ page }) => {
  await openApp(page, '/identify');
  await pickPhoto(page, Buffer.from('not a photo'));
  await expect(page.getByRole('alert')).toContainText('could not be read as a photo');
  await expect(page.getByText('needs a connection')).toHaveCount(0);
  expect(await storedPhotos(page)).toEqual([]);
});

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
