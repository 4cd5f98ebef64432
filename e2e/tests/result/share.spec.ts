import { expect, test } from '@playwright/test';
import sharp from 'sharp';

import { expectAccessible } from '../../support/access';
import { button } from '../../support/app';
import { identifyAs } from '../../support/identify';
import { REPLIES } from '../../support/replies';
import { WEB_URL } from '../../support/settings';

test('Share shows one picture, and downloads that picture only on a further tap', async ({
  page,
}) => {
  await identifyAs(page, REPLIES.mix);
  const outgoing: string[] = [];
  page.on('download', (download) => outgoing.push(download.suggestedFilename()));
  page.on(
    'request',
    (request) =>
      request.url().includes(WEB_URL) ||
      request.url().startsWith('data:') ||
      outgoing.push(request.url()),
  );

  await button(page, 'Share').click();
  const preview = page.getByRole('dialog').getByRole('img', { name: /Probably a mix/ });
  await expect(preview).toContainText(/Probably a mix84%.*Labrador.*31%.*For reference only.*vet/);
  await expectAccessible(page);
  const shown = await preview.screenshot();
  expect(outgoing).toEqual([]);

  const download = page.waitForEvent('download');
  await button(page, 'Download picture').click();
  const file = await (await download).path();
  expect(outgoing).toEqual(['petbreed-result.jpg']);
  const { format, width, exif } = await sharp(file).metadata();
  expect({ format, width, exif }).toEqual({ format: 'jpeg', width: 1080, exif: undefined });

  const [expected, got] = await Promise.all(
    [shown, file].map((picture) =>
      sharp(picture).resize(48, 64, { fit: 'fill' }).removeAlpha().raw().toBuffer(),
    ),
  );
  const unlike = expected.filter((value, index) => Math.abs(value - got[index]) > 24);
  expect(unlike.length / expected.length).toBeLessThan(0.01);
});

test('the picture keeps its layout when the phone’s text is large', async ({ page }) => {
  const heights = [];
  for (const textScale of [1, 2]) {
    await identifyAs(page, REPLIES.unsure, { textScale });
    await button(page, 'Share').click();
    const preview = page.getByRole('dialog').getByRole('img', { name: /Not sure/ });
    heights.push(await preview.evaluate(({ clientHeight }) => clientHeight));
  }
  expect(heights[1]).toBe(heights[0]);
});
