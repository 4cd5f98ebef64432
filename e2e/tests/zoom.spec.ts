import { expect, test, type Page, type Route } from '@playwright/test';
import sharp from 'sharp';

import { expectAccessible } from '../support/access';
import { button, openApp, storedPhotos, storedRecords, tapsResumed } from '../support/app';
import { lastUpload, pastResults, recordUploads, verdict } from '../support/identify';
import { pickPhoto } from '../support/photos';
import { answerWith, interceptUploads, REPLIES } from '../support/replies';
import { SMALL_PHONE } from '../support/settings';

const ZOOM = /^Zoom in on the animal/;
const SEND = 'Identify this part';
const QUARTERS = { red: [0, 0], lime: [1, 0], blue: [0, 1], yellow: [1, 1] };

/** 4000 × 3000 as it is seen, in four colours, and stored on its side as a camera would. */
async function quarteredJpeg() {
  const squares = Object.entries(QUARTERS).map(
    ([colour, [x, y]]) => `<rect x="${x}" y="${y}" width="1" height="1" fill="${colour}"/>`,
  );
  const svg = `<svg width="4000" height="3000" viewBox="0 0 2 2" preserveAspectRatio="none">${squares.join('')}</svg>`;
  return sharp(Buffer.from(svg)).rotate(-90).withMetadata({ orientation: 6 }).jpeg().toBuffer();
}

async function sentPart(page: Page) {
  const upload = sharp(await lastUpload(page));
  const { width, height, exif } = await upload.metadata();
  const { channels } = await upload.stats();
  const colour = channels.map(({ mean }) => Math.round((mean / 255) * 10) / 10);
  return { width, height, exif, colour };
}

async function openZoom(page: Page, firstReply: object = REPLIES.close, start = {}) {
  await recordUploads(page);
  await answerWith(page, firstReply);
  await openApp(page, '/identify', start);
  await pickPhoto(page, await quarteredJpeg());
  await button(page, ZOOM).click();
  await expect(page.getByTestId('frame')).toBeVisible();
  await tapsResumed(page);
  await answerWith(page, REPLIES.match);
}

const photoBox = async (page: Page) =>
  (await page.getByRole('img', { name: 'Your photo' }).boundingBox())!;

/** A place on the photo, given in percent of its width and height. */
async function at(page: Page, across: number, down: number) {
  const { x, y, width, height } = await photoBox(page);
  return { x: x + (width * across) / 100, y: y + (height * down) / 100 };
}

/** Checks the frame's left, top, width and height, in percent of the photo. */
async function expectFrame(page: Page, expected: number[]) {
  const measure = async () => {
    const [photo, frame] = [await photoBox(page), (await page.getByTestId('frame').boundingBox())!];
    return [
      (frame.x - photo.x) / photo.width,
      (frame.y - photo.y) / photo.height,
      frame.width / photo.width,
      frame.height / photo.height,
    ].map((fraction) => fraction * 10);
  };
  await expect.poll(measure).toEqual(expected.map((percent) => expect.closeTo(percent / 10, 0.5)));
}

async function drag(page: Page, from: [number, number], to: [number, number]) {
  const [start, end] = [await at(page, ...from), await at(page, ...to)];
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 8 });
  await page.mouse.up();
}

test('a mouse frames a part, which is cut from the original and replaces the answer', async ({
  page,
}) => {
  await openZoom(page);
  const [before] = await storedRecords(page, 'identifications');
  await expectFrame(page, [20, 20, 60, 60]);
  await drag(page, [80, 80], [60, 60]);
  await expectFrame(page, [20, 20, 40, 40]);
  await drag(page, [40, 40], [99, 1]);
  await expectFrame(page, [60, 0, 40, 40]);
  await button(page, SEND).click();

  await expect(verdict(page)).toContainText('Beagle');
  // The stored copy has only 410 px across this part.
  expect(await sentPart(page)).toEqual({
    width: 1024,
    height: expect.closeTo(768, -1.5),
    colour: [0, 1, 0],
  });
  const records = await storedRecords(page, 'identifications');
  expect(records).toMatchObject([{ id: before.id, species: 'dog' }]);

  // A second Zoom starts from the whole photo again.
  await button(page, ZOOM).click();
  await tapsResumed(page);
  await drag(page, [2, 55], [8, 98]);
  await answerWith(page, REPLIES.close);
  await button(page, SEND).click();
  await expect(verdict(page)).toContainText('Birman');
  expect((await sentPart(page)).colour).toEqual([0, 0, 1]);

  await button(page, 'Back').click();
  await expect(button(page, 'Take photo')).toBeVisible();
  const [{ photoUri }] = await storedRecords(page, 'identifications');
  await expect.poll(() => storedPhotos(page)).toEqual([photoUri]);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('fingers drag, pinch and tap the frame', async ({ page }) => {
    await openZoom(page);
    const browser = await page.context().newCDPSession(page);
    async function touch(...fingers: [from: [number, number], to: [number, number]][]) {
      for (let step = 0; step <= 10; step++) {
        const between = (from: number, to: number) => from + ((to - from) * step) / 10;
        const touchPoints = await Promise.all(
          fingers.map(([from, to]) => at(page, between(from[0], to[0]), between(from[1], to[1]))),
        );
        const type = step === 0 ? 'touchStart' : 'touchMove';
        await browser.send('Input.dispatchTouchEvent', { type, touchPoints });
      }
      await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    }

    await touch([
      [20, 20],
      [40, 40],
    ]);
    await expectFrame(page, [40, 40, 40, 40]);

    const { x, y } = await at(page, 30, 50);
    await page.touchscreen.tap(x, y);
    await expectFrame(page, [10, 30, 40, 40]);

    await touch(
      [
        [10, 50],
        [30, 50],
      ],
      [
        [90, 50],
        [70, 50],
      ],
    );
    const frame = (await page.getByTestId('frame').boundingBox())!;
    expect(frame.width / (await photoBox(page)).width).toBeLessThan(0.3);
    expect(frame.x + frame.width / 2).toBeCloseTo(x, -1);
  });
});

test('a screen reader or a keyboard moves the frame, and hears where it is', async ({ page }) => {
  await openZoom(page);
  await expectAccessible(page);
  const position = page.getByRole('status').filter({ hasText: 'Frame' });
  await expect(position).toHaveText('Frame in the centre, 36% of the photo');
  for (const step of ['Make the frame smaller', 'Move the frame right', 'Move the frame down']) {
    for (let presses = 0; presses < 3; presses++) await button(page, step).press('Enter');
  }
  await expect(position).toHaveText('Frame at the bottom right, 9% of the photo');

  await button(page, SEND).press('Enter');
  await expect(verdict(page)).toContainText('Beagle');
  expect((await sentPart(page)).colour).toEqual([1, 1, 0]);
});

test('an animal that is found only by Zoom is saved', async ({ page }) => {
  await openZoom(page, REPLIES.none);
  await button(page, SEND).click();
  await expect(verdict(page)).toContainText('Beagle');
  await expect(page.getByRole('switch')).toBeChecked();
  expect(await storedRecords(page, 'identifications')).toHaveLength(1);
});

test('a failure, an empty frame and Cancel each leave the first answer', async ({ page }) => {
  await openZoom(page);
  const before = await storedRecords(page, 'identifications');

  await interceptUploads(page, (route) => route.abort());
  await button(page, SEND).click();
  await expect(page.getByRole('alert')).toContainText('Identification needs a connection');

  await answerWith(page, REPLIES.none);
  await button(page, 'Retry').click();
  await expect(page.getByRole('alert')).toContainText('No cat or dog in that part');

  const uploads: Route[] = [];
  await interceptUploads(page, (route) => uploads.push(route));
  for (const [index, way] of ['Cancel', 'Back'].entries()) {
    await button(page, SEND).click();
    await expect.poll(() => uploads.length).toBe(index + 1);
    const aborted = page.waitForEvent('requestfailed');
    await button(page, way).click();
    await aborted;
  }

  await expect(verdict(page)).toContainText('Birman');
  expect(await storedRecords(page, 'identifications')).toEqual(before);
  await expect.poll(() => storedPhotos(page)).toEqual([before[0].photoUri]);
});

test('a double tap does not land on Cancel', async ({ page }) => {
  await openZoom(page);
  const uploads: Route[] = [];
  await interceptUploads(page, (route) => uploads.push(route));
  await button(page, SEND).dblclick({ delay: 50 });
  await expect.poll(() => uploads.length).toBe(1);
  await uploads[0].fulfill({ json: REPLIES.match });
  await expect(verdict(page)).toContainText('Beagle');
});

test('a photo that waited through a restart is cut from its stored copy', async ({ page }) => {
  await recordUploads(page);
  await interceptUploads(page, (route) => route.abort());
  await openApp(page, '/identify');
  await pickPhoto(page, await quarteredJpeg());
  await expect(button(page, 'Retry')).toBeVisible();
  await page.reload();
  await answerWith(page, REPLIES.close);
  await button(page, 'Identify this photo').click();
  await button(page, ZOOM).click();
  await answerWith(page, REPLIES.match);
  await button(page, SEND).click();

  await expect(verdict(page)).toContainText('Beagle');
  expect(await sentPart(page)).toMatchObject({ width: 614, height: 461 });
});

test('an old result has no Zoom, and a link to it leads to Identify', async ({ page }) => {
  await openApp(page, '/history', await pastResults(1));
  await page.getByRole('link').click();
  await expect(page.getByRole('switch')).toBeVisible();
  await expect(button(page, ZOOM)).toHaveCount(0);

  await page.goto('/zoom');
  await expect(button(page, 'Take photo')).toBeVisible();
});

test('the frame and its buttons fit a small phone with 200% text', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE);
  await openZoom(page, REPLIES.none, { textScale: 2 });
  for (const part of [
    page.getByTestId('frame'),
    button(page, /smaller/),
    button(page, 'Identify'),
  ]) {
    await expect(part).toBeInViewport({ ratio: 1 });
  }
});
